import { create } from "zustand";

import type { SessionUser } from "~/lib/api/generated";

interface SessionState {
  isRestored: boolean;
  user: SessionUser | null;
  /** Null until it has been read from the keystore or restored from the browser's cookie. */
  token: string | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  user: null,
  token: null,
  hasExpired: false,
}));
