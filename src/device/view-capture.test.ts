import { captureRef } from "react-native-view-shot";

import { viewCapture } from "./view-capture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

it.each(["/tmp/view.png", "file:///tmp/view.png"])("returns %s as a file URI", async (path) => {
  jest.mocked(captureRef).mockResolvedValue(path);
  expect(await viewCapture.captureView({ current: null }, "image/png")).toBe(
    "file:///tmp/view.png",
  );
});
