import type { Page } from "@playwright/test";

import { readData, type Schemas } from "../../dev/api/client";
import { createTask, type LaunchedHunt } from "../../dev/api/hunts";
import { uploadImage } from "../../dev/api/media";
import type { ApiUser } from "../../dev/api/users";
import { getButton, getField } from "./support/editor";
import {
  enterAnswer,
  expect,
  getProgress,
  pressButton,
  setLocation,
  setOffline,
  test,
} from "./support/play";

type Task = Schemas["Task"];

const STOP_COUNT = 15;
const EDITOR_STOP_TITLES = ["The great hall", "The map room"];
const API_STOP_TYPES = ["question", "gps", "info"] as const;

/** The names of the files in the fake device's document directory. */
function listStoredFiles(phone: Page): Promise<string[]> {
  return phone.evaluate(() => window.waypostDev.listPersistedFileNames());
}

/** Creates the tour and its first stops in the editor, adds the rest through the API, and launches. */
async function publishTour(
  editor: Page,
  organizer: ApiUser,
): Promise<{ tour: LaunchedHunt; stops: Task[] }> {
  await getField(editor, "Title").fill("Treasures of the Museum");
  await pressButton(editor, "Stops");
  for (const title of EDITOR_STOP_TITLES) {
    await pressButton(editor, "Add stop");
    await editor.getByRole("radio", { name: "Information" }).click();
    await getField(editor, "Title").fill(title);
    await getField(editor, "Text to read").fill("Look up at the ceiling.");
    await pressButton(editor, "Save stop");
    await expect(getButton(editor, `Edit ${title}`)).toBeVisible();
  }

  const query = { role: "organizing" } as const;
  const [draft] = (await readData(organizer.client.GET("/hunts", { params: { query } }))).items;
  if (!draft) throw new Error("The editor created no tour.");
  for (let number = EDITOR_STOP_TITLES.length + 1; number <= STOP_COUNT; number += 1) {
    await createTask(organizer, draft, {
      type: API_STOP_TYPES[number % API_STOP_TYPES.length],
      title: `Gallery ${number}`,
      imageKey: (await uploadImage(organizer)).key,
      hint: `Hint for gallery ${number}`,
      revealText: `The story of gallery ${number}`,
    });
  }

  await pressButton(editor, "Back");
  await pressButton(editor, "Launch");
  await expect(getButton(editor, "Share invitation")).toBeVisible();
  const params = { path: { huntId: draft.id } };
  const tour = await readData(organizer.client.GET("/hunts/{huntId}", { params }));
  const { items } = await readData(organizer.client.GET("/hunts/{huntId}/tasks", { params }));
  return { tour: { ...tour, joinCode: tour.joinCode ?? "" }, stops: items };
}

/** Opens the stop's image full screen, and expects it to be decoded at its uploaded width. */
async function expectImage(phone: Page): Promise<void> {
  await pressButton(phone, "View image full screen");
  await expect(phone.getByRole("dialog").locator("img").last()).toHaveJSProperty(
    "naturalWidth",
    1200,
  );
  await pressButton(phone, "Close");
}

async function visitStop(phone: Page, stop: Task): Promise<void> {
  await expect(phone.getByRole("heading", { name: stop.title, exact: true })).toBeVisible();
  if (stop.imageKey) await expectImage(phone);
  if (stop.hint) {
    await pressButton(phone, "Show hint");
    await expect(phone.getByText(stop.hint)).toBeVisible();
  }
  if (stop.type === "question") await enterAnswer(phone, "Eiffel Tower");
  else await pressButton(phone, stop.type === "gps" ? "Check In" : "Mark as read");
  if (stop.revealText) await expect(phone.getByText(stop.revealText)).toBeVisible();
}

test("a museum publishes a 15-stop walk that a visitor completes with the network off", async ({
  createUser,
  openPhone,
}) => {
  test.slow();
  const [organizer, visitor] = await Promise.all([createUser(), createUser()]);
  const editor = await openPhone({ user: organizer, path: "/editor?format=tour" });
  const { tour, stops } = await publishTour(editor, organizer);
  await editor.close();

  const phone = await openPhone({ user: visitor, path: `/join/${tour.joinCode}` });
  await pressButton(phone, "Start tour");
  await expect(phone.getByText("Ready offline")).toBeVisible();
  await setOffline(phone, true);
  // The browser's HTTP cache must not supply the images.
  await phone.route("**/api/v1/media/**", (route) => route.abort());
  await phone.reload();
  await expect(phone.getByText("Ready offline")).toBeVisible();

  await phone.evaluate(() => window.waypostDev.setPermission("location", "granted"));
  await setLocation(phone, { lat: 38.7075, lng: -9.1364 });
  await pressButton(phone, "Go to first stop");
  for (const stop of stops) {
    await visitStop(phone, stop);
    await pressButton(phone, stop === stops.at(-1) ? "Back to stops" : "Next stop");
  }
  await expect(phone.getByText("15 of 15 visited")).toBeVisible();
  await setOffline(phone, false);

  await expect(phone.getByRole("radio", { name: "Done 15" })).toBeVisible();
  expect((await getProgress(visitor, tour)).completions).toHaveLength(15);
});

test.describe("a downloaded tour's images", () => {
  test("follow the organizer's change", async ({ createGame, openHuntHome }) => {
    const game = await createGame({ hunt: { format: "tour" }, tasks: { hall: { type: "info" } } });
    const phone = await openHuntHome(game);
    await expect(phone.getByText("Ready offline")).toBeVisible();

    const { key } = await uploadImage(game.organizer);
    const params = { path: { taskId: game.tasks.hall.id } };
    await game.organizer.client.PATCH("/tasks/{taskId}", { params, body: { imageKey: key } });

    await expect.poll(() => listStoredFiles(phone)).toEqual([expect.stringContaining(key)]);
    await expect(phone.getByText("Ready offline")).toBeVisible();
  });

  test("are deleted with the tour", async ({ createGame, openHuntHome }) => {
    const game = await createGame({ hunt: { format: "tour" }, tasks: { hall: { type: "info" } } });
    const { organizer, hunt } = game;
    await createTask(organizer, hunt, { imageKey: (await uploadImage(organizer)).key });
    const phone = await openHuntHome(game);
    await expect.poll(() => listStoredFiles(phone)).toHaveLength(1);

    await organizer.client.DELETE("/hunts/{huntId}", { params: { path: { huntId: hunt.id } } });

    await expect.poll(() => listStoredFiles(phone)).toEqual([]);
  });
});
