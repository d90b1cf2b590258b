import { getRandomValues, randomUUID } from "expo-crypto";

import type { Random } from "@/shared/interfaces/random";

export const random: Random = {
  createUuid: () => randomUUID(),
  // Unlike getRandomBytes, getRandomValues never falls back to Math.random in development.
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
