import type { Page } from "@playwright/test";

import { getTimeInHours } from "../../dev/api/hunts";
import { joinHunt } from "../../dev/api/play";
import { sendAnnouncement } from "../../dev/api/announcements";
import {
  expect,
  type Game,
  playTask,
  pressButton,
  setOffline,
  test as playTest,
  waitUntilCached,
} from "./support/play";

const TASKS = { question: { type: "question" } } as const;

const test = playTest.extend<{ openDashboard: (game: Game) => Promise<Page> }>({
  openDashboard: ({ openPhone }, provide) =>
    provide(({ organizer, hunt }) => openPhone({ user: organizer, path: `/organizer/${hunt.id}` })),
});

async function writeAnnouncement(phone: Page, text: string): Promise<void> {
  await phone.getByRole("textbox", { name: "Message" }).fill(text);
  await pressButton(phone, "Send");
  await expect(phone.getByRole("textbox", { name: "Message" })).toBeEmpty();
}

function openAnnouncements(phone: Page): Promise<void> {
  return phone.getByRole("button", { name: /^Announcements/ }).click();
}

async function endHunt(organizerPhone: Page): Promise<void> {
  await pressButton(organizerPhone, "Extend");
  await pressButton(organizerPhone, "End now");
  await expect(organizerPhone.getByText("Phones without signal learn of it late")).toBeVisible();
  await pressButton(organizerPhone, "End hunt");
  await expect(organizerPhone.getByRole("button", { name: "Reopen" })).toBeVisible();
}

test("an announcement to everyone appears live", async ({
  createGame,
  openDashboard,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: TASKS });
  const [organizerPhone, phone] = await Promise.all([openDashboard(game), openHuntHome(game)]);

  await pressButton(organizerPhone, "Announce");
  await writeAnnouncement(organizerPhone, "Prizes at the fountain");

  await expect(phone.getByText("Prizes at the fountain")).toBeVisible();
});

test("an announcement to a team reaches no other team", async ({
  createGame,
  createUser,
  openDashboard,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: TASKS, teamName: "Owls" });
  const fox = await createUser();
  await joinHunt(fox, game.hunt, "Foxes");
  const [organizerPhone, owlPhone, foxPhone] = await Promise.all([
    openDashboard(game),
    openHuntHome(game),
    openHuntHome(game, fox),
  ]);
  await Promise.all([owlPhone, foxPhone].map(openAnnouncements));

  await pressButton(organizerPhone, "Announce");
  await organizerPhone.getByRole("button", { name: /^Send to/ }).click();
  await organizerPhone.getByRole("radio", { name: /^Owls/ }).click();
  await writeAnnouncement(organizerPhone, "Turn back");
  await sendAnnouncement(game.organizer, game.hunt, "Hello all");

  await expect(owlPhone.getByText("To Owls")).toBeVisible();
  await expect(foxPhone.getByText("To everyone")).toBeVisible();
  await expect(foxPhone.getByText("Turn back")).toHaveCount(0);
});

test("someone who joined later reads an announcement offline", async ({
  createGame,
  createUser,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: TASKS });
  await sendAnnouncement(game.organizer, game.hunt, "Stay off the tram tracks");
  const latecomer = await createUser();
  await joinHunt(latecomer, game.hunt);
  const phone = await openHuntHome(game, latecomer);
  await waitUntilCached(phone, "Stay off the tram tracks");
  await setOffline(phone, true);
  await phone.reload();

  await openAnnouncements(phone);

  await expect(phone.getByText("Stay off the tram tracks")).toBeVisible();
});

test("a delayed start is announced in the player's time zone", async ({
  createGame,
  openDashboard,
  openPhone,
}) => {
  const hunt = { startsAt: "2099-06-01T09:00:00Z", endsAt: "2099-06-01T12:00:00Z" };
  const game = await createGame({ tasks: TASKS, hunt });
  const path = `/hunts/${game.hunt.id}/announcements`;
  const [organizerPhone, phone] = await Promise.all([
    openDashboard(game),
    openPhone({ user: game.player, path, timezoneId: "Asia/Tokyo" }),
  ]);

  await pressButton(organizerPhone, "Delay start");
  await organizerPhone.getByRole("radio", { name: "30 min" }).click();
  await organizerPhone.getByRole("textbox", { name: /^Note/ }).fill("It’s raining.");
  await pressButton(organizerPhone, "Delay by 30 min");

  await expect(
    phone.getByText("We now start on 1 Jun, 18:30. It’s raining.").first(),
  ).toBeVisible();
});

test("Extend moves the player's countdown", async ({ createGame, openDashboard, openHuntHome }) => {
  const game = await createGame({ tasks: TASKS, hunt: { endsAt: getTimeInHours(0.9) } });
  const [organizerPhone, phone] = await Promise.all([openDashboard(game), openHuntHome(game)]);

  await pressButton(organizerPhone, "Extend");
  await organizerPhone.getByRole("radio", { name: "2 h" }).click();
  await pressButton(organizerPhone, "Extend by 2 h");

  await expect(phone.getByText(/^Ends in 2:/)).toBeVisible();
});

test("what an offline phone did after End now is credited in Review", async ({
  createGame,
  openDashboard,
  openHuntHome,
}) => {
  const game = await createGame({ tasks: TASKS });
  const [organizerPhone, phone] = await Promise.all([openDashboard(game), openHuntHome(game)]);
  await setOffline(phone, true);
  await endHunt(organizerPhone);
  await playTask(phone, game.tasks.question);
  await setOffline(phone, false);
  await expect(phone.getByText("An organizer may still credit this")).toBeVisible();

  await pressButton(organizerPhone, "Review");
  await pressButton(organizerPhone, "Credit it");

  await expect(phone.getByText("Done · +100")).toBeVisible();
  await expect(phone.getByText("1 with the organizer")).toBeHidden();
});
