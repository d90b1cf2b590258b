import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import { gallery } from "./gallery";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

it("returns null when the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await gallery.pickImage()).toBeNull();
});

it("returns the image that was picked while the app was destroyed", async () => {
  const assets = [{ uri: "file:///cache/picked.jpg", width: 0, height: 0 }];
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });
  expect(await gallery.takePendingImage()).toBe("file:///cache/picked.jpg");
});

it("returns null for a pending error", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: "ERR_READ", message: "Failed" });
  expect(await gallery.takePendingImage()).toBeNull();
});
