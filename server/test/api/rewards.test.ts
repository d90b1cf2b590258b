import sql from "sql-template-tag";
import { describe, expect, test } from "vitest";

import type { RewardWithGrant } from "../../src/gateways/schemas/rewards.js";
import { settleDueWinners } from "../../src/usecases/rewards/winners.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createReward,
  createTask,
  getRanking,
  type HuntJson,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { getOutcome, type JsonPage, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

/** Returns, for each player, whether they hold the hunt's only reward. */
function getHoldings(hunt: HuntJson, ...players: TestUser[]): Promise<boolean[]> {
  return Promise.all(
    players.map(async (player) => {
      const { items } = await player.fetchJson<JsonPage<typeof RewardWithGrant>>(
        "GET",
        `/hunts/${hunt.id}/rewards`,
      );
      return items.some(({ grant }) => grant !== null);
    }),
  );
}

describe("editing", () => {
  test.each([{}, { thresholdPoints: 10, topRank: 1 }])(
    "the condition %j is an invalid request",
    async (condition) => {
      const { hunt, organizer } = await createLaunchedHunt(server);
      const response = await organizer.sendRequest("POST", `/hunts/${hunt.id}/rewards`, {
        name: "Mug",
        ...condition,
      });
      expect(getOutcome(response)).toBe("400 invalid_request");
    },
  );

  test("concurrent requests stop at 20 rewards", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const responses = await Promise.all(
      Array.from({ length: 23 }, () =>
        organizer.sendRequest("POST", `/hunts/${hunt.id}/rewards`, { name: "Mug", topRank: 1 }),
      ),
    );
    const refusals = responses.map(getOutcome).filter((outcome) => outcome !== "201");
    expect(refusals).toEqual(Array(3).fill("409 reward_limit_reached"));
  });
});

describe("threshold rewards", () => {
  test("the completion that reaches the threshold earns the reward", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server, { task: { points: 90 } });
    const smallTask = await createTask(organizer, hunt, { points: 10 });
    const reward = await createReward(organizer, hunt, { thresholdPoints: 100 });
    const player = await createPlayer(server, hunt);
    const results = [await completeTask(player, task), await completeTask(player, smallTask)];
    expect(results.map(({ earnedRewardIds }) => earnedRewardIds)).toEqual([[], [reward.id]]);
    expect(await getHoldings(hunt, player)).toEqual([true]);
  });

  test("a lowered threshold applies to existing scores", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    const reward = await createReward(organizer, hunt, { thresholdPoints: 500 });
    const player = await createPlayer(server, hunt);
    await completeTask(player, task);
    await organizer.fetchJson("PATCH", `/rewards/${reward.id}`, { thresholdPoints: 100 });
    expect(await getHoldings(hunt, player)).toEqual([true]);
  });

  test("a lower score withdraws an uncollected grant and keeps a collected one", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    await createReward(organizer, hunt, { thresholdPoints: 100 });
    const ana = await createPlayer(server, hunt);
    const ben = await createPlayer(server, hunt);
    await completeTask(ana, task);
    const { completion } = await completeTask(ben, task);
    await server.context.database.execute(
      sql`UPDATE reward_grants SET collected_at = now() WHERE participant_id = ${completion.participantId}`,
    );
    await organizer.fetchJson("PATCH", `/tasks/${task.id}`, { points: 50 });
    expect(await getHoldings(hunt, ana, ben)).toEqual([false, true]);
  });

  test("a team's reward goes to every member", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server, {
      hunt: { teamMode: true },
    });
    await createReward(organizer, hunt, { thresholdPoints: 100 });
    const ana = await createPlayer(server, hunt, { teamName: "Owls" });
    const ben = await createPlayer(server, hunt, { teamName: "Owls" });
    await completeTask(ana, task);
    expect(await getHoldings(hunt, ana, ben)).toEqual([true, true]);
  });

  test("a late joiner gets the team's reward with their first completion", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server, {
      hunt: { teamMode: true },
    });
    await createReward(organizer, hunt, { thresholdPoints: 100 });
    await completeTask(await createPlayer(server, hunt, { teamName: "Owls" }), task);
    const ben = await createPlayer(server, hunt, { teamName: "Owls" });
    expect(await getHoldings(hunt, ben)).toEqual([false]);
    await completeTask(ben, task);
    expect(await getHoldings(hunt, ben)).toEqual([true]);
  });

  test("switching teams gives up the former team's reward", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server, {
      hunt: { teamMode: true },
    });
    await createReward(organizer, hunt, { thresholdPoints: 100 });
    const ben = await createPlayer(server, hunt, { teamName: "Owls" });
    await completeTask(await createPlayer(server, hunt, { teamName: "Owls" }), task);
    await ben.fetchJson("PUT", `/hunts/${hunt.id}/team`, { teamName: "Foxes" });
    expect(await getHoldings(hunt, ben)).toEqual([false]);
  });
});

