import type { Page } from "@playwright/test";

import { createHunt, createLaunchedHunt, createTasks, launchHunt } from "../../dev/api/hunts";
import { uploadImage } from "../../dev/api/media";
import { expect, pressButton, setOffline, test } from "./support/play";
import { decodeQrCode, decodeTaskCards, rasterizePages, readPrintedHtml } from "./support/printing";

const PRINT_LABEL = "Print poster and task codes";

const QR_TASKS = [
  "Behind the fountain",
  "ابحث عن الرمز خلف النافورة!",
  "噴水の裏のコードを探そう",
  "Найдите код у фонтана",
  "W".repeat(80),
].map((title) => ({ type: "qr" as const, title }));

async function printHunt(phone: Page, label = PRINT_LABEL): Promise<string> {
  await pressButton(phone, label);
  return readPrintedHtml(phone);
}

for (const format of ["A4", "Letter"] as const) {
  test(`every QR code printed on ${format} decodes to its payload`, async ({
    apiUrl,
    browser,
    createUser,
    openPhone,
  }) => {
    const user = await createUser();
    const draft = await createHunt(user);
    const tasks = await createTasks(user, draft, QR_TASKS);
    const hunt = await launchHunt(user, draft);
    const html = await printHunt(await openPhone({ user, path: `/editor/${hunt.id}/invitation` }));

    const pages = await rasterizePages(browser, html, format);

    expect(pages).toHaveLength(3);
    const [poster, ...sheets] = pages as [Buffer, ...Buffer[]];
    expect(await decodeQrCode(poster)).toBe(`${apiUrl}/join/${hunt.joinCode}`);
    expect(await decodeTaskCards(sheets)).toEqual(tasks.map(({ qrPayload }) => qrPayload));
  });
}

test("a card has its task's number, title and secret", async ({ createUser, openPhone, page }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const [, task] = await createTasks(user, hunt, [{}, { type: "qr", title: "The old oak" }]);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });

  await page.setContent(await printHunt(phone, "Print task codes"));

  const secret = task?.qrPayload?.slice(-8);
  await expect(page.getByRole("article")).toHaveText(
    `Task 2 Waypost The old oak Scan it in the app, or type ${secret} Old Town Dash`,
  );
});

test("a draft prints its task codes without a poster", async ({
  browser,
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const [task] = await createTasks(user, hunt, [{ type: "qr" }]);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });

  const pages = await rasterizePages(browser, await printHunt(phone, "Print task codes"), "A4");

  expect(pages).toHaveLength(1);
  expect(await decodeTaskCards(pages)).toEqual([task?.qrPayload]);
});

test("markup in a title prints as text", async ({ createUser, openPhone, page }) => {
  const user = await createUser();
  const title = "</title><b>x</b>";
  const { hunt } = await createLaunchedHunt(user, { title }, { type: "qr", title });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });

  await page.setContent(await printHunt(phone));

  await expect(page.getByRole("heading", { name: title })).toHaveCount(2);
  await expect(page.locator("b")).toHaveCount(0);
});

test("an Arabic title prints from right to left", async ({ createUser, openPhone, page }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user, { title: "رحلة الكنز" });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });

  await page.setContent(await printHunt(phone, "Print poster"));

  await expect(page.getByRole("heading", { level: 1 })).toHaveCSS("direction", "rtl");
});

test("the poster embeds the hunt's logo", async ({ createUser, openPhone, page }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user, { logoKey: (await uploadImage(user)).key });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });

  await page.setContent(await printHunt(phone, "Print poster"));

  await expect(page.locator("img[src^='data:']")).toHaveJSProperty("naturalWidth", 1200);
});

test("a hunt with a logo prints offline", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const logoKey = (await uploadImage(user)).key;
  const { hunt } = await createLaunchedHunt(user, { logoKey }, { type: "qr" });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });
  await expect(phone.getByRole("button", { name: PRINT_LABEL })).toBeVisible();
  await setOffline(phone, true);

  await pressButton(phone, PRINT_LABEL);

  await expect
    .poll(() => phone.evaluate(() => window.waypostDev.getState().sharedItems))
    .toMatchObject([{ kind: "file", mimeType: "application/pdf" }]);
});
