import type { Progress, Schemas } from "@/shared/api/types";

export type Team = Schemas["Team"];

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
