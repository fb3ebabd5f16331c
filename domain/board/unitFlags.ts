import { outageOf } from '../rules/assignment';
import { personName, placeName } from '../taskWords';
import { inEventOrder } from '../unitTimeline';
import { isOutOfService } from '../vocabulary';
import { counted, label } from '../words';
import { flag, type Flag, type Watch } from './flag';
import { groupBy } from './groupBy';
import { unitCode } from './names';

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

/** Delays and faults reported apart from any task. One that took its unit down shows as that unit instead. */
export function openReports({ records, scope, now }: Watch): Flag[] {
  const shift = records.get('shift', scope.shiftId);
  if (!shift || shift.endAt <= now) return [];
  return records.where('delay', 'openReportIn', shift.id).flatMap((delay) => {
    const unit = records.get('equipment', delay.equipmentId);
    if (unit && isOutOfService(unit.status)) return [];
    const where = delay.placeId ? ` at ${placeName(records, delay.placeId)}` : '';
    return flag('open_report', delay.id, {
      text: `${delay.category === 'other' ? 'Delay' : label(delay.category)} reported${unit ? ` on ${unit.code}` : ''}${where}`,
      detail: `${personName(records, delay.reportedBy)}${delay.note ? `: ${delay.note}` : ''}`,
      since: delay.startAt,
      placeId: delay.placeId,
      remedy: { label: 'End delay', action: 'endReport', delayId: delay.id },
    });
  });
}
