import { countCodePoints, truncateCodePoints } from "./code-points";

describe("countCodePoints", () => {
  it("counts a surrogate pair once", () => {
    expect(countCodePoints("Go 🦊")).toBe(4);
  });
});

it("truncates after a whole emoji", () => {
  expect(truncateCodePoints("a🎉b", 2)).toBe("a🎉");
});
