import type { LightMyRequestResponse } from "fastify";

import { createPlayer, type LaunchedHunt } from "./fixtures.js";
import { addCoOrganizer } from "./roster.js";
import { createUser, getOutcome, type TestUser } from "./test-user.js";

const USER_FACTORIES: ((game: LaunchedHunt) => TestUser | Promise<TestUser>)[] = [
  ({ organizer }) => organizer,
  (game) => addCoOrganizer(game),
  ({ organizer, hunt }) =>
    createPlayer(organizer.server, hunt, { teamName: hunt.teamMode ? "Visitors" : undefined }),
  ({ organizer }) => createUser(organizer.server),
];

/** Sends a request as the owner, a co-organizer, a player and a non-member, each in a new game. */
export async function getOutcomesByRole<Game extends LaunchedHunt>(
  createGame: () => Promise<Game>,
  sendRequest: (user: TestUser, game: Game) => Promise<LightMyRequestResponse>,
): Promise<string[]> {
  const outcomes = [];
  for (const createCaller of USER_FACTORIES) {
    const game = await createGame();
    outcomes.push(getOutcome(await sendRequest(await createCaller(game), game)));
  }
  return outcomes;
}
