import { readData, type Schemas } from "./client";
import type { ApiUser } from "./users";

type Hunt = Schemas["Hunt"];
type HuntFields = Partial<Schemas["CreateHuntRequest"]>;
export type TaskFields = Partial<Schemas["CreateTaskRequest"]>;
export type LaunchedHunt = Hunt & { joinCode: string };

const HOUR_MS = 3_600_000;

const DEFAULT_TASK_FIELDS: Record<Schemas["TaskType"], TaskFields & { title: string }> = {
  question: {
    title: "Name the landmark",
    question: "Which tower was built for the 1889 World's Fair?",
    answers: ["Eiffel Tower"],
  },
  photo: { title: "Take a group photo" },
  info: { title: "About the square" },
  qr: { title: "Find the hidden code" },
  gps: { title: "Reach the square", lat: 38.7075, lng: -9.1364, radiusM: 50 },
};

/** Returns the time `hourCount` hours from now, as RFC 3339. A negative count is in the past. */
export function getTimeInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** Creates a draft that, by default, started an hour ago and ends in three hours. */
export function createHunt(organizer: ApiUser, fields: HuntFields = {}): Promise<Hunt> {
  const body = {
    title: "Old Town Dash",
    startsAt: getTimeInHours(-1),
    endsAt: getTimeInHours(3),
    ...fields,
  };
  return readData(organizer.client.POST("/hunts", { body }));
}

export function updateHunt(organizer: ApiUser, hunt: Hunt, body: HuntFields): Promise<Hunt> {
  const params = { path: { huntId: hunt.id } };
  return readData(organizer.client.PATCH("/hunts/{huntId}", { params, body }));
}

/** Creates a valid task of any type. The default is a 100-point question, answered "Eiffel Tower". */
export function createTask(
  organizer: ApiUser,
  hunt: Hunt,
  { type = "question", ...fields }: TaskFields = {},
): Promise<Schemas["Task"]> {
  const params = { path: { huntId: hunt.id } };
  const body = { type, points: 100, ...DEFAULT_TASK_FIELDS[type], ...fields };
  return readData(organizer.client.POST("/hunts/{huntId}/tasks", { params, body }));
}

/** Creates the tasks one after another, so that they keep the order of `taskFields`. */
export async function createTasks(
  organizer: ApiUser,
  hunt: Hunt,
  taskFields: TaskFields[],
): Promise<Schemas["Task"][]> {
  const tasks = [];
  for (const fields of taskFields) tasks.push(await createTask(organizer, hunt, fields));
  return tasks;
}

export function createReward(
  organizer: ApiUser,
  hunt: Hunt,
  body: Schemas["CreateRewardRequest"],
): Promise<Schemas["Reward"]> {
  const params = { path: { huntId: hunt.id } };
  return readData(organizer.client.POST("/hunts/{huntId}/rewards", { params, body }));
}

export async function launchHunt(organizer: ApiUser, hunt: Hunt): Promise<LaunchedHunt> {
  const params = { path: { huntId: hunt.id } };
  const { joinCode, ...fields } = await readData(
    organizer.client.POST("/hunts/{huntId}/launch", { params }),
  );
  if (!joinCode) throw new Error(`The launched hunt ${hunt.id} has no joinCode.`);
  return { ...fields, joinCode };
}

/** Creates and launches a hunt with one task. */
export async function createLaunchedHunt(
  organizer: ApiUser,
  huntFields?: HuntFields,
  taskFields?: TaskFields,
): Promise<{ hunt: LaunchedHunt; task: Schemas["Task"] }> {
  const draft = await createHunt(organizer, huntFields);
  const task = await createTask(organizer, draft, taskFields);
  return { hunt: await launchHunt(organizer, draft), task };
}
