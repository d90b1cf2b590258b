/** Letters and punctuation that Unicode decomposition leaves unchanged, with their plain forms. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[‘’‚‛ʼʻ′`]/gu, "'"],
  [/[“”„‟«»]|''/gu, '"'],
  [/[‐‒–—―−]/gu, "-"],
  [/ß/gu, "ss"],
  [/æ/gu, "ae"],
  [/œ/gu, "oe"],
  [/þ/gu, "th"],
  [/[đð]/gu, "d"],
  [/ħ/gu, "h"],
  [/ı/gu, "i"],
  [/ł/gu, "l"],
  [/ø/gu, "o"],
  [/ς/gu, "σ"],
];

/** Marks in other scripts, such as kana, Devanagari and Thai, distinguish words and are kept. */
const ACCENTED_LETTER = /([\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}])\p{Mark}+/gu;

/** Soft hyphens, zero-width characters, direction marks and emoji variation selectors. */
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/gu;

/** Returns the form in which answers and team names are compared. */
export function normalizeAnswer(text: string): string {
  // The acute accent is typed as an apostrophe, and would decompose into a space and a mark.
  const decomposed = text.replaceAll("´", "'").normalize("NFKD").toLowerCase();
  const unaccented = decomposed.replace(INVISIBLE_CHARACTER, "").replace(ACCENTED_LETTER, "$1");
  return REPLACEMENTS.reduce((result, [from, to]) => result.replace(from, to), unaccented)
    .replace(/\s+/gu, " ")
    .trim()
    .normalize("NFC");
}

export function isAcceptedAnswer(acceptedAnswers: string[], answer: string): boolean {
  const normalizedAnswer = normalizeAnswer(answer);
  return acceptedAnswers.some((accepted) => normalizeAnswer(accepted) === normalizedAnswer);
}
