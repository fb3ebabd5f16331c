// One module, so that what these screens share stays out of an operator's download as well.
export { DashboardScreen } from '../screens/manager/DashboardScreen';
export { MineSetupScreen } from '../screens/manager/MineSetupScreen';
export { CrewScreen } from '../screens/supervisor/CrewScreen';
export { FleetScreen } from '../screens/supervisor/FleetScreen';
export { PlaceDetailScreen } from '../screens/supervisor/PlaceDetailScreen';
export { PlanScreen } from '../screens/supervisor/PlanScreen';
export { ShiftBoardScreen } from '../screens/supervisor/ShiftBoardScreen';
