import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { asTyped, choicesFor, readingsOf, typedQuantity } from './typedNumber';

function read(typed) {
  const result = v.safeParse(typedQuantity('Quantity'), typed);
  return result.success ? result.output : result.issues.map((issue) => issue.message).join('; ');
}

describe('a typed quantity', () => {
  it.each([
    ['3,5', 3.5],
    ['3.5', 3.5],
    [' 140 ', 140],
    ['0', 0],
    ['-0', 0],
    ['.5', 0.5],
    ['5.', 5],
    ['0,200', 0.2],
    ['1200,500', 1200.5],
    ['1 200', 1200],
    ['1\u202f200,5', 1200.5],
    ['1’200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1,000,000', 1_000_000],
    ['1,20,000', 120_000],
    ['１２', 12],
    ['٣٫٥', 3.5],
  ])('reads %j as %d', (typed, qty) => {
    expect(read(typed)).toBe(qty);
  });

  it.each([
    ['', 'Quantity is required'],
    ['  ', 'Quantity is required'],
    ['-5', 'Quantity must be at least 0'],
    ['−5', 'Quantity must be at least 0'],
    ['-1,200', 'Quantity must be at least 0'],
    ['1000001', 'Quantity can be at most 1,000,000'],
    ['9'.repeat(400), 'Quantity can be at most 1,000,000'],
  ])('refuses with the reason (%#)', (typed, reason) => {
    expect(read(typed)).toBe(reason);
  });

  it.each(['abc', '.', '-', '1,2,3', '1.2.3', '12 5', '1e3', '0x10', 'Infinity', '5-'])(
    'does not take %j for a number',
    (typed) => {
      expect(read(typed)).toBe('Quantity must be a number, like 12 or 3.5');
    },
  );

  it('asks which of two readings is meant, and offers answers that raise no second question', () => {
    expect(read('1,200')).toBe('Does 1,200 mean 1200 or 1.2?');
    expect(choicesFor('1,200')).toEqual(['1200', '1.2']);
    expect(choicesFor('1.234').map(read)).toEqual([1234, 1.234]);
    expect(choicesFor('3,5')).toEqual([]);
  });

  it('reads a filled-in field back as the number that filled it', () => {
    fc.assert(
      fc.property(fc.oneof(fc.nat(1_000_000), fc.nat(1_000_000_000)), (thousandths) => {
        expect(readingsOf(asTyped(thousandths / 1000))).toEqual([thousandths / 1000]);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
