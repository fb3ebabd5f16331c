import type { Draft } from '../Draft';
import { shiftCounts } from '../figures/shiftFigures';
import { derivedId } from '../ids';
import { addDays, instantAt, mineDate, minuteOfDay } from '../mineTime';
import type { Mine, Shift } from '../records';
import { heldFrom, shiftStateAt, unclosedShifts } from '../shifts';
import { DAY, earlier, plus, type Instant } from '../time';
import { utcOffsets } from './utcOffsets';

const DAYS_AHEAD = 14;

type Slot = Pick<Shift, 'date' | 'startAt' | 'endAt'>;

/** The pattern's shifts by start. They end by the wall clock, so a clock change alters their length. */
function slotsOf(mine: Mine, now: Instant): Map<Instant, Slot> {
  const slots: Slot[] = [];
  for (let day = -2; day <= DAYS_AHEAD + 1; day++) {
    const date = addDays(mineDate(mine, now), day);
    for (const start of mine.shiftStarts.map(minuteOfDay)) {
      const startAt = instantAt(mine, date, start);
      const endAt = instantAt(mine, date, start + Math.round(mine.shiftHours * 60));
      // An end inside the hour that the clocks skip would otherwise reach into the next shift.
      const previous = slots.at(-1);
      if (previous) previous.endAt = earlier(previous.endAt, startAt);
      slots.push({ date, startAt, endAt });
    }
  }
  const [from, to] = [heldFrom(now), plus(now, DAYS_AHEAD * DAY)];
  const due = slots.filter(({ startAt, endAt }) => endAt > startAt && endAt > from && startAt <= to);
  return new Map(due.map((slot) => [slot.startAt, slot]));
}

function isEmpty(draft: Draft, shift: Shift): boolean {
  if (shift.publishedAt || shift.crewId) return false;
  // A unit's down time may be all that a closed shift holds, and its availability is history by now.
  if (shift.state === 'closed' && shiftCounts(draft, shift, draft.now)) return false;
  return (['task', 'delay', 'attendance'] as const).every(
    (entity) => draft.where(entity, 'shiftId', shift.id).length === 0,
  );
}

/** What the old end closed is opened again, for the new end to close when it comes. */
function moveEnd(draft: Draft, shift: Shift, endAt: Instant): Shift {
  if (endAt === shift.endAt) return shift;
  for (const attendance of draft.where('attendance', 'shiftId', shift.id)) {
    if (attendance.autoClosed) draft.amend('attendance', attendance, { clockOut: null, autoClosed: false });
  }
  for (const delay of draft.where('delay', 'shiftId', shift.id)) {
    if (!delay.taskId && delay.endAt === shift.endAt) draft.amend('delay', delay, { endAt: null });
  }
  return draft.amend('shift', shift, { endAt });
}

/** Brings the shifts into line with the mine's pattern and zone. A shift with anything in it stays, as do those spoken for. */
export function layOutShifts(draft: Draft, spokenFor: readonly string[] = []): void {
  const [stored] = draft.all('mine');
  const [organization] = draft.all('organization');
  if (!stored || !organization) return;
  const mine = draft.amend('mine', stored, {
    utcOffsets: utcOffsets(stored.timeZone, organization.createdAt, draft.now),
  });
  const slots = slotsOf(mine, draft.now);
  const from = heldFrom(draft.now);
  const shifts = draft.all('shift');
  const spare = new Map(
    shifts
      .filter((shift) => shift.endAt > from && !spokenFor.includes(shift.id) && isEmpty(draft, shift))
      .map((shift) => [shift.startAt, shift]),
  );
  const used = shifts.filter((shift) => !spare.has(shift.startAt));
  const staying = used.map((shift) => {
    const slot = shift.state !== 'closed' && slots.get(shift.startAt);
    if (!slot) return shift;
    return moveEnd(
      draft,
      shift,
      used.reduce((at, next) => (next.startAt > shift.startAt ? earlier(at, next.startAt) : at), slot.endAt),
    );
  });
  // Unless the oldest shift at hand is the mine's first, one before it may have aged out. None is laid over that.
  const oldest = shifts.reduce((at, shift) => earlier(at, shift.startAt), from);
  const floor = oldest > heldFrom(organization.createdAt) && shifts.length > 0 ? oldest : '';

  for (const slot of slots.values()) {
    if (
      slot.startAt < floor ||
      staying.some((shift) => shift.startAt < slot.endAt && slot.startAt < shift.endAt)
    )
      continue;
    const kept = spare.get(slot.startAt);
    spare.delete(slot.startAt);
    const id = kept?.id ?? derivedId('shift', mine.id, slot.startAt);
    const blank = { id, mineId: mine.id, ...slot, state: 'draft', crewId: null, publishedAt: null } as const;
    const shift = { ...blank, state: shiftStateAt(blank, draft.now) };
    if (kept) draft.amend('shift', kept, shift);
    else draft.add('shift', shift);
  }
  for (const { id } of spare.values()) draft.remove('shift', id);
}

/** True when the clock has jumped past the regular laying out, as after a long power cut. */
export function isShortOfShifts(draft: Draft): boolean {
  const horizon = plus(draft.now, (DAYS_AHEAD - 2) * DAY);
  return !unclosedShifts(draft).some((shift) => shift.endAt > horizon);
}
