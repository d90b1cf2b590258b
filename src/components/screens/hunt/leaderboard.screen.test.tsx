import { act, screen } from "@testing-library/react-native";

import type { Schemas } from "@/shared/api/types";
import type * as formatStanding from "@/shared/domain/format-standing";

import { createHunt } from "../../../../test/fixtures/entities";
import { createEntries, createEntry, createLeaderboard } from "../../../../test/fixtures/standings";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

// Each row formats its label once per render, so the calls count the renders.
jest.mock("@/shared/domain/format-standing", () => {
  const actual = jest.requireActual<typeof formatStanding>("@/shared/domain/format-standing");
  return {
    ...actual,
    formatEntryLabel: (...args: Parameters<typeof actual.formatEntryLabel>) => {
      mockRenderedNames.push(args[0].name);
      return actual.formatEntryLabel(...args);
    },
  };
});

let mockRenderedNames: string[];
let context: TestContext;

beforeEach(async () => {
  mockRenderedNames = [];
  context = await createTestContext();
});

async function openLeaderboard(leaderboard: Schemas["Leaderboard"]): Promise<void> {
  context.server
    .on("GET /hunts/hunt-1", () => createHunt())
    .on("GET /hunts/hunt-1/leaderboard", () => leaderboard);
  await renderApp(context, { path: "hunts/hunt-1/leaderboard" });
}

it("says so when nobody has points", async () => {
  await openLeaderboard(createLeaderboard([]));

  expect(await screen.findByText("No points yet.")).toBeOnTheScreen();
});

it("labels an organizer who plays", async () => {
  await openLeaderboard(
    createLeaderboard([...createEntries(3), createEntry(4, { isOrganizer: true })]),
  );

  expect(await screen.findByText("Organizer · 1 task")).toBeOnTheScreen();
});

it("pins the own row when it is beyond the loaded rows", async () => {
  const ownEntry = { ...createEntry(700), pointsBehind: 60 };
  await openLeaderboard(createLeaderboard(createEntries(50), { ownEntry, rankedCount: 900 }));

  expect(await screen.findByText("You · 60 behind 699th")).toBeOnTheScreen();
});

it("mounts fewer than 60 of 5,000 rows", async () => {
  await openLeaderboard(createLeaderboard(createEntries(5_000)));
  await screen.findByText("Player 4");

  expect(screen.getAllByText(/^Player \d+$/).length).toBeLessThan(60);
});

it("re-renders only the two of 5,000 rows that an event swaps", async () => {
  await openLeaderboard(createLeaderboard(createEntries(5_000)));
  await screen.findByText("Player 10");
  const event = { type: "leaderboard", huntId: "hunt-1", rankedCount: 5_000 } as const;
  // The list may still be mounting rows below the screen, and a first render is no re-render.
  const mountedNames = new Set(mockRenderedNames);
  mockRenderedNames = [];

  act(() => {
    context.server.emit({ ...event, isSnapshot: true, entries: createEntries(50) });
    context.server.emit({ ...event, entries: [{ ...createEntry(6), rank: 5, score: 59_955 }] });
  });
  await screen.findByText("59,955");

  const rerenderedNames = mockRenderedNames.filter((name) => mountedNames.has(name));
  expect(rerenderedNames.sort()).toEqual(["Player 5", "Player 6"]);
});
