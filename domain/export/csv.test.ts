import Papa from 'papaparse';
import { expect, it } from 'vitest';
import type { TestMine } from '../../test/support/TestMine';
import { workingShift } from '../../test/support/workingShift';
import { csvHeader, csvRows } from './csv';
import type { ExportKind } from './kinds';

function fileOf({ records, mine, now }: TestMine, kind: ExportKind) {
  const rows = records.all('shift').map((shift) => csvRows(kind, records, mine, shift, now));
  return csvHeader(kind) + rows.join('');
}

function rowsOf(mine: TestMine, kind: ExportKind) {
  const { data, errors } = Papa.parse<Record<string, string>>(fileOf(mine, kind), {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

it('writes tasks, delays and attendance in words and in the mine’s time, over a clock change', () => {
  const { mine, ama, ben, task } = workingShift({
    now: '2027-03-27T17:00:00.000Z',
    timeZone: 'Europe/Berlin',
  });
  const attendance = mine.create(ama, 'attendance', {}, '18:00');
  mine.create(ben, 'attendance', {}, '19:00');
  mine.act(ama, task, '25:00', 'start');
  mine.act(ama, task, '25:50', 'pause', { category: 'waiting_blast', note: 'Late, "again"' });
  mine.act(ama, task, '27:10', 'resume');
  mine.act(ama, task, '28:00', 'complete', { qty: 96.5, note: 'Wet muck' });
  mine.send(ama, 'attendance', 'update', attendance, { action: 'clockOut' }, '30:15');

  const shift = {
    'Shift date': '2027-03-27',
    Shift: 'Night shift 18:00–06:00',
    'Time zone': 'Europe/Berlin',
  };
  expect(rowsOf(mine, 'tasks')).toMatchObject([
    {
      ...shift,
      Place: 'L4 Heading 12',
      Activity: 'Muck',
      Status: 'Done',
      Operator: 'Ama',
      Unit: 'LH-07',
      Target: '100',
      Actual: '96.5',
      Measure: 'Tonnes',
      Started: '2027-03-28 01:00',
      Finished: '2027-03-28 04:00',
      'Active minutes': '100',
      Notes: 'Late, "again"\nWet muck',
    },
  ]);
  expect(rowsOf(mine, 'delays')).toMatchObject([
    {
      ...shift,
      Category: 'Waiting for blast',
      Ended: '2027-03-28 03:10',
      Minutes: '20',
      'Reported by': 'Ama',
    },
  ]);
  expect(rowsOf(mine, 'attendance')).toMatchObject([
    { ...shift, Name: 'Ama', 'Clock out': '2027-03-28 06:15', Hours: '11.25', 'Automatic clock-out': 'No' },
    { Name: 'Ben', 'Clock out': '2027-03-28 06:00', Hours: '10', 'Automatic clock-out': 'Yes' },
  ]);
});

it.each(['=HYPERLINK("x")', '+27 82', '-450', '@SUM(A1)', '=1+1\nsecond line', '007', '12-3', '4E2'])(
  'keeps %j as text in a spreadsheet',
  (note) => {
    const { mine, ama } = workingShift();
    mine.create(ama, 'delay', { category: 'other', note });
    expect(rowsOf(mine, 'delays')[0]!.Note).toBe(`'${note}`);
  },
);

it('marks the file as UTF-8 for Excel, and quotes text that holds a semicolon', () => {
  const { mine, ama } = workingShift();
  mine.create(ama, 'delay', { category: 'other', note: 'José Muñoz;=1+1' });
  const file = fileOf(mine, 'delays');
  expect([...Buffer.from(file).subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 0x53]);
  expect(file).toContain(',"José Muñoz;=1+1",');
});
