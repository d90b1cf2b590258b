import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createTask,
  getProgress,
  getRanking,
  type LaunchedHunt,
  sendCompletion,
} from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";

const server = await setUpTestServer();

/** A hunt whose only accepted answer has a typo. */
function createGame(): Promise<LaunchedHunt> {
  return createLaunchedHunt(server, { task: { answers: ["Eifel Tower"] } });
}

async function acceptAnswer({ organizer, task }: LaunchedHunt): Promise<void> {
  await organizer.fetchJson("PATCH", `/tasks/${task.id}`, {
    answers: ["Eifel Tower", "Eiffel Tower"],
  });
}

test("wrong answers are counted per player, whatever their spelling", async () => {
  const { hunt, task, organizer } = await createGame();
  const ana = await createPlayer(server, hunt);
  await sendCompletion(ana, task, { answer: "Eiffel Tower" });
  await sendCompletion(ana, task, { answer: "Eiffel Tower" });
  await sendCompletion(ana, task, { answer: "Louvre" });
  await sendCompletion(await createPlayer(server, hunt), task, { answer: "eiffel  tower" });
  expect(
    await organizer.fetchJson("GET", `/hunts/${hunt.id}/wrong-answers?taskId=${task.id}`),
  ).toMatchObject({
    items: [
      { answer: "Eiffel Tower", competitorCount: 2 },
      { answer: "Louvre", competitorCount: 1 },
    ],
  });
});

test("accepting an answer credits those who gave it, at their original time", async () => {
  const game = await createGame();
  const ana = await createPlayer(server, game.hunt, { name: "Ana" });
  const ben = await createPlayer(server, game.hunt, { name: "Ben" });
  await sendCompletion(ana, game.task, { answer: "eiffel tower" });
  server.clock.setTime("2030-06-01T10:00:00Z");
  await completeTask(ben, game.task, { answer: "Eifel Tower" });
  server.clock.setTime("2030-06-01T10:30:00Z");
  await acceptAnswer(game);
  expect(await getRanking(ana, game.hunt)).toEqual([
    ["Ana", 100],
    ["Ben", 100],
  ]);
});

test("someone who later found the typo keeps one completion, at the earlier time", async () => {
  const game = await createGame();
  const ana = await createPlayer(server, game.hunt);
  await sendCompletion(ana, game.task, { answer: "Eiffel Tower" });
  server.clock.setTime("2030-06-01T10:00:00Z");
  await completeTask(ana, game.task, { answer: "Eifel Tower" });
  await acceptAnswer(game);
  expect(await getProgress(ana, game.hunt)).toMatchObject({
    score: 100,
    completions: [{ completedAt: "2030-06-01T09:30:00.000Z" }],
  });
});

test("an accepted answer leaves the list of wrong answers", async () => {
  const game = await createGame();
  await sendCompletion(await createPlayer(server, game.hunt), game.task, {
    answer: "Eiffel Tower",
  });
  await acceptAnswer(game);
  expect(
    await game.organizer.fetchJson("GET", `/hunts/${game.hunt.id}/wrong-answers`),
  ).toMatchObject({ items: [] });
});

test("attempts that race with the correction all score", async () => {
  const game = await createGame();
  const players = await Promise.all(
    Array.from({ length: 12 }, () => createPlayer(server, game.hunt)),
  );
  await Promise.all([
    acceptAnswer(game),
    ...players.map((player) => sendCompletion(player, game.task)),
  ]);
  expect((await getRanking(game.organizer, game.hunt)).map(([, score]) => score)).toEqual(
    Array(12).fill(100),
  );
});

test("an attempt whose clientId was reused for another task does not block the correction", async () => {
  const game = await createGame();
  const otherTask = await createTask(game.organizer, game.hunt);
  const ana = await createPlayer(server, game.hunt, { name: "Ana" });
  const clientId = randomUUID();
  await sendCompletion(ana, game.task, { clientId });
  await completeTask(ana, otherTask, { clientId });
  await acceptAnswer(game);
  expect(await getRanking(ana, game.hunt)).toEqual([["Ana", 100]]);
});
