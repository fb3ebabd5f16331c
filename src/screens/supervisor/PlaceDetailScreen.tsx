import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { BoardProvider } from './board/BoardProvider';
import { PlaceDetail } from './place/PlaceDetail';

export function PlaceDetailScreen({ route, navigation }: ScreenProps<'PlaceDetail'>): ReactElement {
  const { placeId, shiftId } = route.params;
  return (
    <BoardProvider shiftId={shiftId} onFollowClock={() => navigation.setParams({ shiftId: undefined })}>
      <PlaceDetail placeId={placeId} />
    </BoardProvider>
  );
}
