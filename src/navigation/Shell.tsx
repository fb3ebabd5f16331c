import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Role } from '../../domain/vocabulary';
import { Pinned } from '../components/AppText';
import { useNotificationTap } from '../hooks/useNotificationTap';
import { MissingRecordsBanner } from '../screens/shared/MissingRecordsBanner';
import { NotificationBanner } from '../screens/shared/NotificationBanner';
import { OnBand, themedStyles, useRail } from '../theme/theme';
import { homeOf, openTo, TABS, type TabName } from './destinations';
import { TabBar } from './TabBar';
import { TopBar } from './TopBar';

interface ShellProps {
  role: Role;
  /** The root stack, bottom first. */
  routes: readonly Route<string>[];
  titleOf: (route: Route<string>) => string | undefined;
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

function tabOf(route: Route<string> | undefined): string | undefined {
  if (route?.name === 'Tabs') return getFocusedRouteNameFromRoute(route);
  return route?.name === 'PlaceDetail' ? 'ShiftBoard' : 'More';
}

/** What stays around every screen: the header with the unsynced strip, and the tabs. */
export function Shell({ role, routes, titleOf, dispatch, children }: ShellProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rail = useRail();
  const tabs = openTo(role, TABS);
  const top = routes.at(-1);

  function openTab(screen: TabName, params?: object): void {
    dispatch(StackActions.popTo('Tabs', { screen, params, merge: true }));
  }

  useNotificationTap(({ taskId }) => {
    if (tabs.includes('MyTasks')) openTab('MyTasks', { taskId: taskId ?? undefined });
  });

  const tabBar = <TabBar tabs={tabs} current={tabOf(top) ?? homeOf(role)} rail={rail} onOpen={openTab} />;
  return (
    <View
      style={[styles.shell, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {rail && <OnBand>{tabBar}</OnBand>}
      <View style={[styles.column, rail && { paddingBottom: insets.bottom }]}>
        <OnBand>
          <TopBar
            title={top && top.name !== 'Tabs' ? titleOf(top) : undefined}
            onBack={() => (routes.length > 1 ? dispatch(StackActions.pop()) : openTab(homeOf(role)))}
            onOpen={(page) => dispatch(CommonActions.navigate(page))}
          />
        </OnBand>
        <View role="main" style={styles.column}>
          {children}
          <Pinned>
            <MissingRecordsBanner />
            <NotificationBanner />
          </Pinned>
        </View>
        {!rail && tabBar}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: color.band },
  column: { flex: 1, backgroundColor: color.page },
}));
