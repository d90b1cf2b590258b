import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createHunt, createPage } from "../../../../../test/fixtures/entities";
import { createErrorResponse } from "../../../../../test/support/fake-server";
import { pressButton } from "../../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";
import { serveHunt } from "../../../../../test/support/serve-hunt";

const SEND_ROUTE = "POST /hunts/hunt-1/announcements";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  serveHunt(context.server, { hunt: createHunt({ isOrganizer: true }) });
  context.server.on("GET /hunts/hunt-1/announcements", () => createPage([]));
  await renderApp(context, { path: "organizer/hunt-1/announce" });
});

it("asks for a message instead of sending a blank one", async () => {
  await pressButton("Send");

  expect(await screen.findByText("Write a message")).toBeOnTheScreen();
});

it("repeats a failed request with the same text and clientId", async () => {
  const { server } = context;
  server.on(SEND_ROUTE, () => createErrorResponse(503, "service_unavailable"));
  fireEvent.changeText(await screen.findByLabelText("Message"), "Meet at the fountain");
  await pressButton("Send");
  await screen.findByText(/^Waypost is very busy/);

  await pressButton("Send");

  await waitFor(() => expect(server.getRequests(SEND_ROUTE)).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests(SEND_ROUTE);
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});
