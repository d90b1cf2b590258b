import {
  getHuntOutcome,
  type HuntOutcome,
  toOwnerlessHunt,
} from "../../domain/account-deletion.js";
import { requireFound } from "../../domain/errors.js";
import type { Hunt } from "../../domain/hunts.js";
import type { SignalTopic } from "../../domain/signals.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import {
  type DeletedPhotoContent,
  deleteEvidenceOfUser,
  deletePhotoContentOfUser,
  detachUploadsOfUser,
  listOwnedHunts,
  lockHuntsOfUser,
  type OwnedHunt,
} from "../../repositories/account-deletion.js";
import type { Transaction } from "../../repositories/database.js";
import { lockHunt, updateHunt } from "../../repositories/hunts.js";
import { deletePublicDisplay } from "../../repositories/public-displays.js";
import { deleteUser, lockUser } from "../../repositories/users.js";
import type { Actor, Context } from "../context.js";
import { deleteLockedHunt } from "../hunts/remove-hunt.js";
import { removeUnusedMedia } from "../media/remove-media.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";
import { scheduleWinnerJobs, settleWinnersIfDue } from "../rewards/winners.js";

const AFFECTED_TOPICS: SignalTopic[] = [
  "access",
  "hunt",
  "participants",
  "rewards",
  "scores",
  "reports",
];

/** Lists the actor's own hunts with what deleting the account would do to each. */
export async function listHuntOutcomes(
  { database }: Context,
  actor: Actor,
  pageRequest: PageRequest,
): Promise<Page<OwnedHunt & { outcome: HuntOutcome }>> {
  const { items, nextCursor } = await readPage(pageRequest, {
    keySchema: TimeAndIdKey,
    listRows: (range) => listOwnedHunts(database, { userId: actor.userId, ...range }),
    getKey: ({ createdAt, id }) => [createdAt, id],
  });
  return { items: items.map((hunt) => ({ ...hunt, outcome: getHuntOutcome(hunt) })), nextCursor };
}

/** Applies the outcome of each owned hunt. `mediaKeys` are those of the deleted hunts. */
async function releaseOwnedHunts(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<{ archivedHunts: Hunt[]; mediaKeys: string[] }> {
  const archivedHunts: Hunt[] = [];
  const mediaKeys: string[] = [];
  for (const ownedHunt of await listOwnedHunts(transaction, { userId })) {
    const hunt = requireFound(await lockHunt(transaction, ownedHunt.id), "hunt");
    switch (getHuntOutcome(ownedHunt)) {
      case "deleted":
        mediaKeys.push(...(await deleteLockedHunt(transaction, hunt.id)));
        break;
      case "transferred":
        await updateHunt(transaction, { ...hunt, ownerId: ownedHunt.successorId });
        break;
      case "archived":
        await updateHunt(transaction, toOwnerlessHunt(hunt, now));
        // No organizer remains who could revoke it.
        await deletePublicDisplay(transaction, hunt.id);
        archivedHunts.push(await settleWinnersIfDue(transaction, hunt.id, now));
        break;
    }
  }
  return { archivedHunts, mediaKeys };
}

function publishPhotoContent(
  { signals }: Context,
  { photos, likes, comments }: DeletedPhotoContent,
): void {
  for (const { huntId, photoId } of photos) {
    signals.publish({ topic: "photo", huntId, subjectId: photoId });
  }
  for (const { huntId, photoId } of [...likes, ...comments]) {
    signals.publish({ topic: "photoCounts", huntId, subjectId: photoId });
  }
  for (const { huntId, commentId } of comments) {
    signals.publish({ topic: "comment", huntId, subjectId: commentId });
  }
}

/** Deletes the actor's account. Its participants remain, without a user, and keep their points. */
export async function deleteAccount(context: Context, { userId }: Actor): Promise<void> {
  const { database, clock, rateLimiters, signals } = context;
  const deletion = await database.runTransaction(async (transaction) => {
    // Hunts come first, because whoever holds one may notify the user. The second call adds any
    // hunt that the user joined before `lockUser`.
    await lockHuntsOfUser(transaction, userId);
    await lockUser(transaction, userId);
    const huntIds = await lockHuntsOfUser(transaction, userId);
    const released = await releaseOwnedHunts(transaction, userId, clock.getTime());
    await deleteEvidenceOfUser(transaction, userId);
    const photoContent = await deletePhotoContentOfUser(transaction, userId);
    const uploads = await detachUploadsOfUser(transaction, userId);
    await deleteUser(transaction, userId);
    return { ...released, huntIds, photoContent, uploads };
  });

  signals.publish({ topic: "sessions", userId });
  for (const huntId of new Set([...deletion.huntIds, ...deletion.uploads.huntIds])) {
    for (const topic of AFFECTED_TOPICS) signals.publish({ topic, huntId });
  }
  for (const { huntId, taskId } of deletion.uploads.tasks) {
    signals.publish({ topic: "task", huntId, subjectId: taskId });
  }
  publishPhotoContent(context, deletion.photoContent);
  await removeUnusedMedia(context, [...deletion.uploads.keys, ...deletion.mediaKeys]);
  await rateLimiters.failedLookupsByUser.delete(userId);
  for (const hunt of deletion.archivedHunts) await scheduleWinnerJobs(context, hunt);
}
