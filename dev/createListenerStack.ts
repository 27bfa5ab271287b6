import type { Unsubscribe } from '../src/services/types';

interface ListenerStack {
  readonly subscribe: (listener: () => void) => Unsubscribe;
  /** Calls only the most recent listener, as Android's back button does. */
  readonly emit: () => void;
}

export function createListenerStack(): ListenerStack {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: () => [...listeners].at(-1)?.(),
  };
}
