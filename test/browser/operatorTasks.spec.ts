import { MINUTE, minutesBetween } from '../../domain/time';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field, onServer } from './support/finders';
import {
  addDrilling,
  addLoad,
  card,
  DRILL,
  expectBanner,
  MUCK,
  openComplete,
  openTab,
  pause,
  start,
} from './support/operator';
import { expect, test } from './support/test';

test('a pause for ventilation, resumed after ten minutes, is a ten-minute delay in the Pareto', async ({
  mine,
  open,
  advance,
}) => {
  await mine.addTask();
  await mine.publish();
  const page = await open(mine.a);
  await start(page, MUCK);
  await expectAccessible(page);

  await pause(page, 'Ventilation');
  await expectBanner(page, 'All synced');
  await advance(10 * MINUTE);
  await expect(card(page, MUCK)).toContainText('Paused for 10 min');
  await start(page, MUCK, 'Resume');

  await onServer(mine.supervisor, (records) =>
    records
      .all('delay')
      .map(({ category, startAt, endAt }) => [category, endAt && Math.round(minutesBetween(startAt, endAt))]),
  ).toEqual([['ventilation', 10]]);
  const dashboard = await open(mine.supervisor, { path: '/dashboard' });
  await expect(card(dashboard, 'Delay Pareto').getByRole('listitem')).toHaveText([
    /Ventilation1 delay · 100% cumulative10 min/,
  ]);
  await expectAccessible(dashboard);
});

test('Complete refuses an empty or negative quantity, asks about 1,200, and confirms 400 t against 100', async ({
  mine,
  open,
}) => {
  const id = await mine.addTask();
  await mine.publish();
  const page = await open(mine.a, { colorScheme: 'dark' });
  await start(page, MUCK);
  const sheet = await openComplete(page);
  async function submit(typed: string) {
    await field(sheet, 'Quantity').fill(typed);
    await button(sheet, 'Complete').click();
  }

  for (const [typed, answer] of [
    ['-5', 'Quantity must be at least 0'],
    ['', 'Quantity is required'],
    ['−5', 'Quantity must be at least 0'],
    ['1,200', 'Does 1,200 mean 1200 or 1.2?'],
  ]) {
    await submit(typed);
    await expect(sheet.getByRole('alert')).toContainText(answer);
  }
  await expectAccessible(page);
  await button(sheet, '1.2 t').click();
  await expect(field(sheet, 'Quantity')).toHaveValue('1.2');

  await submit('400');
  await button(dialog(page, 'Is 400 t right?'), 'Change it').click();
  await onServer(mine.supervisor, (records) => records.get('task', id)?.status).toBe('in_progress');
  await button(sheet, 'Complete').click();
  await button(page, 'Yes, 400 t').click();
  await onServer(mine.supervisor, (records) => records.get('task', id)).toMatchObject({
    status: 'done',
    actualQty: 400,
  });
});

test('quick taps all count, a total can be typed, and Undo goes back through both', async ({
  mine,
  open,
}) => {
  await mine.addTask();
  await mine.publish();
  const page = await open(mine.a);
  await start(page, MUCK);

  await button(page, '+ 1 load (10 t)').click({ clickCount: 5 });
  await expect(card(page, MUCK)).toContainText('50 of 100 t');
  await button(page, 'Type my total').click();
  await field(page, 'Quantity').fill('83,5');
  await button(page, 'Save total').click();
  await expect(card(page, MUCK)).toContainText('83.5 of 100 t');
  await button(page, 'Undo, back to 50 t').click();
  await button(page, 'Undo, back to 40 t').click();
  await expect(field(await openComplete(page), 'Quantity')).toHaveValue('40');
});

