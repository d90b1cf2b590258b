import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ReviewedCompletion } from "@/shared/api/review.queries";

import { createHunt, createPage } from "../../../../../test/fixtures/entities";
import { createReviewedCompletion } from "../../../../../test/fixtures/review";
import { pressButton } from "../../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";
import { serveHunt } from "../../../../../test/support/serve-hunt";

const DECISION_ROUTE = "PATCH /completions/completion-1";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openReview(fields?: Partial<ReviewedCompletion>): Promise<void> {
  const completion = createReviewedCompletion(fields);
  serveHunt(context.server, { hunt: createHunt({ isOrganizer: true }) });
  context.server
    .on("GET /hunts/hunt-1/reports", () => ({ ...createPage([]), openCount: 0 }))
    .on("GET /hunts/hunt-1/completions", () => createPage([completion]))
    .on(DECISION_ROUTE, () => completion);
  await renderApp(context, { path: "organizer/hunt-1/review" });
}

function expectDecision(body: object): Promise<void> {
  return waitFor(() =>
    expect(context.server.getRequests(DECISION_ROUTE)).toMatchObject([{ body }]),
  );
}

it("does not reject without a reason", async () => {
  await openReview();

  await pressButton("Reject");
  await pressButton("Reject completion");

  expect(await screen.findByText("Pick a reason or write one")).toBeOnTheScreen();
  expect(context.server.getRequests(DECISION_ROUTE)).toEqual([]);
});

it("sends a penalty as a negative adjustment", async () => {
  await openReview();

  await pressButton("Adjust points");
  fireEvent.press(screen.getByRole("tab", { name: "Penalty" }));
  await pressButton("Save penalty");

  await expectDecision({ adjustment: -10 });
});

it.each([
  ["held", "Credit it"],
  ["rejected", "Restore"],
] as const)("accepts a %s completion with “%s”", async (status, buttonName) => {
  await openReview({ status });

  await pressButton(buttonName);

  await expectDecision({ status: "accepted" });
});

it("keeps a completion that a new subscription finds behind the button", async () => {
  await openReview();
  await screen.findByRole("button", { name: "Reject" });
  context.server.on("GET /hunts/hunt-1/completions", () =>
    createPage([createReviewedCompletion({ id: "completion-2" }), createReviewedCompletion()]),
  );

  act(() => context.server.emit({ type: "subscribed", huntId: "hunt-1" }));

  expect(await screen.findByRole("button", { name: "1 new" })).toBeOnTheScreen();
});
