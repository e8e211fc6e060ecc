import { useWindowDimensions } from "react-native";

const WIDE_BREAKPOINT = 1024;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}
