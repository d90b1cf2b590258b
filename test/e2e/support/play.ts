import type { Page } from "@playwright/test";

import { readData, type Schemas } from "../../../dev/api/client";
import {
  createHunt,
  createTasks,
  type LaunchedHunt,
  launchHunt,
  type TaskFields,
} from "../../../dev/api/hunts";
import { joinHunt } from "../../../dev/api/play";
import type { ApiUser } from "../../../dev/api/users";
import { expect, test as baseTest } from "./fixtures";

type Task = Schemas["Task"];

export { expect };

interface GameOptions<Name extends string> {
  hunt?: Partial<Schemas["CreateHuntRequest"]>;
  tasks: Record<Name, TaskFields>;
  teamName?: string;
}

export interface Game<Name extends string = string> {
  organizer: ApiUser;
  player: ApiUser;
  hunt: LaunchedHunt;
  /** The organizer's copies, which hold the solutions. */
  tasks: Record<Name, Task>;
}

interface PlayFixtures {
  /** Launches a hunt and has Maya Chen join it. */
  createGame: <Name extends string>(options: GameOptions<Name>) => Promise<Game<Name>>;
  /** Opens Hunt Home, by default on the player's phone, and waits for its tasks. */
  openHuntHome: (game: Pick<Game, "hunt" | "player">, user?: ApiUser) => Promise<Page>;
}

export const test = baseTest.extend<PlayFixtures>({
  createGame: async ({ createUser }, provide) =>
    provide(async <Name extends string>(options: GameOptions<Name>) => {
      const [organizer, player] = await Promise.all([createUser(), createUser("Maya Chen")]);
      const teamMode = options.teamName !== undefined;
      const draft = await createHunt(organizer, { teamMode, ...options.hunt });
      const taskList = await createTasks(organizer, draft, Object.values(options.tasks));
      const entries = Object.keys(options.tasks).map((name, index) => [name, taskList[index]]);
      const hunt = await launchHunt(organizer, draft);
      await joinHunt(player, hunt, options.teamName);
      return { organizer, player, hunt, tasks: Object.fromEntries(entries) as Record<Name, Task> };
    }),

  openHuntHome: async ({ openPhone }, provide) =>
    provide(async ({ hunt, player }, user = player) => {
      const phone = await openPhone({ user, path: `/hunts/${hunt.id}/tasks` });
      await expect(phone.getByRole("radio", { name: /^All/ })).toBeVisible();
      return phone;
    }),
});

export const ALL_TASK_TYPES = {
  question: { type: "question", points: 10 },
  photo: { type: "photo", points: 20 },
  qr: { type: "qr", points: 30 },
  gps: { type: "gps", points: 40 },
} satisfies Record<string, TaskFields>;

export function getProgress(player: ApiUser, hunt: LaunchedHunt): Promise<Schemas["Progress"]> {
  const params = { path: { huntId: hunt.id } };
  return readData(player.client.GET("/hunts/{huntId}/progress", { params }));
}

export function pressButton(phone: Page, name: string): Promise<void> {
  return phone.getByRole("button", { name, exact: true }).click();
}

export function setOffline(phone: Page, isOffline: boolean): Promise<void> {
  return phone.evaluate((value) => window.waypostDev.setOffline(value), isOffline);
}

export function setLocation(
  phone: Page,
  position: { lat: number; lng: number; accuracyM?: number } | null,
): Promise<void> {
  return phone.evaluate((value) => window.waypostDev.setLocation(value), position);
}

export async function enterAnswer(phone: Page, answer: string): Promise<void> {
  await phone.getByRole("textbox", { name: "Your answer" }).fill(answer);
  await pressButton(phone, "Submit");
}

export async function scanCode(phone: Page, payload = ""): Promise<void> {
  await expect(phone.getByText("Point at the QR code")).toBeVisible();
  await phone.evaluate((value) => window.waypostDev.scanCode(value), payload);
}

export async function takePhoto(phone: Page): Promise<void> {
  await pressButton(phone, "Open camera");
  await pressButton(phone, "Take photo");
  await expect(phone.getByRole("textbox", { name: "Caption" })).toBeVisible();
}

/** Completes `task` through its screen, starting from and returning to Hunt Home. */
export async function playTask(phone: Page, task: Task): Promise<void> {
  await pressButton(phone, task.title);
  switch (task.type) {
    case "question":
      await enterAnswer(phone, task.answers?.[0] ?? "");
      break;
    case "photo":
      await takePhoto(phone);
      await pressButton(phone, "Submit");
      break;
    case "qr":
      await scanCode(phone, task.qrPayload);
      break;
    case "gps":
      await setLocation(phone, { lat: task.lat ?? 0, lng: task.lng ?? 0 });
      await pressButton(phone, "Check In");
      break;
  }
  await pressButton(phone, "Back to tasks");
}

/** Waits until the phone has stored `text` in its query cache, which it writes with a delay. */
export async function waitUntilCached(phone: Page, text: string): Promise<void> {
  await phone.waitForFunction((value) => localStorage.getItem("queryCache")?.includes(value), text);
}
