import type { OutboxEntry } from "@/shared/outbox/outbox-entry";

import { createCompletion, createProgress, createTask } from "../../../test/fixtures/entities";
import {
  canRevealText,
  canSubmitTask,
  findNextTask,
  getTaskState,
  type PlayContext,
  summarizeProgress,
  type TaskState,
  type TaskWithState,
} from "./task-state";

function createEntry(status: OutboxEntry["status"]): OutboxEntry<"completion"> {
  return {
    clientId: "client-1",
    kind: "completion",
    huntId: "hunt-1",
    subjectId: "task-1",
    payload: { answer: "Big Ben" },
    photo: null,
    createdAt: "2027-01-01T09:00:00.000Z",
    status,
    attempts: 0,
    lastError: null,
  };
}

function getState(context: Partial<PlayContext>): TaskState {
  const defaults: PlayContext = { phase: "live", progress: createProgress(), entries: [] };
  return getTaskState(createTask(), { ...defaults, ...context });
}

function createItem(id: string, state: TaskState): TaskWithState {
  return { task: createTask({ id, points: 50 }), state };
}

const waitingState: TaskState = { status: "waiting", entries: [createEntry("pending")] };

describe("getTaskState", () => {
  it.each([
    ["upcoming", "locked"],
    ["live", "open"],
    ["ended", "closed"],
  ] as const)("in the %s phase an untouched task is %s", (phase, expected) => {
    expect(getState({ phase }).status).toBe(expected);
  });

  it("credits the teammate who scored, not the user who repeated the task", () => {
    const completions = [
      createCompletion({ isScoring: false, pointsAwarded: 0 }),
      createCompletion({ participantId: "participant-2", displayName: "Ana" }),
    ];

    expect(getState({ progress: createProgress({ completions }) })).toMatchObject({
      status: "done",
      teammateName: "Ana",
      pointsAwarded: 50,
    });
  });

  it("is waiting while any guess is pending", () => {
    const entries = [createEntry("refused"), createEntry("pending")];

    expect(getState({ entries }).status).toBe("waiting");
  });

  it("is refused once every guess is refused", () => {
    expect(getState({ entries: [createEntry("refused")] }).status).toBe("refused");
  });

  it("keeps waiting after the hunt ends", () => {
    expect(getState({ phase: "ended", entries: [createEntry("pending")] }).status).toBe("waiting");
  });
});

it.each([
  ["question", "live", true],
  ["question", "ended", false],
  ["photo", "live", false],
] as const)(
  "canSubmitTask for a waiting %s task in the %s phase is %s",
  (type, phase, expected) => {
    expect(canSubmitTask(createTask({ type }), waitingState, phase)).toBe(expected);
  },
);

it("counts only waiting tasks as pending points", () => {
  const items = [createItem("a", waitingState), createItem("b", { status: "open" })];

  expect(summarizeProgress(items).pendingPoints).toBe(50);
});

it("finds the next playable task by wrapping around past waiting ones", () => {
  const items = [
    createItem("a", { status: "open" }),
    createItem("b", { status: "open" }),
    createItem("c", waitingState),
  ];

  expect(findNextTask(items, "b")?.id).toBe("a");
});

it("takes no second choice while one is waiting", () => {
  expect(canSubmitTask(createTask({ choices: ["A", "B"] }), waitingState, "live")).toBe(false);
});

it("counts a waiting task's points after its deductions", () => {
  const items = [{ task: createTask({ availablePoints: 20 }), state: waitingState }];

  expect(summarizeProgress(items).pendingPoints).toBe(20);
});

it("prefers the task that was just unlocked as the next task", () => {
  const items: TaskWithState[] = [
    createItem("a", waitingState),
    createItem("b", { status: "open" }),
    { task: createTask({ id: "c", prerequisiteTaskId: "a" }), state: { status: "open" } },
  ];

  expect(findNextTask(items, "a")?.id).toBe("c");
});

it.each([
  ["tour", true],
  ["hunt", false],
] as const)("canRevealText for a waiting task in a %s is %s", (format, expected) => {
  expect(canRevealText(format, waitingState)).toBe(expected);
});
