const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const SEED = 123456789;

/** The Park–Miller generator with a fixed seed, so that the same request always gives the same plan. */
export function createRandomGenerator() {
  let state = SEED;
  return function getRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
