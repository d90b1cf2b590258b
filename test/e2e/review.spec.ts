import type { Page } from "@playwright/test";

import type { TaskFields } from "../../dev/api/hunts";
import { createImage } from "../../dev/api/media";
import {
  completeTask,
  joinHunt,
  submitWrongAnswer,
  submitCompletion,
  submitPhoto,
} from "../../dev/api/play";
import type { ApiUser } from "../../dev/api/users";
import { getButton, getField } from "./support/editor";
import { expect, type Game, playTask, pressButton, test as baseTest } from "./support/play";

const TASKS = {
  photo: { type: "photo", title: "Team pyramid" },
  question: { type: "question", title: "Name the landmark", answers: ["Eifel Tower"] },
  gps: { type: "gps", title: "Reach the harbour" },
} satisfies Record<string, TaskFields>;

interface Fixtures {
  /** Maya Chen plays for the Night Owls. */
  game: Game<keyof typeof TASKS>;
  /** Plays for the Foxes. */
  ben: ApiUser;
  openOrganizerScreen: (path?: string) => Promise<Page>;
}

const test = baseTest.extend<Fixtures>({
  game: async ({ createGame }, provide) =>
    provide(await createGame({ tasks: TASKS, teamName: "Night Owls" })),
  ben: async ({ game, createUser }, provide) => {
    const ben = await createUser("Ben");
    await joinHunt(ben, game.hunt, "Foxes");
    await provide(ben);
  },
  openOrganizerScreen: async ({ game, openPhone }, provide) =>
    provide((path = "") =>
      openPhone({ user: game.organizer, path: `/organizer/${game.hunt.id}${path}` }),
    ),
});

test("the dashboard follows play live", async ({ game, ben, openPhone, openHuntHome }) => {
  const organizerPhone = await openPhone({ user: game.organizer });
  await pressButton(organizerPhone, game.hunt.title);
  await expect(getButton(organizerPhone, "Team pyramid, 0%")).toBeVisible();

  await playTask(await openHuntHome(game, ben), game.tasks.photo);

  await expect(getButton(organizerPhone, "Team pyramid, 50%")).toBeVisible();
});

test("the photos open from the dashboard and lead back to it", async ({
  game,
  openOrganizerScreen,
}) => {
  await submitPhoto(game.player, game.tasks.photo);
  const phone = await openOrganizerScreen();

  await pressButton(phone, "Photos");
  await expect(phone.getByRole("button", { name: /Maya Chen/ })).toBeVisible();
  await pressButton(phone, "Back");

  await expect(getButton(phone, "Review")).toBeVisible();
});

test("a team's black photo is rejected, and the player is told and retries", async ({
  game,
  openOrganizerScreen,
  openHuntHome,
}) => {
  await submitPhoto(game.player, game.tasks.photo, { image: await createImage("#000000") });
  const playerPhone = await openHuntHome(game);
  const organizerPhone = await openOrganizerScreen("/review");

  await pressButton(organizerPhone, "Reject");
  await organizerPhone.getByRole("radio", { name: "We can’t see anything" }).click();
  await pressButton(organizerPhone, "Reject completion");

  await expect(playerPhone.getByText("A task wasn’t accepted")).toBeVisible();
  await expect(playerPhone.getByText("Not accepted: We can’t see anything")).toBeVisible();
  await playTask(playerPhone, game.tasks.photo);
  await expect(playerPhone.getByText("Done · +100")).toBeVisible();
});

test("a bonus reaches the player's points", async ({ game, openOrganizerScreen, openHuntHome }) => {
  await completeTask(game.player, game.tasks.photo);
  const playerPhone = await openHuntHome(game);
  const organizerPhone = await openOrganizerScreen("/review");

  await pressButton(organizerPhone, "Adjust points");
  await getField(organizerPhone, "Points").fill("25");
  await pressButton(organizerPhone, "Save bonus");

  await expect(playerPhone.getByText("Done · +125")).toBeVisible();
});

test("accepting the answer that a typo refused credits its players", async ({
  game,
  ben,
  openOrganizerScreen,
  openHuntHome,
}) => {
  const playerPhone = await openHuntHome(game);
  const organizerPhone = await openOrganizerScreen();
  for (const player of [game.player, ben]) {
    await submitWrongAnswer(player, game.tasks.question, "Eiffel Tower");
  }
  await expect(organizerPhone.getByText("2 teams answered “Eiffel Tower”")).toBeVisible();

  await pressButton(organizerPhone, "Accept it: Eiffel Tower");
  await pressButton(organizerPhone, "Accept");

  await expect(playerPhone.getByText("Done · +100")).toBeVisible();
  await expect(getButton(organizerPhone, "Name the landmark, 100%")).toBeVisible();
});

