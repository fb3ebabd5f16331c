import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { shiftTimes } from '../mineTime';
import { compareInstants, minutesBetween } from '../time';
import { nextDueAt } from './nextDue';
import { utcOffsets } from './utcOffsets';

const shiftsOf = (mine) => mine.records.all('shift').sort((a, b) => compareInstants(a.startAt, b.startAt));
const timesOn = (mine, date) =>
  shiftsOf(mine)
    .filter((shift) => shift.date === date)
    .map((shift) => shiftTimes(mine.mine, shift));
const change = (mine, fields) => mine.send(mine.manager, 'mine', 'update', mine.mineId, fields);

it('lays shifts out from 24 hours back to 14 days ahead, dated by their local start', () => {
  const shifts = shiftsOf(new TestMine({ now: '2027-01-07T00:00:00.000Z', timeZone: 'Australia/Perth' }));
  expect(shifts[0]).toMatchObject({
    date: '2027-01-06',
    startAt: '2027-01-05T22:00:00.000Z',
    state: 'closed',
  });
  expect(shifts.at(-1)).toMatchObject({
    date: '2027-01-21',
    startAt: '2027-01-20T22:00:00.000Z',
    state: 'draft',
  });
});

it('makes the night on which the clocks go back 780 minutes', () => {
  const { shift } = new TestMine({ now: '2027-10-30T20:00:00.000Z', timeZone: 'Europe/Berlin' });
  expect(minutesBetween(shift.startAt, shift.endAt)).toBe(780);
});

it('activates a published shift at its start and closes it two hours after its end; a draft only closes', () => {
  const mine = new TestMine();
  const [draft, night] = shiftsOf(mine).filter(({ date }) => date === '2027-01-07');
  mine.publish(night.id);
  const statesAt = (time) =>
    [draft, night].map(({ id }) => mine.clock(time).get('shift', id).state).join(' ');
  expect(['17:59', '18:00', '31:59', '32:00'].map(statesAt)).toEqual([
    'draft published',
    'draft active',
    'closed active',
    'closed closed',
  ]);
  expect(nextDueAt(mine.records, mine.now)).toBe(mine.at('42:00'));
});

it('replaces empty drafts on a change of pattern, and lays none over a shift that stays', () => {
  const mine = new TestMine();
  mine.task();
  change(mine, { shiftStarts: ['07:00', '15:00', '23:00'], shiftHours: 8 });
  expect(timesOn(mine, '2027-01-07')).toEqual(['06:00–18:00', '23:00–07:00']);
  expect(timesOn(mine, '2027-01-08')).toEqual(['07:00–15:00', '15:00–23:00', '23:00–07:00']);
});

it('lays a new mine’s own pattern over the whole of the last 24 hours', () => {
  const mine = new TestMine({ now: '2027-01-07T06:30:00.000Z', shiftStarts: ['04:00', '16:00'] });
  expect(timesOn(mine, '2027-01-06')).toEqual(['04:00–16:00', '16:00–04:00']);
});

it('keeps a closed shift in which a unit was down, and so its availability, on a change of pattern', () => {
  const mine = new TestMine();
  mine.setStatus(mine.unit('LH-03'), '08:00', 'down');
  change(mine.clock('21:00'), { shiftStarts: ['20:00'], shiftHours: 8 });
  expect(timesOn(mine, '2027-01-07')).toEqual(['06:00–18:00', '20:00–04:00']);
});

it('gives an unclosed shift the new length, and moves its automatic clock-outs with it', () => {
  const mine = new TestMine({ shiftHours: 10 });
  const attendance = mine.create(mine.supervisor, 'attendance');
  expect(mine.clock('17:00').get('attendance', attendance).clockOut).toBe(mine.at('16:00'));
  change(mine, { shiftHours: 12 });
  expect([timesOn(mine, '2027-01-07')[0], mine.get('attendance', attendance).clockOut]).toEqual([
    '06:00–18:00',
    null,
  ]);
});

it('refuses a pattern whose shifts overlap', () => {
  expect(change(new TestMine(), { shiftStarts: ['06:00', '14:00'] }).reason).toMatch('must not overlap');
});

it('has a shift for a clock-in after the server was off for a month', () => {
  const mine = new TestMine();
  const attendance = mine.create(mine.supervisor, 'attendance', {}, '2027-02-10T07:00:00Z');
  expect(mine.get('shift', mine.get('attendance', attendance).shiftId).date).toBe('2027-02-10');
});

const ZONES = [
  'UTC',
  'Europe/Berlin',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'America/St_Johns',
  'America/Santiago',
  'Africa/Casablanca',
];

it.each(ZONES)('finds each clock change in %s to the minute', (zone) => {
  for (const [i, { from, minutes }] of utcOffsets(
    zone,
    '2027-01-07T00:00:00Z',
    '2027-01-07T00:00:00Z',
  ).entries()) {
    expect(tzOffset(zone, new Date(from))).toBe(minutes);
    expect(tzOffset(zone, new Date(Date.parse(from) - 60_000)) === minutes).toBe(i === 0);
  }
});

it('never overlaps shifts, through any changes of pattern and zone', () => {
  const pattern = fc.record({
    timeZone: fc.constantFrom(...ZONES),
    shiftStarts: fc.subarray(['02:30', '03:00', '06:00', '14:30', '18:00', '22:00'], {
      minLength: 1,
      maxLength: 3,
    }),
    shiftHours: fc.constantFrom(3, 4.5, 8, 12, 24),
  });
  const property = fc.property(fc.array(pattern, { maxLength: 4 }), (patterns) => {
    const mine = new TestMine({ now: '2027-03-27T12:00:00.000Z' });
    for (const fields of patterns) {
      mine.task();
      change(mine, fields);
    }
    const shifts = shiftsOf(mine);
    expect(
      shifts.filter(
        (shift, i) => shift.endAt <= shift.startAt || shift.endAt > (shifts[i + 1] ?? {}).startAt,
      ),
    ).toEqual([]);
    expect(shiftsOf(mine.clock(mine.now))).toEqual(shifts);
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});
