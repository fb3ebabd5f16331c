import type { Equipment, WorkingPlace } from './records';
import { formatQuantity, label } from './words';

/** "Loader · 14 t", leaving out the parts that say nothing. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Mines write a level as "4", "L4" or "Upper decline"; a bare number needs its word. */
export function levelName(level: string): string {
  return level.replace(/^(?=-?\d+$)/, 'Level ');
}

export function describePlace({ level, type }: Pick<WorkingPlace, 'level' | 'type'>): string {
  return dotted(levelName(level), label(type));
}

export function describeUnit({ kind, capacityT }: Pick<Equipment, 'kind' | 'capacityT'>): string {
  return dotted(label(kind), capacityT !== null && formatQuantity(capacityT, 't'));
}

/** What a place, crew, unit or person goes by. */
export function recordName(record: { name: string } | { code: string } | { displayName: string }): string {
  if ('code' in record) return record.code;
  return 'name' in record ? record.name : record.displayName;
}
