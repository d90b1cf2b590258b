import { generateCode } from "../../domain/codes.js";
import { assertLaunched } from "../../domain/hunts.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import {
  deletePublicDisplay,
  findDisplayToken,
  insertPublicDisplay,
} from "../../repositories/public-displays.js";
import { lockOrganizedHunt, requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";

/** 120 bits. */
export const DISPLAY_TOKEN_LENGTH = 24;

export async function getDisplayToken(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<string | undefined> {
  await requireOrganizer(database, actor, huntId);
  return findDisplayToken(database, huntId);
}

/** Returns the hunt's token, and creates it first if there is none. */
export function createPublicDisplay(
  { clock, database }: Context,
  actor: Actor,
  huntId: string,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    assertLaunched(await lockOrganizedHunt(transaction, actor, huntId));
    const existingToken = await findDisplayToken(transaction, huntId);
    if (existingToken !== undefined) return existingToken;

    const token = generateCode(DISPLAY_TOKEN_LENGTH);
    await insertPublicDisplay(transaction, huntId, token);
    const event = { huntId, action: "display_created" } as const;
    await insertAuditEntry(transaction, actor.userId, event, clock.getTime());
    return token;
  });
}

export async function revokePublicDisplay(
  { clock, database, signals }: Context,
  actor: Actor,
  huntId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await lockOrganizedHunt(transaction, actor, huntId);
    if (!(await deletePublicDisplay(transaction, huntId))) return;
    const event = { huntId, action: "display_revoked" } as const;
    await insertAuditEntry(transaction, actor.userId, event, clock.getTime());
  });
  signals.publish({ topic: "display", huntId });
}
