import { getTimeInHours, type TaskFields } from "../../dev/api/hunts";
import { createImage } from "../../dev/api/media";
import {
  completeTask,
  joinHunt,
  submitWrongAnswer,
  submitCompletion,
  submitPhoto,
} from "../../dev/api/play";
import { getButton } from "../e2e/support/editor";
import { expect, pressButton, setOffline, test } from "../e2e/support/play";
import { captureScreen } from "./capture-screen";

const TASKS = {
  photo: { type: "photo", title: "Build a human pyramid" },
  question: { type: "question", title: "Name the landmark", answers: ["Eifel Tower"] },
  gps: { type: "gps", title: "Reach the harbour", points: 50 },
  qr: { type: "qr", title: "Find the bakery’s code" },
} satisfies Record<string, TaskFields>;

const LONG_TITLE =
  "The Extraordinarily Long Annual Company Treasure Hunt Through the Old Town, 2027";

test("a hunt before any play", async ({ createGame, openPhone }) => {
  const { organizer, hunt } = await createGame({
    hunt: { title: LONG_TITLE, startsAt: getTimeInHours(1) },
    tasks: TASKS,
  });
  const phone = await openPhone({ user: organizer, path: `/organizer/${hunt.id}` });
  await expect(phone.getByText("Completion rate")).toBeVisible();
  await captureScreen(phone, "dashboard-upcoming");

  await pressButton(phone, "Review");
  await expect(phone.getByText("No completions yet")).toBeVisible();
  await captureScreen(phone, "review-empty");

  await pressButton(phone, "Back");
  await pressButton(phone, "Audit log");
  await expect(phone.getByText("Nothing recorded yet")).toBeVisible();
  await captureScreen(phone, "audit-log-empty");

  await pressButton(phone, "Back");
  await setOffline(phone, true);
  await captureScreen(phone, "dashboard-offline");
});

test("a live hunt and its corrections", async ({
  createGame,
  createUser,
  openPhone,
  openHuntHome,
}) => {
  test.slow();
  const game = await createGame({ tasks: TASKS, teamName: "Night Owls" });
  const { organizer, player, hunt, tasks } = game;
  for (const teamName of ["Foxes", "Herons", "Otters"]) {
    const competitor = await createUser(`Ben ${teamName}`);
    await joinHunt(competitor, hunt, teamName);
    await completeTask(competitor, tasks.qr);
    await submitWrongAnswer(competitor, tasks.question, "Eiffel Tower");
  }
  await submitWrongAnswer(player, tasks.question, "Louvre");
  await submitPhoto(player, tasks.photo, {
    image: await createImage("#000000"),
    caption: "Nailed it",
  });
  await submitCompletion(player, tasks.gps, {
    lat: tasks.gps.lat ?? 0,
    lng: (tasks.gps.lng ?? 0) + 0.0002,
    accuracyM: 8,
    isLocationMocked: true,
  });
  const phone = await openPhone({ user: organizer, path: `/organizer/${hunt.id}` });
  await expect(phone.getByText("3 teams answered")).toBeVisible();
  await captureScreen(phone, "dashboard");
  await getButton(phone, "Find the bakery’s code, 75%").scrollIntoViewIfNeeded();
  await captureScreen(phone, "dashboard-rates");

  await pressButton(phone, "Leaderboard");
  await expect(phone.getByText("Herons")).toBeVisible();
  await captureScreen(phone, "dashboard-leaderboard");
  await pressButton(phone, "Back");

  await pressButton(phone, "Wrong answers");
  await expect(phone.getByText("“Louvre”")).toBeVisible();
  await captureScreen(phone, "wrong-answers");
  await pressButton(phone, "Accept it: Eiffel Tower");
  await captureScreen(phone, "wrong-answers-confirm");
  await pressButton(phone, "Cancel");
  await pressButton(phone, "Back");

  await pressButton(phone, "Review");
  await expect(phone.getByText("Mock location reported")).toBeVisible();
  await captureScreen(phone, "review");
  await getButton(phone, "Adjust points").first().click();
  await captureScreen(phone, "review-adjust");
  await pressButton(phone, "Save bonus");
  await pressButton(phone, "Filter by task");
  await captureScreen(phone, "review-task-picker");
  await pressButton(phone, tasks.photo.title);
  await pressButton(phone, "Reject");
  await phone.getByRole("radio", { name: "We can’t see anything" }).click();
  await captureScreen(phone, "review-reject");
  await pressButton(phone, "Reject completion");
  await expect(getButton(phone, "Restore")).toBeVisible();
  await captureScreen(phone, "review-rejected");

  const playerPhone = await openHuntHome(game);
  await captureScreen(playerPhone, "hunt-home-rejected");
  await pressButton(playerPhone, tasks.photo.title);
  await captureScreen(playerPhone, "task-rejected");
  await submitPhoto(player, tasks.photo);
  await expect(getButton(phone, "1 new")).toBeVisible();
  await captureScreen(phone, "review-new");

  await pressButton(phone, "Credit a task");
  await pressButton(phone, "Task");
  await pressButton(phone, tasks.qr.title);
  await pressButton(phone, "Credit task");
  await captureScreen(phone, "credit-task");
  await pressButton(phone, "Player");
  await phone.getByRole("radio", { name: "Maya Chen" }).click();
  await pressButton(phone, "Credit task");
  await expect(phone.getByText("Credited to Maya Chen")).toBeVisible();

  await pressButton(phone, "Back");
  await pressButton(phone, "Audit log");
  await expect(phone.getByText("Credited to Maya Chen")).toBeHidden();
  await captureScreen(phone, "audit-log");
});
