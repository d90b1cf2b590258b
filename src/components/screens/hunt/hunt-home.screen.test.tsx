import { fireEvent, screen } from "@testing-library/react-native";

import {
  createCompletion,
  createHunt,
  createProgress,
  createTask,
} from "../../../../test/fixtures/entities";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";
import { serveHunt } from "../../../../test/support/serve-hunt";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const path = "hunts/hunt-1/tasks";
const progress = createProgress({ score: 50, completions: [createCompletion()] });

it("hides done tasks under the To do filter", async () => {
  const tasks = [createTask(), createTask({ id: "task-2", title: "Count the steps" })];
  serveHunt(context.server, { tasks, progress });
  await renderApp(context, { path });

  fireEvent.press(await screen.findByRole("radio", { name: "To do 1" }));

  expect(screen.getByRole("button", { name: "Count the steps" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "The iron lady" })).toBeNull();
});

it("shows the finish summary after the end", async () => {
  serveHunt(context.server, { hunt: createHunt({ status: "archived" }), progress });
  await renderApp(context, { path });

  expect(await screen.findByText("This hunt has ended")).toBeOnTheScreen();
});

it("requests no progress for an organizer who has not joined", async () => {
  serveHunt(context.server, { hunt: createHunt({ isOrganizer: true, isParticipant: false }) });
  await renderApp(context, { path });

  await screen.findByRole("button", { name: "The iron lady" });

  expect(context.server.getRequests("GET /hunts/hunt-1/progress")).toEqual([]);
});

it.each(["Announcements", "Dashboard"])("offers %s to an organizer who plays", async (name) => {
  serveHunt(context.server, { hunt: createHunt({ isOrganizer: true, isParticipant: true }) });
  await renderApp(context, { path });

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it("tells a user who is not a member that they are not in the hunt", async () => {
  await renderApp(context, { path });

  expect(await screen.findByText("You’re not in this hunt")).toBeOnTheScreen();
});