test('starting a second task pauses the first, and a unit that is down is started only on purpose', async ({
  mine,
  open,
}) => {
  const muck = await mine.addTask();
  const drill = await addDrilling(mine);
  await mine.publish();
  const page = await open(mine.a);
  await start(page, MUCK);
  const standing = onServer(mine.supervisor, (records) => [
    records.get('task', muck)?.status,
    records.get('task', drill.id)?.status,
    records.get('equipment', mine.loaderId)?.status,
  ]);

  await button(page, `Start ${DRILL}`).click();
  await field(page, 'Note (optional)').fill('Burst hose');
  await button(page, 'Breakdown').click();
  await expect(page.getByRole('heading', { name: 'Can it still run?' })).toBeVisible();
  await button(page, 'No, it is down').click();
  await standing.toEqual(['paused', 'in_progress', 'down']);
  await expect(button(page, '+ 1 hole')).toBeInViewport({ ratio: 1 });
  await expect(card(page, MUCK)).toContainText(/LD-01 is down.*Burst hose/s);

  await button(page, `Resume ${MUCK}`).click();
  await expect(button(dialog(page, 'Switch task'), 'Start anyway')).toBeVisible();
  await button(page, 'Close').click();
  await pause(page, 'No services');
  await button(page, `Resume ${MUCK}`).click();
  await button(dialog(page, 'LD-01 is down'), 'Start anyway').click();
  await standing.toEqual(['in_progress', 'paused', 'down']);
});

test('the running task’s buttons are in view on a phone, and stay put as signal and orders come and go', async ({
  mine,
  open,
  signal,
}) => {
  const id = await mine.addTask();
  await mine.publish();
  const page = await open(mine.a);
  await start(page, MUCK);
  const buttons = [/^\+ 1 load/, /^Undo/, 'Pause', 'Complete'].map((name) => button(page, name));
  const places = () => Promise.all(buttons.map((one) => one.boundingBox()));
  const atFirst = await places();
  async function expectUnmoved() {
    expect(await places()).toEqual(atFirst);
    for (const one of buttons) await expect(one).toBeInViewport({ ratio: 1 });
  }
  expect(Math.min(...atFirst.map((box) => box!.height))).toBeGreaterThanOrEqual(64);

  await button(page, 'Got it').click();
  await button(page, 'Clock in').click();
  await expect(button(page, 'Clock out')).toBeVisible();
  await expectBanner(page, 'All synced');
  await expectUnmoved();

  await signal(page, 'off');
  await addLoad(page);
  await expectBanner(page, 'No signal · 1 unsynced change');
  await expectUnmoved();

  await mine.supervisor.act(id, { action: 'assign', priority: 1 });
  await mine.supervisor.create('equipmentEvent', {
    equipmentId: mine.loaderId,
    status: 'down',
    reason: 'Brakes',
  });
  await signal(page, 'on');
  await expect(card(page, MUCK)).toContainText('LD-01 is down');
  await expect(page.getByText(`${MUCK} changed: priority to 1`)).toBeInViewport();
  await expectUnmoved();
});

test('a report is filled in from the running task, keeps its text when that task moves, and can be ended', async ({
  mine,
  open,
  advance,
}) => {
  const id = await mine.addTask();
  await mine.publish();
  const page = await open(mine.a, { path: '/report' });
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Choose a reason' })).toBeVisible();
  await openTab(page, 'My Tasks');
  await start(page, MUCK);
  await openTab(page, 'Report');
  await expect(page.getByRole('combobox', { name: 'Unit' })).toHaveValue(mine.loaderId);

  await page.getByRole('radio', { name: 'Breakdown' }).click();
  await field(page, 'What happened (optional)').fill('Cracked mirror');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expectAccessible(page);
  await mine.supervisor.act(id, { action: 'assign', operatorId: mine.b.user.id });
  await expect(page.getByRole('tab', { name: 'My Tasks' })).toContainText('2');
  await button(page, 'Send report').click();
  await button(page, 'Yes, it can run').click();
  await expect(card(page, 'Breakdown report')).toContainText(/Cracked mirror.*Sent/);
  await expect(field(page, 'What happened (optional)')).toHaveValue('');

  await advance(25 * MINUTE);
  await button(page, 'End Breakdown report').click();
  await expect(card(page, 'Breakdown report')).toContainText(/Ended.*25 min/);
  await onServer(mine.supervisor, (records) => [
    ...records.all('delay'),
    records.get('equipment', mine.loaderId),
  ]).toMatchObject([
    { note: 'Cracked mirror', equipmentId: mine.loaderId, placeId: mine.placeId, endAt: expect.any(String) },
    { status: 'in_use' },
  ]);
});
