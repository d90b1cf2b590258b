import { createHunt } from "../../../dev/api/hunts";
import { getButton, getField } from "../support/editor";
import { expect, test } from "../support/fixtures";
import { chooseFile, CLASS_SPREADSHEET, INVALID_SPREADSHEET } from "../support/imports";
import { readPrintedHtml } from "../support/printing";

test("a teacher turns a spreadsheet of 40 tasks into a launched, printed hunt", async ({
  createUser,
  openPhone,
  page,
}) => {
  const phone = await openPhone({ user: await createUser() });
  await getButton(phone, "Create Hunt").click();
  await getButton(phone, "Blank hunt").click();
  await getField(phone, "Title").fill("Times tables trail");
  await getButton(phone, "Tasks").click();
  await getButton(phone, "Import a spreadsheet").click();

  await chooseFile(phone, "trail.csv", CLASS_SPREADSHEET);
  await expect(phone.getByText("What is 1 × 7?")).toBeVisible();
  await getButton(phone, "Add 40 tasks").click();
  await expect(phone.getByText("40 tasks · 500 points")).toBeVisible();
  await getButton(phone, "Back").click();
  await getButton(phone, "Launch").click();
  await getButton(phone, "Print poster and task codes").click();

  await page.setContent(await readPrintedHtml(phone));
  await expect(page.getByRole("article").filter({ hasText: "Station" })).toHaveCount(10);
});

test("a file with errors names their rows and columns, and imports nothing", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });
  await getButton(phone, "Import").click();

  await chooseFile(phone, "tasks.csv", INVALID_SPREADSHEET);

  await expect(phone.getByText(/^Row \d/)).toHaveText([
    "Row 3 · Points",
    "Row 4 · Type",
    "Row 5 · Answers",
  ]);
  await expect(phone.getByText("“1.000” could be thousands or a decimal.")).toBeVisible();
  await getButton(phone, "Back").click();
  await expect(phone.getByText("No tasks yet")).toBeVisible();
});

test("the shared sample file can be imported", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/import` });

  await getButton(phone, "Get the sample file").click();
  await phone.waitForFunction(() => window.waypostDev.getState().sharedItems.length > 0);
  const sample = await phone.evaluate(() => {
    const [item] = window.waypostDev.getState().sharedItems;
    return item?.kind === "file" ? window.waypostDev.readFileAsBase64(item.uri) : "";
  });
  await chooseFile(phone, "sample.csv", Buffer.from(sample, "base64").toString());

  await expect(getButton(phone, "Add 6 tasks")).toBeVisible();
});
