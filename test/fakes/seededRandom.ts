/** A linear congruential generator, so that a test's draws are repeatable. */
export function createSeededRandom(seed = 1) {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
