/** What changed. A signal carries no data: each server process loads it once and pushes it. */
export type SignalTopic =
  | "hunt"
  | "participants"
  | "access"
  | "competitor"
  | "task"
  | "announcement"
  | "rewards"
  | "scores"
  | "photo"
  | "photoCounts"
  | "comment"
  | "display"
  | "reports";

export interface HuntSignal {
  topic: SignalTopic;
  huntId: string;
  /** The id of the task, user, competitor, photo or comment that the topic refers to, where there is one. */
  subjectId?: string;
}

/** Some of a user's sessions were deleted, so their connections must close. */
export interface SessionsSignal {
  topic: "sessions";
  userId: string;
}

/** A batch of new notifications is ready to push. */
export interface NotificationsSignal {
  topic: "notifications";
  batchId: string;
}

/** Some of a user's notifications were read or removed. */
export interface InboxSignal {
  topic: "inbox";
  userId: string;
}

export type Signal = HuntSignal | SessionsSignal | NotificationsSignal | InboxSignal;
