import type { RankedEntry, Standing } from "../../../domain/leaderboard.js";
import { LIMITS } from "../../../domain/limits.js";
import type { Queryable } from "../../../repositories/database.js";
import { listCompetitorStates, listRankedEntries } from "../../../repositories/leaderboard.js";

export interface Ranking {
  topEntries: RankedEntry[];
  rankedCount: number;
  competitors: Map<string, { version: number; isTeam: boolean; standing: Standing }>;
}

export const EMPTY_RANKING: Ranking = { topEntries: [], rankedCount: 0, competitors: new Map() };

export async function readRanking(database: Queryable, huntId: string): Promise<Ranking> {
  const [states, topEntries] = await Promise.all([
    listCompetitorStates(database, huntId),
    listRankedEntries(database, { huntId, limit: LIMITS.liveLeaderboardRows }),
  ]);
  const competitors: Ranking["competitors"] = new Map();
  states.forEach(({ id, score, version, isTeam, isRanked }, index) => {
    const ahead = isRanked ? states[index - 1] : undefined;
    const rank = isRanked ? index + 1 : null;
    const pointsBehind = ahead ? ahead.score - score : null;
    competitors.set(id, { version, isTeam, standing: { rank, score, pointsBehind } });
  });
  return { topEntries, competitors, rankedCount: states.filter(({ isRanked }) => isRanked).length };
}
