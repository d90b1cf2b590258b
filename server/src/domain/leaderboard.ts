export interface LeaderboardEntry {
  /** The competitor's id: a team's id in team mode. */
  id: string;
  rank: number;
  name: string;
  avatarKey: string | null;
  isOrganizer: boolean;
  score: number;
  taskCount: number;
}

export interface Standing {
  /** Null while the score is 0. */
  rank: number | null;
  score: number;
  /** The gap to the next higher rank; null for the leader and the unranked. */
  pointsBehind: number | null;
}

/** An entry with the tie-break time, which orders it but is not sent to clients. */
export interface RankedEntry extends LeaderboardEntry {
  reachedAt: Date;
  joinedAt: Date;
}

export interface LeaderboardDelta {
  entries: LeaderboardEntry[];
  removedIds: string[];
}

export function toLeaderboardEntry({
  reachedAt,
  joinedAt,
  ...entry
}: RankedEntry): LeaderboardEntry {
  return entry;
}

function serializeWithoutRank({ rank, ...entry }: RankedEntry): string {
  return JSON.stringify(entry);
}

/**
 * Returns the entries that are new or changed, and the ids of those that left. An entry that
 * others merely passed is omitted: such entries keep their relative order, so a client derives
 * their ranks.
 */
export function diffLeaderboard(previous: RankedEntry[], current: RankedEntry[]): LeaderboardDelta {
  const previousEntries = new Set(previous.map(serializeWithoutRank));
  const currentIds = new Set(current.map(({ id }) => id));
  return {
    entries: current
      .filter((entry) => !previousEntries.has(serializeWithoutRank(entry)))
      .map(toLeaderboardEntry),
    removedIds: previous.map(({ id }) => id).filter((id) => !currentIds.has(id)),
  };
}
