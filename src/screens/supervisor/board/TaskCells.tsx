import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasArrived } from '../../../../domain/board/orders';
import type { TaskLine } from '../../../../domain/board/taskLine';
import { isFinished } from '../../../../domain/vocabulary';
import { formatNumber, formatQuantity, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { statusLook } from '../../../components/statusLooks';
import { UnitCode } from '../../../components/UnitCode';
import { space } from '../../../theme/theme';
import { columns } from './columns';
import { OrderBadge } from './OrderBadge';
import { Elapsed, LastHeard } from './timeWords';

interface LineProps {
  line: TaskLine;
}

function Operator({ line }: LineProps): ReactElement {
  const missing = !line.operator && !isFinished(line.status);
  return (
    <AppText variant={missing ? 'strong' : 'body'} tone={missing ? 'ochre' : undefined}>
      {line.operator ?? 'No operator'}
    </AppText>
  );
}

function Unit({ line: { unitCode, unitTrouble } }: LineProps): ReactElement | null {
  if (!unitCode) return null;
  if (!unitTrouble) return <UnitCode code={unitCode} />;
  const { tone } = statusLook(unitTrouble);
  return (
    <AppText variant="smallStrong" tone={tone}>
      <UnitCode code={unitCode} tone={tone} /> {label(unitTrouble).toLowerCase()}
    </AppText>
  );
}

export function PauseWords({ line: { pause } }: LineProps): ReactElement | null {
  return (
    pause && (
      <AppText variant="smallStrong" tone="ochre">
        {pause.reason}
        {!!pause.since && (
          <>
            , <Elapsed since={pause.since} />
          </>
        )}
      </AppText>
    )
  );
}

/** Whether the operator can be reached, and has been. */
function Contact({ line }: LineProps): ReactElement | null {
  const [order] = line.orders;
  if (line.closed) return null;
  const open = !isFinished(line.status);
  const worthSaying = order && (!hasArrived(order) || (open && order.kind !== 'published'));
  return (
    <>
      {worthSaying && <OrderBadge order={order} named={order.userId !== line.operatorId} />}
      {open && !!line.operatorId && <LastHeard userId={line.operatorId} />}
    </>
  );
}

export function Quantity({ line }: LineProps): ReactElement {
  return (
    <AppText variant="small" soft style={styles.figures}>
      <AppText variant="strong">{formatNumber(line.actualQty)}</AppText> /{' '}
      {formatQuantity(line.targetQty, line.unit)}
    </AppText>
  );
}

export function Progress({ line }: LineProps): ReactElement {
  return (
    <ProgressBar
      label="Progress"
      value={line.actualQty}
      max={line.targetQty}
      tone={statusLook(line.status).tone}
    />
  );
}

function Activity({ line }: LineProps): ReactElement {
  return (
    <AppText variant="strong">
      {label(line.activity)}
      {!!line.otherShift && <AppText variant="small" soft>{` ${line.otherShift}`}</AppText>}
    </AppText>
  );
}

/** A task on a phone's card. */
export const TaskBlock = memo(function TaskBlock({ line }: LineProps): ReactElement {
  const started = line.status === 'in_progress' || line.status === 'paused';
  return (
    <Stack gap={4}>
      <Row wrap spread>
        <Row wrap>
          <Activity line={line} />
          <StatusBadge status={line.status} />
        </Row>
        <Quantity line={line} />
      </Row>
      <Row wrap style={styles.run}>
        <Operator line={line} />
        <Unit line={line} />
        <Contact line={line} />
      </Row>
      <PauseWords line={line} />
      {started && <Progress line={line} />}
    </Stack>
  );
});

/** A task as one line of the grid. */
export const TaskCells = memo(function TaskCells({ line }: LineProps): ReactElement {
  return (
    <Row gap={12} style={styles.line}>
      <View style={columns.task}>
        <Activity line={line} />
      </View>
      <Row wrap style={[columns.status, styles.run]}>
        <StatusBadge status={line.status} />
        <PauseWords line={line} />
      </Row>
      <Row wrap style={[columns.operator, styles.run]}>
        <Operator line={line} />
        <Contact line={line} />
      </Row>
      <View style={columns.unit}>
        <Unit line={line} />
      </View>
      <View style={columns.progress}>
        <Quantity line={line} />
        <Progress line={line} />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: 38, paddingVertical: space[4] },
  run: { rowGap: 0 },
  figures: { fontVariant: ['tabular-nums'] },
});
