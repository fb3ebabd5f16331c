import { groupBy } from '../groupBy';
import type { Notice, Shift } from '../records';
import type { Records } from '../RecordStore';
import { unclosedShifts } from '../shifts';
import { personName } from '../taskWords';
import { compareInstants, earliest, later, MINUTE, plus, type Instant } from '../time';
import { counted } from '../words';
import { flag, type Flag, type Watch } from './flag';
import { echoesRadioCall, isUnheardOf } from './orders';

/** A device in range answers well within this, so an order that is merely on its way raises no line. */
const DELIVERY_GRACE = 15_000;
const ARRIVAL_GRACE = 30 * MINUTE;

export function undeliveredOrders({ records, scope, queued, now, remaining }: Watch): Flag[] {
  const workLeft = groupBy(remaining, (task) => task.operatorId);
  const overdue = plus(now, -DELIVERY_GRACE);
  function matters({ kind, taskId, userId }: Notice, shift: Shift): boolean {
    const onScreen = shift.id === scope.shiftId;
    if (onScreen && shift.endAt > now) {
      const yetToStart = workLeft.get(userId)?.some(({ startedAt }) => !startedAt) ?? false;
      return kind !== 'published' || (shift.startAt <= now && yetToStart);
    }
    // Whichever shift a started task is in, its operator goes on with it until they hear otherwise.
    return (onScreen || scope.when === 'current') && Boolean(records.get('task', taskId)?.startedAt);
  }
  const waiting = unclosedShifts(records)
    .flatMap((shift) =>
      records
        .where('notice', 'shiftId', shift.id)
        .filter(
          (notice) => !notice.deliveredAt && notice.createdAt <= overdue && !echoesRadioCall(records, notice),
        )
        .filter((notice) => matters(notice, shift) && records.get('user', notice.userId)?.active),
    )
    .sort((a, b) => compareInstants(b.createdAt, a.createdAt) || (a.id < b.id ? -1 : 1));

  return Array.from(
    groupBy(waiting, (notice) => notice.userId),
    ([userId, notices]) => {
      const [latest] = notices;
      const one = latest.kind === 'published' ? 'Plan' : 'Change';
      const state = queued.has(latest.orderId) ? 'still queued on this device' : 'not delivered';
      const away = !workLeft.has(userId) && isUnheardOf(records, userId, latest.shiftId);
      return flag('undelivered', latest.id, {
        text: `${notices.length > 1 ? `${notices.length} orders` : one} for ${personName(records, userId)} ${state}: use the radio`,
        detail: latest.text,
        since: earliest(notices.map(({ createdAt }) => createdAt)),
        placeId: records.get('task', latest.taskId)?.placeId ?? null,
        waveOff: away ? 'Not at work' : 'Told by radio',
      });
    },
  );
}

/** When each operator last stopped work. One pass, since late in a shift most of a crew is idle. */
function lastStops(records: Records): Map<string, Instant> {
  const stops = new Map<string, Instant>();
  for (const shift of unclosedShifts(records)) {
    for (const { credits, stoppedAt } of records.where('task', 'shiftId', shift.id)) {
      if (stoppedAt)
        for (const { operatorId } of credits) stops.set(operatorId, later(stoppedAt, stops.get(operatorId)));
    }
  }
  return stops;
}

export function idleOperators({ records, scope, now, remaining }: Watch): Flag[] {
  const shift = records.get('shift', scope.shiftId);
  if (!shift?.publishedAt || shift.endAt <= now) return [];
  const occupied = new Set(remaining.map((task) => task.operatorId));
  const stops = lastStops(records);
  return records.where('attendance', 'openIn', shift.id).flatMap(({ userId, clockIn }) => {
    const person = records.get('user', userId);
    if (occupied.has(userId) || person?.role !== 'operator' || !person.active) return [];
    return flag('idle_operator', userId, {
      text: `${person.displayName} is clocked in with nothing left to do`,
      since: later(clockIn, stops.get(userId)),
      remedy: { label: 'Give work', action: 'giveWork', operatorId: userId },
    });
  });
}

/** People with tasks who have gone home, or show no sign of having come. */
export function absentOperators({ records, scope, now, remaining }: Watch): Flag[] {
  const shift = records.get('shift', scope.shiftId);
  if (!shift?.publishedAt || shift.endAt <= now) return [];
  const attendances = groupBy(records.where('attendance', 'shiftId', shift.id), ({ userId }) => userId);
  // A crew that does not use the clock is not absent.
  const overdue = attendances.size > 0 && plus(shift.startAt, ARRIVAL_GRACE) <= now;
  const ownTasks = remaining.filter((task) => task.shiftId === shift.id);

  return Array.from(groupBy(ownTasks, (task) => task.operatorId)).flatMap(([userId, tasks]) => {
    const visits = attendances.get(userId);
    if (visits ? visits.some(({ clockOut }) => !clockOut) : !overdue) return [];
    if (!visits && records.where('task', 'workedBy', userId).some((task) => task.shiftId === shift.id))
      return [];
    return flag('absent_operator', `${shift.id}/${userId}/${visits?.length ?? 0}`, {
      text: `${personName(records, userId)} ${visits ? 'clocked out' : 'has not clocked in'}, ${counted(tasks.length, 'task')} waiting`,
      since: (visits ?? []).reduce((at, visit) => later(at, visit.clockOut), shift.startAt),
      placeId: tasks[0].placeId,
      remedy: {
        label: 'Reassign',
        action: 'reassign',
        holder: 'operatorId',
        taskIds: tasks.map(({ id }) => id),
      },
      waveOff: 'Ignore',
    });
  });
}
