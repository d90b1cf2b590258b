import { DomainError, requireFound } from "../domain/errors.js";
import { assertNotArchived, type Hunt } from "../domain/hunts.js";
import type { Queryable, Transaction } from "../repositories/database.js";
import { findHunt, lockHunt } from "../repositories/hunts.js";
import { listMemberships, type Membership } from "../repositories/memberships.js";
import type { Actor } from "./context.js";

export type PlayerMembership = Membership & { participantId: string; competitorId: string };

export async function findMembership(
  database: Queryable,
  actor: Actor,
  huntId: string,
): Promise<Membership | undefined> {
  const [membership] = await listMemberships(database, huntId, [actor.userId]);
  return membership;
}

/** Throws `not_found` for a non-member, who must not learn whether the hunt exists. */
export async function requireMember(
  database: Queryable,
  actor: Actor,
  huntId: string,
): Promise<Membership> {
  return requireFound(await findMembership(database, actor, huntId), "hunt");
}

export function assertOrganizer({ isOrganizer }: Pick<Membership, "isOrganizer">): void {
  if (!isOrganizer) throw new DomainError("forbidden", "Only an organizer may do this");
}

export async function requireOrganizer(
  database: Queryable,
  actor: Actor,
  huntId: string,
): Promise<Membership> {
  const membership = await requireMember(database, actor, huntId);
  assertOrganizer(membership);
  return membership;
}

/** Loads a hunt for an organizer's read. */
export async function requireOrganizedHunt(
  database: Queryable,
  actor: Actor,
  huntId: string,
): Promise<Hunt> {
  await requireOrganizer(database, actor, huntId);
  return requireFound(await findHunt(database, huntId), "hunt");
}

export async function requirePlayer(
  database: Queryable,
  actor: Actor,
  huntId: string,
): Promise<PlayerMembership> {
  const { participantId, competitorId, ...membership } = await requireMember(
    database,
    actor,
    huntId,
  );
  if (participantId === null || competitorId === null) {
    throw new DomainError("forbidden", "Only a participant may do this");
  }
  return { ...membership, participantId, competitorId };
}

/** Locks a hunt for an organizer's change, whatever its status. */
export async function lockOrganizedHunt(
  transaction: Transaction,
  actor: Actor,
  huntId: string,
): Promise<Hunt> {
  await requireOrganizer(transaction, actor, huntId);
  return requireFound(await lockHunt(transaction, huntId), "hunt");
}

/** Locks a hunt for an organizer's edit, which an archived hunt refuses. */
export async function lockEditableHunt(
  transaction: Transaction,
  actor: Actor,
  huntId: string,
): Promise<Hunt> {
  const hunt = await lockOrganizedHunt(transaction, actor, huntId);
  assertNotArchived(hunt);
  return hunt;
}

/** Loads a task, reward or other part of a hunt as it is once its hunt is locked for editing. */
export async function lockEditablePart<Part extends { huntId: string }>(
  transaction: Transaction,
  actor: Actor,
  findPart: () => Promise<Part | undefined>,
): Promise<[hunt: Hunt, part: Part]> {
  const { huntId } = requireFound(await findPart(), "resource");
  const hunt = await lockEditableHunt(transaction, actor, huntId);
  return [hunt, requireFound(await findPart(), "resource")];
}
