import type { TokenStorage } from "./types";

/** A browser has no keystore, so it stores no token; an HttpOnly cookie restores the session. */
export const tokenStorage: TokenStorage = {
  readToken: async () => null,
  writeToken: async () => undefined,
  deleteToken: async () => undefined,
};
