import { Type } from "typebox";

import { DomainError } from "../../domain/errors.js";
import { type LeaderboardEntry, toLeaderboardEntry } from "../../domain/leaderboard.js";
import { Count, Id, TimeText } from "../../domain/value-schemas.js";
import {
  countRankedEntries,
  findOwnEntry,
  listRankedEntries,
  type OwnEntry,
} from "../../repositories/leaderboard.js";
import { requireMember } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";

const RankKey = Type.Tuple([Count, Count, TimeText, TimeText, Id]);

export interface Leaderboard extends Page<LeaderboardEntry> {
  ownEntry: OwnEntry | null;
  rankedCount: number;
}

export async function getLeaderboard(
  { database }: Context,
  actor: Actor,
  huntId: string,
  pageRequest: PageRequest,
): Promise<Leaderboard> {
  const { competitorId, canSeeLeaderboard } = await requireMember(database, actor, huntId);
  if (!canSeeLeaderboard) {
    throw new DomainError("forbidden", "Only an organizer may do this while hasLeaderboard is off");
  }
  const [page, ownEntry, rankedCount] = await Promise.all([
    readPage(pageRequest, {
      keySchema: RankKey,
      listRows: (range) => listRankedEntries(database, { huntId, ...range }),
      getKey: ({ rank, score, reachedAt, joinedAt, id }) => [rank, score, reachedAt, joinedAt, id],
    }),
    competitorId === null ? undefined : findOwnEntry(database, competitorId),
    countRankedEntries(database, huntId),
  ]);
  return {
    ...page,
    items: page.items.map(toLeaderboardEntry),
    ownEntry: ownEntry ?? null,
    rankedCount,
  };
}
