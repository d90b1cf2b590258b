import type { MessageOf, Schemas } from "@/shared/api/types";

export type LeaderboardEntry = Schemas["LeaderboardEntry"];
export type OwnEntry = Schemas["OwnEntry"];
export type Standing = Schemas["Standing"];
type LeaderboardResponse = Schemas["Leaderboard"];

/** The top rows as the WebSocket produced them. REST responses are never written here. */
export interface LiveLeaderboard {
  /** The count of applied messages. */
  revision: number;
  entries: LeaderboardEntry[];
  rankedCount: number;
  own: Standing | null;
}

export interface LeaderboardPage extends LeaderboardResponse {
  /** The live revision when the request started. The page is at least as new as that revision. */
  revision: number;
}

export interface Leaderboard {
  entries: LeaderboardEntry[];
  rankedCount: number;
  /** Null for an organizer who has not joined. */
  ownEntry: OwnEntry | null;
}

type LeaderboardMessage = Omit<MessageOf<"leaderboard">, "type" | "huntId">;

/** An entry whose rank is already right keeps its identity. */
function assignRanks(entries: LeaderboardEntry[]): LeaderboardEntry[] {
  return entries.map((entry, index) =>
    entry.rank === index + 1 ? entry : { ...entry, rank: index + 1 },
  );
}

/** Replaces the entries with the ids of `changedEntries`, which are inserted at their ranks. */
function insertAtRanks(
  entries: LeaderboardEntry[],
  changedEntries: LeaderboardEntry[],
): LeaderboardEntry[] {
  const changedIds = new Set(changedEntries.map(({ id }) => id));
  const result = entries.filter(({ id }) => !changedIds.has(id));
  for (const entry of [...changedEntries].sort((first, second) => first.rank - second.rank)) {
    result.splice(entry.rank - 1, 0, entry);
  }
  return assignRanks(result);
}

/** Returns undefined for a delta that precedes the first snapshot. */
export function applyLeaderboardMessage(
  live: LiveLeaderboard | undefined,
  { isSnapshot, entries = [], removedIds = [], rankedCount, own }: LeaderboardMessage,
): LiveLeaderboard | undefined {
  const revision = (live?.revision ?? 0) + 1;
  if (isSnapshot) return { revision, entries, rankedCount: rankedCount ?? 0, own: own ?? null };
  if (!live) return undefined;
  const remainingEntries = live.entries.filter(({ id }) => !removedIds.includes(id));
  return {
    revision,
    entries: insertAtRanks(remainingEntries, entries),
    rankedCount: rankedCount ?? live.rankedCount,
    own: own ?? live.own,
  };
}

/** Returns the count and the own entry from whichever source is newer. */
export function getLeaderboardSummary(
  firstPage: LeaderboardPage,
  live: LiveLeaderboard | undefined,
): Omit<Leaderboard, "entries"> {
  const { rankedCount, ownEntry } = firstPage;
  if (!isNewerThanPage(live, firstPage)) return { rankedCount, ownEntry };
  return { rankedCount: live.rankedCount, ownEntry: ownEntry && { ...ownEntry, ...live.own } };
}

function isNewerThanPage(
  live: LiveLeaderboard | undefined,
  page: LeaderboardPage,
): live is LiveLeaderboard {
  return live !== undefined && live.revision !== page.revision;
}

/**
 * Joins the top rows, from whichever source is newer, to the paged rows below them. Pages are read
 * at different times, so a row may repeat or be outdated: the result has each id once, with consecutive ranks.
 */
export function mergeLeaderboard(
  [firstPage, ...laterPages]: [LeaderboardPage, ...LeaderboardPage[]],
  live: LiveLeaderboard | undefined,
): Leaderboard {
  const { rankedCount, ownEntry } = getLeaderboardSummary(firstPage, live);
  const topEntries = isNewerThanPage(live, firstPage) ? live.entries : firstPage.items;
  const maxLowerScore = topEntries.at(-1)?.score ?? 0;
  const listedIds = new Set([ownEntry?.id, ...topEntries.map(({ id }) => id)]);
  const entries = [...topEntries];

  for (const entry of [firstPage, ...laterPages].flatMap(({ items }) => items)) {
    if (listedIds.has(entry.id) || entry.score > maxLowerScore) continue;
    listedIds.add(entry.id);
    entries.push(entry);
  }

  // The own standing is live at any rank, so it replaces the paged copy.
  const ownRank = ownEntry?.rank ?? 0;
  const isOwnRowPaged = ownRank > topEntries.length && ownRank <= entries.length + 1;
  const ownRows = ownEntry && isOwnRowPaged ? [{ ...ownEntry, rank: ownRank }] : [];
  return { entries: insertAtRanks(entries, ownRows).slice(0, rankedCount), rankedCount, ownEntry };
}
