import { attendanceMinutes, delayMinutes } from '../figures/durations';
import { mineDate, mineTime } from '../mineTime';
import type { Attendance, DelayEvent, Mine, Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import { logOf, minutesWorked } from '../taskLog';
import type { Instant } from '../time';
import { label } from '../words';

export interface Source {
  records: Records;
  mine: Mine;
  shift: Shift;
  now: Instant;
}

export type Cell = string | number | boolean | null | undefined;

/** Each column's heading, in order, and how to fill it. */
export type Columns<R> = Record<string, (record: R, source: Source) => Cell>;

function clock({ mine }: Source, at: Instant | null): Cell {
  return at && `${mineDate(mine, at)} ${mineTime(mine, at)}`;
}

function person({ records }: Source, userId: string | null): string | undefined {
  return records.get('user', userId)?.displayName;
}

const PLACE_COLUMNS: Columns<{ placeId: string | null }> = {
  Place: ({ placeId }, { records }) => records.get('place', placeId)?.name,
  Level: ({ placeId }, { records }) => records.get('place', placeId)?.level,
};

const UNIT_COLUMNS: Columns<{ equipmentId: string | null }> = {
  Unit: ({ equipmentId }, { records }) => records.get('equipment', equipmentId)?.code,
};

export const TASK_COLUMNS: Columns<Task> = {
  ...PLACE_COLUMNS,
  Activity: (task) => label(task.activity),
  Status: (task) => label(task.status),
  Published: (_, { shift }) => shift.publishedAt !== null,
  Priority: (task) => task.priority,
  Operator: (task, source) => person(source, task.operatorId),
  'Worked by': (task, source) => task.credits.map((credit) => person(source, credit.operatorId)).join(', '),
  ...UNIT_COLUMNS,
  Target: (task) => task.targetQty,
  Actual: (task) => task.actualQty,
  Measure: (task) => label(task.unit),
  'Tonnes by truck': (task) => task.haul?.truckT,
  'Tonnes by other units': (task) => task.haul?.otherT,
  'Loads with no capacity': (task) => task.haul?.bareLoads,
  'Counts as advance': (task) => (task.unit === 'm' ? task.countsAsAdvance : null),
  Started: (task, source) => clock(source, task.startedAt),
  Finished: (task, source) => clock(source, task.finishedAt),
  'Active minutes': (task, { now }) => minutesWorked(task, now),
  'Carried over': (task) => task.carriedFromId !== null,
  Corrected: (task, source) => clock(source, task.correctedAt),
  Notes: (task, { records }) =>
    logOf(records, task.id)
      .flatMap((entry) => entry.note || [])
      .join('\n'),
};

export const DELAY_COLUMNS: Columns<DelayEvent> = {
  Category: (delay) => label(delay.category),
  ...PLACE_COLUMNS,
  Activity: ({ taskId }, { records }) => {
    const task = records.get('task', taskId);
    return task && label(task.activity);
  },
  ...UNIT_COLUMNS,
  Started: (delay, source) => clock(source, delay.startAt),
  Ended: (delay, source) => clock(source, delay.endAt),
  Minutes: (delay, { shift, now }) => delayMinutes(delay, shift, now),
  'Reported by': (delay, source) => person(source, delay.reportedBy),
  Note: (delay) => delay.note,
};

export const ATTENDANCE_COLUMNS: Columns<Attendance> = {
  Name: ({ userId }, source) => person(source, userId),
  Email: ({ userId }, { records }) => records.get('user', userId)?.email,
  Crew: ({ userId }, { records }) => records.get('crew', records.get('user', userId)?.crewId)?.name,
  'Clock in': ({ clockIn }, source) => clock(source, clockIn),
  'Clock out': ({ clockOut }, source) => clock(source, clockOut),
  Hours: (attendance, { shift, now }) =>
    attendance.clockOut && attendanceMinutes(attendance, shift, now) / 60,
  'Automatic clock-out': (attendance) => attendance.autoClosed,
};
