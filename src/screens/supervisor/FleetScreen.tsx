import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Fleet } from './fleet/Fleet';

export function FleetScreen({ route, navigation }: ScreenProps<'Fleet'>): ReactElement {
  // Behind another tab, the hours of a large fleet are not worked out again for every change.
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <Fleet openId={route.params?.equipmentId} onOpen={navigation.setParams} />
    </Activity>
  );
}
