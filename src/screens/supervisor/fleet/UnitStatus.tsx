import type { ReactElement } from 'react';
import type { Equipment } from '../../../../domain/records';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { formatDuration } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { StatusTag } from '../../../components/mine/StatusTag';

interface UnitStatusProps {
  unit: Equipment;
  now: Instant;
  reasonLines?: number;
}

export function UnitStatus({ unit, now, reasonLines }: UnitStatusProps): ReactElement {
  return (
    <VStack gap={4}>
      <HStack wrap>
        <StatusTag status={unit.status} />
        <AppText soft>for {formatDuration(minutesBetween(unit.statusSince, now))}</AppText>
      </HStack>
      {!!unit.statusReason && <AppText numberOfLines={reasonLines}>{unit.statusReason}</AppText>}
    </VStack>
  );
}
