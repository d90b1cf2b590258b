import type { Task } from "@/shared/api/types";

export const QR_SECRET_LENGTH = 8;

/** Compares the ids in `hunt:<huntId>:task:<taskId>:<secret>`. Only the server knows the secret. */
export function isPayloadOfTask(payload: string, task: Pick<Task, "id" | "huntId">): boolean {
  const prefix = `hunt:${task.huntId}:task:${task.id}:`;
  return payload.startsWith(prefix) && payload.length === prefix.length + QR_SECRET_LENGTH;
}

/** True for the QR code of any task of any hunt. */
export function isTaskPayload(payload: string): boolean {
  return /^hunt:[^:]+:task:[^:]+:/.test(payload);
}
