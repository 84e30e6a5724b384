const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of values from 0 to 1, since Math.random takes no seed. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
