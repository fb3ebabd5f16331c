import { expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { mineTime } from '../mineTime';

function lampRoom(options?) {
  const mine = new TestMine(options);
  const ama = mine.person('Ama');
  const time = (at) => (at ? mineTime(mine.mine, at) : '');
  return {
    mine,
    clockIn: (at) => mine.create(ama, 'attendance', {}, at),
    clockOut: (id, at) => mine.send(ama, 'attendance', 'update', id, { action: 'clockOut' }, at),
    hours: () =>
      mine.records
        .all('attendance')
        .map((a) => `${time(a.clockIn)}–${time(a.clockOut)}${a.autoClosed ? ' flagged' : ''}`)
        .sort(),
  };
}

it('makes one unflagged night attendance of a clock-in at 17:50 and a clock-out at 06:10', () => {
  const { mine, clockIn, clockOut, hours } = lampRoom();
  const id = clockIn('17:50');
  expect(mine.get('shift', mine.get('attendance', id).shiftId).startAt).toBe(mine.at('18:00'));
  mine.clock('30:05');
  expect(hours()).toEqual(['17:50–06:00 flagged']);
  clockOut(id, '30:10');
  expect(hours()).toEqual(['17:50–06:10']);
});

it('leaves the automatic clock-out standing against one stamped after the close', () => {
  const { clockIn, clockOut, hours } = lampRoom();
  expect(clockOut(clockIn('06:00'), '20:30').code).toBe('shift_closed');
  expect(hours()).toEqual(['06:00–18:00 flagged']);
});

it('gives a clock-in during a gap to the next shift', () => {
  const { mine, clockIn } = lampRoom({ shiftHours: 8 });
  expect(mine.get('shift', mine.get('attendance', clockIn('15:00')).shiftId).startAt).toBe(mine.at('18:00'));
});

it('joins a second device’s clock-in, and takes the clock-out under either id', () => {
  const { clockIn, clockOut, hours } = lampRoom();
  clockIn('06:00');
  clockOut(clockIn('06:20'), '16:00');
  expect(hours()).toEqual(['06:00–16:00']);
});

it('keeps two spells apart when the earlier one syncs last', () => {
  const { clockIn, clockOut, hours } = lampRoom();
  const afternoon = clockIn('12:00');
  clockOut(clockIn('06:00'), '09:00');
  expect(hours()).toEqual(['06:00–09:00', '12:00–']);
  clockOut(afternoon, '16:00');
  expect(hours()).toEqual(['06:00–09:00', '12:00–16:00']);
});

it('clocks out of the open spell when the device knew only an earlier one', () => {
  const { clockIn, clockOut, hours } = lampRoom();
  const morning = clockIn('06:00');
  clockOut(morning, '09:00');
  clockIn('10:00');
  clockOut(morning, '16:00');
  expect(hours()).toEqual(['06:00–09:00', '10:00–16:00']);
});
