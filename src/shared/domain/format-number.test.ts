import { formatCount, formatOrdinal } from "./format-number";

describe("formatCount", () => {
  it.each([
    [0, "0 tasks"],
    [1, "1 task"],
    [5_000, "5,000 tasks"],
  ])("formats %d as %s", (count, expectedText) => {
    expect(formatCount(count, "task")).toBe(expectedText);
  });

  it("uses an irregular plural", () => {
    expect(formatCount(2, "person", "people")).toBe("2 people");
  });
});

describe("formatOrdinal", () => {
  it.each([
    [1, "1st"],
    [2, "2nd"],
    [3, "3rd"],
    [4, "4th"],
    [11, "11th"],
    [13, "13th"],
    [21, "21st"],
    [112, "112th"],
    [1_002, "1,002nd"],
  ])("formats %d as %s", (value, expectedText) => {
    expect(formatOrdinal(value)).toBe(expectedText);
  });
});
