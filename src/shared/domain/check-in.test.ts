import { formatDirection, formatDistance, measureCheckIn } from "./check-in";

const target = { lat: 0, lng: 0, radiusM: 50 };

describe("measureCheckIn", () => {
  it.each([
    { lat: 0.0008, accuracyM: 40, isInRange: true },
    { lat: 0.0008, accuracyM: 10, isInRange: false },
    { lat: 0.001, accuracyM: 2_000, isInRange: false },
    { lat: 0.0004, accuracyM: null, isInRange: true },
    { lat: 0.0005, accuracyM: null, isInRange: false },
  ])("gives $isInRange at latitude $lat with accuracy $accuracyM", ({ isInRange, ...fix }) => {
    expect(measureCheckIn(target, { ...fix, lng: 0 }).isInRange).toBe(isInRange);
  });

  it("marks a fix as imprecise when its accuracy exceeds the allowance", () => {
    expect(measureCheckIn(target, { lat: 0, lng: 0, accuracyM: 51 }).isImprecise).toBe(true);
  });

  it("measures the bearing from the user to the target", () => {
    const { bearingDegrees } = measureCheckIn(target, { lat: 0, lng: 0.01, accuracyM: 5 });

    expect(bearingDegrees).toBeCloseTo(270);
  });
});

it.each([
  [10, "north"],
  [45, "north-east"],
  [200, "south"],
  [350, "north"],
])("formats a bearing of %d degrees as %s", (bearingDegrees, expected) => {
  expect(formatDirection(bearingDegrees)).toBe(expected);
});

it.each([
  [139.6, "140 m"],
  [999.7, "1.0 km"],
  [1_240, "1.2 km"],
  [1_234_000, "1,234 km"],
])("formats %d meters as %s", (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
