import {
  createHunt,
  createLaunchedHunt,
  createReward,
  createTask,
  createTasks,
  getTimeInHours,
  type TaskFields,
  updateHunt,
} from "../../dev/api/hunts";
import { completeTask, joinHunt, submitCompletion } from "../../dev/api/play";
import { getButton, getField, startTask } from "../e2e/support/editor";
import { expect, test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture-screen";

const HUNT_FIELDS = {
  title: "Harbour Offsite",
  description: "Twelve stops along the water. Bring good shoes and a charged phone.",
  teamMode: true,
};

const LONG_TITLE =
  "The Great Annual Harbour, Old Town and Riverside Discovery Walk for New Starters";

const TASKS: TaskFields[] = [
  { type: "photo", title: "Strike a pose with the statue", points: 80 },
  { type: "question", title: "The iron lady", answers: ["Eiffel Tower", "Tour Eiffel"] },
  { type: "qr", title: "Under the bench", points: 150 },
  { type: "gps", title: "Reach the square", points: 50, radiusM: 80 },
];

test("a new hunt and its empty lists", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser(), path: "/editor" });
  await expect(getField(phone, "Title")).toBeVisible();
  await captureScreen(phone, "hunt-editor-new");

  await getButton(phone, "Launch").click();
  await captureScreen(phone, "hunt-editor-no-tasks");

  await getField(phone, "Title").fill("Harbour Offsite");
  await getButton(phone, "Tasks").click();
  await expect(phone.getByText("No tasks yet")).toBeVisible();
  await captureScreen(phone, "task-list-empty");

  await getButton(phone, "Back").click();
  await getButton(phone, "Rewards").click();
  await expect(phone.getByText("No rewards yet")).toBeVisible();
  await captureScreen(phone, "reward-list-empty");
});

test("a draft and its tasks", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user, HUNT_FIELDS);
  await createTasks(user, hunt, TASKS);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });
  await expect(getButton(phone, "Launch")).toBeVisible();
  await captureScreen(phone, "hunt-editor-draft");

  await getButton(phone, "Tasks").click();
  await expect(getButton(phone, "Edit The iron lady")).toBeVisible();
  await captureScreen(phone, "task-list");

  for (const { type, title } of TASKS) {
    await getButton(phone, `Edit ${title}`).click();
    await captureScreen(phone, `task-editor-${type}`);
    await getButton(phone, "Done").click();
  }
});

test("a new task with errors, and without a map or a location", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const hunt = await createHunt(user, HUNT_FIELDS);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });

  await startTask(phone, "Question", "The iron lady");
  await getButton(phone, "Save task").click();
  await expect(phone.getByText("Enter an answer")).toBeVisible();
  await captureScreen(phone, "task-editor-errors");

  await phone.evaluate(() => {
    window.waypostDev.setHasMapsKey(false);
    window.waypostDev.setPermission("location", "blocked");
  });
  await phone.getByRole("radio", { name: "GPS check-in" }).click();
  await getButton(phone, "Use my location").click();
  await expect(phone.getByText("Location access is off")).toBeVisible();
  await captureScreen(phone, "task-editor-location-denied");
});

test("rewards", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user, HUNT_FIELDS);
  await createReward(user, hunt, { name: "Free pastel de nata", thresholdPoints: 100 });
  await createReward(user, hunt, { name: "Sunset sailing trip", topRank: 3 });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/rewards` });
  await expect(getButton(phone, "Sunset sailing trip")).toBeVisible();
  await captureScreen(phone, "reward-list");

  await getButton(phone, "Sunset sailing trip").click();
  await captureScreen(phone, "reward-editor");

  await getButton(phone, "Add image").click();
  await getButton(phone, "Change image").click();
  await captureScreen(phone, "reward-editor-image");
});

test("a launched hunt", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user, HUNT_FIELDS);
  await joinHunt(await createUser(), hunt, "Night Owls");
  const phone = await openPhone({ user, path: `/organizer/${hunt.id}` });
  await getButton(phone, "Invite players").click();
  await captureScreen(phone, "invitation");

  await getButton(phone, "Close").click();
  await getButton(phone, "Edit hunt").click();
  await captureScreen(phone, "hunt-editor-launched");

  await getButton(phone, "Add background").click();
  await expect(getButton(phone, "Change background")).toBeVisible();
  await phone.evaluate(() => window.waypostDev.setOffline(true));
  await expect(phone.getByText("Saving needs a connection.")).toBeVisible();
  await captureScreen(phone, "hunt-editor-offline");

  await getButton(phone, "Hunt options").click();
  await captureScreen(phone, "hunt-editor-menu");

  await getButton(phone, "Delete hunt").click();
  await captureScreen(phone, "hunt-editor-delete");
});

test("an invitation with an 80-character title", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user, { title: LONG_TITLE });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });

  await expect(getButton(phone, "Share invitation")).toBeVisible();
  await captureScreen(phone, "invitation-long-title");
});

test("an ended hunt with outdated winners", async ({ createUser, openPhone }) => {
  const [user, firstPlayer, latePlayer] = [
    await createUser(),
    await createUser(),
    await createUser(),
  ];
  const { hunt, task } = await createLaunchedHunt(user, { title: "Harbour Offsite" });
  const lateTask = await createTask(user, hunt, { points: 200 });
  await createReward(user, hunt, { name: "Sunset sailing trip", topRank: 1 });
  await joinHunt(firstPlayer, hunt);
  await joinHunt(latePlayer, hunt);
  const completedAt = getTimeInHours(0);
  await completeTask(firstPlayer, task);
  await updateHunt(user, hunt, { endsAt: getTimeInHours(0) });
  await submitCompletion(latePlayer, lateTask, { answer: "Eiffel Tower", completedAt });
  const phone = await openPhone({ user, path: `/organizer/${hunt.id}` });

  await expect(getButton(phone, "Update winners")).toBeVisible();
  await captureScreen(phone, "dashboard-winners-outdated");
});
