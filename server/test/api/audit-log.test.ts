import { expect, test } from "vitest";

import type { Report } from "../../src/gateways/schemas/moderation.js";
import type { AuditEntry } from "../../src/gateways/schemas/review.js";
import {
  createHunt,
  createLaunchedHunt,
  createReward,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { createHuntWithPhoto, postComment } from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { createUser, type Json, type JsonPage } from "../support/test-user.js";

const server = await setUpTestServer();

/** Returns the entries in the order in which they were recorded. */
async function listEntries({
  organizer,
  hunt,
}: Omit<LaunchedHunt, "task">): Promise<Json<typeof AuditEntry>[]> {
  const path = `/hunts/${hunt.id}/audit-log`;
  return (await organizer.fetchJson<JsonPage<typeof AuditEntry>>("GET", path)).items.toReversed();
}

test("records each change of a photo's visibility once", async () => {
  const game = await createHuntWithPhoto(server);
  for (const hidden of [true, true, false]) {
    await game.organizer.fetchJson("PATCH", `/photos/${game.photo.id}`, { hidden });
  }
  expect(await listEntries(game)).toMatchObject([
    { action: "photo_hidden", actorName: "Olga", playerName: "Ana" },
    { action: "photo_unhidden" },
  ]);
});

test("records each change of a comment's visibility once", async () => {
  const game = await createHuntWithPhoto(server);
  const comment = await postComment(game.ben, game.photo, "Boo");
  for (const hidden of [true, true, false]) {
    await game.organizer.fetchJson("PATCH", `/comments/${comment.id}`, { hidden });
  }
  expect(await listEntries(game)).toMatchObject([
    { action: "comment_hidden" },
    { action: "comment_unhidden" },
  ]);
});

test("records a dismissed report once", async () => {
  const game = await createHuntWithPhoto(server);
  await game.ben.fetchJson("POST", `/photos/${game.photo.id}/reports`, { reason: "spam" });
  const { items } = await game.organizer.fetchJson<JsonPage<typeof Report>>(
    "GET",
    `/hunts/${game.hunt.id}/reports`,
  );
  const path = `/reports/${items[0]?.id ?? ""}/dismiss`;
  await game.organizer.fetchJson("POST", path);
  await game.organizer.fetchJson("POST", path);
  expect(await listEntries(game)).toMatchObject([
    { action: "photo_report_dismissed", playerName: "Ana" },
  ]);
});

test("records an update of the winners", async () => {
  const game = await createLaunchedHunt(server);
  server.clock.setTime("2030-06-01T11:30:00Z");
  await game.organizer.fetchJson("POST", `/hunts/${game.hunt.id}/update-winners`);
  expect(await listEntries(game)).toMatchObject([{ action: "winners_updated" }]);
});

test("records changes to a launched hunt's rewards", async () => {
  const game = await createLaunchedHunt(server);
  const { id } = await createReward(game.organizer, game.hunt, { name: "Mug", topRank: 1 });
  await game.organizer.fetchJson("PATCH", `/rewards/${id}`, { topRank: 3 });
  await game.organizer.fetchJson("PATCH", `/rewards/${id}`, { topRank: null, thresholdPoints: 50 });
  await game.organizer.fetchJson("DELETE", `/rewards/${id}`);
  expect(await listEntries(game)).toMatchObject([
    { action: "reward_added", subject: "Mug" },
    { action: "reward_rank_changed", detail: "3" },
    { action: "reward_threshold_changed", detail: "50" },
    { action: "reward_deleted", subject: "Mug" },
  ]);
});

test("does not record changes to a draft's rewards", async () => {
  const organizer = await createUser(server);
  const hunt = await createHunt(organizer);
  await createReward(organizer, hunt, { topRank: 1 });
  expect(await listEntries({ organizer, hunt })).toEqual([]);
});
