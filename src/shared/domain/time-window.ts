import type { Hunt } from "@/shared/api/types";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./duration";

const START_STEP_MS = 15 * MINUTE_MS;
const DEFAULT_DURATIONS_MS: Record<Hunt["format"], number> = {
  hunt: 3 * HOUR_MS,
  tour: 365 * DAY_MS,
};

export interface TimeWindow {
  startsAt: string;
  endsAt: string;
}

function createTimeWindow(startTime: number, durationMs: number): TimeWindow {
  return {
    startsAt: new Date(startTime).toISOString(),
    endsAt: new Date(startTime + durationMs).toISOString(),
  };
}

export function getDurationMs({ startsAt, endsAt }: TimeWindow): number {
  return Date.parse(endsAt) - Date.parse(startsAt);
}

/** Starts at the current quarter hour, so that a hunt launched unchanged is playable at once. */
export function getDefaultTimeWindow(now: number, format: Hunt["format"] = "hunt"): TimeWindow {
  return createTimeWindow(
    Math.floor(now / START_STEP_MS) * START_STEP_MS,
    DEFAULT_DURATIONS_MS[format],
  );
}

/** Keeps the duration of `timeWindow`, or uses the default duration if it is not positive. */
export function moveTimeWindow(timeWindow: TimeWindow, startTime: number): TimeWindow {
  const durationMs = getDurationMs(timeWindow);
  return createTimeWindow(startTime, durationMs > 0 ? durationMs : DEFAULT_DURATIONS_MS.hunt);
}
