import { randomUUID } from "node:crypto";

import { readData, type Schemas } from "./client";
import type { LaunchedHunt } from "./hunts";
import { uploadImage } from "./media";
import type { ApiUser } from "./users";

type Task = Schemas["Task"];
type CompletionFields = Partial<Schemas["CreateCompletionRequest"]>;
type CompletionResult = Schemas["CompletionResult"];

export function joinHunt(
  player: ApiUser,
  { joinCode }: LaunchedHunt,
  teamName?: string,
): Promise<Schemas["Participant"]> {
  return readData(player.client.POST("/participants", { body: { joinCode, teamName } }));
}

export function submitCompletion(
  player: ApiUser,
  task: Task,
  fields: CompletionFields,
): Promise<CompletionResult> {
  const params = { path: { taskId: task.id } };
  const body = { clientId: randomUUID(), completedAt: new Date().toISOString(), ...fields };
  return readData(player.client.POST("/tasks/{taskId}/completions", { params, body }));
}

export function submitAnswer(
  player: ApiUser,
  task: Task,
  answer: string,
): Promise<CompletionResult> {
  return submitCompletion(player, task, { answer });
}

/** Throws unless the server refuses `answer` as wrong. */
export async function submitWrongAnswer(
  player: ApiUser,
  task: Task,
  answer: string,
): Promise<void> {
  try {
    await submitAnswer(player, task, answer);
  } catch (error) {
    if (String(error).includes("wrong_answer")) return;
    throw error;
  }
  throw new Error(`The task "${task.title}" accepted the answer "${answer}".`);
}

export async function submitPhoto(
  player: ApiUser,
  task: Task,
  { image, caption }: { image?: Buffer; caption?: string } = {},
): Promise<CompletionResult> {
  const { key } = await uploadImage(player, image);
  return submitCompletion(player, task, { mediaKey: key, caption });
}

/** Completes a task of any type. `task` must be the organizer's copy, which holds the solution. */
export function completeTask(player: ApiUser, task: Task): Promise<CompletionResult> {
  switch (task.type) {
    case "question":
      return submitCompletion(player, task, { answer: task.answers?.[0] });
    case "qr":
      return submitCompletion(player, task, { qrPayload: task.qrPayload });
    case "gps":
      return submitCompletion(player, task, {
        lat: task.lat ?? undefined,
        lng: task.lng ?? undefined,
        accuracyM: 5,
      });
    case "info":
      return submitCompletion(player, task, {});
    case "photo":
      return submitPhoto(player, task);
  }
}
