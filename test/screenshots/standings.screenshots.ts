import type { Page } from "@playwright/test";

import { createLaunchedHunt } from "../../dev/api/hunts";
import { joinHunt } from "../../dev/api/play";
import type { DemoHunt, PlayerName } from "../../dev/demo/demo-hunt";
import { OLD_TOWN_HUNT } from "../../dev/demo/hunts/old-town";
import { GARDEN_HUNT, RIVERSIDE_HUNT } from "../../dev/demo/hunts/other-hunts";
import { createDemoUsers } from "../../dev/demo/seed";
import { getUser, seedHunt } from "../../dev/demo/seed-hunt";
import { test as baseTest, expect } from "../e2e/support/fixtures";
import { captureScreen } from "./capture-screen";

type OpenDemoHunt = (demoHunt: DemoHunt, name: PlayerName, screenPath: string) => Promise<Page>;

const test = baseTest.extend<{ openDemoHunt: OpenDemoHunt }>({
  openDemoHunt: ({ apiUrl, openPhone }, provide) =>
    provide(async (demoHunt, name, screenPath) => {
      const users = await createDemoUsers(apiUrl);
      const hunt = await seedHunt(getUser(users, "Maya Chen"), demoHunt, users);
      return openPhone({ user: getUser(users, name), path: `/hunts/${hunt.id}/${screenPath}` });
    }),
});

test("Join Hunt and the team picker", async ({ apiUrl, createUser, openPhone }) => {
  const users = await createDemoUsers(apiUrl);
  const hunt = await seedHunt(await createUser(), OLD_TOWN_HUNT, users);
  await getUser(users, "Sofia Costa").client.PATCH("/hunts/{huntId}/team", {
    params: { path: { huntId: hunt.id } },
    body: { isClosed: true },
  });
  const phone = await openPhone({ user: await createUser("Noor Aziz") });

  await phone.getByRole("button", { name: "Join Hunt" }).click();
  await phone.getByLabel("Hunt code").fill("K7M4");
  await captureScreen(phone, "join-code");

  await phone.getByLabel("Hunt code").fill("K7M4QU");
  await expect(phone.getByText("No hunt has this code.")).toBeVisible();
  await captureScreen(phone, "join-error");

  await phone.getByLabel("Hunt code").fill(hunt.joinCode ?? "");
  await expect(phone.getByLabel("Your name")).toBeVisible();
  await captureScreen(phone, "join-preview");

  await phone.getByRole("button", { name: "Choose a team" }).click();
  await phone.getByRole("radio", { name: "Night Owls" }).click();
  await captureScreen(phone, "join-team");

  await phone.getByLabel("Find or name a team").fill("Tra");
  await expect(phone.getByRole("radio")).toHaveCount(3);
  await captureScreen(phone, "join-team-create");
});

test("a team hunt's leaderboard, rewards and team", async ({ openDemoHunt }) => {
  const phone = await openDemoHunt(OLD_TOWN_HUNT, "Ana Ribeiro", "leaderboard");
  await expect(phone.getByText("Live · 10 teams")).toBeVisible();
  await captureScreen(phone, "leaderboard");

  await phone.getByRole("button", { name: "Your team" }).click();
  await expect(phone.getByText("Maya Chen").last()).toBeVisible();
  await captureScreen(phone, "team");

  await phone.getByRole("button", { name: "Back" }).click();
  await phone.getByRole("tab", { name: "Rewards" }).click();
  await expect(phone.getByText("70 points to go")).toBeVisible();
  await captureScreen(phone, "rewards");

  await phone.getByRole("button", { name: "Team shirt" }).click();
  await captureScreen(phone, "reward-locked");
});

test("a pinned own row, online and offline", async ({ openDemoHunt }) => {
  const phone = await openDemoHunt(OLD_TOWN_HUNT, "Omar Haddad", "leaderboard");
  await expect(phone.getByText("Live · 10 teams")).toBeVisible();
  await captureScreen(phone, "leaderboard-pinned");

  await phone.evaluate(() => window.waypostDev.setOffline(true));
  await expect(phone.getByText("Saved copy · 10 teams")).toBeVisible();
  await captureScreen(phone, "leaderboard-offline");
});

test("a solo leaderboard before the player has scored", async ({ openDemoHunt }) => {
  const phone = await openDemoHunt(GARDEN_HUNT, "Sam Okafor", "leaderboard");
  await expect(phone.getByText("You · Not ranked yet")).toBeVisible();
  await captureScreen(phone, "leaderboard-unranked");
});

test("the results of an ended hunt", async ({ openDemoHunt }) => {
  const phone = await openDemoHunt(RIVERSIDE_HUNT, "Ana Ribeiro", "leaderboard");
  await expect(phone.getByText("Provisional results · 5 players")).toBeVisible();
  await captureScreen(phone, "leaderboard-ended");

  await phone.getByRole("tab", { name: "Rewards" }).click();
  await expect(phone.getByText("60 points short")).toBeVisible();
  await captureScreen(phone, "rewards-ended");

  await phone.getByRole("button", { name: "Podium medal" }).click();
  await captureScreen(phone, "reward-provisional");
});

test("an empty leaderboard and no rewards", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(await createUser());
  await joinHunt(user, hunt);
  const phone = await openPhone({ user, path: `/hunts/${hunt.id}/leaderboard` });
  await expect(phone.getByText("No points yet.")).toBeVisible();
  await captureScreen(phone, "leaderboard-empty");

  await phone.getByRole("tab", { name: "Rewards" }).click();
  await expect(phone.getByText("No rewards yet")).toBeVisible();
  await captureScreen(phone, "rewards-empty");
});
