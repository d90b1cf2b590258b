import { groupBy } from "../../../domain/collections.js";
import { toHuntView } from "../../../domain/hunts.js";
import { toTaskView } from "../../../domain/tasks.js";
import { findHuntSummary } from "../../../repositories/hunts.js";
import { listRewards } from "../../../repositories/rewards.js";
import { listTasks } from "../../../repositories/tasks.js";
import type { Context } from "../../../usecases/context.js";
import { getHuntRoles } from "../../../usecases/hunts/read-hunts.js";
import { broadcastMessage, type Feed } from "../subscribers.js";

export function createHuntFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers) => {
    const summary = subscribers.length > 0 && (await findHuntSummary(database, huntId));
    if (!summary) return;
    for (const { connection, membership } of subscribers) {
      connection.send({
        type: "hunt",
        huntId,
        hunt: toHuntView(summary, getHuntRoles(membership)),
      });
    }
  };
}

export function createTaskFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers, taskIds) => {
    const tasks = (await listTasks(database, huntId)).filter(({ id }) => taskIds.includes(id));
    const removedIds = taskIds.filter((taskId) => !tasks.some(({ id }) => id === taskId));
    const audiences = groupBy(subscribers, ({ membership }) => membership.isOrganizer);
    for (const [isOrganizer, audience] of audiences) {
      const items = tasks.map((task) => toTaskView(task, { isOrganizer }));
      broadcastMessage(audience, { type: "tasks", huntId, items, removedIds });
    }
  };
}

export function createRewardFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers) => {
    const items = await listRewards(database, huntId);
    broadcastMessage(subscribers, { type: "rewards", huntId, items });
  };
}
