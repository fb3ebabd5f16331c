import { sameValue } from './sameValue';

/** What a form changed. An edit sends no more, so that it cannot undo someone else's change to another field. */
export function changedFields<Fields extends object>(
  before: Partial<Record<keyof Fields, unknown>>,
  after: Fields,
): Partial<Fields> {
  const changed: Partial<Fields> = {};
  for (const field in after) if (!sameValue(before[field], after[field])) changed[field] = after[field];
  return changed;
}
