import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
const image = {
  uri: "file:///cache/photo.jpg",
  mimeType: "image/jpeg",
  caption: "Found it",
} as const;

it("supports image captions on iOS only", () => {
  expect(sharing.canShareImageCaption).toBe(Platform.OS === "ios");
});

if (Platform.OS === "ios") {
  it("shares an image together with its caption", async () => {
    await sharing.shareImage(image);
    expect(share).toHaveBeenCalledWith({ url: "file:///cache/photo.jpg", message: "Found it" });
  });
} else {
  it("shares an image as a file", async () => {
    await sharing.shareImage(image);
    expect(shareAsync).toHaveBeenCalledWith("file:///cache/photo.jpg", { mimeType: "image/jpeg" });
  });
}
