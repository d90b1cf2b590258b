import sql, { type Sql } from "sql-template-tag";

import type { Deductions } from "../domain/deductions.js";
import type { Queryable, Transaction } from "./database.js";

/** The deduction columns of a query that has outer-joined `deductions`. */
export const DEDUCTION_COLUMNS = sql`
  coalesce(deductions.is_hint_opened, false) AS is_hint_opened,
  coalesce(deductions.wrong_choices, '{}') AS wrong_choices`;

/** Selects when a competitor scored a task, or NULL. */
export function selectScoredAt(competitorId: Sql, taskId: Sql): Sql {
  return sql`(
    SELECT max(scored_at) FROM completions WHERE competitor_id = ${competitorId} AND task_id = ${taskId}
  )`;
}

interface CompetitorTask {
  competitorId: string;
  taskId: string;
}

/** Loads which of `taskIds` each of `competitorIds` has scored, in at most one query. */
export async function loadScoredTaskCheck(
  database: Queryable,
  competitorIds: string[],
  taskIds: string[],
): Promise<(competitorId: string | null, taskId: string | null) => boolean> {
  if (competitorIds.length === 0 || taskIds.length === 0) return () => false;
  const rows = await database.queryRows<CompetitorTask>(sql`
    SELECT competitor_id, task_id FROM completions
    WHERE competitor_id = ANY (${competitorIds}) AND task_id = ANY (${taskIds})
      AND scored_at IS NOT NULL`);
  const scoredKeys = new Set(rows.map((row) => `${row.competitorId} ${row.taskId}`));
  return (competitorId, taskId) => scoredKeys.has(`${competitorId} ${taskId}`);
}

export function listDeductions(
  database: Queryable,
  competitorIds: string[],
  taskIds: string[],
): Promise<(CompetitorTask & Deductions)[]> {
  return database.queryRows(sql`
    SELECT competitor_id, task_id, is_hint_opened, wrong_choices FROM deductions
    WHERE competitor_id = ANY (${competitorIds}) AND task_id = ANY (${taskIds})`);
}

/** Writes a locked competitor's deductions for a task. */
export async function upsertDeductions(
  transaction: Transaction,
  { competitorId, taskId, isHintOpened, wrongChoices }: CompetitorTask & Deductions,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO deductions (competitor_id, task_id, is_hint_opened, wrong_choices, competitor_version)
    SELECT id, ${taskId}, ${isHintOpened}, ${wrongChoices}, version
    FROM competitors WHERE id = ${competitorId}
    ON CONFLICT (competitor_id, task_id) DO UPDATE SET
      is_hint_opened = excluded.is_hint_opened, wrong_choices = excluded.wrong_choices,
      competitor_version = excluded.competitor_version`);
}
