import type { Hunt, Progress, ProgressCompletion, Task } from "@/shared/api/types";
import { isHeld, type OutboxEntry } from "@/shared/outbox/outbox-entry";

import { listDependants } from "./clue-chain";
import type { HuntPhase } from "./hunt-phase";

type CompletionEntry = OutboxEntry<"completion">;

export type TaskState =
  | { status: "locked" }
  | {
      status: "open" | "closed";
      /** Set if an organizer rejected the latest completion of the player or their team. */
      rejectionReason?: string;
    }
  | { status: "held" }
  | { status: "waiting"; entries: CompletionEntry[] }
  | { status: "refused"; entry: CompletionEntry }
  | {
      status: "done";
      pointsAwarded: number;
      /** Null if the user's own completion scored. */
      teammateName: string | null;
      completedAt: string;
    };

export interface TaskWithState {
  task: Task;
  state: TaskState;
  /** Set while a clue chain locks `task`, until the hunt ends. */
  prerequisite?: TaskWithState;
}

export interface PlayContext {
  phase: HuntPhase;
  /** Null for an organizer who has not joined. */
  progress: Progress | null;
  /** The hunt's completions in the outbox, oldest first. */
  entries: CompletionEntry[];
}

export interface ProgressSummary {
  totalCount: number;
  doneCount: number;
  /** What the waiting tasks add to the score if the server accepts them. */
  pendingPoints: number;
}

export type TaskFilter = "all" | "todo" | "done";

function findRejectionReason(completions: ProgressCompletion[]): string | undefined {
  const [latest] = completions
    .filter(({ status }) => status === "rejected")
    .sort((first, second) => second.completedAt.localeCompare(first.completedAt));
  return latest?.rejectionReason ?? undefined;
}

export function getTaskState(task: Task, { phase, progress, entries }: PlayContext): TaskState {
  const completions = progress?.completions.filter(({ taskId }) => taskId === task.id) ?? [];
  const completion = completions.find(({ isScoring }) => isScoring);
  if (completion) {
    const { completedAt, participantId, displayName } = completion;
    // A teammate's later completion can carry a bonus.
    const pointsAwarded = completions.reduce((sum, other) => sum + other.pointsAwarded, 0);
    const teammateName = participantId === progress?.participantId ? null : displayName;
    return { status: "done", pointsAwarded, teammateName, completedAt };
  }

  const taskEntries = entries.filter((entry) => entry.subjectId === task.id);
  const pendingEntries = taskEntries.filter((entry) => entry.status === "pending");
  if (pendingEntries.length > 0) return { status: "waiting", entries: pendingEntries };

  if (phase === "draft" || phase === "upcoming") return { status: "locked" };
  const rejectionReason = findRejectionReason(completions);
  if (phase !== "live" && taskEntries.some(isHeld)) return { status: "held" };
  if (phase !== "live") return { status: "closed", rejectionReason };
  if (task.isLocked) return { status: "locked" };

  const refusedEntry = taskEntries.filter((entry) => !isHeld(entry)).at(-1);
  return refusedEntry
    ? { status: "refused", entry: refusedEntry }
    : { status: "open", rejectionReason };
}

export function listTasksWithState(tasks: Task[], context: PlayContext): TaskWithState[] {
  const items = tasks.map((task) => ({ task, state: getTaskState(task, context) }));
  const itemsById = new Map<string | null, TaskWithState>(
    items.map((item) => [item.task.id, item]),
  );
  const hasEnded = context.phase === "ended" || context.phase === "archived";
  return items.map((item) => {
    const { isLocked, prerequisiteTaskId } = item.task;
    return isLocked && !hasEnded
      ? { ...item, prerequisite: itemsById.get(prerequisiteTaskId) }
      : item;
  });
}

function isPlayable({ status }: TaskState): boolean {
  return status === "open" || status === "refused";
}

/**
 * Only the server can check an answer, so a question takes more guesses while some are waiting.
 * A multiple-choice question takes one, because each wrong choice has a cost.
 */
export function canSubmitTask(task: Task, state: TaskState, phase: HuntPhase): boolean {
  const isTypedQuestion = task.type === "question" && task.choices === null;
  const acceptsGuess = isTypedQuestion && state.status === "waiting" && phase === "live";
  return isPlayable(state) || acceptsGuess;
}

/** A tour has its reveal texts in advance, and shows one without waiting for the server. */
export function canRevealText(format: Hunt["format"], { status }: TaskState): boolean {
  return status === "done" || (status === "waiting" && format === "tour");
}

export function summarizeProgress(items: TaskWithState[]): ProgressSummary {
  const getItems = (status: TaskState["status"]): TaskWithState[] =>
    items.filter(({ state }) => state.status === status);
  const waitingItems = getItems("waiting");
  return {
    totalCount: items.length,
    doneCount: getItems("done").length,
    pendingPoints: waitingItems.reduce((sum, { task }) => sum + task.availablePoints, 0),
  };
}

export function filterTasks<Item extends TaskWithState>(items: Item[], filter: TaskFilter): Item[] {
  if (filter === "all") return items;
  return items.filter(({ state }) => (state.status === "done") === (filter === "done"));
}

/**
 * Returns a playable task that `taskId` unlocked, or else the first playable task after it,
 * wrapping around to the start of the list.
 */
export function findNextTask(items: TaskWithState[], taskId: string): Task | undefined {
  const index = items.findIndex(({ task }) => task.id === taskId);
  const playableTasks = [...items.slice(index + 1), ...items.slice(0, index)]
    .filter(({ state }) => isPlayable(state))
    .map(({ task }) => task);
  return listDependants(playableTasks, taskId)[0] ?? playableTasks[0];
}
