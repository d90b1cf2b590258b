import { describe, expect, test } from "vitest";

import type { Task } from "../../src/gateways/schemas/tasks.js";
import {
  buildTaskBody,
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createTask,
  getRanking,
  type HuntJson,
  sendCompletion,
} from "../support/fixtures.js";
import { uploadImage } from "../support/images.js";
import { setUpTestServer } from "../support/test-server.js";
import { getOutcome, type JsonPage, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

async function listOrderedTitles(user: TestUser, hunt: HuntJson): Promise<string[]> {
  const { items } = await user.fetchJson<JsonPage<typeof Task>>("GET", `/hunts/${hunt.id}/tasks`);
  return items.map(({ order, title }) => `${order} ${title}`);
}

describe("creating", () => {
  test("a QR task's payload names its hunt, task and secret", async () => {
    const { hunt, task } = await createLaunchedHunt(server, {
      task: { type: "qr", qrSecret: "K7M4QX10" },
    });
    expect(task.qrPayload).toBe(`hunt:${hunt.id}:task:${task.id}:K7M4QX10`);
  });

  test.each([
    ["a question without answers", { answers: undefined }],
    ["a question with 11 answers", { answers: Array.from("abcdefghijk") }],
    ["a question with a radius", { radiusM: 50 }],
    ["a GPS task without a latitude", { type: "gps" as const, lat: undefined }],
    ["a radius of 19 m", { type: "gps" as const, radiusM: 19 }],
    ["0 points", { points: 0 }],
    ["1,001 points", { points: 1001 }],
  ])("%s is an invalid request", async (_name, fields) => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const response = await organizer.sendRequest(
      "POST",
      `/hunts/${hunt.id}/tasks`,
      buildTaskBody(fields),
    );
    expect(getOutcome(response)).toBe("400 invalid_request");
  });

  test("concurrent requests stop at 200 tasks", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const responses = await Promise.all(
      Array.from({ length: 205 }, () =>
        organizer.sendRequest("POST", `/hunts/${hunt.id}/tasks`, buildTaskBody()),
      ),
    );
    const refusals = responses.map(getOutcome).filter((outcome) => outcome !== "201");
    expect(refusals).toEqual(Array(6).fill("409 task_limit_reached"));
  });
});

test("a player's task list holds no answer or QR secret", async () => {
  const { hunt, organizer } = await createLaunchedHunt(server);
  await createTask(organizer, hunt, { type: "qr", qrSecret: "K7M4QX10" });
  const player = await createPlayer(server, hunt);
  const { body } = await player.sendRequest("GET", `/hunts/${hunt.id}/tasks`);
  expect(body).toContain("Which landmark?");
  expect(body).not.toMatch(/eiffel|K7M4QX10|answers|qrPayload/i);
});

describe("order", () => {
  test("moving a task shifts the others", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server, { task: { title: "A" } });
    await createTask(organizer, hunt, { title: "B" });
    const lastTask = await createTask(organizer, hunt, { title: "C" });
    await organizer.fetchJson("PUT", `/tasks/${lastTask.id}/order`, { order: 0 });
    expect(await listOrderedTitles(organizer, hunt)).toEqual(["0 C", "1 A", "2 B"]);
  });

  test("deleting a task closes the gap", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    await createTask(organizer, hunt, { title: "B" });
    await organizer.fetchJson("DELETE", `/tasks/${task.id}`);
    expect(await listOrderedTitles(organizer, hunt)).toEqual(["0 B"]);
  });
});

describe("editing and deleting", () => {
  test("an edit keeps the QR payload", async () => {
    const { organizer, task } = await createLaunchedHunt(server, { task: { type: "qr" } });
    expect(await organizer.fetchJson("PATCH", `/tasks/${task.id}`, { title: "Door" })).toEqual({
      ...task,
      title: "Door",
    });
  });

  test("changed points apply to earlier and later completions alike", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    await completeTask(await createPlayer(server, hunt, { name: "Ana" }), task);
    await organizer.fetchJson("PATCH", `/tasks/${task.id}`, { points: 50 });
    server.clock.setTime("2030-06-01T09:40:00Z");
    await completeTask(await createPlayer(server, hunt, { name: "Ben" }), task);
    expect(await getRanking(organizer, hunt)).toEqual([
      ["Ana", 50],
      ["Ben", 50],
    ]);
  });

  test("completions that race with a change of points all end with the new points", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    const players = await Promise.all(Array.from({ length: 12 }, () => createPlayer(server, hunt)));
    await Promise.all([
      organizer.fetchJson("PATCH", `/tasks/${task.id}`, { points: 50 }),
      ...players.map((player) => completeTask(player, task)),
    ]);
    expect((await getRanking(organizer, hunt)).map(([, score]) => score)).toEqual(
      Array(12).fill(50),
    );
  });

  test("completions that race with a deletion leave no points and no server error", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    await createTask(organizer, hunt);
    const players = await Promise.all(Array.from({ length: 12 }, () => createPlayer(server, hunt)));
    const responses = await Promise.all([
      organizer.sendRequest("DELETE", `/tasks/${task.id}`),
      ...players.map((player) => sendCompletion(player, task)),
    ]);
    expect(responses.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
    expect(await getRanking(organizer, hunt)).toEqual([]);
  });

  test("deleting a task keeps its photos", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const photoTask = await createTask(organizer, hunt, { type: "photo" });
    const player = await createPlayer(server, hunt);
    const mediaKey = await uploadImage(player);
    await completeTask(player, photoTask, { mediaKey });
    await organizer.fetchJson("DELETE", `/tasks/${photoTask.id}`);
    expect(getOutcome(await organizer.sendRequest("GET", `/media/${mediaKey}`))).toBe("200");
  });

  test("a launched hunt keeps its last task", async () => {
    const { organizer, task } = await createLaunchedHunt(server);
    expect(getOutcome(await organizer.sendRequest("DELETE", `/tasks/${task.id}`))).toBe(
      "409 last_task_required",
    );
  });

  test("the impact leaves out a player who has left", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    const player = await createPlayer(server, hunt);
    await completeTask(player, task);
    await player.fetchJson("POST", `/hunts/${hunt.id}/leave`);
    expect(await organizer.fetchJson("GET", `/tasks/${task.id}/impact`)).toEqual({
      playerCount: 0,
    });
  });

  test("the impact counts every member of a team that scored", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server, {
      hunt: { teamMode: true },
    });
    await completeTask(await createPlayer(server, hunt, { teamName: "Owls" }), task);
    await createPlayer(server, hunt, { teamName: "Owls" });
    await createPlayer(server, hunt, { teamName: "Foxes" });
    expect(await organizer.fetchJson("GET", `/tasks/${task.id}/impact`)).toEqual({
      playerCount: 2,
    });
  });
});
