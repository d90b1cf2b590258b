import {
  getMetersPerLngDegree,
  METERS_PER_LAT_DEGREE,
  wrapLongitude,
  type MapRegion,
} from "@/shared/domain/map-region";
import type { Coordinates } from "@/shared/interfaces/location";
import type { MapViewProps } from "@/shared/interfaces/maps";

export interface Point {
  x: number;
  y: number;
}

interface Projection {
  pixelsPerMeter: number;
  toPoint: (coordinates: Coordinates) => Point;
  toCoordinates: (point: Point) => Coordinates;
}

/** Creates an equirectangular projection that fits `region` inside the padding of a view. */
export function createProjection(
  region: MapRegion,
  size: { width: number; height: number },
  padding: MapViewProps["padding"] = {},
): Projection {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const width = Math.max(1, size.width - left - right);
  const height = Math.max(1, size.height - top - bottom);
  const center = { x: left + width / 2, y: top + height / 2 };

  const metersPerLngDegree = getMetersPerLngDegree(region.lat);
  const pixelsPerMeter = Math.min(
    width / (region.lngSpan * metersPerLngDegree),
    height / (region.latSpan * METERS_PER_LAT_DEGREE),
  );
  const pixelsPerLngDegree = pixelsPerMeter * metersPerLngDegree;
  const pixelsPerLatDegree = pixelsPerMeter * METERS_PER_LAT_DEGREE;

  return {
    pixelsPerMeter,
    toPoint: ({ lat, lng }) => ({
      x: center.x + wrapLongitude(lng - region.lng) * pixelsPerLngDegree,
      y: center.y - (lat - region.lat) * pixelsPerLatDegree,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: region.lat - (y - center.y) / pixelsPerLatDegree,
      lng: wrapLongitude(region.lng + (x - center.x) / pixelsPerLngDegree),
    }),
  };
}
