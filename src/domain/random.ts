/** Returns a number in [0, 1), like `Math.random`. */
export type RandomGenerator = () => number;

/** Up to `count` distinct elements of `values`, in random order. */
export function sampleValues<V>(values: readonly V[], count: number, random: RandomGenerator): V[] {
  const remaining = [...values];
  const sample: V[] = [];
  while (sample.length < count && remaining.length > 0) {
    sample.push(...remaining.splice(Math.floor(random() * remaining.length), 1));
  }
  return sample;
}

/** One element with probability proportional to its weight; undefined if `values` is empty. */
export function pickWeighted<V>(
  values: readonly V[],
  getWeight: (value: V) => number,
  random: RandomGenerator,
): V | undefined {
  const threshold = random() * values.reduce((total, value) => total + getWeight(value), 0);
  let cumulativeWeight = 0;
  for (const value of values) {
    cumulativeWeight += getWeight(value);
    if (cumulativeWeight > threshold) return value;
  }
  return undefined;
}
