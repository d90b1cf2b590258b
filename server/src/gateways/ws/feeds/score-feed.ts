import type { Context } from "../../../usecases/context.js";
import type { Feed, Subscriber } from "../subscribers.js";
import { pushLeaderboard } from "./leaderboard.js";
import { type CompetitorChange, pushProgress } from "./progress.js";
import { EMPTY_RANKING, getVersion, type Ranking, readRanking } from "./ranking.js";

function confirmSubscriptions(huntId: string, subscribers: Subscriber[]): void {
  for (const subscriber of subscribers) {
    subscriber.isSynchronized = true;
    subscriber.connection.send({ type: "subscribed", huntId });
  }
}

function listCompetitorChanges(previous: Ranking, current: Ranking): CompetitorChange[] {
  const changes: CompetitorChange[] = [];
  current.ids.forEach((id, index) => {
    const afterVersion = getVersion(previous, id);
    if (current.versions[index] === afterVersion) return;
    changes.push({ id, afterVersion, isTeam: current.hasTeams, score: current.scores[index] ?? 0 });
  });
  return changes;
}

/** Reads the ranking once per tick, and pushes its differences from the previous tick. */
export function createScoreFeed({ database }: Context, huntId: string): Feed {
  let previous = EMPTY_RANKING;
  return async (subscribers) => {
    const current = await readRanking(database, huntId);
    const synchronized = subscribers.filter(({ isSynchronized }) => isSynchronized);
    const unsynchronized = subscribers.filter(({ isSynchronized }) => !isSynchronized);
    const changes = listCompetitorChanges(previous, current);
    confirmSubscriptions(huntId, unsynchronized);
    await Promise.all([
      pushLeaderboard(huntId, subscribers, previous, current),
      pushProgress(database, huntId, synchronized, changes),
    ]);
    previous = current;
  };
}
