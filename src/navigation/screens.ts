import type { ComponentType } from 'react';
import { MyTasksScreen } from '../screens/operator/MyTasksScreen';
import { ReportScreen } from '../screens/operator/ReportScreen';
import { MoreMenuScreen } from '../screens/shared/MoreMenuScreen';
import { NotificationSettingsScreen } from '../screens/shared/NotificationSettingsScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { SyncStatusScreen } from '../screens/shared/SyncStatusScreen';
import type { PageName, TabName } from './destinations';
import { onDemand } from './onDemand';
import type { ScreenProps } from './routes';

const SCREENS: { [Name in TabName | PageName]: ComponentType<ScreenProps<Name>> } = {
  MyTasks: MyTasksScreen,
  Report: ReportScreen,
  More: MoreMenuScreen,
  SyncStatus: SyncStatusScreen,
  Profile: ProfileScreen,
  Notifications: NotificationSettingsScreen,
  Dashboard: onDemand((screens) => screens.DashboardScreen),
  ShiftBoard: onDemand((screens) => screens.ShiftBoardScreen),
  Plan: onDemand((screens) => screens.PlanScreen),
  Fleet: onDemand((screens) => screens.FleetScreen),
  PlaceDetail: onDemand((screens) => screens.PlaceDetailScreen),
  Crew: onDemand((screens) => screens.CrewScreen),
  MineSetup: onDemand((screens) => screens.MineSetupScreen),
};

/** The table above checks each screen against its route; a navigator that maps over names cannot. */
export function screenFor(name: TabName | PageName): ComponentType {
  return SCREENS[name] as ComponentType;
}
