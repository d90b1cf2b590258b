import { readData } from "../../../dev/api/client";
import { createHunt, createTask } from "../../../dev/api/hunts";
import { getButton } from "../support/editor";
import { expect, test } from "../support/fixtures";

test("acceptance 2: a draft without tasks cannot launch", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });

  await getButton(phone, "Launch").click();

  await expect(phone.getByRole("alert")).toHaveText("Add at least one task");
});

test("acceptance 3: launching a draft with a task shows a 6-character code", async ({
  createUser,
  openPhone,
}) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  await createTask(user, hunt);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });

  await getButton(phone, "Launch").click();

  await expect(getButton(phone, "Share invitation")).toBeVisible();
  const code = await phone
    .getByText(/^[0-9A-Z]{6}$/)
    .filter({ visible: true })
    .innerText();
  const params = { path: { huntId: hunt.id } };
  expect(await readData(user.client.GET("/hunts/{huntId}", { params }))).toMatchObject({
    status: "launched",
    joinCode: code,
  });
});
