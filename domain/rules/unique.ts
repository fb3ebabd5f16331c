import { nameKey, type Lookup } from '../lookups';
import { refuse, type Tap } from './tap';

const TAKEN = {
  place: 'There is already a working place called',
  equipment: 'There is already a unit with the code',
  crew: 'There is already a crew called',
  user: 'Someone in this mine already has the email',
};

export function requireUnique<E extends keyof typeof TAKEN>(
  { draft, item }: Tap,
  entity: E,
  lookup: Lookup<E>,
  name: string | undefined,
): void {
  if (name && draft.where(entity, lookup, nameKey(name)).some(({ id }) => id !== item.recordId)) {
    refuse('duplicate', `${TAKEN[entity]} ${name}`);
  }
}
