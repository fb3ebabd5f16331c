import type { Equipment, WorkingPlace } from './records';
import { formatQuantity, label } from './words';

/** "Loader · 14 t", leaving out the parts that say nothing. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describePlace({ level, type }: Pick<WorkingPlace, 'level' | 'type'>): string {
  return dotted(level.replace(/^(?=-?\d+$)/, 'Level '), label(type));
}

export function describeUnit({ kind, capacityT }: Pick<Equipment, 'kind' | 'capacityT'>): string {
  return dotted(label(kind), capacityT !== null && formatQuantity(capacityT, 't'));
}
