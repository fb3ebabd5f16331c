import { label, type Term } from '../../../domain/words';

/** The mine's terms, for a picker or a row of chips. */
export function optionsOf<T extends Term>(terms: readonly T[]): { value: T; label: string }[] {
  return terms.map((value) => ({ value, label: label(value) }));
}

export const PRIORITY_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));
