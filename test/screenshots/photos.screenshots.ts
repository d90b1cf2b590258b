import { postComment } from "../../dev/api/comments";
import { updateHunt } from "../../dev/api/hunts";
import { joinHunt } from "../../dev/api/play";
import type { ApiUser } from "../../dev/api/users";
import { drawPhoto } from "../../dev/demo/artwork";
import { gradients } from "../../src/shared/theme/tokens";
import { expect, test } from "../e2e/support/fixtures";
import {
  createPhotoHunt,
  getPhotoTile,
  type PhotoHunt,
  type PostedPhoto,
  postPhoto,
  pressButton,
  submitPhotoOffline,
} from "../e2e/support/photo-hunt";
import { captureScreen } from "./capture-screen";

type CreateUser = (displayName?: string) => Promise<ApiUser>;

const STREAM_PHOTOS = [
  ["Noor", "🎨", gradients.indigo],
  ["Tomás", "🦁", gradients.berry],
  ["Sofia", "⛵", gradients.teal],
  ["Ivo", "🏰", gradients.amber],
  ["Luca", "🚲", gradients.blue],
  ["Maximiliana Featherstonehaugh", "🚋", gradients.amber],
  ["Kofi", "🍦", gradients.teal],
  ["Mei", "🎡", gradients.violet],
] as const;

async function addStreamPhotos(createUser: CreateUser, photoHunt: PhotoHunt): Promise<void> {
  for (const [name, emoji, gradient] of STREAM_PHOTOS) {
    const player = await createUser(name);
    await joinHunt(player, photoHunt.hunt);
    const image = await drawPhoto(emoji, gradient);
    const { photoId } = await postPhoto(player, photoHunt, { image });
    const liker = name === "Kofi" ? photoHunt.ben : photoHunt.ana;
    await liker.client.PUT("/photos/{photoId}/like", { params: { path: { photoId } } });
  }
}

/** Ana's photo with three comments, the last of which Ana has reported. */
async function createDiscussedPhoto(createUser: CreateUser): Promise<PhotoHunt & PostedPhoto> {
  const photoHunt = await createPhotoHunt(createUser);
  const { ana, ben, organizer } = photoHunt;
  const photo = await postPhoto(ana, photoHunt, {
    image: await drawPhoto("⛲", gradients.violet),
    caption: "Three wrong turns later, we finally found it.",
  });
  await postComment(organizer, photo.photoId, "That’s the one! Did you spot the tiny stone frog?");
  await postComment(ana, photo.photoId, "We did!");
  const comment = await postComment(ben, photo.photoId, "Cheap tram tickets, message me");
  await ana.client.POST("/comments/{commentId}/reports", {
    params: { path: { commentId: comment.id } },
    body: { reason: "spam" },
  });
  return { ...photoHunt, ...photo };
}

test("Photo Stream", async ({ createUser, openPhone }) => {
  const photoHunt = await createPhotoHunt(createUser);
  await addStreamPhotos(createUser, photoHunt);
  const phone = await openPhone({ user: photoHunt.ben, path: photoHunt.streamPath });
  await expect(getPhotoTile(phone, "Mei")).toBeVisible();
  await captureScreen(phone, "photos");

  await getPhotoTile(phone, "Sofia").evaluate((tile) => tile.scrollIntoView());
  await postPhoto(photoHunt.ana, photoHunt, { image: await drawPhoto("⛲", gradients.blue) });
  await expect(phone.getByText("1 new photo")).toBeVisible();
  await captureScreen(phone, "photos-new");

  await phone.getByRole("tab", { name: "My Photos" }).click();
  await expect(phone.getByText("No photos yet")).toBeVisible();
  await captureScreen(phone, "photos-empty");

  await phone.getByRole("tab", { name: "All Photos" }).click();
  await phone.getByRole("tab", { name: "Tasks" }).click();
  await submitPhotoOffline(phone);
  await pressButton(phone, "Back to tasks");
  await phone.getByRole("tab", { name: "Photos", exact: true }).click();
  await expect(phone.getByRole("button", { name: "Your photo, Waiting to upload" })).toBeVisible();
  await captureScreen(phone, "photos-offline");
});

