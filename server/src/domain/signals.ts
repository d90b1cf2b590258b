/** What changed. A signal carries no data: each server process loads it once and pushes it. */
export type SignalTopic = "hunt" | "participants" | "access" | "task" | "rewards" | "scores";

export interface Signal {
  topic: SignalTopic;
  huntId: string;
  /** The id of the task or user that the topic refers to, where there is one. */
  subjectId?: string;
}
