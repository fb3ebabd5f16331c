import { describe, expect, test } from 'vitest';
import { shiftAt } from '../../domain/shifts';
import { DAY, plus } from '../../domain/time';
import { FakeServer } from '../fake/FakeServer';

const NOON = '2027-03-10T12:00:00.000Z';

async function seeded(now: string, options = {}) {
  const clock = { time: now, now: () => Date.parse(clock.time) };
  const server = new FakeServer(clock);
  const demo = await server.seed(options);
  const { records } = server.member(demo.logins[0].email).organization;
  const running = () => records.where('task', 'shiftId', shiftAt(records, clock.time).id);
  return { ...demo, server, clock, records, running };
}

describe('the demo mine', () => {
  test('passes the rules whole, with two weeks of history and a login for each role', async () => {
    const { refusals, logins, records } = await seeded(NOON);
    expect(refusals).toEqual([]);
    expect(logins.map(({ role }) => role)).toEqual(['manager', 'supervisor', 'operator', 'operator']);
    expect(['place', 'equipment', 'crew'].map((entity) => records.all(entity).length)).toEqual([20, 15, 3]);
    expect(new Set(records.all('place').map(({ level }) => level)).size).toBe(4);
    expect(records.all('shift').filter(({ publishedAt }) => publishedAt)).toHaveLength(29);
    expect(records.all('equipment').map(({ status }) => status)).toContain('down');
    expect(records.all('shift').filter(({ startAt, crewId }) => startAt > NOON && !crewId)).toEqual([]);
  });

  test.each(['05:59', '06:00', '06:20', '08:01', '12:45', '17:40'])(
    'has work begun in the shift at %s',
    async (time) => {
      const { refusals, running } = await seeded(`2027-03-10T${time}:00.000Z`, { days: 1, timeZone: 'UTC' });
      expect(refusals).toEqual([]);
      expect(running().some(({ startedAt }) => startedAt)).toBe(true);
    },
  );

  test.each([0.01, 0.5, 3, 90])(
    'has a shift under way when it is started again %d days later',
    async (days) => {
      const { server, clock, running } = await seeded(NOON, { days: 2 });
      clock.time = plus(NOON, days * DAY);
      const { refusals } = await server.seed({ days: 2 }, NOON);
      expect(refusals).toEqual([]);
      expect(running().map(({ status }) => status)).toContain('in_progress');
    },
  );

  test('is the same mine for the same seed, at the size asked for', async () => {
    const size = { places: 60, units: 30, people: 70, tasksPerShift: 50, days: 1 };
    const [first, again, other] = await Promise.all(
      [size, size, { ...size, seed: 'b' }].map((o) => seeded(NOON, o)),
    );
    expect(['place', 'equipment', 'user'].map((entity) => first.records.all(entity).length)).toEqual([
      60, 30, 70,
    ]);
    expect(first.running()).toHaveLength(50);
    expect(again.running()).toEqual(first.running());
    expect(other.running()).not.toEqual(first.running());
  });
});
