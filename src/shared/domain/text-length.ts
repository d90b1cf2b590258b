/** Counts Unicode code points, which is the unit of every text limit. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
