import { useColorScheme } from "react-native";

export function useThemeName(): "light" | "dark" {
  return useColorScheme() === "dark" ? "dark" : "light";
}
