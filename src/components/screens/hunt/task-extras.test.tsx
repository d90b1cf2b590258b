import { fireEvent, screen } from "@testing-library/react-native";

import {
  createCompletionResult,
  createHunt,
  createPage,
  createTask,
} from "../../../../test/fixtures/entities";
import { createErrorResponse } from "../../../../test/support/fake-server";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";
import { serveHunt } from "../../../../test/support/serve-hunt";

// No event arrives in these tests, as when the WebSocket is down.

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const COMPLETION_ROUTE = "POST /tasks/task-1/completions";
const TASKS_ROUTE = "GET /hunts/hunt-1/tasks";

async function openTask(): Promise<void> {
  await renderApp(context, { path: "hunts/hunt-1/play/task-1" });
  await screen.findByRole("heading", { name: "The iron lady" });
}

it("lowers the award after a wrong choice", async () => {
  const task = createTask({ choices: ["Louvre", "Eiffel Tower", "Rialto"], wrongChoiceCost: 25 });
  serveHunt(context.server, { tasks: [task] });
  await openTask();
  context.server
    .on(COMPLETION_ROUTE, () => createErrorResponse(422, "wrong_answer"))
    .on(TASKS_ROUTE, () =>
      createPage([{ ...task, wrongChoices: ["Louvre"], availablePoints: 25 }]),
    );

  fireEvent.press(screen.getByRole("radio", { name: "Louvre" }));
  fireEvent.press(screen.getByRole("button", { name: "Submit" }));

  await screen.findByText("Try again");
  expect(await screen.findByText("+25 points")).toBeOnTheScreen();
});

it("leads to the task that a completion unlocked", async () => {
  const task = createTask({ type: "info" });
  const dependant = createTask({ id: "task-2", title: "The cellar", prerequisiteTaskId: "task-1" });
  serveHunt(context.server, { tasks: [task, { ...dependant, title: "", isLocked: true }] });
  await openTask();
  context.server
    .on(COMPLETION_ROUTE, () => createCompletionResult())
    .on(TASKS_ROUTE, () => createPage([task, dependant]));

  fireEvent.press(screen.getByRole("button", { name: "Mark as read" }));
  fireEvent.press(await screen.findByRole("button", { name: "Next task" }));

  expect(await screen.findByRole("heading", { name: "The cellar" })).toBeOnTheScreen();
});

it("shows a tour's hint without a connection", async () => {
  const tasks = [createTask({ hasHint: true, hint: "Look up" })];
  serveHunt(context.server, { hunt: createHunt({ format: "tour" }), tasks });
  await openTask();
  context.server.isReachable = false;

  fireEvent.press(screen.getByRole("button", { name: "Show hint" }));

  expect(await screen.findByText("Look up")).toBeOnTheScreen();
});
