import { expect, test } from "vitest";

import { createPlayer, type HuntJson } from "../support/fixtures.js";
import { createHuntWithPhoto, postComment, postPhoto } from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt, type TestSocket } from "../support/test-socket.js";
import type { TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

/** Subscribes with the stream closed and the photo `photoId`, if any, open. */
async function watchPhoto(
  user: TestUser,
  hunt: HuntJson,
  photoId: string | null,
): Promise<TestSocket> {
  const socket = await subscribeToHunt(user, hunt);
  socket.send({ type: "watchPhotos", isStreamOpen: false, photoId });
  await socket.waitForMessage("watchingPhotos");
  return socket;
}

test("a new photo is pushed with its data", async () => {
  const { hunt, task, ana, ben } = await createHuntWithPhoto(server);
  const socket = await subscribeToHunt(ana, hunt);
  const photo = await postPhoto(ben, task, "New");
  expect((await socket.waitForMessage("photo")).items).toEqual([photo]);
});

test("a client that watches nothing receives removals but no photos", async () => {
  const { hunt, task, ana, ben, photo } = await createHuntWithPhoto(server);
  const socket = await watchPhoto(ana, hunt, null);
  await postPhoto(ben, task);
  await ana.fetchJson("DELETE", `/photos/${photo.id}`);
  expect(await socket.waitForMessage("photo")).toMatchObject({ items: [], removedIds: [photo.id] });
});

test("a hidden photo is a removal for its author and a change for the organizer", async () => {
  const { hunt, organizer, ana, photo } = await createHuntWithPhoto(server);
  const anaSocket = await subscribeToHunt(ana, hunt);
  const organizerSocket = await subscribeToHunt(organizer, hunt);
  await organizer.fetchJson("PATCH", `/photos/${photo.id}`, { hidden: true });
  expect(await anaSocket.waitForMessage("photo")).toMatchObject({
    items: [],
    removedIds: [photo.id],
  });
  expect(await organizerSocket.waitForMessage("photo")).toMatchObject({
    items: [{ hidden: true }],
    removedIds: [],
  });
});

test("a like is pushed as each watcher sees it", async () => {
  const { hunt, ana, ben, photo } = await createHuntWithPhoto(server);
  const sockets = [await watchPhoto(ana, hunt, photo.id), await watchPhoto(ben, hunt, photo.id)];
  await ben.fetchJson("PUT", `/photos/${photo.id}/like`);
  expect(await Promise.all(sockets.map((socket) => socket.waitForMessage("photo")))).toMatchObject([
    { items: [{ likeCount: 1, isLiked: false }] },
    { items: [{ likeCount: 1, isLiked: true }] },
  ]);
});

test("a comment and the new count reach a client that has the photo open", async () => {
  const { hunt, ana, ben, photo } = await createHuntWithPhoto(server);
  const socket = await watchPhoto(ana, hunt, photo.id);
  const comment = await postComment(ben, photo, "Nice!");
  expect((await socket.waitForMessage("comment")).items).toEqual([comment]);
  expect((await socket.waitForMessage("photo")).items).toMatchObject([{ commentCount: 1 }]);
});

test("a client without the photo open receives only a comment's removal", async () => {
  const { hunt, organizer, ana, ben, photo } = await createHuntWithPhoto(server);
  const socket = await watchPhoto(ana, hunt, null);
  const comment = await postComment(ben, photo, "Rude");
  await organizer.fetchJson("PATCH", `/comments/${comment.id}`, { hidden: true });
  expect(await socket.waitForMessage("comment")).toMatchObject({
    items: [],
    removedIds: [comment.id],
  });
});

test("a comment on a hidden photo is not pushed to a player", async () => {
  const { hunt, organizer, ana, ben, photo } = await createHuntWithPhoto(server);
  const earlierComment = await postComment(ben, photo, "Earlier");
  const socket = await watchPhoto(ana, hunt, photo.id);
  await organizer.fetchJson("PATCH", `/photos/${photo.id}`, { hidden: true });
  await postComment(organizer, photo, "For organizers");
  await organizer.fetchJson("PATCH", `/comments/${earlierComment.id}`, { hidden: true });
  await socket.waitForMessage("comment", ({ removedIds }) => removedIds.length > 0);
  expect(JSON.stringify(socket.messages)).not.toContain("For organizers");
});

test("a blocked user's photo is not pushed to the blocker", async () => {
  const { hunt, task, ana, ben } = await createHuntWithPhoto(server);
  await ana.fetchJson("PUT", `/me/blocks/${ben.id}`);
  const socket = await subscribeToHunt(ana, hunt);
  await postPhoto(ben, task, "Blocked");
  await postPhoto(await createPlayer(server, hunt), task, "Visible");
  expect((await socket.waitForMessage("photo")).items).toMatchObject([{ caption: "Visible" }]);
});

test("a blocked user's comment is not pushed to the blocker", async () => {
  const { hunt, organizer, ana, ben, photo } = await createHuntWithPhoto(server);
  await ana.fetchJson("PUT", `/me/blocks/${ben.id}`);
  const socket = await watchPhoto(ana, hunt, photo.id);
  await postComment(ben, photo, "Blocked");
  await postComment(organizer, photo, "Visible");
  expect((await socket.waitForMessage("comment")).items).toMatchObject([{ body: "Visible" }]);
});

test("the organizer receives the number of open reports", async () => {
  const { hunt, organizer, ben, photo } = await createHuntWithPhoto(server);
  const socket = await subscribeToHunt(organizer, hunt);
  await ben.fetchJson("POST", `/photos/${photo.id}/reports`, { reason: "spam" });
  expect((await socket.waitForMessage("reports")).openCount).toBe(1);
});
