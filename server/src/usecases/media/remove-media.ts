import { addMilliseconds, DAY_MS } from "../../domain/durations.js";
import { deleteUnreferencedMedia, listUnreferencedMediaKeys } from "../../repositories/media.js";
import type { Context } from "../context.js";

const BATCH_SIZE = 100;

/**
 * Removes the rows and files of those `keys` that nothing references. Call it after the commit
 * that dropped a reference. It never fails the caller: a row outlives its files, so the cleanup
 * job finishes whatever remains.
 */
export async function removeUnusedMedia(
  { database, mediaStorage, logger }: Context,
  keys: (string | null)[],
): Promise<void> {
  const definedKeys = keys.filter((key) => key !== null);
  for (let index = 0; index < definedKeys.length; index += BATCH_SIZE) {
    try {
      await database.runTransaction(async (transaction) => {
        const batch = definedKeys.slice(index, index + BATCH_SIZE);
        const unusedKeys = await deleteUnreferencedMedia(transaction, batch);
        await Promise.all(unusedKeys.map((key) => mediaStorage.remove(key)));
      });
    } catch (error) {
      logger.error({ err: error }, "Removing unused media failed");
    }
  }
}

/** Removes uploads that were not attached within a day. */
export async function removeExpiredUploads(context: Context): Promise<void> {
  const createdBefore = addMilliseconds(context.clock.getTime(), -DAY_MS);
  await removeUnusedMedia(
    context,
    await listUnreferencedMediaKeys(context.database, createdBefore),
  );
}
