import { fireEvent, screen } from "@testing-library/react-native";

import { createLaunchedHunt } from "../../dev/api/hunts";
import { setUpFlows } from "./set-up-flows";

const { createUser, renderApp } = setUpFlows();

it("starts on the preview of the linked hunt", async () => {
  const { hunt } = await createLaunchedHunt(await createUser());

  await renderApp({ user: await createUser(), path: `join/${hunt.joinCode}` });

  expect(await screen.findByRole("heading", { name: "Old Town Dash" })).toBeOnTheScreen();
});

it("opens the preview of the linked hunt after sign-in", async () => {
  const { hunt } = await createLaunchedHunt(await createUser());
  await renderApp({ path: `join/${hunt.joinCode}` });

  fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));

  expect(await screen.findByRole("heading", { name: "Old Town Dash" })).toBeOnTheScreen();
});
