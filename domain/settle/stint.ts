import type { Span, TaskEntry, WorkStart } from '../records';
import { isRadio, isStart, isStep, type StepEntry } from '../taskLog';
import { compareInstants, earlier, later, type Instant } from '../time';

export interface Pause {
  entry: StepEntry;
  endAt: Instant | null;
}

/** One operator's time on one task. */
export interface Stint {
  spells: Span[];
  pauses: Pause[];
  starts: WorkStart[];
  /** Their last spell ended because they started another task. */
  interrupted: boolean;
}

interface Circumstances {
  /** The task is theirs now. */
  holdsIt: boolean;
  /** When it was completed or cancelled, or its shift's close stopped it. */
  endedAt: Instant | null;
  /** Their starts on every other task. */
  elsewhere: readonly WorkStart[];
}

function compareStarts(a: Omit<WorkStart, 'equipmentId'>, b: Omit<WorkStart, 'equipmentId'>): number {
  return compareInstants(a.at, b.at) || a.turn - b.turn;
}

/** The tablet knows better than the radio, and nothing follows the operator's Complete. */
function believed(entries: readonly TaskEntry[]): TaskEntry[] {
  const own = entries.map((entry) => isStep(entry) && !isRadio(entry));
  const ownStart = entries.findIndex((entry, i) => own[i] && isStart(entry));
  const ownLast = own.lastIndexOf(true);
  const complete = entries.findIndex((entry, i) => entry.action === 'complete' && (own[i] || i > ownLast));
  return entries.filter((entry, i) => {
    if (complete >= 0 && i > complete) return false;
    return own[i] || !isStep(entry) || ownStart < 0 || i < ownStart || i > ownLast;
  });
}

/** Walks one operator's timed steps, and the moves of the task to and from them, in log order. */
export function stintOf(
  operatorId: string,
  entries: readonly TaskEntry[],
  { holdsIt, endedAt, elsewhere }: Circumstances,
): Stint {
  const stint: Stint = { spells: [], pauses: [], starts: [], interrupted: false };
  const rivals = [...elsewhere].sort(compareStarts);
  let nextRival = 0;
  let spell: Span | undefined;
  let pause: Pause | undefined;

  function stop(at: Instant): void {
    if (spell) spell.to = earlier(at, rivals[nextRival]?.at);
    if (pause) pause.endAt = endedAt && pause.entry.at <= endedAt ? earlier(at, endedAt) : at;
    spell = pause = undefined;
  }

  function take(step: StepEntry): void {
    const rival = rivals[nextRival];
    if (isStart(step)) {
      stint.starts.push({ at: step.at, turn: step.turn, equipmentId: step.equipmentId });
      if (spell && !(rival && compareStarts(rival, step) < 0)) return;
      stop(step.at);
      while (compareStarts(rivals[nextRival] ?? step, step) < 0) nextRival++;
      stint.spells.push((spell = { from: step.at, to: null }));
    } else if (step.action === 'pause' && spell && !(rival && rival.at < step.at)) {
      stop(step.at);
      stint.pauses.push((pause = { entry: step, endAt: null }));
    } else if (step.action === 'complete') {
      stop(step.at);
    }
  }

  let lastStepAt: Instant | null = null;
  let lostAt: Instant | null = null;
  for (const entry of believed(entries)) {
    if (isStep(entry)) {
      take(entry);
      lastStepAt = entry.at;
    } else if (entry.changes?.operatorId?.from === operatorId) {
      lostAt = earlier(entry.at, endedAt);
    } else {
      if (lostAt) stop(later(lostAt, lastStepAt));
      lostAt = null;
    }
  }

  const leftAt = holdsIt ? endedAt : (lostAt ?? lastStepAt);
  const rival = rivals[nextRival];
  if (leftAt) {
    stop(later(leftAt, lastStepAt));
  } else if (spell && rival) {
    stop(rival.at);
    stint.interrupted = true;
  }
  return stint;
}
