import { randomUUID } from "node:crypto";

import type { Comment, Photo } from "../../src/gateways/schemas/photos.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  type HuntJson,
  type LaunchedHunt,
  type TaskJson,
} from "./fixtures.js";
import { uploadImage } from "./images.js";
import type { TestServer } from "./test-server.js";
import type { Json, JsonPage, TestUser } from "./test-user.js";

export type PhotoJson = Json<typeof Photo>;
export type CommentJson = Json<typeof Comment>;

export interface HuntWithPhoto extends LaunchedHunt {
  /** The photo's author. */
  ana: TestUser;
  ben: TestUser;
  photo: PhotoJson;
}

/** Completes a photo task, and returns the photo as its author sees it. */
export async function postPhoto(
  player: TestUser,
  task: TaskJson,
  caption?: string,
): Promise<PhotoJson> {
  const mediaKey = await uploadImage(player);
  const { completion } = await completeTask(player, task, { mediaKey, caption });
  return player.fetchJson("GET", `/photos/${completion.photoId}`);
}

/** Creates a running hunt with the players Ana and Ben, and Ana's photo "At the fountain". */
export async function createHuntWithPhoto(server: TestServer): Promise<HuntWithPhoto> {
  const launched = await createLaunchedHunt(server, { task: { type: "photo", title: "Fountain" } });
  const ana = await createPlayer(server, launched.hunt, { name: "Ana" });
  const ben = await createPlayer(server, launched.hunt, { name: "Ben" });
  return { ...launched, ana, ben, photo: await postPhoto(ana, launched.task, "At the fountain") };
}

export function postComment(user: TestUser, photo: PhotoJson, body: string): Promise<CommentJson> {
  return user.fetchJson("POST", `/photos/${photo.id}/comments`, { clientId: randomUUID(), body });
}

export function getPhoto(user: TestUser, photo: PhotoJson): Promise<PhotoJson> {
  return user.fetchJson("GET", `/photos/${photo.id}`);
}

export function listPhotos(
  user: TestUser,
  hunt: HuntJson,
  query = "",
): Promise<JsonPage<typeof Photo>> {
  return user.fetchJson("GET", `/hunts/${hunt.id}/photos${query}`);
}

export function listComments(
  user: TestUser,
  photo: PhotoJson,
  query = "",
): Promise<JsonPage<typeof Comment>> {
  return user.fetchJson("GET", `/photos/${photo.id}/comments${query}`);
}
