import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createHunt, createPage, createTask } from "../../../../test/fixtures/entities";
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

it("opens a tour with 2 MB of text after a restart without a connection", async () => {
  serveHunt(context.server, { hunt, tasks: [createTask({ revealText: "x".repeat(2_000_000) })] });
  await renderApp(context, { path });
  await screen.findByText("Ready offline");
  screen.unmount();
  context.server.isReachable = false;

  await renderApp(context, { path });

  expect(await screen.findByText("1 stop saved on this phone")).toBeOnTheScreen();
});

it("downloads a changed stop image while only My Hunts is open", async () => {
  serveHunt(context.server, { hunt });
  await renderApp(context, { path });
  await screen.findByText("Ready offline");
  screen.unmount();
  serveHunt(context.server, { hunt, tasks: [createTask({ imageKey: "mask" })] });
  context.server
    .on("GET /hunts", () => createPage([hunt]))
    .on("GET /media/mask", () => new Response("image"));

  await renderApp(context);

  await waitFor(async () =>
    expect(await context.device.files.listPersistedFileNames()).toEqual([
      "tour.user-1.hunt-1.mask.jpg",
    ]),
  );
});
