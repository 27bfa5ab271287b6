import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import type { ReadingState } from '../domain/dailySet';
import type { AppStore } from '../store/appStore';
import { useAppStore } from '../store/StoreContext';

function getReadingState(store: AppStore): ReadingState {
  const { catalogue, userFacts, today, days, readFactIds } = store.getState();
  return { catalogue, userFacts, today, days, readFactIds };
}

/** Updates only while the screen has focus, so that a hidden list is not rebuilt on every Next. */
export function useReadingState(): ReadingState {
  const store = useAppStore();
  const [state, setState] = useState(() => getReadingState(store));

  useFocusEffect(
    useCallback(() => {
      function updateState(): void {
        const nextState = getReadingState(store);
        setState((current) => (shallow(current, nextState) ? current : nextState));
      }
      updateState();
      return store.subscribe(updateState);
    }, [store]),
  );

  return state;
}
