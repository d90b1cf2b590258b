import type { CompletionStatus } from "./completions.js";
import { getEarlierTime, getLaterTime } from "./durations.js";

export interface CompletionScore {
  pointsAwarded: number;
  /** The competitor's earliest completion of the task; null unless this completion scores. */
  scoredAt: Date | null;
}

export interface CompetitorTotals {
  score: number;
  taskCount: number;
  reachedAt: Date | null;
}

export interface ScoreParts {
  status: CompletionStatus;
  /** The task's points less this competitor's deductions. */
  taskPoints: number;
  /** The organizer's bonus or penalty. */
  adjustment: number;
}

/** Scores one completion. `scoredAt` is null for a teammate's repeat, which has no task points. */
export function scoreCompletion(parts: ScoreParts, scoredAt: Date | null): CompletionScore {
  if (parts.status !== "accepted") return { pointsAwarded: 0, scoredAt: null };
  const taskPoints = scoredAt === null ? 0 : parts.taskPoints;
  return { pointsAwarded: Math.max(0, taskPoints + parts.adjustment), scoredAt };
}

/**
 * Scores one competitor's completions of one task, given in the order received. The first accepted
 * one carries the points, and the earliest accepted `completedAt` is the task's tie-break time.
 */
export function scoreCompletions<Completion extends ScoreParts & { completedAt: Date }>(
  completions: Completion[],
): (Completion & CompletionScore)[] {
  const accepted = completions.filter(({ status }) => status === "accepted");
  return completions.map((completion) => {
    const scoredAt =
      completion === accepted[0]
        ? accepted.map(({ completedAt }) => completedAt).reduce(getEarlierTime)
        : null;
    return { ...completion, ...scoreCompletion(completion, scoredAt) };
  });
}

/** Returns `totals` with a new completion, which has no adjustment yet, counted. */
export function addToTotals(
  { score, taskCount, reachedAt }: CompetitorTotals,
  { pointsAwarded, scoredAt }: CompletionScore,
): CompetitorTotals {
  if (scoredAt === null) return { score, taskCount, reachedAt };
  return {
    score: score + pointsAwarded,
    taskCount: taskCount + 1,
    reachedAt: pointsAwarded > 0 ? getLaterTime(reachedAt ?? scoredAt, scoredAt) : reachedAt,
  };
}
