import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import {
  createHuntWithPhoto,
  getPhoto,
  listComments,
  postComment,
  postPhoto,
} from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();
const END_TIME = "2030-06-01T11:00:00Z";

test("comments page from the newest to the oldest, with their authors", async () => {
  const { ana, ben, photo } = await createHuntWithPhoto(server);
  await postComment(ben, photo, "Nice!");
  server.clock.setTime("2030-06-01T09:31:00Z");
  await postComment(ana, photo, "Thanks");
  const firstPage = await listComments(ben, photo, "?limit=1");
  const secondPage = await listComments(ben, photo, `?limit=1&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { body: "Thanks", author: { displayName: "Ana" } },
    { body: "Nice!", author: { displayName: "Ben" } },
  ]);
});

test("concurrent requests with one clientId add one comment", async () => {
  const { ben, photo } = await createHuntWithPhoto(server);
  const request = { clientId: randomUUID(), body: "Nice!" };
  await Promise.all(
    [1, 2, 3].map(() => ben.fetchJson("POST", `/photos/${photo.id}/comments`, request)),
  );
  expect((await getPhoto(ben, photo)).commentCount).toBe(1);
});

test("a clientId cannot be reused on another photo", async () => {
  const { task, ben, photo } = await createHuntWithPhoto(server);
  const { clientId } = await postComment(ben, await postPhoto(ben, task), "First");
  const request = { clientId, body: "Second" };
  const response = await ben.sendRequest("POST", `/photos/${photo.id}/comments`, request);
  expect(getOutcome(response)).toBe("400 invalid_request");
});

test.each([
  ["blank", "  ", "400 invalid_request"],
  ["500 emoji long", "😀".repeat(500), "201"],
  ["501 characters long", "a".repeat(501), "400 invalid_request"],
])("a body that is %s", async (_name, body, expectedOutcome) => {
  const { ben, photo } = await createHuntWithPhoto(server);
  const request = { clientId: randomUUID(), body };
  const response = await ben.sendRequest("POST", `/photos/${photo.id}/comments`, request);
  expect(getOutcome(response)).toBe(expectedOutcome);
});

test("a comment after the end is refused", async () => {
  const { ben, photo } = await createHuntWithPhoto(server);
  server.clock.setTime(END_TIME);
  const request = { clientId: randomUUID(), body: "Late" };
  const response = await ben.sendRequest("POST", `/photos/${photo.id}/comments`, request);
  expect(getOutcome(response)).toBe("409 hunt_ended");
});

test("a comment that is retried after the end returns the original", async () => {
  const { ben, photo } = await createHuntWithPhoto(server);
  const comment = await postComment(ben, photo, "Nice!");
  server.clock.setTime(END_TIME);
  const request = { clientId: comment.clientId, body: "Nice!" };
  expect(await ben.fetchJson("POST", `/photos/${photo.id}/comments`, request)).toEqual(comment);
});

test("a user's 31st comment within a minute is rate-limited", async () => {
  const { ben, photo } = await createHuntWithPhoto(server);
  await Promise.all(Array.from({ length: 30 }, () => postComment(ben, photo, "Again")));
  const request = { clientId: randomUUID(), body: "Again" };
  const response = await ben.sendRequest("POST", `/photos/${photo.id}/comments`, request);
  expect(getOutcome(response)).toBe("429 rate_limited");
});

test("a hidden comment is absent from its author's list and count", async () => {
  const { organizer, ben, photo } = await createHuntWithPhoto(server);
  const comment = await postComment(ben, photo, "Rude");
  await organizer.fetchJson("PATCH", `/comments/${comment.id}`, { hidden: true });
  expect((await listComments(ben, photo)).items).toEqual([]);
  expect((await getPhoto(ben, photo)).commentCount).toBe(0);
});

test("the organizer sees a hidden comment marked as hidden", async () => {
  const { organizer, ben, photo } = await createHuntWithPhoto(server);
  const comment = await postComment(ben, photo, "Rude");
  await organizer.fetchJson("PATCH", `/comments/${comment.id}`, { hidden: true });
  expect((await listComments(organizer, photo)).items).toMatchObject([{ hidden: true }]);
});

test("a player cannot hide a comment", async () => {
  const { ana, ben, photo } = await createHuntWithPhoto(server);
  const comment = await postComment(ben, photo, "Nice!");
  const response = await ana.sendRequest("PATCH", `/comments/${comment.id}`, { hidden: true });
  expect(getOutcome(response)).toBe("403 forbidden");
});

test("the author deletes their comment, even after the end", async () => {
  const { ben, photo } = await createHuntWithPhoto(server);
  const comment = await postComment(ben, photo, "Oops");
  server.clock.setTime(END_TIME);
  await ben.fetchJson("DELETE", `/comments/${comment.id}`);
  expect((await listComments(ben, photo)).items).toEqual([]);
});

test("nobody else can delete a comment", async () => {
  const { organizer, ana, ben, photo } = await createHuntWithPhoto(server);
  const comment = await postComment(ben, photo, "Nice!");
  const users = [organizer, ana, await createUser(server)];
  const responses = await Promise.all(
    users.map((user) => user.sendRequest("DELETE", `/comments/${comment.id}`)),
  );
  expect(responses.map(getOutcome)).toEqual(["403 forbidden", "403 forbidden", "404 not_found"]);
});
