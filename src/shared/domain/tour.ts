import type { Hunt, Schemas, Task } from "@/shared/api/types";

import { findNextTask, type TaskWithState } from "./task-state";

/** A task with its position in the hunt's list, counted from 1. */
export interface NumberedTask extends TaskWithState {
  number: number;
}

export function numberTasks(items: TaskWithState[]): NumberedTask[] {
  return items.map((item, index) => ({ ...item, number: index + 1 }));
}

/** A completion that waits in the outbox counts, so that a tour advances without a connection. */
export function isVisited({ state }: TaskWithState): boolean {
  return state.status === "done" || state.status === "waiting";
}

/** Returns the first playable stop after the furthest visited one, and then the skipped stops. */
export function findNextStop(stops: NumberedTask[]): NumberedTask | undefined {
  const furthestStop = stops.filter(isVisited).at(-1);
  if (!furthestStop) {
    return stops.find(({ state }) => state.status === "open" || state.status === "refused");
  }
  const nextTask = findNextTask(stops, furthestStop.task.id);
  return stops.find(({ task }) => task === nextTask);
}

/** Lists the media keys that a tour shows, once each, with the stops' images in walking order. */
export function listTourMediaKeys(
  hunt: Hunt,
  tasks: Task[],
  rewards: Schemas["Reward"][],
): string[] {
  const imageKeys = [...tasks, ...rewards].map(({ imageKey }) => imageKey);
  const mediaKeys = new Set([hunt.logoKey, hunt.backgroundKey, ...imageKeys]);
  return [...mediaKeys].filter((mediaKey) => mediaKey !== null);
}
