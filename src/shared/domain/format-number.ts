const numberFormat = new Intl.NumberFormat("en-US");

/** `1,250` */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `1 task`, `12 tasks`. Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

const ORDINAL_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd" };

/** `1st`, `12th`, `23rd` */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? "th" : (ORDINAL_SUFFIXES[value % 10] ?? "th");
  return `${formatNumber(value)}${suffix}`;
}
