import { createHash } from 'node:crypto';

/** Returns a number strictly between 0 and 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: an equal `seed` gives an equal sequence. */
export function createSeededRandom(seed: string): Random {
  const seedHash = createHash('sha256').update(seed).digest().readUInt32BE();
  let state = (seedHash % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Draws from the standard normal distribution (Box-Muller). */
export function drawNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}
