import { DarkTheme, DefaultTheme } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";

import { useThemeColors } from "./colors";
import { useThemeName } from "./theme-name";

/** Colours the navigator and the root view, which show during transitions and rotation. */
export function useNavigationTheme(): typeof DefaultTheme {
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  const { background } = useThemeColors();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}
