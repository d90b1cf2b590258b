import { fireEvent, screen } from "@testing-library/react-native";

import { createHunt, createUser } from "../../../../test/fixtures/entities";
import { createErrorResponse } from "../../../../test/support/fake-server";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.server.on("GET /join-codes/K0M1QX", () => ({ ...createHunt(), hasJoined: false }));
});

async function enterCode(code: string): Promise<void> {
  await renderApp(context, { path: "join" });
  fireEvent.changeText(await screen.findByLabelText("Hunt code"), code);
}

it("reads O as 0 and L as 1, and ignores separators", async () => {
  await enterCode(" kom-lqx ");

  expect(await screen.findByRole("heading", { name: "Old Town Dash" })).toBeOnTheScreen();
});

it.each([
  [409, "participant_limit_reached", "This hunt is full: it already has 5,000 players."],
  [403, "participant_removed", "The organizer has removed you from this hunt."],
  [429, "rate_limited", "Too many attempts. Wait a moment and try again."],
] as const)("explains a %d %s refusal", async (status, code, expectedMessage) => {
  context.server.on("GET /join-codes/K0M1QX", () => createErrorResponse(status, code));
  await enterCode("K0M1QX");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("keeps the code for a retry after a network error", async () => {
  context.server.isReachable = false;
  await enterCode("K0M1QX");
  await screen.findByText("Joining needs a connection. Check yours and try again.");
  await screen.findByRole("button", { name: "Join", busy: false });
  context.server.isReachable = true;
  fireEvent.press(screen.getByRole("button", { name: "Join" }));

  expect(await screen.findByRole("heading", { name: "Old Town Dash" })).toBeOnTheScreen();
});

it("keeps a changed name when the hunt fills up after the preview", async () => {
  context.server
    .on("PATCH /me", () => createUser({ displayName: "Maya C" }))
    .on("POST /participants", () => createErrorResponse(409, "participant_limit_reached"));
  await enterCode("K0M1QX");
  fireEvent.changeText(await screen.findByLabelText("Your name"), "Maya C");
  fireEvent.press(screen.getByRole("button", { name: "Join this hunt" }));

  expect(await screen.findByText(/This hunt is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Maya C");
});

it.each(["Scan an invitation", "I have a co-organizer code"])(
  "opens “%s” full screen above the sheet",
  async (name) => {
    await renderApp(context, { path: "join" });

    fireEvent.press(await screen.findByRole("button", { name }));

    await screen.findByRole("button", { name: "Back" });
    expect(screen.UNSAFE_queryAllByProps({ stackPresentation: "fullScreenModal" })).not.toEqual([]);
  },
);
