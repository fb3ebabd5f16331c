import { HOUR } from '../../domain/time';
import { button, field, onServer } from './support/finders';
import { addLoad, card, complete, expectBanner, MUCK, openComplete, start } from './support/operator';
import { expect, test } from './support/test';

test('a task cancelled while it is completed offline stays cancelled, and says so once', async ({
  mine,
  open,
  signal,
}) => {
  const id = await mine.addTask();
  await mine.publish();
  const page = await open(mine.a);
  await start(page, MUCK);
  await expectBanner(page, 'All synced');

  await signal(page, 'off');
  await mine.supervisor.act(id, { action: 'cancel' });
  for (let loads = 0; loads < 3; loads++) await addLoad(page);
  await complete(page);
  await signal(page, 'on');

  await expectBanner(page, 'All synced');
  const message = page.getByText('Task was cancelled by supervisor; your report was kept as a note', {
    exact: true,
  });
  await expect(message).toHaveCount(1);
  await expect(message).toBeInViewport({ ratio: 1 });
  await onServer(mine.supervisor, (records) => [
    records.get('task', id),
    records.all('taskEntry').find(({ action }) => action === 'complete'),
  ]).toMatchObject([{ status: 'cancelled' }, { qty: 30, keptAsNote: true }]);

  await button(page, 'Got it').click();
  await expect(message).toHaveCount(0);
  await button(page, 'Show 1 finished task').click();
  await expect(card(page, MUCK)).toContainText('Cancelled');
  await onServer(mine.supervisor, (records) =>
    records.all('notice').flatMap(({ kind, acknowledgedAt }) => (acknowledgedAt ? kind : [])),
  ).toEqual(['cancelled']);
});

test('what is typed into Complete outlives the task being changed and then moved, and still counts', async ({
  mine,
  open,
}) => {
  const id = await mine.addTask();
  await mine.publish();
  const page = await open(mine.a);
  await start(page, MUCK);
  const sheet = await openComplete(page);
  await field(sheet, 'Quantity').fill('85');
  await field(sheet, 'Notes (optional)').fill('Wet muck');

  await mine.supervisor.act(id, { action: 'assign', targetQty: 150 });
  await expect(sheet).toContainText('target to 150 t');
  await mine.supervisor.act(id, { action: 'assign', operatorId: mine.b.user.id });
  await expect(sheet).toContainText('moved to Boadi');
  await page.keyboard.type(' at the face');
  await button(sheet, 'Complete').click();

  await onServer(mine.supervisor, (records) => [
    records.get('task', id),
    records.all('taskEntry').find(({ action }) => action === 'complete'),
  ]).toMatchObject([
    { status: 'done', actualQty: 85, operatorId: mine.b.user.id },
    { operatorId: mine.a.user.id, note: 'Wet muck at the face' },
  ]);
  await expect(page.getByText('your report still counts')).toBeVisible();
  await expect(button(page, 'Report my total')).toBeHidden();
});

test('after a handover each operator gives their own total, the second at the shift’s end', async ({
  mine,
  open,
  signal,
  advance,
}) => {
  const id = await mine.addTask({ targetQty: 250 });
  await mine.publish();
  await mine.a.act(id, { action: 'start' });
  await mine.a.act(id, { action: 'progress', qty: 110 });
  await mine.supervisor.act(id, { action: 'assign', operatorId: mine.b.user.id });

  const first = await open(mine.a);
  await expect(first.getByText(`${MUCK} moved to Boadi`)).toBeVisible();
  await button(first, 'Got it').click();
  await signal(first, 'off');
  await button(first, 'Report my total').click();
  await expect(field(first, 'Quantity')).toHaveValue('110');
  await field(first, 'Quantity').fill('120');
  await button(first, 'Send total').click();
  await expect(first.getByText('No tasks yet')).toBeVisible();
  await signal(first, 'on');

  const second = await open(mine.b);
  await expect(card(second, MUCK)).toContainText(/Handed over.*Others did 120 t/s);
  await start(second, MUCK, 'Resume');
  await addLoad(second);
  await expect(card(second, MUCK)).toContainText(/130 of 250 t.*Sent/s);
  await advance(10 * HOUR);
  await button(second, 'Report my total').click();
  await expect(field(second, 'Quantity')).toHaveValue('10');
  await field(second, 'Quantity').fill('130');
  await button(second, 'Send total').click();

  await onServer(mine.supervisor, (records) =>
    Object.fromEntries(records.get('task', id)!.credits.map(({ operatorId, qty }) => [operatorId, qty])),
  ).toEqual({ [mine.a.user.id]: 120, [mine.b.user.id]: 130 });
});

test('a notification’s link brings its task into view', async ({ mine, open }) => {
  for (const activity of ['drill', 'charge', 'blast', 'muck']) await mine.addTask({ activity });
  const last = await mine.addTask({ activity: 'survey', priority: 5 });
  await mine.publish();
  const page = await open(mine.a, { path: `/tasks?taskId=${last}` });
  await expect(button(page, 'Start Survey at L4 Heading 12')).toBeInViewport();
});
