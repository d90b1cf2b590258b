import { limitImageSize } from "./image-size";

describe("limitImageSize", () => {
  it("limits the width of a landscape image", () => {
    expect(limitImageSize({ width: 4032, height: 3024 }, 2048)).toEqual({
      width: 2048,
      height: 1536,
    });
  });

  it("limits the height of a portrait image", () => {
    expect(limitImageSize({ width: 3024, height: 4032 }, 2048)).toEqual({
      width: 1536,
      height: 2048,
    });
  });

  it("does not upscale a small image", () => {
    expect(limitImageSize({ width: 640, height: 480 }, 2048)).toEqual({ width: 640, height: 480 });
  });

  it("keeps at least one pixel on the short edge", () => {
    expect(limitImageSize({ width: 10_000, height: 1 }, 2048)).toEqual({ width: 2048, height: 1 });
  });
});
