import { groupBy } from '../groupBy';
import type { Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import { outageOf } from '../rules/assignment';
import { personName } from '../taskWords';
import { isFinished } from '../vocabulary';

export interface PlanWarning {
  text: string;
  /** Publish waits until the plan is changed or this is confirmed. */
  blocking: boolean;
  taskIds: string[];
}

/** For each unit that more than one operator expects, the warning. */
function sharedUnits(records: Records, tasks: readonly Task[]): Map<string | null, string> {
  const warnings = new Map<string | null, string>();
  groupBy(tasks, (task) => task.equipmentId).forEach((using, unitId) => {
    const operatorIds = new Set(using.flatMap((task) => task.operatorId ?? []));
    const unit = records.get('equipment', unitId);
    if (!unit || operatorIds.size < 2) return;
    const who =
      operatorIds.size > 2
        ? `${operatorIds.size} operators`
        : Array.from(operatorIds, (id) => personName(records, id))
            .sort()
            .join(' and ');
    warnings.set(unitId, `${unit.code} is given to ${who}`);
  });
  return warnings;
}

function operatorWarning(records: Records, shift: Shift, task: Task): string | null {
  const operator = records.get('user', task.operatorId);
  const crew = records.get('crew', shift.crewId);
  if (!operator) return 'No operator';
  if (!operator.active || operator.role !== 'operator')
    return `${operator.displayName} is no longer an operator`;
  return crew && operator.crewId !== crew.id ? `${operator.displayName} is not in ${crew.name}` : null;
}

/** What is wrong with the work still to be done in a shift: each fault once, with its tasks, blocking ones first. */
export function planWarnings(records: Records, shift: Shift): PlanWarning[] {
  const tasks = records.where('task', 'shiftId', shift.id).filter((task) => !isFinished(task.status));
  const shared = sharedUnits(records, tasks);
  const check = (faultOf: (task: Task) => string | null, blocking = false): PlanWarning[] =>
    Array.from(groupBy(tasks, faultOf), ([text, faulty]) => ({
      text,
      blocking,
      taskIds: faulty.map(({ id }) => id),
    }));

  return [
    check((task) => outageOf(records, task.equipmentId), true),
    check((task) => shared.get(task.equipmentId) ?? null),
    check((task) => operatorWarning(records, shift, task)),
    check((task) =>
      task.unit === 'loads' && !records.get('equipment', task.equipmentId)?.capacityT
        ? 'Loads need a unit with a capacity to count as tonnes'
        : null,
    ),
    check((task) => {
      const unit = records.get('equipment', task.equipmentId);
      return unit?.archived ? `${unit.code} is archived` : null;
    }),
    check((task) => {
      const place = records.get('place', task.placeId);
      return place?.archived ? `${place.name} is archived` : null;
    }),
    check((task) => (task.carried?.done ? 'Carried over, but the earlier shift completed it' : null)),
  ].flat();
}
