import { act, screen } from "@testing-library/react-native";

import { createHunt } from "../../../../test/fixtures/entities";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function scanCode(payload: string): Promise<void> {
  context.device.controls.setPermission("camera", "granted");
  await renderApp(context, { path: "scan-invitation" });
  await screen.findByText("Point at the QR code");
  act(() => context.device.controls.scanCode(payload));
}

it("previews the hunt of a scanned invitation", async () => {
  context.server.on("GET /join-codes/K7M4QX", () => ({ ...createHunt(), hasJoined: false }));

  await scanCode("https://waypost.example/join/K7M4QX");

  expect(await screen.findByRole("heading", { name: "Old Town Dash" })).toBeOnTheScreen();
});

it("explains a QR code that is no invitation", async () => {
  await scanCode("https://cafe.example/menu");

  expect(await screen.findByText("That’s not a Waypost invitation")).toBeOnTheScreen();
});
