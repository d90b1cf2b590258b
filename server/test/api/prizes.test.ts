import { describe, expect, test } from "vitest";

import type { Prize } from "../../src/gateways/schemas/prizes.js";
import type { AuditEntry } from "../../src/gateways/schemas/review.js";
import type { RewardWithGrant } from "../../src/gateways/schemas/rewards.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createReward,
  getProgress,
  type HuntJson,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { getOutcomesByRole } from "../support/roles.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import { getOutcome, type JsonPage, type Method, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

type Game = LaunchedHunt & { ana: TestUser; claimCode: string; completionId: string };

async function findClaimCode(player: TestUser, hunt: HuntJson): Promise<string | undefined> {
  const path = `/hunts/${hunt.id}/rewards`;
  const { items } = await player.fetchJson<JsonPage<typeof RewardWithGrant>>("GET", path);
  return items[0]?.grant?.claimCode;
}

/** A hunt in which Ana of the Owls has earned a coffee. A rank reward ends the hunt. */
async function createGame(condition: { topRank?: number } = {}): Promise<Game> {
  const game = await createLaunchedHunt(server, { hunt: { teamMode: true } });
  const { organizer, hunt } = game;
  const thresholdPoints = condition.topRank ? null : 100;
  await createReward(organizer, hunt, { name: "Coffee", thresholdPoints, ...condition });
  const ana = await createPlayer(server, hunt, { name: "Ana", teamName: "Owls" });
  const { completion } = await completeTask(ana, game.task);
  if (condition.topRank) {
    server.clock.setTime("2030-06-01T11:00:00Z");
    await organizer.fetchJson("POST", `/hunts/${hunt.id}/update-winners`);
  }
  const claimCode = (await findClaimCode(ana, hunt)) ?? "";
  return { ...game, ana, claimCode, completionId: completion.id };
}

function lookUpPrize({ organizer, hunt, claimCode }: Game): ReturnType<TestUser["sendRequest"]> {
  return organizer.sendRequest("GET", `/hunts/${hunt.id}/prizes/${claimCode}`);
}

function sendCollection(
  { organizer, hunt, claimCode }: Game,
  method: Method = "POST",
): ReturnType<TestUser["sendRequest"]> {
  return organizer.sendRequest(method, `/hunts/${hunt.id}/prizes/${claimCode}/collection`);
}

function decideCompletion({ organizer, completionId }: Game, status: string): Promise<unknown> {
  return organizer.fetchJson("PATCH", `/completions/${completionId}`, {
    status,
    reason: "Blurred",
  });
}

function getPrizes({ organizer, hunt }: Game, query = ""): Promise<JsonPage<typeof Prize>> {
  return organizer.fetchJson("GET", `/hunts/${hunt.id}/prizes${query}`);
}

/** Adds Ben to Ana's team a minute after her, and Cleo of the Éclairs. Both earn the coffee. */
async function addWinners({ hunt, task }: Game): Promise<{ ben: TestUser }> {
  server.clock.setTime("2030-06-01T09:31:00Z");
  const ben = await createPlayer(server, hunt, { name: "Ben", teamName: "Owls" });
  await completeTask(ben, task);
  await completeTask(await createPlayer(server, hunt, { name: "Cleo", teamName: "Éclairs" }), task);
  return { ben };
}

describe("a claim code", () => {
  test("has 10 Crockford base32 characters", async () => {
    expect((await createGame()).claimCode).toMatch(/^[0-9A-HJKMNP-TV-Z]{10}$/);
  });

  test("is not sent to a teammate", async () => {
    const game = await createGame();
    const { ben } = await addWinners(game);
    const socket = await subscribeToHunt(ben, game.hunt);
    await sendCollection(game);
    expect(JSON.stringify(await socket.waitForMessage("progress"))).not.toContain(game.claimCode);
  });

  test("is read in lower case and with a hyphen", async () => {
    const game = await createGame();
    const claimCode = game.claimCode.toLowerCase().replace(/^.{5}/, "$&-");
    expect((await lookUpPrize({ ...game, claimCode })).json()).toMatchObject({
      displayName: "Ana",
      reward: { name: "Coffee" },
    });
  });

  test("is refused when unknown", async () => {
    const response = await lookUpPrize({ ...(await createGame()), claimCode: "0000000000" });
    expect(getOutcome(response)).toBe("404 unknown_claim_code");
  });

  test("is refused in another hunt", async () => {
    const { claimCode } = await createGame();
    const response = await sendCollection({ ...(await createGame()), claimCode });
    expect(getOutcome(response)).toBe("409 claim_code_of_other_hunt");
  });

  test("is refused once its grant is withdrawn", async () => {
    const game = await createGame();
    await decideCompletion(game, "rejected");
    expect(getOutcome(await sendCollection(game))).toBe("409 prize_withdrawn");
  });

  test("is refused as withdrawn once its team is disqualified", async () => {
    const game = await createGame();
    const { competitorId } = await getProgress(game.ana, game.hunt);
    const path = `/hunts/${game.hunt.id}/competitors/${competitorId}/disqualification`;
    await game.organizer.fetchJson("PUT", path, { isDisqualified: true });
    expect(getOutcome(await lookUpPrize(game))).toBe("409 prize_withdrawn");
  });

  test("is valid again once the reward is earned again", async () => {
    const game = await createGame();
    await decideCompletion(game, "rejected");
    await decideCompletion(game, "accepted");
    expect(getOutcome(await sendCollection(game))).toBe("200");
  });
});

