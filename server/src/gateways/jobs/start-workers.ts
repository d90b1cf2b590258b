import type { Context } from "../../usecases/context.js";
import { removeExpiredUploads } from "../../usecases/media/remove-media.js";
import { sendDueReminders } from "../../usecases/notifications/reminders.js";
import { settleDueWinners } from "../../usecases/rewards/winners.js";
import { removeExpiredSessions } from "../../usecases/sessions/sign-out.js";

const EVERY_MINUTE = "* * * * *";
const EVERY_HOUR = "0 * * * *";

export async function startWorkers(context: Context): Promise<void> {
  // Each hunt enqueues these two jobs for its exact times; the schedule covers a failed enqueue.
  await context.jobs.addWorker("settle-winners", EVERY_MINUTE, () => settleDueWinners(context));
  await context.jobs.addWorker("send-reminders", EVERY_MINUTE, () => sendDueReminders(context));
  await context.jobs.addWorker("remove-unused-media", EVERY_HOUR, () =>
    removeExpiredUploads(context),
  );
  await context.jobs.addWorker("remove-expired-sessions", EVERY_HOUR, () =>
    removeExpiredSessions(context),
  );
}
