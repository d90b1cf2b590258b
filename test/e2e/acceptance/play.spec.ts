import { createLaunchedHunt, getTimeInHours } from "../../../dev/api/hunts";
import { completeTask, submitAnswer } from "../../../dev/api/play";
import {
  enterAnswer,
  expect,
  getProgress,
  playTask,
  pressButton,
  scanCode,
  setLocation,
  test,
} from "../support/play";

test("check 4: joining before the start shows locked tasks and a countdown", async ({
  createUser,
  openPhone,
}) => {
  const { hunt, task } = await createLaunchedHunt(await createUser(), {
    startsAt: getTimeInHours(2),
  });
  const phone = await openPhone({ user: await createUser() });

  await pressButton(phone, "Join Hunt");
  await phone.getByRole("textbox", { name: /code/i }).fill(hunt.joinCode);
  await pressButton(phone, "Join this hunt");

  await expect(phone.getByText(/^Starts in 1:5\d:\d\d$/)).toBeVisible();
  await expect(phone.getByRole("button", { name: task.title })).toContainText("Locked");
});

test("check 5: an answer with other case and spacing completes the task", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { question: { answers: ["Eiffel Tower"], points: 70 } } });
  const phone = await openHuntHome(game);

  await pressButton(phone, "Name the landmark");
  await enterAnswer(phone, " eiffel  tower");
  await expect(phone.getByRole("heading", { name: "That’s right!" })).toBeVisible();
  await pressButton(phone, "Back to tasks");

  await expect(phone.getByRole("button", { name: "Name the landmark" })).toContainText("Done");
  await expect(phone.getByText("70", { exact: true })).toBeVisible();
});

test("check 6: submitting a completed task again awards no points", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { question: { points: 70 } } });
  const phone = await openHuntHome(game);
  await playTask(phone, game.tasks.question);

  await submitAnswer(game.player, game.tasks.question, "Eiffel Tower");
  await pressButton(phone, "Name the landmark");

  await expect(phone.getByText("You earned 70 points.")).toBeVisible();
  await expect(phone.getByRole("button", { name: "Submit" })).toBeHidden();
  expect((await getProgress(game.player, game.hunt)).score).toBe(70);
});

test("check 7: Check In is disabled at 300 m and succeeds inside the radius", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { gps: { type: "gps", lat: 0, lng: 0, radiusM: 50 } } });
  const phone = await openHuntHome(game);
  await setLocation(phone, { lat: 0.0027, lng: 0 });

  await pressButton(phone, "Reach the square");
  await expect(phone.getByText("300 m", { exact: true })).toBeVisible();
  await expect(phone.getByRole("button", { name: "Check In" })).toBeDisabled();
  await setLocation(phone, { lat: 0.0002, lng: 0 });
  await pressButton(phone, "Check In");

  await expect(phone.getByRole("heading", { name: "You made it!" })).toBeVisible();
  expect((await getProgress(game.player, game.hunt)).score).toBe(100);
});

test("check 8: another task's QR code shows the mismatch and keeps the score", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({
    tasks: {
      question: { points: 10 },
      door: { type: "qr", title: "Blue door" },
      gate: { type: "qr", title: "Iron gate" },
    },
  });
  await completeTask(game.player, game.tasks.question);
  const phone = await openHuntHome(game);

  await pressButton(phone, "Blue door");
  await scanCode(phone, game.tasks.gate.qrPayload);

  await expect(phone.getByText("This code belongs to another task or hunt.")).toBeVisible();
  expect((await getProgress(game.player, game.hunt)).score).toBe(10);
});
