import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { RefreshControl } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { HuntLogo } from "@/components/widgets/hunt/hunt-logo";

import { createHunt } from "../../../../test/fixtures/entities";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";
import { serveHunt } from "../../../../test/support/serve-hunt";

let context: TestContext;

// The logo is decorative, so it has no role or label to query.
function getLogoImageKey(): string | undefined {
  return screen.UNSAFE_getByType(HuntLogo).findByType(Image).props.recyclingKey as
    string | undefined;
}

beforeEach(async () => {
  context = await createTestContext();
  serveHunt(context.server, { hunt: createHunt({ logoKey: "logo-1" }) });
  await renderApp(context, { path: "hunts/hunt-1/tasks" });
  await screen.findByRole("button", { name: "The iron lady" });
  fireEvent(screen.UNSAFE_getByType(HuntLogo).findByType(Image), "error", { error: "timeout" });
});

it("shows the fallback of an image that fails to load", () => {
  expect(screen.UNSAFE_getByType(HuntLogo).findAllByType(Illustration)).toHaveLength(1);
});

it("loads a failed image again when the connection returns", async () => {
  act(() => context.device.controls.setOffline(true));
  act(() => context.device.controls.setOffline(false));
  // The app is online again once the server has answered a request.
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  await waitFor(() => expect(getLogoImageKey()).toBe("logo-1"));
});
