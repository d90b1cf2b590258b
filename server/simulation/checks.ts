import assert from "node:assert/strict";

import sql from "sql-template-tag";

import type { Leaderboard } from "../src/gateways/schemas/leaderboard.js";
import { computeRanking, type ModelCompletion } from "../test/support/score-model.js";
import type { Json } from "../test/support/test-user.js";
import type { Deployment } from "./deployment.js";
import type { Acknowledgement, SimulatedEvent } from "./event.js";

/** Asserts that the acknowledged completions and photos, and no others, exist and can be read. */
export async function assertStoredOnce(
  deployment: Deployment,
  { organizerToken }: SimulatedEvent,
  acknowledgements: Acknowledgement[],
): Promise<void> {
  const { database } = deployment;
  const completions = await database.queryRows<{ id: string }>(sql`SELECT id FROM completions`);
  assert.deepEqual(
    completions.map(({ id }) => id).sort(),
    acknowledgements.map(({ id }) => id).sort(),
  );

  const photos = await database.queryRows<{ id: string; storageKey: string }>(
    sql`SELECT id, storage_key FROM photos`,
  );
  assert.deepEqual(
    photos.map(({ id }) => id).sort(),
    acknowledgements.flatMap(({ photoId }) => photoId ?? []).sort(),
  );
  for (const { storageKey } of photos) {
    const content = await deployment.sendRequest({
      path: `/media/${storageKey}`,
      token: organizerToken,
    });
    assert.equal(content.subarray(-2).toString("hex"), "ffd9", `${storageKey} is not a whole JPEG`);
  }
}

/** Derives the ranking from the stored completions alone. */
async function recomputeRanking(
  { database }: Deployment,
  { tasks }: SimulatedEvent,
): Promise<[string, number][]> {
  const teams = await database.queryRows<{ teamName: string }>(sql`
    SELECT team_name FROM competitors ORDER BY joined_at, id`);
  const rows = await database.queryRows<
    Omit<ModelCompletion, "completedAt"> & { completedAt: Date }
  >(sql`
    SELECT completions.id, competitors.team_name, tasks."order" AS task_index, completed_at,
      adjustment, false AS is_rejected
    FROM completions
    JOIN competitors ON competitors.id = competitor_id
    JOIN tasks ON tasks.id = task_id
    ORDER BY sequence_number`);
  return computeRanking({
    teamNames: teams.map(({ teamName }) => teamName),
    tasks: tasks.map(({ points }) => ({ points, hintCost: 0, incorrectChoiceCount: 1 })),
    completions: rows.map((row) => ({ ...row, completedAt: row.completedAt.toISOString() })),
    deductions: [],
    disqualifiedTeamNames: new Set(),
  });
}

interface MemberReward {
  teamName: string;
  thresholdPoints: number | null;
  topRank: number | null;
  isGranted: boolean;
}

/** Asserts that the leaderboard and the grants of an ended hunt equal a recomputation. */
export async function assertScoresRecomputed(
  deployment: Deployment,
  event: SimulatedEvent,
): Promise<void> {
  const expectedRanking = await recomputeRanking(deployment, event);
  const { items } = await deployment.fetchJson<Json<typeof Leaderboard>>({
    path: `/hunts/${event.hunt.id}/leaderboard?limit=100`,
    token: event.organizerToken,
  });
  assert.deepEqual(
    items.map(({ name, score }) => [name, score]),
    expectedRanking,
  );

  const memberRewards = await deployment.database.queryRows<MemberReward>(sql`
    SELECT competitors.team_name, threshold_points, top_rank, granted_at IS NOT NULL AS is_granted
    FROM participants
    JOIN competitors ON competitors.id = competitor_id
    CROSS JOIN rewards
    LEFT JOIN reward_grants ON reward_id = rewards.id AND participant_id = participants.id`);
  for (const { teamName, thresholdPoints, topRank, isGranted } of memberRewards) {
    const rank = expectedRanking.findIndex(([name]) => name === teamName) + 1;
    const score = expectedRanking[rank - 1]?.[1] ?? 0;
    const isEarned =
      score >= (thresholdPoints ?? Infinity) || (score > 0 && rank <= (topRank ?? 0));
    assert.equal(isGranted, isEarned, `${teamName} has ${score} points and rank ${rank}`);
  }
}
