import type { DelayEvent, Task, TaskEntry } from '../records';
import type { Records } from '../RecordStore';
import { isRadio, isStep, isSuperseded, logOf } from '../taskLog';
import { describeChanges, personName, unitCode } from '../taskWords';
import { compareInstants, minutesBetween, type Instant } from '../time';
import type { TaskAction } from '../vocabulary';
import { formatDuration, formatQuantity, label } from '../words';
import type { Queued } from './orders';
import { isInHistory, type BoardScope } from './scope';

/** One thing that happened at a place, in plain words. */
export interface PlaceReport {
  id: string;
  at: Instant;
  kind: TaskAction | 'delay' | 'fault';
  text: string;
  note: string | null;
  /** What else a reader should know: the task, who took the radio call, that it came late. */
  remarks: string[];
  uncounted: boolean;
}

/** Who or what had the task before an edit. */
function replaced(records: Records, { changes }: TaskEntry): string | false {
  const names = remarksOf(
    changes?.operatorId?.from && personName(records, changes.operatorId.from),
    changes?.equipmentId?.from && unitCode(records, changes.equipmentId.from),
  );
  return names.length > 0 && `Was ${names.join(' with ')}`;
}

function entryWords(records: Records, task: Task, entry: TaskEntry): string {
  const qty = formatQuantity(entry.qty ?? 0, task.unit);
  const withUnit = entry.equipmentId ? ` with ${unitCode(records, entry.equipmentId)}` : '';
  switch (entry.action) {
    case 'start':
      return `started${withUnit}`;
    case 'resume':
      return `resumed${withUnit}`;
    case 'pause':
      return entry.category ? `paused: ${label(entry.category).toLowerCase()}` : 'paused';
    case 'progress':
      return entry.totalOnly ? `reported a total of ${qty}` : `reported ${qty} so far`;
    case 'complete':
      return `completed with ${qty}`;
    case 'assign':
      return entry.changes
        ? `changed ${describeChanges(records, task, entry.changes)}`
        : 'confirmed the plan';
    case 'cancel':
      return 'cancelled the task';
    case 'correct':
      return `corrected the total to ${qty}`;
    default:
      // An action from a newer server.
      return 'updated the task';
  }
}

function delayLength({ startAt, endAt }: DelayEvent): string {
  return endAt ? `Lasted ${formatDuration(Math.round(minutesBetween(startAt, endAt)))}` : 'Not ended yet';
}

function remarksOf(...remarks: (string | false | null | undefined)[]): string[] {
  return remarks.filter((remark) => typeof remark === 'string');
}

function taskReports(records: Records, task: Task, queued: Queued): PlaceReport[] {
  const delays = new Map(records.where('delay', 'taskId', task.id).map((delay) => [delay.entryId, delay]));
  return logOf(records, task.id)
    .filter((entry, i, log) => !isSuperseded(entry, log[i + 1]))
    .map((entry) => {
      const delay = delays.get(entry.id);
      const author = personName(records, isStep(entry) ? entry.operatorId : entry.recordedBy);
      return {
        id: entry.id,
        at: entry.at,
        kind: entry.category === 'breakdown' ? 'fault' : entry.action,
        text: `${author} ${entryWords(records, task, entry)}`,
        note: entry.note || null,
        remarks: remarksOf(
          label(task.activity),
          replaced(records, entry),
          delay && delayLength(delay),
          isStep(entry) && isRadio(entry) && `By radio, recorded by ${personName(records, entry.recordedBy)}`,
          entry.confirmed && 'Knew that the unit was out of service',
          entry.late && 'Arrived after the shift closed',
          queued.has(entry.id) && 'Queued on this device',
        ),
        uncounted: entry.keptAsNote,
      };
    });
}

function freeReport(records: Records, delay: DelayEvent): PlaceReport {
  const onUnit = delay.equipmentId ? ` on ${unitCode(records, delay.equipmentId)}` : '';
  const fault = delay.category === 'breakdown';
  const what = fault ? `a fault${onUnit}` : `a delay${onUnit}: ${label(delay.category).toLowerCase()}`;
  return {
    id: delay.id,
    at: delay.startAt,
    kind: fault ? 'fault' : 'delay',
    text: `${personName(records, delay.reportedBy)} reported ${what}`,
    note: delay.note || null,
    remarks: [delayLength(delay)],
    uncounted: false,
  };
}

/** Everything reported or changed at a place in some shifts, newest first. */
export function placeReports(
  records: Records,
  scope: BoardScope,
  placeId: string,
  queued: Queued,
): PlaceReport[] {
  const tasks = records
    .where('task', 'placeId', placeId)
    .filter(({ shiftId }) => isInHistory(scope, shiftId));
  const delays = records
    .where('delay', 'placeId', placeId)
    .filter(({ shiftId, taskId }) => !taskId && isInHistory(scope, shiftId));
  return tasks
    .flatMap((task) => taskReports(records, task, queued))
    .concat(delays.map((delay) => freeReport(records, delay)))
    .sort((a, b) => compareInstants(a.at, b.at))
    .reverse();
}
