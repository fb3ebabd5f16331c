import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasArrived } from '../../../../domain/board/orders';
import type { TaskLine } from '../../../../domain/board/taskLine';
import { isFinished, isUnderWay } from '../../../../domain/vocabulary';
import { formatNumber, formatQuantity, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { statusLook } from '../../../components/mine/statusLooks';
import { UnitCode } from '../../../components/mine/UnitCode';
import { ProgressBar } from '../../../components/ProgressBar';
import { space } from '../../../theme/theme';
import { columns } from './columns';
import { OrderBadge } from './OrderBadge';
import { Elapsed, LastHeard } from './timeWords';

interface LineProps {
  line: TaskLine;
}

function isLive({ status, closed }: TaskLine): boolean {
  return !closed && isUnderWay(status);
}

/** Only work under way is filled in, so that it stands out from across a room. */
function Status({ line }: LineProps): ReactElement {
  return <Badge label={label(line.status)} {...statusLook(line.status)} solid={isLive(line)} />;
}

function Operator({ line }: LineProps): ReactElement {
  const missing = !line.operator && !isFinished(line.status);
  return (
    <AppText variant={missing ? 'strong' : 'regular'} tone={missing ? 'ochre' : undefined}>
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
  if (!pause) return null;
  return (
    <View style={styles.run}>
      <AppText variant="smallStrong" tone="ochre">
        {pause.reason}
      </AppText>
      {!!pause.since && (
        <AppText variant="small" tone="ochre">
          <Elapsed since={pause.since} />
        </AppText>
      )}
    </View>
  );
}

/** Whether the operator can be reached, and has been. */
function Contact({ line }: LineProps): ReactElement | null {
  const order = line.orders.find(
    (each) => each.userId === line.operatorId || !(hasArrived(each) || each.toAbsentee),
  );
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
  return (
    <VStack gap={4}>
      <HStack wrap spread>
        <HStack wrap>
          <Activity line={line} />
          <Status line={line} />
        </HStack>
        <Quantity line={line} />
      </HStack>
      <PauseWords line={line} />
      <View style={styles.run}>
        <Operator line={line} />
        <Unit line={line} />
        <Contact line={line} />
      </View>
      {isLive(line) && <Progress line={line} />}
    </VStack>
  );
});

/** A task as one line of the grid. */
export const TaskCells = memo(function TaskCells({ line }: LineProps): ReactElement {
  return (
    <HStack style={styles.line}>
      <View style={columns.task}>
        <Activity line={line} />
      </View>
      <View style={[columns.status, styles.run]}>
        <Status line={line} />
        <PauseWords line={line} />
      </View>
      <View style={[columns.operator, styles.run]}>
        <Operator line={line} />
        <Contact line={line} />
      </View>
      <View style={columns.unit}>
        <Unit line={line} />
      </View>
      <View style={columns.progress}>
        <Quantity line={line} />
        <Progress line={line} />
      </View>
    </HStack>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: 2 },
  run: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: space[8] },
  figures: { fontVariant: ['tabular-nums'] },
});
