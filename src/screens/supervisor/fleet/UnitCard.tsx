import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeUnit, dotted } from '../../../../domain/descriptions';
import { availabilityPct, type UnitTime } from '../../../../domain/figures/unitTime';
import type { Equipment } from '../../../../domain/records';
import type { Instant } from '../../../../domain/time';
import { formatDuration, formatPercent } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { equipmentIcon } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { QueuedBadge } from '../../../components/QueuedBadge';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { statusLook } from '../../../components/statusLooks';
import { UnitCode } from '../../../components/UnitCode';
import { UnitStatus } from './UnitStatus';

export type OpenUnit = (unit: { equipmentId: string | undefined }) => void;

interface UnitCardProps {
  unit: Equipment;
  time: UnitTime | undefined;
  now: Instant;
  unsent: boolean;
  selected: boolean;
  onOpen: OpenUnit;
}

const HOURS: Record<string, (time: UnitTime) => string> = {
  'Time in use': (time) => formatDuration(time.inUseMinutes),
  Downtime: (time) => formatDuration(time.downMinutes),
  Availability: (time) => formatPercent(availabilityPct(time)),
};

export const UnitCard = memo(function UnitCard({
  unit,
  time,
  now,
  unsent,
  selected,
  onOpen,
}: UnitCardProps): ReactElement {
  return (
    <Card
      grow
      edge={statusLook(unit.status).tone}
      selected={selected}
      onPress={() => onOpen({ equipmentId: unit.id })}
    >
      <Stack gap={8} style={styles.grows}>
        <Row gap={12}>
          <IconTile icon={equipmentIcon(unit.kind)} />
          <Stack gap={0} grow>
            <UnitCode code={unit.code} variant="heading" />
            <AppText variant="small" soft>
              {dotted(describeUnit(unit), unit.archived && 'Archived')}
            </AppText>
          </Stack>
          <Icon name="chevron-forward" soft />
        </Row>
        <Stack gap={8} style={styles.grows}>
          <UnitStatus unit={unit} now={now} reasonLines={2} />
          {unsent && <QueuedBadge />}
        </Stack>
        <Divider />
        <Row wrap>
          {Object.entries(HOURS).map(([name, format]) => (
            <Stack key={name} gap={0} style={styles.figure}>
              <AppText variant="small" soft>
                {name}
              </AppText>
              <AppText variant="strong">{time && format(time)}</AppText>
            </Stack>
          ))}
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({ grows: { flexGrow: 1 }, figure: { flexGrow: 1, minWidth: '30%' } });
