import type { AuditEvent } from "../../domain/audit.js";
import type { Hunt } from "../../domain/hunts.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import type { Transaction } from "../../repositories/database.js";
import { lockEditableHunt } from "../access.js";
import type { Actor, Context } from "../context.js";
import { publishNotifications } from "../notifications/publish-notifications.js";

export interface RosterChange {
  event: Omit<AuditEvent, "huntId">;
  /** The competitors whose members must read the hunt again. */
  competitorIds?: string[];
  /** The user whose membership changed. */
  userId?: string | null;
}

/** Signals a committed change to a hunt's players, teams or organizers. */
export function publishRosterChange(
  context: Context,
  huntId: string,
  { competitorIds = [], userId }: Omit<RosterChange, "event">,
): void {
  const { signals } = context;
  if (userId) signals.publish({ topic: "access", huntId, subjectId: userId });
  for (const subjectId of competitorIds)
    signals.publish({ topic: "competitor", huntId, subjectId });
  signals.publish({ topic: "scores", huntId });
  signals.publish({ topic: "hunt", huntId });
  void publishNotifications(context);
}

/**
 * Runs an organizer's change under the hunt's lock, records it in the audit log and signals it.
 * `applyChange` returns undefined if the hunt already was as requested.
 */
export async function changeRoster(
  context: Context,
  actor: Actor,
  huntId: string,
  applyChange: (
    transaction: Transaction,
    hunt: Hunt,
    now: Date,
  ) => Promise<RosterChange | undefined>,
): Promise<void> {
  const change = await context.database.runTransaction(async (transaction) => {
    const hunt = await lockEditableHunt(transaction, actor, huntId);
    const now = context.clock.getTime();
    const change = await applyChange(transaction, hunt, now);
    if (change) await insertAuditEntry(transaction, actor.userId, { ...change.event, huntId }, now);
    return change;
  });
  if (change) publishRosterChange(context, huntId, change);
}
