import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { Role } from '../../domain/vocabulary';
import { homeOf, openTo, TABS } from './destinations';
import type { TabParams } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { screenFor } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

export function RoleTabs({ role }: { role: Role }): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName={homeOf(role)}
      backBehavior="history"
      // The Shell draws the tab bar, so that it stays under the screens that open over the tabs.
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      {openTo(role, TABS).map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screenFor(name)}
          options={{ title: TABS[name].title }}
        />
      ))}
    </Tabs.Navigator>
  );
}
