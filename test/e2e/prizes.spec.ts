import type { Page } from "@playwright/test";

import { createReward } from "../../dev/api/hunts";
import { completeTask } from "../../dev/api/play";
import { collectPrize, getClaimCode } from "../../dev/api/prizes";
import { formatClaimCode, toClaimPayload } from "../../src/shared/domain/claim-code";
import {
  expect,
  type Game,
  pressButton,
  scanCode,
  setOffline,
  test as playTest,
  waitUntilCached,
} from "./support/play";

interface PrizeFixtures {
  /** A hunt in which Maya Chen has earned a free coffee. */
  game: Game & { claimCode: string };
  playerPhone: Page;
  winnersPhone: Page;
}

const test = playTest.extend<PrizeFixtures>({
  game: async ({ createGame }, provide) => {
    const game = await createGame({ tasks: { question: { type: "question" } } });
    await createReward(game.organizer, game.hunt, { name: "Free coffee", thresholdPoints: 100 });
    await completeTask(game.player, game.tasks.question);
    await provide({ ...game, claimCode: await getClaimCode(game.player, game.hunt) });
  },
  playerPhone: async ({ game, openPhone }, provide) =>
    provide(await openPhone({ user: game.player, path: `/hunts/${game.hunt.id}/rewards` })),
  winnersPhone: async ({ game, openPhone }, provide) => {
    const phone = await openPhone({ user: game.organizer, path: `/organizer/${game.hunt.id}` });
    await pressButton(phone, "Winners");
    await provide(phone);
  },
});

test("the claim code is readable offline after a restart", async ({ game, playerPhone }) => {
  await waitUntilCached(playerPhone, game.claimCode);
  await setOffline(playerPhone, true);
  await playerPhone.reload();

  await playerPhone.getByText("Show to collect").click();

  await expect(playerPhone.getByText(formatClaimCode(game.claimCode))).toBeVisible();
});

test("a scanned prize is collected, and the player sees it", async ({
  game,
  playerPhone,
  winnersPhone,
}) => {
  await playerPhone.getByText("Show to collect").click();
  await pressButton(winnersPhone, "Scan a code");

  await scanCode(winnersPhone, toClaimPayload(game.claimCode));
  await pressButton(winnersPhone, "Mark as collected");

  await expect(playerPhone.getByText("Collected · 100 points")).toBeVisible();
});

test("a second scan says when the prize was collected", async ({ game, winnersPhone }) => {
  await collectPrize(game.organizer, game.hunt, game.claimCode);
  await pressButton(winnersPhone, "Scan a code");

  await scanCode(winnersPhone, toClaimPayload(game.claimCode));

  await expect(winnersPhone.getByText(/^Handed out on \d+ \w+, \d\d:\d\d\.$/)).toBeVisible();
});

test("an undone collection can be shown again", async ({ game, playerPhone, winnersPhone }) => {
  await collectPrize(game.organizer, game.hunt, game.claimCode);
  await expect(playerPhone.getByText("Collected", { exact: true })).toBeVisible();

  await winnersPhone.getByRole("tab", { name: "Collected 1" }).click();
  await winnersPhone.getByText("Maya Chen").click();
  await pressButton(winnersPhone, "Undo collection");

  await expect(playerPhone.getByText("Show to collect")).toBeVisible();
});

test("a code is typed when the camera is denied", async ({ game, winnersPhone }) => {
  await winnersPhone.evaluate(() => window.waypostDev.setPermission("camera", "denied"));
  await pressButton(winnersPhone, "Scan a code");

  const typedCode = formatClaimCode(game.claimCode).toLowerCase();
  await winnersPhone.getByRole("textbox", { name: "Claim code" }).fill(typedCode);
  await pressButton(winnersPhone, "Look up");

  await expect(winnersPhone.getByRole("button", { name: "Mark as collected" })).toBeVisible();
});
