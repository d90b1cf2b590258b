import type { Page } from "@playwright/test";

import {
  ALL_TASK_TYPES,
  enterAnswer,
  expect,
  getProgress,
  playTask,
  pressButton,
  setOffline,
  test,
  waitUntilCached,
} from "./support/play";

/** A reload also revokes every temporary file, as the system may between two starts. */
async function restartApp(phone: Page): Promise<void> {
  await phone.reload();
  await expect(phone.getByText("Offline", { exact: true })).toBeVisible();
}

test("all four task types are played offline after a restart and score on reconnecting", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: ALL_TASK_TYPES });
  const phone = await openHuntHome(game);
  await waitUntilCached(phone, game.tasks.gps.id);
  await waitUntilCached(phone, '"completions"');
  await setOffline(phone, true);
  await restartApp(phone);

  for (const task of Object.values(game.tasks)) await playTask(phone, task);
  await expect(phone.getByText("Waiting to upload")).toHaveCount(4);
  await expect(phone.getByText("+100 points pending")).toBeVisible();
  await setOffline(phone, false);

  await expect(phone.getByText(/^Done · /)).toHaveCount(4);
  expect((await getProgress(game.player, game.hunt)).score).toBe(100);
});

test("a photo queued offline uploads after a restart", async ({ createGame, openHuntHome }) => {
  const game = await createGame({ tasks: { photo: { type: "photo" } } });
  const phone = await openHuntHome(game);
  await setOffline(phone, true);
  await pressButton(phone, "Take a group photo");
  await pressButton(phone, "Choose from gallery");
  await pressButton(phone, "Submit");
  await pressButton(phone, "Back to tasks");
  await waitUntilCached(phone, game.tasks.photo.id);
  await waitUntilCached(phone, '"completions"');

  await restartApp(phone);
  await expect(phone.getByText("Waiting to upload")).toBeVisible();
  await setOffline(phone, false);

  await expect(phone.getByText("Done · +100")).toBeVisible();
  const { completions } = await getProgress(game.player, game.hunt);
  expect(completions).toMatchObject([{ photoId: expect.any(String) }]);
});

test("a photo completion whose response is lost is applied once", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { photo: { type: "photo" } } });
  const phone = await openHuntHome(game);
  await phone.route(
    "**/completions",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const retryResponse = phone.waitForResponse("**/completions");

  await playTask(phone, game.tasks.photo);
  await retryResponse;

  await expect(phone.getByText("Done · +100")).toBeVisible();
  await expect(phone.getByRole("button", { name: "1 upload queued" })).toBeHidden();
  expect(await getProgress(game.player, game.hunt)).toMatchObject({
    score: 100,
    completions: [{ pointsAwarded: 100 }],
  });
  const params = { path: { huntId: game.hunt.id } };
  const photos = await game.player.client.GET("/hunts/{huntId}/photos", { params });
  expect(photos.data?.items).toHaveLength(1);
});

test("the right one of several offline guesses scores", async ({ createGame, openHuntHome }) => {
  const phone = await openHuntHome(await createGame({ tasks: { question: {} } }));
  await setOffline(phone, true);
  await pressButton(phone, "Name the landmark");
  await enterAnswer(phone, "Big Ben");
  await pressButton(phone, "Add another guess");
  await enterAnswer(phone, "Eiffel Tower");
  await expect(phone.getByRole("heading", { name: "Answer saved" })).toBeVisible();

  await setOffline(phone, false);

  await expect(phone.getByRole("heading", { name: "That’s right!" })).toBeVisible();
});

test("a task whose offline guesses were all wrong says Try again", async ({
  createGame,
  openHuntHome,
}) => {
  const phone = await openHuntHome(await createGame({ tasks: { question: {} } }));
  await setOffline(phone, true);
  await pressButton(phone, "Name the landmark");
  await enterAnswer(phone, "Big Ben");
  await pressButton(phone, "Back to tasks");

  await setOffline(phone, false);

  await expect(phone.getByRole("button", { name: "Name the landmark" })).toContainText("Try again");
});
