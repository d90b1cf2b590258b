export const JOIN_CODE_LENGTH = 6;

/** Reads a typed or linked code: drops separators, and reads O as 0 and I or L as 1. */
export function normalizeJoinCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}
