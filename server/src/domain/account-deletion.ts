import { addMilliseconds, getEarlierTime } from "./durations.js";
import type { Hunt } from "./hunts.js";

export const HUNT_OUTCOMES = ["deleted", "transferred", "archived"] as const;
export type HuntOutcome = (typeof HUNT_OUTCOMES)[number];

/** What decides the outcome of a hunt whose owner deletes their account. */
export interface HuntSuccession {
  hasOtherPlayers: boolean;
  /** The co-organizer who joined first. */
  successorId: string | null;
  successorName: string | null;
}

export function getHuntOutcome({ hasOtherPlayers, successorId }: HuntSuccession): HuntOutcome {
  if (!hasOtherPlayers) return "deleted";
  return successorId === null ? "archived" : "transferred";
}

/** Returns `hunt` without an owner, archived, and ended no later than `now`. */
export function toOwnerlessHunt(hunt: Hunt, now: Date): Hunt {
  const endsAt = getEarlierTime(hunt.endsAt, now);
  // A hunt that had not started still needs startsAt < endsAt.
  const startsAt = getEarlierTime(hunt.startsAt, addMilliseconds(endsAt, -1));
  return { ...hunt, ownerId: null, status: "archived", startsAt, endsAt };
}
