import fc from 'fast-check';

/** `FUZZ_SCALE=20 FUZZ_SEED=7 npx vitest run test/badInput` searches further than CI does. */
const SCALE = Number(process.env.FUZZ_SCALE ?? 1);
const SEED = Number(process.env.FUZZ_SEED ?? 2027);

export const PATIENCE = { timeout: 300_000 * SCALE };
export const runs = (inCi: number) => ({ seed: SEED, numRuns: inCi * SCALE, endOnFailure: true });

export const mostly = (usual, rare, weight = 9) =>
  fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 });

/** Text that means something to SQL, a page, a mail, a template or a spreadsheet. */
export const LOADED_TEXTS = [
  "'); DROP TABLE tasks; --",
  '$1 $$ \\u0000 \\\\ {"a",NULL} %s ${x} $&',
  '"><img src=x onerror=alert(1)></script>',
  '=HYPERLINK("x"),@A1;+1',
  '=?utf-8?q?Subject?= &amp; %0d%0a',
  '__proto__',
  'constructor',
  'NULL',
  'Äspö 岩 ⛏️ 👷🏿 \u202eطريق',
];

const UNSTORABLE = ['\0', 'a\0b', '\ud800', '\udc00\ud800', '\ud83d\0\ude00', 'a\r\nBcc: x@other.example'];

export const anyText = fc.oneof(
  fc.constantFrom(...LOADED_TEXTS, ...UNSTORABLE, '', ' '),
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc
    .tuple(fc.constantFrom('x', 'İ', '👷', 'a@', ' '), fc.constantFrom(60, 120, 121, 1000, 2001))
    .map(([unit, times]) => unit.repeat(times)),
);

export const anyNumber = fc.oneof(
  fc.constantFrom(0, -1, 5e-324, 1e-310, 1e-7, 0.1 + 0.2, 1e6, 1e6 + 1, 2 ** 31, 2 ** 53, 1e308),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);

export const oddTime = fc.constantFrom(
  '1970-01-01T00:00:00.000Z',
  '1900-01-01T00:00:01Z',
  '0000-01-01T00:00:00Z',
  '2023-01-01T00:00:00Z',
  '8999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
  '2027-02-31T08:00:00Z',
  '2027-01-07T08:00:00.123456789+05',
  '2027-01-07 08:00:00 +0545',
  '2027-01-07',
  'infinity',
);

/** JSON that `JSON.stringify` cannot write: each key stands for its text until `toJson` puts that in. */
const RAW = {
  '<deep list>': '['.repeat(10_000) + ']'.repeat(10_000),
  '<deep object>': `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  '<infinity>': '1e999',
  '<minus zero>': '-0',
  '<prototype>': '{"__proto__":{"role":"manager"},"constructor":null,"toString":1,"length":1e9}',
};

export function toJson(value: unknown) {
  return JSON.stringify(value).replace(/(?<!\\)"(<[a-z ]+>)"/g, (quoted, key) => RAW[key] ?? quoted);
}

export const junk = fc.oneof(
  fc.constantFrom(null, true, [], {}, ...Object.keys(RAW)),
  anyText,
  anyNumber,
  oddTime,
  fc.jsonValue({ maxDepth: 2 }),
);

/** An object that, one time in `oneIn`, has one field missing or replaced by junk. */
export function spoiled(fields: Record<string, fc.Arbitrary<unknown>>, oneIn: number) {
  const damage = fc
    .tuple(fc.constantFrom(...Object.keys(fields), 'extra'), fc.option(junk, { nil: undefined }))
    .map(([key, value]) => ({ [key]: value }));
  return fc
    .tuple(fc.record(fields), mostly(fc.constant({}), damage, oneIn - 1))
    .map(([sound, damaged]) => ({ ...sound, ...damaged }));
}
