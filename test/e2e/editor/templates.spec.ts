import { createHunt, createLaunchedHunt, createTask } from "../../../dev/api/hunts";
import { getButton, getField } from "../support/editor";
import { expect, test } from "../support/fixtures";

test("a template hunt is launched from My Hunts in four taps", async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone({ user: await createUser() });

  for (const label of ["Create Hunt", "Office Offsite", "Use this template", "Launch"]) {
    await getButton(phone, label).click();
  }

  await expect(getButton(phone, "Share invitation")).toBeVisible();
});

test("a template that is used again after a lost response makes one hunt", async ({
  createUser,
  openPhone,
}) => {
  const phone = await openPhone({ user: await createUser(), path: "/create/wedding" });
  await phone.route(
    "**/templates/wedding/hunts",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(phone, "Use this template").click();
  await expect(phone.getByText("We can’t reach Waypost")).toBeVisible();
  await getButton(phone, "Use this template").click();
  await expect(getField(phone, "Title")).toHaveValue("Wedding");
  await getButton(phone, "Back").click();

  await expect(getButton(phone, "Wedding")).toHaveCount(1);
});

test("a duplicate of a launched hunt opens as a draft", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(user, { title: "Spring Dash" });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}` });

  await getButton(phone, "Hunt options").click();
  await getButton(phone, "Duplicate").click();

  await expect(getField(phone, "Title")).toHaveValue("Spring Dash (copy)");
  await expect(getButton(phone, "Launch")).toBeVisible();
});

test("a duplicated task is listed with its original", async ({ createUser, openPhone }) => {
  const user = await createUser();
  const hunt = await createHunt(user);
  await createTask(user, hunt, { type: "qr", title: "Bench" });
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/tasks` });

  await getButton(phone, "Edit Bench").click();
  await getButton(phone, "Duplicate").click();
  await expect(getField(phone, "Title")).toHaveValue("Bench (copy)");
  await getButton(phone, "Done").click();

  await expect(getButton(phone, "Edit Bench")).toBeVisible();
  await expect(getButton(phone, "Edit Bench (copy)")).toBeVisible();
});