test("Photo Detail for a player", async ({ createUser, openPhone }) => {
  const { ben, photoPath } = await createDiscussedPhoto(createUser);
  const phone = await openPhone({ user: ben, path: photoPath });
  await pressButton(phone, "Like, 0 likes");
  await expect(phone.getByText("We did!")).toBeAttached();
  await captureScreen(phone, "photo-detail");

  await pressButton(phone, "View photo full screen");
  await captureScreen(phone, "photo-full-screen");
  await phone.mouse.dblclick(160, 420);
  await captureScreen(phone, "photo-zoomed");
  await pressButton(phone, "Close");

  await phone.evaluate(() => window.waypostDev.setCanShareImageCaption(false));
  await pressButton(phone, "Share");
  await expect(phone.getByRole("button", { name: "Share image" })).toBeEnabled();
  await captureScreen(phone, "photo-share");
  await pressButton(phone, "Share image");

  await pressButton(phone, "Photo options");
  await captureScreen(phone, "photo-options");
  await pressButton(phone, "Report photo");
  await captureScreen(phone, "photo-report");
  await pressButton(phone, "Spam");
  await expect(phone.getByText("The organizer will take a look.")).toBeVisible();

  await phone.evaluate(() => window.waypostDev.setOffline(true));
  await phone.getByRole("textbox", { name: "Comment" }).fill("On our way there now");
  await pressButton(phone, "Send comment");
  await expect(phone.getByText("Waiting to upload")).toBeInViewport();
  await captureScreen(phone, "photo-comments-offline");
});

test("Photo Detail after the end, and once it is gone", async ({ createUser, openPhone }) => {
  const { ana, ben, organizer, hunt, photoId, photoPath } = await createDiscussedPhoto(createUser);
  await updateHunt(organizer, hunt, { endsAt: new Date().toISOString() });
  const phone = await openPhone({ user: ben, path: photoPath });
  await expect(phone.getByText("likes and comments are closed")).toBeVisible();
  await captureScreen(phone, "photo-ended");

  await ana.client.DELETE("/photos/{photoId}", { params: { path: { photoId } } });
  await expect(phone.getByText("This photo is gone")).toBeVisible();
  await captureScreen(phone, "photo-gone");
});

test("Reports and hidden content for the organizer", async ({ createUser, openPhone }) => {
  const { ben, organizer, photoId, streamPath } = await createDiscussedPhoto(createUser);
  await ben.client.POST("/photos/{photoId}/reports", {
    params: { path: { photoId } },
    body: { reason: "privacy" },
  });
  const phone = await openPhone({ user: organizer, path: streamPath });
  await pressButton(phone, "Reports, 2 new");
  await expect(phone.getByText("Comment by Ben")).toBeVisible();
  await expect(phone.getByText("2 new notifications")).toBeHidden();
  await captureScreen(phone, "reports");

  await pressButton(phone, "Hide comment");
  await pressButton(phone, "Hide photo");
  await expect(phone.getByText("All clear")).toBeVisible();
  await captureScreen(phone, "reports-empty");

  await expect(phone.getByText("Photo hidden from players")).toBeHidden();
  await pressButton(phone, "Back");
  await captureScreen(phone, "photos-hidden");
  await getPhotoTile(phone, "Ana").click();
  await expect(phone.getByText("Only organizers can see this photo.")).toBeVisible();
  await captureScreen(phone, "photo-hidden");
});

test("Blocked users", async ({ createUser, openPhone }) => {
  const { ana, ben } = await createPhotoHunt(createUser);
  await ben.client.PUT("/me/blocks/{userId}", {
    params: { path: { userId: ana.session.user.id } },
  });
  const phone = await openPhone({ user: ben, path: "/settings/blocked-users" });
  await expect(phone.getByRole("button", { name: "Unblock Ana" })).toBeVisible();
  await captureScreen(phone, "blocked-users");

  await pressButton(phone, "Unblock Ana");
  await expect(phone.getByText("Nobody is blocked")).toBeVisible();
  await captureScreen(phone, "blocked-users-empty");
});
