import { screen } from "@testing-library/react-native";

import { createHunt, createLaunchedHunt } from "../../dev/api/hunts";
import { joinHunt } from "../../dev/api/play";
import { setUpFlows } from "./set-up-flows";

const { createUser, renderApp } = setUpFlows();

it("lists a hunt that the user organizes", async () => {
  const user = await createUser();
  await createHunt(user, { title: "Harbour Trail" });

  await renderApp({ user });

  expect(await screen.findByText("Harbour Trail")).toBeOnTheScreen();
});

it("lists a hunt that the user has joined", async () => {
  const user = await createUser();
  const { hunt } = await createLaunchedHunt(await createUser(), { title: "Castle Walk" });
  await joinHunt(user, hunt);

  await renderApp({ user });

  expect(await screen.findByText("Castle Walk")).toBeOnTheScreen();
});
