import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Hunt } from "@/shared/api/types";

import {
  createHunt,
  createPage,
  createSession,
  createUser,
} from "../../../../test/fixtures/entities";
import { createErrorResponse } from "../../../../test/support/fake-server";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function serveHunts(playing: Hunt[], organizing: Hunt[] = []): void {
  context.server.on("GET /hunts", ({ query }) =>
    createPage(query.role === "organizing" ? organizing : playing),
  );
}

async function cacheHuntAndGoOffline(): Promise<void> {
  serveHunts([createHunt({ title: "Old Town Dash" })]);
  await renderApp(context);
  await waitFor(
    async () =>
      expect(await context.device.fileStore.getItem("queryCache")).toContain("Old Town Dash"),
    { timeout: 30_000 },
  );
  screen.unmount();
  context.server.isReachable = false;
}

it("shows the hint to a user without hunts", async () => {
  await renderApp(context);

  expect(await screen.findByText("Create a hunt or join one with a code.")).toBeOnTheScreen();
});

it("lists played and organized hunts under their headings", async () => {
  serveHunts(
    [createHunt({ title: "Old Town Dash" })],
    [createHunt({ id: "hunt-2", title: "Offsite" })],
  );
  await renderApp(context);

  expect(await screen.findByRole("button", { name: "Old Town Dash" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Offsite" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Playing" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Organizing" })).toBeOnTheScreen();
});

it("counts down by the server's clock when the phone's is 10 minutes ahead", async () => {
  context.server.clockOffsetMs = -600_000;
  serveHunts([createHunt({ endsAt: new Date(Date.now() - 300_000).toISOString() })]);
  await renderApp(context);

  expect(await screen.findByText("Live · 5 min left")).toBeOnTheScreen();
});

it("loads the next page of a section on request", async () => {
  context.server.on("GET /hunts", ({ query }) => {
    if (query.role === "organizing") return createPage([]);
    if (query.cursor) return createPage([createHunt({ id: "hunt-2", title: "Second" })]);
    return createPage([createHunt()], "cursor-1");
  });
  await renderApp(context);
  fireEvent.press(await screen.findByRole("button", { name: "Show more under Playing" }));

  expect(await screen.findByRole("button", { name: "Second" })).toBeOnTheScreen();
});

it("recovers from an error on retry", async () => {
  context.server.on("GET /hunts", () => createErrorResponse(400, "invalid_request"));
  await renderApp(context);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  serveHunts([createHunt({ title: "Old Town Dash" })]);
  fireEvent.press(retryButton);

  expect(await screen.findByRole("button", { name: "Old Town Dash" })).toBeOnTheScreen();
});

it("shows the cached hunts under the Offline banner after a restart", async () => {
  await cacheHuntAndGoOffline();
  await renderApp(context);

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Old Town Dash" })).toBeOnTheScreen();
});

it("does not show one account's cache to another", async () => {
  await cacheHuntAndGoOffline();
  await renderApp(context, { session: createSession({ user: createUser({ id: "user-2" }) }) });

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(screen.queryByText("Old Town Dash")).not.toBeOnTheScreen();
});
