import { assertOwner } from "../../domain/organizers.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { deleteHunt } from "../../repositories/hunts.js";
import { listMediaKeysOfHunt } from "../../repositories/media.js";
import { lockOrganizedHunt } from "../access.js";
import type { Actor, Context } from "../context.js";
import { removeUnusedMedia } from "../media/remove-media.js";

/** Deletes the rows of a hunt that `transaction` has locked, and returns its media keys. */
export async function deleteLockedHunt(
  transaction: Transaction,
  huntId: string,
): Promise<string[]> {
  await lockCompetitors(transaction, huntId);
  const mediaKeys = await listMediaKeysOfHunt(transaction, huntId);
  await deleteHunt(transaction, huntId);
  return mediaKeys;
}

/** Deletes a hunt with all of its rows and files. */
export async function removeHunt(context: Context, actor: Actor, huntId: string): Promise<void> {
  const mediaKeys = await context.database.runTransaction(async (transaction) => {
    assertOwner(await lockOrganizedHunt(transaction, actor, huntId), actor.userId);
    return deleteLockedHunt(transaction, huntId);
  });
  context.signals.publish({ topic: "access", huntId });
  await removeUnusedMedia(context, mediaKeys);
}
