import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { RecordStore } from '../RecordStore';
import { pasteChanges, previewPaste } from './preview';

const mineWith = (changes = {}) => new RecordStore().absorb({ changes });
const paste = (entity, text, records = mineWith()) => previewPaste(entity, text, records);
const payloads = (preview) => preview.entries.map((entry) => entry.request.payload);
const outcomes = (preview) => preview.rows.map(({ line, status, detail }) => [line, status, detail]);

const FLEET = [
  { code: 'LH-07', kind: 'loader', capacityT: 14.5 },
  { code: 'DJ-02', kind: 'drill_jumbo', capacityT: null },
  { code: 'TR-01', kind: 'truck', capacityT: 40 },
];

describe('pasting units', () => {
  it.each([
    ['a clean list', 'Code\tKind\tCapacity\nLH-07\tloader\t14.5\nDJ-02\tdrill_jumbo\t\nTR-01\ttruck\t40'],
    ['everyday names', 'Unit,Type,Payload (t)\nLH-07,LHD,14.5 t\nDJ-02,Jumbo,n/a\nTR-01,Dump truck,40'],
    [
      'a title, empty rows, decimal commas and a total',
      '\ufeffFleet, March 2027\r\n;;\r\nCAPACITÉ;KIND;CODE\r\n14,5;Bogger;LH-07\r\n\r\n0;JUMBO;DJ-02\r\n4,00E+01;Camión;TR-01\r\nTotal;;3',
    ],
    ['no header', 'LH-07;Loader;14,5\nDJ-02;Jumbo\nTR-01;Truck;40'],
    ['no header and another order', '14.5\tLoader\tLH-07\n\tJumbo\tDJ-02\n40\tTruck\tTR-01'],
    ['a title that is also a heading', 'Equipment\nLH-07\tLoader\t14.5\nDJ-02\tJumbo\nTR-01\tTruck\t40'],
    ['unknown headings', 'Rig,What,Capacity\nLH-07,Loader,"14,5"\nDJ-02,Jumbo,\nTR-01,Truck,40'],
    [
      'a header on every page',
      'Code,Kind,Capacity\nLH-07,Loader,14.5\nCode,Kind,Capacity\nDJ-02,Jumbo,\nTR-01,Truck,40',
    ],
  ])('gives the same fleet from %s', (_form, text) => {
    const preview = paste('equipment', text);
    expect(payloads(preview)).toEqual(FLEET);
    expect(preview.rows).toHaveLength(3);
  });

  it('does not take a fuel truck for a haul truck, or an ANFO loader for a loader', () => {
    const preview = paste('equipment', 'FT-1,Fuel truck\nCH-1,ANFO loader\nBO-1,Bolting jumbo');
    expect(payloads(preview).map((unit) => unit.kind)).toEqual(['utility', 'charger', 'bolter']);
  });

  it('tells a numeric code from a capacity', () => {
    expect(payloads(paste('equipment', '101\tLoader\t14'))).toEqual([
      { code: '101', kind: 'loader', capacityT: 14 },
    ]);
  });

  it('names the line and the cause of each bad row, and keeps the good ones', () => {
    const text = [
      'Code,Kind,Capacity',
      '"LH\n07",Loader,14',
      '',
      'X-1,Spaceship,',
      ',Truck,40',
      'TR-2,Truck,-4',
      'TR-3,Truck,"1,200"',
      'TR-4,Truck,14,5',
      '"TR-5,Truck,40',
      'TR-6,Truck,40',
    ].join('\n');
    expect(outcomes(paste('equipment', text))).toEqual([
      [2, 'new', 'Loader · 14 t'],
      [5, 'bad', expect.stringContaining('“Spaceship” is not a kind of unit. Use one of: Drill jumbo,')],
      [6, 'bad', 'Code is required'],
      [7, 'bad', 'Capacity must be at least 0'],
      [8, 'bad', 'Does 1,200 mean 1200 or 1.2?'],
      [9, 'bad', expect.stringContaining('It has 4 cells for 3 columns')],
      [10, 'bad', 'A quotation mark is out of place, so nothing is read up to line 11. Remove it'],
    ]);
  });

  it('says which columns it left out, and never reads kilograms as tonnes', () => {
    const preview = paste('equipment', 'Code\tKind\tCapacity (kg)\tMaker\nLH-07\tLoader\t14000\tAcme');
    expect(payloads(preview)).toEqual([{ code: 'LH-07', kind: 'loader', capacityT: null }]);
    expect(preview.unusedColumns).toEqual(['Capacity (kg)', 'Maker']);
  });
});

