import { createTask, getTimeInHours } from "../../dev/api/hunts";
import { joinHunt } from "../../dev/api/play";
import {
  ALL_TASK_TYPES,
  enterAnswer,
  expect,
  getProgress,
  playTask,
  pressButton,
  test,
} from "./support/play";

const MINUTE_MS = 60_000;

test("a phone whose clock is past the end counts down and scores by the server's time", async ({
  createGame,
  openPhone,
}) => {
  const game = await createGame({
    hunt: { endsAt: getTimeInHours(5 / 60) },
    tasks: { question: {} },
  });
  const phone = await openPhone({ user: game.player });
  await phone.clock.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await phone.reload();

  await pressButton(phone, game.hunt.title);
  await expect(phone.getByText(/^Ends in [2-4]:\d\d$/)).toBeVisible();
  await playTask(phone, game.tasks.question);

  await expect(phone.getByText("Done · +100")).toBeVisible();
});

test("two teammates complete all four task types and see each other's progress", async ({
  createGame,
  createUser,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: ALL_TASK_TYPES, teamName: "Night Owls" });
  const teammate = await createUser("Ana");
  await joinHunt(teammate, game.hunt, "Night Owls");
  const mayaPhone = await openHuntHome(game);
  const anaPhone = await openHuntHome(game, teammate);

  await playTask(mayaPhone, game.tasks.question);
  await playTask(anaPhone, game.tasks.photo);
  await playTask(mayaPhone, game.tasks.qr);
  await playTask(anaPhone, game.tasks.gps);

  await expect(mayaPhone.getByText(/^Done by Ana/)).toHaveCount(2);
  await expect(anaPhone.getByText(/^Done by Maya Chen/)).toHaveCount(2);
  await expect(mayaPhone.getByText("100", { exact: true })).toBeVisible();
  await expect(anaPhone.getByText("100", { exact: true })).toBeVisible();
});

test("a wrong answer can be corrected", async ({ createGame, openHuntHome }) => {
  const phone = await openHuntHome(await createGame({ tasks: { question: {} } }));
  await pressButton(phone, "Name the landmark");

  await enterAnswer(phone, "Big Ben");
  await expect(phone.getByText("Try again")).toBeVisible();
  await enterAnswer(phone, "Eiffel Tower");

  await expect(phone.getByText("You took the lead")).toBeVisible();
});

test("a typed secret completes a QR task without the camera", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { qr: { type: "qr", qrSecret: "K7M4QX2B" } } });
  const phone = await openHuntHome(game);
  await phone.evaluate(() => window.waypostDev.setPermission("camera", "blocked"));

  await pressButton(phone, "Find the hidden code");
  await phone.getByRole("textbox", { name: "Code" }).fill("k7m4 qx2b");
  await pressButton(phone, "Submit");

  await expect(phone.getByRole("heading", { name: "Code found!" })).toBeVisible();
  expect((await getProgress(game.player, game.hunt)).score).toBe(100);
});

test("a task that the organizer adds appears without a refresh", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { question: {} } });
  const phone = await openHuntHome(game);

  await createTask(game.organizer, game.hunt, { title: "Count the steps" });

  await expect(phone.getByRole("button", { name: "Count the steps" })).toBeVisible();
});

test("an open task says so when the organizer deletes it", async ({ createGame, openHuntHome }) => {
  const game = await createGame({ tasks: ALL_TASK_TYPES });
  const phone = await openHuntHome(game);
  await pressButton(phone, "Name the landmark");

  const params = { path: { taskId: game.tasks.question.id } };
  await game.organizer.client.DELETE("/tasks/{taskId}", { params });

  await expect(phone.getByText("This task was removed")).toBeVisible();
});
