import { formatCount } from "./format-number";

/** `14 teams` in team mode, otherwise `14 players`. */
export function formatCompetitorCount(count: number, hunt: { teamMode: boolean }): string {
  return formatCount(count, hunt.teamMode ? "team" : "player");
}
