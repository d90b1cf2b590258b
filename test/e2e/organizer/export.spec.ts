import type { Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";
import { createPhotoHunt, postPhoto, pressButton } from "../support/photo-hunt";

async function readSharedFile(phone: Page): Promise<{ mimeType: string; content: string }> {
  await phone.waitForFunction(() => window.waypostDev.getState().sharedItems.length === 1);
  const { mimeType, base64 } = await phone.evaluate(async () => {
    const [item] = window.waypostDev.getState().sharedItems;
    if (item?.kind !== "file") throw new Error("The shared item is not a file");
    return { mimeType: item.mimeType, base64: await window.waypostDev.readFileAsBase64(item.uri) };
  });
  return { mimeType, content: Buffer.from(base64, "base64").toString() };
}

test("the organizer shares the results from the dashboard", async ({ createUser, openPhone }) => {
  const photoHunt = await createPhotoHunt(createUser);
  await postPhoto(photoHunt.ana, photoHunt);
  const phone = await openPhone({
    user: photoHunt.organizer,
    path: `/organizer/${photoHunt.hunt.id}`,
  });

  await pressButton(phone, "Export");
  await pressButton(phone, "Export results");

  const { mimeType, content } = await readSharedFile(phone);
  expect(mimeType).toBe("text/csv");
  expect(content).toContain('\r\n1,,"Ana",80,1,');
});

test("the organizer shares the album", async ({ createUser, openPhone }) => {
  const photoHunt = await createPhotoHunt(createUser);
  await postPhoto(photoHunt.ana, photoHunt);
  const phone = await openPhone({
    user: photoHunt.organizer,
    path: `/organizer/${photoHunt.hunt.id}/export`,
  });

  await pressButton(phone, "Export photo album");

  const { mimeType, content } = await readSharedFile(phone);
  expect(mimeType).toBe("application/zip");
  expect(content).toContain("01 Find the fountain/Ana.jpg");
});
