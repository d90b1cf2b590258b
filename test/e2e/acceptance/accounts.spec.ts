import { expect, test } from "../support/fixtures";

test("acceptance 1: a new account has no hunts and sees the empty hint", async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.getByRole("button", { name: "Sign in" }).click();

  await expect(phone.getByText("Create a hunt or join one with a code.")).toBeVisible();
});
