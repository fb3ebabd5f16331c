import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { logOf } from '../../../domain/taskLog';
import { press, renderApp } from '../support/renderApp';

const MUCK = 'Muck at North Drive';

const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const banner = (words: string) => screen.findByRole('button', { name: `Sync status: ${words}` });

/** The demo's operator is at work, and is given one more task: 100 t with a 10.2 t loader. */
async function withNewTask() {
  const app = await renderApp({ as: 'operator' });
  const running = app.records
    .where('task', 'operatorId', app.user.id)
    .find(({ status }) => status === 'in_progress')!;
  const [id, placeId, equipmentId] = [randomUUID(), randomUUID(), randomUUID()];
  await app.send('manager', 'place', 'create', placeId, { name: 'North Drive', level: '9', type: 'heading' });
  await app.send('manager', 'equipment', 'create', equipmentId, {
    code: 'LH-99',
    kind: 'loader',
    capacityT: 10.2,
  });
  const work = { activity: 'muck', targetQty: 100, unit: 't', priority: 1, placeId, equipmentId };
  await app.send('supervisor', 'task', 'create', id, {
    ...work,
    shiftId: running.shiftId,
    operatorId: app.user.id,
  });
  await screen.findByText(`New task: ${MUCK}`);
  return { ...app, running, id, equipmentId };
}

test('an operator works a task with no signal and a restart, and all of it arrives', async () => {
  const { records, user, setSignal, relaunch, running, id } = await withNewTask();
  await banner('All synced');
  await setSignal(false);

  await press('Got it');
  await press(`Start ${MUCK}`);
  await press('Waiting for blast');
  for (let loads = 0; loads < 4; loads++) await press('+ 1 load (10.2 t)');
  await press('Pause');
  await press('Ventilation');
  await banner('No signal · 8 unsynced changes');

  await relaunch();
  await press(`Resume ${MUCK}`);
  await press('Undo, back to 30.6 t');
  await press('Complete');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('30.6');
  type('Quantity', '-5');
  await press('Complete');
  await screen.findByText('Quantity must be at least 0');
  type('Quantity', '400');
  await press('Complete');
  await press('Yes, 400 t');
  await press('Clock out');
  await banner('No signal · 12 unsynced changes');
  expect(logOf(records, id)).toEqual([]);

  await setSignal(true);
  await banner('All synced');
  expect(
    logOf(records, id)
      .map(({ action, qty }) => qty ?? action)
      .join(),
  ).toBe('start,10.2,20.4,30.6,40.8,pause,resume,30.6,400');
  expect(records.get('task', id)).toMatchObject({ status: 'done', actualQty: 400 });
  expect(records.get('task', running.id)).toMatchObject({ status: 'paused', pausedBy: 'delay' });
  expect(records.where('delay', 'taskId', id)).toMatchObject([{ category: 'ventilation' }]);
  expect(records.where('attendance', 'userId', user.id).filter(({ clockOut }) => !clockOut)).toEqual([]);
});

test('a quantity being typed outlives a cancellation, and is kept as a note', async () => {
  const { records, send, running } = await withNewTask();
  await press('Complete');
  type('Quantity', '3,5');
  await send('supervisor', 'task', 'update', running.id, { action: 'cancel' });
  await screen.findByText('You can still send this. It will be kept.');
  await press('Complete');

  await screen.findByText('Task was cancelled by supervisor; your report was kept as a note');
  expect(logOf(records, running.id).find(({ action }) => action === 'complete')).toMatchObject({
    qty: 3.5,
    keptAsNote: true,
  });
});

test('a breakdown reported on a unit from the picker sets it down when it cannot run', async () => {
  const { records, equipmentId } = await withNewTask();
  await press('Report', 'tab');
  if (Platform.OS === 'ios') await press(/^Unit/);
  fireEvent(screen.getAllByLabelText('Unit').at(-1)!, 'valueChange', equipmentId);
  await press('Breakdown', 'radio');
  type('What happened (optional)', 'Burst hose');
  await press('Send report');
  await press('No, it is down');

  await waitFor(() =>
    expect(records.get('equipment', equipmentId)).toMatchObject({
      status: 'down',
      statusReason: 'Burst hose',
    }),
  );
  await press('End Breakdown report');
  await waitFor(() =>
    expect(records.where('delay', 'equipmentId', equipmentId)).toMatchObject([{ endAt: expect.any(String) }]),
  );
});

test('a second tap while a slow device is still storing the first sends one report', async () => {
  const { records } = await withNewTask();
  await press('Report', 'tab');
  await press('Ventilation', 'radio');
  type('What happened (optional)', 'Duct torn');
  const write = jest.mocked(AsyncStorage.multiSet);
  const usual = write.getMockImplementation()!;
  let finish = () => {};
  const slow = new Promise<void>((resolve) => (finish = resolve));
  write.mockImplementation((pairs) => slow.then(() => usual(pairs)));
  await press('Send report');
  await press('Send report');
  write.mockImplementation(usual);
  finish();

  const reports = () => records.all('delay').filter(({ note }) => note === 'Duct torn');
  await waitFor(() => expect(reports()).not.toEqual([]));
  await banner('All synced');
  expect(reports()).toHaveLength(1);
});
