import { requireFound } from "../../domain/errors.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import { deleteUncollectedGrantsOfCompetitor } from "../../repositories/grants.js";
import { findCompetitorDetails } from "../../repositories/roster.js";
import { updateDisqualification } from "../../repositories/roster-changes.js";
import type { Actor, Context } from "../context.js";
import { applyCorrection, grantReachedRewards } from "../scores/recompute-scores.js";
import { changeRoster } from "./change-roster.js";

/**
 * Disqualifies or reinstates a team, or a solo player. A disqualified competitor keeps playing and
 * scoring, but is unranked and holds no uncollected grants.
 */
export function setDisqualified(
  context: Context,
  actor: Actor,
  { huntId, competitorId }: { huntId: string; competitorId: string },
  { isDisqualified, reason }: { isDisqualified: boolean; reason?: string },
): Promise<void> {
  return changeRoster(context, actor, huntId, async (transaction, hunt, now) => {
    const competitor = requireFound(
      await findCompetitorDetails(transaction, huntId, competitorId),
      "competitor",
    );
    if (competitor.isDisqualified === isDisqualified) return undefined;

    const competitorIds = [competitorId];
    const { teamName, participantIds } = competitor;
    await lockCompetitors(transaction, huntId, competitorIds);
    await updateDisqualification(transaction, competitorId, isDisqualified);
    await deleteUncollectedGrantsOfCompetitor(transaction, competitorId);
    await applyCorrection(transaction, hunt, { taskIds: [], competitorIds }, now);
    const members = participantIds.map((participantId) => ({ participantId, competitorId }));
    await grantReachedRewards(transaction, huntId, members, now);

    const action = isDisqualified ? "competitor_disqualified" : "competitor_reinstated";
    const target = teamName === null ? { participantId: participantIds[0] } : { subject: teamName };
    return { event: { action, reason, ...target }, competitorIds };
  });
}
