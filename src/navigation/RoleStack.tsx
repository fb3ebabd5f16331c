import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Records } from '../../domain/RecordStore';
import type { Role } from '../../domain/vocabulary';
import { useRecords } from '../hooks/useRecords';
import { openTo, PAGES } from './destinations';
import { LinkedContainer } from './LinkedContainer';
import { linksFor } from './links';
import { RoleTabs } from './RoleTabs';
import type { StackParams } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { screenFor } from './screens';
import { Shell } from './Shell';

const Root = createNativeStackNavigator<StackParams>();

// In a browser an opaque screen collapses the one beneath, whose list then measures nothing and draws every row.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

function hasNoPlaces(records: Records): boolean {
  return records.all('place').length === 0;
}

/** Only the screens that the role may use exist in it. */
export function RoleStack({ role }: { role: Role }): ReactElement {
  const links = useMemo(() => linksFor(role), [role]);
  const [startsInSetup] = useState(useRecords(hasNoPlaces) && role === 'manager');
  return (
    <LinkedContainer links={links}>
      <Root.Navigator
        initialRouteName={startsInSetup ? 'MineSetup' : 'Tabs'}
        screenOptions={{ headerShown: false }}
        layout={({ state, descriptors, navigation, children }) => (
          <Shell
            role={role}
            routes={state.routes}
            titleOf={(route) => descriptors[route.key]?.options.title}
            dispatch={navigation.dispatch}
          >
            {children}
          </Shell>
        )}
      >
        <Root.Screen name="Tabs">{() => <RoleTabs role={role} />}</Root.Screen>
        <Root.Group
          screenOptions={{ presentation }}
          screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        >
          {openTo(role, PAGES).map((name) => (
            <Root.Screen
              key={name}
              name={name}
              component={screenFor(name)}
              options={{ title: PAGES[name].title }}
            />
          ))}
        </Root.Group>
      </Root.Navigator>
    </LinkedContainer>
  );
}
