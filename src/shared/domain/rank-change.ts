import { formatOrdinal } from "./format-number";

interface RankChange {
  rank: number;
  /** Undefined if the player or team had no rank before the completion. */
  previousRank?: number;
  teamName?: string;
}

/** `You moved up to 4th place`, `Night Owls took the lead`, `You’re in 2nd place` */
export function formatRankChange({ rank, previousRank, teamName }: RankChange): string {
  const subject = teamName ?? "You";
  const place = `${formatOrdinal(rank)} place`;
  if (rank === 1 && previousRank !== 1) return `${subject} took the lead`;
  if (previousRank !== undefined && rank < previousRank) return `${subject} moved up to ${place}`;
  return teamName ? `Your team is in ${place}` : `You’re in ${place}`;
}
