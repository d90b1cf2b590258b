import type { Page } from "@playwright/test";

import { createHunt, createReward, createTask } from "../../dev/api/hunts";
import { completeTask, joinHunt } from "../../dev/api/play";
import { getButton, getField, startTask } from "./support/editor";
import {
  enterAnswer,
  expect,
  getProgress,
  playTask,
  pressButton,
  setOffline,
  test,
  waitUntilCached,
} from "./support/play";

const CHOICE_TASK = { points: 90, choices: ["Big Ben", "Eiffel Tower", "Louvre", "Rialto"] };

async function submitChoice(phone: Page, name: string): Promise<void> {
  await phone.getByRole("radio", { name }).click();
  await pressButton(phone, "Submit");
}

test("a task built in the editor with every extra is played", async ({
  createGame,
  openPhone,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { first: { points: 10 } } });
  const editor = await openPhone({ user: game.organizer, path: `/editor/${game.hunt.id}/tasks` });
  await startTask(editor, "Question", "The cellar");
  await getField(editor, "Question").fill("What is kept here?");
  await editor.getByRole("radio", { name: "Multiple choice" }).click();
  await getField(editor, "Choice 1").fill("Wine");
  await getField(editor, "Choice 2").fill("Coal");
  await editor.getByRole("checkbox", { name: "Choice 1 is correct" }).click();
  await pressButton(editor, "Add an image");
  await expect(getButton(editor, "Change image")).toBeVisible();
  await pressButton(editor, "Add a hint");
  await getField(editor, "Hint").fill("It comes in barrels");
  await getField(editor, "Hint cost").fill("30");
  await pressButton(editor, "Add a reveal");
  await getField(editor, "Revealed on completion").fill("The oldest bottle is from 1815.");
  await pressButton(editor, "Unlock after a task");
  await pressButton(editor, "Unlocks after");
  await pressButton(editor, "Name the landmark");
  await pressButton(editor, "Save task");
  await expect(editor.getByText("Unlocks after “Name the landmark”")).toBeVisible();

  const phone = await openHuntHome(game);
  await pressButton(phone, "Name the landmark");
  await enterAnswer(phone, "Eiffel Tower");
  await pressButton(phone, "Next task");
  await expect(getButton(phone, "View image full screen")).toBeVisible();
  await pressButton(phone, "Show hint · −30 points");
  await pressButton(phone, "Open hint");
  await expect(phone.getByText("It comes in barrels")).toBeVisible();
  await submitChoice(phone, "Wine");

  await expect(phone.getByText("The oldest bottle is from 1815.")).toBeVisible();
  expect((await getProgress(game.player, game.hunt)).score).toBe(80);
});

test("an information stop built in the editor is completed by reading", async ({
  createGame,
  openPhone,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { first: {} } });
  const editor = await openPhone({ user: game.organizer, path: `/editor/${game.hunt.id}/tasks` });
  await startTask(editor, "Information", "The old gate");
  await getField(editor, "Text to read").fill("It was built in 1420.");
  await pressButton(editor, "Save task");

  const phone = await openHuntHome(game);
  await pressButton(phone, "The old gate");
  await expect(phone.getByText("It was built in 1420.")).toBeVisible();
  await pressButton(phone, "Mark as read");

  await expect(phone.getByText("Now you know!")).toBeVisible();
});

test("a wrong choice lowers the award for a teammate too", async ({
  createGame,
  createUser,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { choice: CHOICE_TASK }, teamName: "Owls" });
  const teammate = await createUser();
  await joinHunt(teammate, game.hunt, "Owls");
  const [phone, teammatePhone] = [await openHuntHome(game), await openHuntHome(game, teammate)];
  await pressButton(phone, "Name the landmark");
  await pressButton(teammatePhone, "Name the landmark");

  await submitChoice(phone, "Louvre");

  await expect(teammatePhone.getByRole("radio", { name: "Louvre, wrong" })).toBeDisabled();
  await expect(teammatePhone.getByText("+60 points", { exact: true })).toBeVisible();
});

