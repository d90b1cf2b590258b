import fc from "fast-check";

import { createEntries, createEntry, createLeaderboard } from "../../../test/fixtures/standings";
import {
  applyLeaderboardMessage,
  type LeaderboardEntry,
  type LeaderboardPage,
  type LiveLeaderboard,
  mergeLeaderboard,
} from "./leaderboard";

const LIVE_ROW_COUNT = 5;
const COMPETITOR_COUNT = 12;

function createLive(entries: LeaderboardEntry[], rankedCount = entries.length): LiveLeaderboard {
  return { revision: 1, entries, rankedCount, own: null };
}

function createPage(ranking: LeaderboardEntry[], revision: number, start = 0): LeaderboardPage {
  const items = ranking.slice(start, start + LIVE_ROW_COUNT);
  return { ...createLeaderboard(items, { rankedCount: ranking.length }), revision };
}

function rankScores(scores: number[]): LeaderboardEntry[] {
  return scores
    .map((score, index) => createEntry(index + 1, { score }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map((entry, index) => ({ ...entry, rank: index + 1 }));
}

/** Applies the server's message for a change from the `live` rows to `ranking`. */
function applyRanking(
  live: LiveLeaderboard | undefined,
  ranking: LeaderboardEntry[],
): LiveLeaderboard | undefined {
  const previous = live?.entries ?? [];
  const current = ranking.slice(0, LIVE_ROW_COUNT);
  return applyLeaderboardMessage(live, {
    isSnapshot: live === undefined,
    entries: current.filter(
      ({ id, score }) => !previous.some((entry) => entry.id === id && entry.score === score),
    ),
    removedIds: previous
      .map(({ id }) => id)
      .filter((id) => !current.some((entry) => entry.id === id)),
    rankedCount: ranking.length,
  });
}

/** Successive rankings, each after a few scores rose, fell or were reset. */
const rankingHistories = fc
  .array(fc.array(fc.tuple(fc.nat(COMPETITOR_COUNT - 1), fc.nat(8)), { maxLength: 4 }), {
    minLength: 1,
    maxLength: 30,
    size: "max",
  })
  .map((ticks) => {
    const scores = new Array<number>(COMPETITOR_COUNT).fill(0);
    return ticks.map((changes) => {
      for (const [index, score] of changes) scores[index] = score;
      return rankScores(scores);
    });
  });

/** Merges the events of the whole history with two pages that were read at earlier ticks. */
function mergeWithOutdatedPages(
  history: LeaderboardEntry[][],
  firstTick: number,
  secondTick: number,
): LeaderboardEntry[] {
  const readPage = (tick: number, start: number): LeaderboardPage =>
    createPage(history[tick % history.length] ?? [], tick % history.length, start);
  const live = history.reduce(applyRanking, undefined);
  return mergeLeaderboard([readPage(firstTick, 0), readPage(secondTick, LIVE_ROW_COUNT)], live)
    .entries;
}

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 300 };

it("shows the server's top rows whenever the pages were read", () => {
  fc.assert(
    fc.property(rankingHistories, fc.nat(), fc.nat(), (history, firstTick, secondTick) => {
      const entries = mergeWithOutdatedPages(history, firstTick, secondTick);

      expect(entries.slice(0, LIVE_ROW_COUNT)).toEqual(history.at(-1)?.slice(0, LIVE_ROW_COUNT));
    }),
    PROPERTY_OPTIONS,
  );
});

it("lists each competitor once, at consecutive ranks, whenever the pages were read", () => {
  fc.assert(
    fc.property(rankingHistories, fc.nat(), fc.nat(), (history, firstTick, secondTick) => {
      const entries = mergeWithOutdatedPages(history, firstTick, secondTick);

      const distinctIds = [...new Set(entries.map(({ id }) => id))];
      expect(entries.map(({ rank }) => rank)).toEqual(distinctIds.map((_, index) => index + 1));
    }),
    PROPERTY_OPTIONS,
  );
});

it("keeps the identity of a row that a delta does not affect", () => {
  const live = createLive(createEntries(3));

  const result = applyLeaderboardMessage(live, { entries: [{ ...createEntry(2), rank: 1 }] });

  expect(result?.entries[2]).toBe(live.entries[2]);
});

it("ignores a delta that precedes the first snapshot", () => {
  expect(applyLeaderboardMessage(undefined, { entries: [createEntry(2)] })).toBeUndefined();
});

it("prefers a page that was requested after the last event", () => {
  const page = createPage([createEntry(1, { name: "From the page" })], 1);

  const { entries } = mergeLeaderboard([page], createLive(createEntries(1)));

  expect(entries.map(({ name }) => name)).toEqual(["From the page"]);
});

it("moves the own row to its live rank below the live rows", () => {
  const ranking = createEntries(8);
  const ownEntry = { ...createEntry(8), pointsBehind: 10 };
  const live = {
    ...createLive(ranking.slice(0, LIVE_ROW_COUNT), 8),
    own: { rank: 6, score: 59_945, pointsBehind: 5 },
  };

  const { entries } = mergeLeaderboard(
    [{ ...createPage(ranking, 0), ownEntry }, createPage(ranking, 0, LIVE_ROW_COUNT)],
    live,
  );

  expect(entries.slice(LIVE_ROW_COUNT).map(({ name }) => name)).toEqual([
    "Player 8",
    "Player 6",
    "Player 7",
  ]);
});
