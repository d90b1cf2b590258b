import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import type { ReviewedCompletion } from "../../src/gateways/schemas/review.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createReward,
  getProgress,
  getRanking,
  type LaunchedHunt,
  sendCompletion,
} from "../support/fixtures.js";
import { uploadImage } from "../support/images.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import { getOutcome, type Json, type JsonPage, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

const REJECTION = { status: "rejected", reason: "The photo is black" };

type Game = LaunchedHunt & { ana: TestUser; completionPath: string };

/** A hunt whose 100-point task Ana has completed. */
async function createGame(teamName?: string): Promise<Game> {
  const game = await createLaunchedHunt(server, { hunt: { teamMode: teamName !== undefined } });
  const ana = await createPlayer(server, game.hunt, { name: "Ana", teamName });
  const { completion } = await completeTask(ana, game.task);
  return { ...game, ana, completionPath: `/completions/${completion.id}` };
}

async function listCompletions(
  { organizer, hunt }: LaunchedHunt,
  query = "",
): Promise<Json<typeof ReviewedCompletion>[]> {
  const path = `/hunts/${hunt.id}/completions${query}`;
  return (await organizer.fetchJson<JsonPage<typeof ReviewedCompletion>>("GET", path)).items;
}

describe("the feed", () => {
  test("lists a photo completion with its evidence", async () => {
    const game = await createLaunchedHunt(server, { task: { type: "photo", title: "Pyramid" } });
    const ana = await createPlayer(server, game.hunt, { name: "Ana" });
    const mediaKey = await uploadImage(ana);
    await completeTask(ana, game.task, { mediaKey, caption: "Us" });
    expect(await listCompletions(game)).toMatchObject([
      {
        displayName: "Ana",
        taskTitle: "Pyramid",
        flags: [],
        photo: { storageKey: mediaKey, caption: "Us" },
      },
    ]);
  });

  test("filters by team", async () => {
    const game = await createGame("Owls");
    await completeTask(await createPlayer(server, game.hunt, { teamName: "Foxes" }), game.task);
    const { competitorId } = await getProgress(game.ana, game.hunt);
    expect(await listCompletions(game, `?competitorId=${competitorId}`)).toMatchObject([
      { teamName: "Owls" },
    ]);
  });

  test.each([
    ["a mocked location", "2030-06-01T10:50:00Z", true, ["mocked_location"]],
    ["a delay of 16 minutes", "2030-06-01T11:06:00Z", false, ["delayed", "after_end"]],
    ["arrival after the end", "2030-06-01T11:00:00Z", false, ["after_end"]],
  ])("flags %s", async (_name, receivedAt, isLocationMocked, expectedFlags) => {
    const game = await createLaunchedHunt(server, { task: { type: "gps" } });
    const player = await createPlayer(server, game.hunt);
    server.clock.setTime(receivedAt);
    await completeTask(player, game.task, {
      lat: 0,
      lng: 0,
      isLocationMocked,
      completedAt: "2030-06-01T10:50:00Z",
    });
    expect(await listCompletions(game, "?filter=pending")).toMatchObject([
      { flags: expectedFlags },
    ]);
  });

  test("an empty decision takes a flagged completion off the pending list", async () => {
    const game = await createLaunchedHunt(server, { task: { type: "gps" } });
    const player = await createPlayer(server, game.hunt);
    const { completion } = await completeTask(player, game.task, {
      lat: 0,
      lng: 0,
      isLocationMocked: true,
    });
    await game.organizer.fetchJson("PATCH", `/completions/${completion.id}`, {});
    expect(await listCompletions(game, "?filter=pending")).toEqual([]);
  });
});

describe("rejecting", () => {
  test("needs a reason", async () => {
    const { organizer, completionPath } = await createGame();
    expect(
      getOutcome(await organizer.sendRequest("PATCH", completionPath, { status: "rejected" })),
    ).toBe("400 invalid_request");
  });

  test("removes the points and tells the player why", async () => {
    const { organizer, completionPath, ana, hunt } = await createGame();
    const socket = await subscribeToHunt(ana, hunt);
    await organizer.fetchJson("PATCH", completionPath, REJECTION);
    expect(await socket.waitForMessage("progress")).toMatchObject({
      score: 0,
      completions: [
        { status: "rejected", rejectionReason: "The photo is black", pointsAwarded: 0 },
      ],
    });
  });

  test("lets the player try again", async () => {
    const { organizer, completionPath, ana, task } = await createGame();
    await organizer.fetchJson("PATCH", completionPath, REJECTION);
    expect(await completeTask(ana, task)).toMatchObject({
      score: 100,
      completion: { status: "accepted" },
    });
  });

  test("passes the points to a teammate's completion", async () => {
    const { organizer, completionPath, hunt, task } = await createGame("Owls");
    await completeTask(await createPlayer(server, hunt, { teamName: "Owls" }), task);
    await organizer.fetchJson("PATCH", completionPath, REJECTION);
    expect(await getRanking(organizer, hunt)).toEqual([["Owls", 100]]);
  });

  test("is recorded with who, what and why", async () => {
    const { organizer, completionPath, hunt } = await createGame();
    await organizer.fetchJson("PATCH", completionPath, REJECTION);
    expect(await organizer.fetchJson("GET", `/hunts/${hunt.id}/audit-log`)).toMatchObject({
      items: [
        {
          action: "completion_rejected",
          actorName: "Olga",
          playerName: "Ana",
          subject: "A task",
          reason: "The photo is black",
        },
      ],
    });
  });
});

