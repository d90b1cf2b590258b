import type { Page } from "@playwright/test";

import { pressButton } from "./play";

/** Presses the buttons one after another, as through a row, its sheet and a confirmation. */
export async function pressButtons(phone: Page, ...names: string[]): Promise<void> {
  for (const name of names) await pressButton(phone, name);
}

export async function enterJoinCode(phone: Page, joinCode: string): Promise<void> {
  await pressButton(phone, "Join Hunt");
  await phone.getByLabel("Hunt code").fill(joinCode);
}

export function openTeamsTab(phone: Page): Promise<void> {
  return phone.getByRole("tab", { name: "Teams" }).click();
}
