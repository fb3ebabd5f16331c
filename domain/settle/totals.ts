import { tidy } from '../quantity';
import type { Settlement, Task, TaskEntry } from '../records';
import { isRadio, isStep } from '../taskLog';

/** Part of a total, with the entry that added it and so says what carried it. */
interface Lot {
  qty: number;
  entry: TaskEntry;
}

interface Tally {
  own: number;
  radio: number;
  final: number | null;
  total: number;
  lots: Lot[];
}

/** An undo takes back the newest loads first. Returns the lot that a rise adds. */
function restack(lots: Lot[], by: number, entry: TaskEntry): Lot | undefined {
  if (by > 0) return lots[lots.push({ qty: by, entry }) - 1];
  for (let excess = -by, top = lots.at(-1); top && excess > 0; top = lots.at(-1)) {
    const taken = Math.min(top.qty, excess);
    top.qty -= taken;
    excess -= taken;
    if (top.qty === 0) lots.pop();
  }
  return undefined;
}

function haulOf(task: Task, lots: readonly Lot[]): Settlement['haul'] {
  if (task.activity !== 'muck' || (task.unit !== 't' && task.unit !== 'loads')) return null;
  const haul = { truckT: 0, otherT: 0, bareLoads: 0 };
  for (const { qty, entry } of lots) {
    const each = task.unit === 't' ? 1 : entry.capacityT;
    if (each === null) haul.bareLoads += qty;
    else haul[entry.equipmentKind === 'truck' ? 'truckT' : 'otherT'] += qty * each;
  }
  return { truckT: tidy(haul.truckT), otherT: tidy(haul.otherT), bareLoads: tidy(haul.bareLoads) };
}

interface Totals extends Pick<Settlement, 'actualQty' | 'haul' | 'correctedAt'> {
  byOperator: ReadonlyMap<string, { total: number }>;
}

/** Every quantity is a running total, so a repeat, an undo or a confirmed radio call cannot count twice. */
export function totalsOf(task: Task, log: readonly TaskEntry[]): Totals {
  const byOperator = new Map<string, Tally>();
  const lots: Lot[] = [];
  let correction: TaskEntry | undefined;
  for (const entry of log) {
    if (entry.action === 'correct') correction = entry;
    if (!isStep(entry) || entry.qty === null || entry.keptAsNote) continue;
    const tally = byOperator.get(entry.operatorId) ?? { own: 0, radio: 0, final: null, total: 0, lots: [] };
    byOperator.set(entry.operatorId, tally);
    tally[isRadio(entry) ? 'radio' : entry.action === 'complete' ? 'final' : 'own'] = entry.qty;
    const total = tally.final ?? Math.max(tally.own, tally.radio);
    const added = restack(tally.lots, total - tally.total, entry);
    if (added) lots.push(added);
    tally.total = total;
  }
  if (byOperator.size === 0 && !correction)
    return { byOperator, actualQty: null, haul: null, correctedAt: null };

  const reported = tidy(Array.from(byOperator.values()).reduce((sum, { total }) => sum + total, 0));
  const actualQty = correction?.qty ?? reported;
  if (correction) restack(lots, actualQty - reported, correction);
  return { byOperator, actualQty, haul: haulOf(task, lots), correctedAt: correction?.at ?? null };
}
