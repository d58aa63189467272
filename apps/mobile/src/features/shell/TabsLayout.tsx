import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { InChosenDisplay } from './InChosenDisplay';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenLayout={({ children }) => <InChosenDisplay>{children}</InChosenDisplay>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
