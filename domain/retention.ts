import { groupBy } from './groupBy';
import type { IdSet, RecordSet, TaskEntry } from './records';
import type { Records } from './RecordStore';
import { heldFrom } from './shifts';
import { isSuperseded, logOf } from './taskLog';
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
  const oldEvents = records.all('equipmentEvent').filter((event) => event.at < firstHeld);
  const superseded = Array.from(groupBy(oldEvents, (event) => event.equipmentId).values()).flatMap(
    (ofUnit) => {
      if (ofUnit.length === 1) return [];
      const events = inEventOrder(ofUnit);
      // The last status set from Fleet says whether a restart may end a breakdown that is reported after it.
      const lastSet = events.filter((event) => !event.reportedBy).at(-1);
      return events.slice(0, -1).filter((event) => event !== lastSet);
    },
  );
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

function risesTo(entry: TaskEntry | undefined, next: TaskEntry | undefined): boolean {
  if (!entry || !next || !isSuperseded(entry, next)) return false;
  const sameUnit =
    next.equipmentId === entry.equipmentId &&
    next.equipmentKind === entry.equipmentKind &&
    next.capacityT === entry.capacityT;
  return sameUnit && next.totalOnly === entry.totalOnly && Number(next.qty) >= Number(entry.qty);
}

/**
 * Other people's running totals from the middle of a rising run. The run's two ends give the same figures and the
 * same story, so a device need not hold these. A task that changed hands keeps all: they show who worked on after.
 */
export function passedTotals(records: Records, taskId: string, viewerId: string): TaskEntry[] {
  if (records.get('task', taskId)?.formerOperatorIds.length !== 0) return [];
  return logOf(records, taskId).filter(
    (entry, i, log) =>
      entry.recordedBy !== viewerId && risesTo(log[i - 1], entry) && risesTo(entry, log[i + 1]),
  );
}
