import { expect, test } from "vitest";

import { getInbox, listNotificationKinds } from "../support/notifications.js";
import { createHuntWithPhoto, postComment } from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { connectUser } from "../support/test-socket.js";

const server = await setUpTestServer();

const EMPTY_INBOX = { items: [], nextCursor: null, unreadCount: 0 };

test("a comment is pushed to the photo's author", async () => {
  const { ana, ben, photo } = await createHuntWithPhoto(server);
  const socket = await connectUser(ana);
  await postComment(ben, photo, "Great shot");
  expect((await socket.waitForMessage("notification")).notification).toMatchObject({
    kind: "photo_commented",
    photoId: photo.id,
    senderName: "Ben",
    text: "Great shot",
  });
});

test("the author's own comment notifies nobody", async () => {
  const { ana, ben, photo } = await createHuntWithPhoto(server);
  await postComment(ana, photo, "Thanks");
  expect([await getInbox(ana), await getInbox(ben)]).toEqual([EMPTY_INBOX, EMPTY_INBOX]);
});

test("a blocked user's comment is not in the inbox", async () => {
  const { ana, ben, photo } = await createHuntWithPhoto(server);
  await ana.fetchJson("PUT", `/me/blocks/${ben.id}`);
  await postComment(ben, photo, "Great shot");
  expect(await getInbox(ana)).toEqual(EMPTY_INBOX);
});

test("a hidden comment leaves the inbox live", async () => {
  const { organizer, ana, ben, photo } = await createHuntWithPhoto(server);
  const comment = await postComment(ben, photo, "Rude");
  const socket = await connectUser(ana);
  await organizer.fetchJson("PATCH", `/comments/${comment.id}`, { hidden: true });
  await socket.waitForMessage("inbox");
  expect(await getInbox(ana)).toEqual(EMPTY_INBOX);
});

test("a deleted comment leaves the inbox", async () => {
  const { ana, ben, photo } = await createHuntWithPhoto(server);
  const comment = await postComment(ben, photo, "Oops");
  await ben.fetchJson("DELETE", `/comments/${comment.id}`);
  expect(await getInbox(ana)).toEqual(EMPTY_INBOX);
});

test("the comments on a hidden photo leave the inbox", async () => {
  const { organizer, ana, ben, photo } = await createHuntWithPhoto(server);
  await postComment(ben, photo, "Great shot");
  await organizer.fetchJson("PATCH", `/photos/${photo.id}`, { hidden: true });
  expect(await getInbox(ana)).toEqual(EMPTY_INBOX);
});

test("a repeated report notifies the organizer once, and not the author", async () => {
  const { organizer, ana, ben, photo } = await createHuntWithPhoto(server);
  await ben.fetchJson("POST", `/photos/${photo.id}/reports`, { reason: "spam" });
  await ben.fetchJson("POST", `/photos/${photo.id}/reports`, { reason: "spam" });
  expect(await listNotificationKinds(organizer)).toEqual(["content_reported"]);
  expect(await listNotificationKinds(ana)).toEqual([]);
});
