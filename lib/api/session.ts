import AsyncStorage from "@react-native-async-storage/async-storage";
import { replaceEqualDeep } from "@tanstack/react-query";
import { z } from "zod";

import type { DeviceServices } from "~/lib/device/services";
import { useSessionStore } from "~/lib/store/session";

import { parseFailure } from "./errors";
import { refreshSession, signOut, type SessionOutput, type SessionUser } from "./generated";
import { deleteStoredQueries } from "./query-persister";

const USER_KEY = "session-user";

const storedUserSchema: z.ZodType<SessionUser> = z.object({
  id: z.string(),
  orgId: z.string(),
  role: z.enum(["admin", "supervisor", "employee", "client", "vendor"]),
  name: z.string(),
  email: z.string(),
  siteIds: z.array(z.string()),
  companyId: z.string().nullable(),
  organisationName: z.string(),
  timezone: z.string(),
});

/** Starts, renews and ends the session. Ending it never touches drafts or the upload queue. */
export class SessionManager {
  private renewal: Promise<void> | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: Pick<DeviceServices, "tokenStorage" | "cacheStorage">) {}

  /** Needs no network, so a user who signed in earlier can start offline. */
  async restoreSession(): Promise<void> {
    let user: SessionUser | null = null;
    try {
      const stored = await AsyncStorage.getItem(USER_KEY);
      user = storedUserSchema.safeParse(JSON.parse(stored ?? "null")).data ?? null;
    } finally {
      useSessionStore.setState({ isRestored: true, user, token: null });
    }
  }

  async startSession(session: SessionOutput): Promise<void> {
    await this.storeSession(session);
    useSessionStore.setState({ user: session.user, token: session.token, hasExpired: false });
  }

  /** Extends the token's lifetime and picks up changes to the user's role and sites. */
  renewSession(): Promise<void> {
    this.renewal ??= this.requestRenewal().finally(() => (this.renewal = null));
    return this.renewal;
  }

  /** Rejects unless `userId` is still the signed-in user. */
  async getToken(userId: string | undefined): Promise<string> {
    if (!(await this.readToken())) await this.renewSession();
    const { user, token } = useSessionStore.getState();
    if (!token || user?.id !== userId) throw new Error(`userId=${userId} is not signed in`);
    return token;
  }

  async signOut(): Promise<void> {
    const { token } = useSessionStore.getState();
    await this.endSession({ hasExpired: false });
    // Offline, the server is not told, and the deleted token expires by itself.
    if (token) await signOut({ auth: token, throwOnError: false });
  }

  async endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    const { user } = useSessionStore.getState();
    if (!user) return;
    useSessionStore.setState({ user: null, token: null, hasExpired });
    await this.runInOrder(() =>
      Promise.allSettled([
        AsyncStorage.removeItem(USER_KEY),
        this.services.tokenStorage.deleteToken(),
        deleteStoredQueries(this.services.cacheStorage),
      ]),
    );
  }

  /** A late 401 for an earlier token must not end the session that replaced it. */
  async expireToken(token: string): Promise<void> {
    if (token === useSessionStore.getState().token) await this.endSession({ hasExpired: true });
  }

  /** Keeps a renewal's write from landing after the deletions of a sign-out. */
  private runInOrder(write: () => Promise<unknown>): Promise<unknown> {
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => undefined);
    return result;
  }

  private storeSession({ token, user }: SessionOutput): Promise<unknown> {
    return this.runInOrder(async () => {
      // The user is written last: a stored user always has their own token.
      await this.services.tokenStorage.writeToken(token);
      await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
    });
  }

  private async readToken(): Promise<string | null> {
    const { user, token } = useSessionStore.getState();
    if (token || !user) return token;
    const stored = await this.services.tokenStorage.readToken();
    if (useSessionStore.getState().user === user) useSessionStore.setState({ token: stored });
    return useSessionStore.getState().token;
  }

  private async requestRenewal(): Promise<void> {
    const userId = useSessionStore.getState().user?.id;
    if (!userId) return;
    const isCurrent = (): boolean => useSessionStore.getState().user?.id === userId;
    try {
      const { data } = await refreshSession({ auth: (await this.readToken()) ?? undefined });
      if (!isCurrent()) return;
      // Another browser tab may have replaced the cookie with another user's.
      if (data.user.id !== userId) return await this.endSession({ hasExpired: true });
      await this.storeSession(data);
      if (!isCurrent()) return;
      // An unchanged user keeps its identity, or every screen would render again.
      useSessionStore.setState(({ user }) => ({
        user: replaceEqualDeep(user, data.user),
        token: data.token,
      }));
    } catch (error) {
      if (parseFailure(error).status === 401 && isCurrent()) {
        await this.endSession({ hasExpired: true });
      }
      throw error;
    }
  }
}
