import sql from "sql-template-tag";
import { expect, test } from "vitest";

import type { PreviewAction } from "../../src/domain/preview.js";
import type { PlayPreview } from "../../src/gateways/schemas/preview.js";
import {
  createHunt,
  createLaunchedHunt,
  createPlayer,
  createTask,
  getProgress,
  joinHunt,
  type LaunchedHunt,
  type TaskFields,
} from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type Json } from "../support/test-user.js";

const server = await setUpTestServer();

async function createDraft(fields: TaskFields = {}): Promise<LaunchedHunt> {
  const organizer = await createUser(server);
  const hunt = await createHunt(organizer);
  return { organizer, hunt, task: await createTask(organizer, hunt, fields) };
}

/** An action without a `taskId` applies to `task`. */
function previewPlay(
  { organizer, hunt, task }: LaunchedHunt,
  actions: Partial<PreviewAction>[],
): Promise<Json<typeof PlayPreview>> {
  return organizer.fetchJson("POST", `/hunts/${hunt.id}/preview`, {
    actions: actions.map((action) => ({ type: "complete", taskId: task.id, ...action })),
  });
}

test.each([
  ["owner", 200],
  ["coOrganizer", 200],
  ["player", 403],
  ["nonMember", 404],
] as const)("a preview answers the %s with status %d", async (role, expectedStatus) => {
  const { organizer: owner, hunt } = await createLaunchedHunt(server);
  const coOrganizer = await createUser(server);
  await server.context.database.execute(
    sql`INSERT INTO organizers VALUES (${hunt.id}, ${coOrganizer.id}, now())`,
  );
  const player = await createPlayer(server, hunt);
  const user = { owner, coOrganizer, player, nonMember: await createUser(server) }[role];
  const response = await user.sendRequest("POST", `/hunts/${hunt.id}/preview`, { actions: [] });
  expect(response.statusCode).toBe(expectedStatus);
});

test("an answer is checked by the rule of real play", async () => {
  const draft = await createDraft();
  const preview = await previewPlay(draft, [{ evidence: { answer: " eiffel  TOWER" } }]);
  expect(preview).toMatchObject({ completedTaskIds: [draft.task.id], errorCode: null });
});

test("a wrong choice is refused and lowers the award", async () => {
  const draft = await createDraft({ choices: ["Eiffel Tower", "Louvre", "Rialto"] });
  expect(await previewPlay(draft, [{ evidence: { answer: "Louvre" } }])).toMatchObject({
    tasks: [{ availablePoints: 50, wrongChoices: ["Louvre"] }],
    completedTaskIds: [],
    errorCode: "wrong_answer",
  });
});

test("an opened hint is shown and charged", async () => {
  const draft = await createDraft({ hint: "Look up", hintCost: 30 });
  const { tasks } = await previewPlay(draft, [{ type: "open_hint" }]);
  expect(tasks).toMatchObject([{ hint: "Look up", availablePoints: 70 }]);
});

test("a completion without evidence passes and unlocks its dependant", async () => {
  const draft = await createDraft({ type: "gps" });
  await createTask(draft.organizer, draft.hunt, { prerequisiteTaskId: draft.task.id });
  expect((await previewPlay(draft, [{}])).tasks[1]?.isLocked).toBe(false);
});

test("a locked task is refused", async () => {
  const draft = await createDraft();
  const { id } = await createTask(draft.organizer, draft.hunt, {
    prerequisiteTaskId: draft.task.id,
  });
  expect((await previewPlay(draft, [{ taskId: id }])).errorCode).toBe("task_locked");
});

test("evidence of the wrong type is an invalid request", async () => {
  const { organizer, hunt, task } = await createDraft();
  const actions = [{ type: "complete", taskId: task.id, evidence: { lat: 0, lng: 0 } }];
  const response = await organizer.sendRequest("POST", `/hunts/${hunt.id}/preview`, { actions });
  expect(getOutcome(response)).toBe("400 invalid_request");
});

test("a preview leaves the organizer's own play unchanged", async () => {
  const game = await createLaunchedHunt(server);
  await joinHunt(game.organizer, game.hunt);
  await previewPlay(game, [{}]);
  expect(await getProgress(game.organizer, game.hunt)).toMatchObject({ score: 0, completions: [] });
});
