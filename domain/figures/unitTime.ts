import type { Equipment, Shift } from '../records';
import type { Records } from '../RecordStore';
import { earlier, later, MINUTE, minutesBetween, type Instant } from '../time';
import { holdsOn, unitTimeline } from '../unitTimeline';
import { isOutOfService } from '../vocabulary';
import { inIdOrder } from './inIdOrder';

type ShiftSpan = Pick<Shift, 'startAt' | 'endAt'>;

/** One unit's minutes in one shift, or the sum over many of either. */
export interface UnitTime {
  shiftMinutes: number;
  /** The part of `shiftMinutes` that has passed. */
  elapsedMinutes: number;
  /** Down or in maintenance. */
  downMinutes: number;
  inUseMinutes: number;
}

/** Null when there is nothing to divide by. */
export function percent(part: number, whole: number): number | null {
  return whole > 0 ? (part * 100) / whole : null;
}

export function availabilityPct(time: UnitTime): number | null {
  return percent(time.shiftMinutes - time.downMinutes, time.shiftMinutes);
}

export function utilisationPct(time: UnitTime): number | null {
  return percent(time.inUseMinutes, time.elapsedMinutes - time.downMinutes);
}

export function sumUnitTimes(times: readonly UnitTime[]): UnitTime {
  const sum = { shiftMinutes: 0, elapsedMinutes: 0, downMinutes: 0, inUseMinutes: 0 };
  for (const time of times) {
    sum.shiftMinutes += time.shiftMinutes;
    sum.elapsedMinutes += time.elapsedMinutes;
    sum.downMinutes += time.downMinutes;
    sum.inUseMinutes += time.inUseMinutes;
  }
  return sum;
}

/** The shifts in which a unit was added, archived or restored all count whole. */
function isInFleet(unit: Equipment, { startAt, endAt }: ShiftSpan): boolean {
  const away = unit.archivedSpans.some(({ from, to }) => from < startAt && (!to || to >= endAt));
  return unit.inFleetFrom < endAt && !away;
}

/** A unit's minutes in a shift up to now, or null if it was not in the fleet then. */
function unitTime(records: Records, unit: Equipment, shift: ShiftSpan, now: Instant): UnitTime | null {
  if (!isInFleet(unit, shift)) return null;
  const until = earlier(shift.endAt, now);
  const spells = unitTimeline(
    records.where('equipmentEvent', 'equipmentId', unit.id).filter((event) => event.at < until),
    holdsOn(records, unit.id).filter(({ from, to }) => from < until && (!to || to > shift.startAt)),
  );
  // Whole milliseconds add exactly, so a unit that was down throughout has no available time left over.
  let downMs = 0;
  let inUseMs = 0;
  for (const [i, { from, status }] of spells.entries()) {
    const to = earlier(until, spells[i + 1]?.from);
    const ms = Math.max(0, Date.parse(to) - Date.parse(later(from, shift.startAt)));
    if (isOutOfService(status)) downMs += ms;
    if (status === 'in_use') inUseMs += ms;
  }
  return {
    shiftMinutes: minutesBetween(shift.startAt, shift.endAt),
    elapsedMinutes: minutesBetween(shift.startAt, until),
    downMinutes: downMs / MINUTE,
    inUseMinutes: inUseMs / MINUTE,
  };
}

/** The minutes of every unit that was in the fleet in a shift, by unit id. */
export function unitTimes(records: Records, shift: ShiftSpan, now: Instant): Record<string, UnitTime> {
  const times: Record<string, UnitTime> = {};
  for (const unit of inIdOrder(records.all('equipment'))) {
    const time = unitTime(records, unit, shift, now);
    if (time) times[unit.id] = time;
  }
  return times;
}
