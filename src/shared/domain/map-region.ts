import type { Coordinates } from "@/shared/interfaces/location";
import type { MapCircle, MapViewProps } from "@/shared/interfaces/maps";

export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

type MapContent = Pick<MapViewProps, "markers" | "circle" | "line" | "userPosition">;

export const METERS_PER_LAT_DEGREE = 111_195;

const MIN_SPAN_M = 250;
const MARGIN_FACTOR = 1.4;

export function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Wraps a longitude, or a difference of longitudes, into the range from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

function getCircleCorners({ lat, lng, radiusM }: MapCircle): Coordinates[] {
  const latRadius = radiusM / METERS_PER_LAT_DEGREE;
  const lngRadius = radiusM / getMetersPerLngDegree(lat);
  return [
    { lat: lat - latRadius, lng: lng - lngRadius },
    { lat: lat + latRadius, lng: lng + lngRadius },
  ];
}

/** Returns the street-level region around `center`. */
export function getStreetRegion({ lat, lng }: Coordinates): MapRegion {
  return {
    lat,
    lng,
    latSpan: MIN_SPAN_M / METERS_PER_LAT_DEGREE,
    lngSpan: MIN_SPAN_M / getMetersPerLngDegree(lat),
  };
}

/** Returns the region that shows all content with a margin, or null if there is no content. */
export function getContentRegion(content: MapContent): MapRegion | null {
  const points = [
    ...(content.markers ?? []),
    ...(content.line?.points ?? []),
    ...(content.circle ? getCircleCorners(content.circle) : []),
    ...(content.userPosition ? [content.userPosition] : []),
  ];
  const [origin] = points;
  if (!origin) return null;

  const lats = points.map(({ lat }) => lat);
  // Offsets from one point keep content on both sides of the antimeridian together.
  const lngOffsets = points.map(({ lng }) => wrapLongitude(lng - origin.lng));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngOffsets), Math.max(...lngOffsets)];
  const streetRegion = getStreetRegion({
    lat: (south + north) / 2,
    lng: wrapLongitude(origin.lng + (west + east) / 2),
  });
  return {
    ...streetRegion,
    latSpan: Math.min(180, Math.max(streetRegion.latSpan, (north - south) * MARGIN_FACTOR)),
    lngSpan: Math.min(360, Math.max(streetRegion.lngSpan, (east - west) * MARGIN_FACTOR)),
  };
}
