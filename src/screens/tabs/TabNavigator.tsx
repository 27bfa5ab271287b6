import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from './TabBar';

export function TabNavigator(): ReactNode {
  // `freezeOnBlur` keeps a hidden Library from regrouping History on every Next.
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
