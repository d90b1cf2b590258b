import jsQR from "jsqr";
import sharp from "sharp";

import { readData } from "../../../dev/api/client";
import { createHunt, createLaunchedHunt, createTask, createTasks } from "../../../dev/api/hunts";
import { completeTask, joinHunt } from "../../../dev/api/play";
import { getButton, getField } from "../support/editor";
import { expect, test } from "../support/fixtures";

async function decodeQrImage(image: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test("the shared QR image decodes to the task's payload", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const task = await createTask(user, hunt, { type: "qr", qrSecret: "K7M4QX9B" });
  const path = `/editor/${hunt.id}/task/${task.id}`;
  const phone = await openPhone({ user, path, deviceScaleFactor: 2 });

  await getButton(phone, "Share or print").click();

  await phone.waitForFunction(() => window.waypostDev.getState().sharedItems.length > 0);
  const base64 = await phone.evaluate(() => {
    const [item] = window.waypostDev.getState().sharedItems;
    return item?.kind === "file" ? window.waypostDev.readFileAsBase64(item.uri) : "";
  });
  expect(await decodeQrImage(Buffer.from(base64, "base64"))).toBe(
    `hunt:${hunt.id}:task:${task.id}:K7M4QX9B`,
  );
});

test("moves made before the server answers are saved in order", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  await createTasks(
    user,
    hunt,
    ["A", "B", "C", "D"].map((title) => ({ title })),
  );
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });
  let releaseRequests = (): void => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await phone.route("**/order", (route) => release.then(() => route.continue()));

  await getButton(phone, "Move D up").click();
  await getButton(phone, "Move D up").click();
  await getButton(phone, "Move A down").click();
  await expect(getButton(phone, "Move D up")).toBeDisabled();
  releaseRequests();

  const params = { path: { huntId: hunt.id } };
  await expect
    .poll(async () => (await readData(user.client.GET("/hunts/{huntId}/tasks", { params }))).items)
    .toMatchObject([{ title: "D" }, { title: "A" }, { title: "B" }, { title: "C" }]);
});

test("changing a completed task's points names the affected players", async ({
  createUser,
  openPhone,
}) => {
  const [user, player] = [await createUser(), await createUser()];
  const { hunt, task } = await createLaunchedHunt(user, {}, { title: "The iron lady" });
  await joinHunt(player, hunt);
  await completeTask(player, task);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });

  await getButton(phone, "Edit The iron lady").click();
  await getField(phone, "Points").fill("50");
  await getButton(phone, "Save changes").click();
  await expect(phone.getByText("That changes the score of 1 player.")).toBeVisible();
  await getButton(phone, "Change points").click();

  await expect(getButton(phone, "Edit The iron lady")).toContainText("50 points");
});

test("deleting a completed task names the affected players", async ({ createUser, openPhone }) => {
  const [user, player] = [await createUser(), await createUser()];
  const { hunt, task } = await createLaunchedHunt(user, {}, { title: "The iron lady" });
  await createTask(user, hunt, { title: "Crew photo", type: "photo" });
  await joinHunt(player, hunt);
  await completeTask(player, task);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });

  await getButton(phone, "Edit The iron lady").click();
  await getButton(phone, "Delete task").click();
  await expect(phone.getByText("1 player will lose this task’s points.")).toBeVisible();
  await getButton(phone, "Delete").click();

  await expect(getButton(phone, "Edit Crew photo")).toBeVisible();
  await expect(getButton(phone, "Edit The iron lady")).toBeHidden();
});