test("a team pays for a hint once", async ({ createGame, createUser, openHuntHome }) => {
  const tasks = { question: { hint: "Look up", hintCost: 30 } };
  const game = await createGame({ tasks, teamName: "Owls" });
  const teammate = await createUser();
  await joinHunt(teammate, game.hunt, "Owls");
  const [phone, teammatePhone] = [await openHuntHome(game), await openHuntHome(game, teammate)];
  await pressButton(phone, "Name the landmark");
  await pressButton(teammatePhone, "Name the landmark");

  await pressButton(phone, "Show hint · −30 points");
  await pressButton(phone, "Open hint");
  await expect(teammatePhone.getByText("Look up")).toBeVisible();
  await enterAnswer(teammatePhone, "Eiffel Tower");

  await expect(teammatePhone.getByText("That’s right!")).toBeVisible();
  expect((await getProgress(game.player, game.hunt)).score).toBe(70);
});

test("a teammate's completion unlocks a chained task live", async ({
  createGame,
  createUser,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { first: {} }, teamName: "Owls" });
  await createTask(game.organizer, game.hunt, {
    type: "gps",
    prerequisiteTaskId: game.tasks.first.id,
  });
  const teammate = await createUser();
  await joinHunt(teammate, game.hunt, "Owls");
  const phone = await openHuntHome(game);
  await pressButton(phone, "Hidden task");

  await completeTask(teammate, game.tasks.first);

  await expect(phone.getByRole("heading", { name: "Reach the square" })).toBeVisible();
});

test("a chained task stays locked offline and unlocks on reconnecting", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { first: {} } });
  await createTask(game.organizer, game.hunt, {
    type: "info",
    prerequisiteTaskId: game.tasks.first.id,
  });
  const phone = await openHuntHome(game);
  await setOffline(phone, true);

  await playTask(phone, game.tasks.first);
  await expect(getButton(phone, "Hidden task")).toContainText("Unlocking needs a connection");
  await setOffline(phone, false);

  await expect(getButton(phone, "About the square")).toBeVisible();
});

test("no banner covers the result that shows an earned reward", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { first: {} } });
  await createReward(game.organizer, game.hunt, { name: "Gelato", thresholdPoints: 50 });
  const phone = await openHuntHome(game);
  // The response is held until the notification has arrived.
  await phone.route("**/completions", async (route) => {
    const response = await route.fetch();
    await phone.waitForFunction(
      (key) => localStorage.getItem(key)?.includes('"handledIds":["'),
      `notifications:${game.player.session.user.id}`,
    );
    await route.fulfill({ response });
  });

  await pressButton(phone, "Name the landmark");
  await enterAnswer(phone, "Eiffel Tower");

  await expect(getButton(phone, "Reward earned: Gelato")).toBeVisible();
  expect(await phone.getByText("You earned a reward").count()).toBe(0);
});

test("a draft is played in a preview that stores nothing", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const first = await createTask(user, hunt, { ...CHOICE_TASK, hint: "Look up", hintCost: 10 });
  await createTask(user, hunt, { type: "gps", points: 25, prerequisiteTaskId: first.id });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });
  const writePaths = new Set<string>();
  phone.on("request", (request) => {
    if (request.method() !== "GET") writePaths.add(new URL(request.url()).pathname);
  });

  await pressButton(phone, "Preview as a player");
  await expect(getButton(phone, "Hidden task")).toBeVisible();
  await pressButton(phone, "Name the landmark");
  await pressButton(phone, "Show hint · −10 points");
  await pressButton(phone, "Open hint");
  await expect(phone.getByText("Look up")).toBeVisible();
  await submitChoice(phone, "Louvre");
  await expect(phone.getByText("+50 points", { exact: true })).toBeVisible();
  await submitChoice(phone, "Eiffel Tower");
  await pressButton(phone, "Next task");
  await pressButton(phone, "Pretend I’m there");
  await expect(phone.getByText("75 points in total")).toBeVisible();
  await pressButton(phone, "Back to tasks");
  await expect(phone.getByRole("radio", { name: "Done 2" })).toBeVisible();
  await pressButton(phone, "Exit preview");

  expect([...writePaths]).toEqual([`/api/v1/hunts/${hunt.id}/preview`]);
  await pressButton(phone, "Tasks");
  await waitUntilCached(phone, first.id);
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /completions|clientId/,
  );
});
