export function withEntry<K, V>(map: ReadonlyMap<K, V>, key: K, value: V): ReadonlyMap<K, V> {
  return new Map(map).set(key, value);
}

export function withoutEntry<K, V>(map: ReadonlyMap<K, V>, key: K): ReadonlyMap<K, V> {
  const copy = new Map(map);
  copy.delete(key);
  return copy;
}

export function indexBy<K, V>(values: readonly V[], getKey: (value: V) => K): ReadonlyMap<K, V> {
  const map = new Map<K, V>();
  values.forEach((value) => map.set(getKey(value), value));
  return map;
}

/** Code-unit order, which is chronological for ISO dates and timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The first `count` values that satisfy `predicate`. The remaining values are not visited. */
export function takeMatching<V>(
  values: Iterable<V>,
  count: number,
  predicate: (value: V) => boolean,
): V[] {
  const matches: V[] = [];
  for (const value of values) {
    if (matches.length === count) break;
    if (predicate(value)) matches.push(value);
  }
  return matches;
}
