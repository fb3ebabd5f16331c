import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { dotted } from '../../../../domain/descriptions';
import type { PlanRow } from '../../../../domain/plan/rows';
import { formatNumber, formatQuantity, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { QueuedBadge } from '../../../components/feedback/QueuedBadge';
import { Icon } from '../../../components/Icon';
import { stageIcon, toneIcon } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { statusLook } from '../../../components/mine/statusLooks';
import { StatusTag } from '../../../components/mine/StatusTag';
import { UnitCode } from '../../../components/mine/UnitCode';
import { useWaitingFor } from '../../../hooks/useWaiting';
import { space, useTextScale, type Tone } from '../../../theme/theme';

const ONE_LINE_FROM = 760;

export function warningTone({ blocking }: { blocking: boolean }): Tone {
  return blocking ? 'brick' : 'ochre';
}

export function TaskRow({ row, onPress }: { row: PlanRow; onPress: () => void }): ReactElement {
  const { task, place, operator, unitCode, warnings } = row;
  const queued = useWaitingFor(task.id).length > 0;
  const target = formatQuantity(task.targetQty, task.unit);
  const amount = task.actualQty === null ? target : `${formatNumber(task.actualQty)} of ${target}`;
  const wide = useWindowDimensions().width >= ONE_LINE_FROM * useTextScale();
  const edge = warnings[0] ? warningTone(warnings[0]) : statusLook(task.status).tone;
  const tile = <IconTile icon={stageIcon(task.activity)} />;
  const name = <AppText variant="heading">{place}</AppText>;
  const work = (
    <AppText soft>
      {dotted(label(task.activity), amount, `Priority ${task.priority}`, task.carried && 'Carried over')}
    </AppText>
  );
  const badges = (
    <>
      {queued && <QueuedBadge />}
      {task.status !== 'planned' && <StatusTag status={task.status} />}
    </>
  );
  const holders = !!(operator ?? unitCode) && (
    <AppText variant="strong">
      {operator}
      {!!operator && !!unitCode && ' · '}
      {!!unitCode && <UnitCode code={unitCode} />}
    </AppText>
  );
  const cautions = warnings.map((warning) => (
    <HStack key={warning.text} gap={4} align="flex-start">
      <Icon name={toneIcon(warningTone(warning))} size={18} tone={warningTone(warning)} />
      <AppText variant="smallStrong" tone={warningTone(warning)}>
        {warning.text}
      </AppText>
    </HStack>
  ));

  if (wide) {
    return (
      <Card edge={edge} onPress={onPress} style={styles.line}>
        <HStack gap={16}>
          {tile}
          <HStack wrap grow gap={0}>
            <VStack style={styles.place}>{name}</VStack>
            {work}
          </HStack>
          <VStack gap={0} style={styles.who}>
            {holders}
            {cautions}
          </VStack>
          <VStack gap={4} style={styles.badges}>
            {badges}
          </VStack>
        </HStack>
      </Card>
    );
  }
  return (
    <Card edge={edge} onPress={onPress} style={styles.card}>
      <HStack gap={12}>
        {tile}
        <VStack gap={0} grow>
          {name}
          {work}
        </VStack>
      </HStack>
      <VStack gap={4}>
        <HStack wrap spread>
          {holders}
          {badges}
        </HStack>
        {cautions}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[8], paddingVertical: space[12] },
  line: { paddingVertical: space[8] },
  place: { flexBasis: '36%', minWidth: 180, paddingRight: space[16] },
  who: { width: '32%' },
  badges: { width: '13%', alignItems: 'flex-end' },
});
