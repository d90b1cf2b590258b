import { bearing } from "@turf/bearing";
import { distance } from "@turf/distance";

import { API_LIMITS } from "@/shared/api/limits.generated";
import type { Task } from "@/shared/api/types";
import type { Position } from "@/shared/interfaces/location";
import type { MapCircle } from "@/shared/interfaces/maps";

import { formatNumber } from "./format-number";

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
] as const;

export interface CheckInMeasurement {
  distanceM: number;
  /** The direction of the target, in degrees clockwise from north, from 0 to 360. */
  bearingDegrees: number;
  isInRange: boolean;
  /** True if the fix's error exceeds the allowance, so a user at the target may be out of range. */
  isImprecise: boolean;
}

export function getCheckInTarget({ id, lat, lng, radiusM }: Task): MapCircle {
  if (lat === null || lng === null || radiusM === null) {
    throw new Error(`Task ${id} has no lat, lng or radiusM`);
  }
  return { lat, lng, radiusM };
}

/** Applies the server's rule: distance <= radiusM + min(accuracyM, accuracyAllowanceM). */
export function measureCheckIn(
  target: MapCircle,
  position: Omit<Position, "isMocked">,
): CheckInMeasurement {
  const userPoint = [position.lng, position.lat];
  const targetPoint = [target.lng, target.lat];
  const accuracyM = position.accuracyM ?? 0;
  const distanceM = distance(targetPoint, userPoint, { units: "meters" });
  return {
    distanceM,
    bearingDegrees: (bearing(userPoint, targetPoint) + 360) % 360,
    isInRange: distanceM <= target.radiusM + Math.min(accuracyM, API_LIMITS.accuracyAllowanceM),
    isImprecise: accuracyM > API_LIMITS.accuracyAllowanceM,
  };
}

/** `north-east` */
export function formatDirection(bearingDegrees: number): string {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? "north";
}

/** `140 m`, `1.2 km`, `35 km` */
export function formatDistance(distanceM: number): string {
  const meters = Math.round(distanceM);
  if (meters < 1_000) return `${meters} m`;
  const kilometers = meters / 1_000;
  return `${kilometers < 10 ? kilometers.toFixed(1) : formatNumber(Math.round(kilometers))} km`;
}
