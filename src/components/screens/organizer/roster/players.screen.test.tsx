import { fireEvent, screen } from "@testing-library/react-native";

import type { RosterPlayer } from "@/shared/api/roster.queries";
import type { Hunt } from "@/shared/api/types";

import { createHunt, createPage } from "../../../../../test/fixtures/entities";
import { createTestContext, renderApp } from "../../../../../test/support/render-app";

const ANA: RosterPlayer = {
  id: "participant-1",
  competitorId: "competitor-1",
  displayName: "Ana",
  avatarKey: null,
  teamName: null,
  status: "active",
  isRenamed: false,
  isDisqualified: false,
  isOrganizer: false,
  points: 100,
  completionCount: 1,
  joinedAt: "2027-01-01T09:00:00.000Z",
};

async function pressPlayer(hunt: Partial<Hunt>, player: Partial<RosterPlayer> = {}): Promise<void> {
  const context = await createTestContext();
  context.server
    .on("GET /hunts/hunt-1", () => createHunt({ isOrganizer: true, ...hunt }))
    .on("GET /hunts/hunt-1/participants", () => createPage([{ ...ANA, ...player }]));
  await renderApp(context, { path: "organizer/hunt-1/players" });
  fireEvent.press(await screen.findByRole("button", { name: "Ana" }));
}

it("offers moving instead of disqualifying for a team's player", async () => {
  await pressPlayer({ teamMode: true }, { teamName: "Foxes" });

  expect(screen.getByRole("button", { name: "Move to another team" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Disqualify" })).toBeNull();
});

it("offers letting a removed player back in", async () => {
  await pressPlayer({}, { status: "removed" });

  expect(screen.getByRole("button", { name: "Let back in" })).toBeOnTheScreen();
});

it("offers no action in an archived hunt", async () => {
  await pressPlayer({ status: "archived" });

  expect(screen.queryByRole("button", { name: "Rename" })).toBeNull();
});
