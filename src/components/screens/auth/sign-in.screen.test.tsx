import { act, screen } from "@testing-library/react-native";

import { createSession } from "../../../../test/fixtures/entities";
import { createErrorResponse } from "../../../../test/support/fake-server";
import { pressButton } from "../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.server.on("POST /sessions", () => createSession());
});

it("opens My Hunts after one tap", async () => {
  await renderApp(context, { session: null });
  await pressButton("Sign in");

  expect(await screen.findByRole("heading", { name: "My Hunts" })).toBeOnTheScreen();
});

it("saves a 256-bit credential even if the request fails", async () => {
  context.server.isReachable = false;
  await renderApp(context, { session: null });
  await pressButton("Sign in");

  expect(await screen.findByRole("alert")).toHaveTextContent(/can’t reach Waypost/);
  expect(await context.device.secureStore.getItem("deviceCredential")).toMatch(/^[0-9a-f]{64}$/);
});

it("retries with the same credential", async () => {
  context.server.on("POST /sessions", () => createErrorResponse(500, "internal_error"));
  await renderApp(context, { session: null });
  await pressButton("Sign in");
  await screen.findByRole("alert");
  context.server.on("POST /sessions", () => createSession());
  await pressButton("Try again");
  await screen.findByRole("heading", { name: "My Hunts" });

  const [firstRequest, secondRequest] = context.server.getRequests("POST /sessions");
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it("returns with the retry button after a 401", async () => {
  context.server.on("GET /hunts", () => createErrorResponse(401, "unauthenticated"));
  await renderApp(context);

  expect(await screen.findByText(/been signed out/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("shows an error when the server takes 15 s", async () => {
  context.server.on(
    "POST /sessions",
    (_, signal) => new Promise((_resolve, reject) => signal?.addEventListener("abort", reject)),
  );
  await renderApp(context, { session: null });
  await pressButton("Sign in");
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByRole("alert")).toHaveTextContent(/taking too long/);
});
