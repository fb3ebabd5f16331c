import { tidy } from '../quantity';
import type { Equipment, Task, TaskEntry } from '../records';
import { isRadio } from '../taskLog';
import { formatQuantity } from '../words';

/** What one tap of the progress button adds, in the task's unit of measure, and what the button says. */
export interface TallyStep {
  qty: number;
  words: string;
}

/** Null where work does not come in equal pieces: metres, and tonnes without a capacity, are typed. */
export function tallyStep(
  { unit }: Pick<Task, 'unit'>,
  machine: Pick<Equipment, 'capacityT'> | undefined,
): TallyStep | null {
  const capacity = machine?.capacityT;
  if (capacity && (unit === 't' || unit === 'loads')) {
    return { qty: unit === 't' ? capacity : 1, words: `+ 1 load (${formatQuantity(capacity, 't')})` };
  }
  return unit === 't' || unit === 'm' ? null : { qty: 1, words: `+ ${formatQuantity(1, unit)}` };
}

export function ownTotal(task: Pick<Task, 'credits'>, operatorId: string): number {
  return task.credits.find((credit) => credit.operatorId === operatorId)?.qty ?? 0;
}

/** What other operators did on the task, before or after a handover. */
export function othersTotal(task: Pick<Task, 'credits'>, operatorId: string): number {
  return task.credits.reduce(
    (sum, credit) => (credit.operatorId === operatorId ? sum : tidy(sum + credit.qty)),
    0,
  );
}

function totalsOf(log: readonly TaskEntry[], operatorId: string): TaskEntry[] {
  return log.filter((entry) => entry.operatorId === operatorId && entry.qty !== null && !entry.keptAsNote);
}

/** The latest total recorded for the operator by radio. Until they complete, a lower one of their own does not count. */
export function radioTotal(log: readonly TaskEntry[], operatorId: string): number {
  return totalsOf(log, operatorId).filter(isRadio).pop()?.qty ?? 0;
}

/**
 * The total that Undo goes back to, or null. An Undo is logged as one more total, so the trail is read back
 * from the log: it survives a restart, and each further Undo goes one further back.
 */
export function undoTotal(
  log: readonly TaskEntry[],
  operatorId: string,
  step: TallyStep | null,
): number | null {
  const trail = [0];
  const latest = { own: 0, radio: 0 };
  for (const entry of totalsOf(log, operatorId)) {
    latest[isRadio(entry) ? 'radio' : 'own'] = entry.qty ?? 0;
    const total = Math.max(latest.own, latest.radio);
    const before = trail[trail.length - 1] ?? 0;
    const tapped = step !== null && total === tidy(before + step.qty);
    if (total === trail[trail.length - 2] && !tapped) trail.pop();
    else if (total !== before) trail.push(total);
  }
  const previous = trail[trail.length - 2];
  // The larger of the two totals counts, so going below the radio's would change nothing.
  return previous === undefined || previous < latest.radio ? null : previous;
}
