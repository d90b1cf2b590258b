import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createHunt, createLaunchedHunt, createTasks, launchHunt } from "../../dev/api/hunts";
import { createImage, uploadImage } from "../../dev/api/media";
import { ROOT_DIRECTORY } from "../../dev/scripts/environment";
import { expect, pressButton, scanCode, test } from "../e2e/support/play";
import { rasterizePages, readPrintedHtml } from "../e2e/support/printing";
import { captureScreen } from "./capture-screen";

const PRINT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots", "print");
const LONG_TITLE =
  "The Wonderfully Wide Autumn Walk Around Every Museum, Market and Mural in Lisbon";

const TASKS = [
  { type: "qr", title: "Behind the fountain" },
  { type: "photo" },
  { type: "qr", title: "ابحث عن الرمز خلف النافورة!" },
  { type: "qr", title: LONG_TITLE },
  { type: "qr", title: "噴水の裏のコードを探そう" },
  { type: "qr", title: "<b>x</b>" },
] as const;

async function savePages(name: string, pages: Buffer[]): Promise<void> {
  await mkdir(PRINT_DIRECTORY, { recursive: true });
  for (const [index, page] of pages.entries()) {
    await writeFile(path.join(PRINT_DIRECTORY, `${name}-${index + 1}.png`), page);
  }
}

test("the printed pages", async ({ browser, createUser, openPhone }) => {
  const user = await createUser();
  const draft = await createHunt(user, { title: "Harbour Offsite" });
  await createTasks(user, draft, [...TASKS]);
  const hunt = await launchHunt(user, draft);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });

  await pressButton(phone, "Print poster and task codes");
  const html = await readPrintedHtml(phone);

  await savePages("a4", await rasterizePages(browser, html, "A4"));
  await savePages("letter", await rasterizePages(browser, html, "Letter"));
  await captureScreen(phone, "invitation-print");
});

test("a poster with branding and a long title", async ({ browser, createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user, {
    title: LONG_TITLE,
    logoKey: (await uploadImage(user)).key,
    backgroundKey: (await uploadImage(user, await createImage("#52C79A"))).key,
  });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });

  await pressButton(phone, "Print poster");

  await savePages("branded", await rasterizePages(browser, await readPrintedHtml(phone), "Letter"));
});

test("a draft's task list", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  await createTasks(user, hunt, [...TASKS]);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });

  await expect(phone.getByRole("button", { name: "Print task codes" })).toBeVisible();
  await captureScreen(phone, "task-list-print");
});

test("the invitation scanner", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser(), path: "/join" });
  await phone.evaluate(() => window.waypostDev.setPermission("camera", "granted"));
  await expect(phone.getByLabel("Hunt code")).toBeVisible();
  await captureScreen(phone, "join-scan-entry");

  await pressButton(phone, "Scan an invitation");
  await captureScreen(phone, "scan-invitation");

  await scanCode(phone, "hunt:hunt-1:task:task-1:7GQ2M9XA");
  await expect(phone.getByText("That’s a task code")).toBeVisible();
  await captureScreen(phone, "scan-invitation-task-code");
});

test("the invitation scanner without the camera", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser(), path: "/join" });
  await phone.evaluate(() => window.waypostDev.setPermission("camera", "blocked"));

  await pressButton(phone, "Scan an invitation");

  await expect(phone.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await captureScreen(phone, "scan-invitation-denied");
});

test("the invitation's page", async ({ apiUrl, page }) => {
  await page.goto(`${apiUrl}/join/K7M4QX`);
  await captureScreen(page, "invitation-page");

  await page.goto(`${apiUrl}/join/K7M`);
  await captureScreen(page, "invitation-page-incomplete");
});
