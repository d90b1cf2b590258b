import type { Hunt } from "../../domain/hunts.js";
import { getReminders, type Reminder } from "../../domain/notifications.js";
import type { Transaction } from "../../repositories/database.js";
import { listRunningHunts, recordReminder } from "../../repositories/hunt-reminders.js";
import { lockHunt } from "../../repositories/hunts.js";
import { notifyAudience } from "../../repositories/notifications.js";
import type { Context } from "../context.js";
import { publishNotifications } from "./publish-notifications.js";

/** Returns the latest reminder whose time has come, while the hunt has not ended. */
function findDueReminder(
  hunt: Pick<Hunt, "format" | "status" | "startsAt" | "endsAt">,
  now: Date,
): Reminder | undefined {
  if (hunt.endsAt <= now) return undefined;
  return getReminders(hunt).findLast(({ dueAt }) => dueAt <= now);
}

/** Notifies the players of the locked `hunt` of its due reminder, unless that has been sent. */
export async function sendReminderIfDue(
  transaction: Transaction,
  hunt: Hunt,
  now: Date,
): Promise<void> {
  const reminder = findDueReminder(hunt, now);
  if (!reminder || !(await recordReminder(transaction, hunt.id, reminder, now))) return;
  await notifyAudience(
    transaction,
    { type: "players" },
    { kind: reminder.kind, huntId: hunt.id, createdAt: now },
  );
}

export async function sendDueReminders(context: Context): Promise<void> {
  const now = context.clock.getTime();
  for (const { remindedAt, ...runningHunt } of await listRunningHunts(context.database, now)) {
    const reminder = findDueReminder(runningHunt, now);
    if (!reminder || (remindedAt !== null && remindedAt >= reminder.dueAt)) continue;
    await context.database.runTransaction(async (transaction) => {
      const hunt = await lockHunt(transaction, runningHunt.id);
      if (hunt) await sendReminderIfDue(transaction, hunt, now);
    });
    await publishNotifications(context);
  }
}

/** Enqueues a job for each future reminder time that `previousHunt` did not have. */
export async function scheduleReminderJobs(
  { jobs, clock }: Context,
  previousHunt: Hunt,
  hunt: Hunt,
): Promise<void> {
  const previousTimes = getReminders(previousHunt).map(({ dueAt }) => dueAt.getTime());
  for (const { dueAt } of getReminders(hunt)) {
    if (dueAt <= clock.getTime() || previousTimes.includes(dueAt.getTime())) continue;
    await jobs.enqueue("send-reminders", dueAt);
  }
}
