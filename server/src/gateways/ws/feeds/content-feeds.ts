import { toHuntView } from "../../../domain/hunts.js";
import { findHuntSummary } from "../../../repositories/hunts.js";
import { listRewards } from "../../../repositories/rewards.js";
import type { Context } from "../../../usecases/context.js";
import { getHuntRoles } from "../../../usecases/hunts/read-hunts.js";
import { broadcastMessage, type Feed } from "../subscribers.js";

export function createHuntFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers) => {
    const summary = subscribers.length > 0 && (await findHuntSummary(database, huntId));
    if (!summary) return;
    for (const { connection, membership } of subscribers) {
      const { plannedEndsAt, ...hunt } = toHuntView(summary, getHuntRoles(membership));
      connection.send({ type: "hunt", huntId, hunt });
    }
  };
}

export function createRewardFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers) => {
    const items = await listRewards(database, huntId);
    broadcastMessage(subscribers, { type: "rewards", huntId, items });
  };
}
