import { generateCode, hashSecret, normalizeCode } from "../../domain/codes.js";
import { addMilliseconds, DAY_MS } from "../../domain/durations.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import { assertNotArchived, type HuntView } from "../../domain/hunts.js";
import { LIMITS } from "../../domain/limits.js";
import {
  assertOwner,
  INVITATION_CODE_LENGTH,
  type OrganizerInvitation,
} from "../../domain/organizers.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockHunt } from "../../repositories/hunts.js";
import {
  deleteInvitation,
  findOpenInvitation,
  insertInvitation,
  insertOrganizer,
  listOpenInvitations,
  listOrganizers,
} from "../../repositories/organizers.js";
import { findMembership, lockEditableHunt, requireOrganizedHunt } from "../access.js";
import type { Actor, Context } from "../context.js";
import { getHunt } from "../hunts/read-hunts.js";
import { type Page, toSinglePage } from "../pagination.js";
import { limitCodeLookup } from "../rate-limits.js";
import { changeRoster, publishRosterChange } from "../roster/change-roster.js";

export async function listInvitations(
  { database, clock }: Context,
  actor: Actor,
  huntId: string,
): Promise<Page<OrganizerInvitation>> {
  assertOwner(await requireOrganizedHunt(database, actor, huntId), actor.userId);
  return toSinglePage(await listOpenInvitations(database, huntId, clock.getTime()));
}

/** Returns the invitation with its code, which cannot be read again. */
export function createInvitation(
  { database, clock }: Context,
  actor: Actor,
  huntId: string,
): Promise<OrganizerInvitation & { code: string }> {
  return database.runTransaction(async (transaction) => {
    assertOwner(await lockEditableHunt(transaction, actor, huntId), actor.userId);
    const now = clock.getTime();
    const organizers = await listOrganizers(transaction, huntId);
    const invitations = await listOpenInvitations(transaction, huntId, now);
    if (organizers.length + invitations.length >= LIMITS.organizersPerHunt) {
      throw new DomainError(
        "organizer_limit_reached",
        `A hunt has at most ${LIMITS.organizersPerHunt} organizers, including invited ones`,
      );
    }
    const code = generateCode(INVITATION_CODE_LENGTH);
    const invitation = await insertInvitation(transaction, {
      huntId,
      codeHash: hashSecret(code),
      createdAt: now,
      expiresAt: addMilliseconds(now, LIMITS.organizerInvitationDays * DAY_MS),
    });
    await insertAuditEntry(transaction, actor.userId, { huntId, action: "organizer_invited" }, now);
    return { ...invitation, code };
  });
}

export function revokeInvitation(
  context: Context,
  actor: Actor,
  { huntId, invitationId }: { huntId: string; invitationId: string },
): Promise<void> {
  return changeRoster(context, actor, huntId, async (transaction, hunt) => {
    assertOwner(hunt, actor.userId);
    if (!(await deleteInvitation(transaction, huntId, invitationId))) {
      throw new DomainError("not_found", "The invitation does not exist");
    }
    return { event: { action: "invitation_revoked" } };
  });
}

function createUnknownCodeError(): DomainError {
  return new DomainError(
    "unknown_invitation_code",
    "No unused, unexpired invitation has this code",
  );
}

/** Makes the actor a co-organizer. Someone who already organizes the hunt leaves the code unused. */
export async function acceptInvitation(
  context: Context,
  actor: Actor,
  code: string,
): Promise<HuntView> {
  const { database, rateLimiters, clock } = context;
  const { userId } = actor;
  const now = clock.getTime();
  const invitation = await limitCodeLookup(rateLimiters, actor, () =>
    findOpenInvitation(database, hashSecret(normalizeCode(code)), now),
  );
  if (!invitation) throw createUnknownCodeError();

  const { huntId } = invitation;
  await database.runTransaction(async (transaction) => {
    assertNotArchived(requireFound(await lockHunt(transaction, huntId), "hunt"));
    if ((await findMembership(transaction, actor, huntId))?.isOrganizer) return;
    // Of concurrent requests with one code, only the first finds a row to delete.
    if (!(await deleteInvitation(transaction, huntId, invitation.id))) {
      throw createUnknownCodeError();
    }
    await insertOrganizer(transaction, { huntId, userId, joinedAt: now });
    await insertAuditEntry(transaction, userId, { huntId, action: "organizer_joined" }, now);
  });
  publishRosterChange(context, huntId, { userId });
  return getHunt(context, actor, huntId);
}
