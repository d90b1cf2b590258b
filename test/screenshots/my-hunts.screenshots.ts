import { createHunt, createLaunchedHunt, getTimeInHours } from "../../dev/api/hunts";
import { joinHunt } from "../../dev/api/play";
import { expect, test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture-screen";

test("My Hunts without hunts", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser("Maya Chen") });

  await expect(phone.getByText("Create a hunt or join one with a code.")).toBeVisible();
  await captureScreen(phone, "my-hunts-empty");
});

test("My Hunts with a running hunt, an upcoming hunt and a draft", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser("Maya Chen");
  const { hunt } = await createLaunchedHunt(await createUser(), { title: "Lisbon Old Town Dash" });
  await joinHunt(user, hunt);
  const upcomingTimes = { startsAt: getTimeInHours(48), endsAt: getTimeInHours(52) };
  await createLaunchedHunt(user, { title: "Night at the Tile Museum", ...upcomingTimes });
  await createHunt(user, { title: "Spring Team Offsite", ...upcomingTimes });
  const phone = await openPhone({ user });

  await expect(phone.getByText("Spring Team Offsite")).toBeVisible();
  await captureScreen(phone, "my-hunts");
});
