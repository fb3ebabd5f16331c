import { advanceCountedBy } from '../advance';
import type { Draft } from '../Draft';
import type { Shift } from '../records';
import { resettle } from '../settle/resettle';
import { shiftAt, shiftStateAt, unclosedShifts } from '../shifts';
import { compareInstants } from '../time';
import { isFinished } from '../vocabulary';
import { closeOpenAttendance } from './attendance';
import { endOpenReports } from './reports';

function close(draft: Draft, shift: Shift): void {
  const tasks = draft.where('task', 'shiftId', shift.id);
  for (const task of tasks) {
    if (task.startedAt && !isFinished(task.status)) draft.unsettled.tasks.add(task.id);
  }
  for (const placeId of new Set(tasks.map((task) => task.placeId))) {
    const place = draft.get('place', placeId);
    const here = draft.where('task', 'placeId', placeId).filter((task) => task.shiftId === shift.id);
    if (place) draft.amend('place', place, { advanceCountedBy: advanceCountedBy(here, place) });
    draft.unsettled.places.add(placeId);
  }
}

/** Does whatever has fallen due by the clock alone, however long ago that was. */
export function passTime(draft: Draft): void {
  const begun = unclosedShifts(draft).filter((shift) => shift.startAt <= draft.now);
  for (const before of begun.sort((a, b) => compareInstants(a.startAt, b.startAt))) {
    const shift = draft.amend('shift', before, { state: shiftStateAt(before, draft.now) });
    closeOpenAttendance(draft, shift);
    endOpenReports(draft, shift);
    if (shift.state === 'closed') close(draft, shift);
  }
  for (const unit of draft.where('equipment', 'statusSetTo', 'in_use')) {
    const event = draft.get('equipmentEvent', unit.statusEventId);
    const lapsesAt = event && shiftAt(draft, event.at)?.endAt;
    if (lapsesAt && lapsesAt <= draft.now) draft.unsettled.units.add(unit.id);
  }
  resettle(draft);
}
