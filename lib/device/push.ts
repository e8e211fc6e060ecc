import type { NotificationType, TargetType } from "~/lib/api/generated";

export interface PushTarget {
  type: TargetType;
  id: string;
  /** The inbox item that the push announces. */
  notification?: { id: string; type: NotificationType };
}

export interface PushService {
  /** Asks for permission. Null is normal: a token needs APNs or FCM to be set up. */
  getDeviceToken(): Promise<string | null>;
  register(token: string): Promise<void>;
  send(userId: string, title: string, target: PushTarget): Promise<void>;
  /** Reports taps on `userId`'s notifications until the returned function is called. */
  watchTaps(userId: string, listener: (target: PushTarget) => void): () => void;
}
