import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, instant, MINUTE } from '../../../domain/time';
import { CorrectedClock } from './CorrectedClock';

const START = Date.parse('2027-01-07T08:00:00Z');

function synced(error: number) {
  const device = { time: START, error, asleep: 0 };
  const clock = new CorrectedClock({
    now: () => device.time + device.error,
    uptime: () => device.time - START - device.asleep,
    after: () => () => undefined,
  });
  clock.beginExchange()(instant(START));
  return { device, clock };
}

test('a slow reply does not set the time back behind a tap made while it travelled', () => {
  const { device, clock } = synced(0);
  const receive = clock.beginExchange();
  device.time += 10_000;
  const tappedAt = clock.now();
  receive(instant(START));
  expect(clock.now()).toBe(tappedAt);
});

test('a sync caps a time that has run ahead', () => {
  const { device, clock } = synced(0);
  device.error = 3 * HOUR;
  clock.now();
  clock.beginExchange()(instant(START));
  expect(clock.now()).toBe(instant(START));
});

test.each([-START, 3 * HOUR])(
  'a clock that was %d ms out and is set right offline keeps the true time',
  (error) => {
    const { device, clock } = synced(error);
    Object.assign(device, { time: START + MINUTE, error: 0 });
    expect(clock.now()).toBe(instant(device.time));
  },
);

test('time asleep still counts after the clock is turned back', () => {
  const { device, clock } = synced(0);
  device.error = -DAY;
  clock.now();
  Object.assign(device, { time: START + 2 * HOUR, asleep: 2 * HOUR });
  expect(clock.now()).toBe(instant(device.time));
});

test('whatever the device’s clock does between syncs, no stamp is earlier than the one before', () => {
  const step = fc.tuple(fc.nat(HOUR), fc.integer({ min: -START, max: START }));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const { device, clock } = synced(0);
      const stamps = steps.map(([wait, error]) => {
        Object.assign(device, { time: device.time + wait, error });
        return clock.now();
      });
      expect(stamps).toEqual([...stamps].sort());
    }),
    { seed: 1 },
  );
});
