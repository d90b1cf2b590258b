import { act, waitFor } from "@testing-library/react-native";

import { createHunt, createPage } from "../../../test/fixtures/entities";
import { createErrorResponse } from "../../../test/support/fake-server";
import { createTestContext, renderApp } from "../../../test/support/render-app";

it("cancels the reminders when the session ends", async () => {
  const context = await createTestContext();
  const { server, device } = context;
  server.on("GET /hunts", () => createPage([createHunt({ endsAt: "2099-01-01T12:00:00Z" })]));
  await renderApp(context);
  await waitFor(async () => expect(await device.notifications.listScheduledIds()).toHaveLength(1));

  server.on("GET /notifications", () => createErrorResponse(401, "unauthenticated"));
  act(() => server.emit({ type: "inbox" }));

  await waitFor(async () => expect(await device.notifications.listScheduledIds()).toEqual([]));
});
