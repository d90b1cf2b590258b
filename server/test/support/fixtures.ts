import { randomUUID } from "node:crypto";

import type { LightMyRequestResponse } from "fastify";
import type { Static } from "typebox";

import type {
  CompletionResult,
  CreateCompletionRequest,
  Progress,
} from "../../src/gateways/schemas/completions.js";
import type { CreateHuntRequest, Hunt } from "../../src/gateways/schemas/hunts.js";
import type { Leaderboard } from "../../src/gateways/schemas/leaderboard.js";
import type { Participant } from "../../src/gateways/schemas/participants.js";
import type { CreateRewardRequest, Reward } from "../../src/gateways/schemas/rewards.js";
import type { CreateTaskRequest, Task } from "../../src/gateways/schemas/tasks.js";
import type { TestServer } from "./test-server.js";
import { createUser, type Json, type TestUser } from "./test-user.js";

export type HuntJson = Json<typeof Hunt>;
export type TaskJson = Json<typeof Task>;
export type HuntFields = Partial<Static<typeof CreateHuntRequest>>;
export type TaskFields = Partial<Static<typeof CreateTaskRequest>>;
export type CompletionFields = Partial<Static<typeof CreateCompletionRequest>>;

export const ACCEPTED_ANSWER = "Eiffel Tower";

const DEFAULT_TYPE_FIELDS = {
  photo: {},
  question: { question: "Which landmark?", answers: [ACCEPTED_ANSWER] },
  qr: {},
  info: {},
  gps: { lat: 0, lng: 0, radiusM: 50 },
};

export function buildHuntBody(fields: HuntFields = {}): HuntFields {
  return {
    title: "Old Town Dash",
    startsAt: "2030-06-01T09:00:00Z",
    endsAt: "2030-06-01T11:00:00Z",
    ...fields,
  };
}

/** A 100-point question, unless `fields` says otherwise. */
export function buildTaskBody({ type = "question", ...fields }: TaskFields = {}): TaskFields {
  return { type, title: "A task", points: 100, ...DEFAULT_TYPE_FIELDS[type], ...fields };
}

export function createHunt(organizer: TestUser, fields?: HuntFields): Promise<HuntJson> {
  return organizer.fetchJson("POST", "/hunts", buildHuntBody(fields));
}

export function createTask(
  organizer: TestUser,
  hunt: HuntJson,
  fields?: TaskFields,
): Promise<TaskJson> {
  return organizer.fetchJson("POST", `/hunts/${hunt.id}/tasks`, buildTaskBody(fields));
}

export function createReward(
  organizer: TestUser,
  hunt: HuntJson,
  fields: Partial<Static<typeof CreateRewardRequest>>,
): Promise<Json<typeof Reward>> {
  return organizer.fetchJson("POST", `/hunts/${hunt.id}/rewards`, { name: "A reward", ...fields });
}

export interface LaunchedHunt {
  organizer: TestUser;
  hunt: HuntJson;
  task: TaskJson;
}

/** Creates an organizer and a running hunt with one task. */
export async function createLaunchedHunt(
  server: TestServer,
  fields: { hunt?: HuntFields; task?: TaskFields } = {},
): Promise<LaunchedHunt> {
  const organizer = await createUser(server, "Olga");
  const draft = await createHunt(organizer, fields.hunt);
  const task = await createTask(organizer, draft, fields.task);
  const hunt = await organizer.fetchJson<HuntJson>("POST", `/hunts/${draft.id}/launch`);
  return { organizer, hunt, task };
}

export function joinHunt(
  user: TestUser,
  hunt: HuntJson,
  teamName?: string,
): Promise<Json<typeof Participant>> {
  return user.fetchJson("POST", "/participants", { joinCode: hunt.joinCode, teamName });
}

/** Creates a user who has joined `hunt`. */
export async function createPlayer(
  server: TestServer,
  hunt: HuntJson,
  { name, teamName }: { name?: string; teamName?: string } = {},
): Promise<TestUser> {
  const player = await createUser(server, name);
  await joinHunt(player, hunt, teamName);
  return player;
}

/** Submits the accepted answer at the clock's time, unless `fields` says otherwise. */
export function sendCompletion(
  player: TestUser,
  task: TaskJson,
  fields: CompletionFields = {},
): Promise<LightMyRequestResponse> {
  return player.sendRequest("POST", `/tasks/${task.id}/completions`, {
    clientId: randomUUID(),
    completedAt: player.server.clock.getTime().toISOString(),
    ...(task.type === "question" && { answer: ACCEPTED_ANSWER }),
    ...fields,
  });
}

/** Like `sendCompletion`, and throws unless it succeeds. */
export async function completeTask(
  player: TestUser,
  task: TaskJson,
  fields?: CompletionFields,
): Promise<Json<typeof CompletionResult>> {
  const response = await sendCompletion(player, task, fields);
  if (response.statusCode !== 200) throw new Error(`Completing the task failed: ${response.body}`);
  return response.json();
}

export function getProgress(player: TestUser, hunt: HuntJson): Promise<Json<typeof Progress>> {
  return player.fetchJson("GET", `/hunts/${hunt.id}/progress`);
}

export function getLeaderboard(
  member: TestUser,
  hunt: HuntJson,
  query = "",
): Promise<Json<typeof Leaderboard>> {
  return member.fetchJson("GET", `/hunts/${hunt.id}/leaderboard${query}`);
}

/** Returns the first page as `[name, score]` pairs. */
export async function getRanking(member: TestUser, hunt: HuntJson): Promise<[string, number][]> {
  const { items } = await getLeaderboard(member, hunt);
  return items.map(({ name, score }) => [name, score]);
}
