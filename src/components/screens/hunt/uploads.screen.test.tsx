import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import type { OutboxEntry } from "@/shared/outbox/outbox-entry";

import { createCompletionResult } from "../../../../test/fixtures/entities";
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

const refusedEntry: OutboxEntry = {
  clientId: "client-1",
  kind: "completion",
  huntId: "hunt-1",
  subjectId: "task-1",
  payload: { answer: "Big Ben" },
  photo: null,
  createdAt: "2027-01-01T09:00:00.000Z",
  status: "refused",
  attempts: 1,
  lastError: { code: "wrong_answer", message: "Try again" },
};

async function openUploads(entry = refusedEntry): Promise<void> {
  serveHunt(context.server);
  const storedOutbox = { version: 1, entries: [entry] };
  await AsyncStorage.setItem("outbox.user-1", JSON.stringify(storedOutbox));
  await renderApp(context, { path: "uploads" });
  await screen.findByText("“Big Ben”");
}

it("says why an entry was refused", async () => {
  await openUploads();

  expect(screen.getByText("“Big Ben” isn’t the answer.")).toBeOnTheScreen();
});

it("sends a refused entry again on Retry", async () => {
  context.server.on("POST /tasks/task-1/completions", () => createCompletionResult());
  await openUploads();

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

it("removes an entry after Discard is confirmed", async () => {
  await openUploads();

  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  fireEvent.press(await screen.findByRole("button", { name: "Discard upload" }));

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

it("lets the player clear a held completion that no organizer decides", async () => {
  await openUploads({ ...refusedEntry, lastError: { code: "completion_held", message: "Held" } });

  fireEvent.press(screen.getByRole("button", { name: "Clear from this list" }));

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});
