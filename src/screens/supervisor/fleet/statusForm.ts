import * as v from 'valibot';
import { noteField } from '../../../../domain/fields';
import type { ChangeRequest } from '../../../../domain/payloads';
import type { Equipment, Mine, Shift } from '../../../../domain/records';
import type { Instant } from '../../../../domain/time';
import { isOutOfService, type EquipmentStatus } from '../../../../domain/vocabulary';
import { NOW, readWhen, TIME_HINT, type When } from '../../../components/form/when';

export interface StatusValues {
  status: EquipmentStatus;
  reason: string | null;
  details: string;
  from: When;
  /** The outage is already over, as of `to`. */
  over: boolean;
  to: When;
}

type Problems = Partial<Record<keyof StatusValues, { message: string }>>;

const OTHER = 'Other';

export const REASONS: Record<EquipmentStatus, readonly string[]> = {
  available: ['Repaired', 'Service finished', 'No fault found', 'Parked', OTHER],
  in_use: ['Work outside the plan', 'Tramming', 'Training', OTHER],
  down: [
    'Breakdown',
    'Hydraulics',
    'Engine',
    'Electrical',
    'Tyres',
    'Brakes',
    'Damage',
    'Waiting for parts',
    OTHER,
  ],
  maintenance: ['Planned service', 'Repair', 'Inspection', 'Waiting for parts', OTHER],
};

/** The likeliest change: a working unit has gone down, or a stopped one is back. For a past shift, a spell on its date. */
export function firstValues(
  unit: Equipment,
  shift: Shift | undefined,
  mine: Mine,
  now: Instant,
): StatusValues {
  const blank = { reason: null, details: '' };
  if (!shift || shift.endAt > now) {
    return {
      ...blank,
      status: isOutOfService(unit.status) ? 'available' : 'down',
      from: NOW,
      over: false,
      to: NOW,
    };
  }
  const thatDay: When = { kind: 'typed', time: '', date: shift.date };
  return { ...blank, status: 'down', from: thatDay, over: true, to: thatDay };
}

export function hasEnd({ status, over }: StatusValues): boolean {
  return over && status !== 'available';
}

function reasonOf({ reason, details }: StatusValues): string {
  return [reason !== OTHER && reason, details.trim()].filter(Boolean).join(': ');
}

function problemWith(at: Instant | null, now: Instant): string | undefined {
  if (!at) return TIME_HINT;
  return at > now ? 'That time has not come yet' : undefined;
}

export function problemsOf(values: StatusValues, mine: Mine, now: Instant): Problems {
  const from = readWhen(values.from, mine, now);
  const to = readWhen(values.to, mine, now);
  const unexplained = isOutOfService(values.status) && !reasonOf(values);
  const backwards = from && to && to <= from && 'The end must be after the start, and no later than now';
  const messages = {
    reason: unexplained && !values.reason && 'Choose a reason',
    details:
      unexplained && values.reason
        ? 'Say what the reason is'
        : v.safeParse(noteField, reasonOf(values)).issues?.[0].message,
    from: problemWith(from, now),
    to: hasEnd(values) && (problemWith(to, now) ?? backwards),
  };
  return Object.fromEntries(
    Object.entries(messages).flatMap(([field, message]) => (message ? [[field, { message }]] : [])),
  );
}

/** One event, or two for a spell that is over. */
export function statusChanges(
  equipmentId: string,
  values: StatusValues,
  mine: Mine,
  now: Instant,
): ChangeRequest[] {
  const event = (status: EquipmentStatus, reason: string, when: When): ChangeRequest => ({
    entity: 'equipmentEvent',
    op: 'create',
    payload: { equipmentId, status, reason, at: when.kind === 'now' ? undefined : readWhen(when, mine, now) },
  });
  const start = event(values.status, reasonOf(values), values.from);
  return hasEnd(values) ? [start, event('available', '', values.to)] : [start];
}
