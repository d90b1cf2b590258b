import { describe, expect, test } from "vitest";

import { buildTaskBody, createHunt, createLaunchedHunt } from "../support/fixtures.js";
import { sendUpload } from "../support/images.js";
import { listTasks, previewImport } from "../support/imports.js";
import { getOutcomesByRole } from "../support/roles.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();

function buildTasks(taskCount: number): object[] {
  return Array.from({ length: taskCount }, () => buildTaskBody());
}

test.each(["hunt", "tour"] as const)("the sample file imports into a %s", async (format) => {
  const organizer = await createUser(server);
  const hunt = await createHunt(organizer, { format });
  const sample = await organizer.sendRequest("GET", `/task-import-sample?format=${format}`);

  const { tasks } = await previewImport(organizer, hunt, sample.rawPayload);
  await organizer.fetchJson("POST", `/hunts/${hunt.id}/task-imports`, { tasks });

  expect(await listTasks(organizer, hunt)).toMatchObject([
    { type: "info", title: "Welcome", points: 10 },
    { type: "photo", title: "Team photo at the café" },
    { type: "question", answers: ["8", "eight"], hint: "Two more than an insect." },
    { choices: ["Venus", "Mars", "Jupiter"], revealText: "Its colour comes from rust." },
    { type: "qr", points: 150 },
    { type: "gps", lat: 48.85837, lng: 2.29448, radiusM: 60 },
  ]);
});

describe("a preview", () => {
  test("stores nothing", async () => {
    const organizer = await createUser(server);
    const hunt = await createHunt(organizer);
    await previewImport(organizer, hunt, "Type,Title,Points\nphoto,A,10");
    expect(await listTasks(organizer, hunt)).toEqual([]);
  });

  test("counts the hunt's tasks toward the limit", async () => {
    const { organizer, hunt } = await createLaunchedHunt(server);
    const file = `Type,Title,Points\n${"photo,A,10\n".repeat(200)}`;
    expect((await previewImport(organizer, hunt, file)).problems).toEqual([
      { code: "too_many_rows", value: "200", maximum: 199 },
    ]);
  });

  test("refuses a file over 1 MB", async () => {
    const { organizer, hunt } = await createLaunchedHunt(server);
    const path = `/hunts/${hunt.id}/task-imports/preview`;
    const response = await sendUpload(organizer, Buffer.alloc(1024 * 1024 + 1), path);
    expect(getOutcome(response)).toBe("413 file_too_large");
  });

  test("is for the owner and co-organizers", async () => {
    const outcomes = await getOutcomesByRole(
      () => createLaunchedHunt(server),
      (user, { hunt }) =>
        sendUpload(user, Buffer.from("Type,Title"), `/hunts/${hunt.id}/task-imports/preview`),
    );
    expect(outcomes).toEqual(["200", "200", "403 forbidden", "404 not_found"]);
  });
});

describe("an import", () => {
  test("adds no task if one violates a rule", async () => {
    const organizer = await createUser(server);
    const hunt = await createHunt(organizer);
    const tasks = [buildTaskBody(), buildTaskBody({ hintCost: 5 })];

    const response = await organizer.sendRequest("POST", `/hunts/${hunt.id}/task-imports`, {
      tasks,
    });

    expect(getOutcome(response)).toBe("400 invalid_request");
    expect(await listTasks(organizer, hunt)).toEqual([]);
  });

  test("keeps the task limit when another runs concurrently", async () => {
    const organizer = await createUser(server);
    const hunt = await createHunt(organizer);
    const path = `/hunts/${hunt.id}/task-imports`;

    const responses = await Promise.all(
      [1, 2].map(() => organizer.sendRequest("POST", path, { tasks: buildTasks(120) })),
    );

    expect(responses.map(getOutcome).sort()).toEqual(["201", "409 task_limit_reached"]);
    expect(await listTasks(organizer, hunt)).toHaveLength(120);
  });
});
