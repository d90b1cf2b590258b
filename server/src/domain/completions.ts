import { MINUTE_MS } from "./durations.js";
import type { HuntSchedule } from "./hunts.js";

/**
 * Only an `accepted` completion counts. A `held` one was made after an organizer ended the hunt
 * early but before its planned end, and counts once an organizer restores it.
 */
export const COMPLETION_STATUSES = ["accepted", "rejected", "held"] as const;
export type CompletionStatus = (typeof COMPLETION_STATUSES)[number];

/** Who created the completion: its player, an organizer by hand, or a newly accepted answer. */
export const COMPLETION_SOURCES = ["player", "organizer", "answer_correction"] as const;
export type CompletionSource = (typeof COMPLETION_SOURCES)[number];

/** Reasons for an organizer to look at a completion. */
export const COMPLETION_FLAGS = ["mocked_location", "delayed", "after_end"] as const;
export type CompletionFlag = (typeof COMPLETION_FLAGS)[number];

const MAX_UNFLAGGED_DELAY_MS = 15 * MINUTE_MS;

export interface Completion {
  id: string;
  taskId: string;
  participantId: string;
  clientId: string;
  status: CompletionStatus;
  rejectionReason: string | null;
  pointsAwarded: number;
  photoId: string | null;
  completedAt: Date;
}

/** A completion as its author's progress and their teammates' progress show it. */
export interface ProgressCompletion extends Completion {
  displayName: string;
  /** False for a rejected completion, and for a repeat of a task that the team had scored. */
  isScoring: boolean;
}

interface FlagFacts {
  completedAt: Date;
  receivedAt: Date;
  isLocationMocked?: boolean;
}

export function getCompletionFlags(
  hunt: HuntSchedule,
  { completedAt, receivedAt, isLocationMocked = false }: FlagFacts,
): CompletionFlag[] {
  const isRaised: Record<CompletionFlag, boolean> = {
    mocked_location: isLocationMocked,
    delayed: receivedAt.getTime() - completedAt.getTime() > MAX_UNFLAGGED_DELAY_MS,
    after_end: receivedAt >= hunt.endsAt,
  };
  return COMPLETION_FLAGS.filter((flag) => isRaised[flag]);
}
