/** Counts Unicode code points, which is the unit of every text limit. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Returns the start of `text`, without splitting a surrogate pair. */
export function truncateCodePoints(text: string, maxCount: number): string {
  return [...text].slice(0, maxCount).join("");
}
