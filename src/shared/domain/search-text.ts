import { REQUEST_LIMITS } from "@/shared/api/limits.generated";

import { truncateCodePoints } from "./code-points";
import { collapseWhitespace } from "./team";

/** Returns typed text as a search for a name, cut to the longest name that can exist. */
export function toNameSearch(text: string): string {
  const { maxLength } = REQUEST_LIMITS.switchTeam.teamName;
  return truncateCodePoints(collapseWhitespace(text), maxLength);
}
