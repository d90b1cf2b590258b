import { groupBy } from "../../../domain/collections.js";
import { dependsOnState } from "../../../domain/task-views.js";
import type { Queryable } from "../../../repositories/database.js";
import { listTasks, type PlayedTask } from "../../../repositories/tasks.js";
import type { Context } from "../../../usecases/context.js";
import { loadTaskPresenter } from "../../../usecases/tasks/present-tasks.js";
import { broadcastMessage, type Feed, type Subscriber } from "../subscribers.js";

/** Pushes the tasks that an organizer added, changed, moved or deleted. */
export function createTaskFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers, taskIds) => {
    const tasks = (await listTasks(database, huntId)).filter(({ id }) => taskIds.includes(id));
    const removedIds = taskIds.filter((taskId) => !tasks.some(({ id }) => id === taskId));
    const viewers = subscribers.map(({ membership }) => membership);
    const presentTask = await loadTaskPresenter(database, huntId, tasks, viewers);

    const isPersonal = tasks.some(dependsOnState);
    const audiences = groupBy(
      subscribers,
      ({ membership }) => `${membership.isOrganizer} ${isPersonal && membership.competitorId}`,
    );
    for (const audience of audiences.values()) {
      const viewer = audience[0]?.membership;
      if (!viewer) continue;
      const items = tasks.map((task) => presentTask(task, viewer));
      broadcastMessage(audience, { type: "tasks", huntId, items, removedIds });
    }
  };
}

/** Pushes the tasks that a competitor's own play has unlocked, revealed or made cheaper. */
export async function pushPlayedTasks(
  database: Queryable,
  huntId: string,
  membersByCompetitor: Map<string | null, Subscriber[]>,
  tasks: PlayedTask[],
): Promise<void> {
  const updates = tasks.flatMap(({ competitorIds, ...task }) =>
    competitorIds
      .flatMap((competitorId) => membersByCompetitor.get(competitorId) ?? [])
      .map((subscriber) => ({ subscriber, task })),
  );
  if (updates.length === 0) return;

  const viewers = updates.map(({ subscriber }) => subscriber.membership);
  const presentTask = await loadTaskPresenter(database, huntId, tasks, viewers);
  const updatesBySubscriber = groupBy(updates, ({ subscriber }) => subscriber);
  for (const [{ connection, membership }, ownUpdates] of updatesBySubscriber) {
    const items = ownUpdates.map(({ task }) => presentTask(task, membership));
    connection.send({ type: "tasks", huntId, items, removedIds: [] });
  }
}
