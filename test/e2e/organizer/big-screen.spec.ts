import type { Locator, Page } from "@playwright/test";

import { createLaunchedHunt } from "../../../dev/api/hunts";
import { joinHunt, submitPhoto } from "../../../dev/api/play";
import { openBigScreen, PROJECTOR_VIEWPORT } from "../support/big-screen";
import { expect, test } from "../support/fixtures";
import { createPhotoHunt, postPhoto, pressButton } from "../support/photo-hunt";

/** `page` is the projector. */
function getSlide(page: Page, playerName: string): Locator {
  return page.getByRole("img", { name: `Photo by ${playerName}` });
}

test.beforeEach(({ page }) => page.setViewportSize(PROJECTOR_VIEWPORT));

test("the link that the organizer copies shows the hunt and its join code", async ({
  createUser,
  openPhone,
  page,
}) => {
  const { organizer, hunt } = await createPhotoHunt(createUser);
  const phone = await openPhone({ user: organizer, path: `/organizer/${hunt.id}` });
  await pressButton(phone, "Big screen");
  await pressButton(phone, "Create link");
  await pressButton(phone, "Copy link");

  await page.goto(await phone.evaluate(() => window.waypostDev.getState().clipboardText));

  await expect(page.getByRole("heading", { name: "Old Town Dash" })).toBeVisible();
  await expect(page.getByText(hunt.joinCode)).toBeVisible();
  await expect(page.getByRole("img", { name: "QR code to join" })).toBeVisible();
});

test("a new score appears on the leaderboard", async ({ createUser, page }) => {
  const photoHunt = await createPhotoHunt(createUser);
  await openBigScreen(page, photoHunt);

  await postPhoto(photoHunt.ben, photoHunt);

  await expect(page.getByRole("listitem")).toHaveText([/Ben\s*80\s*1st/]);
});

test("the slideshow moves from the newest photo to the next", async ({ createUser, page }) => {
  const photoHunt = await createPhotoHunt(createUser);
  await postPhoto(photoHunt.ana, photoHunt);
  await postPhoto(photoHunt.ben, photoHunt);
  await page.clock.install();
  await openBigScreen(page, photoHunt);
  await expect(getSlide(page, "Ben")).toBeVisible();

  await page.clock.fastForward(7000);

  await expect(getSlide(page, "Ana")).toBeVisible();
});

test("a photo that is hidden leaves the screen", async ({ createUser, page }) => {
  const photoHunt = await createPhotoHunt(createUser);
  const { photoId } = await postPhoto(photoHunt.ana, photoHunt);
  await openBigScreen(page, photoHunt);
  await expect(getSlide(page, "Ana")).toBeVisible();

  await photoHunt.organizer.client.PATCH("/photos/{photoId}", {
    params: { path: { photoId } },
    body: { hidden: true },
  });

  await expect(page.getByRole("figure")).toHaveCount(0);
});

test("photos pause while the connection is lost", async ({ createUser, page }) => {
  const photoHunt = await createPhotoHunt(createUser);
  await postPhoto(photoHunt.ana, photoHunt);
  await openBigScreen(page, photoHunt);
  await expect(getSlide(page, "Ana")).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText("Reconnecting…")).toBeVisible();
  await expect(page.getByRole("figure")).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(getSlide(page, "Ana")).toBeVisible();
});

for (const teamName of ["=1+1", "../x", "<b>x</b>"]) {
  test(`the team name ${teamName} stays text`, async ({ createUser, page }) => {
    const [organizer, player] = await Promise.all([createUser(), createUser()]);
    const { hunt, task } = await createLaunchedHunt(
      organizer,
      { teamMode: true },
      { type: "photo" },
    );
    await joinHunt(player, hunt, teamName);
    await submitPhoto(player, task);

    await openBigScreen(page, { organizer, hunt });

    await expect(page.getByRole("listitem")).toContainText(teamName);
    await expect(page.getByRole("figure")).toContainText(teamName);
  });
}

test("turning the link off ends an open page", async ({ createUser, openPhone, page }) => {
  const photoHunt = await createPhotoHunt(createUser);
  await openBigScreen(page, photoHunt);
  const phone = await openPhone({
    user: photoHunt.organizer,
    path: `/organizer/${photoHunt.hunt.id}/big-screen`,
  });

  await pressButton(phone, "Turn off");
  await pressButton(phone, "Turn off link");

  await expect(page.getByText("This big screen is off")).toBeVisible();
  await expect(page.getByText("Old Town Dash")).toHaveCount(0);
});
