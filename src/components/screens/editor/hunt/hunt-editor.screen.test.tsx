import { screen, waitFor } from "@testing-library/react-native";

import type { Hunt } from "@/shared/api/types";

import { createHunt } from "../../../../../test/fixtures/entities";
import { FAKE_API_URL } from "../../../../../test/support/fake-server";
import { pressButton } from "../../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openEditor(fields: Partial<Hunt>, path = "editor/hunt-1"): Promise<void> {
  context.server.on("GET /hunts/hunt-1", () => createHunt({ isOrganizer: true, ...fields }));
  await renderApp(context, { path });
}

const INVERTED_WINDOW = {
  startsAt: "2099-02-05T15:00:00.000Z",
  endsAt: "2099-02-05T10:00:00.000Z",
};

it("reports the missing task before an invalid time window", async () => {
  await openEditor({ status: "draft", taskCount: 0, ...INVERTED_WINDOW });

  await pressButton("Launch");

  expect(await screen.findByRole("alert")).toHaveTextContent("Add at least one task");
});

it("does not launch with an end before the start", async () => {
  await openEditor({ status: "draft", ...INVERTED_WINDOW });

  await pressButton("Launch");

  expect(await screen.findByText("The end must be after the start.")).toBeOnTheScreen();
  expect(context.server.getRequests("POST /hunts/hunt-1/launch")).toEqual([]);
});

it("does not launch with an end in the past", async () => {
  await openEditor({
    status: "draft",
    startsAt: "2020-02-05T10:00:00.000Z",
    endsAt: "2020-02-05T15:00:00.000Z",
  });

  await pressButton("Launch");

  expect(await screen.findByText("The end has passed. Pick a later time.")).toBeOnTheScreen();
});

it("locks team mode once someone has joined", async () => {
  await openEditor({ participantCount: 1 });

  expect(await screen.findByRole("switch", { name: "Team mode" })).toBeDisabled();
});

it("shares an invitation with the code and its link", async () => {
  await openEditor({ joinCode: "K7M4QX" }, "editor/hunt-1/invitation");

  await pressButton("Share invitation");

  await waitFor(() =>
    expect(context.device.controls.getState().sharedItems).toEqual([
      {
        kind: "text",
        text: expect.stringContaining(
          `K7M4QX in the app, or open ${FAKE_API_URL}/join/K7M4QX`,
        ) as string,
      },
    ]),
  );
});

it("shows no form to a player", async () => {
  await openEditor({ isOrganizer: false });

  expect(await screen.findByText("For organizers only")).toBeOnTheScreen();
});
