import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reuseEqual } from './reuseEqual';

const row = (id: string, qty: number) => ({ id, progress: { qty } });

test('rows keep their identity when another is added above them or changes', () => {
  const before = [row('a', 1), row('b', 2)];
  const after = reuseEqual(before, [row('new', 0), row('a', 1), row('b', 3)]);
  expect(after[1]).toBe(before[0]);
  expect(after[2]).toEqual(row('b', 3));
});

test('the result always equals the new value, and is the old one when they are equal', () => {
  fc.assert(
    fc.property(fc.json(), fc.json(), (old, next) => {
      const previous = JSON.parse(old);
      expect(reuseEqual(previous, JSON.parse(next))).toEqual(JSON.parse(next));
      expect(reuseEqual(previous, JSON.parse(old))).toBe(previous);
    }),
    { seed: 1, numRuns: 300 },
  );
});
