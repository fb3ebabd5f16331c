import { memo, type ReactElement } from 'react';
import { mineTime, shiftName, shiftTimes } from '../../../../domain/mineTime';
import { timeClockOf, type TimeClock } from '../../../../domain/operator/timeClock';
import type { Mine } from '../../../../domain/records';
import type { Instant } from '../../../../domain/time';
import { formatDuration } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Hero } from '../../../components/layout/Hero';
import type { Stat } from '../../../components/layout/StatStrip';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { useUser } from '../../../hooks/useUser';
import type { TaskActions } from './useTaskActions';

interface ShiftHeroProps {
  now: Instant;
  stats: Stat[] | undefined;
  actions: TaskActions;
}

function clockWords(mine: Mine, clock: TimeClock): string {
  if (clock.state === 'not_in') return 'Not clocked in';
  return `${clock.state === 'in' ? 'In' : 'Out'} ${mineTime(mine, clock.since)} · ${formatDuration(clock.minutes)}`;
}

export const ShiftHero = memo(function ShiftHero({ now, stats, actions }: ShiftHeroProps): ReactElement {
  const mine = useMine();
  const { id } = useUser();
  const clock = useRecords((records) => timeClockOf(records, id, now));
  const shift = clock.shift ? `${shiftName(mine, clock.shift)} ${shiftTimes(mine, clock.shift)}` : 'No shift';
  return (
    <Hero
      title="My Tasks"
      subtitle={`${shift}\n${clockWords(mine, clock)}`}
      stats={stats}
      action={
        clock.state === 'in' ? (
          <Button
            size="glove"
            kind="outline"
            label="Clock out"
            onPress={() => actions.clockOut(clock.attendanceId)}
          />
        ) : (
          <Button
            size="glove"
            label="Clock in"
            onPress={() => actions.tap([{ entity: 'attendance', op: 'create', payload: {} }])}
          />
        )
      }
    />
  );
});
