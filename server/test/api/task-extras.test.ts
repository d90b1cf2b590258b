import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import type { Task } from "../../src/gateways/schemas/tasks.js";
import {
  buildTaskBody,
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createTask,
  getProgress,
  type HuntFields,
  joinHunt,
  type LaunchedHunt,
  sendCompletion,
  type TaskFields,
  type TaskJson,
} from "../support/fixtures.js";
import { uploadImage } from "../support/images.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import { getOutcome, type JsonPage, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

type Game = LaunchedHunt & { player: TestUser };

async function createGame(task: TaskFields, hunt: HuntFields = {}): Promise<Game> {
  const game = await createLaunchedHunt(server, { task, hunt });
  const teamName = hunt.teamMode ? "Owls" : undefined;
  return { ...game, player: await createPlayer(server, game.hunt, { teamName }) };
}

async function listPlayerTasks({ player, hunt }: Game): Promise<TaskJson[]> {
  return (await player.fetchJson<JsonPage<typeof Task>>("GET", `/hunts/${hunt.id}/tasks`)).items;
}

test("an information stop is completed without evidence", async () => {
  const { player, task } = await createGame({ type: "info" });
  expect((await completeTask(player, task)).score).toBe(100);
});

test.each<[string, TaskFields]>([
  ["a correct answer that is no choice", { choices: ["A", "B"], answers: ["C"] }],
  ["choices that are all correct", { choices: ["A", "B"], answers: ["A", "B"] }],
  ["two equal choices", { choices: ["A", "B", " b"], answers: ["A"] }],
  ["choices on a photo task", { type: "photo", choices: ["A", "B"] }],
  ["a hint cost without a hint", { hintCost: 10 }],
  ["a hint cost above the points", { hint: "Look up", hintCost: 101 }],
  ["a prerequisite outside the hunt", { prerequisiteTaskId: randomUUID() }],
])("%s is an invalid request", async (_name, fields) => {
  const { organizer, hunt } = await createLaunchedHunt(server);
  const response = await organizer.sendRequest(
    "POST",
    `/hunts/${hunt.id}/tasks`,
    buildTaskBody(fields),
  );
  expect(getOutcome(response)).toBe("400 invalid_request");
});

describe("multiple choice with three incorrect choices and 90 points", () => {
  const QUESTION = { points: 90, choices: ["Big Ben", "Eiffel Tower", "Louvre", "Rialto"] };

  test.each([
    [[], 90],
    [["Louvre"], 60],
    [["Louvre", "louvre"], 60],
    [["Not a choice"], 90],
    [["Louvre", "Rialto", "Big Ben"], 0],
  ])("the wrong answers %j leave %d points", async (wrongAnswers, expectedScore) => {
    const { player, task } = await createGame(QUESTION);
    for (const answer of wrongAnswers) await sendCompletion(player, task, { answer });
    expect((await completeTask(player, task)).score).toBe(expectedScore);
  });

  test("a player receives the choices but not the correct one", async () => {
    const [task] = await listPlayerTasks(await createGame(QUESTION));
    expect(task?.choices).toHaveLength(4);
    expect(task).not.toHaveProperty("answers");
  });

  test("a wrong choice reaches a teammate with the lower award", async () => {
    const { player, task, hunt } = await createGame(QUESTION, { teamMode: true });
    const socket = await subscribeToHunt(
      await createPlayer(server, hunt, { teamName: "Owls" }),
      hunt,
    );
    await sendCompletion(player, task, { answer: "Louvre" });
    expect((await socket.waitForMessage("tasks")).items).toMatchObject([
      { wrongChoices: ["Louvre"], availablePoints: 60 },
    ]);
  });

  test("accepting a choice refunds its cost", async () => {
    const { player, task, hunt, organizer } = await createGame(QUESTION);
    await sendCompletion(player, task, { answer: "Louvre" });
    await organizer.fetchJson("PATCH", `/tasks/${task.id}`, {
      answers: ["Eiffel Tower", "Louvre"],
    });
    expect((await getProgress(player, hunt)).score).toBe(90);
  });
});

describe("hints", () => {
  const HINT = { hint: "Look up", hintCost: 30 };

  test("a hunt withholds an unopened hint", async () => {
    expect(await listPlayerTasks(await createGame(HINT))).toMatchObject([
      { hasHint: true, hint: null, hintCost: 30 },
    ]);
  });

  test("opening returns the hint and the lower award", async () => {
    const { player, task } = await createGame(HINT);
    expect(await player.fetchJson("POST", `/tasks/${task.id}/open-hint`)).toMatchObject({
      hint: "Look up",
      availablePoints: 70,
    });
  });

  test("a team pays once", async () => {
    const { player, task, hunt } = await createGame(HINT, { teamMode: true });
    const teammate = await createPlayer(server, hunt, { teamName: "Owls" });
    await Promise.all(
      [player, teammate].map((member) => member.fetchJson("POST", `/tasks/${task.id}/open-hint`)),
    );
    expect((await completeTask(teammate, task)).score).toBe(70);
  });

  test("a hint cannot be opened before the start", async () => {
    const { player, task } = await createGame(HINT, { startsAt: "2030-06-01T10:00:00Z" });
    expect(getOutcome(await player.sendRequest("POST", `/tasks/${task.id}/open-hint`))).toBe(
      "409 hunt_not_started",
    );
  });

  test("a tour sends its hints and reveal texts in advance", async () => {
    const game = await createGame(
      { hint: "Look up", revealText: "Built in 1889" },
      { format: "tour" },
    );
    expect(await listPlayerTasks(game)).toMatchObject([
      { hint: "Look up", revealText: "Built in 1889" },
    ]);
  });
});

