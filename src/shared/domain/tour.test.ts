import { createHunt, createTask } from "../../../test/fixtures/entities";
import { getMapContent, listMappedTasks } from "./hunt-map";
import { formatHuntStatus } from "./hunt-phase";
import { listReminders } from "./reminders";
import { getRewardProgress } from "./reward-status";
import type { TaskState } from "./task-state";
import { findNextStop, type NumberedTask, numberTasks } from "./tour";

const OPEN: TaskState = { status: "open" };
const WAITING: TaskState = { status: "waiting", entries: [] };
const LOCKED: TaskState = { status: "locked" };

const tour = createHunt({
  format: "tour",
  startsAt: "2030-01-01T09:00:00Z",
  endsAt: "2030-06-01T17:00:00Z",
});

function createStops(...states: TaskState[]): NumberedTask[] {
  return numberTasks(
    states.map((state, index) => ({
      task: createTask({ id: `task-${index}`, type: "gps", lat: index, lng: 0, radiusM: 30 }),
      state,
    })),
  );
}

describe("findNextStop", () => {
  it.each([
    ["starts with the first stop", [OPEN, OPEN], 1],
    ["advances past a stop that waits for a connection", [WAITING, OPEN], 2],
    ["leaves a skipped stop for later", [OPEN, WAITING, OPEN], 3],
    ["returns to a skipped stop at the end", [OPEN, WAITING, WAITING], 1],
    ["finds none once all are visited", [WAITING, WAITING], undefined],
  ])("%s", (_, states, expectedNumber) => {
    expect(findNextStop(createStops(...states))?.number).toBe(expectedNumber);
  });
});

describe("the map", () => {
  it("numbers a tour's markers and has none for a locked stop", () => {
    const mappedStops = listMappedTasks(tour, createStops(WAITING, LOCKED, OPEN));
    expect(getMapContent(tour, mappedStops).markers).toMatchObject([
      { number: 1, variant: "done" },
      { number: 3, variant: "pending" },
    ]);
  });

  it("draws no route for a hunt", () => {
    expect(getMapContent(createHunt(), createStops(OPEN, OPEN)).line).toBeNull();
  });
});

it.each([
  ["2030-06-01T15:59:00Z", "Self-guided tour"],
  ["2030-06-01T16:20:00Z", "Live · 40 min left"],
])("at %s a tour that ends at 17:00 reads %s", (time, expectedText) => {
  expect(formatHuntStatus(tour, "live", Date.parse(time))).toBe(expectedText);
});

it("schedules no end reminder for a tour", () => {
  const reminders = listReminders([tour], Date.parse("2030-01-01T08:00:00Z"));
  expect(reminders.map(({ kind }) => kind)).toEqual(["hunt_started"]);
});

it("describes a rank reward without a rank while the leaderboard is off", () => {
  const result = { score: 50, rank: null, isRankWithheld: true, hasEnded: false };
  expect(getRewardProgress({ thresholdPoints: null, topRank: 3 }, result)).toEqual({
    label: "Top 3 · decided at the end",
    fraction: null,
  });
});
