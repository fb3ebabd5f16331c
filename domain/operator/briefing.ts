import { describePlace } from '../descriptions';
import { tidy } from '../quantity';
import type { DelayEvent, Task } from '../records';
import type { Records } from '../RecordStore';
import { outageOf } from '../rules/assignment';
import { logOf } from '../taskLog';
import { placeName, taskTitle } from '../taskWords';
import { isFinished, type CycleStage, type PlaceType } from '../vocabulary';
import { formatQuantity } from '../words';
import { unacknowledged } from './announcements';
import { othersTotal, ownTotal, radioTotal, tallyStep, undoTotal, type TallyStep } from './tally';

export interface Outage {
  /** "LH-07 is down". */
  title: string;
  message: string;
}

/** Everything that an operator is told about one of their tasks. It stays whole if the task leaves the device. */
export interface Briefing {
  task: Task;
  /** "Muck at L4 Heading 12". */
  title: string;
  place: string;
  /** "Level 4 · Heading". */
  whereabouts: string;
  placeType: PlaceType;
  stage: CycleStage;
  unitCode: string | undefined;
  outage: Outage | null;
  /** The delay that it is paused for. */
  pause: DelayEvent | undefined;
  ownQty: number;
  othersQty: number;
  radioQty: number;
  step: TallyStep | null;
  /** The operator's total after one more tap, and after an Undo. */
  nextQty: number | null;
  undoTo: number | null;
  /** What is already counted and must not be reported again. */
  counted: string[];
  /** An order on it that still waits for "Got it". */
  news: 'New' | 'Changed' | null;
  /** This operator has recorded a step on it. */
  reported: boolean;
}

function alreadyCounted({ carried, unit }: Task, othersQty: number): string[] {
  const lines: string[] = [];
  if (carried) {
    const counted = formatQuantity(carried.countedQty, unit);
    lines.push(`Carried over with ${counted} already counted. Report only this shift’s work.`);
    if (carried.done) lines.push('The earlier task has since been completed. Check with your supervisor.');
  }
  if (othersQty > 0) lines.push(`Others did ${formatQuantity(othersQty, unit)}. Report only your own total.`);
  return lines;
}

function newsOf(records: Records, task: Task, operatorId: string): Briefing['news'] {
  const kinds = unacknowledged(records, operatorId)
    .filter(({ taskId, shiftId }) => (taskId ? taskId === task.id : shiftId === task.shiftId))
    .map((notice) => notice.kind);
  if (kinds.includes('changed')) return 'Changed';
  return kinds.includes('assigned') || kinds.includes('published') ? 'New' : null;
}

export function briefingOf(records: Records, task: Task, operatorId: string): Briefing {
  const place = records.get('place', task.placeId);
  const unit = records.get('equipment', task.equipmentId);
  const outage = isFinished(task.status) ? null : outageOf(records, task.equipmentId);
  const log = logOf(records, task.id);
  const step = tallyStep(task, unit);
  const ownQty = ownTotal(task, operatorId);
  const othersQty = othersTotal(task, operatorId);
  return {
    task,
    title: taskTitle(records, task),
    place: placeName(records, task.placeId),
    whereabouts: place ? describePlace(place) : '',
    placeType: place?.type ?? 'other',
    stage: place?.cycleStage ?? 'idle',
    unitCode: unit?.code,
    outage: outage
      ? {
          title: outage,
          message: [unit?.statusReason, 'Use it only if it is safe to run.'].filter(Boolean).join('\n'),
        }
      : null,
    pause: records.where('delay', 'taskId', task.id).find((delay) => !delay.endAt),
    ownQty,
    othersQty,
    radioQty: radioTotal(log, operatorId),
    step,
    nextQty: step && tidy(ownQty + step.qty),
    undoTo: undoTotal(log, operatorId, step),
    counted: alreadyCounted(task, othersQty),
    news: newsOf(records, task, operatorId),
    reported: log.some((entry) => entry.recordedBy === operatorId),
  };
}
