import type { Page } from "@playwright/test";

import { createReward } from "../../../dev/api/hunts";
import { completeTask, joinHunt } from "../../../dev/api/play";
import { expect, playTask, pressButton, test } from "../support/play";

function openTab(phone: Page, name: string): Promise<void> {
  return phone.getByRole("tab", { name }).click();
}

function expectRow(phone: Page, name: string): Promise<void> {
  return expect(phone.getByRole("group", { name })).toBeVisible();
}

test("check 10: a completion on one phone reorders the leaderboard on another", async ({
  createGame,
  createUser,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: { small: { title: "Small", points: 10 }, large: {} } });
  const rival = await createUser("Leo Martin");
  await joinHunt(rival, game.hunt);
  await completeTask(rival, game.tasks.small);
  const rivalPhone = await openHuntHome(game, rival);
  await openTab(rivalPhone, "Leaderboard");
  await expectRow(rivalPhone, "1st, Leo Martin, 10 points");

  await playTask(await openHuntHome(game), game.tasks.large);

  await expectRow(rivalPhone, "1st, Maya Chen, 100 points");
  await expectRow(rivalPhone, "2nd, Leo Martin, 10 points");
});

test("check 12: reaching a reward's threshold moves it to earned", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({
    tasks: { first: { title: "First", points: 90 }, second: { points: 10 } },
  });
  await createReward(game.organizer, game.hunt, { name: "Free coffee", thresholdPoints: 100 });
  await completeTask(game.player, game.tasks.first);
  const phone = await openHuntHome(game);
  await openTab(phone, "Rewards");
  await expect(phone.getByRole("button", { name: "Free coffee, 10 points to go" })).toBeVisible();

  await openTab(phone, "Tasks");
  await playTask(phone, game.tasks.second);
  await openTab(phone, "Rewards");

  await expect(phone.getByRole("button", { name: "Free coffee, Earned" })).toBeVisible();
  await expect(phone.getByRole("heading", { name: "Locked" })).toBeHidden();
});

test("two players join by code, answer, and each sees the leaderboard reorder", async ({
  createGame,
  createUser,
  openPhone,
}) => {
  const { hunt, tasks } = await createGame({
    tasks: { small: { title: "Small", points: 10 }, large: {} },
  });

  async function joinByCode(displayName: string): Promise<Page> {
    const phone = await openPhone({ user: await createUser() });
    await pressButton(phone, "Join Hunt");
    await phone.getByLabel("Hunt code").fill(hunt.joinCode);
    await phone.getByLabel("Your name").fill(displayName);
    await pressButton(phone, "Join this hunt");
    return phone;
  }
  const anaPhone = await joinByCode("Ana");
  const leoPhone = await joinByCode("Leo");

  await playTask(anaPhone, tasks.small);
  await openTab(anaPhone, "Leaderboard");
  await expectRow(anaPhone, "1st, Ana, 10 points");
  await playTask(leoPhone, tasks.large);
  await openTab(leoPhone, "Leaderboard");
  await expectRow(anaPhone, "1st, Leo, 100 points");

  await openTab(anaPhone, "Tasks");
  await playTask(anaPhone, tasks.large);
  await expectRow(leoPhone, "1st, Ana, 110 points");
});

test("an organizer watches the leaderboard without joining", async ({ createGame, openPhone }) => {
  const { organizer, player, hunt, tasks } = await createGame({ tasks: { question: {} } });
  const phone = await openPhone({ user: organizer, path: `/hunts/${hunt.id}/leaderboard` });
  await expect(phone.getByText("No points yet.")).toBeVisible();

  await completeTask(player, tasks.question);

  await expectRow(phone, "1st, Maya Chen, 100 points");
});
