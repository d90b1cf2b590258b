import { DomainError } from "../../domain/errors.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import {
  type BlockedUser,
  deleteBlock,
  insertBlock,
  listBlockedUsers,
} from "../../repositories/blocks.js";
import { shareAnyHunt } from "../../repositories/memberships.js";
import type { Actor, Context } from "../context.js";
import { publishInboxChange } from "../notifications/publish-notifications.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";

/** Removes a user's photos and comments from the caller's lists, inbox and events, in every hunt. */
export async function blockUser(context: Context, actor: Actor, userId: string): Promise<void> {
  const { clock, database } = context;
  if (userId === actor.userId) {
    throw new DomainError("invalid_request", "userId must not be the caller's own id");
  }
  if (!(await shareAnyHunt(database, actor.userId, userId))) {
    throw new DomainError("not_found", "The user does not exist");
  }
  await insertBlock(database, {
    blockerId: actor.userId,
    blockedId: userId,
    createdAt: clock.getTime(),
  });
  publishInboxChange(context, actor.userId);
}

export async function unblockUser(context: Context, actor: Actor, userId: string): Promise<void> {
  await deleteBlock(context.database, { blockerId: actor.userId, blockedId: userId });
  publishInboxChange(context, actor.userId);
}

export function listOwnBlocks(
  { database }: Context,
  actor: Actor,
  pageRequest: PageRequest,
): Promise<Page<BlockedUser>> {
  return readPage(pageRequest, {
    keySchema: TimeAndIdKey,
    listRows: (range) => listBlockedUsers(database, actor.userId, range),
    getKey: ({ blockedAt, id }) => [blockedAt, id],
  });
}
