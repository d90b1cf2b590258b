import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createTask,
  getLeaderboard,
  getRanking,
  joinHunt,
} from "../support/fixtures.js";
import { setUpTestServer, START_TIME } from "../support/test-server.js";

const server = await setUpTestServer();

test("a player without points is unranked", async () => {
  const { hunt } = await createLaunchedHunt(server);
  const player = await createPlayer(server, hunt, { name: "Ana" });
  expect(await getLeaderboard(player, hunt)).toMatchObject({
    items: [],
    rankedCount: 0,
    ownEntry: { name: "Ana", rank: null, score: 0 },
  });
});

test("an organizer watches without an own entry", async () => {
  const { hunt, organizer } = await createLaunchedHunt(server);
  expect((await getLeaderboard(organizer, hunt)).ownEntry).toBeNull();
});

test("an organizer who plays is labelled", async () => {
  const { hunt, organizer, task } = await createLaunchedHunt(server);
  await joinHunt(organizer, hunt);
  await completeTask(organizer, task);
  expect((await getLeaderboard(organizer, hunt)).items).toMatchObject([
    { name: "Olga", isOrganizer: true },
  ]);
});

test("the next page continues the ranks, and the own entry has its gap", async () => {
  const { hunt, organizer, task } = await createLaunchedHunt(server);
  const smallerTask = await createTask(organizer, hunt, { points: 40 });
  await completeTask(await createPlayer(server, hunt), task);
  const ben = await createPlayer(server, hunt, { name: "Ben" });
  await completeTask(ben, smallerTask);
  const { nextCursor } = await getLeaderboard(ben, hunt, "?limit=1");
  expect(await getLeaderboard(ben, hunt, `?limit=1&cursor=${nextCursor ?? ""}`)).toMatchObject({
    items: [{ rank: 2, name: "Ben", score: 40, taskCount: 1 }],
    nextCursor: null,
    ownEntry: { rank: 2, pointsBehind: 60 },
  });
});

describe("ties", () => {
  test("whoever reached the score first leads, even if they uploaded later", async () => {
    const { hunt, task } = await createLaunchedHunt(server);
    const ben = await createPlayer(server, hunt, { name: "Ben" });
    const ana = await createPlayer(server, hunt, { name: "Ana" });
    server.clock.setTime("2030-06-01T10:10:00Z");
    await completeTask(ben, task);
    server.clock.setTime("2030-06-01T10:20:00Z");
    await completeTask(ana, task, { completedAt: "2030-06-01T10:00:00Z" });
    expect(await getRanking(ana, hunt)).toEqual([
      ["Ana", 100],
      ["Ben", 100],
    ]);
  });

  test("a teammate's later repeat keeps the team's lead", async () => {
    const { hunt, task, organizer } = await createLaunchedHunt(server, {
      hunt: { teamMode: true },
    });
    const firstOfA = await createPlayer(server, hunt, { teamName: "A" });
    const secondOfA = await createPlayer(server, hunt, { teamName: "A" });
    const firstOfB = await createPlayer(server, hunt, { teamName: "B" });
    server.clock.setTime("2030-06-01T10:30:00Z");
    await completeTask(firstOfA, task, { completedAt: "2030-06-01T10:00:00Z" });
    await completeTask(firstOfB, task, { completedAt: "2030-06-01T10:05:00Z" });
    await completeTask(secondOfA, task, { completedAt: "2030-06-01T10:10:00Z" });
    expect(await getRanking(organizer, hunt)).toEqual([
      ["A", 100],
      ["B", 100],
    ]);
  });

  test("deleting the task that set a tie-break time restores the earlier time", async () => {
    const { hunt, task, organizer } = await createLaunchedHunt(server);
    const laterTask = await createTask(organizer, hunt);
    const ana = await createPlayer(server, hunt, { name: "Ana" });
    const ben = await createPlayer(server, hunt, { name: "Ben" });
    server.clock.setTime("2030-06-01T10:30:00Z");
    await completeTask(ana, task, { completedAt: "2030-06-01T10:00:00Z" });
    await completeTask(ben, task, { completedAt: "2030-06-01T10:05:00Z" });
    await completeTask(ana, laterTask, { completedAt: "2030-06-01T10:10:00Z" });
    await organizer.fetchJson("DELETE", `/tasks/${laterTask.id}`);
    expect(await getRanking(ana, hunt)).toEqual([
      ["Ana", 100],
      ["Ben", 100],
    ]);
  });

  test("equal times go to whoever joined first", async () => {
    const { hunt, task } = await createLaunchedHunt(server);
    const ana = await createPlayer(server, hunt, { name: "Ana" });
    server.clock.setTime("2030-06-01T10:00:00Z");
    const ben = await createPlayer(server, hunt, { name: "Ben" });
    await completeTask(ben, task);
    await completeTask(ana, task);
    expect(await getRanking(ana, hunt)).toEqual([
      ["Ana", 100],
      ["Ben", 100],
    ]);
  });
});

describe("arrival order", () => {
  const TEAM_NAMES = ["A", "A", "B", "B", "C", "C"];
  const submissionArbitrary = fc.record({
    playerIndex: fc.nat(TEAM_NAMES.length - 1),
    taskIndex: fc.nat(1),
    minute: fc.integer({ min: 10, max: 20 }),
  });
  type Submission = { playerIndex: number; taskIndex: number; minute: number };

  async function playSubmissions(submissions: Submission[]): Promise<[string, number][]> {
    server.clock.setTime(START_TIME);
    const { hunt, task, organizer } = await createLaunchedHunt(server, {
      hunt: { teamMode: true },
    });
    const tasks = [task, await createTask(organizer, hunt)];
    const players = [];
    for (const [index, teamName] of TEAM_NAMES.entries()) {
      server.clock.setTime(`2030-06-01T09:4${index}:00Z`);
      players.push(await createPlayer(server, hunt, { teamName }));
    }
    server.clock.setTime("2030-06-01T10:30:00Z");
    for (const { playerIndex, taskIndex, minute } of submissions) {
      await completeTask(players[playerIndex] ?? organizer, tasks[taskIndex] ?? task, {
        completedAt: `2030-06-01T10:${minute}:00Z`,
      });
    }
    return getRanking(organizer, hunt);
  }

  test("any arrival order of the same completions gives the same leaderboard", async () => {
    const orderPairs = fc
      .uniqueArray(submissionArbitrary, {
        minLength: 8,
        selector: ({ playerIndex, taskIndex }) => `${playerIndex}:${taskIndex}`,
      })
      .chain((submissions) =>
        fc.tuple(
          fc.constant(submissions),
          fc.shuffledSubarray(submissions, { minLength: submissions.length }),
        ),
      );
    await fc.assert(
      fc.asyncProperty(orderPairs, async ([firstOrder, secondOrder]) => {
        expect(await playSubmissions(secondOrder)).toEqual(await playSubmissions(firstOrder));
      }),
      { seed: 3, numRuns: 15 },
    );
  });
});
