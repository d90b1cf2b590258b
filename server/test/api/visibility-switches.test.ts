import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createPlayer } from "../support/fixtures.js";
import {
  createHuntWithPhoto,
  type HuntWithPhoto,
  listPhotos,
  postComment,
  postPhoto,
} from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt, type TestSocket } from "../support/test-socket.js";
import { getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();

type Switches = Partial<Record<"hasLeaderboard" | "hasPhotoStream", boolean>>;

async function setSwitches({ organizer, hunt }: HuntWithPhoto, switches: Switches): Promise<void> {
  await organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, switches);
}

async function createHuntWith(switches: Switches): Promise<HuntWithPhoto> {
  const game = await createHuntWithPhoto(server);
  await setSwitches(game, switches);
  return game;
}

/** Subscribes Ben, changes the switches, and waits until his socket has been told. */
async function switchWhileSubscribed(game: HuntWithPhoto, switches: Switches): Promise<TestSocket> {
  const socket = await subscribeToHunt(game.ben, game.hunt);
  await setSwitches(game, switches);
  await socket.waitForMessage("hunt");
  return socket;
}

/** Waits for a reply, which follows everything that the server has already sent to `socket`. */
async function countMessages(socket: TestSocket, type: string): Promise<number> {
  socket.send({ type: "ping" });
  await socket.waitForMessage("pong");
  return socket.messages.filter((message) => message.type === type).length;
}

describe("with the leaderboard off", () => {
  test.each([
    ["ana", 403],
    ["organizer", 200],
  ] as const)("its endpoint answers %s with %i", async (name, expectedStatus) => {
    const game = await createHuntWith({ hasLeaderboard: false });
    const response = await game[name].sendRequest("GET", `/hunts/${game.hunt.id}/leaderboard`);
    expect(response.statusCode).toBe(expectedStatus);
  });

  test("a player who scores receives progress but no rank", async () => {
    const game = await createHuntWithPhoto(server);
    const socket = await switchWhileSubscribed(game, { hasLeaderboard: false });
    await postPhoto(game.ben, game.task);
    await socket.waitForMessage("progress");
    expect(await countMessages(socket, "leaderboard")).toBe(1);
  });

  test("switching it on sends a snapshot", async () => {
    const game = await createHuntWithPhoto(server);
    const socket = await switchWhileSubscribed(game, { hasLeaderboard: false });
    await postPhoto(game.ben, game.task);
    await setSwitches(game, { hasLeaderboard: true });
    expect(await socket.waitForMessage("leaderboard")).toMatchObject({
      isSnapshot: true,
      rankedCount: 2,
    });
  });

  test("a subscriber is not made to refetch", async () => {
    const game = await createHuntWithPhoto(server);
    const socket = await switchWhileSubscribed(game, { hasLeaderboard: false });
    expect(await countMessages(socket, "subscribed")).toBe(1);
  });
});

describe("with the photo stream off", () => {
  test.each([
    ["ana", 1],
    ["ben", 0],
    ["organizer", 1],
  ] as const)("%s lists %i of Ana's photos", async (name, expectedCount) => {
    const game = await createHuntWith({ hasPhotoStream: false });
    expect((await listPhotos(game[name], game.hunt)).items).toHaveLength(expectedCount);
  });

  test.each([
    ["ana", 200],
    ["ben", 404],
    ["organizer", 200],
  ] as const)("Ana's photo, comments and image answer %s with %i", async (name, status) => {
    const { photo, [name]: user } = await createHuntWith({ hasPhotoStream: false });
    const paths = [
      `/photos/${photo.id}`,
      `/photos/${photo.id}/comments`,
      `/media/${photo.storageKey}`,
    ];
    const responses = await Promise.all(paths.map((path) => user.sendRequest("GET", path)));
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([status, status, status]);
  });

  test("a player cannot like or comment on another player's photo", async () => {
    const { ben, photo } = await createHuntWith({ hasPhotoStream: false });
    const comment = { clientId: randomUUID(), body: "Nice" };
    const responses = [
      await ben.sendRequest("PUT", `/photos/${photo.id}/like`),
      await ben.sendRequest("POST", `/photos/${photo.id}/comments`, comment),
    ];
    expect(responses.map(getOutcome)).toEqual(["404 not_found", "404 not_found"]);
  });

  test("a player is pushed their own photo only", async () => {
    const game = await createHuntWithPhoto(server);
    const socket = await switchWhileSubscribed(game, { hasPhotoStream: false });
    await postPhoto(await createPlayer(server, game.hunt), game.task, "Other");
    await postPhoto(game.ben, game.task, "Own");
    expect((await socket.waitForMessage("photo")).items).toMatchObject([{ caption: "Own" }]);
  });

  test("a player who has another player's photo open is pushed no comments", async () => {
    const game = await createHuntWithPhoto(server);
    const sockets = [
      await switchWhileSubscribed(game, { hasPhotoStream: false }),
      await subscribeToHunt(game.ana, game.hunt),
    ] as const;
    for (const socket of sockets) {
      socket.send({ type: "watchPhotos", isStreamOpen: false, photoId: game.photo.id });
      await socket.waitForMessage("watchingPhotos");
    }
    const [benSocket, anaSocket] = sockets;
    await postComment(game.organizer, game.photo, "Lovely");
    await anaSocket.waitForMessage("comment");
    expect(await countMessages(benSocket, "comment")).toBe(0);
  });
});
