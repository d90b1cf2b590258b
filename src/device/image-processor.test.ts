import { imageProcessor } from "./image-processor";

const mockContext = {
  renderAsync: jest.fn(),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};
const saveAsync = jest.fn();

jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

function setSourceSize(width: number, height: number): void {
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: jest.fn() });
  saveAsync.mockResolvedValue({ uri: "file:///cache/output", width, height });
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])("resizes a photo of %i x %i by its longest edge only", async (width, height, expected) => {
  setSourceSize(width, height);
  await imageProcessor.preparePhoto("file:///source.heic");
  expect(mockContext.resize).toHaveBeenCalledWith(expected);
});

it("does not upscale a small photo", async () => {
  setSourceSize(640, 480);
  await imageProcessor.preparePhoto("file:///source.heic");
  expect(mockContext.resize).not.toHaveBeenCalled();
});

it("encodes a photo as JPEG at 80% quality", async () => {
  setSourceSize(640, 480);
  await imageProcessor.preparePhoto("file:///source.heic");
  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

it("returns a logo as PNG with its file size", async () => {
  setSourceSize(300, 200);
  expect(await imageProcessor.prepareLogo("file:///source.png")).toEqual({
    uri: "file:///cache/output",
    width: 300,
    height: 200,
    mimeType: "image/png",
    sizeBytes: 1234,
  });
});

it("releases the context when decoding fails", async () => {
  mockContext.renderAsync.mockRejectedValue(new Error("Not an image"));
  await expect(imageProcessor.preparePhoto("file:///notes.txt")).rejects.toThrow("Not an image");
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});
