import * as ExpoSecureStore from "expo-secure-store";

import type { SecureStore } from "@/shared/interfaces/secure-store";

// With the default, WHEN_UNLOCKED, iOS throws on a read while the screen is locked.
const options = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK };

export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, options),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, options),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, options),
};
