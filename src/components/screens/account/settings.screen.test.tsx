import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createPage, createSession, createUser } from "../../../../test/fixtures/entities";
import { pressButton } from "../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

it("opens an operator link that is configured, and omits the others", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
  const links = { termsUrl: "https://waypost.example/terms", privacyUrl: null, contactUrl: null };
  context.server.on("GET /operator-links", () => links);
  await renderApp(context, { path: "settings" });
  await pressButton("Terms of use");

  expect(openUrl).toHaveBeenCalledWith("https://waypost.example/terms");
  expect(screen.queryByText("Privacy policy")).toBeNull();
});

it("keeps the typed name when saving the profile fails", async () => {
  await renderApp(context, { path: "settings/profile" });
  fireEvent.changeText(await screen.findByLabelText("Display name"), "Maya C");
  context.server.isReachable = false;
  await pressButton("Save");

  expect(await screen.findByText(/can’t reach Waypost/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Maya C");
});

it("asks before it replaces a recovery code", async () => {
  const session = createSession({ user: createUser({ hasRecoveryCode: true }) });
  await renderApp(context, { session, path: "settings/recovery-code" });
  await pressButton("Replace code");

  expect(await screen.findByText("Replace your recovery code?")).toBeOnTheScreen();
  expect(context.server.getRequests("POST /me/recovery-code")).toEqual([]);
});

it("names the co-organizer who inherits a hunt before deleting the account", async () => {
  const hunt = {
    id: "hunt-1",
    title: "Harbour Trail",
    outcome: "transferred",
    successorName: "Cleo",
  };
  context.server.on("GET /me/owned-hunts", () => createPage([hunt]));
  await renderApp(context, { path: "settings/delete-account" });

  expect(await screen.findByText("Will pass to Cleo")).toBeOnTheScreen();
});
