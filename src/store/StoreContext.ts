import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppState } from './appState';
import type { AppStore } from './appStore';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext provider');
  return store;
}

/** Re-renders when the selected value changes, by shallow comparison. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore(), useShallow(selector));
}

/** The named properties, as an object that keeps its identity until one of them is replaced. */
export function useStateSlice<K extends keyof AppState>(...keys: K[]): Pick<AppState, K> {
  return useAppState(
    (state) => Object.fromEntries(keys.map((key) => [key, state[key]])) as Pick<AppState, K>,
  );
}
