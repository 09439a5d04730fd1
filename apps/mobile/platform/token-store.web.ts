import type { TokenStore } from "@potright/client";

const TOKEN_KEY = "session-token:v1";

/** Browsers have no keychain. localStorage is private to the origin and survives a restart. */
export function createTokenStore(): TokenStore {
  return {
    readToken: async () => window.localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => window.localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => window.localStorage.removeItem(TOKEN_KEY),
  };
}
