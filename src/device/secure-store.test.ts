import { setItemAsync } from "expo-secure-store";

import { secureStore } from "./secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  setItemAsync: jest.fn(),
}));

it("stores a value that stays readable while the screen is locked", async () => {
  await secureStore.setItem("session", "value");
  expect(setItemAsync).toHaveBeenCalledWith("session", "value", {
    keychainAccessible: "afterFirstUnlock",
  });
});
