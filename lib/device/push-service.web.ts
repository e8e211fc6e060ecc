import type { PushService, PushTarget } from "./push";

const tapListeners = new Map<string, (target: PushTarget) => void>();

/** Shows pushes as desktop notifications while a tab is open. A browser has no device token. */
export const pushService: PushService = {
  async getDeviceToken() {
    if ("Notification" in window) await Notification.requestPermission();
    return null;
  },

  register: async () => undefined,

  async send(userId, title, target) {
    if (!("Notification" in window) || Notification.permission !== "granted") return;
    // The tag keeps several open tabs from showing the same notification again.
    const notification = new Notification(title, { tag: `${target.id}:${title}` });
    notification.onclick = (): void => {
      window.focus();
      tapListeners.get(userId)?.(target);
    };
  },

  watchTaps(userId, listener) {
    tapListeners.set(userId, listener);
    return () => void tapListeners.delete(userId);
  },
};
