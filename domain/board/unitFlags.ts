import { groupBy } from '../groupBy';
import type { DelayEvent } from '../records';
import type { Records } from '../RecordStore';
import { outageOf } from '../rules/assignment';
import { inShiftOrder } from '../shifts';
import { personName, placeName, unitCode } from '../taskWords';
import { inEventOrder } from '../unitTimeline';
import { isOutOfService } from '../vocabulary';
import { counted, label } from '../words';
import { flag, type Flag, type Watch } from './flag';

export function unitsDown({ records, remaining }: Watch): Flag[] {
  return Array.from(groupBy(remaining, (task) => task.equipmentId)).flatMap(([unitId, tasks]) => {
    const unit = records.get('equipment', unitId);
    if (!unit || !isOutOfService(unit.status)) return [];
    return flag('unit_down', unitId, {
      text: `${outageOf(records, unitId)}, ${counted(tasks.length, 'task')} waiting on it`,
      detail: unit.statusReason,
      since: unit.statusSince,
      placeId: (tasks.find((task) => task.startedAt) ?? tasks[0]).placeId,
      remedy: {
        label: 'Reassign',
        action: 'reassign',
        holder: 'equipmentId',
        taskIds: tasks.map(({ id }) => id),
      },
    });
  });
}

/** Stands until someone sets the unit's status, either way. */
export function unitsRestarted({ records, scope }: Watch): Flag[] {
  if (scope.when !== 'current') return [];
  return records.all('equipmentEvent').flatMap((event) => {
    if (!event.restartedBy || records.get('equipment', event.equipmentId)?.archived) return [];
    if (inEventOrder(records.where('equipmentEvent', 'equipmentId', event.equipmentId)).pop() !== event)
      return [];
    return flag('unit_restarted', event.id, {
      text: `${personName(records, event.restartedBy)} started ${unitCode(records, event.equipmentId)} although it was reported down`,
      detail: `Reported by ${personName(records, event.reportedBy)}${event.reason ? `: ${event.reason}` : ''}`,
      since: event.lapsedAt,
      remedy: { label: 'Check unit', action: 'checkUnit', eventId: event.id },
    });
  });
}

function reportLine(records: Records, delay: DelayEvent): Pick<Flag, 'text' | 'detail' | 'placeId'> {
  const unit = delay.equipmentId ? ` on ${unitCode(records, delay.equipmentId)}` : '';
  const where = delay.placeId ? ` at ${placeName(records, delay.placeId)}` : '';
  return {
    text: `${delay.category === 'other' ? 'Delay' : label(delay.category)} reported${unit}${where}`,
    detail: `${personName(records, delay.reportedBy)}${delay.note ? `: ${delay.note}` : ''}`,
    placeId: delay.placeId,
  };
}

/** A report that took its unit down shows as that unit instead. */
function showsAsUnit(records: Records, delay: DelayEvent): boolean {
  return outageOf(records, delay.equipmentId) !== null;
}

/** Delays and faults reported apart from any task. */
export function openReports({ records, scope, now }: Watch): Flag[] {
  const shift = records.get('shift', scope.shiftId);
  if (!shift || shift.endAt <= now) return [];
  return records
    .where('delay', 'openReportIn', shift.id)
    .filter((delay) => !showsAsUnit(records, delay))
    .map((delay) =>
      flag('open_report', delay.id, {
        ...reportLine(records, delay),
        since: delay.startAt,
        remedy: { label: 'End delay', action: 'endReport', delayId: delay.id },
      }),
    );
}

/** Reports that only the last shift's end closed. One that synced on surface was never on any board. */
export function reportsLeftOpen({ records, scope, now }: Watch): Flag[] {
  const last = inShiftOrder(records.all('shift').filter(({ endAt }) => endAt <= now)).pop();
  if (!last || scope.when !== 'current') return [];
  return records
    .where('delay', 'shiftId', last.id)
    .filter(({ taskId, endAt }) => !taskId && (endAt ?? last.endAt) === last.endAt)
    .filter((delay) => !showsAsUnit(records, delay))
    .map((delay) => {
      const line = reportLine(records, delay);
      return flag('report_left_open', delay.id, {
        ...line,
        text: `${line.text} last shift`,
        waveOff: 'Seen',
      });
    });
}
