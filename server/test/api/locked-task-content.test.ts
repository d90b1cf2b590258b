import { expect, test } from "vitest";

import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createTask,
  type LaunchedHunt,
  type TaskJson,
} from "../support/fixtures.js";
import { getPhoto, listPhotos, type PhotoJson, postPhoto } from "../support/photos.js";
import { setUpTestServer } from "../support/test-server.js";
import { subscribeToHunt } from "../support/test-socket.js";
import type { TestUser } from "../support/test-user.js";

const server = await setUpTestServer();

interface Chain extends LaunchedHunt {
  photoTask: TaskJson;
  /** Has unlocked `photoTask`. */
  ana: TestUser;
  /** Has not unlocked it. */
  ben: TestUser;
  photo: PhotoJson;
}

async function createChain(): Promise<Chain> {
  const launched = await createLaunchedHunt(server);
  const photoTask = await createTask(launched.organizer, launched.hunt, {
    type: "photo",
    title: "Secret title",
    instructions: "Secret instructions",
    hint: "Secret hint",
    revealText: "Secret reveal",
    prerequisiteTaskId: launched.task.id,
  });
  const ana = await createPlayer(server, launched.hunt, { name: "Ana" });
  const ben = await createPlayer(server, launched.hunt, { name: "Ben" });
  await completeTask(ana, launched.task);
  return { ...launched, photoTask, ana, ben, photo: await postPhoto(ana, photoTask) };
}

test("no response to a player holds the content of a task that only a rival has unlocked", async () => {
  const { hunt, ben, photo } = await createChain();
  const paths = [
    ...["", "/tasks", "/progress", "/leaderboard", "/rewards", "/photos"].map(
      (suffix) => `/hunts/${hunt.id}${suffix}`,
    ),
    `/photos/${photo.id}`,
    `/photos/${photo.id}/comments`,
    "/notifications",
  ];
  const responses = await Promise.all(paths.map((path) => ben.fetchJson("GET", path)));
  expect(JSON.stringify(responses)).not.toContain("Secret");
});

test("a pushed photo has no title for a player who has not unlocked its task", async () => {
  const { hunt, task, photoTask, ben } = await createChain();
  const cleo = await createPlayer(server, hunt, { name: "Cleo" });
  await completeTask(cleo, task);
  const socket = await subscribeToHunt(ben, hunt);
  await postPhoto(cleo, photoTask);
  await socket.waitForMessage("photo");
  expect(JSON.stringify(socket.messages)).not.toContain("Secret");
});

test("a photo shows its task's title once the player unlocks the task", async () => {
  const { hunt, task, ben } = await createChain();
  await completeTask(ben, task);
  expect((await listPhotos(ben, hunt)).items).toMatchObject([{ taskTitle: "Secret title" }]);
});

test("an organizer sees the title of a chained task on its photo", async () => {
  const { organizer, photo } = await createChain();
  expect((await getPhoto(organizer, photo)).taskTitle).toBe("Secret title");
});
