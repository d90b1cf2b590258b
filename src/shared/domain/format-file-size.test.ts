import { formatFileSize } from "./format-file-size";

it.each([
  [0, "0 KB"],
  [80, "1 KB"],
  [84_400_000, "84 MB"],
  [1_230_000_000, "1.2 GB"],
])("formats %i bytes as %s", (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
