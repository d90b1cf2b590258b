import type { SecureStore } from "@/shared/interfaces/secure-store";

/** The prefix of the fake's keys in `localStorage`. */
export const SECURE_STORE_PREFIX = "waypost-dev:secure:";

export const fakeSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_STORE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_STORE_PREFIX + key),
};
