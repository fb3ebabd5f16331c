import type { Records } from './RecordStore';

// A device knows only its recent shifts, so "no" may still be refused by the server with `has_tasks`.

export function placeHasTasks(records: Records, placeId: string): boolean {
  return records.where('task', 'placeId', placeId).length > 0;
}

export function unitHasTasks(records: Records, unitId: string): boolean {
  return (
    records.where('task', 'equipmentId', unitId).length > 0 ||
    records.where('task', 'workedWith', unitId).length > 0 ||
    records.where('taskEntry', 'equipmentId', unitId).length > 0
  );
}

export function personHasTasks(records: Records, userId: string): boolean {
  return (['operatorId', 'formerOperatorId', 'workedBy'] as const).some(
    (lookup) => records.where('task', lookup, userId).length > 0,
  );
}
