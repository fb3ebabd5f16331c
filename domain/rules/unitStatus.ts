import { derivedId } from '../ids';
import { equipmentEventCreate } from '../payloads';
import type { EquipmentEvent } from '../records';
import type { Instant } from '../time';
import type { DelayCategory } from '../vocabulary';
import type { Verdict } from '../wire';
import { label } from '../words';
import { APPLIED, existing, payloadOf, requireSupervisor, unusedId, type Tap } from './tap';
import { happenedAt, openShiftAt } from './tapTime';

function addEvent(
  { draft, author }: Tap,
  event: Pick<EquipmentEvent, 'id' | 'equipmentId' | 'status' | 'reason' | 'at' | 'reportedBy'>,
): void {
  const turn = draft.where('equipmentEvent', 'equipmentIdAt', event.equipmentId + event.at).length;
  draft.add('equipmentEvent', { ...event, turn, recordedBy: author.id, lapsedAt: null, restartedBy: null });
  draft.unsettled.units.add(event.equipmentId);
}

export function setUnitStatus(tap: Tap): Verdict {
  requireSupervisor(tap);
  const { equipmentId, status, reason, at: when } = payloadOf(tap, equipmentEventCreate);
  existing(tap, 'equipment', equipmentId);
  const id = unusedId(tap, 'equipmentEvent');
  const at = happenedAt(tap, when);
  openShiftAt(tap, at);
  addEvent(tap, { id, equipmentId, status, reason: reason || null, at, reportedBy: null });
  return APPLIED;
}

interface Fault {
  category: DelayCategory;
  note?: string | null;
  unitDown?: boolean | null;
}

/** Sets the unit down when a pause or report says that it cannot run. */
export function reportFault(
  tap: Tap,
  fault: Fault,
  equipmentId: string | null,
  reportedBy: string,
  at: Instant,
): void {
  if (!fault.unitDown || !equipmentId) return;
  const reason = fault.note || label(fault.category);
  addEvent(tap, { id: derivedId('down', tap.item.id), equipmentId, status: 'down', reason, at, reportedBy });
}
