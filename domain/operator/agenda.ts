import type { Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import { shiftStateAt } from '../shifts';
import { minutesWorked } from '../taskLog';
import { compareInstants, type Instant } from '../time';
import { isFinished, isUnderWay } from '../vocabulary';

export interface ShiftTasks {
  shift: Shift;
  /** An `ended` shift is past its end, but takes work until it closes. */
  when: 'running' | 'ended' | 'next';
  tasks: Task[];
}

export interface Agenda {
  /** The running task or, so that a pause moves nothing on screen, the one just paused. */
  inHand: Task | undefined;
  toDo: ShiftTasks[];
  /** Done and cancelled tasks, latest first. */
  finished: Task[];
  /** How the foremost shift is going: tasks left and done, and the minutes worked on them. */
  score: { left: number; done: number; minutes: number };
}

const WHEN_ORDER = { running: 0, ended: 1, next: 2 };

function byPriority(a: Task, b: Task): number {
  return a.priority - b.priority || compareInstants(a.createdAt, b.createdAt) || (a.id < b.id ? -1 : 1);
}

export function runningTask(records: Records, operatorId: string): Task | undefined {
  return records.where('task', 'operatorId', operatorId).find(({ status }) => status === 'in_progress');
}

/** Every active shift with work for the operator, their next published one, and any they began early. */
function shiftsInView(records: Records, operatorId: string, now: Instant): ShiftTasks[] {
  const own = records.where('task', 'operatorId', operatorId);
  const open = Array.from(new Set(own.map((task) => task.shiftId)))
    .flatMap((id) => records.get('shift', id) ?? [])
    .filter((shift) => shift.publishedAt && shiftStateAt(shift, now) !== 'closed')
    .sort((a, b) => compareInstants(a.startAt, b.startAt))
    .map((shift): ShiftTasks => ({
      shift,
      when: shiftStateAt(shift, now) === 'published' ? 'next' : now < shift.endAt ? 'running' : 'ended',
      tasks: own.filter((task) => task.shiftId === shift.id).sort(byPriority),
    }));
  const next = open.find(({ when }) => when === 'next');
  return open
    .filter(
      (group) =>
        group.when !== 'next' || group === next || group.tasks.some(({ status }) => isUnderWay(status)),
    )
    .sort((a, b) => WHEN_ORDER[a.when] - WHEN_ORDER[b.when]);
}

function taskInHand(tasks: readonly Task[]): Task | undefined {
  const running = tasks.find((task) => task.status === 'in_progress');
  const [last] = [...tasks].sort((a, b) => compareInstants(b.stoppedAt ?? '', a.stoppedAt ?? ''));
  return running ?? (last?.pausedBy === 'delay' ? last : undefined);
}

function scoreOf(tasks: readonly Task[], now: Instant): Agenda['score'] {
  return {
    left: tasks.filter(({ status }) => !isFinished(status)).length,
    done: tasks.filter(({ status }) => status === 'done').length,
    minutes: tasks.reduce((sum, task) => sum + minutesWorked(task, now), 0),
  };
}

/** What My Tasks lists. It follows shifts, so a night's work does not vanish at midnight. */
export function agendaOf(records: Records, operatorId: string, now: Instant): Agenda {
  const groups = shiftsInView(records, operatorId, now);
  const tasks = groups.flatMap((group) => group.tasks);
  const inHand = taskInHand(tasks);
  const waits = (task: Task): boolean => task !== inHand && !isFinished(task.status);
  return {
    inHand,
    toDo: groups
      .map((group) => ({ ...group, tasks: group.tasks.filter(waits) }))
      .filter((group) => group.tasks.length > 0),
    finished: tasks
      .filter((task) => isFinished(task.status))
      .sort((a, b) => compareInstants(b.finishedAt ?? b.updatedAt, a.finishedAt ?? a.updatedAt)),
    score: scoreOf(groups[0]?.tasks ?? [], now),
  };
}
