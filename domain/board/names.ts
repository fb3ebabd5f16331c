import type { Task } from '../records';
import type { Records } from '../RecordStore';
import { label } from '../words';

// A record from an older shift can name something that has since been deleted.

export function personName(records: Records, userId: string | null): string {
  return records.get('user', userId)?.displayName ?? 'Someone';
}

export function unitCode(records: Records, unitId: string | null): string {
  return records.get('equipment', unitId)?.code ?? 'A removed unit';
}

export function placeName(records: Records, placeId: string | null): string {
  return records.get('place', placeId)?.name ?? 'a removed place';
}

/** "Muck at L4 Heading 12". */
export function taskName(records: Records, task: Pick<Task, 'activity' | 'placeId'>): string {
  return `${label(task.activity)} at ${placeName(records, task.placeId)}`;
}

/** Heading 2 comes before Heading 10. */
export const compareNames: (a: string, b: string) => number = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
}).compare;
