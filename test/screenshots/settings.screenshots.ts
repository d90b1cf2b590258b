import { createRecoveryCode, restoreAccount, revokeOwnDevice } from "../../dev/api/accounts";
import { createHunt, createLaunchedHunt } from "../../dev/api/hunts";
import { joinHunt } from "../../dev/api/play";
import { openSettings, pressButton, submitRecoveryCode } from "../e2e/support/accounts";
import { expect, test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture-screen";

test("Settings, the profile and signing out", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser("Maya Chen") });
  await openSettings(phone);
  await expect(phone.getByText("Not set up")).toBeVisible();
  await captureScreen(phone, "settings");

  await pressButton(phone, "Edit profile");
  await pressButton(phone, "Add photo");
  await expect(phone.getByRole("button", { name: "Remove photo" })).toBeVisible();
  await captureScreen(phone, "edit-profile");
  await pressButton(phone, "Save");
  await phone.getByText("Profile saved").click();

  await pressButton(phone, "Sign out");
  await expect(phone.getByText("Remember my account")).toBeVisible();
  await captureScreen(phone, "sign-out");
  await pressButton(phone, "Remove from this phone");
  await expect(phone.getByText("has no recovery code")).toBeVisible();
  await captureScreen(phone, "sign-out-removal");

  await pressButton(phone, "Cancel");
  await pressButton(phone, "Sign out");
  await pressButton(phone, "Remember my account");
  await expect(phone.getByText("Continue as Maya Chen")).toBeVisible();
  await captureScreen(phone, "sign-in-remembered");
});

test("the recovery code and Restore", async ({ createUser, openPhone }) => {
  const phone = await openPhone({ user: await createUser("Maya Chen"), path: "/settings" });
  await pressButton(phone, "Recovery code");
  await expect(phone.getByText("Never lose your account")).toBeVisible();
  await captureScreen(phone, "recovery-code-intro");
  await pressButton(phone, "Create recovery code");
  await expect(phone.getByText("Save this code now")).toBeVisible();
  await captureScreen(phone, "recovery-code");

  await pressButton(phone, "I’ve saved it");
  await submitRecoveryCode(phone, "K7M4-QX2A-9TRB-55HD-WN3E-8GCV");
  await pressButton(phone, "Replace account");
  await expect(phone.getByText("No account has this recovery code")).toBeVisible();
  await captureScreen(phone, "restore-account-error");
});

test("signed-in phones and a revoked phone", async ({ apiUrl, createUser, openPhone }) => {
  const recoveryCode = await createRecoveryCode(await createUser("Maya Chen"));
  const user = await restoreAccount(apiUrl, recoveryCode, "iPhone");
  await restoreAccount(apiUrl, recoveryCode, "Pixel 9 Pro");
  const phone = await openPhone({ user, path: "/settings/phones" });
  await expect(phone.getByText("Pixel 9 Pro")).toBeVisible();
  await captureScreen(phone, "signed-in-phones");

  await revokeOwnDevice(user);
  await pressButton(phone, "Try again");
  await expect(phone.getByText("This phone was removed")).toBeVisible();
  await captureScreen(phone, "phone-revoked");
});

test("deleting an account that owns hunts", async ({ createUser, openPhone }) => {
  const user = await createUser("Maya Chen");
  await createHunt(user, { title: "Spring Team Offsite" });
  const { hunt } = await createLaunchedHunt(user, { title: "Lisbon Old Town Dash" });
  await joinHunt(await createUser(), hunt);
  const phone = await openPhone({ user, path: "/settings/delete-account" });
  await expect(phone.getByText("Will end and be archived")).toBeVisible();
  await captureScreen(phone, "delete-account");

  await pressButton(phone, "Delete my account");
  await phone.getByRole("textbox").fill("delete");
  await captureScreen(phone, "delete-account-confirmation");
});

test("the recovery code suggestion after a launch", async ({ createUser, openPhone }) => {
  const user = await createUser("Maya Chen");
  const { hunt } = await createLaunchedHunt(user);
  const phone = await openPhone({ user, path: `/editor/${hunt.id}/invitation` });
  await phone.getByRole("button", { name: "Save a recovery code" }).scrollIntoViewIfNeeded();
  await captureScreen(phone, "recovery-code-suggestion");
});
