import { truncateCodePoints } from "./code-points";

/** At 4 bytes a code point, this leaves room for a suffix within the usual limit of 255 bytes. */
const MAX_TITLE_CODE_POINTS = 50;
/** ASCII other than letters and digits, much of which has a meaning in a path or a URI. */
const SEPARATORS = /[^A-Za-z0-9\u00a1-\uffff]+/g;

/** `Old-Town-Dash-results.csv`. Keeps letters of any script. */
export function buildFileName(title: string, suffix: string): string {
  const shortTitle = truncateCodePoints(title, MAX_TITLE_CODE_POINTS);
  const words = shortTitle.split(SEPARATORS).filter(Boolean);
  return [...words, suffix].join("-");
}
