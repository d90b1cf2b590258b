import { JOIN_CODE_LENGTH, normalizeCode } from "../../domain/codes.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import { assertLaunched, assertNotEnded, type Hunt, type HuntSummary } from "../../domain/hunts.js";
import { assertHuntHasRoom, type Participant } from "../../domain/participants.js";
import { insertCompetitor } from "../../repositories/competitors.js";
import type { Queryable } from "../../repositories/database.js";
import { findHuntByJoinCode, findHuntSummary, lockHunt } from "../../repositories/hunts.js";
import { findParticipant, insertParticipant } from "../../repositories/participants.js";
import { updateVacancies } from "../../repositories/roster-changes.js";
import { findMembership } from "../access.js";
import type { Actor, Context } from "../context.js";
import { limitCodeLookup } from "../rate-limits.js";
import { enterTeam } from "./enter-team.js";
import { enqueueJoin } from "./join-queue.js";
import { applyParticipantStatus } from "./participant-status.js";

export async function requireHuntByJoinCode(
  { database, rateLimiters }: Context,
  actor: Actor,
  joinCode: string,
): Promise<Hunt> {
  const hunt = await limitCodeLookup(rateLimiters, actor, () =>
    findHuntByJoinCode(database, normalizeCode(joinCode)),
  );
  if (!hunt) {
    throw new DomainError(
      "unknown_join_code",
      `No hunt has this ${JOIN_CODE_LENGTH}-character code`,
    );
  }
  assertLaunched(hunt);
  return hunt;
}

/** Throws unless the actor may enter the hunt. Returns their participant if they have one. */
export async function checkAdmission(
  database: Queryable,
  actor: Actor,
  hunt: Hunt,
  now: Date,
): Promise<Participant | undefined> {
  assertLaunched(hunt);
  const participant = await findParticipant(database, hunt.id, actor.userId);
  if (participant?.status === "active") return participant;
  assertNotEnded(hunt, now);
  if (participant?.status === "removed") {
    throw new DomainError("participant_removed", "An organizer removed this participant");
  }
  if (!participant && hunt.isJoiningClosed) {
    throw new DomainError("joining_closed", "An organizer closed the hunt to newcomers");
  }
  assertHuntHasRoom(hunt);
  return participant;
}

/** Only its members can preview an ended hunt, so that its code still opens it for them. */
export async function previewHunt(
  context: Context,
  actor: Actor,
  joinCode: string,
): Promise<HuntSummary & { hasJoined: boolean }> {
  const { database, clock } = context;
  const hunt = await requireHuntByJoinCode(context, actor, joinCode);
  const now = clock.getTime();
  const pastMembership = now >= hunt.endsAt && (await findMembership(database, actor, hunt.id));
  const hasJoined = pastMembership
    ? pastMembership.participantId !== null
    : (await checkAdmission(database, actor, hunt, now)) !== undefined;
  const summary = requireFound(await findHuntSummary(database, hunt.id), "hunt");
  return { ...summary, hasJoined };
}

/** Joins a hunt by its code. Joining again, also after leaving, returns the same participant. */
export async function joinHunt(
  context: Context,
  actor: Actor,
  { joinCode, teamName }: { joinCode: string; teamName?: string },
): Promise<Participant> {
  const { id: huntId } = await requireHuntByJoinCode(context, actor, joinCode);
  const participant = await enqueueJoin(huntId, () =>
    context.database.runTransaction(async (transaction) => {
      const hunt = requireFound(await lockHunt(transaction, huntId), "hunt");
      const joinedAt = context.clock.getTime();
      const existingParticipant = await checkAdmission(transaction, actor, hunt, joinedAt);
      if (existingParticipant?.status === "left") {
        await applyParticipantStatus(transaction, hunt, existingParticipant, "active", joinedAt);
        return { ...existingParticipant, status: "active" as const };
      }
      if (existingParticipant) return existingParticipant;

      const competitorId = hunt.teamMode
        ? await enterTeam(transaction, { hunt, teamName, joinedAt })
        : await insertCompetitor(transaction, {
            huntId,
            teamName: null,
            normalizedTeamName: null,
            joinedAt,
          });
      await insertParticipant(transaction, {
        huntId,
        userId: actor.userId,
        competitorId,
        joinedAt,
      });
      if (hunt.teamMode) await updateVacancies(transaction, [competitorId]);
      return requireFound(await findParticipant(transaction, huntId, actor.userId), "participant");
    }),
  );
  publishParticipantChange(context, huntId, actor.userId);
  return participant;
}

/** Signals that a user joined or left a hunt, or changed teams. */
export function publishParticipantChange(
  { signals }: Context,
  huntId: string,
  userId: string,
): void {
  signals.publish({ topic: "access", huntId, subjectId: userId });
  signals.publish({ topic: "participants", huntId });
  signals.publish({ topic: "scores", huntId });
}
