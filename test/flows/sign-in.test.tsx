import { fireEvent, screen } from "@testing-library/react-native";

import { setUpFlows } from "./set-up-flows";

const { createUser, renderApp } = setUpFlows();

it("signs in to a new account that has no hunts", async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("Create a hunt or join one with a code.")).toBeOnTheScreen();
});

it("signs in again after the server rejects the stored token", async () => {
  const user = await createUser();
  await renderApp({ user: { ...user, session: { ...user.session, token: "revoked" } } });

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Create a hunt or join one with a code.")).toBeOnTheScreen();
});
