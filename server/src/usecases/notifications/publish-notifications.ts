import { randomUUID } from "node:crypto";

import { assignNotificationBatch } from "../../repositories/notifications.js";
import type { Context } from "../context.js";

/**
 * Tells every server process to push the notifications committed since the last call. It never
 * rejects, because the event hub's poll repeats it.
 */
export async function publishNotifications({ database, logger, signals }: Context): Promise<void> {
  const batchId = randomUUID();
  try {
    const rowCount = await assignNotificationBatch(database, batchId);
    if (rowCount > 0) signals.publish({ topic: "notifications", batchId });
  } catch (error) {
    logger.warn({ err: error }, "Publishing notifications failed");
  }
}

/** Makes a user's phones refetch their inbox. `userId` is null for a deleted account. */
export function publishInboxChange({ signals }: Context, userId: string | null): void {
  if (userId !== null) signals.publish({ topic: "inbox", userId });
}
