import { File } from "expo-file-system";

import { fileStore } from "./file-store";

afterEach(() => jest.restoreAllMocks());

it("replaces a value", async () => {
  await fileStore.setItem("cache", "first");
  await fileStore.setItem("cache", "second");

  expect(await fileStore.getItem("cache")).toBe("second");
});

it("keeps the earlier value when a write fails", async () => {
  await fileStore.setItem("cache", "first");
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("Disk full");
  });

  await expect(fileStore.setItem("cache", "second")).rejects.toThrow("Disk full");

  expect(await fileStore.getItem("cache")).toBe("first");
});

it("returns null for a removed value", async () => {
  await fileStore.setItem("cache", "first");

  await fileStore.removeItem("cache");

  expect(await fileStore.getItem("cache")).toBeNull();
});