describe("collecting", () => {
  test("succeeds once among concurrent requests", async () => {
    const game = await createGame();
    const responses = await Promise.all([1, 2, 3].map(() => sendCollection(game)));
    expect(responses.map(getOutcome).sort()).toEqual([
      "200",
      "409 prize_already_collected",
      "409 prize_already_collected",
    ]);
  });

  test("shows its time to a second lookup", async () => {
    const game = await createGame();
    await sendCollection(game);
    server.clock.setTime("2030-06-01T10:00:00Z");
    expect((await lookUpPrize(game)).json()).toMatchObject({
      collectedAt: "2030-06-01T09:30:00.000Z",
    });
  });

  test("is pushed to the holder", async () => {
    const game = await createGame();
    const socket = await subscribeToHunt(game.ana, game.hunt);
    await sendCollection(game);
    expect((await socket.waitForMessage("progress")).grants).toMatchObject([
      { collectedAt: "2030-06-01T09:30:00.000Z" },
    ]);
  });

  test("works in an archived hunt", async () => {
    const game = await createGame({ topRank: 1 });
    await game.organizer.fetchJson("POST", `/hunts/${game.hunt.id}/archive`);
    expect(getOutcome(await sendCollection(game))).toBe("200");
  });

  test("and undoing are audited once each", async () => {
    const game = await createGame();
    for (const method of ["POST", "DELETE", "DELETE"] as const) await sendCollection(game, method);
    const path = `/hunts/${game.hunt.id}/audit-log`;
    const { items } = await game.organizer.fetchJson<JsonPage<typeof AuditEntry>>("GET", path);
    expect(items).toMatchObject([
      { action: "prize_uncollected", playerName: "Ana", subject: "Coffee" },
      { action: "prize_collected", playerName: "Ana", subject: "Coffee" },
      { action: "reward_added" },
    ]);
  });
});

describe.each([
  ["threshold", {}],
  ["rank", { topRank: 1 }],
])("undoing the collection of a %s reward", (_name, condition) => {
  test("lets it be collected again", async () => {
    const game = await createGame(condition);
    await sendCollection(game);
    await sendCollection(game, "DELETE");
    expect(getOutcome(await sendCollection(game))).toBe("200");
  });

  test("withdraws it if its condition no longer holds", async () => {
    const game = await createGame(condition);
    await sendCollection(game);
    await decideCompletion(game, "rejected");
    expect((await sendCollection(game, "DELETE")).json()).toEqual({ isWithdrawn: true });
    expect(await findClaimCode(game.ana, game.hunt)).toBeUndefined();
  });
});

describe("the list", () => {
  test("orders teams by name and their members by join time", async () => {
    const game = await createGame();
    await addWinners(game);
    expect((await getPrizes(game)).items).toMatchObject([
      { displayName: "Cleo", teamName: "Éclairs" },
      { displayName: "Ana", joinedAt: "2030-06-01T09:30:00.000Z" },
      { displayName: "Ben", joinedAt: "2030-06-01T09:31:00.000Z" },
    ]);
  });

  test("continues a page between two prizes of one player", async () => {
    const game = await createGame();
    await addWinners(game);
    await createReward(game.organizer, game.hunt, { thresholdPoints: 50 });
    const firstPage = await getPrizes(game, "?limit=3");
    const secondPage = await getPrizes(game, `?cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items]).toEqual((await getPrizes(game)).items);
  });

  test.each([
    ["?search=BE", ["Ben"]],
    ["?search=eclair", ["Cleo"]],
    ["?search=%25", []],
    ["?status=collected", ["Ana"]],
    ["?status=uncollected", ["Cleo", "Ben"]],
  ])("filters by %s", async (query, expectedNames) => {
    const game = await createGame();
    await addWinners(game);
    await sendCollection(game);
    const { items } = await getPrizes(game, query);
    expect(items.map(({ displayName }) => displayName)).toEqual(expectedNames);
  });

  test("is counted by status", async () => {
    const game = await createGame();
    await addWinners(game);
    await sendCollection(game);
    expect(await game.organizer.fetchJson("GET", `/hunts/${game.hunt.id}/prize-counts`)).toEqual({
      uncollectedCount: 2,
      collectedCount: 1,
    });
  });
});

test.each([
  ["GET", "prize-counts"],
  ["GET", "prizes"],
  ["GET", "prizes/CODE"],
  ["POST", "prizes/CODE/collection"],
  ["DELETE", "prizes/CODE/collection"],
] as const)("%s %s is for the owner and co-organizers only", async (method, path) => {
  const outcomes = await getOutcomesByRole(createGame, (user, { hunt, claimCode }) =>
    user.sendRequest(method, `/hunts/${hunt.id}/${path.replace("CODE", claimCode)}`),
  );
  expect(outcomes).toEqual(["200", "200", "403 forbidden", "404 not_found"]);
});
