import sharp from "sharp";

import { joinHunt } from "../../dev/api/play";
import { expect, test } from "./support/fixtures";
import { createPhotoHunt, getPhotoTile, postPhoto, pressButton } from "./support/photo-hunt";

test("hiding a photo removes it live from another phone", async ({ createUser, openPhone }) => {
  const photoHunt = await createPhotoHunt(createUser);
  const { photoPath } = await postPhoto(photoHunt.ana, photoHunt);
  const benPhone = await openPhone({ user: photoHunt.ben, path: photoHunt.streamPath });
  const organizerPhone = await openPhone({ user: photoHunt.organizer, path: photoPath });
  await expect(getPhotoTile(benPhone, "Ana")).toBeVisible();

  await pressButton(organizerPhone, "Photo options");
  await pressButton(organizerPhone, "Hide photo");

  await expect(benPhone.getByText("No photos yet")).toBeVisible();
  await expect(organizerPhone.getByText("Only organizers can see this photo.")).toBeVisible();
});

test("a comment written offline appears live on another phone after reconnecting", async ({
  createUser,
  openPhone,
}) => {
  const photoHunt = await createPhotoHunt(createUser);
  const { photoPath } = await postPhoto(photoHunt.ana, photoHunt);
  const anaPhone = await openPhone({ user: photoHunt.ana, path: photoPath });
  const benPhone = await openPhone({ user: photoHunt.ben, path: photoPath });
  await benPhone.getByRole("textbox", { name: "Comment" }).fill("What a view!");
  await benPhone.evaluate(() => window.waypostDev.setOffline(true));

  await pressButton(benPhone, "Send comment");
  await expect(benPhone.getByText("Waiting to upload")).toBeVisible();
  await benPhone.evaluate(() => window.waypostDev.setOffline(false));

  await expect(anaPhone.getByText("What a view!", { exact: true })).toBeVisible();
  await expect(anaPhone.getByRole("heading", { name: "1 comment" })).toBeVisible();
});

test("a reported photo reaches the organizer, who hides it", async ({ createUser, openPhone }) => {
  const photoHunt = await createPhotoHunt(createUser);
  const { photoPath } = await postPhoto(photoHunt.ana, photoHunt);
  const organizerPhone = await openPhone({ user: photoHunt.organizer, path: photoHunt.streamPath });
  const benPhone = await openPhone({ user: photoHunt.ben, path: photoPath });

  await pressButton(benPhone, "Photo options");
  await pressButton(benPhone, "Report photo");
  await pressButton(benPhone, "Spam");
  await pressButton(organizerPhone, "Reports, 1 new");
  await pressButton(organizerPhone, "Hide photo");

  await expect(organizerPhone.getByText("All clear")).toBeVisible();
  await expect(benPhone.getByText("This photo is gone")).toBeVisible();
});

test("blocking a user removes their photos from the stream", async ({ createUser, openPhone }) => {
  const photoHunt = await createPhotoHunt(createUser);
  await postPhoto(photoHunt.ana, photoHunt);
  const phone = await openPhone({ user: photoHunt.ben, path: photoHunt.streamPath });
  await getPhotoTile(phone, "Ana").click();

  await pressButton(phone, "Photo options");
  await pressButton(phone, "Block Ana");
  await pressButton(phone, "Block");

  await expect(phone.getByText("No photos yet")).toBeVisible();
});

test("new photos wait behind a button while the grid is scrolled", async ({
  createUser,
  openPhone,
}) => {
  const photoHunt = await createPhotoHunt(createUser);
  for (let index = 0; index < 10; index += 1) {
    const player = await createUser(`Player ${index}`);
    await joinHunt(player, photoHunt.hunt);
    await postPhoto(player, photoHunt);
  }
  const phone = await openPhone({ user: photoHunt.ben, path: photoHunt.streamPath });
  const tile = getPhotoTile(phone, "Player 3");
  await tile.evaluate((element) => element.scrollIntoView({ block: "center" }));
  // Waits for a stable position over two frames, by which time the scroll event has fired.
  await tile.click({ trial: true });
  const expectedBox = await tile.boundingBox();

  await postPhoto(photoHunt.ana, photoHunt);
  await expect(phone.getByRole("button", { name: "1 new photo" })).toBeVisible();
  expect(await tile.boundingBox()).toEqual(expectedBox);

  await pressButton(phone, "1 new photo");
  await expect(getPhotoTile(phone, "Ana")).toBeInViewport();
});

test("where the share sheet takes no text, the caption is drawn under the shared photo", async ({
  createUser,
  openPhone,
}) => {
  const photoHunt = await createPhotoHunt(createUser);
  const { photoPath } = await postPhoto(photoHunt.ana, photoHunt, { caption: "Found it" });
  const phone = await openPhone({ user: photoHunt.ben, path: photoPath });
  await phone.evaluate(() => window.waypostDev.setCanShareImageCaption(false));

  await pressButton(phone, "Share");
  await pressButton(phone, "Share image");

  await phone.waitForFunction(() => window.waypostDev.getState().sharedItems.length === 1);
  const base64 = await phone.evaluate(() => {
    const [item] = window.waypostDev.getState().sharedItems;
    return item?.kind === "image" ? window.waypostDev.readFileAsBase64(item.uri) : "";
  });
  const { width, height } = await sharp(Buffer.from(base64, "base64")).metadata();
  // The photo alone is 4:3.
  expect(height / width).toBeGreaterThan(0.9);
});
