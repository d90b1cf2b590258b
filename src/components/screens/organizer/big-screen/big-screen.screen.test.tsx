import { screen } from "@testing-library/react-native";

import { createHunt } from "../../../../../test/fixtures/entities";
import { pressButton } from "../../../../../test/support/press-button";
import { createTestContext, renderApp } from "../../../../../test/support/render-app";

const DISPLAY_URL = "https://waypost.example/display#TOKEN";

it("keeps showing a link that could not be turned off, and says why", async () => {
  const context = await createTestContext();
  context.server
    .on("GET /hunts/hunt-1", () => createHunt({ isOrganizer: true }))
    .on("GET /hunts/hunt-1/public-display", () => ({ url: DISPLAY_URL }));
  await renderApp(context, { path: "organizer/hunt-1/big-screen" });
  await pressButton("Turn off");
  context.server.isReachable = false;

  await pressButton("Turn off link");

  expect(await screen.findByText(/^We can’t reach Waypost/)).toBeOnTheScreen();
  expect(screen.getByText(DISPLAY_URL)).toBeOnTheScreen();
});
