import { withEntry, withoutEntry } from '../../domain/collections';
import type { UserFactContent } from '../../domain/userFact';
import { type AppStore, persistRecord } from '../appStore';
import { refreshDailySet } from './day';
import { removeSave } from './saves';

/** Creates the user fact with this `id`, or replaces its content. */
export function putUserFact(store: AppStore, id: string, content: UserFactContent): void {
  const { userFacts } = store.getState();
  const updatedAt = store.services.clock.getNow().toISOString();
  const fact = { id, ...content, createdAt: userFacts.get(id)?.createdAt ?? updatedAt, updatedAt };
  store.setState({ userFacts: withEntry(userFacts, id, fact) });
  persistRecord(store, 'userFacts', fact);
}

/** Day records keep the id. It no longer resolves to a fact, so sets, History and quizzes skip it. */
export function deleteUserFact(store: AppStore, id: string): void {
  const { userFacts } = store.getState();
  const fact = userFacts.get(id);
  if (!fact) return;
  store.setState({ userFacts: withoutEntry(userFacts, id) });
  persistRecord(store, 'userFacts', fact);
  removeSave(store, id);
  refreshDailySet(store);
}
