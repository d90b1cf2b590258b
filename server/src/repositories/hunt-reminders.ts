import sql from "sql-template-tag";

import type { Hunt } from "../domain/hunts.js";
import type { Reminder } from "../domain/notifications.js";
import type { Queryable, Transaction } from "./database.js";

export interface RunningHunt extends Pick<
  Hunt,
  "id" | "format" | "status" | "startsAt" | "endsAt"
> {
  /** When the hunt's latest reminder was sent. */
  remindedAt: Date | null;
}

export function listRunningHunts(database: Queryable, now: Date): Promise<RunningHunt[]> {
  return database.queryRows(sql`
    SELECT id, format, status, starts_at, ends_at, reminded_at FROM hunts
    WHERE status = 'launched' AND winners_status <> 'final'
      AND starts_at <= ${now} AND ends_at > ${now}`);
}

/** Records a reminder as sent. Returns false if one has already been sent since its `dueAt`. */
export async function recordReminder(
  transaction: Transaction,
  huntId: string,
  { dueAt }: Reminder,
  sentAt: Date,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    UPDATE hunts SET reminded_at = ${sentAt}
    WHERE id = ${huntId} AND (reminded_at IS NULL OR reminded_at < ${dueAt})`);
  return rowCount === 1;
}
