import { randomUUID } from "node:crypto";

import { addMilliseconds, HOUR_MS, MINUTE_MS } from "./durations.js";
import type { Hunt } from "./hunts.js";
import { buildTaskContent, type Task, type TaskContent } from "./tasks.js";

export const MAX_HUNT_TITLE_LENGTH = 80;
export const MAX_TASK_TITLE_LENGTH = 120;

const COPY_SUFFIX = " (copy)";
const START_STEP_MS = 15 * MINUTE_MS;

type TimeWindow = Pick<Hunt, "startsAt" | "endsAt">;

/** Starts at the current quarter hour, so that a draft launched unchanged is playable at once. */
export function getCurrentTimeWindow(now: Date, durationMs: number): TimeWindow {
  const startsAt = new Date(Math.floor(now.getTime() / START_STEP_MS) * START_STEP_MS);
  return { startsAt, endsAt: addMilliseconds(startsAt, durationMs) };
}

/** Keeps a time window that has not started. Any other restarts now, and lasts at least an hour. */
export function getCopyTimeWindow({ startsAt, endsAt }: TimeWindow, now: Date): TimeWindow {
  if (startsAt > now) return { startsAt, endsAt };
  return getCurrentTimeWindow(now, Math.max(endsAt.getTime() - startsAt.getTime(), HOUR_MS));
}

/** `maxLength` counts code points. */
export function getCopyTitle(title: string, maxLength: number): string {
  const keptCodePoints = Array.from(title).slice(0, maxLength - COPY_SUFFIX.length);
  return keptCodePoints.join("").trimEnd() + COPY_SUFFIX;
}

/** Gives each copy a new id and QR secret. A prerequisite among `tasks` is replaced by its copy. */
export function copyTasks(tasks: Task[], { format }: Hunt): (TaskContent & { id?: string })[] {
  const copyIds = new Map<string | null, string>(tasks.map(({ id }) => [id, randomUUID()]));
  return tasks.map((task) => ({
    ...buildTaskContent({ ...task, qrSecret: null }, format),
    id: copyIds.get(task.id),
    prerequisiteTaskId: copyIds.get(task.prerequisiteTaskId) ?? task.prerequisiteTaskId,
  }));
}
