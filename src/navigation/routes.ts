import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { CompositeNavigationProp, NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Focus } from '../../domain/board/filter';

export type TabParams = {
  MyTasks: { taskId?: string } | undefined;
  Report: undefined;
  Dashboard: undefined;
  ShiftBoard: { shiftId?: string; from?: string; to?: string; focus?: Focus; placeId?: string } | undefined;
  Plan: { shiftId?: string } | undefined;
  Fleet: { equipmentId?: string } | undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceDetail: { placeId: string; shiftId?: string };
  Crew: undefined;
  MineSetup: undefined;
  SyncStatus: undefined;
  Profile: undefined;
  Notifications: undefined;
};

export type Navigation = CompositeNavigationProp<
  BottomTabNavigationProp<TabParams>,
  NativeStackNavigationProp<StackParams>
>;

export type ScreenProps<Name extends keyof TabParams | keyof StackParams> = Name extends keyof TabParams
  ? {
      route: RouteProp<TabParams, Name>;
      navigation: CompositeNavigationProp<
        BottomTabNavigationProp<TabParams, Name>,
        NativeStackNavigationProp<StackParams>
      >;
    }
  : Name extends keyof StackParams
    ? { route: RouteProp<StackParams, Name>; navigation: NativeStackNavigationProp<StackParams, Name> }
    : never;
