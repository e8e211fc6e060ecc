import palette from "./palette.json";
import { useThemeName } from "./theme-name";

export type ColorName = keyof typeof palette.light;

/** Colours that stay the same in both themes: the logo, and overlays on camera images. */
export const FIXED_COLORS = {
  navy: palette.light.primary,
  orange: palette.light.accent,
  white: palette.light.background,
} as const;

/** The palette as values, for props that take no class name. */
export function useThemeColors(): Record<ColorName, string> {
  return palette[useThemeName()];
}
