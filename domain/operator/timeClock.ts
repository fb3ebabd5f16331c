import { clockedMinutes } from '../figures/durations';
import type { Shift } from '../records';
import type { Records } from '../RecordStore';
import { realClockOut } from '../rules/attendance';
import { clockInShift, shiftStateAt } from '../shifts';
import { compareInstants, type Instant } from '../time';

export type TimeClock =
  | { state: 'not_in'; shift: Shift | undefined }
  | { state: 'in' | 'out'; shift: Shift; attendanceId: string; since: Instant; minutes: number };

/** Whether a person is clocked in, since when, and their hours in that shift so far. */
export function timeClockOf(records: Records, userId: string, now: Instant): TimeClock {
  const spells = records
    .where('attendance', 'userId', userId)
    .sort((a, b) => compareInstants(b.clockIn, a.clockIn));
  const [latest] = spells;
  const shift = records.get('shift', latest?.shiftId);
  if (!latest || !shift || shiftStateAt(shift, now) === 'closed') {
    return { state: 'not_in', shift: clockInShift(records, now) };
  }
  const minutes = spells
    .filter((spell) => spell.shiftId === shift.id)
    .reduce((sum, spell) => sum + clockedMinutes(spell.clockIn, realClockOut(spell) ?? now), 0);
  const out = realClockOut(latest);
  return { state: out ? 'out' : 'in', shift, attendanceId: latest.id, since: out ?? latest.clockIn, minutes };
}
