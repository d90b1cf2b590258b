import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestContext, renderApp } from "../../../../test/support/render-app";

// A file of its own: rendering the app with real timers after fake ones hangs Jest.
jest.useFakeTimers();

it("shows an error when the server takes 15 s", async () => {
  const context = await createTestContext();
  context.server.on(
    "POST /sessions",
    (_, signal) => new Promise((_resolve, reject) => signal?.addEventListener("abort", reject)),
  );
  await renderApp(context, { session: null });
  fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByRole("alert")).toHaveTextContent(/taking too long/);
});
