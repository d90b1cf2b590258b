import { hash, randomInt } from "node:crypto";

const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

export const JOIN_CODE_LENGTH = 6;

/** Returns a random Crockford base32 code, with 5 bits of entropy per character. */
export function generateCode(length: number): string {
  return Array.from({ length }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  ).join("");
}

/** Reads a typed code: ignores case, spaces and hyphens, and reads O as 0 and I or L as 1. */
export function normalizeCode(text: string): string {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\p{Dash}]/gu, "")
    .replaceAll("O", "0")
    .replace(/[IL]/g, "1");
}

/** Checks only the length and the alphabet of a normalized `code`. */
export function isJoinCode(code: string): boolean {
  return new RegExp(`^[${CROCKFORD_ALPHABET}]{${JOIN_CODE_LENGTH}}$`).test(code);
}

/** Hashes a random secret of at least 100 bits, which needs no salt or key stretching. */
export function hashSecret(secret: string): Buffer {
  return hash("sha256", secret, "buffer");
}
