import type { Page } from '@playwright/test';
import { MINUTE } from '../../domain/time';
import { CANCELLED_MESSAGE } from '../../domain/words';
import { expectAccessible } from './support/accessibility';
import { attention, choice, flag, placeRow, taskCard } from './support/board';
import { button, dialog, field, onServer } from './support/finders';
import { expect, test } from './support/test';

/** Counts the taps that reach the page from now on. */
async function countTaps(page: Page) {
  const taps = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    addEventListener('pointerdown', () => seen.count++, true);
    return seen;
  });
  return () => taps.evaluate(({ count }) => count);
}

test('a breakdown goes from report to acknowledged reassignment, in at most four taps each', async ({
  mine,
  open,
}) => {
  await mine.manager.create('equipment', { code: 'DJ-01', kind: 'drill_jumbo' });
  await mine.manager.create('equipment', { code: 'LD-02', kind: 'loader', capacityT: 10 });
  await mine.addTask();
  await mine.publish();
  const [board, abena, boadi] = await Promise.all([open(mine.supervisor), open(mine.a), open(mine.b)]);

  await button(abena, /^Start/).click();
  await expect(placeRow(board)).toContainText('In progress');
  await button(abena, /^\+ 1 load/).click();
  await button(abena, 'Pause').click();
  await button(abena, 'Breakdown').click();
  await button(abena, 'No, it is down').click();

  const down = flag(board, 'LD-01 is down, 1 task waiting on it');
  const unitTaps = await countTaps(board);
  await button(down, 'Reassign').click();
  await expect(board.getByRole('radio').first()).toContainText('LD-02');
  await expectAccessible(board);
  await choice(board, 'LD-02').click();
  await button(board, 'Confirm').click();
  await expect(down).toBeHidden();
  expect(await unitTaps()).toBe(3);
  await expect(abena.getByRole('group', { name: 'Muck at L4 Heading 12' })).toContainText('LD-02');

  const operatorTaps = await countTaps(board);
  await placeRow(board).click();
  await button(board, 'Reassign operator').click();
  await choice(board, 'Boadi').click();
  await button(board, 'Confirm').click();
  await expect(taskCard(board)).toContainText('Handed over');
  expect(await operatorTaps()).toBe(4);

  await expect(taskCard(board)).toContainText(/New task for Boadi\W*Delivered/);
  await button(boadi, 'Got it').click();
  await expect(taskCard(board)).toContainText(/New task for Boadi\W*Acknowledged/);
  await expect(button(abena, /^Resume/)).toBeHidden();
  await button(boadi, /^Resume/).click();
  await expect(taskCard(board)).toContainText('In progress');
  await expect(taskCard(board)).toContainText('Abena 10 t');
});

test('an order to an operator with no signal is not delivered, then delivered, then acknowledged', async ({
  mine,
  open,
  signal,
  advance,
}) => {
  await mine.addTask({ operatorId: null });
  await mine.publish();
  const [board, abena] = await Promise.all([open(mine.supervisor, { size: 'wall' }), open(mine.a)]);
  await signal(abena, 'off');

  await button(flag(board, 'Muck at L4 Heading 12 has no operator'), 'Assign').click();
  await choice(board, 'Abena').click();
  await button(board, 'Confirm').click();
  await expect(placeRow(board)).toContainText('Not delivered');
  await advance(12 * MINUTE);
  const radio = flag(board, 'Change for Abena not delivered: use the radio');
  await expect(radio).toContainText(/1[12] min/);
  await expect(placeRow(board)).toContainText(/last heard 1\d min ago/);
  await button(radio, 'Told by radio').click();
  await expect(radio).toBeHidden();
  await expect(placeRow(board)).toContainText('Not delivered');

  await signal(abena, 'on');
  await expect(placeRow(board)).toContainText('Delivered');
  await button(abena, 'Got it').click();
  await expect(placeRow(board)).toContainText('Acknowledged');
});

test('a supervisor with no signal sees their order queued, and then who got there first', async ({
  mine,
  open,
  signal,
}) => {
  const kojo = await mine.join('Kojo', 'operator');
  const other = await mine.join('Yaa', 'supervisor');
  const taskId = await mine.addTask();
  await mine.publish();
  const board = await open(mine.supervisor, { path: `/places/${mine.placeId}` });
  await button(board, 'Reassign operator').click();
  await signal(board, 'off');

  await choice(board, 'Boadi').click();
  await button(board, 'Confirm').click();
  await expect(taskCard(board)).toContainText(/New task for Boadi\W*Queued/);
  await other.act(taskId, { action: 'assign', operatorId: kojo.user.id });
  await signal(board, 'on');

  await expect(taskCard(board)).toContainText('Yaa had already changed the operator to Kojo');
  await expect(taskCard(board)).toContainText('New task for Kojo');
  await button(taskCard(board), 'Dismiss').click();
  await expect(taskCard(board)).not.toContainText('Boadi');
});

