import type { KeyValueStorage } from '../../services/types';

interface WriteQueue {
  /** Queues `value`, or a removal if it is null. It replaces any value still queued for `key`. */
  enqueue(key: string, value: string | null): void;
  /** Attempts every queued write, and resolves when done. Failed writes stay queued. */
  flush(): Promise<void>;
  getPendingKeys(): string[];
}

/** Writes one key at a time, and reports the errors of each flush. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFlushed: (writeErrors: readonly unknown[]) => void,
): WriteQueue {
  const pendingValues = new Map<string, string | null>();
  let lastFlush = Promise.resolve();

  async function writePendingValues(): Promise<void> {
    const writeErrors: unknown[] = [];
    for (const [key, value] of pendingValues) {
      try {
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
        // A value queued during the write stays for the flush that it scheduled.
        if (pendingValues.get(key) === value) pendingValues.delete(key);
      } catch (error) {
        writeErrors.push(error);
      }
    }
    onFlushed(writeErrors);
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
