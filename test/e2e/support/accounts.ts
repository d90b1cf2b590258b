import type { Page } from "@playwright/test";

export async function pressButton(phone: Page, name: string): Promise<void> {
  await phone.getByRole("button", { name, exact: true }).click();
}

export async function openSettings(phone: Page): Promise<void> {
  await pressButton(phone, "Open menu");
  await phone.getByRole("link", { name: "Settings" }).click();
}

/** Submits a code on the Restore screen, from Sign-in or from Settings. */
export async function submitRecoveryCode(phone: Page, recoveryCode: string): Promise<void> {
  await pressButton(phone, "Restore an account");
  await phone.getByRole("textbox", { name: "Recovery code" }).fill(recoveryCode);
  await pressButton(phone, "Restore");
}
