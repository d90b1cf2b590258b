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

/** Scores one completion. `scoredAt` is null for a teammate's repeat, which carries no points. */
export function scoreCompletion(taskPoints: number, scoredAt: Date | null): CompletionScore {
  return { pointsAwarded: scoredAt === null ? 0 : taskPoints, scoredAt };
}

/**
 * Scores one competitor's completions of one task, given in the order received. The first carries
 * the points, and the earliest `completedAt` of all of them is the task's tie-break time.
 */
export function scoreCompletions<Completion extends { taskPoints: number; completedAt: Date }>(
  completions: Completion[],
): (Completion & CompletionScore)[] {
  const earliestTime = completions.map(({ completedAt }) => completedAt).reduce(getEarlierTime);
  return completions.map((completion, index) => ({
    ...completion,
    ...scoreCompletion(completion.taskPoints, index === 0 ? earliestTime : null),
  }));
}

/** Returns `totals` with one more completion counted. */
export function addToTotals(
  totals: CompetitorTotals,
  { pointsAwarded, scoredAt }: CompletionScore,
): CompetitorTotals {
  if (scoredAt === null) return totals;
  return {
    score: totals.score + pointsAwarded,
    taskCount: totals.taskCount + 1,
    reachedAt: getLaterTime(totals.reachedAt ?? scoredAt, scoredAt),
  };
}
