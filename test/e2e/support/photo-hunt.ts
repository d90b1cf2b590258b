import type { Locator, Page } from "@playwright/test";

import type { Schemas } from "../../../dev/api/client";
import { createLaunchedHunt, getTimeInHours, type LaunchedHunt } from "../../../dev/api/hunts";
import { joinHunt, submitPhoto } from "../../../dev/api/play";
import type { ApiUser } from "../../../dev/api/users";

type CreateUser = (displayName?: string) => Promise<ApiUser>;

export interface PhotoHunt {
  hunt: LaunchedHunt;
  task: Schemas["Task"];
  organizer: ApiUser;
  ana: ApiUser;
  ben: ApiUser;
  /** The deep link of the Photos tab. */
  streamPath: string;
}

export interface PostedPhoto {
  photoId: string;
  /** The deep link of Photo Detail. */
  photoPath: string;
}

/** A week-long hunt with the players Ana and Ben, and one photo task of 80 points. */
export async function createPhotoHunt(createUser: CreateUser): Promise<PhotoHunt> {
  const organizer = await createUser("Olga");
  const { hunt, task } = await createLaunchedHunt(
    organizer,
    { title: "Old Town Dash", endsAt: getTimeInHours(7 * 24) },
    { type: "photo", title: "Find the fountain", points: 80 },
  );
  const [ana, ben] = await Promise.all([createUser("Ana"), createUser("Ben")]);
  await Promise.all([joinHunt(ana, hunt), joinHunt(ben, hunt)]);
  return { hunt, task, organizer, ana, ben, streamPath: `/hunts/${hunt.id}/photos` };
}

export async function postPhoto(
  player: ApiUser,
  { task, streamPath }: PhotoHunt,
  content?: Parameters<typeof submitPhoto>[2],
): Promise<PostedPhoto> {
  const { photoId } = (await submitPhoto(player, task, content)).completion;
  if (photoId === null) throw new Error(`The completion of task ${task.id} has no photoId`);
  return { photoId, photoPath: `${streamPath}/${photoId}` };
}

export function getPhotoTile(phone: Page, authorName: string): Locator {
  return phone.getByRole("button", { name: `Photo by ${authorName},` });
}

export function pressButton(phone: Page, name: string): Promise<void> {
  return phone.getByRole("button", { name, exact: true }).click();
}

/** Starts on Hunt Home, and ends on the task's result. */
export async function submitPhotoOffline(phone: Page): Promise<void> {
  await phone.getByRole("button", { name: "Find the fountain" }).click();
  await pressButton(phone, "Choose from gallery");
  await phone.evaluate(() => window.waypostDev.setOffline(true));
  await pressButton(phone, "Submit");
}
