import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { plus } from '../time';
import { timeClockOf } from './timeClock';

function atTheLampRoom() {
  const mine = new TestMine();
  const ama = mine.person('Ama');
  return {
    mine,
    clockIn: (time: string) => mine.create(ama, 'attendance', {}, time),
    clockOut: (id: string, time: string) =>
      mine.send(ama, 'attendance', 'update', id, { action: 'clockOut' }, time),
    at: (time: string) => timeClockOf(mine.clock(time).records, ama, mine.now),
  };
}

describe('the time clock', () => {
  it('names the shift that a clock-in would be for', () => {
    const { mine, at } = atTheLampRoom();
    expect(at('16:59')).toMatchObject({ state: 'not_in', shift: { startAt: mine.at('06:00') } });
    expect(at('17:50')).toMatchObject({ state: 'not_in', shift: { startAt: mine.at('18:00') } });
  });

  it('offers Clock out after the automatic one, and counts the hours up to the real one', () => {
    const { clockIn, clockOut, at } = atTheLampRoom();
    const attendanceId = clockIn('17:50');
    expect(at('24:30')).toMatchObject({ state: 'in', attendanceId, minutes: 400 });
    expect(at('30:05')).toMatchObject({ state: 'in', attendanceId, minutes: 735 });
    clockOut(attendanceId, '30:10');
    expect(at('31:00')).toMatchObject({ state: 'out', minutes: 740 });
  });

  it('offers Clock in again once the shift has closed on someone who forgot to clock out', () => {
    const { clockIn, at } = atTheLampRoom();
    clockIn('06:00');
    expect([at('19:59').state, at('20:00').state]).toEqual(['in', 'not_in']);
  });

  it('counts by the minute on the clock, as Crew does', () => {
    const { mine, clockIn, at } = atTheLampRoom();
    const attendance = mine.get('attendance', clockIn('08:00'));
    mine.records.put('attendance', { ...attendance, clockIn: plus(attendance.clockIn, 40_000) });
    expect(at('18:00')).toMatchObject({ minutes: 600 });
  });

  it('adds up two spells in one shift, without the gap between them', () => {
    const { clockIn, clockOut, at } = atTheLampRoom();
    clockOut(clockIn('06:00'), '08:00');
    const attendanceId = clockIn('09:00');
    expect(at('09:30')).toMatchObject({ state: 'in', attendanceId, minutes: 150 });
  });
});
