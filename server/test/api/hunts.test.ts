import { describe, expect, test } from "vitest";

import type { Hunt } from "../../src/gateways/schemas/hunts.js";
import {
  completeTask,
  createHunt,
  createLaunchedHunt,
  createPlayer,
  createTask,
  getProgress,
  type HuntJson,
} from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type JsonPage } from "../support/test-user.js";

const server = await setUpTestServer();

describe("creating and listing", () => {
  test("a new hunt is a draft without a code", async () => {
    expect(await createHunt(await createUser(server))).toMatchObject({
      status: "draft",
      joinCode: null,
      isOrganizer: true,
    });
  });

  test("a time with an offset is stored in UTC", async () => {
    const hunt = await createHunt(await createUser(server), {
      startsAt: "2027-01-17T10:00:00+05:30",
    });
    expect(hunt.startsAt).toBe("2027-01-17T04:30:00.000Z");
  });

  test("a joined hunt is listed under playing only", async () => {
    const { hunt } = await createLaunchedHunt(server);
    const player = await createPlayer(server, hunt);
    expect(await player.fetchJson("GET", "/hunts?role=playing")).toMatchObject({
      items: [{ id: hunt.id }],
    });
    expect(await player.fetchJson("GET", "/hunts?role=organizing")).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test("pages list the newest hunts first", async () => {
    const organizer = await createUser(server);
    for (const minute of [31, 32, 33]) {
      server.clock.setTime(`2030-06-01T09:${minute}:00Z`);
      await createHunt(organizer, { title: `Hunt ${minute}` });
    }
    const path = "/hunts?role=organizing&limit=2";
    const firstPage = await organizer.fetchJson<JsonPage<typeof Hunt>>("GET", path);
    const lastPage = await organizer.fetchJson(
      "GET",
      `${path}&cursor=${firstPage.nextCursor ?? ""}`,
    );
    expect(firstPage.items.map(({ title }) => title)).toEqual(["Hunt 33", "Hunt 32"]);
    expect(lastPage).toMatchObject({ items: [{ title: "Hunt 31" }], nextCursor: null });
  });

  test("a player does not receive the join code", async () => {
    const { hunt } = await createLaunchedHunt(server);
    const player = await createPlayer(server, hunt);
    expect(await player.fetchJson("GET", `/hunts/${hunt.id}`)).toMatchObject({
      joinCode: null,
      isParticipant: true,
    });
  });
});

describe("launching", () => {
  test("a launch gives a 6-character code", async () => {
    const { hunt } = await createLaunchedHunt(server);
    expect(hunt.status).toBe("launched");
    expect(hunt.joinCode).toMatch(/^[0-9A-Z]{6}$/);
  });

  test("launching again keeps the code", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    expect(await organizer.fetchJson("POST", `/hunts/${hunt.id}/launch`)).toMatchObject({
      joinCode: hunt.joinCode,
    });
  });

  test("the task count is checked before the time window", async () => {
    const organizer = await createUser(server);
    const hunt = await createHunt(organizer, { endsAt: "2030-06-01T08:00:00Z" });
    expect(getOutcome(await organizer.sendRequest("POST", `/hunts/${hunt.id}/launch`))).toBe(
      "409 no_tasks",
    );
  });

  test.each([
    ["at its start", "2030-06-01T09:00:00Z", "422 invalid_time_window"],
    ["in the past", "2030-06-01T09:10:00Z", "409 hunt_ended"],
  ])("a hunt that ends %s cannot launch", async (_name, endsAt, expectedOutcome) => {
    const organizer = await createUser(server);
    const hunt = await createHunt(organizer, { endsAt });
    await createTask(organizer, hunt);
    expect(getOutcome(await organizer.sendRequest("POST", `/hunts/${hunt.id}/launch`))).toBe(
      expectedOutcome,
    );
  });

  test("returning to draft keeps the code", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    expect(await organizer.fetchJson("POST", `/hunts/${hunt.id}/return-to-draft`)).toMatchObject({
      status: "draft",
      joinCode: hunt.joinCode,
    });
  });

  test("a hunt with a completion cannot return to draft", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    await completeTask(await createPlayer(server, hunt), task);
    const response = await organizer.sendRequest("POST", `/hunts/${hunt.id}/return-to-draft`);
    expect(getOutcome(response)).toBe("409 hunt_has_completions");
  });
});

describe("editing", () => {
  test("an edit changes only the given fields", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    expect(await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { title: "Harbour" })).toEqual({
      ...hunt,
      title: "Harbour",
    });
  });

  test("a launched hunt cannot end before it starts", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    const response = await organizer.sendRequest("PATCH", `/hunts/${hunt.id}`, {
      endsAt: "2030-06-01T08:00:00Z",
    });
    expect(getOutcome(response)).toBe("422 invalid_time_window");
  });

  test("changing the team mode after someone joined changes nothing", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server, { hunt: { teamMode: true } });
    await createPlayer(server, hunt, { teamName: "Owls" });
    const response = await organizer.sendRequest("PATCH", `/hunts/${hunt.id}`, {
      teamMode: false,
      title: "Solo",
    });
    expect(getOutcome(response)).toBe("409 team_mode_locked");
    expect(await organizer.fetchJson("GET", `/hunts/${hunt.id}`)).toMatchObject({
      teamMode: true,
      title: "Old Town Dash",
    });
  });

  test("a later start keeps an accepted completion", async () => {
    const { hunt, organizer, task } = await createLaunchedHunt(server);
    const player = await createPlayer(server, hunt);
    await completeTask(player, task);
    await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { startsAt: "2030-06-01T10:00:00Z" });
    expect((await getProgress(player, hunt)).score).toBe(100);
  });
});

describe("archiving", () => {
  test("a running hunt cannot be archived", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    expect(getOutcome(await organizer.sendRequest("POST", `/hunts/${hunt.id}/archive`))).toBe(
      "409 hunt_not_ended",
    );
  });

  test("an archived hunt is read-only", async () => {
    const { hunt, organizer } = await createLaunchedHunt(server);
    server.clock.setTime("2030-06-01T11:00:00Z");
    const { status } = await organizer.fetchJson<HuntJson>("POST", `/hunts/${hunt.id}/archive`);
    const response = await organizer.sendRequest("PATCH", `/hunts/${hunt.id}`, { title: "Again" });
    expect([status, getOutcome(response)]).toEqual(["archived", "409 hunt_archived"]);
  });

  test("an unarchived hunt can be edited, and keeps its end", async () => {
    const { organizer, hunt } = await createLaunchedHunt(server);
    server.clock.setTime("2030-06-01T12:00:00Z");
    await organizer.fetchJson("POST", `/hunts/${hunt.id}/archive`);
    await organizer.fetchJson("POST", `/hunts/${hunt.id}/unarchive`);
    expect(await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, { title: "New" })).toMatchObject(
      {
        status: "launched",
        title: "New",
        endsAt: "2030-06-01T11:00:00.000Z",
      },
    );
  });

  test("unarchiving does not launch a draft", async () => {
    const organizer = await createUser(server);
    const { id } = await createHunt(organizer);
    expect(await organizer.fetchJson("POST", `/hunts/${id}/unarchive`)).toMatchObject({
      status: "draft",
    });
  });
});
