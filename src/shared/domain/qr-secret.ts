import type { Random } from "@/shared/interfaces/random";

import { QR_SECRET_LENGTH } from "./qr-payload";

const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** The alphabet's length divides 256, so every character is equally likely. */
export function createQrSecret(random: Pick<Random, "createBytes">): string {
  return Array.from(random.createBytes(QR_SECRET_LENGTH), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join("");
}

/** Returns the last part of `hunt:<huntId>:task:<taskId>:<secret>`. */
export function getQrSecret(qrPayload: string): string {
  return qrPayload.slice(-QR_SECRET_LENGTH);
}
