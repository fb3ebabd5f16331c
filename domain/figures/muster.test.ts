import { expect, it } from 'vitest';
import { workingShift } from '../../test/support/workingShift';
import { muster } from './muster';

it('lists who clocked in with their hours, and who is expected but absent', () => {
  const { mine, ama, ben, task } = workingShift();
  const shiftId = mine.shift.id;
  const crewId = mine.create(mine.manager, 'crew', { name: 'A crew' });
  const [cara, , eve] = ['Cara', 'Dov', 'Eve'].map((name) => mine.person(name, 'operator', { crewId }));
  mine.person('Gus', 'supervisor', { crewId });
  mine.send(mine.manager, 'user', 'update', eve!, { active: false });
  mine.send(mine.supervisor, 'shift', 'update', shiftId, { crewId });
  const roll = () =>
    muster(mine.records, mine.get('shift', shiftId), mine.now).map(
      ({ user, standing, minutes, worked }) =>
        `${user.displayName} ${standing} ${minutes}${worked ? ' worked' : ''}`,
    );

  mine.create(cara!, 'attendance', {}, '2027-01-07T06:10:40Z');
  mine.send(
    ben,
    'attendance',
    'update',
    mine.create(ben, 'attendance', {}, '06:30'),
    { action: 'clockOut' },
    '08:00',
  );
  mine.act(ama, task, '09:00', 'start');
  expect(roll()).toEqual(['Ama absent 0 worked', 'Ben out 90', 'Cara in 170', 'Dov absent 0']);

  mine.send(
    ben,
    'attendance',
    'update',
    mine.create(ben, 'attendance', {}, '16:50'),
    { action: 'clockOut' },
    '18:10',
  );
  mine.clock('23:00').person('Fay', 'operator', { crewId });
  expect(roll()).toEqual(['Ama absent 0 worked', 'Ben out 170', 'Cara out 710', 'Dov absent 0']);
});
