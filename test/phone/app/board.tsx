import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

test('a supervisor with no signal moves work off a broken unit, and the order goes when signal returns', async () => {
  const { records, send, setSignal } = await renderApp({
    as: 'supervisor',
    demo: { places: 5 },
    permission: 'undetermined',
  });
  await screen.findByText('Live');
  const [placeId, equipmentId, spareId, taskId] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const { shiftId, operatorId } = records.all('task').find(({ status }) => status === 'in_progress')!;
  await send('manager', 'place', 'create', placeId, { name: 'Sump 1', level: '1', type: 'other' });
  await send('manager', 'equipment', 'create', equipmentId, { code: 'LH-90', kind: 'loader' });
  await send('manager', 'equipment', 'create', spareId, { code: 'LH-91', kind: 'loader' });
  const work = { activity: 'muck', targetQty: 100, unit: 't', priority: 1 };
  await send('manager', 'task', 'create', taskId, { ...work, shiftId, placeId, operatorId, equipmentId });
  const at = records.get('shift', shiftId)!.startAt;
  await send('manager', 'equipmentEvent', 'create', randomUUID(), {
    equipmentId,
    status: 'down',
    reason: 'Hose',
    at,
  });

  await press(/LH-90 is down, 1 task waiting on it/);
  expect(screen.queryByText('Get notified when your tasks change.')).toBeNull();
  await setSignal(false);
  await press('Reassign unit');
  await press(/LH-91/, 'radio');
  await press('Confirm');
  await screen.findByText('Queued');
  expect(screen.queryByText('Live')).toBeNull();
  expect(records.get('task', taskId)?.equipmentId).toBe(equipmentId);

  await setSignal(true);
  await waitFor(() => expect(records.get('task', taskId)?.equipmentId).toBe(spareId));
  await screen.findByText('Not delivered');
});
