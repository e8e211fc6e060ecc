import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { registerPushToken } from "~/lib/api/generated";
import { i18n } from "~/lib/i18n";
import { useSessionStore } from "~/lib/store/session";

import type { PushService, PushTarget } from "./push";

const ANDROID_CHANNEL_ID = "alerts";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const pushService: PushService = {
  async getDeviceToken() {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: i18n.t("modules.notifications"),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;
    // Never the Expo token, which is issued by Expo's hosted service.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token?.data ?? null;
  },

  async register(token) {
    await registerPushToken({ body: { token } });
  },

  async send(userId, title, target) {
    await Notifications.scheduleNotificationAsync({
      content: { title: i18n.t("common.appName"), body: title, data: { userId, target } },
      trigger: Platform.OS === "android" ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  },

  watchTaps(userId, listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const data = response?.notification.request.content.data;
      Notifications.clearLastNotificationResponse();
      if (data?.userId === userId) listener(data.target as PushTarget);
    }
    // A tap that launched the app came before this subscription.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => {
      subscription.remove();
      // The next person to use the phone must not read this user's notifications.
      if (useSessionStore.getState().user?.id !== userId) {
        void Notifications.dismissAllNotificationsAsync();
      }
    };
  },
};
