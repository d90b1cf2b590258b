import { requireFound } from "../../domain/errors.js";
import { type HuntRoles, type HuntView, toHuntView } from "../../domain/hunts.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import { findHuntSummary, listHuntsOfUser, type MembershipRole } from "../../repositories/hunts.js";
import type { Membership } from "../../repositories/memberships.js";
import { requireMember } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";

export function getHuntRoles({ isOrganizer, participantId }: Membership): HuntRoles {
  return { isOrganizer, isParticipant: participantId !== null };
}

export async function getHunt(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<HuntView> {
  const membership = await requireMember(database, actor, huntId);
  const hunt = requireFound(await findHuntSummary(database, huntId), "hunt");
  return toHuntView(hunt, getHuntRoles(membership));
}

export async function listOwnHunts(
  { database }: Context,
  { userId }: Actor,
  { role, ...pageRequest }: PageRequest & { role: MembershipRole },
): Promise<Page<HuntView>> {
  const page = await readPage(pageRequest, {
    keySchema: TimeAndIdKey,
    listRows: (range) => listHuntsOfUser(database, { userId, role, ...range }),
    getKey: ({ joinedAt, id }) => [joinedAt, id],
  });
  return { ...page, items: page.items.map((hunt) => toHuntView(hunt, hunt)) };
}
