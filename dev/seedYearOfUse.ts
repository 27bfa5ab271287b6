import { loadCatalogue } from '../src/catalogue/loadCatalogue';
import { addLocalDays } from '../src/domain/localDate';
import type { Services } from '../src/services/types';
import { loadUserData, restoreUserData } from '../src/store/actions/userData';
import { createAppStore } from '../src/store/appStore';
import { generateDays } from './generateDays';

/** Replaces the stored history with 365 completed days that end yesterday. The app must restart. */
export async function seedYearOfUse(services: Services): Promise<void> {
  const store = createAppStore(services, loadCatalogue());
  await loadUserData(store);
  const state = store.getState();
  const days = generateDays({
    catalogue: state.catalogue,
    lastDate: addLocalDays(state.today, -1),
    dayCount: 365,
    random: services.random,
  });
  await restoreUserData(store, { ...state, days });
  await store.repository.flush();
}
