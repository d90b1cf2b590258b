import { fireEvent, screen } from "@testing-library/react-native";

import { createHunt, createTask } from "../../../../test/fixtures/entities";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";
import { serveHunt } from "../../../../test/support/serve-hunt";

let context: TestContext;

const path = "hunts/hunt-1/tasks";
const hunt = createHunt({ format: "tour", hasLeaderboard: false });

beforeEach(async () => {
  context = await createTestContext();
});

it("is ready offline only once a failed image has been retried", async () => {
  serveHunt(context.server, { hunt, tasks: [createTask({ imageKey: "vase" })] });
  await renderApp(context, { path });
  const retryButton = await screen.findByRole("button", { name: "Retry download" });

  context.server.on("GET /media/vase", () => new Response("image"));
  fireEvent.press(retryButton);

  expect(await screen.findByText("Ready offline")).toBeOnTheScreen();
});

it("is not ready offline if its stops exceed the cache's size limit", async () => {
  serveHunt(context.server, { hunt, tasks: [createTask({ revealText: "x".repeat(1_500_000) })] });
  await renderApp(context, { path });

  expect(await screen.findByText("Tour not fully downloaded")).toBeOnTheScreen();
});
