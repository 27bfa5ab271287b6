import { withEntry, withoutEntry } from '../../domain/collections';
import { canAddSave, type Saved } from '../../domain/saves';
import { type AppStore, persistRecord } from '../appStore';

/** Stores `record` without checking the free limit, as Undo must after a subscription lapses. */
export function putSave(store: AppStore, record: Saved): void {
  if (store.getState().saved.has(record.factId)) return;
  store.setState({ saved: withEntry(store.getState().saved, record.factId, record) });
  persistRecord(store, 'saved', record);
}

export function saveFact(store: AppStore, factId: string): 'saved' | 'limitReached' {
  const state = store.getState();
  const isAllowed = state.saved.has(factId) || canAddSave(state, state.isPro);
  store.setState({ pendingSaveFactId: isAllowed ? null : factId });
  if (!isAllowed) return 'limitReached';
  putSave(store, { factId, savedAt: store.services.clock.getNow().toISOString() });
  return 'saved';
}

export function removeSave(store: AppStore, factId: string): void {
  const { saved } = store.getState();
  const record = saved.get(factId);
  if (!record) return;
  store.setState({ saved: withoutEntry(saved, factId) });
  persistRecord(store, 'saved', record);
}