describe("restoring", () => {
  test("returns the points with the earlier adjustment", async () => {
    const { organizer, completionPath } = await createGame();
    await organizer.fetchJson("PATCH", completionPath, { adjustment: 20 });
    await organizer.fetchJson("PATCH", completionPath, REJECTION);
    expect(
      await organizer.fetchJson("PATCH", completionPath, { status: "accepted" }),
    ).toMatchObject({ pointsAwarded: 120, rejectionReason: null });
  });

  test("is refused once the player has completed the task again", async () => {
    const { organizer, completionPath, ana, task } = await createGame();
    await organizer.fetchJson("PATCH", completionPath, REJECTION);
    await completeTask(ana, task);
    expect(
      getOutcome(await organizer.sendRequest("PATCH", completionPath, { status: "accepted" })),
    ).toBe("409 task_already_completed");
  });
});

describe("adjusting", () => {
  test("a penalty stops at 0 points", async () => {
    const { organizer, completionPath } = await createGame();
    expect(await organizer.fetchJson("PATCH", completionPath, { adjustment: -500 })).toMatchObject({
      pointsAwarded: 0,
    });
  });

  test("a bonus survives a change of the task's points", async () => {
    const { organizer, completionPath, hunt, task } = await createGame();
    await organizer.fetchJson("PATCH", completionPath, { adjustment: 25 });
    await organizer.fetchJson("PATCH", `/tasks/${task.id}`, { points: 50 });
    expect(await getRanking(organizer, hunt)).toEqual([["Ana", 75]]);
  });
});

describe("crediting by hand", () => {
  test("scores the task and grants its rewards", async () => {
    const { organizer, hunt, task } = await createLaunchedHunt(server);
    await createReward(organizer, hunt, { thresholdPoints: 100 });
    const ben = await createPlayer(server, hunt);
    const { participantId } = await getProgress(ben, hunt);
    expect(
      await organizer.fetchJson("POST", `/tasks/${task.id}/credits`, { participantId }),
    ).toMatchObject({ source: "organizer", pointsAwarded: 100 });
    expect(await ben.fetchJson("GET", `/hunts/${hunt.id}/rewards`)).toMatchObject({
      items: [{ grant: { participantId } }],
    });
  });

  test("refuses a participant of another hunt", async () => {
    const { organizer, task } = await createLaunchedHunt(server);
    const otherGame = await createGame();
    const { participantId } = await getProgress(otherGame.ana, otherGame.hunt);
    expect(
      getOutcome(
        await organizer.sendRequest("POST", `/tasks/${task.id}/credits`, { participantId }),
      ),
    ).toBe("404 not_found");
  });
});

describe("after an early end at 10:00 of a hunt planned until 11:00", () => {
  async function createEndedGame(): Promise<LaunchedHunt & { ben: TestUser }> {
    const game = await createLaunchedHunt(server);
    const ben = await createPlayer(server, game.hunt, { name: "Ben" });
    await game.organizer.fetchJson("PATCH", `/hunts/${game.hunt.id}`, {
      endsAt: "2030-06-01T10:00:00Z",
    });
    server.clock.setTime("2030-06-01T11:30:00Z");
    return { ...game, ben };
  }

  test("a completion from 10:20 is refused and held for review", async () => {
    const game = await createEndedGame();
    const response = await sendCompletion(game.ben, game.task, {
      completedAt: "2030-06-01T10:20:00Z",
    });
    expect(getOutcome(response)).toBe("409 completion_held");
    expect(await listCompletions(game, "?filter=pending")).toMatchObject([
      { status: "held", pointsAwarded: 0 },
    ]);
  });

  test("a completion from 11:10 is not held", async () => {
    const game = await createEndedGame();
    await sendCompletion(game.ben, game.task, { completedAt: "2030-06-01T11:10:00Z" });
    expect(await listCompletions(game)).toEqual([]);
  });

  test("a held completion scores once it is restored, and its replay succeeds", async () => {
    const game = await createEndedGame();
    const fields = { clientId: randomUUID(), completedAt: "2030-06-01T10:20:00Z" };
    await sendCompletion(game.ben, game.task, fields);
    const [held] = await listCompletions(game);
    await game.organizer.fetchJson("PATCH", `/completions/${held?.id ?? ""}`, {
      status: "accepted",
    });
    expect((await completeTask(game.ben, game.task, fields)).score).toBe(100);
  });
});