test('a report on a cancelled task is kept as a note, which the supervisor counts', async ({
  mine,
  open,
  signal,
}) => {
  const taskId = await mine.addTask();
  await mine.publish();
  await mine.a.act(taskId, { action: 'start' });
  const [board, abena] = await Promise.all([open(mine.supervisor, { size: 'wall' }), open(mine.a)]);
  await button(abena, 'Complete').click();
  await signal(abena, 'off');
  await field(abena, 'Quantity').fill('96');
  await button(dialog(abena, 'Complete task'), 'Complete').click();

  await placeRow(board).click();
  await button(board, 'Cancel task').click();
  await button(dialog(board, 'Cancel this task?'), 'Cancel task').click();
  await expect(taskCard(board)).toContainText(/Cancellation for Abena\W*Not delivered/);
  await signal(abena, 'on');
  await expect(abena.getByText(CANCELLED_MESSAGE)).toBeVisible();

  const note = flag(board, 'Abena’s 96 t on Muck at L4 Heading 12 arrived after it was cancelled');
  await button(note, 'Count it').click();
  await expect(field(board, 'Quantity')).toHaveValue('96');
  await expect(field(board, 'Reason')).toHaveValue('The operator’s report arrived late');
  await field(board, 'Reason').clear();
  await button(board, 'Save correction').click();
  await expect(board.getByText('Give the reason for the correction')).toBeVisible();
  await field(board, 'Reason').fill('The rock was moved');
  await button(board, 'Save correction').click();
  await expect(note).toBeHidden();
  await onServer(mine.manager, (records) => records.get('task', taskId)).toMatchObject({
    status: 'cancelled',
    actualQty: 96,
  });
});

test('radio entry records an operator’s steps, now or at an earlier time', async ({ mine, open }) => {
  const taskId = await mine.addTask();
  await mine.publish();
  const board = await open(mine.supervisor, { path: `/places/${mine.placeId}` });
  async function callAt(time: string) {
    await button(board, 'Radio entry').click();
    await choice(board, 'At a time').click();
    await field(board, 'When: time').fill(time);
  }

  await callAt('0630');
  await button(board, 'Start').click();
  await callAt('0700');
  await button(board, 'Pause').click();
  await button(board, 'Ventilation').click();
  await callAt('0650');
  await button(board, 'Resume').click();
  await expect(board.getByText('That is before work stopped at 07:00')).toBeVisible();
  await field(board, 'When: time').fill('0710');
  await button(board, 'Resume').click();
  await callAt('0730');
  await button(board, 'Complete').click();
  await field(board, 'Quantity').fill('80');
  await button(board, 'Record complete').click();

  await expect(board.getByText('07:00 · Muck · Lasted 10 min · By radio, recorded by Sena')).toBeVisible();
  await onServer(mine.manager, (records) => records.get('task', taskId)).toMatchObject({
    status: 'done',
    activeMinutes: 50,
    credits: [{ operatorId: mine.a.user.id, qty: 80 }],
  });
});

test('all the tasks of a broken unit or of one operator move in one step', async ({ mine, open }) => {
  const spare = await mine.manager.create('equipment', { code: 'LD-02', kind: 'loader', capacityT: 10 });
  const placeId = await mine.manager.create('place', { name: 'L5 Stope 3', level: 'L5', type: 'stope' });
  await mine.addTask();
  await mine.addTask({ placeId });
  await mine.publish();
  await mine.supervisor.create('equipmentEvent', {
    equipmentId: mine.loaderId,
    status: 'down',
    reason: 'Hose',
  });
  await mine.supervisor.create('equipmentEvent', {
    equipmentId: spare,
    status: 'maintenance',
    reason: 'Service',
  });
  const board = await open(mine.supervisor, { size: 'desk' });

  await button(flag(board, 'LD-01 is down, 2 tasks waiting on it'), 'Reassign').click();
  await choice(board, 'LD-02').click();
  await button(board, 'Confirm anyway').click();
  await expect(attention(board)).toContainText('LD-02 is in maintenance, 2 tasks waiting on it');

  await placeRow(board).click();
  await button(board, 'Reassign operator').click();
  await board.getByRole('switch', { name: 'Move all 2 tasks of Abena' }).click();
  await choice(board, 'Boadi').click();
  await button(board, 'Confirm').click();
  const moved = { operatorId: mine.b.user.id, equipmentId: spare };
  await onServer(mine.manager, (records) => records.all('task')).toMatchObject([moved, moved]);
});

test('a change that arrives while a sheet is open neither discards what was typed nor is undone by it', async ({
  mine,
  open,
}) => {
  const taskId = await mine.addTask();
  await mine.publish();
  const board = await open(mine.supervisor, { path: `/board?placeId=${mine.placeId}`, size: 'desk' });
  await button(board, 'Priority, target').click();
  await field(board, 'Target').fill('140');

  await mine.manager.act(taskId, { action: 'assign', priority: 1 });
  await mine.a.act(taskId, { action: 'start' });
  await expect(board.getByText('Abena started with LD-01')).toBeAttached();
  await expect(field(board, 'Target')).toHaveValue('140');
  await button(board, 'Save').click();
  await onServer(mine.manager, (records) => records.get('task', taskId)).toMatchObject({
    priority: 1,
    targetQty: 140,
  });
});
