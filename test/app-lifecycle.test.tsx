import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createHunt, createTask } from "./fixtures/entities";
import { createInbox } from "./fixtures/notifications";
import { mockAppState } from "./support/app-state";
import { pressButton } from "./support/press-button";
import { createTestContext, renderApp, type TestContext } from "./support/render-app";
import { serveHunt } from "./support/serve-hunt";

const gpsTask = createTask({ type: "gps", lat: 0, lng: 0, radiusM: 50 });

let context: TestContext;
let setAppState: ReturnType<typeof mockAppState>;

beforeEach(async () => {
  context = await createTestContext();
  setAppState = mockAppState();
});

const neverSettle = (): Promise<never> => new Promise(() => undefined);

describe("start", () => {
  it("shows a cached Hunt Home while no request has been answered", async () => {
    serveHunt(context.server);
    await renderApp(context, { path: "hunts/hunt-1/tasks" });
    await waitFor(
      async () =>
        expect(await context.device.fileStore.getItem("queryCache")).toContain("competitor-1"),
      { timeout: 60_000 },
    );
    screen.unmount();
    const hangingFetch = jest.spyOn(globalThis, "fetch").mockImplementation(neverSettle);

    await renderApp(context, { path: "hunts/hunt-1/tasks" });

    expect(await screen.findByRole("button", { name: "The iron lady" })).toBeOnTheScreen();
    expect(hangingFetch).toHaveBeenCalled();
  });
});

describe("foreground", () => {
  it("opens the scanner after the camera was allowed in the system settings", async () => {
    context.device.controls.setPermission("camera", "blocked");
    serveHunt(context.server, { tasks: [createTask({ type: "qr" })] });
    await renderApp(context, { path: "hunts/hunt-1/play/task-1" });
    await screen.findByText("Scanning needs the camera");

    act(() => setAppState("background"));
    context.device.controls.setPermission("camera", "granted");
    act(() => setAppState("active"));

    expect(await screen.findByLabelText("QR scanner")).toBeOnTheScreen();
  });

  it("allows no check-in with a position from before the app was suspended", async () => {
    context.device.controls.setLocation({ lat: 0, lng: 0 });
    serveHunt(context.server, { tasks: [gpsTask] });
    await renderApp(context, { path: "hunts/hunt-1/play/task-1" });
    await screen.findByText("You’re here");
    jest.spyOn(context.device.location, "watchPosition").mockReturnValue(jest.fn());

    act(() => setAppState("background"));
    act(() => setAppState("active"));

    await screen.findByText("Finding you…");
    expect(screen.getByRole("button", { name: "Check In" })).toBeDisabled();
  });

  it("does not leave a sheet above the screen that a notification opens", async () => {
    const { notifications, controls } = context.device;
    context.server.on("GET /notifications", () => createInbox([]));
    await renderApp(context, { path: "join" });
    await screen.findByText("Enter the code from your organizer");
    await notifications.display({ id: "summary", title: "", body: "", data: { userId: "user-1" } });

    act(() => controls.pressNotification("summary"));

    await screen.findByText("Nothing yet");
    expect(screen.queryByLabelText("Hunt code", { includeHiddenElements: true })).toBeNull();
  });
});

describe("destruction while the gallery is open", () => {
  async function pickImageAcrossRestart(buttonName: string): Promise<void> {
    const pickImage = jest.spyOn(context.device.gallery, "pickImage");
    pickImage.mockImplementation(neverSettle);
    await pressButton(buttonName);
    await waitFor(() => expect(pickImage).toHaveBeenCalled());
    screen.unmount();
    context.device.controls.setPendingImage("file:///cache/picked.jpg");
    await renderApp(context);
  }

  it("reopens a task with the picked photo", async () => {
    serveHunt(context.server, { tasks: [createTask({ type: "photo" })] });
    await renderApp(context, { path: "hunts/hunt-1/play/task-1" });

    await pickImageAcrossRestart("Choose from gallery");

    expect(await screen.findByLabelText("Your photo")).toBeOnTheScreen();
  });

  it("reopens an editor with its typed text and the picked image", async () => {
    context.server
      .on("POST /media", () => ({ key: "media-1" }))
      .on("POST /hunts", () => createHunt({ status: "draft", isOrganizer: true }));
    await renderApp(context, { path: "editor" });
    fireEvent.changeText(await screen.findByLabelText("Title"), "Harbour Trail");

    await pickImageAcrossRestart("Add logo");
    await screen.findByRole("button", { name: "Change logo" });
    await pressButton("Save draft");

    await screen.findByText("Draft saved");
    expect(context.server.getRequests("POST /hunts")[0]?.body).toMatchObject({
      title: "Harbour Trail",
      logoKey: "media-1",
    });
  });
});

describe("a screen that throws", () => {
  it("offers a way back to My Hunts", async () => {
    const logError = jest.spyOn(console, "error").mockImplementation();
    serveHunt(context.server, { tasks: [gpsTask] });
    context.device.maps.MapView = () => {
      throw new Error("The map failed to render");
    };
    await renderApp(context, { path: "hunts/hunt-1/play/task-1" });

    await pressButton("Back to start");

    expect(await screen.findByText("No hunts yet")).toBeOnTheScreen();
    logError.mockRestore();
  });
});
