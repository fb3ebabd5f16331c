import * as v from 'valibot';
import type { Draft } from '../Draft';
import { attendanceUpdate } from '../payloads';
import type { Attendance, Shift } from '../records';
import { clockInShift } from '../shifts';
import { compareInstants, earlier, later, type Instant } from '../time';
import type { Verdict } from '../wire';
import { APPLIED, conflict, existing, payloadOf, refuse, type Tap } from './tap';
import { openShiftAt, requireRecent, tappedAfterClose } from './tapTime';

const noFields = v.object({});

export function realClockOut(attendance: Attendance): Instant | null {
  return attendance.autoClosed ? null : attendance.clockOut;
}

function attendancesIn({ draft, author }: Tap, shiftId: string): Attendance[] {
  return draft
    .where('attendance', 'userId', author.id)
    .filter((attendance) => attendance.shiftId === shiftId)
    .sort((a, b) => compareInstants(a.clockIn, b.clockIn));
}

/** Whoever has not clocked out by the shift's end is clocked out then, and flagged. */
export function closeOpenAttendance(draft: Draft, shift: Shift): void {
  if (shift.endAt > draft.now) return;
  for (const attendance of draft.where('attendance', 'openIn', shift.id)) {
    draft.amend('attendance', attendance, {
      clockOut: later(shift.endAt, attendance.clockIn),
      autoClosed: true,
    });
  }
}

export function clockIn(tap: Tap): Verdict {
  const {
    draft,
    author,
    item: { recordId: id, createdAt: at },
  } = tap;
  payloadOf(tap, noFields);
  if (draft.where('attendance', 'clockInId', id).length > 0)
    refuse('duplicate', 'That clock-in is already recorded');
  const shift = openShiftAt(tap, at, clockInShift);
  // Two devices must not count the same hours twice, whichever of them syncs first.
  const joined = attendancesIn(tap, shift.id).find((attendance) => {
    const out = realClockOut(attendance);
    return !out || out > at;
  });
  if (joined) {
    const clockIns = [...joined.clockIns, { id, at }].sort((a, b) => compareInstants(a.at, b.at));
    draft.amend('attendance', joined, { clockIn: earlier(at, joined.clockIn), clockIns });
  } else {
    draft.add('attendance', {
      id,
      userId: author.id,
      shiftId: shift.id,
      clockIn: at,
      clockOut: null,
      autoClosed: false,
      clockIns: [{ id, at }],
    });
  }
  closeOpenAttendance(draft, shift);
  return APPLIED;
}

/** A clock-out that turns out to lie between two joined clock-ins parts them again. */
function partAt(draft: Draft, attendance: Attendance, at: Instant): void {
  const before = {
    clockIns: attendance.clockIns.filter((tap) => tap.at <= at),
    clockOut: at,
    autoClosed: false,
  };
  const after = { clockIns: attendance.clockIns.filter((tap) => tap.at > at) };
  for (const part of [before, after]) {
    const [first] = part.clockIns;
    if (!first) continue;
    const fields = { ...part, clockIn: first.at };
    if (part.clockIns.some(({ id }) => id === attendance.id)) draft.amend('attendance', attendance, fields);
    else draft.add('attendance', { ...attendance, ...fields, id: first.id });
  }
}

export function clockOut(tap: Tap): Verdict {
  const { draft, author, item } = tap;
  const named =
    draft.where('attendance', 'clockInId', item.recordId)[0] ??
    refuse('not_found', 'That clock-in was not found');
  if (named.userId !== author.id) refuse('forbidden', 'People clock themselves out');
  payloadOf(tap, attendanceUpdate);
  const shift = existing(tap, 'shift', named.shiftId);
  if (tappedAfterClose(tap, shift))
    return conflict('shift_closed', 'That shift had closed, so its clock-out stands as it was');
  requireRecent(tap, shift);
  // They may have clocked out and in again on another device since this one last synced.
  const since = attendancesIn(tap, shift.id).filter(
    ({ clockIn: at }) => at > named.clockIn && at < item.createdAt,
  );
  const attendance = since.at(-1) ?? named;
  partAt(draft, attendance, earlier(later(item.createdAt, attendance.clockIn), realClockOut(attendance)));
  return APPLIED;
}
