import { createTask, type TaskFields } from "../../dev/api/hunts";
import { uploadImage } from "../../dev/api/media";
import { getButton, startTask } from "../e2e/support/editor";
import { expect, type Game, pressButton, setOffline, test } from "../e2e/support/play";
import { captureScreen } from "./capture-screen";

const tasks = {
  choice: {
    title: "The clockmaker’s year",
    question: "Which year is carved under the clock?",
    choices: ["1783", "1873", "1887", "1903"],
    answers: ["1873"],
    points: 90,
    hint: "Stand under the arch and look straight up.",
    hintCost: 20,
    revealText:
      "The clockmaker set it seven minutes fast, so that nobody in town would ever miss the ferry.",
  },
} satisfies Record<string, TaskFields>;

async function addIllustratedTasks({ organizer, hunt, tasks }: Game<"choice">): Promise<void> {
  const uploadKey = async (): Promise<string> => (await uploadImage(organizer)).key;
  await createTask(organizer, hunt, {
    type: "info",
    title: "The harbour gate",
    imageKey: await uploadKey(),
    instructions:
      "For four centuries, everything that reached the town by sea passed under this arch: salt, timber, oranges and news.\n\nLook for the grooves in the stone at knee height. Cart axles wore them, one scrape at a time, until the gate was closed to traffic in 1921.\n\nThe small door on the left was for anyone who came home after the evening bell. It cost a penny, and the keeper wrote down every name.",
  });
  await createTask(organizer, hunt, {
    type: "gps",
    title: "Find the stone lion",
    imageKey: await uploadKey(),
    prerequisiteTaskId: tasks.choice.id,
  });
}

test("playing tasks with extras", async ({ createGame, openHuntHome }) => {
  const game = await createGame({ tasks, teamName: "Night Owls" });
  await addIllustratedTasks(game);
  const phone = await openHuntHome(game);
  await captureScreen(phone, "extras-list");

  await pressButton(phone, "Hidden task");
  await captureScreen(phone, "extras-locked");
  await setOffline(phone, true);
  await captureScreen(phone, "extras-locked-offline");
  await pressButton(phone, "Next task");
  await captureScreen(phone, "extras-choices-offline");
  await setOffline(phone, false);

  await phone.getByRole("radio", { name: "1783" }).click();
  await pressButton(phone, "Submit");
  await expect(phone.getByText("+60 points", { exact: true })).toBeVisible();
  await pressButton(phone, "Show hint · −20 points");
  await captureScreen(phone, "extras-hint-confirmation");
  await pressButton(phone, "Open hint");
  await expect(phone.getByText("+40 points", { exact: true })).toBeVisible();
  await phone.getByRole("radio", { name: "1873" }).click();
  await captureScreen(phone, "extras-choices");
  await pressButton(phone, "Submit");
  await expect(phone.getByText("Unlocked")).toBeVisible();
  await captureScreen(phone, "extras-result");

  await pressButton(phone, "Next task");
  await captureScreen(phone, "extras-gps-image");
  await pressButton(phone, "View image full screen");
  await captureScreen(phone, "extras-image");
  await pressButton(phone, "Close");
  await pressButton(phone, "Back");
  await pressButton(phone, "The harbour gate");
  await captureScreen(phone, "extras-information");
  await pressButton(phone, "Back");
  await pressButton(phone, "The clockmaker’s year");
  await captureScreen(phone, "extras-done");
});

test("editing and previewing tasks with extras", async ({ createGame, openPhone }) => {
  const game = await createGame({ tasks });
  await addIllustratedTasks(game);
  const phone = await openPhone({ user: game.organizer, path: `/editor/${game.hunt.id}` });

  await pressButton(phone, "Preview as a player");
  await expect(getButton(phone, "Hidden task")).toBeVisible();
  await captureScreen(phone, "preview-home");
  await pressButton(phone, "The clockmaker’s year");
  await phone.getByRole("radio", { name: "1873" }).click();
  await pressButton(phone, "Submit");
  await pressButton(phone, "Next task");
  await captureScreen(phone, "preview-gps");
  await pressButton(phone, "Exit preview");

  await pressButton(phone, "Tasks");
  await pressButton(phone, "Edit The clockmaker’s year");
  await captureScreen(phone, "extras-editor-choices");
  await getButton(phone, "Unlock after a task").scrollIntoViewIfNeeded();
  await captureScreen(phone, "extras-editor-hint");
  await pressButton(phone, "Back");
  await captureScreen(phone, "extras-editor-list");
  await pressButton(phone, "Edit Find the stone lion");
  await getButton(phone, "Add a reveal").scrollIntoViewIfNeeded();
  await captureScreen(phone, "extras-editor-chain");
  await pressButton(phone, "Back");
  await startTask(phone, "Information", "The fish market");
  await captureScreen(phone, "extras-editor-information");
});
