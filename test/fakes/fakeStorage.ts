/** In-memory storage. Tests set `failsReads` or `failsWrites`, and inspect `values` and `writeLog`. */
export function createFakeStorage(initialValues: Iterable<[string, string]> = []) {
  function writeValue(key: string, value: string | null) {
    if (storage.failsWrites) throw new Error(`Write failed: ${key}`);
    storage.writeLog.push({ key, value });
    if (value === null) storage.values.delete(key);
    else storage.values.set(key, value);
  }

  const storage = {
    values: new Map(initialValues),
    /** Every finished write in order; `value` is null for a removal. */
    writeLog: [] as { key: string; value: string | null }[],
    failsReads: false,
    failsWrites: false,
    getAllKeys: async () => [...storage.values.keys()],
    async multiGet(keys: readonly string[]) {
      if (storage.failsReads) throw new Error('Read failed');
      return keys.map((key) => [key, storage.values.get(key) ?? null] as const);
    },
    setItem: async (key: string, value: string) => writeValue(key, value),
    removeItem: async (key: string) => writeValue(key, null),
  };
  return storage;
}
