import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Task } from "@/shared/api/types";

import { createHunt, createPage, createTask } from "../../../../../test/fixtures/entities";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.server.on("GET /hunts/hunt-1", () => createHunt({ isOrganizer: true }));
});

async function openScreen(path: string, tasks: Task[]): Promise<void> {
  context.server.on("GET /hunts/hunt-1/tasks", () => createPage(tasks));
  await renderApp(context, { path: `editor/hunt-1/${path}` });
}

async function openNewGpsTask(): Promise<void> {
  await openScreen("task", []);
  fireEvent.press(await screen.findByRole("radio", { name: "GPS check-in" }));
}

function createTasks(taskCount: number): Task[] {
  return Array.from({ length: taskCount }, (_, order) =>
    createTask({ id: `task-${order}`, title: `Stop ${order + 1}`, order }),
  );
}

describe("a GPS task", () => {
  it("draws the circle where the map is pressed", async () => {
    await openNewGpsTask();

    fireEvent.press(screen.getByTestId("map"), { lat: 48.8584, lng: 2.2945 });

    expect(await screen.findByDisplayValue("48.8584, 2.2945")).toBeOnTheScreen();
    expect(screen.getByTestId("map")).toHaveProp("circle", {
      lat: 48.8584,
      lng: 2.2945,
      radiusM: 50,
    });
  });

  it("takes the phone's location without a map", async () => {
    context.device.controls.setHasMapsKey(false);
    context.device.controls.setLocation({ lat: -33.8568, lng: 151.2153 });
    await openNewGpsTask();

    fireEvent.press(screen.getByRole("button", { name: "Use my location" }));

    expect(await screen.findByDisplayValue("-33.8568, 151.2153")).toBeOnTheScreen();
    expect(screen.queryByTestId("map")).not.toBeOnTheScreen();
  });

  it.each<[string, (controls: TestContext["device"]["controls"]) => void]>([
    ["Location access is off", (controls) => controls.setPermission("location", "blocked")],
    ["Location services are off", (controls) => controls.setLocationServicesEnabled(false)],
    ["We couldn’t find you", (controls) => controls.setLocation(null)],
  ])("explains a missing location: %s", async (title, configureDevice) => {
    configureDevice(context.device.controls);
    await openNewGpsTask();

    fireEvent.press(screen.getByRole("button", { name: "Use my location" }));

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

it("offers no eleventh answer", async () => {
  await openScreen("task/task-1", [createTask({ answers: [..."ABCDEFGHIJ"] })]);

  expect(await screen.findByRole("button", { name: "Add an answer" })).toBeDisabled();
});

it("keeps what a co-organizer changes while the editor is open", async () => {
  const task = createTask({ answers: ["Eiffel Tower"], points: 50 });
  const editedTask = { ...task, answers: ["Eiffel Tower", "Tour Eiffel"], points: 80 };
  context.server.on("PATCH /tasks/task-1", () => editedTask);
  await openScreen("task/task-1", [task]);
  const titleField = await screen.findByLabelText("Title");
  act(() =>
    context.server.emit({ type: "tasks", huntId: "hunt-1", items: [editedTask], removedIds: [] }),
  );

  fireEvent.changeText(titleField, "Name the tower");
  fireEvent.press(await screen.findByRole("button", { name: "Save changes" }));

  await screen.findByText("No hunts yet");
  expect(context.server.getRequests("PATCH /tasks/task-1").map(({ body }) => body)).toEqual([
    { title: "Name the tower" },
  ]);
});

describe("the task list", () => {
  it("undoes a move that fails", async () => {
    await openScreen("tasks", createTasks(2));
    const moveButton = await screen.findByRole("button", { name: "Move Stop 2 up" });
    context.server.isReachable = false;

    fireEvent.press(moveButton);

    expect(await screen.findByText("Task not moved")).toBeOnTheScreen();
    expect(
      await screen.findByRole("button", { name: "Move Stop 1 up", disabled: true }),
    ).toBeOnTheScreen();
  });

  it("explains the limit of 200 tasks", async () => {
    await openScreen("tasks", createTasks(200));

    expect(await screen.findByText(/up to 200 tasks/)).toBeOnTheScreen();
  });
});
