import { updateHunt } from "../../dev/api/hunts";
import { completeTask } from "../../dev/api/play";
import { expect, pressButton, test } from "./support/play";

test("an organizer's switches remove a player's tabs and rank at once", async ({
  createGame,
  openHuntHome,
  openPhone,
}) => {
  const game = await createGame({ tasks: { question: {} } });
  await completeTask(game.player, game.tasks.question);
  const phone = await openHuntHome(game);
  await expect(phone.getByText("points · 1st place")).toBeVisible();
  await phone.getByRole("tab", { name: "Photos" }).click();

  const editor = await openPhone({ user: game.organizer, path: `/hunts/${game.hunt.id}/tasks` });
  await pressButton(editor, "Dashboard");
  await pressButton(editor, "Edit hunt");
  await editor.getByRole("switch", { name: "Leaderboard" }).click();
  await editor.getByRole("switch", { name: "Photo stream" }).click();
  await pressButton(editor, "Save changes");

  await expect(phone.getByRole("tab")).toHaveText(["Tasks", "Rewards"]);
  await expect(phone.getByText("points", { exact: true })).toBeVisible();
});

test("switching the leaderboard on shows a player their rank", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ hunt: { hasLeaderboard: false }, tasks: { question: {} } });
  await completeTask(game.player, game.tasks.question);
  const phone = await openHuntHome(game);

  await updateHunt(game.organizer, game.hunt, { hasLeaderboard: true });

  await expect(phone.getByText("points · 1st place")).toBeVisible();
  await expect(phone.getByRole("tab", { name: "Leaderboard" })).toBeVisible();
});
