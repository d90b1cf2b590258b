import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { TEMPLATE_IDS } from "../../src/domain/templates/template.js";
import type { Template } from "../../src/gateways/schemas/templates.js";
import {
  buildHuntBody,
  buildTaskBody,
  completeTask,
  createHunt,
  createLaunchedHunt,
  createPlayer,
  createReward,
  createTask,
  type HuntJson,
  type TaskJson,
} from "../support/fixtures.js";
import { uploadImage } from "../support/images.js";
import { listTasks } from "../support/imports.js";
import { getOutcomesByRole } from "../support/roles.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type JsonPage, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

function duplicateHunt(organizer: TestUser, hunt: HuntJson): Promise<HuntJson> {
  return organizer.fetchJson("POST", `/hunts/${hunt.id}/duplicate`, {});
}

describe.each(TEMPLATE_IDS)("the template %s", (templateId) => {
  test("launches unchanged, and a player who does every task earns every threshold reward", async () => {
    const organizer = await createUser(server);
    const draft = await organizer.fetchJson<HuntJson>("POST", `/templates/${templateId}/hunts`, {});
    const hunt = await organizer.fetchJson<HuntJson>("POST", `/hunts/${draft.id}/launch`);
    const player = await createPlayer(server, hunt, {
      teamName: hunt.teamMode ? "Owls" : undefined,
    });

    for (const task of await listTasks(organizer, hunt)) {
      const mediaKey = task.type === "photo" ? await uploadImage(player) : undefined;
      await completeTask(player, task, { answer: task.answers?.[0], mediaKey });
    }

    const { items } = await player.fetchJson<{ items: { topRank: unknown; grant: unknown }[] }>(
      "GET",
      `/hunts/${hunt.id}/rewards`,
    );
    expect(items[0]?.grant).toBeTruthy();
    expect(items.filter(({ topRank, grant }) => !topRank && !grant)).toEqual([]);
  });

  test("lists at least ten tasks that pass the validation of an import", async () => {
    const organizer = await createUser(server);
    const hunt = await createHunt(organizer);
    const { items } = await organizer.fetchJson<JsonPage<typeof Template>>("GET", "/templates");
    const tasks = items.find(({ id }) => id === templateId)?.tasks;

    await organizer.fetchJson("POST", `/hunts/${hunt.id}/task-imports`, { tasks });

    expect((await listTasks(organizer, hunt)).length).toBeGreaterThanOrEqual(10);
  });
});

