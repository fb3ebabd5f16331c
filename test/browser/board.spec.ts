import { DAY, HOUR } from '../../domain/time';
import { expectAccessible } from './support/accessibility';
import { attention, choice, flag, placeRow, taskCard } from './support/board';
import { button, dialog, field, onServer } from './support/finders';
import { expect, test } from './support/test';

test('the board lists every place, and narrows by search, filter and a Dashboard figure', async ({
  mine,
  open,
}) => {
  await mine.addTask();
  await mine.publish();
  const board = await open(mine.supervisor, { size: 'wall', path: '/board?focus=tonnes' });
  const [heading, stope] = [placeRow(board), placeRow(board, 'L5 Stope 3')];
  await expect(heading).toContainText(/Planned.*Abena.*LD-01.*0 \/ 100 t/);

  await mine.manager.create('place', { name: 'L5 Stope 3', level: 'L5', type: 'stope' });
  await expect(board.getByRole('option', { name: 'L5' })).toBeAttached();
  await expect(stope).toBeHidden();
  await button(board, 'Clear filter').click();
  await expect(stope).toContainText('Idle');

  await board.getByRole('searchbox').fill('ld01');
  await expect(stope).toBeHidden();
  await expect(heading).toBeVisible();
  await board.getByLabel('Status', { exact: true }).selectOption('Paused');
  await button(board, 'Show every place').click();
  await board.getByLabel('Level').selectOption('L5');
  await expect(heading).toBeHidden();
  await board.getByLabel('Level').selectOption('Any level');

  await heading.click();
  await expect(taskCard(board)).toBeVisible();
  await expect(stope).toBeVisible();
  await expectAccessible(board);
});

test('the board says Live only while it is, and catches up afterwards', async ({
  mine,
  open,
  signal,
  advance,
}) => {
  const taskId = await mine.addTask();
  await mine.publish();
  const board = await open(mine.supervisor);
  const live = board.getByText('Live', { exact: true });
  await expect(live).toBeVisible();

  await signal(board, 'silent');
  await mine.a.act(taskId, { action: 'start' });
  await advance(150_000);
  await expect(board.getByText('As of 08:00 · 2 min old')).toBeVisible();
  await expect(live).toBeHidden();
  await expect(placeRow(board)).toContainText('Planned');
  await expectAccessible(board);

  await signal(board, 'on');
  await expect(placeRow(board)).toContainText('In progress');
  await expect(live).toBeVisible();
});

test('a wall screen follows the shift change, and unfinished work is carried over', async ({
  mine,
  open,
  advance,
}) => {
  const taskId = await mine.addTask({ activity: 'drill', unit: 'holes', targetQty: 60 });
  await mine.publish();
  await mine.a.act(taskId, { action: 'start' });
  await mine.a.act(taskId, { action: 'progress', qty: 38 });
  const board = await open(mine.supervisor, { size: 'wall' });
  await expect(button(board, 'Shift: Day shift · Thu 7 Jan')).toBeVisible();

  await advance(10.5 * HOUR);
  await expect(button(board, 'Shift: Night shift · Thu 7 Jan')).toBeVisible();
  await expect(placeRow(board)).toContainText(/Day shift.*In progress/);
  await advance(2 * HOUR);
  await expect(placeRow(board)).toContainText('No tasks');

  await placeRow(board).click();
  await button(board, 'Carry over').click();
  await button(board, 'Carry over 22 holes').click();
  await expect(placeRow(board)).toContainText('0 / 22 holes');
  await expect(taskCard(board, 'Drill')).toContainText('38 holes already counted');
  await expect(board.getByText('Live', { exact: true })).toBeVisible();
});

test('an older shift is read from the server, and only a Manager can correct it', async ({
  mine,
  open,
  advance,
}) => {
  const taskId = await mine.addTask();
  await mine.publish();
  await mine.a.act(taskId, { action: 'start' });
  await mine.a.act(taskId, { action: 'complete', qty: 90 });
  await advance(5 * DAY);

  const board = await open(mine.supervisor);
  await button(board, /^Shift:/).click();
  await button(board, 'Older shifts').click();
  await choice(board, 'Day shift · Thu 7 Jan').click();
  await expect(placeRow(board)).toContainText('90 / 100 t');
  await placeRow(board).click();
  await expect(board.getByText('Abena completed with 90 t')).toBeVisible();
  await expect(board.getByText('Only a Manager can correct it.')).toBeVisible();
  await expect(taskCard(board).getByRole('button')).toHaveCount(0);

  const { pathname, search } = new URL(board.url());
  const manager = await open(mine.manager, { path: pathname + search });
  await button(manager, 'Correct quantity').click();
  await field(manager, 'Quantity').fill('84');
  await field(manager, 'Reason').fill('Survey pick-up');
  await button(manager, 'Save correction').click();
  await onServer(
    mine.manager,
    async () => (await mine.manager.get(`/history/shifts/${mine.shiftId}`)).body.changes.task,
  ).toMatchObject([{ actualQty: 84 }]);
  await expect(taskCard(manager)).toContainText('84 / 100 t');
});

test('each line of Needs attention goes when its action is taken', async ({ mine, open }) => {
  const kojo = await mine.join('Kojo', 'operator');
  const [first, second] = [await mine.addTask(), await mine.addTask({ operatorId: mine.b.user.id })];
  await mine.addTask({ activity: 'scale', operatorId: null, equipmentId: null });
  await mine.publish();
  await mine.a.act(first, { action: 'start' });
  await mine.a.act(first, { action: 'pause', category: 'breakdown', note: 'Brakes', unitDown: true });
  await mine.b.act(second, { action: 'start' });
  await mine.b.create('delay', { category: 'no_services', note: 'No water' });
  await kojo.create('attendance');
  const board = await open(mine.supervisor, { size: 'wall', colorScheme: 'dark' });
  const restarted = flag(board, 'Boadi started LD-01 although it was reported down');
  await expect(restarted).toBeVisible();
  await expectAccessible(board);

  await button(restarted, 'Check unit').click();
  await button(board, 'Yes, it can run').click();
  await button(flag(board, 'No services reported'), 'End delay').click();
  await button(dialog(board, 'End this delay?'), 'End delay').click();
  await button(flag(board, 'Kojo is clocked in with nothing left to do'), 'Give work').click();
  await choice(board, 'Scale at L4 Heading 12').click();
  await button(board, 'Confirm').click();
  await expect(attention(board)).not.toContainText(/reported|nothing left|no operator/);
});
