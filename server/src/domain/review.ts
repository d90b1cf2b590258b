import type { Completion, CompletionFlag, CompletionSource } from "./completions.js";
import type { TaskType } from "./tasks.js";

/** `pending` lists the flagged completions that no organizer has decided on yet. */
export const REVIEW_FILTERS = ["pending", "flagged", "rejected"] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

/** A completion with its evidence, as organizers see it. */
export interface ReviewedCompletion extends Completion {
  huntId: string;
  competitorId: string;
  displayName: string;
  avatarKey: string | null;
  teamName: string | null;
  taskTitle: string;
  taskType: TaskType;
  source: CompletionSource;
  flags: CompletionFlag[];
  isScoring: boolean;
  adjustment: number;
  answer: string | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  photo: { storageKey: string; thumbhash: string; caption: string | null; hidden: boolean } | null;
  receivedAt: Date;
  reviewedAt: Date | null;
}

export interface WrongAnswer {
  taskId: string;
  /** The most common spelling among the attempts that normalize alike. */
  answer: string;
  /** The players, or teams in team mode, that gave it. */
  competitorCount: number;
  /** Those of them that lack the task, and that accepting the answer would credit. */
  uncreditedCount: number;
}
