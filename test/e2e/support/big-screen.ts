import type { Page } from "@playwright/test";

import { createPublicDisplay } from "../../../dev/api/public-display";
import type { ApiUser } from "../../../dev/api/users";

export const PROJECTOR_VIEWPORT = { width: 1920, height: 1080 };

export async function openBigScreen(
  page: Page,
  { organizer, hunt }: { organizer: ApiUser; hunt: { id: string } },
): Promise<void> {
  await page.goto(await createPublicDisplay(organizer, hunt.id));
  await page.getByRole("heading", { level: 1 }).waitFor();
}
