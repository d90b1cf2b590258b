import { screen } from "@testing-library/react-native";

import type { Hunt, Task } from "@/shared/api/types";

import { createHunt, createPage, createTask } from "../../../../../test/fixtures/entities";
import { createDashboard } from "../../../../../test/fixtures/review";
import { pressButton } from "../../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";
import { serveHunt } from "../../../../../test/support/serve-hunt";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openDashboard(fields: {
  hunt?: Partial<Hunt>;
  task?: Partial<Task>;
}): Promise<void> {
  const wrongAnswer = {
    taskId: "task-1",
    answer: "Eiffel Tower",
    competitorCount: 14,
    uncreditedCount: 12,
  };
  serveHunt(context.server, {
    hunt: createHunt({ isOrganizer: true, ...fields.hunt }),
    tasks: [createTask({ answers: ["Eifel Tower"], ...fields.task })],
  });
  context.server
    .on("GET /hunts/hunt-1/dashboard", () => createDashboard())
    .on("GET /hunts/hunt-1/reports", () => ({ ...createPage([]), openCount: 0 }))
    .on("GET /hunts/hunt-1/wrong-answers", () => createPage([wrongAnswer]));
  await renderApp(context, { path: "organizer/hunt-1" });
}

it("says how many players an accepted answer will credit", async () => {
  await openDashboard({});

  await pressButton("Accept it: Eiffel Tower");

  expect(await screen.findByText(/^12 players will be credited/)).toBeOnTheScreen();
});

it("offers the Task Editor when a question already accepts 10 answers", async () => {
  await openDashboard({ task: { answers: [..."abcdefghij"] } });

  await pressButton("Accept it: Eiffel Tower");

  expect(await screen.findByRole("button", { name: "Edit task" })).toBeOnTheScreen();
});

it("updates outdated winners", async () => {
  context.server.on("POST /hunts/hunt-1/update-winners", () => undefined);
  await openDashboard({ hunt: { winnersStatus: "outdated" } });

  await pressButton("Update winners");

  expect(await screen.findByText("Winners updated")).toBeOnTheScreen();
});
