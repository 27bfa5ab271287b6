import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { layout } from '../src/components/layout';
import { createApp } from '../src/createApp';
import { devServices } from './devServices';
import { useDevSettings } from './devSettings';
import { DevPanel } from './panel/DevPanel';

export function DevApp(): ReactNode {
  const { onFinishHydration, hasHydrated } = useDevSettings.persist;
  const areSettingsLoaded = useSyncExternalStore(onFinishHydration, hasHydrated);
  const [App, setApp] = useState(() => createApp(devServices));
  if (!areSettingsLoaded) return null;
  return (
    <View style={layout.fill}>
      <App />
      <DevPanel onRestart={() => setApp(() => createApp(devServices))} />
    </View>
  );
}
