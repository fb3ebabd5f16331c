import { expect, it } from 'vitest';
import { dashboard, work } from '../../test/support/figures';
import { workingShift } from '../../test/support/workingShift';
import { stageHistory } from './stageHistory';

const drill = { activity: 'drill', unit: 'holes' };
const charge = { activity: 'charge', unit: 'holes' };

it('gives a place’s stages with their lengths and waits, a loader and its truck making one', () => {
  const { mine, ama, task, place: placeId } = workingShift();
  work(mine, '09:30', '10:15', 60, { placeId, ...charge });
  work(mine, '06:30', '09:00', 60, { placeId, ...drill });
  work(mine, '12:00', '13:00', 50, { placeId });
  mine.act(ama, task, '12:10', 'start');
  work(mine, '13:30', '13:45', 1, { placeId, activity: 'scale' });
  mine.clock('14:00');
  expect(stageHistory(mine.records.all('task'), mine.now)).toMatchObject([
    { activity: 'drill', minutes: 150, waitMinutes: null },
    { activity: 'charge', minutes: 45, waitMinutes: 30 },
    { activity: 'muck', minutes: 120, waitMinutes: 105, to: null },
    { activity: 'scale', minutes: 15, waitMinutes: 0 },
  ]);
});

it('averages completed stages and the waits before them, across a change of shift', () => {
  const { mine, ama, task, place: placeId } = workingShift();
  const other = mine.place('L4 Heading 14');
  work(mine, '07:00', '09:00', 60, { placeId: other, ...drill });
  work(mine, '09:20', '10:00', 60, { placeId: other, ...charge });
  mine.act(ama, task, '12:00', 'complete', { qty: 100 });
  work(mine, '13:00', '17:00', 60, { placeId, ...drill });
  mine.clock('18:00').publish();
  work(mine, '19:00', '20:00', 60, { placeId, ...charge });
  expect(dashboard(mine).stages).toEqual([
    { activity: 'drill', count: 2, averageMinutes: 180, averageWaitMinutes: 60 },
    { activity: 'charge', count: 2, averageMinutes: 50, averageWaitMinutes: 70 },
  ]);
});

it('counts work that was carried over as one stage, once it is complete', () => {
  const { mine, ama, task, place: placeId } = workingShift();
  work(mine, '14:00', '15:00', 60, { placeId, ...charge });
  mine.act(ama, task, '16:00', 'start');
  mine.act(ama, task, '17:30', 'progress', { qty: 60 });
  mine.clock('18:00').publish();
  const muck = () => dashboard(mine).stages.find(({ activity }) => activity === 'muck');
  expect(muck()).toMatchObject({ count: 0, averageMinutes: null, averageWaitMinutes: 60 });
  work(mine, '19:00', '19:30', 40, { placeId, carriedFromId: task, targetQty: 40 });
  const once = { count: 1, averageMinutes: 150, averageWaitMinutes: 60 };
  expect(muck()).toMatchObject(once);
  mine.clock('21:00');
  expect(muck()).toMatchObject(once);
});
