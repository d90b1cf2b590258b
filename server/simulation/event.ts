import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { getCyclicItem } from "../bench/support/load.js";
import { createPhotoUpload } from "../bench/support/photo-upload.js";
import { HOUR_MS } from "../src/domain/durations.js";
import type { CompletionResult } from "../src/gateways/schemas/completions.js";
import {
  ACCEPTED_ANSWER,
  buildTaskBody,
  type HuntJson,
  type TaskJson,
} from "../test/support/fixtures.js";
import type { Json } from "../test/support/test-user.js";
import type { Deployment } from "./deployment.js";
import { type PlannedSubmission, TASK_COUNT } from "./plan.js";

const TEAM_SIZE = 6;
const TASK_TYPES = ["question", "photo", "qr", "gps"] as const;
const REWARDS = [
  { name: "600 points", thresholdPoints: 600 },
  { name: "750 points", thresholdPoints: 750 },
  { name: "Top 3", topRank: 3 },
];

const photoUpload = await createPhotoUpload(320, 240);

export interface SimulatedEvent {
  organizerToken: string;
  hunt: HuntJson;
  tasks: TaskJson[];
  playerTokens: string[];
}

export type Acknowledgement = Json<typeof CompletionResult>["completion"];

async function signIn(deployment: Deployment): Promise<string> {
  const body = { deviceCredential: randomBytes(32).toString("hex") };
  return (
    await deployment.fetchJson<{ token: string }>({ method: "POST", path: "/sessions", body })
  ).token;
}

export async function joinAsNewPlayer(
  deployment: Deployment,
  hunt: HuntJson,
  teamName: string,
): Promise<string> {
  const token = await signIn(deployment);
  const body = { joinCode: hunt.joinCode, teamName };
  await deployment.sendRequest({ method: "POST", path: "/participants", token, body });
  return token;
}

/** Launches a team hunt with all four task types and its rewards, and joins the players. */
export async function createEvent(
  deployment: Deployment,
  playerCount: number,
): Promise<SimulatedEvent> {
  const organizerToken = await signIn(deployment);
  function postAsOrganizer<Body>(path: string, body?: object): Promise<Body> {
    return deployment.fetchJson({ method: "POST", path, token: organizerToken, body });
  }

  const { id } = await postAsOrganizer<HuntJson>("/hunts", {
    title: "Simulation",
    teamMode: true,
    startsAt: new Date(Date.now() - HOUR_MS),
    endsAt: new Date(Date.now() + HOUR_MS),
  });
  const tasks: TaskJson[] = [];
  for (let index = 0; index < TASK_COUNT; index++) {
    const fields = { type: getCyclicItem([...TASK_TYPES], index), points: 10 * (index + 1) };
    tasks.push(await postAsOrganizer(`/hunts/${id}/tasks`, buildTaskBody(fields)));
  }
  for (const reward of REWARDS) await postAsOrganizer(`/hunts/${id}/rewards`, reward);
  const hunt = await postAsOrganizer<HuntJson>(`/hunts/${id}/launch`);

  const playerTokens = await Promise.all(
    Array.from({ length: playerCount }, (_, index) =>
      joinAsNewPlayer(deployment, hunt, `Team ${Math.floor(index / TEAM_SIZE)}`),
    ),
  );
  return { organizerToken, hunt, tasks, playerTokens };
}

async function createEvidence(
  deployment: Deployment,
  token: string,
  task: TaskJson,
): Promise<object> {
  if (task.type === "question") return { answer: ACCEPTED_ANSWER };
  if (task.type === "qr") return { qrPayload: task.qrPayload };
  if (task.type === "gps") return { lat: task.lat, lng: task.lng };
  const upload = { method: "POST", path: "/media", token, body: photoUpload } as const;
  return { mediaKey: (await deployment.fetchJson<{ key: string }>(upload)).key };
}

/** Completes a task now, and sends it as the app's outbox would over the planned network. */
export async function submitTask(
  deployment: Deployment,
  token: string,
  task: TaskJson,
  { delivery, offlineMs }: Omit<PlannedSubmission, "taskIndex">,
): Promise<Acknowledgement> {
  const entry = { clientId: randomUUID(), completedAt: new Date() };
  await sleep(offlineMs);
  const body = { ...entry, ...(await createEvidence(deployment, token, task)) };
  function sendEntry(): Promise<Json<typeof CompletionResult>> {
    return deployment.fetchJson({
      method: "POST",
      path: `/tasks/${task.id}/completions`,
      token,
      body,
    });
  }

  if (delivery === "responseDropped") await sendEntry();
  const [result] = await Promise.all([sendEntry(), delivery === "duplicated" && sendEntry()]);
  return result.completion;
}
