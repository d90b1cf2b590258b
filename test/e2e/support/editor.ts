import type { Locator, Page } from "@playwright/test";

export function getButton(phone: Page, name: string): Locator {
  return phone.getByRole("button", { name, exact: true });
}

export function getField(phone: Page, name: string): Locator {
  return phone.getByRole("textbox", { name, exact: true });
}

/** `localTime` is in the phone's zone, such as `2030-01-31T14:00`. */
export async function pickTime(
  phone: Page,
  fieldName: "Starts" | "Ends",
  localTime: string,
): Promise<void> {
  await getButton(phone, fieldName).click();
  await phone.getByLabel("Date and time").fill(localTime);
  await getButton(phone, "Done").click();
}

/** Opens a new task from the Task List, and enters its type and title. */
export async function startTask(phone: Page, typeLabel: string, title: string): Promise<void> {
  await getButton(phone, "Add task").click();
  await phone.getByRole("radio", { name: typeLabel }).click();
  await getField(phone, "Title").fill(title);
}
