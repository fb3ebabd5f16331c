import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { derivedId } from '../../domain/ids';

export interface Dice {
  /** A whole number; both ends are possible. */
  between(least: number, most: number): number;
  chance(percent: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

/** The item at that position, going round the list as often as it takes. */
export function inTurn<T>(list: readonly T[], position: number): T {
  const item = list[position % list.length];
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}

/** The same seed gives the same throws. */
export function seededDice(...seed: string[]): Dice {
  const source = mersenne(parseInt(derivedId(...seed).slice(0, 8), 16));
  const between = (least: number, most: number): number => uniformInt(source, least, most);
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    pick: (choices) => inTurn(choices, between(0, choices.length - 1)),
  };
}
