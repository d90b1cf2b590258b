import { expect, test } from "../e2e/support/fixtures";
import { createPhotoHunt, postPhoto, pressButton } from "../e2e/support/photo-hunt";
import { captureScreen } from "./capture-screen";

test("Export", async ({ createUser, openPhone }) => {
  const photoHunt = await createPhotoHunt(createUser);
  const phone = await openPhone({
    user: photoHunt.organizer,
    path: `/organizer/${photoHunt.hunt.id}/export`,
  });
  await phone.getByText("No photos yet").waitFor();
  await captureScreen(phone, "export-empty");

  await postPhoto(photoHunt.ana, photoHunt);
  await pressButton(phone, "Export results");
  await phone.getByText("Export again").waitFor();
  await captureScreen(phone, "export-downloaded");

  await phone.route("**/exports/completions", (route) => route.abort());
  await phone.route("**/exports/photos", () => undefined);
  await pressButton(phone, "Export completions");
  await pressButton(phone, "Export photo album");
  await expect(phone.getByRole("alert")).toBeVisible();
  await captureScreen(phone, "export-failed-and-downloading");
});

test("Big screen", async ({ createUser, openPhone }) => {
  const { organizer, hunt } = await createPhotoHunt(createUser);
  const phone = await openPhone({ user: organizer, path: `/organizer/${hunt.id}/big-screen` });
  await phone.getByText("Show it to the room").waitFor();
  await captureScreen(phone, "big-screen-off");

  await pressButton(phone, "Create link");
  await phone.getByText("Your link is on").waitFor();
  await captureScreen(phone, "big-screen-on");

  await pressButton(phone, "Turn off");
  await phone.getByText("Turn off this link?").waitFor();
  await captureScreen(phone, "big-screen-confirmation");
});
