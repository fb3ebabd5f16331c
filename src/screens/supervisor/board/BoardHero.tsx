import { use, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boardTotals, shareElapsed, type BoardTotals } from '../../../../domain/board/totals';
import { dotted } from '../../../../domain/descriptions';
import type { DateRange } from '../../../../domain/figures/dateRange';
import { shiftName } from '../../../../domain/mineTime';
import type { Shift } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import { shiftStateAt } from '../../../../domain/shifts';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { counted, formatDuration, formatNumber } from '../../../../domain/words';
import { Badge } from '../../../components/Badge';
import { Hero } from '../../../components/Hero';
import { StatStrip, type Stat } from '../../../components/StatStrip';
import { StatusBadge } from '../../../components/StatusBadge';
import { statusLook } from '../../../components/statusLooks';
import { useMine } from '../../../hooks/useMine';
import { useOverview } from '../../../hooks/useOverview';
import { useWide } from '../../../theme/theme';
import { NowContext, useBoard } from './BoardContext';
import { Freshness } from './Freshness';
import { ShiftChooser } from './ShiftChooser';

interface BoardHeroProps {
  range: DateRange | undefined;
  wall: boolean;
  onChooseShift: (shiftId: string | undefined) => void;
}

/** How far behind the clock, as a share of the plan, a total may run before it is called behind. */
const SLACK = 0.15;

function clockWords(shift: Shift, now: Instant): string {
  if (now < shift.startAt) return `starts in ${formatDuration(minutesBetween(now, shift.startAt))}`;
  if (now >= shift.endAt) return shiftStateAt(shift, now) === 'closed' ? 'closed' : 'ended';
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
  const mine = useMine();
  const wide = useWide();
  const now = use(NowContext);
  const totals = useOverview(
    useCallback((records: Records) => boardTotals(records, shift), [shift]),
    from,
  );
  const stats = statsOf(totals, shareElapsed(shift, now));
  const unitsDown = scope.when === 'past' ? null : totals.unitsDown;
  const subtitle = dotted(
    shiftName(mine, shift),
    clockWords(shift, now),
    !shift.publishedAt && 'not published',
  );
  const chooser = <ShiftChooser shift={shift} range={range} onChoose={onChooseShift} />;
  const freshness = shiftStateAt(shift, now) === 'closed' ? <StatusBadge status="closed" /> : <Freshness />;

  if (!wide) {
    return (
      <Hero
        title="Shift Board"
        subtitle={subtitle}
        badge={freshness}
        stats={stats}
        action={!!unitsDown && <Badge label={`${counted(unitsDown, 'unit')} down`} {...statusLook('down')} />}
      >
        {chooser}
      </Hero>
    );
  }
  if (unitsDown !== null) {
    stats.push({
      label: 'Units down',
      value: formatNumber(unitsDown),
      tone: unitsDown > 0 ? 'brick' : undefined,
    });
  }
  if (!wall)
    return <Hero title="Shift Board" subtitle={subtitle} badge={freshness} action={chooser} stats={stats} />;
  return (
    <Hero
      title="Shift Board"
      subtitle={subtitle}
      badge={freshness}
      action={
        <>
          <View style={styles.totals}>
            <StatStrip stats={stats} />
          </View>
          {chooser}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ totals: { flexGrow: 1, flexBasis: 520 } });
