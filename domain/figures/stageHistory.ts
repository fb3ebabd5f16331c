import type { Task } from '../records';
import { compareInstants, later, minutesBetween, type Instant } from '../time';
import type { Activity } from '../vocabulary';

/** An unbroken stretch of one activity at a place in one shift. A loader and its trucks make one. */
export interface StageSpell {
  activity: Activity;
  shiftId: string;
  tasks: Task[];
  from: Instant;
  /** Null while it is under way. */
  to: Instant | null;
  /** From start to end, or to now, pauses included. */
  minutes: number;
  /** How long the place stood since the work before; null when none is known. */
  waitMinutes: number | null;
}

type StartedTask = Task & { startedAt: Instant };

function endOfWork(task: StartedTask): Instant | null {
  if (task.status === 'done') return later(task.startedAt, task.finishedAt);
  const underWay =
    task.status === 'in_progress' || (task.status === 'paused' && task.pausedBy !== 'shift_end');
  return underWay ? null : later(task.startedAt, task.stoppedAt);
}

/** The stages that these tasks of one place took it through, oldest first. */
export function stageHistory(tasks: readonly Task[], now: Instant): StageSpell[] {
  const started = tasks
    .filter((task): task is StartedTask => task.startedAt !== null)
    .sort((a, b) => compareInstants(a.startedAt, b.startedAt) || (a.id < b.id ? -1 : 1));
  const spells: StageSpell[] = [];
  const latest = new Map<string, StageSpell>();
  let busyUntil: Instant | null = null;

  for (const task of started) {
    const { activity, shiftId, startedAt: from } = task;
    const to = endOfWork(task);
    let spell = latest.get(shiftId + activity);
    if (!spell || (spell.to && spell.to <= from)) {
      const waitMinutes = busyUntil ? minutesBetween(busyUntil, from) : null;
      spell = { activity, shiftId, tasks: [], from, to, minutes: 0, waitMinutes };
      latest.set(shiftId + activity, spell);
      spells.push(spell);
    }
    spell.tasks.push(task);
    spell.to = spell.to && to && later(spell.to, to);
    spell.minutes = minutesBetween(spell.from, spell.to ?? now);
    busyUntil = later(to ?? now, busyUntil);
  }
  return spells;
}
