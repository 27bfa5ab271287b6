export const KEY_PREFIX = 'handful/';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;

const GENERATION_PATTERN = new RegExp(`^${KEY_PREFIX}(\\d+)/`);

/** `path` is `settings`, `topics`, or a collection and a month, as in `days/2027-01`. */
export function getDataKey(generation: number, path: string): string {
  return `${KEY_PREFIX}${generation}/${path}`;
}

/** Undefined if `key` is not a data key. */
export function getKeyGeneration(key: string): number | undefined {
  const match = GENERATION_PATTERN.exec(key);
  return match ? Number(match[1]) : undefined;
}

export function listGenerations(keys: readonly string[]): number[] {
  return [...new Set(keys.flatMap((key) => getKeyGeneration(key) ?? []))];
}

/** The newest of the generations with the most keys, since an interrupted copy has fewer. */
export function findLargestGeneration(keys: readonly string[]): number {
  const countKeys = (generation: number): number =>
    keys.filter((key) => getKeyGeneration(key) === generation).length;
  const generations = listGenerations(keys).sort(
    (first, second) => countKeys(second) - countKeys(first) || second - first,
  );
  return generations[0] ?? 0;
}