describe('pasting places', () => {
  it('takes bare names, commas included, and tells their type from the name', () => {
    expect(payloads(paste('place', 'L4 Heading 12\nStope 3, east\nMain decline\nGalería Ñandú'))).toEqual([
      { name: 'L4 Heading 12', level: '', type: 'heading' },
      { name: 'Stope 3, east', level: '', type: 'stope' },
      { name: 'Main decline', level: '', type: 'ramp' },
      { name: 'Galería Ñandú', level: '', type: 'other' },
    ]);
  });

  it('does not take a first row of type "heading" for a header', () => {
    expect(payloads(paste('place', 'North drive\t4.00\tHeading\nSouth stope\t5\tStope'))).toEqual([
      { name: 'North drive', level: '4', type: 'heading' },
      { name: 'South stope', level: '5', type: 'stope' },
    ]);
  });

  it('makes no place out of a title or a footnote', () => {
    const preview = paste('place', 'March list\nL4 H12\t4\tHeading\nPrinted on Monday');
    expect(preview.rows.map((row) => row.status)).toEqual(['bad', 'new', 'bad']);
  });

  it('adds nothing that the mine or an earlier line already has', () => {
    const records = mineWith({ place: [{ id: 'a', name: 'Galería 1', archived: true }] });
    const text = 'Name,Level\nGALERI\u0301A 1,4\nStope 3,5\n stope  3 ,5\nStope 3,6';
    expect(outcomes(paste('place', text, records))).toEqual([
      [2, 'known', 'Already there, archived'],
      [3, 'new', 'Level 5 · Stope'],
      [4, 'known', 'Same as line 3'],
      [5, 'bad', 'Line 3 has the same name with other details'],
    ]);
  });

  it('fills the mine up to its limit, and refuses a longer list outright', () => {
    const list = (count) => Array.from({ length: count }, (_, i) => `Heading ${i}\t4`).join('\n');
    const preview = paste('place', list(5000), mineWith({ place: [{ id: 'a', name: 'Ramp' }] }));
    expect(preview.entries).toHaveLength(4999);
    expect(outcomes(preview).pop()).toEqual([5000, 'bad', 'A mine can have at most 5,000 places']);
    expect(paste('place', list(5001)).refusal).toBe(
      'A mine can have at most 5,000 places; this list has 5,001',
    );
    expect(paste('place', 'x'.repeat(4_000_001)).refusal).toBe(
      'Paste at most 4,000,000 characters at a time',
    );
  });
});

