import { getContentRegion } from "./map-region";

describe("getContentRegion", () => {
  it("returns null for an empty map", () => {
    expect(getContentRegion({ markers: [] })).toBeNull();
  });

  it("shows 250 m around a single point", () => {
    const region = getContentRegion({ userPosition: { lat: 60, lng: 10 } });
    expect(region?.latSpan).toBeCloseTo(0.00225, 5);
    expect(region?.lngSpan).toBeCloseTo(0.0045, 5);
  });

  it("includes the whole circle with a margin", () => {
    const region = getContentRegion({ circle: { lat: 0, lng: 0, radiusM: 500 } });
    expect(region?.latSpan).toBeCloseTo(0.01259, 5);
  });

  it("takes the short way across the antimeridian", () => {
    const points = [
      { lat: 0, lng: 179 },
      { lat: 0, lng: -177 },
    ];
    expect(getContentRegion({ line: { variant: "route", points } })).toMatchObject({
      lng: -179,
      lngSpan: 5.6,
    });
  });
});
