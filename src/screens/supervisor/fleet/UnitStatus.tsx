import type { ReactElement } from 'react';
import type { Equipment } from '../../../../domain/records';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { formatDuration } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';

interface UnitStatusProps {
  unit: Equipment;
  now: Instant;
  reasonLines?: number;
}

export function UnitStatus({ unit, now, reasonLines }: UnitStatusProps): ReactElement {
  return (
    <Stack gap={4}>
      <Row wrap>
        <StatusBadge status={unit.status} />
        <AppText soft>for {formatDuration(minutesBetween(unit.statusSince, now))}</AppText>
      </Row>
      {!!unit.statusReason && <AppText numberOfLines={reasonLines}>{unit.statusReason}</AppText>}
    </Stack>
  );
}
