import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { FontSource } from "expo-font";

export const FONT_ASSETS: Record<string, FontSource> = {
  ...MaterialCommunityIcons.font,
  "Inter-Regular": require("~/assets/fonts/Inter-Regular.ttf"),
  "Inter-Medium": require("~/assets/fonts/Inter-Medium.ttf"),
  "Inter-SemiBold": require("~/assets/fonts/Inter-SemiBold.ttf"),
  "Inter-Bold": require("~/assets/fonts/Inter-Bold.ttf"),
};
