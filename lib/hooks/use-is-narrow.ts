import { useWindowDimensions } from "react-native";

import { useFontScale } from "./use-font-scale";

const NARROW_BREAKPOINT = 340;

/** True on the smallest phones, and on any phone whose large text leaves as little room. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_BREAKPOINT;
}
