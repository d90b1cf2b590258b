import { describe, expect, test } from "vitest";

import type { ReportPage } from "../../src/gateways/schemas/moderation.js";
import { createPlayer, type LaunchedHunt } from "../support/fixtures.js";
import {
  createHuntWithPhoto,
  getPhoto,
  listComments,
  listPhotos,
  postComment,
} from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome, type Json, type TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

function listReports(
  { organizer, hunt }: LaunchedHunt,
  query = "",
): Promise<Json<typeof ReportPage>> {
  return organizer.fetchJson("GET", `/hunts/${hunt.id}/reports${query}`);
}

async function sendReport(user: TestUser, contentPath: string, reason = "spam"): Promise<string> {
  return getOutcome(await user.sendRequest("POST", `${contentPath}/reports`, { reason }));
}

describe("reports", () => {
  test("the organizer pages through reported content, the longest waiting first", async () => {
    const fixture = await createHuntWithPhoto(server);
    const { ana, ben, photo } = fixture;
    const comment = await postComment(ben, photo, "Rude");
    await sendReport(ben, `/photos/${photo.id}`, "privacy");
    server.clock.setTime("2030-06-01T09:31:00Z");
    await sendReport(ana, `/comments/${comment.id}`, "harassment");
    const firstPage = await listReports(fixture, "?limit=1");
    const secondPage = await listReports(fixture, `?limit=1&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { commentId: null, author: { displayName: "Ana" }, reasons: ["privacy"] },
      { text: "Rude", author: { displayName: "Ben" }, reasons: ["harassment"] },
    ]);
  });

  test("several reports of one photo are one item that counts each reporter once", async () => {
    const fixture = await createHuntWithPhoto(server);
    const path = `/photos/${fixture.photo.id}`;
    await sendReport(fixture.ben, path);
    await sendReport(fixture.ben, path);
    await sendReport(await createPlayer(server, fixture.hunt), path, "privacy");
    expect(await listReports(fixture)).toMatchObject({
      items: [{ reportCount: 2, reasons: ["privacy", "spam"] }],
      openCount: 1,
    });
  });

  test("dismissing closes the report and keeps the photo", async () => {
    const fixture = await createHuntWithPhoto(server);
    await sendReport(fixture.ben, `/photos/${fixture.photo.id}`);
    const [report] = (await listReports(fixture)).items;
    await fixture.organizer.fetchJson("POST", `/reports/${report?.id}/dismiss`);
    expect(await listReports(fixture)).toMatchObject({ items: [], openCount: 0 });
    expect((await listPhotos(fixture.ben, fixture.hunt)).items).toHaveLength(1);
  });

  test.each(["photos", "comments"])("hiding %s closes their reports", async (resource) => {
    const fixture = await createHuntWithPhoto(server);
    const comment = await postComment(fixture.ana, fixture.photo, "Rude");
    const path = `/${resource}/${resource === "photos" ? fixture.photo.id : comment.id}`;
    expect(await sendReport(fixture.ben, path)).toBe("204");
    await fixture.organizer.fetchJson("PATCH", path, { hidden: true });
    expect((await listReports(fixture)).items).toEqual([]);
  });

  test("a player can neither list nor dismiss reports", async () => {
    const fixture = await createHuntWithPhoto(server);
    await sendReport(fixture.ben, `/photos/${fixture.photo.id}`);
    const [report] = (await listReports(fixture)).items;
    const responses = await Promise.all([
      fixture.ana.sendRequest("GET", `/hunts/${fixture.hunt.id}/reports`),
      fixture.ana.sendRequest("POST", `/reports/${report?.id}/dismiss`),
    ]);
    expect(responses.map(getOutcome)).toEqual(["403 forbidden", "403 forbidden"]);
  });

  test("authors cannot report themselves", async () => {
    const { ana, photo } = await createHuntWithPhoto(server);
    expect(await sendReport(ana, `/photos/${photo.id}`)).toBe("403 forbidden");
  });

  test("reporting works after the end", async () => {
    const { ben, photo } = await createHuntWithPhoto(server);
    server.clock.setTime("2030-06-02T11:00:00Z");
    expect(await sendReport(ben, `/photos/${photo.id}`)).toBe("204");
  });
});

describe("blocks", () => {
  test("a blocked user's photos leave only the blocker's stream", async () => {
    const { hunt, organizer, ana, ben } = await createHuntWithPhoto(server);
    await ben.fetchJson("PUT", `/me/blocks/${ana.id}`);
    expect((await listPhotos(ben, hunt)).items).toEqual([]);
    expect((await listPhotos(organizer, hunt)).items).toHaveLength(1);
  });

  test("a blocked user's comments leave the blocker's list and count", async () => {
    const { ana, ben, photo } = await createHuntWithPhoto(server);
    await postComment(ben, photo, "Rude");
    await ana.fetchJson("PUT", `/me/blocks/${ben.id}`);
    expect((await listComments(ana, photo)).items).toEqual([]);
    expect((await getPhoto(ana, photo)).commentCount).toBe(0);
  });

  test("a user who is blocked twice is listed once", async () => {
    const { ana, ben } = await createHuntWithPhoto(server);
    await ben.fetchJson("PUT", `/me/blocks/${ana.id}`);
    await ben.fetchJson("PUT", `/me/blocks/${ana.id}`);
    expect(await ben.fetchJson("GET", "/me/blocks")).toMatchObject({
      items: [{ id: ana.id, displayName: "Ana" }],
    });
  });

  test("unblocking brings the photos back", async () => {
    const { hunt, ana, ben } = await createHuntWithPhoto(server);
    await ben.fetchJson("PUT", `/me/blocks/${ana.id}`);
    await ben.fetchJson("DELETE", `/me/blocks/${ana.id}`);
    expect((await listPhotos(ben, hunt)).items).toHaveLength(1);
  });

  test("users cannot block themselves", async () => {
    const { ana } = await createHuntWithPhoto(server);
    const response = await ana.sendRequest("PUT", `/me/blocks/${ana.id}`);
    expect(getOutcome(response)).toBe("400 invalid_request");
  });

  test("a user who shares no hunt cannot be blocked", async () => {
    const [user, stranger] = [await createUser(server), await createUser(server)];
    const response = await user.sendRequest("PUT", `/me/blocks/${stranger.id}`);
    expect(getOutcome(response)).toBe("404 not_found");
  });
});
