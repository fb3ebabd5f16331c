import type { Draft } from '../Draft';
import { delayCreate, delayUpdate } from '../payloads';
import type { Shift } from '../records';
import { earlier, later } from '../time';
import type { Verdict } from '../wire';
import { APPLIED, existing, payloadOf, refuse, requireSupervisor, unusedId, type Tap } from './tap';
import { happenedAt, openShiftAt, requireOpen } from './tapTime';
import { reportFault } from './unitStatus';

/** A report that nobody ended stops with its shift. */
export function endOpenReports(draft: Draft, shift: Shift): void {
  if (shift.endAt > draft.now) return;
  for (const delay of draft.where('delay', 'openReportIn', shift.id)) {
    draft.amend('delay', delay, { endAt: later(shift.endAt, delay.startAt) });
  }
}

export function makeReport(tap: Tap): Verdict {
  const { draft, author } = tap;
  const report = payloadOf(tap, delayCreate);
  const id = unusedId(tap, 'delay');
  const startAt = happenedAt(tap, report.at);
  const shift = openShiftAt(tap, startAt);
  // A place or unit may have been deleted while the reporter had no signal.
  const equipmentId = draft.get('equipment', report.equipmentId)?.id ?? null;
  draft.add('delay', {
    id,
    shiftId: shift.id,
    taskId: null,
    entryId: null,
    equipmentId,
    placeId: draft.get('place', report.placeId)?.id ?? null,
    category: report.category,
    note: report.note ?? '',
    startAt,
    endAt: null,
    reportedBy: author.id,
  });
  reportFault(tap, report, equipmentId, author.id, startAt);
  // The unit may have been brought back before this report arrived.
  if (equipmentId && draft.where('equipmentEvent', 'equipmentId', equipmentId).length > 0)
    draft.unsettled.units.add(equipmentId);
  endOpenReports(draft, shift);
  return APPLIED;
}

export function endReport(tap: Tap): Verdict {
  const delay = existing(tap, 'delay', tap.item.recordId);
  if (delay.reportedBy !== tap.author.id) requireSupervisor(tap);
  const at = happenedAt(tap, payloadOf(tap, delayUpdate).at);
  if (delay.taskId) refuse('invalid', 'A pause ends when its task is resumed');
  const endAt = earlier(later(at, delay.startAt), delay.endAt);
  if (endAt !== delay.endAt) requireOpen(tap, existing(tap, 'shift', delay.shiftId));
  tap.draft.amend('delay', delay, { endAt });
  return APPLIED;
}
