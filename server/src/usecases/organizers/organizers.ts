import { DomainError, requireFound } from "../../domain/errors.js";
import type { HuntView } from "../../domain/hunts.js";
import { assertOwner, type Organizer } from "../../domain/organizers.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { deleteOrganizer, listOrganizers } from "../../repositories/organizers.js";
import { lockOrganizedHunt, requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { changeHunt } from "../hunts/change-hunt.js";
import { type Page, toSinglePage } from "../pagination.js";
import { publishRosterChange } from "../roster/change-roster.js";

export async function listHuntOrganizers(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<Page<Organizer>> {
  await requireOrganizer(database, actor, huntId);
  return toSinglePage(await listOrganizers(database, huntId));
}

/** The owner removes a co-organizer, or a co-organizer themselves. An archived hunt allows it. */
export async function removeOrganizer(
  context: Context,
  actor: Actor,
  { huntId, userId }: { huntId: string; userId: string },
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const hunt = await lockOrganizedHunt(transaction, actor, huntId);
    const isLeaving = userId === actor.userId;
    if (!isLeaving) assertOwner(hunt, actor.userId);
    if (userId === hunt.ownerId) {
      throw new DomainError("forbidden", "The owner must transfer the hunt before leaving it");
    }
    if (!(await deleteOrganizer(transaction, huntId, userId))) {
      throw new DomainError("not_found", "The organizer does not exist");
    }
    const action = isLeaving ? "organizer_left" : "organizer_removed";
    const event = { huntId, action, organizerId: userId } as const;
    await insertAuditEntry(transaction, actor.userId, event, context.clock.getTime());
  });
  publishRosterChange(context, huntId, { userId });
}

/** Makes a co-organizer the owner. The former owner becomes a co-organizer. */
export function transferHunt(
  context: Context,
  actor: Actor,
  huntId: string,
  ownerId: string,
): Promise<HuntView> {
  return changeHunt(context, actor, huntId, async (hunt, transaction) => {
    assertOwner(hunt, actor.userId);
    const organizers = await listOrganizers(transaction, huntId);
    requireFound(
      organizers.find(({ userId, isOwner }) => userId === ownerId && !isOwner),
      "co-organizer",
    );
    const event = { huntId, action: "ownership_transferred", organizerId: ownerId } as const;
    await insertAuditEntry(transaction, actor.userId, event, context.clock.getTime());
    return { ...hunt, ownerId };
  });
}
