import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  getProgress,
  type LaunchedHunt,
  sendCompletion,
  type TaskFields,
} from "../support/fixtures.js";
import { uploadImage } from "../support/images.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

async function createGame(task?: TaskFields): Promise<LaunchedHunt & { player: TestUser }> {
  const game = await createLaunchedHunt(server, { task });
  return { ...game, player: await createPlayer(server, game.hunt) };
}

describe("question tasks", () => {
  test("an answer with other spacing and case scores the task's points", async () => {
    const { player, task } = await createGame();
    const result = await completeTask(player, task, { answer: " eiffel  tower" });
    expect(result).toMatchObject({ score: 100, completion: { pointsAwarded: 100 } });
  });

  test("a wrong answer is refused", async () => {
    const { player, task } = await createGame();
    expect(getOutcome(await sendCompletion(player, task, { answer: "Louvre" }))).toBe(
      "422 wrong_answer",
    );
  });

  test("a right answer scores after a wrong one", async () => {
    const { player, task } = await createGame();
    await sendCompletion(player, task, { answer: "Louvre" });
    expect((await completeTask(player, task)).score).toBe(100);
  });

  test("a missing answer is an invalid request", async () => {
    const { player, task } = await createGame();
    expect(getOutcome(await sendCompletion(player, task, { answer: undefined }))).toBe(
      "400 invalid_request",
    );
  });

  test("a burst of guesses is limited in rate", async () => {
    const { player, task } = await createGame();
    const responses = await Promise.all(
      Array.from({ length: 40 }, (_, index) =>
        sendCompletion(player, task, { answer: `${index}` }),
      ),
    );
    expect(new Set(responses.map(getOutcome))).toEqual(
      new Set(["422 wrong_answer", "429 rate_limited"]),
    );
  });
});

describe("repeats", () => {
  test("completing a task again awards nothing more", async () => {
    const { player, task } = await createGame();
    const first = await completeTask(player, task);
    expect(await completeTask(player, task)).toMatchObject({
      score: 100,
      completion: first.completion,
    });
  });

  test("a replayed clientId returns its completion even after the deadline", async () => {
    const { player, task } = await createGame();
    const clientId = randomUUID();
    const first = await completeTask(player, task, { clientId });
    server.clock.setTime("2030-06-09T00:00:00Z");
    expect((await completeTask(player, task, { clientId })).completion).toEqual(first.completion);
  });

  test("concurrent requests of one player store one completion", async () => {
    const { player, task, hunt } = await createGame();
    await Promise.all(Array.from({ length: 8 }, () => completeTask(player, task)));
    expect(await getProgress(player, hunt)).toMatchObject({
      score: 100,
      completions: [{ taskId: task.id }],
    });
  });
});

describe("time", () => {
  test.each([
    [
      "before the start",
      "2030-06-01T08:59:59.999Z",
      "2030-06-01T09:30:00Z",
      "409 hunt_not_started",
    ],
    ["at the start", "2030-06-01T09:00:00Z", "2030-06-01T09:30:00Z", "200"],
    ["at the end", "2030-06-01T11:00:00Z", "2030-06-01T11:00:00Z", "409 hunt_ended"],
    [
      "on a phone whose clock is past the end",
      "2030-06-01T11:05:00Z",
      "2030-06-01T10:55:00Z",
      "200",
    ],
    [
      "in time and received 24 h after the end",
      "2030-06-01T10:00:00Z",
      "2030-06-02T11:00:00Z",
      "200",
    ],
    [
      "in time and received 1 ms later than that",
      "2030-06-01T10:00:00Z",
      "2030-06-02T11:00:00.001Z",
      "409 completion_deadline_exceeded",
    ],
  ])("a completion made %s", async (_name, completedAt, receivedAt, expectedOutcome) => {
    const { player, task } = await createGame();
    server.clock.setTime(receivedAt);
    expect(getOutcome(await sendCompletion(player, task, { completedAt }))).toBe(expectedOutcome);
  });

  test("completedAt is capped at the time received", async () => {
    const { player, task } = await createGame();
    const { completion } = await completeTask(player, task, {
      completedAt: "2030-06-01T10:45:00Z",
    });
    expect(completion.completedAt).toBe("2030-06-01T09:30:00.000Z");
  });

  test("completedAt is raised to the time of joining", async () => {
    const { player, task } = await createGame();
    server.clock.setTime("2030-06-01T10:00:00Z");
    const { completion } = await completeTask(player, task, {
      completedAt: "2030-06-01T09:10:00Z",
    });
    expect(completion.completedAt).toBe("2030-06-01T09:30:00.000Z");
  });

  test("a completion three days old counts while the hunt still runs", async () => {
    const { hunt, task } = await createLaunchedHunt(server, {
      hunt: { endsAt: "2030-07-01T00:00:00Z" },
    });
    const player = await createPlayer(server, hunt);
    server.clock.setTime("2030-06-04T12:00:00Z");
    expect((await completeTask(player, task, { completedAt: "2030-06-01T10:00:00Z" })).score).toBe(
      100,
    );
  });
});