describe('pasting people', () => {
  it('creates each crew that the list names once, ahead of its people', () => {
    const records = mineWith({ crew: [{ id: 'crew-a', name: 'Crew A' }] });
    const text =
      'Ama Mensah\tAma@Mine.example\tShift boss\tcrew a\nJosé Núñez\tjose@mine.example\t\tCrew B\n' +
      'R. Dube\tdube@mine.example\tJumbo operator\tCREW B';
    let ids = 0;
    const changes = pasteChanges(paste('user', text, records), records, () => `id-${++ids}`);
    expect(changes[0]).toMatchObject({ entity: 'crew', recordId: 'id-1' });
    expect(changes.map((change) => change.payload)).toEqual([
      { name: 'Crew B' },
      { email: 'ama@mine.example', displayName: 'Ama Mensah', role: 'supervisor', crewId: 'crew-a' },
      { email: 'jose@mine.example', displayName: 'José Núñez', role: 'operator', crewId: 'id-1' },
      { email: 'dube@mine.example', displayName: 'R. Dube', role: 'operator', crewId: 'id-1' },
    ]);
  });

  it.each([
    'Surname,First name,E-mail\nMensah,Ama,mailto:ama@mine.example',
    'Name,Surname,Email\nAma,Mensah,ama@mine.example',
    'Ama Mensah <ama@mine.example>',
  ])('finds the whole name in %j', (text) => {
    expect(payloads(paste('user', text))).toEqual([
      { email: 'ama@mine.example', displayName: 'Ama Mensah', role: 'operator' },
    ]);
  });

  it('guesses no role that gives power, and creates no crew for a bad row', () => {
    const preview = paste('user', "Email,Role,Crew\na@mine.example,Manager's assistant,X\nb@mine,Operator,Y");
    expect(outcomes(preview)).toEqual([
      [2, 'bad', "“Manager's assistant” is not a role. Use one of: Manager, Supervisor, Operator"],
      [3, 'bad', 'Enter an email address like name@mine.example'],
    ]);
    expect(preview.newCrews).toEqual([]);
  });
});

describe('any paste', () => {
  const KINDS = { loader: ['LHD', 'Scooptram'], truck: ['Dump truck'], drill_jumbo: ['Jumbo', 'Drill rig'] };
  const unit = fc.record({
    code: fc.stringMatching(/^[A-ZÉñ]{2}[-,;" ]\d{1,3}$/),
    kind: fc.constantFrom(...Object.keys(KINDS)),
    capacityT: fc.option(fc.integer({ min: 1, max: 9999 }).map((hundredths) => hundredths / 100)),
  });
  const style = fc.record({
    delimiter: fc.constantFrom('\t', ',', ';'),
    newline: fc.constantFrom('\n', '\r\n'),
    order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    title: fc.constantFrom([], [['Fleet']], [['Units; north, south'], ['']]),
    quotes: fc.boolean(),
    upper: fc.boolean(),
    point: fc.constantFrom('.', ','),
    gaps: fc.boolean(),
  });

  function written(units, { order, title, upper, point, gaps, ...format }) {
    const cased = (word) => (upper ? word.toUpperCase() : word);
    const rows = [
      ['Code', 'Kind', 'Capacity (t)'].map(cased),
      ...units.map(({ code, kind, capacityT }, i) => [
        code,
        cased(KINDS[kind][i % KINDS[kind].length]),
        String(capacityT ?? '').replace('.', point),
      ]),
    ].map((row) => order.map((column) => row[column]));
    return Papa.unparse([...title, ...rows.flatMap((row) => (gaps ? [row, ['', '', '']] : [row]))], format);
  }

  it('gives the same units however a spreadsheet wrote them, and none the second time', () => {
    const fleet = fc.uniqueArray(unit, { minLength: 1, selector: ({ code }) => code.toLowerCase() });
    fc.assert(
      fc.property(fleet, style, (units, how) => {
        const text = written(units, how);
        expect(payloads(paste('equipment', text))).toEqual(units);
        const after = mineWith({ equipment: units.map((added, id) => ({ ...added, id: String(id) })) });
        expect(paste('equipment', text, after).rows.map((row) => row.status)).toEqual(
          units.map(() => 'known'),
        );
      }),
      { seed: 11, numRuns: 120 },
    );
  });

  it('explains every row of a jumble, and adds exactly those that it calls new', () => {
    const piece = fc.constantFrom(
      '"',
      ',',
      ';',
      '\t',
      '\n',
      'Name',
      'Email',
      'a@b.example',
      'Truck',
      '4',
      '\0',
    );
    fc.assert(
      fc.property(
        fc.constantFrom('place', 'equipment', 'user'),
        fc.array(piece, { size: 'medium' }),
        (entity, pieces) => {
          const { rows, entries } = paste(entity, pieces.join(''));
          expect(rows.every((row) => row.detail !== '')).toBe(true);
          expect(rows.filter((row) => row.status === 'new')).toHaveLength(entries.length);
        },
      ),
      { seed: 11, numRuns: 120 },
    );
  });
});
