import { useFonts } from "expo-font";
import { SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ToastHost } from "~/components/ui/toast";
import { useSessionStore } from "~/lib/store/session";
import { FONT_ASSETS } from "~/lib/theme/fonts";
import { useNavigationTheme } from "~/lib/theme/navigation-theme";
import { preloadFonts } from "~/lib/theme/web-document";

export { CrashScreen as ErrorBoundary } from "~/components/shell/crash-screen";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useSessionStore((state) => state.isRestored);
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const theme = useNavigationTheme();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    preloadFonts();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ThemeProvider value={theme}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
