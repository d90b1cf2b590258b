import { completeTask } from "../../dev/api/play";
import { createTask, type TaskFields } from "../../dev/api/hunts";
import { expect, pressButton, setLocation, test } from "./support/play";

const GPS_TASKS = {
  square: { type: "gps", title: "The square", lat: 38.7075, lng: -9.1364 },
  tower: { type: "gps", title: "The tower", lat: 38.7102, lng: -9.1364 },
} satisfies Record<string, TaskFields>;

test("the map marks done and pending tasks, and no locked one", async ({
  createGame,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: GPS_TASKS });
  const { organizer, player, hunt, tasks } = game;
  await createTask(organizer, hunt, { type: "gps", prerequisiteTaskId: tasks.tower.id });
  await completeTask(player, tasks.square);
  const phone = await openHuntHome(game);

  await pressButton(phone, "Map");

  await expect(phone.getByRole("button", { name: "The square, done" })).toBeVisible();
  await expect(phone.getByRole("button", { name: "The tower, to do" })).toBeVisible();
  await expect(phone.getByRole("button", { name: /, (done|to do)$/ })).toHaveCount(2);
});

test("a marker's card opens its task", async ({ createGame, openHuntHome }) => {
  const phone = await openHuntHome(await createGame({ tasks: GPS_TASKS }));
  await pressButton(phone, "Map");

  await pressButton(phone, "The tower, to do");
  await pressButton(phone, "Open task");

  await expect(phone.getByRole("button", { name: "Check In", exact: true })).toBeVisible();
  await expect(phone.getByRole("heading", { name: "The tower" })).toBeVisible();
});

test("a build without a map lists distances", async ({ createGame, openHuntHome }) => {
  const phone = await openHuntHome(await createGame({ tasks: GPS_TASKS }));
  await phone.evaluate(() => {
    window.waypostDev.setHasMapsKey(false);
    window.waypostDev.setPermission("location", "granted");
  });
  await setLocation(phone, GPS_TASKS.square);

  await pressButton(phone, "Map");

  await expect(phone.getByText("Check in · 300 m north")).toBeVisible();
});
