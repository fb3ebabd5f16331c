import { groupBy } from '../groupBy';
import type { Attendance, Shift, User } from '../records';
import type { Records } from '../RecordStore';
import { compareInstants, type Instant } from '../time';
import { compareNames } from '../words';
import { attendanceMinutes } from './durations';
import { isPlanned } from './production';
import { sumOf } from './sums';

/** Someone who clocked in to a shift, or was expected to. */
export interface Mustered {
  id: string;
  user: User;
  standing: 'in' | 'absent' | 'out';
  /** Each time that they clocked in, oldest first. */
  visits: Attendance[];
  minutes: number;
  /** They reported work in the shift, so they came even if they never clocked in. */
  worked: boolean;
}

/** Expected are the operators of the shift's crew and whoever has a task in its published plan. By name. */
export function muster(records: Records, shift: Shift, now: Instant): Mustered[] {
  const tasks = records.where('task', 'shiftId', shift.id);
  const attendances = groupBy(records.where('attendance', 'shiftId', shift.id), ({ userId }) => userId);
  const workers = new Set(tasks.flatMap((task) => task.credits.map(({ operatorId }) => operatorId)));
  const assigned = tasks.flatMap(
    (task) => (isPlanned(task, shift) && records.get('user', task.operatorId)) || [],
  );
  // Crews keep no history, so a past shift leaves out at least those who had not yet joined the mine.
  const crew = (shift.crewId ? records.where('user', 'crewId', shift.crewId) : []).filter(
    ({ role, joinedAt }) => role === 'operator' && (joinedAt ?? now) < shift.endAt,
  );
  const expected = [...crew, ...assigned].filter((user) => user.active).map(({ id }) => id);

  return Array.from(new Set([...attendances.keys(), ...workers, ...expected]))
    .flatMap((id) => records.get('user', id) ?? [])
    .sort((a, b) => compareNames(a.displayName, b.displayName))
    .map((user) => {
      const visits = attendances.get(user.id)?.sort((a, b) => compareInstants(a.clockIn, b.clockIn)) ?? [];
      return {
        id: user.id,
        user,
        standing: visits.length === 0 ? 'absent' : visits.every(({ clockOut }) => clockOut) ? 'out' : 'in',
        visits,
        minutes: sumOf(visits, (visit) => attendanceMinutes(visit, shift, now)),
        worked: workers.has(user.id),
      };
    });
}
