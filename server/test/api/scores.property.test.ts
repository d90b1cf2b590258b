import fc from "fast-check";
import { expect, test } from "vitest";

import { requireFound } from "../../src/domain/errors.js";
import type { RosterTeam } from "../../src/gateways/schemas/roster.js";
import { settleDueWinners } from "../../src/usecases/rewards/winners.js";
import {
  completeTask,
  createLaunchedHunt,
  createReward,
  createTask,
  getRanking,
  type LaunchedHunt,
  sendCompletion,
  type TaskJson,
} from "../support/fixtures.js";
import {
  addPlayer,
  fetchAsOwner,
  type JoinedPlayer,
  listGrantedRewardNames,
} from "../support/roster.js";
import {
  computeRanking,
  listAcceptedCompletions,
  moveCompletions,
  type ScoreModel,
} from "../support/score-model.js";
import { setUpTestServer, START_TIME } from "../support/test-server.js";
import type { JsonPage } from "../support/test-user.js";

const server = await setUpTestServer();

const TEAM_NAMES = ["A", "A", "B", "B", "C"];
const TASK_FIELDS = {
  points: 100,
  hint: "Look up",
  hintCost: 20,
  choices: ["Eiffel Tower", "X", "Y", "Z"],
};
const THRESHOLD_POINTS = 120;

const playFields = { playerIndex: fc.nat(TEAM_NAMES.length - 1), taskIndex: fc.nat(1) };
const teamNameArbitrary = fc.constantFrom(...TEAM_NAMES);
const completeAction = fc.record({
  type: fc.constant("complete"),
  ...playFields,
  minute: fc.integer({ min: 10, max: 15 }),
});
const actionArbitrary = fc.oneof(
  { arbitrary: completeAction, weight: 4 },
  fc.record({
    type: fc.constant("chooseWrongly"),
    ...playFields,
    choice: fc.constantFrom("X", "Y"),
  }),
  fc.record({ type: fc.constant("openHint"), ...playFields }),
  fc.record({
    type: fc.constant("setPoints"),
    taskIndex: fc.nat(1),
    points: fc.constantFrom(40, 100, 130),
  }),
  fc.record({
    type: fc.constant("adjust"),
    completionIndex: fc.nat(),
    adjustment: fc.constantFrom(-200, -20, 20),
  }),
  {
    arbitrary: fc.record({ type: fc.constant("toggleRejection"), completionIndex: fc.nat() }),
    weight: 2,
  },
  {
    arbitrary: fc.record({
      type: fc.constant("move"),
      memberIndex: playFields.playerIndex,
      teamName: teamNameArbitrary,
    }),
    weight: 2,
  },
  fc.record({ type: fc.constant("toggleDisqualification"), teamName: teamNameArbitrary }),
);
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Game extends LaunchedHunt {
  tasks: TaskJson[];
  players: (JoinedPlayer & { teamName: string })[];
  model: ScoreModel;
}

async function createGame(): Promise<Game> {
  server.clock.setTime(START_TIME);
  const game = await createLaunchedHunt(server, { hunt: { teamMode: true }, task: TASK_FIELDS });
  const tasks = [game.task, await createTask(game.organizer, game.hunt, TASK_FIELDS)];
  await createReward(game.organizer, game.hunt, {
    name: "Threshold",
    thresholdPoints: THRESHOLD_POINTS,
  });
  await createReward(game.organizer, game.hunt, { name: "First", topRank: 1 });
  const players = [];
  for (const [index, teamName] of TEAM_NAMES.entries()) {
    server.clock.setTime(`2030-06-01T09:4${index}:00Z`);
    // A prepared team outlives its last member, so every team stays a target for moves.
    if (TEAM_NAMES.indexOf(teamName) === index)
      await fetchAsOwner(game, "POST", "/teams", { teamName });
    players.push({ teamName, ...(await addPlayer(game, `Player ${index}`, teamName)) });
  }
  server.clock.setTime("2030-06-01T10:30:00Z");
  const model = {
    teamNames: [...new Set(TEAM_NAMES)],
    disqualifiedTeamNames: new Set<string>(),
    tasks: tasks.map(() => ({ points: 100, hintCost: 20, incorrectChoiceCount: 3 })),
    completions: [],
    deductions: [],
  };
  return { ...game, tasks, players, model };
}

