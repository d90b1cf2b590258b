import { describe, expect, test } from "vitest";

import { createLaunchedHunt, createPlayer, getProgress } from "../support/fixtures.js";
import { listMediaFiles } from "../support/images.js";
import { createHuntWithPhoto, getPhoto, listPhotos, postPhoto } from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();
const END_TIME = "2030-06-01T11:00:00Z";

describe("the photo stream", () => {
  test("lists a photo with its author, task, size and counts", async () => {
    const { hunt, ben } = await createHuntWithPhoto(server);
    expect((await listPhotos(ben, hunt)).items).toMatchObject([
      {
        author: { displayName: "Ana" },
        taskTitle: "Fountain",
        caption: "At the fountain",
        width: 64,
        height: 48,
        likeCount: 0,
        commentCount: 0,
        isLiked: false,
        hidden: false,
      },
    ]);
  });

  test("names the author's team", async () => {
    const fields = { hunt: { teamMode: true }, task: { type: "photo" as const } };
    const { hunt, task } = await createLaunchedHunt(server, fields);
    const player = await createPlayer(server, hunt, { teamName: "Foxes" });
    expect((await postPhoto(player, task)).teamName).toBe("Foxes");
  });

  test("pages from the newest photo to the oldest", async () => {
    const { hunt, task, ben } = await createHuntWithPhoto(server);
    server.clock.setTime("2030-06-01T09:31:00Z");
    await postPhoto(ben, task, "Later");
    const firstPage = await listPhotos(ben, hunt, "?limit=1");
    const secondPage = await listPhotos(ben, hunt, `?limit=1&cursor=${firstPage.nextCursor}`);
    expect(firstPage.items).toMatchObject([{ caption: "Later" }]);
    expect(secondPage).toMatchObject({ items: [{ caption: "At the fountain" }], nextCursor: null });
  });

  test("lists only the caller's photos in the scope own", async () => {
    const { hunt, task, ben } = await createHuntWithPhoto(server);
    await postPhoto(ben, task, "Mine");
    expect((await listPhotos(ben, hunt, "?scope=own")).items).toMatchObject([{ caption: "Mine" }]);
  });

  test("has no own photos for an organizer who does not play", async () => {
    const { hunt, organizer } = await createHuntWithPhoto(server);
    expect((await listPhotos(organizer, hunt, "?scope=own")).items).toEqual([]);
  });

  test("does not exist for a non-member", async () => {
    const { hunt, photo } = await createHuntWithPhoto(server);
    const outsider = await createUser(server);
    const responses = await Promise.all([
      outsider.sendRequest("GET", `/hunts/${hunt.id}/photos`),
      outsider.sendRequest("GET", `/photos/${photo.id}`),
      outsider.sendRequest("PUT", `/photos/${photo.id}/like`),
      outsider.sendRequest("GET", `/photos/${photo.id}/comments`),
      outsider.sendRequest("POST", `/photos/${photo.id}/reports`, { reason: "spam" }),
    ]);
    expect(new Set(responses.map(getOutcome))).toEqual(new Set(["404 not_found"]));
  });
});

describe("hiding a photo", () => {
  test("removes it from its author's list, detail and media URL", async () => {
    const { hunt, organizer, ana, photo } = await createHuntWithPhoto(server);
    await organizer.fetchJson("PATCH", `/photos/${photo.id}`, { hidden: true });
    expect((await listPhotos(ana, hunt, "?scope=own")).items).toEqual([]);
    expect(getOutcome(await ana.sendRequest("GET", `/photos/${photo.id}`))).toBe("404 not_found");
    expect(getOutcome(await ana.sendRequest("GET", `/media/${photo.storageKey}`))).toBe(
      "404 media_not_found",
    );
  });

  test("keeps it in the organizer's list, marked as hidden", async () => {
    const { hunt, organizer, photo } = await createHuntWithPhoto(server);
    await organizer.fetchJson("PATCH", `/photos/${photo.id}`, { hidden: true });
    expect((await listPhotos(organizer, hunt)).items).toMatchObject([{ hidden: true }]);
  });

  test("can be undone", async () => {
    const { hunt, organizer, ben, photo } = await createHuntWithPhoto(server);
    await organizer.fetchJson("PATCH", `/photos/${photo.id}`, { hidden: true });
    await organizer.fetchJson("PATCH", `/photos/${photo.id}`, { hidden: false });
    expect((await listPhotos(ben, hunt)).items).toMatchObject([{ id: photo.id }]);
  });

  test("is forbidden to a player", async () => {
    const { ana, photo } = await createHuntWithPhoto(server);
    const response = await ana.sendRequest("PATCH", `/photos/${photo.id}`, { hidden: true });
    expect(getOutcome(response)).toBe("403 forbidden");
  });
});

