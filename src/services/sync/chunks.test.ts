import fc from 'fast-check';
import { expect, test } from 'vitest';
import { partsOf, type Row } from './chunks';
import { pack, unpack } from './packing';

test('any JSON value comes back from packing as it went in', () => {
  fc.assert(
    fc.property(fc.json({ stringUnit: 'binary' }), (json) => {
      const stored = JSON.stringify(pack(JSON.parse(json)));
      expect(JSON.stringify(unpack(JSON.parse(stored)))).toBe(json);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('records that are much like those above them come back whole, however many fields they have', () => {
  const value = fc.constantFrom(
    null,
    0,
    false,
    '',
    'A',
    '1',
    'a⛏😀',
    'a⛏😁',
    'x'.repeat(30),
    'x'.repeat(31),
    [],
    { a: 'x' },
  );
  const record = fc.record(Object.fromEntries(Array.from({ length: 40 }, (_, i) => [`field${i}`, value])));
  fc.assert(
    fc.property(fc.array(record), (records) => {
      expect(unpack(JSON.parse(JSON.stringify(pack(records))))).toEqual(records);
    }),
    { seed: 1 },
  );
});

test('a chunk of long notes is split into values that Android can read back', () => {
  const rows = Array.from({ length: 1000 }, (_, n) => [
    'delay',
    { id: String(n), version: 1, note: `${n}${'岩'.repeat(1990)}` },
  ]) as Row[];
  const parts = [...partsOf(rows)];

  for (const part of parts) expect(Buffer.byteLength(part)).toBeLessThan(1_300_000);
  expect(parts.flatMap((part) => unpack(JSON.parse(part).value).delay)).toEqual(
    rows.map(([, delay]) => delay),
  );
});
