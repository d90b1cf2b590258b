import { expect, test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture-screen";

test("Sign-in", async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureScreen(phone, "sign-in");

  await phone.evaluate(() => window.waypostDev.setOffline(true));
  await phone.getByRole("button", { name: "Sign in" }).click();
  await expect(phone.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(phone, "sign-in-error");
});