async function applyPlayerAction(
  { players, tasks, model }: Game,
  action: Extract<Action, { playerIndex: number }>,
): Promise<void> {
  const { playerIndex, taskIndex } = action;
  const { user, teamName } = requireFound(players[playerIndex], "player");
  const task = requireFound(tasks[taskIndex], "task");
  if (action.type === "complete") {
    const completedAt = `2030-06-01T10:${action.minute}:00Z`;
    const { id } = (await completeTask(user, task, { completedAt })).completion;
    if (model.completions.some((completion) => completion.id === id)) return;
    model.completions.push({
      id,
      playerIndex,
      teamName,
      taskIndex,
      completedAt,
      adjustment: 0,
      isRejected: false,
    });
    return;
  }
  const choice = action.type === "openHint" ? null : action.choice;
  await (choice === null
    ? user.sendRequest("POST", `/tasks/${task.id}/open-hint`)
    : sendCompletion(user, task, { answer: choice }));
  if (listAcceptedCompletions(model, teamName, taskIndex).length === 0) {
    model.deductions.push({ teamName, taskIndex, choice });
  }
}

async function applyTeamAction(
  game: Game,
  action: Extract<Action, { teamName: string }>,
): Promise<void> {
  const { teamName } = action;
  const { items } = await fetchAsOwner<JsonPage<typeof RosterTeam>>(game, "GET", "/roster-teams");
  const teamId = requireFound(
    items.find(({ name }) => name === teamName),
    "team",
  ).id;
  if (action.type === "move") {
    const player = requireFound(game.players[action.memberIndex], "player");
    await fetchAsOwner(game, "PUT", `/participants/${player.participantId}/team`, { teamId });
    moveCompletions(game.model, action.memberIndex, teamName);
    player.teamName = teamName;
    return;
  }
  const { disqualifiedTeamNames } = game.model;
  const isDisqualified = !disqualifiedTeamNames.delete(teamName);
  if (isDisqualified) disqualifiedTeamNames.add(teamName);
  await fetchAsOwner(game, "PUT", `/competitors/${teamId}/disqualification`, { isDisqualified });
}

async function applyCorrection(
  { organizer, tasks, model }: Game,
  action: Exclude<Action, { playerIndex: number } | { teamName: string }>,
): Promise<void> {
  if (action.type === "setPoints") {
    const { taskIndex, points } = action;
    await organizer.fetchJson("PATCH", `/tasks/${requireFound(tasks[taskIndex], "task").id}`, {
      points,
    });
    requireFound(model.tasks[taskIndex], "task").points = points;
    return;
  }
  const completion = model.completions[action.completionIndex % model.completions.length];
  if (!completion) return;
  const path = `/completions/${completion.id}`;
  if (action.type === "adjust") {
    await organizer.fetchJson("PATCH", path, { adjustment: action.adjustment });
    completion.adjustment = action.adjustment;
    return;
  }
  const status = completion.isRejected ? "accepted" : "rejected";
  // Restoring is refused when the player has completed the task again.
  const { statusCode } = await organizer.sendRequest("PATCH", path, { status, reason: "Checked" });
  expect([200, 409]).toContain(statusCode);
  if (statusCode === 200) completion.isRejected = !completion.isRejected;
}

test("scores, ranks and grants equal a recomputation after any mix of play and corrections", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 15, maxLength: 30 }),
      async (actions) => {
        const game = await createGame();
        for (const action of actions) {
          if ("playerIndex" in action) await applyPlayerAction(game, action);
          else if ("teamName" in action) await applyTeamAction(game, action);
          else await applyCorrection(game, action);
        }
        server.clock.setTime("2030-06-01T11:00:00Z");
        await settleDueWinners(server.context);

        const expectedRanking = computeRanking(game.model);
        expect(await getRanking(game.organizer, game.hunt)).toEqual(expectedRanking);
        for (const { user, teamName } of game.players) {
          const score = new Map(expectedRanking).get(teamName) ?? 0;
          expect(await listGrantedRewardNames(user, game.hunt)).toEqual([
            ...(score >= THRESHOLD_POINTS ? ["Threshold"] : []),
            ...(expectedRanking[0]?.[0] === teamName ? ["First"] : []),
          ]);
        }
      },
    ),
    { seed: 6, numRuns: 20, endOnFailure: true },
  );
});