describe("reveal text in a hunt", () => {
  test("is withheld until the task is completed", async () => {
    const game = await createGame({ revealText: "Built in 1889" });
    expect(await listPlayerTasks(game)).toMatchObject([{ revealText: null }]);
    expect((await completeTask(game.player, game.task)).revealText).toBe("Built in 1889");
  });

  test("is not revealed by replaying another task's clientId", async () => {
    const { player, task, organizer, hunt } = await createGame({});
    const secretTask = await createTask(organizer, hunt, { revealText: "Built in 1889" });
    const clientId = randomUUID();
    await completeTask(player, task, { clientId });
    expect(
      (await completeTask(player, secretTask, { clientId, answer: "?" })).revealText,
    ).toBeNull();
  });
});

describe("clue chains", () => {
  async function createChain(): Promise<Game & { nextTask: TaskJson }> {
    const game = await createGame({});
    const nextTask = await createTask(game.organizer, game.hunt, {
      title: "Secret title",
      instructions: "Secret instructions",
      question: "Secret question",
      choices: ["Eiffel Tower", "Secret choice"],
      hint: "Secret hint",
      imageKey: await uploadImage(game.organizer),
      prerequisiteTaskId: game.task.id,
    });
    return { ...game, nextTask };
  }

  test("a locked task has none of its content", async () => {
    const tasks = await listPlayerTasks(await createChain());
    expect(tasks[1]).toMatchObject({ isLocked: true, imageKey: null });
    expect(JSON.stringify(tasks)).not.toContain("Secret");
  });

  test("a locked task refuses its completion and its hint", async () => {
    const { player, nextTask } = await createChain();
    const responses = [
      await sendCompletion(player, nextTask),
      await player.sendRequest("POST", `/tasks/${nextTask.id}/open-hint`),
    ];
    expect(responses.map(getOutcome)).toEqual(["409 task_locked", "409 task_locked"]);
  });

  test("a task's image is readable once the task is unlocked", async () => {
    const { player, task, nextTask } = await createChain();
    const path = `/media/${nextTask.imageKey ?? ""}`;
    expect(getOutcome(await player.sendRequest("GET", path))).toBe("404 media_not_found");
    await completeTask(player, task);
    expect(getOutcome(await player.sendRequest("GET", path))).toBe("200");
  });

  test("completing the prerequisite pushes the unlocked task", async () => {
    const { player, task, hunt } = await createChain();
    const socket = await subscribeToHunt(player, hunt);
    await completeTask(player, task);
    expect((await socket.waitForMessage("tasks")).items).toMatchObject([
      { title: "Secret title", isLocked: false },
    ]);
  });

  test("an edit of a locked task reaches only those who unlocked it", async () => {
    const { player, task, nextTask, hunt, organizer } = await createChain();
    await completeTask(player, task);
    const sockets = [
      await subscribeToHunt(player, hunt),
      await subscribeToHunt(await createPlayer(server, hunt), hunt),
    ];
    await organizer.fetchJson("PATCH", `/tasks/${nextTask.id}`, { title: "New title" });
    const messages = await Promise.all(sockets.map((socket) => socket.waitForMessage("tasks")));
    expect(messages).toMatchObject([
      { items: [{ title: "New title" }] },
      { items: [{ title: "" }] },
    ]);
  });

  test("a cycle is refused", async () => {
    const { organizer, task, nextTask } = await createChain();
    const response = await organizer.sendRequest("PATCH", `/tasks/${task.id}`, {
      prerequisiteTaskId: nextTask.id,
    });
    expect(getOutcome(response)).toBe("422 prerequisite_cycle");
  });

  test("deleting the prerequisite unlocks its dependant", async () => {
    const game = await createChain();
    await game.organizer.fetchJson("DELETE", `/tasks/${game.task.id}`);
    expect(await listPlayerTasks(game)).toMatchObject([{ title: "Secret title", isLocked: false }]);
  });
});

describe("an organizer who has completed a prerequisite receives its dependant unlocked", () => {
  async function createDependant(): Promise<{ organizer: TestUser; dependant: TaskJson }> {
    const { organizer, hunt, task } = await createLaunchedHunt(server);
    await joinHunt(organizer, hunt);
    await completeTask(organizer, task);
    const dependant = await createTask(organizer, hunt, { prerequisiteTaskId: task.id });
    return { organizer, dependant };
  }

  test("on creating it", async () => {
    expect((await createDependant()).dependant.isLocked).toBe(false);
  });

  test.each([
    ["editing", "PATCH", "", { title: "Renamed" }],
    ["duplicating", "POST", "/duplicate", {}],
  ] as const)("on %s it", async (_action, method, suffix, body) => {
    const { organizer, dependant } = await createDependant();
    const path = `/tasks/${dependant.id}${suffix}`;
    expect(await organizer.fetchJson(method, path, body)).toMatchObject({ isLocked: false });
  });
});
