import sql from "sql-template-tag";

import type { Reward, RewardContent } from "../domain/rewards.js";
import type { Queryable, Transaction } from "./database.js";

const REWARD_COLUMNS = sql`id, hunt_id, name, description, image_key, threshold_points, top_rank`;

export function insertRewards(
  transaction: Transaction,
  { huntId, createdAt }: { huntId: string; createdAt: Date },
  contents: RewardContent[],
): Promise<Reward[]> {
  return transaction.queryRows(sql`
    INSERT INTO rewards (
      hunt_id, created_at, name, description, image_key, threshold_points, top_rank
    )
    SELECT ${huntId}, ${createdAt}, content.*
    FROM json_to_recordset(${JSON.stringify(contents)}) AS content (
      name text, description text, "imageKey" uuid, "thresholdPoints" integer, "topRank" integer
    )
    RETURNING ${REWARD_COLUMNS}`);
}

export function findReward(database: Queryable, rewardId: string): Promise<Reward | undefined> {
  return database.queryOptional(sql`SELECT ${REWARD_COLUMNS} FROM rewards WHERE id = ${rewardId}`);
}

/** Lists threshold rewards from the lowest threshold, then rank rewards from the top rank. */
export function listRewards(database: Queryable, huntId: string): Promise<Reward[]> {
  return database.querySharedRows(sql`
    SELECT ${REWARD_COLUMNS} FROM rewards WHERE hunt_id = ${huntId}
    ORDER BY threshold_points, top_rank, created_at, id`);
}

export async function updateReward(transaction: Transaction, reward: Reward): Promise<void> {
  await transaction.execute(sql`
    UPDATE rewards SET
      name = ${reward.name}, description = ${reward.description}, image_key = ${reward.imageKey},
      threshold_points = ${reward.thresholdPoints}, top_rank = ${reward.topRank}
    WHERE id = ${reward.id}`);
}

export async function deleteReward(transaction: Transaction, rewardId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM rewards WHERE id = ${rewardId}`);
}
