import { readData } from "../api/client";
import { createHunt, createTasks, getTimeInHours, launchHunt } from "../api/hunts";
import { completeTask, joinHunt } from "../api/play";
import { type ApiUser, createUser } from "../api/users";
import { TEST_LOGINS } from "../test-logins";
import { LISBON_TASKS, MUSEUM_TASKS, OTHER_PLAYER_NAMES } from "./content";

async function hasHunts(organizer: ApiUser): Promise<boolean> {
  const params = { query: { role: "organizing" } } as const;
  const { items } = await readData(organizer.client.GET("/hunts", { params }));
  return items.length > 0;
}

async function seedRunningHunt(organizer: ApiUser, players: ApiUser[]): Promise<void> {
  const draft = await createHunt(organizer, {
    title: "Lisbon Old Town Dash",
    description: "Trams, tiles and viewpoints, from the river up to the castle.",
    endsAt: getTimeInHours(7 * 24),
  });
  const tasks = await createTasks(organizer, draft, LISBON_TASKS);
  const hunt = await launchHunt(organizer, draft);

  for (const [playerIndex, player] of players.entries()) {
    await joinHunt(player, hunt);
    const completionCount = (playerIndex % tasks.length) + 1;
    for (const task of tasks.slice(0, completionCount)) await completeTask(player, task);
  }
}

async function seedUpcomingHunt(organizer: ApiUser, players: ApiUser[]): Promise<void> {
  const draft = await createHunt(organizer, {
    title: "Night at the Tile Museum",
    startsAt: getTimeInHours(48),
    endsAt: getTimeInHours(52),
  });
  await createTasks(organizer, draft, MUSEUM_TASKS);
  const hunt = await launchHunt(organizer, draft);
  await Promise.all(players.map((player) => joinHunt(player, hunt)));
}

async function seedDraft(organizer: ApiUser): Promise<void> {
  await createHunt(organizer, {
    title: "Spring Team Offsite",
    startsAt: getTimeInHours(14 * 24),
    endsAt: getTimeInHours(14 * 24 + 4),
    teamMode: true,
  });
}

/** Adds the demo hunts through the public API, unless the first test login already has hunts. */
export async function seedDemoData(apiUrl: string): Promise<void> {
  const [organizerLogin] = TEST_LOGINS;
  const organizer = await createUser(apiUrl, { deviceCredential: organizerLogin.deviceCredential });
  if (await hasHunts(organizer)) return;

  const logins = [...TEST_LOGINS, ...OTHER_PLAYER_NAMES.map((displayName) => ({ displayName }))];
  const players = await Promise.all(logins.map((login) => createUser(apiUrl, login)));
  await seedRunningHunt(organizer, players);
  await seedUpcomingHunt(organizer, players);
  await seedDraft(organizer);
}
