import type { Hunt } from "@/shared/api/types";

import { formatCount } from "./format-number";
import { getVocabulary } from "./vocabulary";

/** `14 teams` in team mode, otherwise `14 players` or `14 visitors`. */
export function formatCompetitorCount(
  count: number,
  hunt: Pick<Hunt, "teamMode" | "format">,
): string {
  return formatCount(count, hunt.teamMode ? "team" : getVocabulary(hunt).player);
}
