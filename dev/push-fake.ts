import type { PushService, PushTarget } from "~/lib/device/push";

/** Records in memory what the real service would show. */
export class FakePushService implements PushService {
  readonly tokens: string[] = [];
  readonly sends: { userId: string; title: string; target: PushTarget }[] = [];
  private tapListener: ((target: PushTarget) => void) | null = null;

  async getDeviceToken(): Promise<string> {
    return "fake-device-token";
  }

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(userId: string, title: string, target: PushTarget): Promise<void> {
    this.sends.push({ userId, title, target });
  }

  watchTaps(_userId: string, listener: (target: PushTarget) => void): () => void {
    this.tapListener = listener;
    return () => (this.tapListener = null);
  }

  simulateTap(target: PushTarget): void {
    this.tapListener?.(target);
  }
}
