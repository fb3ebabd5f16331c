import { expect, it } from 'vitest';
import { dashboard } from '../../../../test/support/figures';
import { workingShift } from '../../../../test/support/workingShift';
import { firstValues, problemsOf, statusChanges } from './statusForm';

const typed = (time: string, date: string | null = null) => ({ kind: 'typed', time, date }) as const;

function form(time: string, changes: object) {
  const { mine, loader } = workingShift();
  const { shift } = mine;
  mine.clock(time);
  const values = { ...firstValues(mine.get('equipment', loader), shift, mine.mine, mine.now), ...changes };
  return {
    problems: Object.entries(problemsOf(values, mine.mine, mine.now)).map(
      ([name, { message }]) => `${name}: ${message}`,
    ),
    save() {
      for (const { entity, payload } of statusChanges(loader, values, mine.mine, mine.now))
        mine.create(mine.manager, entity, payload);
      return { ...mine.get('equipment', loader), availability: dashboard(mine).shifts[0]!.availabilityPct };
    },
  };
}

it.each([
  [{}, 'reason: Choose a reason'],
  [{ reason: 'Other', details: ' ' }, 'details: Say what the reason is'],
  [{ reason: 'Tyres', from: typed('25:00') }, 'from: Enter a time like 06:30'],
  [{ reason: 'Tyres', from: typed('13:00', '2027-01-07') }, 'from: That time has not come yet'],
  [
    { reason: 'Tyres', from: typed('11:00'), over: true, to: typed('13:00') },
    'to: The end must be after the start, and no later than now',
  ],
])('refuses %j at noon', (changes, problem) => {
  expect(form('12:00', changes).problems).toEqual([problem]);
});

it('sets a unit down from an earlier time, with its reason and details', () => {
  const { problems, save } = form('12:00', { reason: 'Tyres', details: 'Left rear', from: typed('0900') });
  expect([problems, save()]).toMatchObject([
    [],
    { status: 'down', statusReason: 'Tyres: Left rear', availability: 75 },
  ]);
});

it('keeps a correction to a past shift inside that shift', () => {
  const { save } = form('40:00', {
    reason: 'Engine',
    from: typed('12:00', '2027-01-07'),
    to: typed('15:00', '2027-01-07'),
  });
  expect(save()).toMatchObject({ status: 'available', availability: 75 });
});
