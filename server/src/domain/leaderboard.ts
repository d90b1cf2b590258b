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

/** An entry with its tie-break times in RFC 3339, which order it but are not sent to clients. */
export interface RankedEntry extends LeaderboardEntry {
  reachedAt: string;
  joinedAt: string;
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

function differsBeyondRank(previous: RankedEntry | undefined, current: RankedEntry): boolean {
  const keys = Object.keys(current) as (keyof RankedEntry)[];
  return keys.some((key) => key !== "rank" && previous?.[key] !== current[key]);
}

/**
 * Returns the entries that are new or changed, and the ids of those that left. An entry that
 * others merely passed is omitted: such entries keep their relative order, so a client derives
 * their ranks.
 */
export function diffLeaderboard(previous: RankedEntry[], current: RankedEntry[]): LeaderboardDelta {
  const previousEntries = new Map(previous.map((entry) => [entry.id, entry]));
  const currentIds = new Set(current.map(({ id }) => id));
  return {
    entries: current
      .filter((entry) => differsBeyondRank(previousEntries.get(entry.id), entry))
      .map(toLeaderboardEntry),
    removedIds: previous.map(({ id }) => id).filter((id) => !currentIds.has(id)),
  };
}
