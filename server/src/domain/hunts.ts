import { addMilliseconds, DAY_MS, getEarlierTime, getLaterTime } from "./durations.js";
import { DomainError } from "./errors.js";

export const HUNT_FORMATS = ["hunt", "tour"] as const;
export type HuntFormat = (typeof HUNT_FORMATS)[number];

export const HUNT_STATUSES = ["draft", "launched", "archived"] as const;

/**
 * The state of a hunt's rank rewards: `pending` until the end, then `provisional` until the
 * completion deadline, then `final`. A late completion makes provisional winners `outdated`.
 */
export const WINNERS_STATUSES = ["pending", "provisional", "outdated", "final"] as const;
export type WinnersStatus = (typeof WINNERS_STATUSES)[number];

export interface HuntSchedule {
  status: (typeof HUNT_STATUSES)[number];
  startsAt: Date;
  endsAt: Date;
  /** The former end, while an organizer has moved the end of the launched hunt before it. */
  plannedEndsAt: Date | null;
}

export interface JoiningRules {
  /** Refuses newcomers. Someone who left may still return. */
  isJoiningClosed: boolean;
  maxTeamSize: number | null;
  /** Players may enter only the teams that an organizer has prepared. */
  requiresPreparedTeam: boolean;
}

export interface Hunt extends HuntSchedule, JoiningRules {
  id: string;
  ownerId: string | null;
  title: string;
  description: string;
  logoKey: string | null;
  backgroundKey: string | null;
  joinCode: string | null;
  format: HuntFormat;
  teamMode: boolean;
  hasLeaderboard: boolean;
  hasPhotoStream: boolean;
  /** Excludes participants who left or were removed. */
  participantCount: number;
  winnersStatus: WinnersStatus;
  createdAt: Date;
}

export interface HuntSummary extends Hunt {
  taskCount: number;
  totalPoints: number;
  rewardCount: number;
  hasCompletions: boolean;
}

export interface HuntRoles {
  isOrganizer: boolean;
  isParticipant: boolean;
}

export type HuntView = HuntSummary & HuntRoles;

/** Returns the hunt as a member with `roles` sees it: only organizers receive the join code. */
export function toHuntView(hunt: HuntSummary, { isOrganizer, isParticipant }: HuntRoles): HuntView {
  return { ...hunt, joinCode: isOrganizer ? hunt.joinCode : null, isOrganizer, isParticipant };
}

/** Returns the last instant at which a completion made before the end is still accepted. */
export function getCompletionDeadline({ endsAt }: Pick<HuntSchedule, "endsAt">): Date {
  return addMilliseconds(endsAt, DAY_MS);
}

export function assertTimeWindow({ startsAt, endsAt }: HuntSchedule): void {
  if (endsAt <= startsAt) {
    throw new DomainError("invalid_time_window", "endsAt must be later than startsAt");
  }
}

export function assertNotArchived(hunt: HuntSchedule): void {
  if (hunt.status === "archived") throw new DomainError("hunt_archived", "The hunt is archived");
}

export function assertLaunched(hunt: HuntSchedule): void {
  if (hunt.status === "draft") throw new DomainError("hunt_not_launched", "The hunt is a draft");
}

export function assertNotEnded({ endsAt }: HuntSchedule, time: Date): void {
  if (time >= endsAt) {
    throw new DomainError("hunt_ended", `The hunt ended at ${endsAt.toISOString()}`);
  }
}

export function assertEnded(hunt: HuntSchedule, now: Date): void {
  assertLaunched(hunt);
  if (now < hunt.endsAt) {
    throw new DomainError("hunt_not_ended", `The hunt ends at ${hunt.endsAt.toISOString()}`);
  }
}

/** Asserts that the hunt is launched and has not ended; it need not have started. */
export function assertOpen(hunt: HuntSchedule, now: Date): void {
  assertLaunched(hunt);
  assertNotEnded(hunt, now);
}

function assertStarted({ startsAt }: HuntSchedule, time: Date): void {
  if (time < startsAt) {
    throw new DomainError("hunt_not_started", `The hunt starts at ${startsAt.toISOString()}`);
  }
}

export function assertPlayable(hunt: HuntSchedule, now: Date): void {
  assertOpen(hunt, now);
  assertStarted(hunt, now);
}

interface CompletionTimes {
  /** The time that the phone reports. */
  completedAt: Date;
  receivedAt: Date;
  joinedAt: Date;
}

/** Returns `plannedEndsAt` for a hunt whose end changes from that of `previousHunt` to `endsAt`. */
export function getPlannedEnd(previousHunt: HuntSchedule, endsAt: Date): Date | null {
  const latestEnd = previousHunt.plannedEndsAt ?? previousHunt.endsAt;
  return previousHunt.status !== "draft" && endsAt < latestEnd ? latestEnd : null;
}

/**
 * Returns the `completedAt` to store, or throws if the hunt was not playable at that time. A time
 * between an early end and the planned one is returned, since that phone may not have known.
 */
export function resolveCompletedAt(hunt: HuntSchedule, times: CompletionTimes): Date {
  const completedAt = getEarlierTime(times.completedAt, times.receivedAt);
  assertLaunched(hunt);
  if (hunt.plannedEndsAt === null || completedAt >= hunt.plannedEndsAt) {
    assertNotEnded(hunt, completedAt);
  }
  assertStarted(hunt, completedAt);
  const deadline = getCompletionDeadline(hunt);
  if (times.receivedAt > deadline) {
    throw new DomainError(
      "completion_deadline_exceeded",
      `Completions were accepted until ${deadline.toISOString()}`,
    );
  }
  // joinedAt can come from another server process, whose clock may be slightly ahead.
  return getEarlierTime(getLaterTime(completedAt, times.joinedAt), times.receivedAt);
}

/** Returns the status that freshly computed rank rewards have at `now`. */
export function getDueWinnersStatus(hunt: HuntSchedule, now: Date): WinnersStatus {
  if (hunt.status === "draft" || now < hunt.endsAt) return "pending";
  return now > getCompletionDeadline(hunt) ? "final" : "provisional";
}
