import type { Task, WorkStart } from '../records';
import type { Records } from '../RecordStore';
import { firstPlaceWhere } from '../firstPlaceWhere';
import { compareInstants, type Instant } from '../time';

interface TaskStart extends WorkStart {
  taskId: string;
}

export function startsOf(task: Task, operatorId: string): WorkStart[] {
  return task.credits.find((credit) => credit.operatorId === operatorId)?.starts ?? [];
}

/** Each operator's starts on all their tasks, in time order, so that settling one task reads only those near it. */
export class Rivals {
  private readonly byOperator = new Map<string, TaskStart[]>();
  private readonly records: Records;

  constructor(records: Records) {
    this.records = records;
  }

  /** Their starts on other tasks between two moments, with the last ones before and the first one after. */
  around(task: Task, operatorId: string, from: Instant, to: Instant): TaskStart[] {
    const starts = this.of(operatorId);
    const since = starts[firstPlaceWhere(starts, ({ at }) => at >= from) - 1]?.at ?? from;
    const first = firstPlaceWhere(starts, ({ at }) => at >= since);
    const last = firstPlaceWhere(starts, ({ at }) => at > to);
    return starts.slice(first, last + 1).filter(({ taskId }) => taskId !== task.id);
  }

  /** Takes in a task whose starts have changed between two moments. */
  update(task: Task, operatorId: string, from: Instant, to: Instant): void {
    const starts = this.of(operatorId);
    const after = starts.splice(firstPlaceWhere(starts, ({ at }) => at > to));
    const between = starts
      .splice(firstPlaceWhere(starts, ({ at }) => at >= from))
      .filter(({ taskId }) => taskId !== task.id)
      .concat(labelled(task, operatorId).filter(({ at }) => at >= from && at <= to));
    for (const start of inTimeOrder(between).concat(after)) starts.push(start);
  }

  private of(operatorId: string): TaskStart[] {
    const starts =
      this.byOperator.get(operatorId) ??
      inTimeOrder(
        this.records.where('task', 'workedBy', operatorId).flatMap((task) => labelled(task, operatorId)),
      );
    this.byOperator.set(operatorId, starts);
    return starts;
  }
}

function labelled(task: Task, operatorId: string): TaskStart[] {
  return startsOf(task, operatorId).map(({ at, turn, equipmentId }) => ({
    at,
    turn,
    equipmentId,
    taskId: task.id,
  }));
}

function inTimeOrder(starts: TaskStart[]): TaskStart[] {
  return starts.sort((a, b) => compareInstants(a.at, b.at));
}