describe("QR tasks", () => {
  test("the task's payload completes it", async () => {
    const { player, task } = await createGame({ type: "qr" });
    expect((await completeTask(player, task, { qrPayload: task.qrPayload })).score).toBe(100);
  });

  test("the task's ids with another secret are a mismatch", async () => {
    const { player, task, hunt } = await createGame({ type: "qr", qrSecret: "K7M4QX10" });
    const qrPayload = `hunt:${hunt.id}:task:${task.id}:K7M4QX11`;
    expect(getOutcome(await sendCompletion(player, task, { qrPayload }))).toBe("422 qr_mismatch");
  });

  test("a typed secret is read like a join code", async () => {
    const { player, task } = await createGame({ type: "qr", qrSecret: "K7M4QX10" });
    expect((await completeTask(player, task, { qrSecret: "k7m4-qxlo" })).score).toBe(100);
  });
});

describe("GPS tasks with a 50 m radius", () => {
  test.each([
    [0.0008, 40, "200"],
    [0.0008, 10, "422 location_out_of_range"],
    [0.0008, null, "422 location_out_of_range"],
    [0.001, 2000, "422 location_out_of_range"],
  ])("a fix at latitude %d with accuracy %s gives %s", async (lat, accuracyM, expectedOutcome) => {
    const { player, task } = await createGame({ type: "gps" });
    expect(getOutcome(await sendCompletion(player, task, { lat, lng: 0, accuracyM }))).toBe(
      expectedOutcome,
    );
  });

  test("a mocked location is accepted", async () => {
    const { player, task } = await createGame({ type: "gps" });
    expect(
      (await completeTask(player, task, { lat: 0, lng: 0, isLocationMocked: true })).score,
    ).toBe(100);
  });
});

describe("photo tasks", () => {
  test("a retried request returns the same photo and award", async () => {
    const { player, task } = await createGame({ type: "photo" });
    const fields = { clientId: randomUUID(), mediaKey: await uploadImage(player), caption: "Us" };
    const first = await completeTask(player, task, fields);
    expect(await completeTask(player, task, fields)).toMatchObject({
      score: 100,
      completion: first.completion,
    });
  });

  test("another user's upload cannot be submitted", async () => {
    const { player, task, organizer } = await createGame({ type: "photo" });
    const mediaKey = await uploadImage(organizer);
    expect(getOutcome(await sendCompletion(player, task, { mediaKey }))).toBe(
      "404 media_not_found",
    );
  });
});

describe("access", () => {
  test("a non-member cannot complete a task", async () => {
    const { task } = await createGame();
    expect(getOutcome(await sendCompletion(await createUser(server), task))).toBe("404 not_found");
  });

  test("a hunt that returned to draft takes no completion", async () => {
    const { player, task, organizer, hunt } = await createGame();
    await organizer.fetchJson("POST", `/hunts/${hunt.id}/return-to-draft`);
    expect(getOutcome(await sendCompletion(player, task))).toBe("409 hunt_not_launched");
  });
});
