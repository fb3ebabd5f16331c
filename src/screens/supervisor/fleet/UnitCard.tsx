import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeUnit, dotted } from '../../../../domain/descriptions';
import { availabilityPct, type UnitTime } from '../../../../domain/figures/unitTime';
import type { Equipment } from '../../../../domain/records';
import type { Instant } from '../../../../domain/time';
import { formatDuration, formatPercent } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { QueuedBadge } from '../../../components/feedback/QueuedBadge';
import { Icon } from '../../../components/Icon';
import { equipmentIcon } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { Divider } from '../../../components/layout/Divider';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { statusLook } from '../../../components/mine/statusLooks';
import { UnitCode } from '../../../components/mine/UnitCode';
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
      <VStack gap={8} style={styles.grows}>
        <HStack gap={12}>
          <IconTile icon={equipmentIcon(unit.kind)} />
          <VStack gap={0} grow>
            <UnitCode code={unit.code} variant="heading" />
            <AppText variant="small" soft>
              {dotted(describeUnit(unit), unit.archived && 'Archived')}
            </AppText>
          </VStack>
          <Icon name="chevron-forward" soft />
        </HStack>
        <VStack gap={8} style={styles.grows}>
          <UnitStatus unit={unit} now={now} reasonLines={2} />
          {unsent && <QueuedBadge />}
        </VStack>
        <Divider />
        <HStack wrap>
          {Object.entries(HOURS).map(([name, format]) => (
            <VStack key={name} gap={0} style={styles.figure}>
              <AppText variant="small" soft>
                {name}
              </AppText>
              <AppText variant="strong">{time && format(time)}</AppText>
            </VStack>
          ))}
        </HStack>
      </VStack>
    </Card>
  );
});

const styles = StyleSheet.create({ grows: { flexGrow: 1 }, figure: { flexGrow: 1, minWidth: '30%' } });
