import fc from 'fast-check';
import { HOUR } from '../../domain/time';
import { FAULTS } from './Airwaves';

export const OPERATORS = ['Abena', 'Boadi', 'Chipo'];
export const SUPERVISORS = ['Sena', 'Tendai'];

const upTo = (max: number) => fc.noBias(fc.nat(max));
const device = upTo(OPERATORS.length + SUPERVISORS.length - 1);
const happening = (weight: number, kind: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), device, ...fields }),
});

/** What happens in a shift, in order. A tap's dice pick among whatever its device shows at the time. */
const happenings = fc.array(
  fc.oneof(
    happening(30, 'tap', { dice: fc.array(upTo(119), { minLength: 6, maxLength: 6 }) }),
    happening(7, 'wait', { minutes: fc.constantFrom(0.1, 0.3, 2, 15, 30, 50, 130, 280) }),
    happening(6, 'signal', { on: fc.constantFrom(true, false, false) }),
    happening(6, 'faults', { faults: fc.array(fc.constantFrom(...FAULTS), { minLength: 1, maxLength: 4 }) }),
    happening(2, 'stragglers'),
    happening(4, 'powerCut', { afterWrites: upTo(9) }),
    happening(2, 'wrongClock', {
      by: fc.constantFrom(0, 3 * HOUR, -3 * HOUR, 40 * HOUR, -Date.UTC(2027, 0)),
    }),
  ),
  { maxLength: 60, size: 'max' },
);

/** `owners` says whose each device is. In half the shifts Abena has a phone as well as a tablet. */
export const schedules = fc.record({
  owners: fc.constantFrom(OPERATORS, ['Abena', 'Abena', 'Boadi']).map((names) => [...names, ...SUPERVISORS]),
  happenings,
});
