import { sendAnnouncement } from "../../dev/api/announcements";
import { createReward, getTimeInHours, updateHunt } from "../../dev/api/hunts";
import { getClaimCode } from "../../dev/api/prizes";
import { OLD_TOWN_HUNT } from "../../dev/demo/hunts/old-town";
import { createDemoUsers } from "../../dev/demo/seed";
import { getUser, seedHunt } from "../../dev/demo/seed-hunt";
import { toClaimPayload } from "../../src/shared/domain/claim-code";
import { expect, playTask, pressButton, scanCode, setOffline, test } from "../e2e/support/play";
import { captureScreen } from "./capture-screen";

const TASKS = { question: { type: "question" } } as const;

test("announcing", async ({ createGame, openPhone, openHuntHome }) => {
  const game = await createGame({ tasks: TASKS, teamName: "Night Owls" });
  const { organizer, hunt } = game;
  const phone = await openPhone({ user: organizer, path: `/organizer/${hunt.id}/announce` });
  await expect(phone.getByText("Nothing sent yet")).toBeVisible();
  await captureScreen(phone, "announce-empty");

  await sendAnnouncement(organizer, hunt, "Prizes are at the fountain at 17:15. Bring your phone!");
  await phone.getByRole("button", { name: /^Send to/ }).click();
  await expect(phone.getByRole("radio", { name: /^Night Owls/ })).toBeVisible();
  await captureScreen(phone, "announce-audience");

  await phone.getByRole("radio", { name: /^Night Owls/ }).click();
  await phone.getByRole("textbox", { name: "Message" }).fill("Your last photo came out black.");
  await pressButton(phone, "Send");
  await expect(phone.getByText("To Night Owls", { exact: true })).toBeVisible();
  await captureScreen(phone, "announce-sent");

  await captureScreen(await openHuntHome(game), "hunt-home-announcements");
});

test("changing the schedule", async ({ createGame, openPhone, openHuntHome }) => {
  const game = await createGame({ tasks: TASKS, hunt: { startsAt: getTimeInHours(1) } });
  const phone = await openPhone({ user: game.organizer, path: `/organizer/${game.hunt.id}` });
  await pressButton(phone, "Delay start");
  await phone.getByRole("textbox", { name: /^Note/ }).fill("We’re waiting out the rain.");
  await captureScreen(phone, "schedule-delay");

  await pressButton(phone, "Delay by 15 min");
  await expect(phone.getByText("Everyone has been told.")).toBeVisible();
  await updateHunt(game.organizer, game.hunt, { startsAt: getTimeInHours(-1) });
  await pressButton(phone, "Extend");
  await captureScreen(phone, "schedule-extend");

  await pressButton(phone, "End now");
  await captureScreen(phone, "schedule-end");

  const playerPhone = await openHuntHome(game);
  await setOffline(playerPhone, true);
  await pressButton(phone, "End hunt");
  await expect(phone.getByRole("button", { name: "Reopen" })).toBeVisible();
  await playTask(playerPhone, game.tasks.question);
  await setOffline(playerPhone, false);
  await expect(playerPhone.getByText("An organizer may still credit this")).toBeVisible();
  await captureScreen(playerPhone, "hunt-home-held");

  await playerPhone.getByText("1 with the organizer").last().click();
  await captureScreen(playerPhone, "uploads-held");

  await pressButton(playerPhone, "Back");
  await playerPhone.getByRole("button", { name: /^Announcements/ }).click();
  await captureScreen(playerPhone, "announcements");
});

test("handing out prizes", async ({ apiUrl, createUser, openPhone }) => {
  const [users, organizer] = await Promise.all([createDemoUsers(apiUrl), createUser()]);
  const hunt = await seedHunt(organizer, { ...OLD_TOWN_HUNT, state: "ended" }, users);
  await createReward(organizer, hunt, { name: "Finisher’s pin", thresholdPoints: 10 });
  const player = getUser(users, "Sofia Costa");
  const playerPhone = await openPhone({ user: player, path: `/hunts/${hunt.id}/rewards` });
  await expect(playerPhone.getByText("Show to collect").first()).toBeVisible();
  await captureScreen(playerPhone, "rewards-to-collect");

  await playerPhone.getByText("Show to collect").first().click();
  await captureScreen(playerPhone, "reward-claim-code");

  const phone = await openPhone({ user: organizer, path: `/organizer/${hunt.id}` });
  await expect(phone.getByText(/to hand out$/)).toBeVisible();
  await captureScreen(phone, "dashboard-winners");

  await pressButton(phone, "Winners");
  await expect(phone.getByText("Provisional", { exact: true }).first()).toBeVisible();
  await captureScreen(phone, "winners");

  await pressButton(phone, "Scan a code");
  await scanCode(phone, "https://example.com");
  await captureScreen(phone, "prize-scanner");

  await scanCode(phone, toClaimPayload(await getClaimCode(player, hunt)));
  await expect(phone.getByRole("button", { name: "Mark as collected" })).toBeVisible();
  await captureScreen(phone, "prize");

  await pressButton(phone, "Mark as collected");
  await expect(phone.getByText("Marked as collected")).toBeVisible();
  await captureScreen(phone, "prize-collected");

  await pressButton(phone, "Done");
  await pressButton(phone, "Type the code");
  await phone.getByRole("textbox", { name: "Claim code" }).fill("K7M4Q-X92AB");
  await captureScreen(phone, "prize-typed-code");

  await pressButton(phone, "Look up");
  await expect(phone.getByText("Nothing to hand out")).toBeVisible();
  await captureScreen(phone, "prize-unknown");
});
