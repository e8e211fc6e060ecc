export const FONT_ASSETS: Record<string, number> = {
  "Inter-Regular": require("~/assets/fonts/Inter-Regular.ttf"),
  "Inter-Medium": require("~/assets/fonts/Inter-Medium.ttf"),
  "Inter-SemiBold": require("~/assets/fonts/Inter-SemiBold.ttf"),
  "Inter-Bold": require("~/assets/fonts/Inter-Bold.ttf"),
};
