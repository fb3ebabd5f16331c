import type { EquipmentEvent, Span } from './records';
import type { Records } from './RecordStore';
import { compareInstants, type Instant } from './time';
import { isOutOfService, type EquipmentStatus } from './vocabulary';

export type StatusEvent = Pick<EquipmentEvent, 'id' | 'status' | 'reason' | 'at' | 'turn' | 'lapsedAt'>;

/** A status that holds from `from` until the next spell. */
export interface StatusSpell {
  from: Instant;
  status: EquipmentStatus;
  /** The event that gives it; null when it comes from tasks or from nothing. */
  event: StatusEvent | null;
}

export function inEventOrder<T extends StatusEvent>(events: readonly T[]): T[] {
  return [...events].sort((a, b) => compareInstants(a.at, b.at) || a.turn - b.turn);
}

export function holdsOn(records: Records, unitId: string): Span[] {
  const holds: Span[] = [];
  for (const task of records.where('task', 'workedWith', unitId)) {
    for (const hold of task.holds) if (hold.equipmentId === unitId) holds.push(hold);
  }
  return holds;
}

/** A unit's status through time, from its events and the tasks that held it. Before the first spell it is available. */
export function unitTimeline(events: readonly StatusEvent[], holds: readonly Span[]): StatusSpell[] {
  const moments: { at: Instant; held: number; event?: StatusEvent }[] = [];
  for (const event of inEventOrder(events)) {
    moments.push({ at: event.at, held: 0, event });
    if (event.lapsedAt) moments.push({ at: event.lapsedAt, held: 0 });
  }
  for (const { from, to } of holds) {
    moments.push({ at: from, held: 1 });
    if (to) moments.push({ at: to, held: -1 });
  }
  moments.sort((a, b) => compareInstants(a.at, b.at));

  const spells: StatusSpell[] = [];
  let held = 0;
  let latest: StatusEvent | undefined;
  for (const [i, moment] of moments.entries()) {
    held += moment.held;
    latest = moment.event ?? latest;
    if (moments[i + 1]?.at === moment.at) continue;
    const inForce = latest && !(latest.lapsedAt && latest.lapsedAt <= moment.at) ? latest : null;
    const said = inForce?.status ?? 'available';
    const status = held > 0 && !isOutOfService(said) ? 'in_use' : said;
    const event = status === said ? inForce : null;
    const last = spells[spells.length - 1];
    if (last?.status !== status || last.event !== event) spells.push({ from: moment.at, status, event });
  }
  return spells;
}
