import type { KeyValueStorage } from '../../services/types';

export interface WriteQueue {
  /** Queues `value`, or a removal if it is null. It replaces any value still queued for `key`. */
  enqueue(key: string, value: string | null): void;
  /** Attempts every queued write, and resolves when done. Failed writes stay queued. */
  flush(): Promise<void>;
  getPendingKeys(): string[];
}

/** Writes one key at a time, and reports after each attempt whether a write is left failed. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFlushed: (hasWriteError: boolean) => void,
): WriteQueue {
  const pendingValues = new Map<string, string | null>();
  let lastFlush = Promise.resolve();

  async function writePendingValues(): Promise<void> {
    let hasWriteError = false;
    for (const [key, value] of pendingValues) {
      try {
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
        // A value queued during the write stays for the flush that it scheduled.
        if (pendingValues.get(key) === value) pendingValues.delete(key);
      } catch {
        hasWriteError = true;
      }
    }
    onFlushed(hasWriteError);
  }

  function flush(): Promise<void> {
    lastFlush = lastFlush.then(writePendingValues);
    return lastFlush;
  }

  return {
    enqueue(key, value) {
      pendingValues.set(key, value);
      void flush();
    },
    flush,
    getPendingKeys: () => [...pendingValues.keys()],
  };
}
