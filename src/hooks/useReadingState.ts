import type { ReadingState } from '../domain/dailySet';
import { useStateSlice } from '../store/StoreContext';

export function useReadingState(): ReadingState {
  return useStateSlice('catalogue', 'userFacts', 'today', 'days', 'readFactIds');
}
