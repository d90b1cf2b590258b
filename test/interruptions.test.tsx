import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScreenStackItem } from "react-native-screens";

import type { NotificationData } from "@/shared/interfaces/notifications";

import { createHunt, createPage } from "./fixtures/entities";
import { createInbox } from "./fixtures/notifications";
import { createDashboard } from "./fixtures/review";
import { pressButton } from "./support/press-button";
import { createTestContext, renderApp, type TestContext } from "./support/render-app";
import { serveHunt } from "./support/serve-hunt";

const NOTE_LABEL = "Note to players (optional)";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.server.on("GET /notifications", () => createInbox([]));
});

/** Without `target`, the notification opens the inbox. */
async function pressNotification(target: NotificationData = {}): Promise<void> {
  const { notifications, controls } = context.device;
  const data = { userId: "user-1", ...target };
  await notifications.display({ id: "pressed", title: "", body: "", data });
  act(() => controls.pressNotification("pressed"));
}

describe("a note typed in a sheet", () => {
  beforeEach(async () => {
    serveHunt(context.server, { hunt: createHunt({ isOrganizer: true }) });
    context.server
      .on("GET /hunts/hunt-1/dashboard", () => createDashboard())
      .on("GET /hunts/hunt-1/reports", () => ({ ...createPage([]), openCount: 0 }))
      .on("GET /hunts/hunt-1/wrong-answers", () => createPage([]));
    await renderApp(context, { path: "organizer/hunt-1" });
    await pressButton("Extend");
    fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), "Rain delay");
  });

  it("is still there after a notification's screen closes", async () => {
    await pressNotification();
    await screen.findByText("Nothing yet");

    await pressButton("Back");

    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue("Rain delay");
  });

  it("is still there after a notification opened the same screen for another hunt", async () => {
    await pressNotification({ kind: "winners_outdated", huntId: "hunt-2" });

    await pressButton("Back");

    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue("Rain delay");
  });

  it("is discarded only after a question when a notification closes its screen", async () => {
    await pressNotification({ kind: "reward_earned", huntId: "hunt-1" });

    await pressButton("Keep editing");

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Rain delay");
  });
});

describe("a screen that a notification opens", () => {
  function getTopPresentation(): unknown {
    return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.stackPresentation;
  }

  it.each([
    ["Join", "join", "fullScreenModal"],
    ["Settings", "settings", "push"],
  ])("above %s, at /%s, is presented as %s", async (_name, path, presentation) => {
    await renderApp(context, { path });
    await waitFor(() => expect(screen.UNSAFE_getAllByType(ScreenStackItem)).toHaveLength(2));

    await pressNotification();

    await screen.findByText("Nothing yet");
    expect(getTopPresentation()).toBe(presentation);
  });

  it("leaves a partly typed hunt code in place", async () => {
    await renderApp(context, { path: "join" });
    fireEvent.changeText(await screen.findByLabelText("Hunt code"), "ABC");
    await pressNotification();
    await screen.findByText("Nothing yet");

    await pressButton("Back");

    expect(await screen.findByLabelText("Hunt code")).toHaveDisplayValue("ABC");
  });
});

describe("destruction while a system picker is open", () => {
  async function restartDuringPick(
    openPicker: jest.SpyInstance,
    buttonName: string,
  ): Promise<void> {
    openPicker.mockReturnValue(new Promise(() => undefined));
    await pressButton(buttonName);
    await waitFor(() => expect(openPicker).toHaveBeenCalled());
    screen.unmount();
    await renderApp(context);
  }

  it("reopens the import and asks for the file again", async () => {
    serveHunt(context.server, { hunt: createHunt({ isOrganizer: true }) });
    await renderApp(context, { path: "editor/hunt-1/import" });

    await restartDuringPick(
      jest.spyOn(context.device.documentPicker, "pickDocument"),
      "Choose a file",
    );

    expect(await screen.findByText(/closed Waypost before the file arrived/)).toBeOnTheScreen();
  });

  it("reopens an editor with its typed text after a cancelled pick", async () => {
    await renderApp(context, { path: "editor" });
    fireEvent.changeText(await screen.findByLabelText("Title"), "Harbour Trail");

    await restartDuringPick(jest.spyOn(context.device.gallery, "pickImage"), "Add logo");

    expect(await screen.findByDisplayValue("Harbour Trail")).toBeOnTheScreen();
  });
});
