import { useState } from 'react';
import type { Choice } from './Chooser';

/** Keeps choices in the order in which they first showed, so that none moves from under a finger. */
export function useSteadyOrder(choices: readonly Choice[]): Choice[] {
  const [places] = useState(() => new Map(choices.map(({ id }, i) => [id, i])));
  const placeOf = ({ id }: Choice): number => places.get(id) ?? places.size;
  return [...choices].sort((a, b) => placeOf(a) - placeOf(b));
}
