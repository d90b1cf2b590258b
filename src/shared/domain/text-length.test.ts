import { countCodePoints } from "./text-length";

describe("countCodePoints", () => {
  it("counts a surrogate pair once", () => {
    expect(countCodePoints("Go 🦊")).toBe(4);
  });
});