test("a task is credited by hand", async ({ game, openOrganizerScreen, openHuntHome }) => {
  const playerPhone = await openHuntHome(game);
  const organizerPhone = await openOrganizerScreen("/review");

  await pressButton(organizerPhone, "Credit a task");
  await pressButton(organizerPhone, "Task");
  await pressButton(organizerPhone, "Reach the harbour");
  await pressButton(organizerPhone, "Player");
  await organizerPhone.getByRole("radio", { name: "Maya Chen" }).click();
  await pressButton(organizerPhone, "Credit task");

  await expect(organizerPhone.getByText("Credited by an organizer")).toBeVisible();
  await expect(playerPhone.getByText("Done · +100")).toBeVisible();
});

test("a mock location needs attention until it is marked as fine", async ({
  game,
  openOrganizerScreen,
}) => {
  const { lat, lng } = game.tasks.gps;
  await submitCompletion(game.player, game.tasks.gps, {
    lat: lat ?? 0,
    lng: lng ?? 0,
    isLocationMocked: true,
  });
  const phone = await openOrganizerScreen();

  await pressButton(phone, "1 flagged completion to check");
  await pressButton(phone, "It’s fine");
  await expect(phone.getByText("Checked", { exact: true })).toBeVisible();
  await pressButton(phone, "Back");

  await expect(getButton(phone, "Reach the harbour, 100%")).toBeVisible();
  await expect(getButton(phone, "1 flagged completion to check")).toBeHidden();
});

test("a new completion waits behind a button instead of moving the feed", async ({
  game,
  ben,
  openOrganizerScreen,
}) => {
  await completeTask(game.player, game.tasks.question);
  const phone = await openOrganizerScreen("/review");
  await expect(phone.getByText("Maya Chen")).toBeVisible();

  await completeTask(ben, game.tasks.question);

  await expect(getButton(phone, "1 new")).toBeVisible();
  await expect(phone.getByText("Ben", { exact: true })).toBeHidden();
  await pressButton(phone, "1 new");
  await expect(phone.getByText("Ben", { exact: true })).toBeVisible();
});

test("the feed is filtered by team", async ({ game, ben, openOrganizerScreen }) => {
  await completeTask(game.player, game.tasks.question);
  await completeTask(ben, game.tasks.gps);
  const phone = await openOrganizerScreen("/review");

  await pressButton(phone, "Filter by team");
  await phone.getByRole("radio", { name: "Ben" }).click();

  await expect(getButton(phone, "Filter by team: Foxes")).toBeVisible();
  await expect(phone.getByText("Reach the harbour")).toBeVisible();
  await expect(phone.getByText("Name the landmark")).toBeHidden();
});

test("the audit log shows the corrections", async ({ game, openOrganizerScreen }) => {
  const { client } = game.organizer;
  const { completion } = await completeTask(game.player, game.tasks.photo);
  const params = { path: { completionId: completion.id } };
  await client.PATCH("/completions/{completionId}", { params, body: { adjustment: 25 } });
  await client.PATCH("/completions/{completionId}", {
    params,
    body: { status: "rejected", reason: "It’s black" },
  });
  await client.PATCH("/tasks/{taskId}", {
    params: { path: { taskId: game.tasks.question.id } },
    body: { answers: ["Eiffel Tower"] },
  });
  await client.POST("/tasks/{taskId}/credits", {
    params: { path: { taskId: game.tasks.gps.id } },
    body: { participantId: completion.participantId },
  });
  const phone = await openOrganizerScreen();

  await pressButton(phone, "Audit log");

  await expect(phone.getByText(/^(Credited|Accepted|Rejected|Reason:|Gave) /)).toHaveText([
    "Credited “Reach the harbour” to Maya Chen",
    "Accepted the answer “Eiffel Tower” for “Name the landmark”",
    "Rejected “Team pyramid” by Maya Chen",
    "Reason: It’s black",
    "Gave Maya Chen a +25 bonus for “Team pyramid”",
  ]);
});
