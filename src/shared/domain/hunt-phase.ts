import { formatDuration } from "./format-time";

export type HuntPhase = "draft" | "upcoming" | "live" | "ended" | "archived";

export interface HuntSchedule {
  status: "draft" | "launched" | "archived";
  startsAt: string;
  endsAt: string;
}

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

/** `phase` is a parameter because it changes to the millisecond, while `now` may be coarse. */
export function formatHuntStatus(hunt: HuntSchedule, phase: HuntPhase, now: number): string {
  const labels: Record<HuntPhase, string> = {
    draft: "Draft",
    upcoming: `Starts in ${formatDuration(Date.parse(hunt.startsAt) - now)}`,
    live: `Live · ${formatDuration(Date.parse(hunt.endsAt) - now)} left`,
    ended: "Ended",
    archived: "Archived",
  };
  return labels[phase];
}
