import type { Records } from '../RecordStore';

/** A report can name a unit that has since been deleted. */
export function unitCode(records: Records, unitId: string): string {
  return records.get('equipment', unitId)?.code ?? 'a deleted unit';
}

/** Heading 2 comes before Heading 10. */
export const compareNames: (a: string, b: string) => number = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
}).compare;
