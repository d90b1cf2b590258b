import type { Page } from "@playwright/test";

import { createReward, getTimeInHours, type TaskFields, updateHunt } from "../../dev/api/hunts";
import { completeTask, joinHunt } from "../../dev/api/play";
import {
  enterAnswer,
  expect,
  playTask,
  pressButton,
  scanCode,
  setLocation,
  setOffline,
  takePhoto,
  test,
} from "../e2e/support/play";
import { captureScreen } from "./capture-screen";

const tasks = {
  gps: {
    type: "gps",
    title: "Find the stone lion",
    instructions:
      "He has guarded the harbour steps since 1784. Stand close enough to count his teeth.",
    points: 80,
  },
  photo: {
    type: "photo",
    title: "Human pyramid",
    instructions: "Everyone in the frame, and nobody on the ground for long.",
    points: 60,
  },
  question: {
    title: "The clockmaker’s year",
    instructions: "Look up at the arch.",
    question: "Which year is carved under the clock?",
    answers: ["1873"],
    points: 50,
  },
  qr: {
    type: "qr",
    title: "Behind the blue door",
    instructions: "Knock twice and ask for the captain.",
    points: 120,
  },
  gelato: { type: "photo", title: "Best gelato face", points: 40 },
} satisfies Record<string, TaskFields>;

const description =
  "Two hours, seven hills and one very old lion. Stay together, mind the trams, and meet us at the harbour kiosk for the prizes.";

