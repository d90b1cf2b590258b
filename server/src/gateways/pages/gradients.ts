/** In the order of the app's theme, so that an id has the same colours in the app and on a page. */
const GRADIENT_NAMES = ["violet", "teal", "amber", "blue", "berry", "indigo"];

/** Returns the `data-gradient` value for a hunt or competitor that has no picture. */
export function selectGradientName(id: string): string {
  let hash = 7;
  for (const byte of Buffer.from(id)) hash = (hash * 131 + byte) % (2 ** 31 - 1);
  return GRADIENT_NAMES[hash % GRADIENT_NAMES.length] ?? "violet";
}
