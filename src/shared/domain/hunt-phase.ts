import type { Hunt } from "@/shared/api/types";

import { HOUR_MS } from "./duration";
import { formatDay, formatDuration, formatTime, formatTimeWindow, isSameDay } from "./format-time";

/** A tour shows its remaining time only this close to its end. */
const TOUR_COUNTDOWN_MS = HOUR_MS;

export type HuntPhase = "draft" | "upcoming" | "live" | "ended" | "archived";

export interface HuntSchedule {
  status: "draft" | "launched" | "archived";
  startsAt: string;
  endsAt: string;
}

export type ScheduledHunt = HuntSchedule & Pick<Hunt, "format">;

/** Tasks are playable only in the `live` phase: `startsAt <= now < endsAt`. */
export function getHuntPhase(hunt: HuntSchedule, now: number): HuntPhase {
  if (hunt.status !== "launched") return hunt.status;
  if (now < Date.parse(hunt.startsAt)) return "upcoming";
  return now < Date.parse(hunt.endsAt) ? "live" : "ended";
}

/** Returns when the phase next changes, in epoch milliseconds, or null if time cannot change it. */
export function getNextPhaseTime(hunt: HuntSchedule, now: number): number | null {
  const phase = getHuntPhase(hunt, now);
  if (phase === "upcoming") return Date.parse(hunt.startsAt);
  if (phase === "live") return Date.parse(hunt.endsAt);
  return null;
}

/** True for a running tour whose end is far off, which shows no remaining time. */
export function isCountdownHidden(hunt: ScheduledHunt, now: number): boolean {
  const isEndDistant = Date.parse(hunt.endsAt) - now > TOUR_COUNTDOWN_MS;
  return hunt.format === "tour" && getHuntPhase(hunt, now) === "live" && isEndDistant;
}

/** The time window, or `Open until Fri 5 Feb` for a tour without a countdown. */
export function formatHuntSchedule(hunt: ScheduledHunt, now: number): string {
  if (!isCountdownHidden(hunt, now)) return formatTimeWindow(hunt, now);
  const { endsAt } = hunt;
  return `Open until ${isSameDay(endsAt, now) ? formatTime(endsAt) : formatDay(endsAt, now)}`;
}

/** `phase` is a parameter because it changes to the millisecond, while `now` may be coarse. */
export function formatHuntStatus(hunt: ScheduledHunt, phase: HuntPhase, now: number): string {
  if (phase === "live" && isCountdownHidden(hunt, now)) return "Self-guided tour";
  const labels: Record<HuntPhase, string> = {
    draft: "Draft",
    upcoming: `Starts in ${formatDuration(Date.parse(hunt.startsAt) - now)}`,
    live: `Live · ${formatDuration(Date.parse(hunt.endsAt) - now)} left`,
    ended: "Ended",
    archived: "Archived",
  };
  return labels[phase];
}
