import type { Draft } from '../Draft';
import type { Equipment, EquipmentEvent } from '../records';
import { closesAt, heldFrom, shiftAt } from '../shifts';
import { earlier, earliest, type Instant } from '../time';
import { holdsOn, inEventOrder, unitTimeline, type StatusEvent } from '../unitTimeline';
import { isOutOfService } from '../vocabulary';

type Lapse = Pick<EquipmentEvent, 'lapsedAt' | 'restartedBy'>;

const STANDS: Lapse = { lapsedAt: null, restartedBy: null };

/** Reported down time ends when another operator starts work with the unit. */
function restartOf(draft: Draft, report: EquipmentEvent, until: Instant | undefined): Lapse {
  // The task that restarted it may have aged out since, and then the event alone remembers.
  const remembered = report.lapsedAt && report.lapsedAt < closesAt({ endAt: heldFrom(draft.now) });
  let { lapsedAt, restartedBy } = remembered ? report : STANDS;
  for (const task of draft.where('task', 'workedWith', report.equipmentId)) {
    for (const { operatorId, starts } of task.credits) {
      const start = starts.find(
        ({ at, equipmentId }) => at > report.at && equipmentId === report.equipmentId,
      );
      if (!start || operatorId === report.reportedBy || (lapsedAt && lapsedAt <= start.at)) continue;
      lapsedAt = start.at;
      restartedBy = operatorId;
    }
  }
  return lapsedAt && until && lapsedAt >= until ? STANDS : { lapsedAt, restartedBy };
}

/** "In use" from Fleet ends when a task on the unit finishes, or with the shift. */
function endOfUse(draft: Draft, event: EquipmentEvent): Lapse {
  const finishes = draft
    .where('task', 'equipmentId', event.equipmentId)
    .map((task) => task.startedAt && task.finishedAt);
  const ends = [event.lapsedAt, shiftAt(draft, event.at)?.endAt, ...finishes];
  return {
    lapsedAt: earliest(ends.filter((at) => at && at >= event.at && at <= draft.now)),
    restartedBy: null,
  };
}

function settleEvents(draft: Draft, unitId: string): EquipmentEvent[] {
  let stoodDown = false;
  return inEventOrder(draft.where('equipmentEvent', 'equipmentId', unitId)).map((event, i, events) => {
    // A supervisor's own outage is never undone by a report and a restart.
    if (!event.reportedBy) stoodDown = isOutOfService(event.status);
    let lapse = STANDS;
    if (event.status === 'in_use') lapse = endOfUse(draft, event);
    else if (event.reportedBy && !stoodDown) lapse = restartOf(draft, event, events[i + 1]?.at);
    return draft.amend('equipmentEvent', event, lapse);
  });
}

function endReports(draft: Draft, unitId: string, events: readonly EquipmentEvent[]): void {
  const returns = events.filter(
    (event, i) => !isOutOfService(event.status) && isOutOfService(events[i - 1]?.status ?? 'available'),
  );
  if (returns.length === 0) return;
  for (const delay of draft.where('delay', 'equipmentId', unitId)) {
    const back = !delay.taskId && returns.find(({ at }) => at > delay.startAt);
    if (back) draft.amend('delay', delay, { endAt: earlier(back.at, delay.endAt) });
  }
}

export function settleUnit(draft: Draft, unit: Equipment): void {
  const events = settleEvents(draft, unit.id);
  endReports(draft, unit.id, events);

  const known: StatusEvent[] = [...events];
  // An operator's device holds no events, only what the latest one did to the unit.
  if (unit.statusEventId && !draft.get('equipmentEvent', unit.statusEventId)) {
    const { statusEventId: id, status, statusReason: reason, statusSince: at } = unit;
    known.push({ id, status, reason, at, turn: -1, lapsedAt: null });
  }
  const spells = unitTimeline(known, holdsOn(draft, unit.id));
  const { status = 'available', event } = spells.at(-1) ?? {};
  const since = spells.filter((spell, i) => spell.status !== spells[i - 1]?.status).at(-1)?.from;
  draft.amend('equipment', unit, {
    status,
    statusReason: event?.reason ?? null,
    statusEventId: event?.id ?? null,
    statusSince: since,
    inFleetFrom: earlier(unit.inFleetFrom, spells[0]?.from),
  });
}