describe("deleting a photo", () => {
  test("removes it and its files", async () => {
    const { hunt, ana, photo } = await createHuntWithPhoto(server);
    await ana.fetchJson("DELETE", `/photos/${photo.id}`);
    expect((await listPhotos(ana, hunt)).items).toEqual([]);
    expect(await listMediaFiles(server, photo.storageKey)).toEqual([]);
  });

  test("keeps its points", async () => {
    const { hunt, ana, photo } = await createHuntWithPhoto(server);
    await ana.fetchJson("DELETE", `/photos/${photo.id}`);
    expect((await getProgress(ana, hunt)).score).toBe(100);
  });

  test("works after the end", async () => {
    const { ana, photo } = await createHuntWithPhoto(server);
    server.clock.setTime(END_TIME);
    expect(getOutcome(await ana.sendRequest("DELETE", `/photos/${photo.id}`))).toBe("204");
  });

  test.each(["ben", "organizer"] as const)("is forbidden to %s", async (role) => {
    const fixture = await createHuntWithPhoto(server);
    const response = await fixture[role].sendRequest("DELETE", `/photos/${fixture.photo.id}`);
    expect(getOutcome(response)).toBe("403 forbidden");
  });
});

describe("likes", () => {
  test("a like and an unlike move the count up and back", async () => {
    const { ben, photo } = await createHuntWithPhoto(server);
    const path = `/photos/${photo.id}/like`;
    expect(await ben.fetchJson("PUT", path)).toEqual({ isLiked: true, likeCount: 1 });
    expect(await ben.fetchJson("DELETE", path)).toEqual({ isLiked: false, likeCount: 0 });
  });

  test("only the user who liked a photo sees it as liked", async () => {
    const { ana, ben, photo } = await createHuntWithPhoto(server);
    await ben.fetchJson("PUT", `/photos/${photo.id}/like`);
    expect(await getPhoto(ben, photo)).toMatchObject({ isLiked: true, likeCount: 1 });
    expect(await getPhoto(ana, photo)).toMatchObject({ isLiked: false, likeCount: 1 });
  });

  test("concurrent and repeated likes count once per user", async () => {
    const { organizer, ana, ben, photo } = await createHuntWithPhoto(server);
    const users = [organizer, ana, ben].flatMap((user) => [user, user, user, user]);
    await Promise.all(users.map((user) => user.fetchJson("PUT", `/photos/${photo.id}/like`)));
    expect((await getPhoto(ana, photo)).likeCount).toBe(3);
  });

  test("unliking without a like leaves the count", async () => {
    const { ana, ben, photo } = await createHuntWithPhoto(server);
    await ana.fetchJson("PUT", `/photos/${photo.id}/like`);
    await ben.fetchJson("DELETE", `/photos/${photo.id}/like`);
    expect((await getPhoto(ana, photo)).likeCount).toBe(1);
  });

  test("a like after the end is refused and not counted", async () => {
    const { ben, photo } = await createHuntWithPhoto(server);
    server.clock.setTime(END_TIME);
    const response = await ben.sendRequest("PUT", `/photos/${photo.id}/like`);
    expect(getOutcome(response)).toBe("409 hunt_ended");
    expect((await getPhoto(ben, photo)).likeCount).toBe(0);
  });

  test("a like that is retried after the end succeeds", async () => {
    const { ben, photo } = await createHuntWithPhoto(server);
    await ben.fetchJson("PUT", `/photos/${photo.id}/like`);
    server.clock.setTime(END_TIME);
    expect(getOutcome(await ben.sendRequest("PUT", `/photos/${photo.id}/like`))).toBe("200");
  });
});
