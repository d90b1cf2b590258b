import { act, fireEvent, screen } from "@testing-library/react-native";

import type { ProgressCompletion } from "@/shared/api/types";

import {
  createCompletion,
  createHunt,
  createPage,
  createProgress,
} from "../../../../test/fixtures/entities";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

const TEAM = { id: "team-1", name: "Night Owls", isClosed: false, memberCount: 1 };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function serveMembers(...displayNames: string[]): void {
  const members = displayNames.map((displayName, index) => ({
    participantId: `participant-${index + 1}`,
    displayName,
    avatarKey: null,
    joinedAt: "2027-01-01T09:00:00.000Z",
  }));
  context.server.on("GET /hunts/hunt-1/team/members", () => createPage(members));
}

async function openTeam(completions: ProgressCompletion[] = []): Promise<void> {
  serveMembers("Ana");
  context.server
    .on("GET /hunts/hunt-1", () => createHunt({ teamMode: true }))
    .on("GET /hunts/hunt-1/progress", () => createProgress({ team: TEAM, completions }));
  await renderApp(context, { path: "hunts/hunt-1/team" });
  await screen.findByText("Ana");
}

it("offers switching after only a teammate's completion", async () => {
  await openTeam([createCompletion({ participantId: "participant-2" })]);

  expect(screen.getByRole("button", { name: "Switch team" })).toBeOnTheScreen();
});

it("explains why switching is over after the player's own completion", async () => {
  await openTeam([createCompletion()]);

  expect(screen.getByText(/so you stay with this team/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Switch team" })).not.toBeOnTheScreen();
});

it("does not count a rejected completion as a done task", async () => {
  await openTeam([createCompletion({ status: "rejected", isScoring: false, pointsAwarded: 0 })]);

  // The score and the count of done tasks.
  expect(screen.getAllByText("0")).toHaveLength(2);
});

it("counts a bonus on a completion that a teammate made first", async () => {
  await openTeam([createCompletion({ isScoring: false, pointsAwarded: 15 })]);

  expect(screen.getByText("15 points")).toBeOnTheScreen();
});

it("closes the team to newcomers", async () => {
  context.server.on("PATCH /hunts/hunt-1/team", () => ({ ...TEAM, isClosed: true }));
  await openTeam();
  fireEvent.press(screen.getByRole("switch", { name: "Close to newcomers" }));

  expect(await screen.findByRole("switch", { checked: true, disabled: false })).toBeOnTheScreen();
});

it("lists a member who joins while the screen is open", async () => {
  await openTeam();
  serveMembers("Ana", "Leo");
  const team = { ...TEAM, memberCount: 2 };
  act(() =>
    context.server.emit({
      type: "progress",
      huntId: "hunt-1",
      score: 0,
      team,
      completions: [],
      grants: [],
    }),
  );

  expect(await screen.findByText("Leo")).toBeOnTheScreen();
});