describe("duplicating a hunt", () => {
  test("makes a draft with its tasks and rewards, and none of its players", async () => {
    const { organizer, hunt, task } = await createLaunchedHunt(server);
    await createReward(organizer, hunt, { thresholdPoints: 50 });
    await completeTask(await createPlayer(server, hunt), task);

    expect(await duplicateHunt(organizer, hunt)).toMatchObject({
      title: "Old Town Dash (copy)",
      status: "draft",
      joinCode: null,
      taskCount: 1,
      rewardCount: 1,
      participantCount: 0,
      hasCompletions: false,
    });
  });

  test("makes each copy require the copy of its prerequisite", async () => {
    const { organizer, hunt, task } = await createLaunchedHunt(server);
    const laterTask = await createTask(organizer, hunt);
    await organizer.fetchJson("PATCH", `/tasks/${task.id}`, { prerequisiteTaskId: laterTask.id });

    const [first, second] = await listTasks(organizer, await duplicateHunt(organizer, hunt));

    expect(first?.prerequisiteTaskId).toBe(second?.id);
  });

  test("gives QR tasks new secrets", async () => {
    const task = { type: "qr", qrSecret: "K7M4QX10" } as const;
    const { organizer, hunt } = await createLaunchedHunt(server, { task });

    const [copy] = await listTasks(organizer, await duplicateHunt(organizer, hunt));

    expect(copy?.qrPayload).toMatch(/:(?!K7M4QX10)\w{8}$/);
  });

  test("keeps the copy's images when the original is deleted", async () => {
    const organizer = await createUser(server);
    const keys = await Promise.all([1, 2, 3].map(() => uploadImage(organizer)));
    const hunt = await createHunt(organizer, { logoKey: keys[0] });
    await createTask(organizer, hunt, { imageKey: keys[1] });
    await createReward(organizer, hunt, { imageKey: keys[2], topRank: 1 });
    await duplicateHunt(organizer, hunt);

    await organizer.fetchJson("DELETE", `/hunts/${hunt.id}`);

    const responses = await Promise.all(
      keys.map((key) => organizer.sendRequest("GET", `/media/${key}`)),
    );
    expect(responses.map(getOutcome)).toEqual(["200", "200", "200"]);
  });

  test.each([
    ["a future schedule stays", "2031-01-01", "2031-01-01T09:00:00.000Z"],
    ["a past schedule restarts now", "2029-01-01", "2030-06-01T09:30:00.000Z"],
  ])("%s", async (_name, date, startsAt) => {
    const organizer = await createUser(server);
    const timeWindow = { startsAt: `${date}T09:00:00Z`, endsAt: `${date}T11:00:00Z` };
    const copy = await duplicateHunt(organizer, await createHunt(organizer, timeWindow));
    expect(copy.startsAt).toBe(startsAt);
  });

  test("shortens a title of 80 characters to fit the suffix", async () => {
    const organizer = await createUser(server);
    const hunt = await createHunt(organizer, { title: "🧭".repeat(80) });
    expect((await duplicateHunt(organizer, hunt)).title).toBe(`${"🧭".repeat(73)} (copy)`);
  });
});

describe("duplicating a task", () => {
  test("puts the copy after the original", async () => {
    const { organizer, hunt, task } = await createLaunchedHunt(server, { task: { title: "A" } });
    await createTask(organizer, hunt, { title: "B" });

    await organizer.fetchJson("POST", `/tasks/${task.id}/duplicate`, {});

    const titles = (await listTasks(organizer, hunt)).map(({ title }) => title);
    expect(titles).toEqual(["A", "A (copy)", "B"]);
  });

  test("gives a QR task a new secret", async () => {
    const { organizer, task } = await createLaunchedHunt(server, {
      task: { type: "qr", qrSecret: "K7M4QX10" },
    });
    const copy = await organizer.fetchJson<TaskJson>("POST", `/tasks/${task.id}/duplicate`, {});
    expect(copy.qrPayload).toMatch(/:(?!K7M4QX10)\w{8}$/);
  });
});

const CREATIONS: [path: string, body: object][] = [
  ["/hunts", buildHuntBody()],
  ["/templates/wedding/hunts", {}],
  ["/hunts/{huntId}/duplicate", {}],
  ["/hunts/{huntId}/tasks", buildTaskBody({ type: "qr" })],
  ["/hunts/{huntId}/rewards", { name: "A reward", topRank: 1 }],
  ["/hunts/{huntId}/task-imports", { tasks: [buildTaskBody(), buildTaskBody()] }],
  ["/tasks/{taskId}/duplicate", {}],
];

function fillPath(path: string, task: TaskJson): string {
  return path.replace("{huntId}", task.huntId).replace("{taskId}", task.id);
}

test.each(CREATIONS)("POST %s with one clientId creates once", async (path, body) => {
  const { organizer, task } = await createLaunchedHunt(server);
  const request = { ...body, clientId: randomUUID() };

  const [first, second] = await Promise.all(
    [1, 2].map(() => organizer.fetchJson("POST", fillPath(path, task), request)),
  );

  expect(second).toEqual(first);
});

test.each(CREATIONS.filter(([path]) => path.includes("{")))(
  "POST %s is for the owner and co-organizers",
  async (path, body) => {
    const outcomes = await getOutcomesByRole(
      () => createLaunchedHunt(server),
      (user, { task }) => user.sendRequest("POST", fillPath(path, task), body),
    );
    expect(outcomes).toEqual(["201", "201", "403 forbidden", "404 not_found"]);
  },
);
