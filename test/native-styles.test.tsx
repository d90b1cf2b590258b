import { screen } from "@testing-library/react-native";
import { StyleSheet } from "nativewind";
// NativeWind registers the core components by itself everywhere but in Jest.
import "react-native-css-interop/dist/runtime/components";
import type { ReactTestInstance } from "react-test-renderer";

import { createHunt, createPage, createTask } from "./fixtures/entities";
import { createComment, createPhoto } from "./fixtures/photos";
import { createDashboard, createReviewedCompletion } from "./fixtures/review";
import { createEntries, createLeaderboard } from "./fixtures/standings";
import { compileNativeStyles, listUsedClasses } from "./support/native-styles";
import { createTestContext, renderApp } from "./support/render-app";
import { serveHunt } from "./support/serve-hunt";

const styles = compileNativeStyles();
StyleSheet.registerCompiled(styles);

const tasks = [
  createTask(),
  createTask({ id: "photo", type: "photo" }),
  createTask({ id: "qr", type: "qr" }),
  createTask({ id: "gps", type: "gps", lat: 0, lng: 0, radiusM: 50 }),
];

async function openScreen(path: string): Promise<void> {
  const context = await createTestContext();
  const hunt = createHunt({ isOrganizer: true, joinCode: "K7M4QX" });
  serveHunt(context.server, { hunt, tasks });
  context.server
    .on("GET /hunts", () => createPage([hunt]))
    .on("GET /hunts/hunt-1/leaderboard", () => createLeaderboard(createEntries(4)))
    .on("GET /hunts/hunt-1/photos", () => createPage([createPhoto()]))
    .on("GET /photos/photo-1", () => createPhoto())
    .on("GET /photos/photo-1/comments", () => createPage([createComment()]))
    .on("GET /hunts/hunt-1/dashboard", () => createDashboard())
    .on("GET /hunts/hunt-1/completions", () => createPage([createReviewedCompletion()]));
  await renderApp(context, { path });
}

/** A phone ignores a `className` that reaches a native view, and throws on text outside `Text`. */
function listViewFaults(view: ReactTestInstance, isInText = false): string[] {
  const hostType = typeof view.type === "string" ? String(view.type) : null;
  const canHoldText = hostType === null ? isInText : hostType.endsWith("Text");
  const faults = view.children.flatMap((child) => {
    if (typeof child !== "string") return listViewFaults(child, canHoldText);
    return canHoldText ? [] : [`Text outside Text: ${child}`];
  });
  const className = hostType && (view.props as { className?: string }).className;
  // The icon library names each of its drawings with a class, which styles nothing.
  const isUnresolved = className && !className.startsWith("lucide");
  return isUnresolved ? [`Unresolved className: ${className}`, ...faults] : faults;
}

it("compiles every class of the components to a native style", () => {
  const classNames = listUsedClasses();
  const unsupportedClasses = classNames.filter((className) => {
    const ruleSet = styles.rules?.[className];
    return !ruleSet?.n?.some((rule) => rule.d?.length) || ruleSet.warnings?.length;
  });

  expect(classNames).toContain("rounded-card");
  expect(unsupportedClasses).toEqual([]);
});

it("uses no class that remounts its component when it is added", () => {
  const remountingClasses = listUsedClasses().filter((className) => {
    const ruleSet = styles.rules?.[className];
    return ruleSet?.variables || ruleSet?.animation || ruleSet?.container;
  });

  expect(remountingClasses).toEqual([]);
});

it("gives a task row the same size as in the browser", async () => {
  await openScreen("hunts/hunt-1/tasks");

  const [row] = await screen.findAllByRole("button", { name: "The iron lady" });

  expect(row).toHaveStyle({ minHeight: 72, borderRadius: 20, columnGap: 14, paddingRight: 16 });
});

it.each([
  ["", "Old Town Dash"],
  ["join", "Enter the code from your organizer"],
  ["settings", "Notifications"],
  ["hunts/hunt-1/tasks", "To do 4"],
  ["hunts/hunt-1/play/task-1", "Your answer"],
  ["hunts/hunt-1/play/photo", "Open camera"],
  ["hunts/hunt-1/play/qr", "Point at the QR code"],
  ["hunts/hunt-1/play/gps", "Check In"],
  ["hunts/hunt-1/leaderboard", "Player 4"],
  ["hunts/hunt-1/photos", "Ana"],
  ["hunts/hunt-1/photos/photo-1", "What a view!"],
  ["editor/hunt-1", "Starts"],
  ["editor/hunt-1/task/gps", "Use my location"],
  ["editor/hunt-1/invitation", "K7M4QX"],
  ["organizer/hunt-1", "Peak 400"],
  ["organizer/hunt-1/review", /Name the landmark/],
])("renders waypost://%s with native styles", async (path, expectedText) => {
  await openScreen(path);

  await screen.findAllByText(expectedText);

  expect(listViewFaults(screen.UNSAFE_root)).toEqual([]);
});
