import { type Gradient, gradients } from "./tokens";

const HASH_MODULUS = 2_147_483_647;

function hashSeed(seed: string): number {
  return Array.from(seed).reduce(
    (hash, character) => (hash * 131 + character.charCodeAt(0)) % HASH_MODULUS,
    7,
  );
}

/** Returns a Park-Miller generator of numbers in [0, 1). Equal seeds give equal sequences. */
export function createSeededRandom(seed: string): () => number {
  let state = hashSeed(seed) || 1;
  return () => {
    state = (state * 48_271) % HASH_MODULUS;
    return state / HASH_MODULUS;
  };
}

export function selectBySeed<Item>(items: readonly Item[], seed: string): Item {
  const item = items[hashSeed(seed) % items.length];
  if (item === undefined) throw new Error("selectBySeed requires a non-empty items array");
  return item;
}

export function selectGradient(seed: string): Gradient {
  return selectBySeed(Object.values(gradients), seed);
}
