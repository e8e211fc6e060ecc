import { useWindowDimensions } from "react-native";

/** The user's text size setting: 1 by default, 2 at 200%. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
