import type { TokenStore } from "@/src/lib/device/types";

const TOKEN_KEY = "preview-session-token";

export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
