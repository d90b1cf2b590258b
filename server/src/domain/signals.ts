/** What changed. A signal carries no data: each server process loads it once and pushes it. */
export type SignalTopic = "hunt" | "participants" | "access" | "task" | "rewards" | "scores";

export interface HuntSignal {
  topic: SignalTopic;
  huntId: string;
  /** The id of the task or user that the topic refers to, where there is one. */
  subjectId?: string;
}

/** Some of a user's sessions were deleted, so their connections must close. */
export interface SessionsSignal {
  topic: "sessions";
  userId: string;
}

export type Signal = HuntSignal | SessionsSignal;
