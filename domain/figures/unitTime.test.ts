import { expect, it } from 'vitest';
import { dashboard, work } from '../../test/support/figures';
import { TestMine } from '../../test/support/TestMine';
import { workingShift } from '../../test/support/workingShift';
import { unitTimes } from './unitTime';

const availabilities = (mine: TestMine) => dashboard(mine).shifts.map((shift) => shift.availabilityPct);
const utilisations = (mine: TestMine) => dashboard(mine).shifts.map((shift) => shift.utilisationPct);

it('gives 80% for a unit down 2 h of a 10 h shift, though the shift is a draft and still running', () => {
  const mine = new TestMine({ shiftHours: 10 });
  const unit = mine.unit('LH-07');
  mine.setStatus(unit, '07:00', 'down');
  expect(availabilities(mine.clock('08:00'))).toEqual([90]);
  mine.setStatus(unit, '09:00', 'available');
  expect(availabilities(mine)).toEqual([80]);
  expect(availabilities(mine.clock('60:00'))).toEqual([80]);
});

it('gives 70% for down at 08:00, maintenance at 09:00 and available at 11:00 in a 10 h shift', () => {
  const { mine, loader } = workingShift({ shiftHours: 10 });
  mine.setStatus(loader, '11:00', 'available');
  mine.setStatus(loader, '08:00', 'down');
  mine.setStatus(loader, '09:00', 'maintenance');
  expect(availabilities(mine)).toEqual([70]);
});

it('counts overlapping reports of one breakdown once, and never as time in use', () => {
  const { mine, ama, ben, task, loader } = workingShift();
  const fault = { category: 'breakdown', unitDown: true };
  mine.act(ama, task, '07:00', 'start');
  mine.act(ama, task, '08:00', 'pause', fault);
  mine.create(ben, 'delay', { ...fault, equipmentId: loader }, '08:30');
  mine.setStatus(loader, '09:00', 'down');
  mine.setStatus(loader, '11:00', 'available');
  mine.act(ama, task, '11:00', 'resume');
  mine.clock('12:00');
  expect(unitTimes(mine.records, mine.shift, mine.now)).toEqual({
    [loader]: { shiftMinutes: 720, elapsedMinutes: 360, downMinutes: 180, inUseMinutes: 120 },
  });
  expect([availabilities(mine), utilisations(mine)]).toEqual([[75], [expect.closeTo(66.667)]]);
});

it('counts a unit that two tasks hold at once as in use once', () => {
  const { mine, loader: equipmentId } = workingShift();
  work(mine, '07:00', '09:00', 1, { equipmentId });
  work(mine, '08:00', '10:00', 1, { equipmentId });
  expect(utilisations(mine.clock('18:00'))).toEqual([25]);
});

it('keeps a unit down through shifts with no new event, and has no utilisation without available time', () => {
  const { mine, loader } = workingShift();
  mine.setStatus(loader, '15:00', 'down');
  for (const start of ['18:00', '30:00', '42:00']) mine.clock(start).publish();
  mine.setStatus(loader, '48:00', 'available');
  mine.clock('60:00');
  expect(availabilities(mine)).toEqual([75, 0, 0, 50]);
  expect(utilisations(mine)).toEqual([0, null, null, 0]);
  expect(dashboard(mine).totals.availabilityPct).toBe(31.25);
});

it.each([
  ['2027-03-27T17:00:00.000Z', 660, 120],
  ['2027-10-30T16:00:00.000Z', 780, 240],
])('goes by real minutes over the Berlin clock change after %s', (now, shiftMinutes, downMinutes) => {
  const { mine, loader } = workingShift({ now, timeZone: 'Europe/Berlin' });
  const night = mine.shift;
  mine.setStatus(loader, '25:00', 'down');
  mine.setStatus(loader, '28:00', 'available');
  expect(unitTimes(mine.records, night, mine.now)[loader]).toMatchObject({ shiftMinutes, downMinutes });
});

it('cuts a unit’s time at the shift’s end, for work that runs over and work started early', () => {
  const { mine, ama, task } = workingShift();
  const night = mine.records.all('shift').find(({ startAt }) => startAt === mine.at('18:00'))!;
  const equipmentId = mine.unit('LH-08');
  mine.publish(night.id);
  mine.act(ama, task, '15:00', 'start');
  work(mine, '16:30', '20:00', 30, { shiftId: night.id, equipmentId });
  mine.act(ama, task, '19:00', 'complete', { qty: 100 });
  // Of 24 unit-hours a shift: 3 + 1.5 by day, 1 + 2 by night. The rock stays with each task's own shift.
  expect(dashboard(mine.clock('33:00')).shifts).toMatchObject([
    { utilisationPct: 18.75, tonnes: 100 },
    { utilisationPct: 12.5, tonnes: 30 },
  ]);
});

it('adds minutes rather than percentages, counting a unit from its first shift to the one it is archived in', () => {
  const { mine, loader } = workingShift();
  mine.setStatus(loader, '06:00', 'down');
  mine.setStatus(loader, '12:00', 'available');
  mine.clock('23:00').publish();
  const second = mine.unit('LH-08');
  mine.send(mine.manager, 'equipment', 'update', second, { archived: true }, '24:00');
  mine.clock('30:00').publish();
  expect(availabilities(mine)).toEqual([50, 100, 100]);
  // 6 h down of 12 + 24 + 12 unit-hours.
  expect(dashboard(mine).totals.availabilityPct).toBe(87.5);
  mine.send(mine.manager, 'equipment', 'update', second, { archived: false }, '31:00');
  expect(dashboard(mine).totals.availabilityPct).toBe(90);
});

it('counts a new unit from its earliest event', () => {
  const mine = new TestMine().clock('19:00');
  mine.setStatus(mine.unit('LH-07'), '19:00', 'down', { at: mine.at('15:00') });
  expect(availabilities(mine)).toEqual([75]);
});
