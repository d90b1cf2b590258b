import { randomUUID } from "node:crypto";

import sql from "sql-template-tag";
import { describe, expect, test } from "vitest";

import type { Announcement } from "../../src/gateways/schemas/announcements.js";
import type { AuditEntry } from "../../src/gateways/schemas/review.js";
import {
  createLaunchedHunt,
  createPlayer,
  getProgress,
  type HuntJson,
  type LaunchedHunt,
  sendCompletion,
} from "../support/fixtures.js";
import { getInbox, listNotificationKinds } from "../support/notifications.js";
import { getOutcomesByRole } from "../support/roles.js";
import { setUpTestServer, START_TIME } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import { getOutcome, type JsonPage, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

const UPCOMING = { hunt: { startsAt: "2030-06-01T10:00:00Z" } };

function sendAction(
  { organizer, hunt }: LaunchedHunt,
  action: string,
  fields: object = {},
): ReturnType<TestUser["sendRequest"]> {
  const body = { clientId: randomUUID(), ...fields };
  return organizer.sendRequest("POST", `/hunts/${hunt.id}/${action}`, body);
}

function getAnnouncements(
  member: TestUser,
  hunt: HuntJson,
  query = "",
): Promise<JsonPage<typeof Announcement>> {
  return member.fetchJson("GET", `/hunts/${hunt.id}/announcements${query}`);
}

async function listTexts(member: TestUser, hunt: HuntJson): Promise<(string | null)[]> {
  return (await getAnnouncements(member, hunt)).items.map(({ text }) => text);
}

async function createTeamGame(): Promise<
  LaunchedHunt & { owl: TestUser; fox: TestUser; owlsId: string }
> {
  const game = await createLaunchedHunt(server, { hunt: { teamMode: true } });
  const owl = await createPlayer(server, game.hunt, { teamName: "Owls" });
  const fox = await createPlayer(server, game.hunt, { teamName: "Foxes" });
  return { ...game, owl, fox, owlsId: (await getProgress(owl, game.hunt)).competitorId };
}

describe("an announcement", () => {
  test("is kept in each player's inbox", async () => {
    const game = await createTeamGame();
    await sendAction(game, "announcements", { text: "Meet at the fountain" });
    expect((await getInbox(game.fox)).items).toMatchObject([
      { kind: "announcement", text: "Meet at the fountain" },
    ]);
  });

  test("is listed for someone who joins later", async () => {
    const game = await createLaunchedHunt(server);
    await sendAction(game, "announcements", { text: "Welcome" });
    expect(await listTexts(await createPlayer(server, game.hunt), game.hunt)).toEqual(["Welcome"]);
  });

  test("is sent once when its clientId is repeated concurrently", async () => {
    const game = await createTeamGame();
    const fields = { clientId: randomUUID(), text: "Welcome" };
    await Promise.all([1, 2, 3].map(() => sendAction(game, "announcements", fields)));
    expect(await listNotificationKinds(game.fox)).toEqual(["announcement"]);
  });

  test("is paginated from the newest", async () => {
    const game = await createLaunchedHunt(server);
    for (const text of ["First", "Second"]) await sendAction(game, "announcements", { text });
    const { nextCursor } = await getAnnouncements(game.organizer, game.hunt, "?limit=1");
    const { items } = await getAnnouncements(game.organizer, game.hunt, `?cursor=${nextCursor}`);
    expect(items).toMatchObject([{ text: "First" }]);
  });

  test("is refused when blank", async () => {
    const response = await sendAction(await createLaunchedHunt(server), "announcements", {
      text: " ",
    });
    expect(getOutcome(response)).toBe("400 invalid_request");
  });
});

describe("an announcement to a team", () => {
  test("is listed for that team and the organizer only", async () => {
    const game = await createTeamGame();
    await sendAction(game, "announcements", { text: "Turn back", teamId: game.owlsId });
    const readers = [game.owl, game.organizer, game.fox];
    expect(await Promise.all(readers.map((reader) => listTexts(reader, game.hunt)))).toEqual([
      ["Turn back"],
      ["Turn back"],
      [],
    ]);
  });

  test("notifies that team only", async () => {
    const game = await createTeamGame();
    await sendAction(game, "announcements", { text: "Turn back", teamId: game.owlsId });
    expect(await Promise.all([game.owl, game.fox].map(listNotificationKinds))).toEqual([
      ["announcement"],
      [],
    ]);
  });

  test("is not pushed to another team", async () => {
    const game = await createTeamGame();
    const socket = await subscribeToHunt(game.fox, game.hunt);
    await sendAction(game, "announcements", { text: "Turn back", teamId: game.owlsId });
    await sendAction(game, "announcements", { text: "Hello all" });
    expect((await socket.waitForMessage("announcement")).announcement.text).toBe("Hello all");
  });

  test("is refused for a team of another hunt", async () => {
    const { owlsId: teamId } = await createTeamGame();
    const response = await sendAction(await createTeamGame(), "announcements", {
      text: "Hi",
      teamId,
    });
    expect(getOutcome(response)).toBe("404 not_found");
  });
});

describe("a schedule change", () => {
  test.each([
    ["delay-start", { minutes: 30 }, "10:30", "11:30"],
    ["delay-start", { minutes: 30, keepsEnd: true }, "10:30", "11:00"],
    ["extend", { minutes: 15 }, "10:00", "11:15"],
  ])("%s with %o schedules %s to %s", async (action, fields, startTime, endTime) => {
    const response = await sendAction(await createLaunchedHunt(server, UPCOMING), action, fields);
    expect(response.json()).toMatchObject({
      startsAt: `2030-06-01T${startTime}:00.000Z`,
      endsAt: `2030-06-01T${endTime}:00.000Z`,
    });
  });

  test("ends a hunt at the server's time", async () => {
    const response = await sendAction(await createLaunchedHunt(server), "end");
    expect(response.json()).toMatchObject({ endsAt: "2030-06-01T09:30:00.000Z" });
  });

  test("reopens an ended hunt from the server's time", async () => {
    const game = await createLaunchedHunt(server);
    server.clock.setTime("2030-06-01T12:00:00Z");
    const response = await sendAction(game, "extend", { minutes: 15 });
    expect(response.json()).toMatchObject({ endsAt: "2030-06-01T12:15:00.000Z" });
  });

  test("applies once when its clientId is repeated concurrently", async () => {
    const game = await createLaunchedHunt(server);
    const fields = { clientId: randomUUID(), minutes: 15 };
    const responses = await Promise.all([1, 2].map(() => sendAction(game, "extend", fields)));
    expect(responses.map((response) => response.json<HuntJson>().endsAt)).toEqual([
      "2030-06-01T11:15:00.000Z",
      "2030-06-01T11:15:00.000Z",
    ]);
  });

  test("accepts a retry of End now after the end", async () => {
    const game = await createLaunchedHunt(server);
    const fields = { clientId: randomUUID() };
    await sendAction(game, "end", fields);
    expect(getOutcome(await sendAction(game, "end", fields))).toBe("200");
  });

  test("is announced with its own time, whatever changes later", async () => {
    const game = await createLaunchedHunt(server, UPCOMING);
    const player = await createPlayer(server, game.hunt);
    await sendAction(game, "delay-start", { minutes: 30, text: "Rain" });
    server.clock.setTime("2030-06-01T09:31:00Z");
    await sendAction(game, "delay-start", { minutes: 10 });
    expect((await getInbox(player)).items).toMatchObject([
      { kind: "start_delayed", announcedTime: "2030-06-01T10:40:00.000Z", text: null },
      { kind: "start_delayed", announcedTime: "2030-06-01T10:30:00.000Z", text: "Rain" },
    ]);
  });

  test("is audited", async () => {
    const game = await createLaunchedHunt(server);
    await sendAction(game, "extend", { minutes: 15, text: "Rain" });
    const path = `/hunts/${game.hunt.id}/audit-log`;
    const { items } = await game.organizer.fetchJson<JsonPage<typeof AuditEntry>>("GET", path);
    expect(items).toMatchObject([
      { action: "hunt_extended", actorName: "Olga", detail: "15", reason: "Rain" },
    ]);
  });

  test.each([
    ["delay-start", { minutes: 5 }, {}, "409 hunt_already_started"],
    ["delay-start", { minutes: 60, keepsEnd: true }, UPCOMING, "422 invalid_time_window"],
    ["extend", { minutes: 0 }, {}, "400 invalid_request"],
    ["end", {}, UPCOMING, "409 hunt_not_started"],
  ])("%s with %o on %o gives %s", async (action, fields, huntFields, expectedOutcome) => {
    const game = await createLaunchedHunt(server, huntFields);
    expect(getOutcome(await sendAction(game, action, fields))).toBe(expectedOutcome);
  });

  test("holds what a phone completes after End now", async () => {
    const game = await createLaunchedHunt(server);
    const player = await createPlayer(server, game.hunt);
    await sendAction(game, "end");
    server.clock.setTime("2030-06-01T09:40:00Z");
    expect(getOutcome(await sendCompletion(player, game.task))).toBe("409 completion_held");
  });
});

describe("after 60 announcements at 09:30", () => {
  async function createGameAtLimit(): Promise<LaunchedHunt> {
    const game = await createLaunchedHunt(server);
    await server.context.database.execute(sql`
      INSERT INTO announcements (hunt_id, client_id, kind, text, created_at)
      SELECT ${game.hunt.id}, gen_random_uuid(), 'announcement', 'Hi', ${START_TIME}
      FROM generate_series(1, 59)`);
    expect(getOutcome(await sendAction(game, "announcements", { text: "Hi" }))).toBe("201");
    return game;
  }

  test.each([
    ["announcements", "09:39:59", { text: "Hi" }, "429 announcement_rate_limited"],
    ["extend", "09:39:59", { minutes: 5 }, "429 announcement_rate_limited"],
    ["end", "09:39:59", {}, "200"],
    ["announcements", "09:40:00", { text: "Hi" }, "201"],
  ])("posting to %s at %s with %j gives %s", async (action, time, fields, expectedOutcome) => {
    const game = await createGameAtLimit();
    server.clock.setTime(`2030-06-01T${time}Z`);
    expect(getOutcome(await sendAction(game, action, fields))).toBe(expectedOutcome);
  });

  test("a refusal states the remaining seconds", async () => {
    const game = await createGameAtLimit();
    server.clock.setTime("2030-06-01T09:38:00Z");
    const { headers } = await sendAction(game, "announcements", { text: "Hi" });
    expect(headers["retry-after"]).toBe("120");
  });
});

describe("access by owner, co-organizer, player and non-member", () => {
  test("only members list announcements", async () => {
    const outcomes = await getOutcomesByRole(
      () => createLaunchedHunt(server),
      (user, { hunt }) => user.sendRequest("GET", `/hunts/${hunt.id}/announcements`),
    );
    expect(outcomes).toEqual(["200", "200", "200", "404 not_found"]);
  });

  test.each([
    ["announcements", { text: "Hi" }, {}, "201"],
    ["delay-start", { minutes: 5 }, UPCOMING, "200"],
    ["extend", { minutes: 5 }, {}, "200"],
    ["end", {}, {}, "200"],
  ])("only organizers post to %s", async (action, fields, huntFields, status) => {
    const outcomes = await getOutcomesByRole(
      () => createLaunchedHunt(server, huntFields),
      (user, game) => sendAction({ ...game, organizer: user }, action, fields),
    );
    expect(outcomes).toEqual([status, status, "403 forbidden", "404 not_found"]);
  });
});
