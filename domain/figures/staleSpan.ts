import type { Entity, RecordTypes, Shift, Span } from '../records';
import type { Records } from '../RecordStore';
import { sameValue } from '../sameValue';
import { shiftAt } from '../shifts';
import { earlier, earliest, later, plus } from '../time';
import { LOOK_BACK } from './stageTimes';

/** Given a record as it was and as it is; a new or deleted one has a single version. */
type Reach<R> = (versions: [R, ...R[]], records: Records) => Span | null;

function shiftOf(records: Records, { shiftId }: { shiftId: string }): Shift {
  const shift = records.get('shift', shiftId);
  if (!shift) throw new Error(`Shift ${shiftId} must be at hand to tell which figures a change affects`);
  return shift;
}

const ownShift: Reach<{ shiftId: string }> = ([record], records) => {
  const { startAt, endAt } = shiftOf(records, record);
  return { from: startAt, to: endAt };
};

const REACH: { [E in Entity]?: Reach<RecordTypes[E]> } = {
  shift: ([shift]) => ({ from: shift.startAt, to: plus(shift.endAt, LOOK_BACK) }),
  delay: ownShift,
  attendance: ownShift,
  task: (versions, records) => {
    const { startAt, endAt } = shiftOf(records, versions[0]);
    const holds = versions.flatMap((task) => task.holds);
    return {
      from: holds.reduce((at, hold) => earlier(at, hold.from), startAt),
      to: holds.reduce((at, hold) => later(at, hold.to), plus(endAt, LOOK_BACK)),
    };
  },
  equipmentEvent: ([event, other], records) => {
    const [from, last] = [earlier(event.at, other?.at), later(event.at, other?.at)];
    // A status holds until the unit's next one. That is worth finding only if closed shifts may follow.
    if (shiftAt(records, last)?.state !== 'closed') return { from, to: null };
    const times = records.where('equipmentEvent', 'equipmentId', event.equipmentId).map(({ at }) => at);
    return { from, to: earliest(times.filter((at) => at > last)) };
  },
  equipment: ([unit, other]) => {
    if (unit.inFleetFrom !== other?.inFleetFrom) {
      return { from: earlier(unit.inFleetFrom, other?.inFleetFrom), to: null };
    }
    const changed = other.archivedSpans.filter((span, i) => !sameValue(span, unit.archivedSpans[i]));
    const from = earliest(changed.map((span) => span.from));
    return from ? { from, to: null } : null;
  },
};

/** The time in which writing a record may change figures: those of every shift that overlaps it are stale. */
export function staleSpan<E extends Entity>(
  records: Records,
  entity: E,
  before: RecordTypes[E] | undefined,
  after: RecordTypes[E] | undefined,
): Span | null {
  const first = before ?? after;
  const reach: Reach<RecordTypes[E]> | undefined = REACH[entity];
  return first && reach ? reach(before && after ? [before, after] : [first], records) : null;
}
