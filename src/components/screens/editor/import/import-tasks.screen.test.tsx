import { screen } from "@testing-library/react-native";

import { createHunt, createPage } from "../../../../../test/fixtures/entities";
import { createErrorResponse } from "../../../../../test/support/fake-server";
import { pressButton } from "../../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";

const hunt = createHunt({ isOrganizer: true, status: "draft" });
const PREVIEW_ROUTE = `POST /hunts/${hunt.id}/task-imports/preview`;
const IMPORT_ROUTE = `POST /hunts/${hunt.id}/task-imports`;
const TASKS = [{ type: "photo", title: "Team photo", points: 100 }];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.server.on(`GET /hunts/${hunt.id}`, () => hunt);
  await renderApp(context, { path: `editor/${hunt.id}/import` });
});

test("a problem is shown with its row, its column and its fix", async () => {
  const problem = {
    code: "out_of_range",
    row: 4,
    column: "Points",
    value: "0",
    minimum: 1,
    maximum: 1000,
  };
  context.server.on(PREVIEW_ROUTE, () => ({ tasks: [], problems: [problem], ignoredColumns: [] }));

  await pressButton("Choose a file");

  expect(await screen.findByText("Row 4 · Points")).toBeOnTheScreen();
  expect(screen.getByText("0 is out of range. Use a number from 1 to 1,000.")).toBeOnTheScreen();
});

test("a file over 1 MB is refused without an upload", async () => {
  context.device.controls.setNextDocument({ name: "big.csv", text: "a".repeat(2 ** 20 + 1) });

  await pressButton("Choose a file");

  expect(await screen.findByText(/This file is over 1 MB/)).toBeOnTheScreen();
  expect(context.server.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test("a failed import is repeated with the same clientId", async () => {
  context.server
    .on(PREVIEW_ROUTE, () => ({ tasks: TASKS, problems: [], ignoredColumns: [] }))
    .on(IMPORT_ROUTE, () => createErrorResponse(503, "service_unavailable"));
  await pressButton("Choose a file");
  await pressButton("Add 1 task");
  await screen.findByText(/very busy/);

  context.server.on(IMPORT_ROUTE, () => createPage([]));
  await pressButton("Add 1 task");

  await screen.findByText("1 task added");
  const [first, second] = context.server.getRequests(IMPORT_ROUTE);
  expect(first?.body).toEqual({ tasks: TASKS, clientId: expect.any(String) as string });
  expect(second?.body).toEqual(first?.body);
});
