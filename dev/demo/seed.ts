import { sendAnnouncement } from "../api/announcements";
import { readData } from "../api/client";
import { type ApiUser, createUser } from "../api/users";
import { TEST_LOGINS } from "../test-logins";
import { OTHER_PLAYER_NAMES, type PlayerName } from "./demo-hunt";
import { ALFAMA_TOUR } from "./hunts/alfama-tour";
import { OLD_TOWN_HUNT } from "./hunts/old-town";
import { GARDEN_HUNT, MUSEUM_HUNT, OFFSITE_HUNT, RIVERSIDE_HUNT } from "./hunts/other-hunts";
import { type DemoUsers, seedHunt } from "./seed-hunt";

/** In order of creation. My Hunts lists the newest first. */
const DEMO_HUNTS = [
  OFFSITE_HUNT,
  RIVERSIDE_HUNT,
  MUSEUM_HUNT,
  GARDEN_HUNT,
  ALFAMA_TOUR,
  OLD_TOWN_HUNT,
];

const DEMO_ANNOUNCEMENT = "Welcome! Mind the trams, and collect your prizes by the river.";

async function hasHunts(organizer: ApiUser): Promise<boolean> {
  const params = { query: { role: "organizing" } } as const;
  const { items } = await readData(organizer.client.GET("/hunts", { params }));
  return items.length > 0;
}

/** Creates an account for each demo player. One without an entry in `logins` has a random credential. */
export async function createDemoUsers(
  apiUrl: string,
  logins: readonly { displayName: PlayerName; deviceCredential: string }[] = [],
): Promise<DemoUsers> {
  const names = [...TEST_LOGINS.map(({ displayName }) => displayName), ...OTHER_PLAYER_NAMES];
  const users = new Map<PlayerName, ApiUser>();
  for (const name of names) {
    const login = logins.find(({ displayName }) => displayName === name);
    users.set(name, await createUser(apiUrl, login ?? { displayName: name }));
  }
  return users;
}

/** Adds the demo hunts through the public API, unless the first test login already has hunts. */
export async function seedDemoData(apiUrl: string): Promise<void> {
  const [organizerLogin] = TEST_LOGINS;
  const organizer = await createUser(apiUrl, { deviceCredential: organizerLogin.deviceCredential });
  if (await hasHunts(organizer)) return;

  const users = await createDemoUsers(apiUrl, TEST_LOGINS);
  for (const demoHunt of DEMO_HUNTS) {
    const hunt = await seedHunt(organizer, demoHunt, users);
    if (demoHunt === OLD_TOWN_HUNT) await sendAnnouncement(organizer, hunt, DEMO_ANNOUNCEMENT);
  }
}
