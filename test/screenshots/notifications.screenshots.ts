import type { Page } from "@playwright/test";

import { createLaunchedHunt, createReward, getTimeInHours, updateHunt } from "../../dev/api/hunts";
import { postComment } from "../../dev/api/comments";
import { joinHunt, submitPhoto } from "../../dev/api/play";
import { expect, test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture-screen";

const LONG_TITLE =
  "The Great Lisbon Old Town and Riverside Treasure Dash for Friends and Families 2";

function restartWithPermission(phone: Page, permission: "undetermined" | "blocked"): Promise<void> {
  return phone.evaluate((setting) => {
    window.waypostDev.setPermission("notifications", setting);
    window.waypostDev.restartApp();
  }, permission);
}

test("the empty inbox", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser("Maya Chen"), path: "/inbox" });

  await expect(phone.getByText("Nothing yet")).toBeVisible();
  await captureScreen(phone, "inbox-empty");
});

test("a banner, the badge and the inbox", async ({ createUser, openPhone }) => {
  const [organizer, maya, ben] = [
    await createUser(),
    await createUser("Maya Chen"),
    await createUser("Ben Okafor"),
  ];
  const { hunt, task } = await createLaunchedHunt(
    organizer,
    { startsAt: getTimeInHours(1) },
    { type: "photo" },
  );
  await Promise.all([joinHunt(maya, hunt), joinHunt(ben, hunt)]);
  await updateHunt(organizer, hunt, { startsAt: getTimeInHours(-1) });
  await createReward(organizer, hunt, { name: "Free gelato", thresholdPoints: 1 });
  const { completion } = await submitPhoto(maya, task);
  const ownHunt = await createLaunchedHunt(maya, { title: LONG_TITLE }, { type: "photo" });
  await Promise.all([joinHunt(ben, ownHunt.hunt), joinHunt(organizer, ownHunt.hunt)]);
  const reported = await submitPhoto(ben, ownHunt.task);
  await organizer.client.POST("/photos/{photoId}/reports", {
    params: { path: { photoId: reported.completion.photoId ?? "" } },
    body: { reason: "spam" },
  });
  await maya.client.POST("/notifications/read");
  const phone = await openPhone({ user: maya });
  await expect(phone.getByRole("button", { name: "Old Town Dash" })).toBeVisible();

  await postComment(ben, completion.photoId ?? "", "How did you get everyone up there?");
  await expect(phone.getByText("Ben Okafor commented on your photo")).toBeVisible();
  await captureScreen(phone, "notification-banner");

  await phone.getByRole("button", { name: "Open menu" }).click();
  await expect(phone.getByText("Ben Okafor commented on your photo")).toBeHidden();
  await captureScreen(phone, "inbox-drawer-item");

  await phone.getByRole("link", { name: "Inbox" }).click();
  await expect(phone.getByText("New report")).toBeVisible();
  await captureScreen(phone, "inbox");

  await phone.evaluate(() => window.waypostDev.setOffline(true));
  await expect(phone.getByText("Offline", { exact: true }).last()).toBeVisible();
  await captureScreen(phone, "inbox-offline");
});

test("the permission card on Hunt Home", async ({ createUser, openPhone }) => {
  const user = await createUser("Maya Chen");
  const { hunt } = await createLaunchedHunt(await createUser());
  await joinHunt(user, hunt);
  const phone = await openPhone({ user, path: `/hunts/${hunt.id}/tasks` });
  await restartWithPermission(phone, "undetermined");

  await expect(phone.getByRole("button", { name: "Notify me" })).toBeVisible();
  await captureScreen(phone, "notification-permission-card");
});

test("Settings with a denied permission", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser("Maya Chen"), path: "/settings" });
  await restartWithPermission(phone, "blocked");

  await expect(phone.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await captureScreen(phone, "notification-permission-denied");
});
