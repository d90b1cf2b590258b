import { formatCoordinates, parseCoordinates } from "./coordinate-text";

it.each([
  "38.75, -9.125",
  "38.75,-9.125",
  " 38.75   -9.125\n",
  "38,75 -9,125",
  "38,75, -9,125",
  "38,75; -9,125",
  "(38.75, −9.125)",
  "38.75° N, 9.125° W",
  "38.75n 9.125w",
  `38°45'00.0"N 9°07'30.0"W`,
  "38° 45′ N, 9° 7,5′ W",
])("parses %j", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 38.75, lng: -9.125 });
});

it.each(["", "Lisbon", "38.75", "38,7", "90.1, 0", "0, -180.1", "9.1 W, 38.7 N", "1, 2, 3"])(
  "rejects %j",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it("accepts zero as a coordinate", () => {
  expect(parseCoordinates("0, 0")).toEqual({ lat: 0, lng: 0 });
});

it("formats with at most six decimals and no exponent", () => {
  expect(formatCoordinates({ lat: 38.70751234, lng: 0.00000001 })).toBe("38.707512, 0");
});
