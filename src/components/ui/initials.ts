const COMBINING_MARK = String.raw`[\u0300-\u036f\u0900-\u0903\u093a-\u094f\u20e3\ufe0f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]`;
const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
// Hermes has no Intl.Segmenter, so this pattern covers flags, marks and joined emoji.
const FIRST_GRAPHEME = new RegExp(String.raw`^(?:${FLAG}|.(?:${COMBINING_MARK}|\u200d.)*)`, "u");
const LEADING_PUNCTUATION = /^[!-/:-@[-`{-~«“‘¿¡]+/;

function hasLetterCase(grapheme: string): boolean {
  return grapheme.toUpperCase() !== grapheme.toLowerCase();
}

/** Returns the first and last initial of `name`, or one grapheme for emoji and caseless scripts. */
export function getInitials(name: string): string {
  const [first = "?", ...others] = name
    .split(/\s+/)
    .flatMap((word) => FIRST_GRAPHEME.exec(word.replace(LEADING_PUNCTUATION, ""))?.[0] ?? []);
  if (!hasLetterCase(first)) return first;
  const last = others.filter((grapheme) => hasLetterCase(grapheme) || /\d/.test(grapheme)).at(-1);
  return `${first}${last ?? ""}`.toUpperCase();
}
