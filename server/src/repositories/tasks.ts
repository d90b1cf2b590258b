import sql from "sql-template-tag";

import type { Task } from "../domain/tasks.js";
import { type CompetitorVersion, unnestCompetitorVersions } from "./competitor-versions.js";
import type { Queryable, Transaction } from "./database.js";

export const TASK_COLUMNS = sql`
  tasks.id, tasks.hunt_id, tasks."order", tasks.type, tasks.title, tasks.instructions,
  tasks.points, tasks.question, tasks.answers, tasks.qr_secret, tasks.lat, tasks.lng,
  tasks.radius_m, tasks.image_key, tasks.reveal_text, tasks.hint, tasks.hint_cost, tasks.choices,
  tasks.prerequisite_task_id`;

/** Inserts in one statement, so a task may require a later one of `tasks`. */
export async function insertTasks(transaction: Transaction, tasks: Task[]): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO tasks (
      id, hunt_id, "order", type, title, instructions, points, question, answers, qr_secret, lat,
      lng, radius_m, image_key, reveal_text, hint, hint_cost, choices, prerequisite_task_id
    )
    SELECT * FROM json_to_recordset(${JSON.stringify(tasks)}) AS task (
      id uuid, "huntId" uuid, "order" integer, type text, title text, instructions text,
      points integer, question text, answers text[], "qrSecret" text, lat float8, lng float8,
      "radiusM" integer, "imageKey" uuid, "revealText" text, hint text, "hintCost" integer,
      choices text[], "prerequisiteTaskId" uuid
    )`);
}

export function findTask(database: Queryable, taskId: string): Promise<Task | undefined> {
  return database.queryOptional(sql`SELECT ${TASK_COLUMNS} FROM tasks WHERE id = ${taskId}`);
}

export function listTasks(database: Queryable, huntId: string): Promise<Task[]> {
  return database.querySharedRows(sql`
    SELECT ${TASK_COLUMNS} FROM tasks WHERE hunt_id = ${huntId} ORDER BY "order"`);
}

export interface PlayedTask extends Task {
  /** The competitors that see the task differently than before. */
  competitorIds: string[];
}

/** Lists the tasks whose view the competitors' play has changed after their given versions. */
export function listPlayedTasks(
  database: Queryable,
  huntId: string,
  competitors: CompetitorVersion[],
): Promise<PlayedTask[]> {
  return database.queryRows(sql`
    WITH plays AS MATERIALIZED (
      SELECT task_id, array_agg(competitor.id) AS competitor_ids
      FROM ${unnestCompetitorVersions(competitors)}, LATERAL (
        SELECT task_id FROM completions
        WHERE competitor_id = competitor.id AND competitor_version > after_version
          AND status <> 'held'
        UNION
        SELECT task_id FROM deductions
        WHERE competitor_id = competitor.id AND competitor_version > after_version
      ) AS play
      GROUP BY task_id
    )
    SELECT ${TASK_COLUMNS}, array_agg(DISTINCT competitor_id) AS competitor_ids
    FROM tasks
    JOIN plays ON plays.task_id IN (tasks.id, prerequisite_task_id)
    CROSS JOIN unnest(plays.competitor_ids) AS competitor_id
    WHERE hunt_id = ${huntId} AND num_nonnulls(prerequisite_task_id, hint, reveal_text, choices) > 0
    GROUP BY tasks.id
    ORDER BY tasks."order"`);
}

export async function countTasks(database: Queryable, huntId: string): Promise<number> {
  const { taskCount } = await database.queryOne<{ taskCount: number }>(sql`
    SELECT count(*)::int AS task_count FROM tasks WHERE hunt_id = ${huntId}`);
  return taskCount;
}

export async function updateTask(transaction: Transaction, task: Task): Promise<void> {
  await transaction.execute(sql`
    UPDATE tasks SET
      title = ${task.title}, instructions = ${task.instructions}, points = ${task.points},
      question = ${task.question}, answers = ${task.answers}, lat = ${task.lat},
      lng = ${task.lng}, radius_m = ${task.radiusM}, image_key = ${task.imageKey},
      reveal_text = ${task.revealText}, hint = ${task.hint}, hint_cost = ${task.hintCost},
      choices = ${task.choices}, prerequisite_task_id = ${task.prerequisiteTaskId}
    WHERE id = ${task.id}`);
}

/** Numbers `taskIds` from 0, and returns the ids of the tasks whose order changed. */
export async function updateTaskOrder(
  transaction: Transaction,
  taskIds: string[],
): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(sql`
    UPDATE tasks SET "order" = listed.ordinal - 1
    FROM unnest(${taskIds}::uuid[]) WITH ORDINALITY AS listed (id, ordinal)
    WHERE tasks.id = listed.id AND tasks."order" <> listed.ordinal - 1
    RETURNING tasks.id`);
  return rows.map(({ id }) => id);
}

export async function deleteTask(transaction: Transaction, taskId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM tasks WHERE id = ${taskId}`);
}

/** Counts the active participants whose score includes the task, teammates included. */
export async function countPlayersScoredByTask(
  database: Queryable,
  taskId: string,
): Promise<number> {
  const { playerCount } = await database.queryOne<{ playerCount: number }>(sql`
    SELECT count(*)::int AS player_count
    FROM completions JOIN participants USING (competitor_id)
    WHERE task_id = ${taskId} AND scored_at IS NOT NULL AND participants.status = 'active'`);
  return playerCount;
}
