import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { assignNotificationBatch } from "../../repositories/notifications.js";
import type { Context } from "../context.js";

/** Calls within this delay share one batch. */
const BATCH_DELAY_MS = 50;

/**
 * Tells every server process to push the notifications committed since the last call. It never
 * rejects, because the event hub's poll repeats it.
 */
export function publishNotifications(context: Context): Promise<void> {
  const { database, logger, notificationBatches, signals } = context;
  return notificationBatches.read("next", async () => {
    await sleep(BATCH_DELAY_MS);
    const batchId = randomUUID();
    try {
      const rowCount = await assignNotificationBatch(database, batchId);
      if (rowCount > 0) signals.publish({ topic: "notifications", batchId });
    } catch (error) {
      logger.warn({ err: error }, "Publishing notifications failed");
    }
  });
}

/**
 * Makes a user's phones refetch their inbox. `userId` is null for a deleted account. A deletion
 * needs no call, because a database trigger publishes it.
 */
export function publishInboxChange({ signals }: Context, userId: string | null): void {
  if (userId !== null) signals.publish({ topic: "inbox", userId });
}
