import { fireEvent, screen } from "@testing-library/react-native";

import { createHunt, createPage } from "../../../../../test/fixtures/entities";
import { createPrize } from "../../../../../test/fixtures/prizes";
import { createErrorResponse } from "../../../../../test/support/fake-server";
import { pressButton } from "../../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";
import { serveHunt } from "../../../../../test/support/serve-hunt";

const PRIZE_PATH = "/hunts/hunt-1/prizes/K7M4QX92AB";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  serveHunt(context.server, { hunt: createHunt({ isOrganizer: true }) });
  context.server
    .on("GET /hunts/hunt-1/prizes", () => createPage([createPrize()]))
    .on(`GET ${PRIZE_PATH}`, () => createPrize());
});

async function openPrize(): Promise<void> {
  await renderApp(context, { path: "organizer/hunt-1/winners" });
  fireEvent.press(await screen.findByText("Ana"));
}

it("says that a prize was withdrawn since the list loaded", async () => {
  context.server.on(`GET ${PRIZE_PATH}`, () => createErrorResponse(409, "prize_withdrawn"));

  await openPrize();

  expect(await screen.findByText(/^This prize was withdrawn/)).toBeOnTheScreen();
});

it("warns when another organizer handed the prize out first", async () => {
  const { server } = context;
  server.on(`POST ${PRIZE_PATH}/collection`, () => {
    server.on(`GET ${PRIZE_PATH}`, () => createPrize({ collectedAt: "2030-06-01T12:15:00.000Z" }));
    return createErrorResponse(409, "prize_already_collected");
  });
  await openPrize();

  await pressButton("Mark as collected");

  expect(await screen.findByText("Already collected")).toBeOnTheScreen();
});