async function captureWhenVisible(phone: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(phone.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(phone, name);
}

test("Hunt Home and Uploads", async ({ createGame, createUser, openHuntHome }) => {
  const game = await createGame({ tasks, teamName: "Night Owls" });
  const teammate = await createUser("Ana");
  await joinHunt(teammate, game.hunt, "Night Owls");
  await completeTask(teammate, game.tasks.qr);
  const phone = await openHuntHome(game);
  await captureWhenVisible(phone, "1st place", "hunt-home");

  await pressButton(phone, tasks.qr.title);
  await captureWhenVisible(phone, "Your team earned", "task-done-by-teammate");
  await pressButton(phone, "Back");

  await setOffline(phone, true);
  await pressButton(phone, tasks.question.title);
  await enterAnswer(phone, "1755");
  await captureWhenVisible(phone, "Answer saved", "result-queued");
  await pressButton(phone, "Add another guess");
  await captureWhenVisible(phone, "We’ll check", "task-question-waiting");
  await pressButton(phone, "Back");
  await setOffline(phone, false);
  await expect(phone.getByText("1 not accepted").first()).toBeVisible();

  await setOffline(phone, true);
  await playTask(phone, game.tasks.photo);
  await captureWhenVisible(phone, "points pending", "hunt-home-offline");
  await phone.getByRole("button", { name: "points pending" }).click();
  await captureWhenVisible(phone, "isn’t the answer", "uploads");
  await pressButton(phone, "Back");
  await pressButton(phone, tasks.photo.title);
  await captureWhenVisible(phone, "It’s saved on this phone", "task-waiting");
});

test("Hunt Home before the start", async ({ createGame, openHuntHome }) => {
  const title = "The Great Autumn Treasure Hunt of the Lisbon Riverside Neighbourhood Association";
  const game = await createGame({
    tasks,
    hunt: { title, description, startsAt: getTimeInHours(2) },
  });
  const phone = await openHuntHome(game);
  await captureScreen(phone, "hunt-home-upcoming");

  await pressButton(phone, tasks.gps.title);
  await captureWhenVisible(phone, "This task unlocks", "task-locked");
  await pressButton(phone, "Back");

  const params = { path: { huntId: game.hunt.id } };
  await game.organizer.client.POST("/hunts/{huntId}/return-to-draft", { params });
  await captureWhenVisible(phone, "Back on the drawing board", "hunt-home-draft");
  await game.organizer.client.DELETE("/hunts/{huntId}", { params });
  await captureWhenVisible(phone, "You’re not in this hunt", "hunt-home-unavailable");
});

test("Hunt Home for an organizer", async ({ createGame, openPhone }) => {
  const { organizer, hunt } = await createGame({ tasks, hunt: { description } });
  const phone = await openPhone({ user: organizer, path: `/hunts/${hunt.id}/tasks` });
  await captureWhenVisible(phone, "points to win", "hunt-home-organizer");
});

test("a question, its result and the finish", async ({ createGame, openHuntHome }) => {
  const game = await createGame({ tasks });
  await createReward(game.organizer, game.hunt, { name: "Free coffee", thresholdPoints: 50 });
  const phone = await openHuntHome(game);
  await pressButton(phone, tasks.question.title);
  await captureWhenVisible(phone, "Your answer", "task-question");
  await enterAnswer(phone, "1755");
  await captureWhenVisible(phone, "Try again", "task-question-wrong");
  await enterAnswer(phone, "1873");
  await expect(phone.getByText("+50", { exact: true })).toBeVisible();
  await captureWhenVisible(phone, "You took the lead", "result");

  await pressButton(phone, "Back to tasks");
  await updateHunt(game.organizer, game.hunt, { endsAt: getTimeInHours(0) });
  await captureWhenVisible(phone, "You finished 1st", "hunt-home-ended");
  await pressButton(phone, tasks.photo.title);
  await captureWhenVisible(phone, "Tasks can’t be completed", "task-ended");
});

test("a photo task", async ({ createGame, openHuntHome }) => {
  const phone = await openHuntHome(await createGame({ tasks }));
  await pressButton(phone, tasks.photo.title);
  await captureWhenVisible(phone, "Open camera", "task-photo");
  await pressButton(phone, "Open camera");
  await expect(phone.getByRole("button", { name: "Take photo" })).toBeEnabled();
  await captureScreen(phone, "task-photo-camera");
  await pressButton(phone, "Close");
  await takePhoto(phone);
  await captureScreen(phone, "task-photo-preview");

  await pressButton(phone, "Back");
  await pressButton(phone, "Discard");
  await phone.evaluate(() => window.waypostDev.setPermission("camera", "blocked"));
  await pressButton(phone, tasks.photo.title);
  await captureWhenVisible(phone, "The camera isn’t allowed", "task-photo-denied");
});

test("a QR task", async ({ createGame, openHuntHome }) => {
  const phone = await openHuntHome(await createGame({ tasks }));
  await pressButton(phone, tasks.qr.title);
  await scanCode(phone, "another code");
  await captureWhenVisible(phone, "belongs to another task", "task-qr-mismatch");

  await pressButton(phone, "Back");
  await phone.evaluate(() => window.waypostDev.setPermission("camera", "denied"));
  await pressButton(phone, tasks.qr.title);
  await captureWhenVisible(phone, "Scanning needs the camera", "task-qr-denied");
});

test("a QR task with long instructions", async ({ createGame, openHuntHome }) => {
  const qr = { ...tasks.qr, instructions: `${description} `.repeat(12) };
  const phone = await openHuntHome(await createGame({ tasks: { qr } }));
  await pressButton(phone, qr.title);
  await captureWhenVisible(phone, "Point at the QR code", "task-qr-long");
});

test("a GPS task", async ({ createGame, openHuntHome }) => {
  const phone = await openHuntHome(await createGame({ tasks }));
  await setLocation(phone, null);
  await pressButton(phone, tasks.gps.title);
  await captureWhenVisible(phone, "Finding you", "task-gps-searching");
  await setLocation(phone, { lat: 38.7066, lng: -9.1375 });
  await captureWhenVisible(phone, "north-east", "task-gps");
  await setLocation(phone, { lat: 38.7066, lng: -9.1375, accuracyM: 2000 });
  await captureWhenVisible(phone, "precise location", "task-gps-approximate");
  await setLocation(phone, { lat: 38.7073, lng: -9.1366 });
  await captureWhenVisible(phone, "You’re here", "task-gps-in-range");
  await phone.evaluate(() => window.waypostDev.setLocationServicesEnabled(false));
  await captureWhenVisible(phone, "Location is switched off", "task-gps-services-off");

  await pressButton(phone, "Back");
  await phone.evaluate(() => {
    window.waypostDev.setPermission("location", "blocked");
    window.waypostDev.setHasMapsKey(false);
  });
  await pressButton(phone, tasks.gps.title);
  await captureWhenVisible(phone, "needs your location", "task-gps-denied-without-map");
});
