import { expect, test } from 'vitest';
import { TestDevice } from '../support/device';
import { testClock } from '../support/server';
import saved from './savedStore-1.0.json';

// A tablet in the field holds exactly this. Never write it afresh: add a file for a new format beside it.
test('a store saved by release 1.0 opens whole with no signal', async () => {
  const tablet = new TestDevice({ url: '', clock: testClock('2027-01-07T09:00:00.000Z') });
  tablet.network.hasSignal = false;
  for (const [key, text] of Object.entries(saved.storage)) tablet.storage.values.set(key, text);
  for (const [key, text] of Object.entries(saved.keystore)) tablet.hardware.keystore!.values.set(key, text);
  await tablet.start();

  expect(tablet.workspace.user.get().displayName).toBe('Abena');
  expect(tablet.app.preferences.values.get().theme).toBe('dark');
  expect(tablet.waiting.map(({ payload }) => payload)).toEqual([
    { action: 'start' },
    { action: 'complete', qty: 140, note: 'Wet muck' },
  ]);
  expect(tablet.outcomes).toMatchObject([{ code: 'task_cancelled', items: [{ payload: { qty: 25 } }] }]);
  expect(tablet.records.get('task', tablet.waiting[0].recordId)).toMatchObject({
    actualQty: 140,
    activeMinutes: 30,
  });
  expect(tablet.hardware.reports).toEqual([]);
});
