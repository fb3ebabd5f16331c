import type { Page } from '@playwright/test';
import { DAY, HOUR } from '../../domain/time';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field, onServer } from './support/finders';
import { expect, test } from './support/test';

async function choose(page: Page, what: string, name: string) {
  await button(page, new RegExp(`^${what}:`)).click();
  await page.getByRole('radio', { name }).click();
}

const chosenIn = (page: Page, label: string) => page.getByLabel(label).locator('option:checked');

async function drill38Of60(mine) {
  const taskId = await mine.addTask({ activity: 'drill', targetQty: 60, unit: 'holes' });
  await mine.publish();
  await mine.a.act(taskId, { action: 'start' });
  await mine.a.act(taskId, { action: 'progress', qty: 38 });
  return taskId;
}

test('tasks are added one after another with the next stage suggested, then edited and removed', async ({
  open,
  mine,
}) => {
  const page = await open(mine.supervisor, { path: '/plan' });
  await button(page, 'Add task').click();
  await field(page, 'Target').fill('-5');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['Choose a place', 'Target must be at least 0']);
  await field(page, 'Target').fill('60');
  await choose(page, 'Place', 'L4 Heading 12');
  await choose(page, 'Operator', 'Abena');
  await expectAccessible(page);
  await button(page, 'Save and add another').click();

  await expect(page.getByText('Drill at L4 Heading 12 added')).toBeVisible();
  await choose(page, 'Place', 'L4 Heading 12');
  await expect(chosenIn(page, 'Activity')).toHaveText('Charge');
  await page.getByLabel('Activity').selectOption({ label: 'Blast' });
  await expect(chosenIn(page, 'Measured in')).toHaveText('Metres');
  await expect(page.getByRole('switch', { name: 'Counts as advance' })).toBeChecked();
  await field(page, 'Target').fill('3,5');
  await button(page, 'Save').click();
  await expect(button(page, /Blast · 3.5 m/)).toContainText('No operator');
  await expectAccessible(page);

  await button(page, /Blast · 3.5 m/).click();
  await button(page, 'Remove task').click();
  await button(dialog(page, /^Remove Blast/), 'Remove task').click();
  await button(page, /Drill · 60 holes/).click();
  await page.getByRole('radio', { name: '1', exact: true }).click();
  await button(page, 'Save').click();
  await onServer(mine.supervisor, (records) => records.all('task')).toMatchObject([
    { activity: 'drill', targetQty: 60, unit: 'holes', priority: 1, operatorId: mine.a.user.id },
  ]);
});

test('a unit in maintenance warns, and blocks Publish until it is changed or confirmed', async ({
  open,
  mine,
}) => {
  await mine.addTask({ equipmentId: null });
  await mine.supervisor.create('equipmentEvent', {
    equipmentId: mine.loaderId,
    status: 'maintenance',
    reason: 'Service',
  });
  const page = await open(mine.supervisor, { path: '/plan' });
  const sheet = dialog(page, 'Before you publish');
  async function giveTheLoader() {
    await button(page, /Muck · 100 t/).click();
    await choose(page, 'Unit', 'LD-01');
    await expect(dialog(page, 'Edit task')).toContainText('LD-01 is in maintenance');
    await button(page, 'Save').click();
    await button(page, 'Publish').click();
    await expect(button(sheet, 'Publish anyway')).toHaveAttribute('aria-disabled', 'true');
  }

  await giveTheLoader();
  await button(sheet, /LD-01 is in maintenance/).click();
  await choose(page, 'Unit', 'No unit');
  await button(page, 'Save').click();
  await expect(button(sheet, 'Publish')).toBeEnabled();
  await button(sheet, 'Close').click();

  await giveTheLoader();
  await sheet.getByRole('switch').click();
  await button(sheet, 'Publish anyway').click();
  await expect(page.getByText('Published · running')).toBeVisible();

  await button(page, 'Add task').click();
  await choose(page, 'Place', 'L4 Heading 12');
  await field(page, 'Target').fill('4');
  await choose(page, 'Unit', 'LD-01');
  await button(page, 'Save').click();
  await button(page, 'Assign anyway').click();
  await onServer(mine.supervisor, (records) =>
    records.all('taskEntry').filter((entry) => entry.confirmed),
  ).toHaveLength(2);
});

test('Publish reads "queued" with no signal, and reaches the operator on reconnect', async ({
  open,
  mine,
  signal,
}) => {
  await mine.addTask();
  const page = await open(mine.supervisor, { path: '/plan' });
  await expect(button(page, 'Publish')).toBeVisible();
  await signal(page, 'off');
  await button(page, 'Publish').click();
  await expect(page.getByText('Publish queued')).toBeVisible();
  await expect(page.getByText('Operators have not been told yet')).toBeVisible();
  await expect(page.getByText('Published · running')).toBeHidden();

  await signal(page, 'on');
  await expect(page.getByText('Published · running')).toBeVisible();
  await onServer(mine.a, (records) => records.all('notice')).toMatchObject([{ kind: 'published' }]);
});

for (const [when, pause] of [
  ['in the next shift', 13 * HOUR],
  ['after a long weekend', 4 * DAY],
] as const) {
  test(`Carry over offers 22 of 60 holes, once, ${when}`, async ({ open, mine, advance }) => {
    const carriedFromId = await drill38Of60(mine);
    await advance(pause);
    const page = await open(mine.supervisor, { path: '/plan' });
    await button(page, 'Carry over').click();
    await expect(dialog(page, 'Unfinished work')).toContainText('22 of 60 holes left');
    await button(page, 'Carry over 1 task').click();
    await expect(button(page, /Drill · 22 holes/)).toContainText('Carried over');
    await onServer(mine.supervisor, (records) =>
      records.where('task', 'carriedFromId', carriedFromId),
    ).toMatchObject([{ targetQty: 22 }]);
    await expect(button(page, 'Carry over')).toBeHidden();
  });
}

test('a closed shift is read-only to a supervisor, and a Manager can change it', async ({
  open,
  mine,
  advance,
}) => {
  const taskId = await drill38Of60(mine);
  await advance(13 * HOUR);
  const path = `/plan?shiftId=${mine.shiftId}`;
  const page = await open(mine.supervisor, { path });
  await expect(page.getByText('Only a Manager can change it.')).toBeVisible();
  await expect(button(page, 'Add task')).toBeHidden();
  await button(page, /38 of 60 holes/).click();
  await expect(page).toHaveURL(/\/places\//);

  const desk = await open(mine.manager, { path, size: 'desk' });
  await button(desk, /38 of 60 holes/).click();
  await field(desk, 'Target').fill('40');
  await expect(desk.getByLabel('Activity')).toBeHidden();
  await button(desk, 'Save').click();
  await onServer(mine.manager, (records) => records.get('task', taskId).targetQty).toBe(40);
});
