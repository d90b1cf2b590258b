import { formatCount, formatNumber, formatOrdinal } from "./format-number";
import type { OwnEntry, Standing } from "./leaderboard";
import type { Vocabulary } from "./vocabulary";

/** A leaderboard row. Only the user's own can be unranked, and only it has `pointsBehind`. */
export type RowEntry = Omit<OwnEntry, "pointsBehind"> & { pointsBehind?: number | null };

function formatGap({ rank, pointsBehind }: Omit<Standing, "score">): string | null {
  if (rank === null) return "Not ranked yet";
  if (pointsBehind === null) return null;
  const higherRank = formatOrdinal(rank - 1);
  return pointsBehind === 0
    ? `Tied with ${higherRank}`
    : `${formatNumber(pointsBehind)} behind ${higherRank}`;
}

/** `You · 60 behind 3rd`, `Organizer · 6 tasks` */
export function formatEntryDetail(entry: RowEntry, isOwn: boolean, words: Vocabulary): string {
  const { rank, pointsBehind = null, isOrganizer, taskCount } = entry;
  const parts = isOwn
    ? ["You", formatGap({ rank, pointsBehind })]
    : [isOrganizer && "Organizer", formatCount(taskCount, words.task)];
  return parts.filter(Boolean).join(" · ");
}

/** The whole row as a screen reader speaks it: `4th, Night Owls, 420 points, 6 tasks`. */
export function formatEntryLabel(entry: RowEntry, isOwn: boolean, words: Vocabulary): string {
  const rank = entry.rank === null ? [] : [formatOrdinal(entry.rank)];
  const score = formatCount(entry.score, "point");
  return [...rank, entry.name, score, formatEntryDetail(entry, isOwn, words)].join(", ");
}
