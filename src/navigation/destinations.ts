import { ROLES, type Role } from '../../domain/vocabulary';
import type { IconName } from '../components/Icon';
import type { StackParams, TabParams } from './routes';

export type TabName = keyof TabParams;
/** A screen that opens over the tabs. */
export type PageName = Exclude<keyof StackParams, 'Tabs'>;

interface Destination {
  title: string;
  /** The server answers `/auth`, `/sync`, `/history`, `/live`, `/health`, `/presence` and `/push-token`. */
  path: string;
  roles: readonly Role[];
}

interface TabDestination extends Destination {
  icon: IconName;
  activeIcon: IconName;
}

const OPERATORS: Role[] = ['operator'];
const PLANNERS: Role[] = ['manager', 'supervisor'];

/** In the order of the tab bar. */
export const TABS: Record<TabName, TabDestination> = {
  MyTasks: {
    title: 'My Tasks',
    path: 'tasks',
    roles: OPERATORS,
    icon: 'checkbox-outline',
    activeIcon: 'checkbox',
  },
  Report: {
    title: 'Report',
    path: 'report',
    roles: OPERATORS,
    icon: 'warning-outline',
    activeIcon: 'warning',
  },
  Dashboard: {
    title: 'Dashboard',
    path: 'dashboard',
    roles: PLANNERS,
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
  },
  ShiftBoard: {
    title: 'Shift Board',
    path: 'board',
    roles: PLANNERS,
    icon: 'grid-outline',
    activeIcon: 'grid',
  },
  Plan: { title: 'Plan', path: 'plan', roles: PLANNERS, icon: 'calendar-outline', activeIcon: 'calendar' },
  Fleet: {
    title: 'Fleet',
    path: 'fleet',
    roles: PLANNERS,
    icon: 'construct-outline',
    activeIcon: 'construct',
  },
  More: {
    title: 'More',
    path: 'more',
    roles: ROLES,
    icon: 'ellipsis-horizontal-circle-outline',
    activeIcon: 'ellipsis-horizontal-circle',
  },
};

export const PAGES: Record<PageName, Destination> = {
  PlaceDetail: { title: 'Place Detail', path: 'places/:placeId', roles: PLANNERS },
  Crew: { title: 'Crew', path: 'crew', roles: PLANNERS },
  MineSetup: { title: 'Mine Setup', path: 'setup', roles: ['manager'] },
  SyncStatus: { title: 'Sync status', path: 'more/sync', roles: ROLES },
  Profile: { title: 'Profile', path: 'more/profile', roles: ROLES },
  Notifications: { title: 'Notifications', path: 'more/notifications', roles: ROLES },
};

export function openTo<Name extends string>(role: Role, destinations: Record<Name, Destination>): Name[] {
  return (Object.keys(destinations) as Name[]).filter((name) => destinations[name].roles.includes(role));
}

export function homeOf(role: Role): TabName {
  return ({ manager: 'Dashboard', supervisor: 'ShiftBoard', operator: 'MyTasks' } as const)[role];
}
