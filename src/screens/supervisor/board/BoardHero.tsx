import { use, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boardTotals, shareElapsed, type BoardTotals } from '../../../../domain/board/totals';
import { dotted } from '../../../../domain/descriptions';
import type { DateRange } from '../../../../domain/figures/dateRange';
import type { Shift } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { shiftStateAt } from '../../../../domain/shifts';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { counted, formatDuration, formatNumber } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Hero } from '../../../components/layout/Hero';
import { StatStrip, type Stat } from '../../../components/layout/StatStrip';
import { StatusTag } from '../../../components/mine/StatusTag';
import { useOverview } from '../../../hooks/useOverview';
import { useWide } from '../../../theme/theme';
import { ShiftChooser } from '../ShiftChooser';
import { NowContext, useBoard } from './BoardContext';
import { Freshness } from './Freshness';

interface BoardHeroProps {
  range: DateRange | undefined;
  wall: boolean;
  onChooseShift: (shiftId: string | undefined) => void;
}

/** How far behind the clock, as a share of the plan, a total may run before it is called behind. */
const SLACK = 0.15;

function clockWords(shift: Shift, now: Instant): string {
  if (now < shift.startAt) return `Starts in ${formatDuration(minutesBetween(now, shift.startAt))}`;
  if (now >= shift.endAt) return `Ended ${formatDuration(minutesBetween(shift.endAt, now))} ago`;
  const gone = Math.floor(shareElapsed(shift, now) * 100);
  return `${formatDuration(minutesBetween(shift.startAt, now))} in (${gone}%)`;
}

function statsOf(totals: BoardTotals, elapsed: number): Stat[] {
  const running = elapsed > 0 && elapsed < 1;
  const against = (name: string, value: number, max: number, decimals = 0): Stat => ({
    label: name,
    value: formatNumber(value, decimals),
    detail: max > 0 ? `/ ${formatNumber(max, decimals)}` : undefined,
    progress: {
      value,
      max,
      marker: running && max > 0 ? elapsed : undefined,
      tone: value < max * (elapsed - SLACK) ? 'ochre' : 'moss',
    },
  });
  return [
    against('Tonnes', totals.tonnes, totals.targetTonnes),
    ...(totals.bareLoads > 0 ? [{ label: 'Loads', value: formatNumber(totals.bareLoads) }] : []),
    against('Metres', totals.metres, totals.targetMetres, 1),
    against('Tasks', totals.tasksDone, totals.tasksPlanned),
  ];
}

export function BoardHero({ range, wall, onChooseShift }: BoardHeroProps): ReactElement {
  const { shift, scope, from } = useBoard();
  const wide = useWide();
  const now = use(NowContext);
  const totals = useOverview(
    useCallback((records: Records) => boardTotals(records, shift), [shift]),
    from,
  );
  const stats = statsOf(totals, shareElapsed(shift, now));
  const unitsDown = scope.when === 'past' ? null : totals.unitsDown;
  if (wide && unitsDown !== null) {
    stats.push({
      label: unitsDown === 1 ? 'Unit down' : 'Units down',
      value: formatNumber(unitsDown),
      tone: unitsDown > 0 ? 'brick' : undefined,
    });
  }

  return (
    <Hero
      title="Shift Board"
      subtitle={dotted(
        clockWords(shift, now),
        !shift.publishedAt && 'Not published',
        !wide && !!unitsDown && `${counted(unitsDown, 'unit')} down`,
      )}
      badge={shiftStateAt(shift, now) === 'closed' ? <StatusTag status="closed" /> : <Freshness />}
      stats={wall ? undefined : stats}
      action={
        <>
          {wall && (
            <View style={styles.totals}>
              <StatStrip stats={stats} />
            </View>
          )}
          {scope.when !== 'current' && (
            <Button
              kind="outline"
              label="Now"
              name="Now: back to the running shift"
              onPress={() => onChooseShift(undefined)}
            />
          )}
          <ShiftChooser shift={shift} range={range} onChoose={onChooseShift} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  totals: { flexGrow: 2, flexBasis: 400 },
});
