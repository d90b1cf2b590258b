import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Task } from "@/shared/api/types";

import {
  createCompletion,
  createCompletionResult,
  createTask,
} from "../../../../test/fixtures/entities";
import { createErrorResponse } from "../../../../test/support/fake-server";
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

const COMPLETION_ROUTE = "POST /tasks/task-1/completions";
const gpsFields = { type: "gps", lat: 0, lng: 0, radiusM: 50 } as const;

async function openTask(fields: Partial<Task> = {}): Promise<void> {
  serveHunt(context.server, { tasks: [createTask(fields)] });
  context.server.on(COMPLETION_ROUTE, () => createCompletionResult());
  await renderApp(context, { path: "hunts/hunt-1/play/task-1" });
  await screen.findByRole("heading", { name: "The iron lady" });
}

async function findPhotoPreview(): Promise<ReturnType<typeof screen.getByLabelText>> {
  const photo = await screen.findByLabelText("Your photo");
  // Runs the effects with which the preview registers its discard guard.
  await act(() => Promise.resolve());
  return photo;
}

it("keeps a wrong answer in its field", async () => {
  await openTask();
  context.server.on(COMPLETION_ROUTE, () => createErrorResponse(422, "wrong_answer"));

  fireEvent.changeText(screen.getByLabelText("Your answer"), "Big Ben");
  fireEvent.press(screen.getByRole("button", { name: "Submit" }));

  expect(await screen.findByText("Try again")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Big Ben");
});

it("submits once when the scanner reports a code twice", async () => {
  await openTask({ type: "qr" });
  await screen.findByText("Point at the QR code");

  act(() => {
    context.device.controls.scanCode("hunt:hunt-1:task:task-1:K7M4QX2B");
    context.device.controls.scanCode("hunt:hunt-1:task:task-1:K7M4QX2B");
  });

  await screen.findByText("Code found!");
  // The points count up, which keeps updating the screen until it reaches the award.
  await screen.findByText("+50");
  expect(context.server.getRequests(COMPLETION_ROUTE)).toHaveLength(1);
});

it("shows a QR mismatch without a connection", async () => {
  await openTask({ type: "qr" });
  await screen.findByText("Point at the QR code");
  context.server.isReachable = false;

  act(() => context.device.controls.scanCode("hunt:hunt-1:task:task-2:K7M4QX2B"));

  expect(screen.getByText("This code belongs to another task or hunt.")).toBeOnTheScreen();
});

it("explains precise location for a fix with an accuracy of 2,000 m", async () => {
  context.device.controls.setLocation({ lat: 0.001, lng: 0, accuracyM: 2_000 });
  await openTask(gpsFields);

  expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Check In" })).toBeDisabled();
});

it("links to the system settings when location is denied", async () => {
  context.device.controls.setPermission("location", "blocked");
  await openTask(gpsFields);

  fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

  await act(() => Promise.resolve());
  expect(context.device.controls.getState().openedSettings).toEqual(["app"]);
});

it("keeps an unsent photo when a teammate completes the task", async () => {
  await openTask({ type: "photo" });
  fireEvent.press(screen.getByRole("button", { name: "Choose from gallery" }));
  await findPhotoPreview();
  const completions = [createCompletion({ participantId: "participant-2", displayName: "Ana" })];

  act(() => {
    context.server.emit({
      type: "progress",
      huntId: "hunt-1",
      score: 50,
      team: null,
      completions,
      grants: [],
    });
  });
  // The query cache notifies its observers on the next timer.
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.getByLabelText("Your photo")).toBeOnTheScreen();
});

it("previews a gallery photo when the camera is denied", async () => {
  context.device.controls.setPermission("camera", "blocked");
  await openTask({ type: "photo" });
  await screen.findByText("The camera isn’t allowed");

  fireEvent.press(screen.getByRole("button", { name: "Choose from gallery" }));

  expect(await findPhotoPreview()).toBeOnTheScreen();
});
