import { assertTimeWindow, getPlannedEnd, type Hunt, type HuntView } from "../../domain/hunts.js";
import type { Transaction } from "../../repositories/database.js";
import { updateHunt } from "../../repositories/hunts.js";
import { lockEditableHunt } from "../access.js";
import type { Actor, Context } from "../context.js";
import { removeUnusedMedia } from "../media/remove-media.js";
import { publishNotifications } from "../notifications/publish-notifications.js";
import { scheduleReminderJobs, sendReminderIfDue } from "../notifications/reminders.js";
import { scheduleWinnerJobs, settleWinners } from "../rewards/winners.js";
import { getHunt } from "./read-hunts.js";

/** Returns whether the time at which winners are due differs between two states of a hunt. */
function hasEndChanged(previousHunt: Hunt, hunt: Hunt): boolean {
  return (
    previousHunt.endsAt.getTime() !== hunt.endsAt.getTime() ||
    (previousHunt.status === "draft") !== (hunt.status === "draft")
  );
}

function hasVisibilityChanged(previousHunt: Hunt, hunt: Hunt): boolean {
  return (
    previousHunt.hasLeaderboard !== hunt.hasLeaderboard ||
    previousHunt.hasPhotoStream !== hunt.hasPhotoStream
  );
}

/** Stores the hunt that `buildHunt` derives from the locked one, and tells its members. */
export async function changeHunt(
  context: Context,
  actor: Actor,
  huntId: string,
  buildHunt: (hunt: Hunt, transaction: Transaction) => Hunt | Promise<Hunt>,
): Promise<HuntView> {
  const [previousHunt, hunt] = await context.database.runTransaction(async (transaction) => {
    const previousHunt = await lockEditableHunt(transaction, actor, huntId);
    const builtHunt = await buildHunt(previousHunt, transaction);
    const hunt = { ...builtHunt, plannedEndsAt: getPlannedEnd(previousHunt, builtHunt.endsAt) };
    if (hunt.status !== "draft") assertTimeWindow(hunt);
    if (hasEndChanged(previousHunt, hunt)) {
      await settleWinners(transaction, hunt, context.clock.getTime());
    }
    await updateHunt(transaction, hunt);
    await sendReminderIfDue(transaction, hunt, context.clock.getTime());
    return [previousHunt, hunt];
  });

  if (hasVisibilityChanged(previousHunt, hunt)) {
    context.signals.publish({ topic: "access", huntId });
  }
  context.signals.publish({ topic: "hunt", huntId });
  void publishNotifications(context);
  if (hasEndChanged(previousHunt, hunt)) {
    context.signals.publish({ topic: "scores", huntId });
    await scheduleWinnerJobs(context, hunt);
  }
  await scheduleReminderJobs(context, previousHunt, hunt);
  await removeUnusedMedia(context, [previousHunt.logoKey, previousHunt.backgroundKey]);
  return getHunt(context, actor, huntId);
}
