import type { Standing } from "../../../domain/leaderboard.js";
import { LIMITS } from "../../../domain/limits.js";
import type { Queryable } from "../../../repositories/database.js";
import { type RankingSnapshot, readRankingSnapshot } from "../../../repositories/leaderboard.js";

export interface Ranking extends RankingSnapshot {
  indexesById: Map<string, number>;
}

export const EMPTY_RANKING: Ranking = {
  ids: [],
  scores: [],
  versions: [],
  rankedCount: 0,
  hasTeams: false,
  topEntries: [],
  indexesById: new Map(),
};

export async function readRanking(database: Queryable, huntId: string): Promise<Ranking> {
  const snapshot = await readRankingSnapshot(database, huntId, LIMITS.liveLeaderboardRows);
  const indexesById = new Map<string, number>();
  snapshot.ids.forEach((id, index) => indexesById.set(id, index));
  return { ...snapshot, indexesById };
}

export function getStanding(ranking: Ranking, competitorId: string | null): Standing | undefined {
  const index = ranking.indexesById.get(competitorId ?? "");
  if (index === undefined) return undefined;
  const score = ranking.scores[index] ?? 0;
  if (index >= ranking.rankedCount) return { rank: null, score, pointsBehind: null };
  const scoreAhead = ranking.scores[index - 1];
  return {
    rank: index + 1,
    score,
    pointsBehind: scoreAhead === undefined ? null : scoreAhead - score,
  };
}

/** A competitor that the ranking lacks is at version 0. */
export function getVersion({ indexesById, versions }: Ranking, competitorId: string): number {
  const index = indexesById.get(competitorId);
  return index === undefined ? 0 : (versions[index] ?? 0);
}
