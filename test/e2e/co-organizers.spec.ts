import { createLaunchedHunt } from "../../dev/api/hunts";
import { addCoOrganizer } from "../../dev/api/roster";
import { expect, pressButton, test } from "./support/play";
import { pressButtons } from "./support/roster";

test("a co-organizer joins with the owner's code", async ({ createUser, openPhone }) => {
  const owner = await createUser();
  const { hunt } = await createLaunchedHunt(owner);
  const ownerPhone = await openPhone({ user: owner, path: `/organizer/${hunt.id}` });
  await pressButtons(ownerPhone, "Organizers", "Create a code");
  const code = await ownerPhone.getByRole("img", { name: /^Co-organizer code/ }).innerText();
  const phone = await openPhone({ user: await createUser("Cora Diaz") });

  await pressButtons(phone, "Join Hunt", "I have a co-organizer code");
  await phone.getByRole("textbox", { name: "Co-organizer code" }).fill(code.replaceAll("\n", "-"));
  await pressButton(phone, "Join as co-organizer");

  await expect(phone.getByRole("button", { name: "Audit log" })).toBeVisible();
  await expect(ownerPhone.getByText("Cora Diaz")).toBeVisible();
});

test("a co-organizer edits the hunt but cannot delete it", async ({ createUser, openPhone }) => {
  const [owner, coOrganizer] = await Promise.all([createUser(), createUser()]);
  const { hunt } = await createLaunchedHunt(owner);
  await addCoOrganizer(owner, hunt, coOrganizer);
  const phone = await openPhone({ user: coOrganizer, path: `/editor/${hunt.id}` });

  await phone.getByRole("textbox", { name: "Title" }).fill("Harbour Offsite");
  await phone.getByRole("button", { name: /^Save/ }).click();
  await expect(phone.getByText("Changes saved")).toBeVisible();
  await pressButton(phone, "Hunt options");

  await expect(phone.getByRole("button", { name: "Archive hunt" })).toBeVisible();
  await expect(phone.getByRole("button", { name: "Delete hunt" })).toHaveCount(0);
});

test("a transfer swaps the owner's and the co-organizer's roles live", async ({
  createUser,
  openPhone,
}) => {
  const [owner, coOrganizer] = await Promise.all([createUser(), createUser("Cora Diaz")]);
  const { hunt } = await createLaunchedHunt(owner);
  await addCoOrganizer(owner, hunt, coOrganizer);
  const path = `/organizer/${hunt.id}/organizers`;
  const coOrganizerPhone = await openPhone({ user: coOrganizer, path });
  const ownerPhone = await openPhone({ user: owner, path });

  await pressButtons(ownerPhone, "Cora Diaz", "Make owner", "Transfer");

  await expect(coOrganizerPhone.getByText("You · Owner")).toBeVisible();
  await expect(ownerPhone.getByRole("button", { name: "Stop organizing" })).toBeVisible();
});
