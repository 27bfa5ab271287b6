import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { loadCatalogue } from './catalogue/loadCatalogue';
import { AppProvider } from './screens/root/AppProvider';
import type { Services } from './services/types';
import { createAppStore } from './store/appStore';

const routes = require.context('../app');

export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const store = createAppStore(services, loadCatalogue());

  return function App() {
    return (
      <AppProvider store={store}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  };
}
