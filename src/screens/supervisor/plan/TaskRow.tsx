import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '../../../../domain/descriptions';
import type { PlanRow } from '../../../../domain/plan/rows';
import { formatNumber, formatQuantity, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { stageIcon, toneIcon } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { statusLook } from '../../../components/statusLooks';
import { UnitCode } from '../../../components/UnitCode';
import { useWaitingFor } from '../../../hooks/useWaiting';
import type { Tone } from '../../../theme/theme';

export function warningTone({ blocking }: { blocking: boolean }): Tone {
  return blocking ? 'brick' : 'ochre';
}

export function TaskRow({ row, onPress }: { row: PlanRow; onPress: () => void }): ReactElement {
  const { task, place, operator, unitCode, warnings } = row;
  const queued = useWaitingFor(task.id).length > 0;
  const target = formatQuantity(task.targetQty, task.unit);
  const amount = task.actualQty === null ? target : `${formatNumber(task.actualQty)} of ${target}`;
  return (
    <Card edge={warnings[0] ? warningTone(warnings[0]) : statusLook(task.status).tone} onPress={onPress}>
      <Row wrap>
        <Row gap={12} style={styles.half}>
          <IconTile icon={stageIcon(task.activity)} />
          <Stack gap={0} grow>
            <AppText variant="heading">{place}</AppText>
            <AppText soft>
              {dotted(
                label(task.activity),
                amount,
                `Priority ${task.priority}`,
                task.carried && 'Carried over',
              )}
            </AppText>
          </Stack>
        </Row>
        <Row wrap spread style={styles.half}>
          <Stack gap={4} style={styles.who}>
            {!!(operator ?? unitCode) && (
              <AppText variant="strong">
                {operator}
                {!!operator && !!unitCode && ' · '}
                {!!unitCode && <UnitCode code={unitCode} />}
              </AppText>
            )}
            {warnings.map((warning) => (
              <Row key={warning.text} gap={4} align="flex-start">
                <Icon name={toneIcon(warningTone(warning))} tone={warningTone(warning)} />
                <AppText variant="smallStrong" tone={warningTone(warning)}>
                  {warning.text}
                </AppText>
              </Row>
            ))}
          </Stack>
          {queued && <Badge label="Queued" tone="ochre" icon="cloud-upload" />}
          {task.status !== 'planned' && <StatusBadge status={task.status} />}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  who: { flexGrow: 1, flexBasis: 160 },
});
