import { createHunt, createTask } from "../../dev/api/hunts";
import { DEMO_SPREADSHEET } from "../../dev/demo/task-spreadsheet";
import { getButton } from "../e2e/support/editor";
import { expect, test } from "../e2e/support/fixtures";
import { chooseFile, INVALID_SPREADSHEET } from "../e2e/support/imports";
import { captureScreen } from "./capture-screen";

test("creating from a template", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser() });
  await phone.route("**/templates", (route) => route.abort());
  await getButton(phone, "Create Hunt").click();
  await expect(getButton(phone, "Try again")).toBeVisible();
  await captureScreen(phone, "create-offline");

  await phone.unroute("**/templates");
  await getButton(phone, "Try again").click();
  await expect(getButton(phone, "Wedding")).toBeVisible();
  await captureScreen(phone, "create");
  await getButton(phone, "Wedding").scrollIntoViewIfNeeded();
  await captureScreen(phone, "create-end");

  await getButton(phone, "Campus Orientation").click();
  await expect(getButton(phone, "Use this template")).toBeVisible();
  await captureScreen(phone, "template");
  await phone.getByText("Top of the class").scrollIntoViewIfNeeded();
  await captureScreen(phone, "template-end");

  await getButton(phone, "Use this template").click();
  await getButton(phone, "Hunt options").click();
  await captureScreen(phone, "template-draft-menu");
});

test("importing tasks", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });
  await expect(getButton(phone, "Import a spreadsheet")).toBeVisible();
  await captureScreen(phone, "import-entry");

  await getButton(phone, "Import a spreadsheet").click();
  await captureScreen(phone, "import-guide");

  await chooseFile(phone, "class-7b.csv", INVALID_SPREADSHEET);
  await expect(phone.getByText("3 things to fix")).toBeVisible();
  await captureScreen(phone, "import-problems");

  await chooseFile(phone, DEMO_SPREADSHEET.name, DEMO_SPREADSHEET.text.replace(";Hint", ";Notes"));
  await expect(getButton(phone, "Add 5 tasks")).toBeVisible();
  await captureScreen(phone, "import-preview");

  await phone.route("**/task-imports/preview", () => undefined);
  await getButton(phone, "Choose another file").click();
  await expect(phone.getByText("Reading your file")).toBeVisible();
  await captureScreen(phone, "import-upload");
});

test("duplicating a task", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const task = await createTask(user, hunt, { type: "photo", title: "Strike a pose" });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/task/${task.id}` });
  await getButton(phone, "Duplicate").scrollIntoViewIfNeeded();
  await captureScreen(phone, "task-editor-duplicate");
});
