import type { IdSet, RecordSet } from './records';
import type { Records } from './RecordStore';
import { heldFrom } from './shifts';
import { earlier, type Instant } from './time';
import { inEventOrder } from './unitTimeline';

type ShiftRecords = Required<Pick<RecordSet, 'task' | 'taskEntry' | 'delay' | 'attendance' | 'notice'>>;

/** Everything that belongs to a shift, and comes and goes with it. */
export function recordsOfShift(records: Records, shiftId: string): ShiftRecords {
  const task = records.where('task', 'shiftId', shiftId);
  return {
    task,
    taskEntry: task.flatMap(({ id }) => records.where('taskEntry', 'taskId', id)),
    delay: records.where('delay', 'shiftId', shiftId),
    attendance: records.where('attendance', 'shiftId', shiftId),
    notice: records.where('notice', 'shiftId', shiftId),
  };
}

/** What a device need no longer hold: old shifts with their records, and unit events that are superseded. */
export function agedOut(records: Records, now: Instant): IdSet {
  const limit = heldFrom(now);
  const shifts = records.all('shift');
  const old = shifts.filter((shift) => shift.endAt <= limit).map(({ id }) => id);
  const firstHeld = shifts.reduce(
    (at, shift) => (shift.endAt > limit ? earlier(at, shift.startAt) : at),
    limit,
  );
  const contents = old.map((id) => recordsOfShift(records, id));
  const idsOf = (entity: keyof ShiftRecords): string[] =>
    contents.flatMap((shift) => shift[entity].map(({ id }) => id));
  const superseded = records.all('equipment').flatMap((unit) => {
    const events = inEventOrder(records.where('equipmentEvent', 'equipmentId', unit.id)).filter(
      (event) => event.at < firstHeld,
    );
    // The last status set from Fleet says whether a restart may end a breakdown that is reported after it.
    const lastSet = events.filter((event) => !event.reportedBy).at(-1);
    return events.slice(0, -1).filter((event) => event !== lastSet);
  });
  return {
    shift: old,
    task: idsOf('task'),
    taskEntry: idsOf('taskEntry'),
    delay: idsOf('delay'),
    attendance: idsOf('attendance'),
    notice: idsOf('notice'),
    equipmentEvent: superseded.map(({ id }) => id),
  };
}
