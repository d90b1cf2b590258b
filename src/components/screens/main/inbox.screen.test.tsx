import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInbox, createNotification } from "../../../../test/fixtures/notifications";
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

it("counts a pushed notification once", async () => {
  context.server.on("GET /notifications", () => createInbox([createNotification()]));
  await renderApp(context);
  await screen.findByRole("button", { name: "Inbox, 1 new" });

  const notification = createNotification({ id: "notification-2", text: "Tote bag" });
  act(() => context.server.emit({ type: "notification", notification }));
  act(() => context.server.emit({ type: "notification", notification }));

  expect(await screen.findByRole("button", { name: "Inbox, 2 new" })).toBeOnTheScreen();
});

it("marks all notifications read", async () => {
  context.server.on("GET /notifications", () => createInbox([createNotification()]));
  context.server.on("POST /notifications/read", () => undefined);
  await renderApp(context, { path: "inbox" });

  fireEvent.press(await screen.findByRole("button", { name: "Mark all as read" }));

  expect(await screen.findByRole("button", { name: /^You earned a reward/ })).toBeOnTheScreen();
});

it("recovers from an error on retry", async () => {
  context.server.on("GET /notifications", () => createErrorResponse(400, "invalid_request"));
  await renderApp(context, { path: "inbox" });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  context.server.on("GET /notifications", () => createInbox([]));

  fireEvent.press(retryButton);

  expect(await screen.findByText("Nothing yet")).toBeOnTheScreen();
});

it("opens from the system notification that launched the app", async () => {
  context.server.on("GET /notifications", () => createInbox([]));
  const { notifications, controls } = context.device;
  await notifications.display({ id: "summary", title: "", body: "", data: { userId: "user-1" } });
  controls.pressNotification("summary");

  await renderApp(context);

  expect(await screen.findByText("Nothing yet")).toBeOnTheScreen();
});
