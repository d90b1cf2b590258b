import { ALFAMA_TOUR } from "../../dev/demo/hunts/alfama-tour";
import { OLD_TOWN_HUNT } from "../../dev/demo/hunts/old-town";
import { createDemoUsers } from "../../dev/demo/seed";
import { getUser, seedHunt } from "../../dev/demo/seed-hunt";
import { completeTask } from "../../dev/api/play";
import { TEST_LOGINS } from "../../dev/test-logins";
import { expect, pressButton, setLocation, test } from "../e2e/support/play";
import { captureScreen } from "./capture-screen";

const [{ displayName: organizerName }, { displayName: playerName }] = TEST_LOGINS;

test("a tour and its route", async ({ apiUrl, openPhone }) => {
  test.slow();
  const users = await createDemoUsers(apiUrl);
  const tour = await seedHunt(getUser(users, organizerName), ALFAMA_TOUR, users);
  const phone = await openPhone({ user: getUser(users, playerName) });
  await expect(phone.getByRole("button", { name: tour.title })).toBeVisible();
  await captureScreen(phone, "tour-card");

  await phone.route("**/api/v1/media/**", (route) => route.abort());
  await pressButton(phone, tour.title);
  await expect(phone.getByText("Tour not fully downloaded")).toBeVisible();
  await captureScreen(phone, "tour-download-failed");

  await phone.unrouteAll();
  // A request stays pending until its handler is removed.
  await phone.route("**/api/v1/media/**", () => undefined);
  await pressButton(phone, "Retry download");
  await expect(phone.getByText("Downloading the tour…")).toBeVisible();
  await captureScreen(phone, "tour-downloading");
  await phone.unrouteAll();
  await expect(phone.getByText("Ready offline")).toBeVisible();
  await captureScreen(phone, "tour-home");

  await phone
    .getByRole("button", { name: "The terrace of tiles" })
    .evaluate((row) => row.scrollIntoView({ block: "end" }));
  await captureScreen(phone, "tour-stops");

  await setLocation(phone, { lat: 38.7104, lng: -9.1312 });
  await phone.evaluate(() => window.waypostDev.setPermission("location", "undetermined"));
  await pressButton(phone, "Route map");
  await expect(phone.getByText("See where you are")).toBeVisible();
  await captureScreen(phone, "tour-map-permission");
  await pressButton(phone, "Allow location");
  await expect(phone.getByText(/^Check in · \d+ m/)).toBeVisible();
  await captureScreen(phone, "tour-map");
});

test("a finished tour", async ({ createGame, openHuntHome }) => {
  const game = await createGame({
    hunt: { format: "tour", title: "The Map Room" },
    tasks: { hall: { type: "info" }, tower: { type: "question" } },
  });
  for (const task of Object.values(game.tasks)) await completeTask(game.player, task);
  const phone = await openHuntHome(game);
  await expect(phone.getByText("Ready offline")).toBeVisible();
  await captureScreen(phone, "tour-complete");
});

test("a new tour", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser(), path: "/editor?format=tour" });
  await phone.getByRole("switch", { name: "Photo stream" }).scrollIntoViewIfNeeded();
  await captureScreen(phone, "tour-editor");
});

test("a hunt's map", async ({ apiUrl, openHuntHome }) => {
  test.slow();
  const users = await createDemoUsers(apiUrl);
  const hunt = await seedHunt(getUser(users, organizerName), OLD_TOWN_HUNT, users);
  const phone = await openHuntHome({
    hunt: { ...hunt, joinCode: "" },
    player: getUser(users, playerName),
  });
  await captureScreen(phone, "hunt-map-chip");

  await phone.evaluate(() => window.waypostDev.setPermission("location", "granted"));
  await setLocation(phone, { lat: 38.7104, lng: -9.1352 });
  await pressButton(phone, "Map");
  await expect(phone.getByRole("button", { name: "Open task" })).toBeVisible();
  await captureScreen(phone, "hunt-map");

  await pressButton(phone, "Back");
  await phone.evaluate(() => window.waypostDev.setHasMapsKey(false));
  await pressButton(phone, "Map");
  await expect(phone.getByText("As the crow flies")).toBeVisible();
  await captureScreen(phone, "hunt-map-distances");
});
