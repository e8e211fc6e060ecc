import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LiveListener } from "~/components/notifications/live-listener";
import { Sidebar } from "~/components/shell/sidebar";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useSessionStore } from "~/lib/store/session";
import { AccountProvider } from "~/providers/account";
import { OutboxProvider } from "~/providers/outbox";

export const unstable_settings = { anchor: "index" };

export default function MainLayout(): ReactElement | null {
  const user = useSessionStore((state) => state.user);
  const isWide = useIsWide();
  if (!user) return null;
  return (
    <AccountProvider key={user.id} user={user}>
      <OutboxProvider>
        <View className="flex-1 flex-row bg-background">
          {isWide && <Sidebar />}
          <View className="flex-1">
            <Stack screenOptions={{ headerShown: false }} />
          </View>
        </View>
        <LiveListener />
      </OutboxProvider>
    </AccountProvider>
  );
}
