import { readData, type Schemas } from "../../../dev/api/client";
import {
  createHunt,
  createLaunchedHunt,
  createTask,
  getTimeInHours,
  updateHunt,
} from "../../../dev/api/hunts";
import { joinHunt } from "../../../dev/api/play";
import type { ApiUser } from "../../../dev/api/users";
import { getButton, getField, pickTime, startTask } from "../support/editor";
import { expect, test } from "../support/fixtures";

async function listHunts(user: ApiUser): Promise<Schemas["Hunt"][]> {
  const params = { query: { role: "organizing" as const } };
  return (await readData(user.client.GET("/hunts", { params }))).items;
}

test("an organizer builds and launches a hunt with every task type and a reward", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const phone = await openPhone({ user });

  await getButton(phone, "Create Hunt").click();
  await getButton(phone, "Blank hunt").click();
  await getField(phone, "Title").fill("Harbour Offsite");
  await getButton(phone, "Add logo").click();
  await expect(getButton(phone, "Change logo")).toBeVisible();
  await phone.getByRole("switch", { name: "Team mode" }).click();
  await getButton(phone, "Tasks").click();

  await startTask(phone, "Photo", "Crew photo");
  await getButton(phone, "Save task").click();
  await startTask(phone, "Question", "The iron lady");
  await getField(phone, "Question").fill("Which tower opened in 1889?");
  await getField(phone, "Answer 1").fill("Eiffel Tower");
  await getButton(phone, "Add an answer").click();
  await getField(phone, "Answer 2").fill("Tour Eiffel");
  await getButton(phone, "Save task").click();
  await startTask(phone, "QR code", "Under the bench");
  await getButton(phone, "Save and show code").click();
  await getButton(phone, "Done").click();
  await startTask(phone, "GPS check-in", "Reach the square");
  await getField(phone, "Coordinates").fill("38,7075 -9,1364");
  await getButton(phone, "Save task").click();
  await expect(getButton(phone, "Edit Reach the square")).toBeVisible();
  await getButton(phone, "Back").click();

  await getButton(phone, "Rewards").click();
  await getButton(phone, "Add reward").click();
  await getField(phone, "Name").fill("Golden compass");
  await phone.getByRole("radio", { name: "By rank" }).click();
  await getButton(phone, "Save reward").click();
  await expect(getButton(phone, "Golden compass")).toBeVisible();
  await getButton(phone, "Back").click();
  await getButton(phone, "Launch").click();
  await expect(getButton(phone, "Share invitation")).toBeVisible();

  const hunts = await listHunts(user);
  expect(hunts).toMatchObject([
    { title: "Harbour Offsite", status: "launched", teamMode: true, logoKey: expect.any(String) },
  ]);
  const params = { path: { huntId: hunts[0]?.id ?? "" } };
  const tasks = await readData(user.client.GET("/hunts/{huntId}/tasks", { params }));
  expect(tasks.items).toMatchObject([
    { type: "photo", title: "Crew photo", points: 100 },
    { type: "question", answers: ["Eiffel Tower", "Tour Eiffel"] },
    { type: "qr", qrPayload: expect.stringMatching(/:[0-9A-HJKMNP-TV-Z]{8}$/) },
    { type: "gps", lat: 38.7075, lng: -9.1364, radiusM: 50 },
  ]);
  const rewards = await readData(user.client.GET("/hunts/{huntId}/rewards", { params }));
  expect(rewards.items).toMatchObject([
    { name: "Golden compass", topRank: 3, thresholdPoints: null },
  ]);
});

test("10:00 picked in Asia/Kolkata is stored as 04:30Z", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const phone = await openPhone({ user, path: "/editor", timezoneId: "Asia/Kolkata" });

  await getField(phone, "Title").fill("Victoria Memorial Walk");
  await pickTime(phone, "Starts", "2027-01-17T10:00");
  await getButton(phone, "Save draft").click();

  await expect(phone.getByText("Draft saved")).toBeVisible();
  expect(await listHunts(user)).toMatchObject([
    { startsAt: "2027-01-17T04:30:00.000Z", endsAt: "2027-01-17T07:30:00.000Z" },
  ]);
});

test("a launched hunt is deleted only after the typed confirmation", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });

  await getButton(phone, "Hunt options").click();
  await getButton(phone, "Delete hunt").click();
  await expect(getButton(phone, "Delete")).toBeDisabled();
  await getField(phone, "Type “delete” to confirm").fill("delete");
  await getButton(phone, "Delete").click();

  await expect(phone.getByText("Create a hunt or join one with a code.")).toBeVisible();
  expect(await listHunts(user)).toEqual([]);
});

test("an ended hunt can be archived", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user);
  await updateHunt(user, hunt, { endsAt: getTimeInHours(-0.5) });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });

  await getButton(phone, "Hunt options").click();
  await getButton(phone, "Archive hunt").click();
  await getButton(phone, "Archive").click();

  await expect(phone.getByText("Hunt archived")).toBeVisible();
  expect(await listHunts(user)).toMatchObject([{ status: "archived" }]);
});

test("an archived hunt can be unarchived", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user);
  await updateHunt(user, hunt, { endsAt: getTimeInHours(-0.5) });
  const params = { path: { huntId: hunt.id } };
  await readData(user.client.POST("/hunts/{huntId}/archive", { params }));
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });

  await getButton(phone, "Hunt options").click();
  await phone.getByRole("button", { name: "Unarchive hunt" }).click();

  await expect(phone.getByText("Hunt unarchived")).toBeVisible();
  await expect(getField(phone, "Title")).toBeEditable();
});

test("an edit that fails offline stays in the form and saves after reconnecting", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });
  await getField(phone, "Title").fill("New Town Dash");

  await phone.evaluate(() => window.waypostDev.setOffline(true));
  await getButton(phone, "Save changes").click();
  await expect(phone.getByRole("alert")).toContainText("Check your connection");
  await phone.evaluate(() => window.waypostDev.setOffline(false));
  await getButton(phone, "Save changes").click();

  await expect(phone.getByText("Changes saved")).toBeVisible();
  expect(await listHunts(user)).toMatchObject([{ title: "New Town Dash" }]);
});

test("a live update keeps the unsaved edits of other fields", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });
  await getField(phone, "Title").fill("New Town Dash");

  await updateHunt(user, hunt, { description: "Bring good shoes." });

  await expect(getField(phone, "Description")).toHaveValue("Bring good shoes.");
  await expect(getField(phone, "Title")).toHaveValue("New Town Dash");
  await expect(getButton(phone, "Save draft")).toBeVisible();
});

test("launching saves the unsaved edits", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  await createTask(user, hunt);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });

  await getField(phone, "Title").fill("New Town Dash");
  await getButton(phone, "Launch").click();

  await expect(phone.getByRole("img", { name: "QR code for New Town Dash" })).toBeVisible();
});

test("the invitation counts players as they join", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });
  await expect(phone.getByText("0 joined")).toBeVisible();

  await joinHunt(await createUser(), hunt);

  await expect(phone.getByText("1 joined")).toBeVisible();
});

test("Return to draft reopens the editor and keeps the code", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user);
  const phone = await openPhone({ user, path: `/organizer/${hunt.id}` });

  await getButton(phone, "Invite players").click();
  await getButton(phone, "Return to draft").click();
  await phone.getByRole("dialog").getByRole("button", { name: "Return to draft" }).click();

  await expect(getButton(phone, "Launch")).toBeVisible();
  expect(await listHunts(user)).toMatchObject([{ status: "draft", joinCode: hunt.joinCode }]);
});
