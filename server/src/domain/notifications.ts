import { ANNOUNCEMENT_KINDS } from "./announcements.js";
import { addMilliseconds, MINUTE_MS } from "./durations.js";
import type { Hunt, HuntFormat } from "./hunts.js";
import { LIMITS } from "./limits.js";

export const NOTIFICATION_KINDS = [
  "hunt_started",
  "hunt_ending",
  "reward_earned",
  "photo_commented",
  "content_reported",
  "winners_outdated",
  "completion_rejected",
  ...ANNOUNCEMENT_KINDS,
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The values from which the app words a notification and opens its subject. */
export interface Notification {
  id: string;
  kind: NotificationKind;
  huntId: string;
  huntTitle: string;
  huntFormat: HuntFormat;
  huntStartsAt: Date;
  huntEndsAt: Date;
  photoId: string | null;
  senderName: string | null;
  text: string | null;
  announcedTime: Date | null;
  createdAt: Date;
  isRead: boolean;
}

/** Current members of one hunt. */
export type Audience =
  | { type: "organizers" }
  | { type: "players" }
  | { type: "competitor"; competitorId: string }
  | { type: "participant"; participantId: string };

export interface NewNotification {
  kind: NotificationKind;
  huntId: string;
  createdAt: Date;
  text?: string;
  /** The user who is named in the notification, and who does not receive it. */
  senderId?: string;
  commentId?: string;
  announcementId?: string;
}

export interface Reminder {
  kind: NotificationKind;
  dueAt: Date;
}

/** A hunt that is no longer than the lead time of `hunt_ending` has only its start reminder. */
export function getReminders(
  hunt: Pick<Hunt, "format" | "status" | "startsAt" | "endsAt">,
): Reminder[] {
  if (hunt.status !== "launched") return [];
  const reminders: Reminder[] = [{ kind: "hunt_started", dueAt: hunt.startsAt }];
  // A tour is not a race, so its visitors get no end reminder.
  if (hunt.format === "tour") return reminders;
  const endingAt = addMilliseconds(hunt.endsAt, -LIMITS.endReminderMinutes * MINUTE_MS);
  if (endingAt > hunt.startsAt) reminders.push({ kind: "hunt_ending", dueAt: endingAt });
  return reminders;
}
