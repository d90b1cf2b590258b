import type { Locator, Page } from "@playwright/test";

import { readData } from "../../../dev/api/client";
import type { ApiUser } from "../../../dev/api/users";
import { expect, test } from "../support/fixtures";
import {
  createPhotoHunt,
  getPhotoTile,
  postPhoto,
  pressButton,
  submitPhotoOffline,
} from "../support/photo-hunt";

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

function getWaitingStatus(phone: Page): Locator {
  return phone.getByText("Waiting to upload").filter({ visible: true });
}

async function getScore(player: ApiUser, huntId: string): Promise<number> {
  const params = { path: { huntId } };
  return (await readData(player.client.GET("/hunts/{huntId}/progress", { params }))).score;
}

test("acceptance 9: a photo taken offline reaches another phone and scores after reconnecting", async ({
  createUser,
  openPhone,
}) => {
  const { hunt, ana, ben, streamPath } = await createPhotoHunt(createUser);
  const anaPhone = await openPhone({ user: ana, path: `/hunts/${hunt.id}/tasks` });
  const benPhone = await openPhone({ user: ben, path: streamPath });
  await expect(benPhone.getByText("No photos yet")).toBeVisible();

  await submitPhotoOffline(anaPhone);
  await expect(getWaitingStatus(anaPhone)).toBeVisible();
  await anaPhone.evaluate(() => window.waypostDev.setOffline(false));

  await expect(getPhotoTile(benPhone, "Ana")).toBeVisible();
  await expect(anaPhone.getByText("+80", { exact: true })).toBeVisible();
  expect(await getScore(ana, hunt.id)).toBe(80);
});

test("acceptance 9: the photo still arrives after three days offline and an app restart", async ({
  createUser,
  openPhone,
}) => {
  const { hunt, ana, ben, streamPath } = await createPhotoHunt(createUser);
  const anaPhone = await openPhone({ user: ana, path: `/hunts/${hunt.id}/tasks` });
  const benPhone = await openPhone({ user: ben, path: streamPath });
  await submitPhotoOffline(anaPhone);
  await expect(getWaitingStatus(anaPhone)).toBeVisible();
  await pressButton(anaPhone, "Back to tasks");

  await anaPhone.clock.setSystemTime(Date.now() + THREE_DAYS_MS);
  await anaPhone.evaluate(() => window.waypostDev.restartApp());
  await expect(getWaitingStatus(anaPhone)).toBeVisible();
  await anaPhone.evaluate(() => window.waypostDev.setOffline(false));

  await expect(getPhotoTile(benPhone, "Ana")).toBeVisible();
  await expect(getWaitingStatus(anaPhone)).toHaveCount(0);
  expect(await getScore(ana, hunt.id)).toBe(80);
});

test("acceptance 11: liking and unliking another user's photo moves the count up and back", async ({
  createUser,
  openPhone,
}) => {
  const photoHunt = await createPhotoHunt(createUser);
  const { photoPath } = await postPhoto(photoHunt.ana, photoHunt);
  const anaPhone = await openPhone({ user: photoHunt.ana, path: photoPath });
  const benPhone = await openPhone({ user: photoHunt.ben, path: photoHunt.streamPath });
  await getPhotoTile(benPhone, "Ana").click();

  await pressButton(benPhone, "Like, 0 likes");
  await expect(anaPhone.getByRole("button", { name: "Like, 1 like" })).toBeVisible();
  await pressButton(benPhone, "Unlike, 1 like");

  await expect(benPhone.getByRole("button", { name: "Like, 0 likes" })).toBeVisible();
  await expect(anaPhone.getByRole("button", { name: "Like, 0 likes" })).toBeVisible();
});