describe("rank rewards", () => {
  type Race = LaunchedHunt & { ana: TestUser; ben: TestUser };

  /** A hunt with a first prize, in which Ana has scored at 10:30 and Ben has not. */
  async function createRace(): Promise<Race> {
    const game = await createLaunchedHunt(server);
    await createReward(game.organizer, game.hunt, { topRank: 1 });
    const ana = await createPlayer(server, game.hunt, { name: "Ana" });
    const ben = await createPlayer(server, game.hunt, { name: "Ben" });
    server.clock.setTime("2030-06-01T10:30:00Z");
    await completeTask(ana, game.task);
    return { ...game, ana, ben };
  }

  /** The same race after Ben's earlier, offline completion has arrived an hour after the end. */
  async function createOvertakenRace(): Promise<Race> {
    const race = await createRace();
    server.clock.setTime("2030-06-01T12:00:00Z");
    await completeTask(race.ben, race.task, { completedAt: "2030-06-01T10:00:00Z" });
    return race;
  }

  async function runJobAt(isoTime: string): Promise<void> {
    server.clock.setTime(isoTime);
    await settleDueWinners(server.context);
  }

  async function getWinnersStatus({ organizer, hunt }: Race): Promise<string> {
    return (await organizer.fetchJson<HuntJson>("GET", `/hunts/${hunt.id}`)).winnersStatus;
  }

  test("nothing is granted before the end", async () => {
    const { hunt, ana } = await createRace();
    await runJobAt("2030-06-01T10:59:59Z");
    expect(await getHoldings(hunt, ana)).toEqual([false]);
  });

  test("the leader wins provisionally at the end", async () => {
    const race = await createRace();
    await runJobAt("2030-06-01T11:00:00Z");
    expect(await getHoldings(race.hunt, race.ana, race.ben)).toEqual([true, false]);
    expect(await getWinnersStatus(race)).toBe("provisional");
  });

  test("a score of 0 wins nothing", async () => {
    const { hunt, organizer, ben } = await createRace();
    await createReward(organizer, hunt, { topRank: 3 });
    await runJobAt("2030-06-01T11:00:00Z");
    expect(await getHoldings(hunt, ben)).toEqual([false]);
  });

  test("a late completion changes the leaderboard and tells the organizer, but moves no prize", async () => {
    const race = await createOvertakenRace();
    await runJobAt("2030-06-01T12:01:00Z");
    expect(await getRanking(race.organizer, race.hunt)).toEqual([
      ["Ben", 100],
      ["Ana", 100],
    ]);
    expect(await getWinnersStatus(race)).toBe("outdated");
    expect(await getHoldings(race.hunt, race.ana, race.ben)).toEqual([true, false]);
  });

  test("updating the winners moves the prize", async () => {
    const { hunt, organizer, ana, ben } = await createOvertakenRace();
    await organizer.fetchJson("POST", `/hunts/${hunt.id}/update-winners`);
    expect(await getHoldings(hunt, ana, ben)).toEqual([false, true]);
  });

  test("the prize moves and is final 24 hours after the end", async () => {
    const race = await createOvertakenRace();
    await runJobAt("2030-06-02T11:00:01Z");
    expect(await getHoldings(race.hunt, race.ana, race.ben)).toEqual([false, true]);
    expect(await getWinnersStatus(race)).toBe("final");
  });

  test("extending an ended hunt withdraws the prize", async () => {
    const { hunt, organizer, ana } = await createRace();
    await runJobAt("2030-06-01T11:00:00Z");
    await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { endsAt: "2030-06-01T12:00:00Z" });
    expect(await getHoldings(hunt, ana)).toEqual([false]);
  });
});
