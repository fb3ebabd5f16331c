import type { Settlement, Shift, Span, Task, TaskEntry, WorkStart } from '../records';
import { closesAt } from '../shifts';
import { isStart, isStep, type StepEntry } from '../taskLog';
import { compareInstants, earlier, later, MINUTE, type Instant } from '../time';
import { holdsOf } from './holds';
import { stintOf, type Pause, type Stint } from './stint';
import { totalsOf } from './totals';

/** The minutes that finished spells cover before `until`, counting an overlap once. */
function minutesCovered(spells: readonly Span[], until: Instant | null): number {
  let ms = 0;
  let reached: Instant | null = null;
  for (const spell of [...spells].sort((a, b) => compareInstants(a.from, b.from))) {
    const from = later(spell.from, reached);
    const to = earlier(spell.to ?? spell.from, until);
    if (to <= from) continue;
    ms += Date.parse(to) - Date.parse(from);
    reached = to;
  }
  return ms / MINUTE;
}

/** The steps that say when work was done, and what ended the task and when. */
function courseOf(
  log: readonly TaskEntry[],
  shift: Shift,
): { timed: StepEntry[]; finish: TaskEntry | undefined; endedAt: Instant | null } {
  const closedAt = shift.state === 'closed' ? closesAt(shift) : null;
  const inTime = (entry: TaskEntry): boolean => !closedAt || entry.at < closedAt;
  const cancel = log.find((entry) => entry.action === 'cancel');
  // A total that a correction overruled still says when the work was done.
  const timed = log
    .filter(isStep)
    .filter((step) => inTime(step) && !step.totalOnly && !(cancel && step.taskVersion > cancel.taskVersion));
  const finish =
    cancel ?? log.find((entry) => entry.action === 'complete' && (inTime(entry) || !entry.keptAsNote));
  const endedAt = finish && inTime(finish) ? finish.at : closedAt && later(shift.endAt, timed.at(-1)?.at);
  return { timed, finish, endedAt };
}

/** Whether the task was the operator's at that step, or became theirs afterwards. */
function heldBy(task: Task, log: readonly TaskEntry[], step: StepEntry): boolean {
  if (task.operatorId === step.operatorId) return true;
  return log.slice(log.indexOf(step)).some((entry) => entry.changes?.operatorId?.from === step.operatorId);
}

function whyPaused(shift: Shift, holder: Stint | undefined): Settlement['pausedBy'] {
  if (shift.state === 'closed') return 'shift_end';
  if (holder?.pauses.at(-1)?.endAt === null) return 'delay';
  return holder?.interrupted ? 'other_task' : 'handover';
}

/** Works a task's state out from its whole log, so the order in which entries arrived does not matter. */
export function settleTask(
  task: Task,
  log: readonly TaskEntry[],
  shift: Shift,
  startsElsewhere: (operatorId: string) => WorkStart[],
): { settlement: Settlement; pauses: Pause[] } {
  const { timed, finish, endedAt } = courseOf(log, shift);
  const { byOperator, ...totals } = totalsOf(task, log);
  const isTimed = new Set<TaskEntry>(timed);

  const stints = Array.from(
    new Set([...timed.map((step) => step.operatorId), ...byOperator.keys()]),
    (operatorId) => {
      const theirs = log.filter((entry) => {
        const move = entry.changes?.operatorId;
        return move
          ? move.from === operatorId || move.to === operatorId
          : entry.operatorId === operatorId && isTimed.has(entry);
      });
      const holdsIt = task.operatorId === operatorId;
      return {
        operatorId,
        ...stintOf(operatorId, theirs, { holdsIt, endedAt, elsewhere: startsElsewhere(operatorId) }),
      };
    },
  );

  const holder = stints.find((stint) => stint.operatorId === task.operatorId);
  const spells = stints.flatMap((stint) => stint.spells);
  const runningSince = spells.find((spell) => !spell.to)?.from ?? null;
  const stoppedAt = spells.reduce<Instant | null>((last, { to }) => (to ? later(to, last) : last), null);
  const starts = timed.filter(isStart);
  const finishedAt = finish ? endedAt : null;
  const doneAt = finish?.action === 'complete' ? endedAt : null;
  const startedAt = starts[0] ? earlier(starts[0].at, doneAt) : doneAt;
  // A start by someone who had already lost the task leaves its new operator's status alone.
  const begun = starts.some((start) => endedAt || heldBy(task, log, start));

  let status: Settlement['status'] = runningSince ? 'in_progress' : begun ? 'paused' : 'planned';
  if (finish) status = doneAt ? 'done' : 'cancelled';
  const releasedAt = endedAt ?? (begun ? null : stoppedAt);

  return {
    pauses: stints.flatMap((stint) => stint.pauses),
    settlement: {
      status,
      ...totals,
      startedAt,
      finishedAt,
      runningSince,
      stoppedAt,
      activeMinutes: minutesCovered(spells, runningSince),
      pausedBy: status === 'paused' ? whyPaused(shift, holder) : null,
      holds: startedAt ? holdsOf(task, log, { from: startedAt, to: releasedAt }, spells) : [],
      credits: stints.map((stint) => ({
        operatorId: stint.operatorId,
        qty: byOperator.get(stint.operatorId)?.total ?? 0,
        minutes: minutesCovered(stint.spells, null),
        starts: stint.starts,
      })),
    },
  };
}
