import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

test.each([
  ['operator', ['Report', 'More', 'My Tasks']],
  ['manager', ['Shift Board', 'Plan', 'Fleet', 'More', 'Dashboard']],
])('every tab of the %s draws', async (as, tabs) => {
  await renderApp({ as });
  expect(screen.getAllByRole('tab')).toHaveLength(tabs.length);
  for (const name of tabs) {
    await press(new RegExp(`^${name}`), 'tab');
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('the local push channel raises an order that the fake server takes', async () => {
  const { records, user, push, send } = await renderApp({ as: 'operator' });
  const task = records.where('task', 'operatorId', user.id).find(({ status }) => status === 'in_progress')!;
  await send('supervisor', 'task', 'update', task.id, { action: 'cancel' });
  await waitFor(() => expect(push.tray).toMatchObject([{ taskId: task.id }]));
});
