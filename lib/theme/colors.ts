import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import palette from "./palette.json";

export type ColorName = keyof typeof palette.light;

/** Colours that stay the same in both themes: the logo, and overlays on camera images. */
export const FIXED_COLORS = {
  navy: palette.light.primary,
  orange: palette.light.accent,
  white: palette.light.background,
} as const;

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** The web's `useColorScheme` misses a change between a component's first render and its effects. */
export function useThemeName(): keyof typeof palette {
  return useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme() === "dark" ? "dark" : "light",
  );
}

/** The palette as values, for props that take no class name. */
export function useThemeColors(): Record<ColorName, string> {
  return palette[useThemeName()];
}
