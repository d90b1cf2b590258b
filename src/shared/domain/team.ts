import type { Hunt, Progress, Schemas } from "@/shared/api/types";

import { formatCount } from "./format-number";

export type Team = Schemas["Team"];
export type TeamRules = Pick<Hunt, "maxTeamSize" | "requiresPreparedTeam">;

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}

/** Ignores case, accents and spacing. It only predicts the server's comparison, which decides. */
export function isSameTeamName(first: string, second: string): boolean {
  const options = { sensitivity: "base" } as const;
  return collapseWhitespace(first).localeCompare(collapseWhitespace(second), "en", options) === 0;
}

/** A closed team whose members have all left admits anyone. */
export function isClosedToNewcomers({ isClosed, memberCount }: Team): boolean {
  return isClosed && memberCount > 0;
}

/** A player's own first completion ties them to their team. A teammate's does not. */
export function hasOwnCompletion({ completions, participantId }: Progress): boolean {
  return completions.some((completion) => completion.participantId === participantId);
}

export function isTeamFull({ memberCount }: Team, maxTeamSize: number | null): boolean {
  return maxTeamSize !== null && memberCount >= maxTeamSize;
}

/** "3 members", or "3 of 5 members" under a limit. */
export function formatTeamSize({ memberCount }: Team, maxTeamSize: number | null): string {
  if (maxTeamSize === null || memberCount > maxTeamSize) return formatCount(memberCount, "member");
  return `${memberCount} of ${formatCount(maxTeamSize, "member")}`;
}
