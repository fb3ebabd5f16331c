import type { Page } from '@playwright/test';
import { placeRow } from './support/board';
import { notificationsOn, reopen, waitUntilInstalled } from './support/devices';
import { button, tab } from './support/finders';
import { syncStrip } from './support/operator';
import { signInOnScreen } from './support/signIn';
import { expect, test } from './support/test';

const PLACE = 'L4 Heading 12';
const SUPERVISOR = { name: 'Sena Addo', email: 'sena@mine.example', role: 'Supervisor' };
const A = { name: 'Abena Mensah', email: 'abena@mine.example', role: 'Operator' };
const B = { name: 'Rudo Dube', email: 'rudo@mine.example', role: 'Operator' };

/** Sooner than the 15 s poll could bring it, so only /live can have. */
const LIVE = { timeout: 5000 };

const task = (page: Page, activity: string) => page.getByRole('group', { name: `${activity} at ${PLACE}` });

interface Answers {
  type?: Record<string, string>;
  choose?: Record<string, string>;
  select?: Record<string, string>;
  chip?: string;
}

async function fillSheet(page: Page, title: string, { type = {}, choose = {}, select = {}, chip }: Answers) {
  await button(page, title).first().click();
  const sheet = page.getByRole('dialog', { name: title });
  if (chip) await sheet.getByRole('radio', { name: chip, exact: true }).click();
  for (const [field, name] of Object.entries(choose)) {
    await sheet.getByRole('button', { name: `${field}:` }).click();
    await page.getByRole('dialog', { name: field, exact: true }).getByRole('radio', { name }).click();
  }
  for (const [field, label] of Object.entries(select))
    await sheet.getByRole('combobox', { name: field }).selectOption({ label });
  for (const [field, text] of Object.entries(type))
    await sheet.getByRole('textbox', { name: field }).fill(text);
  await button(page, 'Save').click();
  await expect(sheet).toBeHidden();
}

test('a new mine plans a task, works it with no signal and reassigns another live', async ({
  open,
  signal,
  server,
}) => {
  test.slow();

  async function arrive(email: string, size: 'phone' | 'desk') {
    const page = await open(null, { size, serviceWorkers: 'allow' });
    await signInOnScreen(page, server, email);
    await waitUntilInstalled(page);
    return page;
  }

  const manager = await arrive('grace@mine.example', 'desk');

  await test.step('the first to sign in is the Manager of an empty mine', async () => {
    await expect(manager.getByText('Add your first working place')).toBeVisible();
  });

  await test.step('the Manager adds a place and a loader, and invites three people', async () => {
    await fillSheet(manager, 'Add place', { type: { Name: PLACE, Level: '4' }, chip: 'Heading' });
    await tab(manager, 'Units').click();
    await fillSheet(manager, 'Add unit', { type: { Code: 'LH-07', Capacity: '14' }, chip: 'Loader' });
    await tab(manager, 'People').click();
    for (const { name, email, role } of [SUPERVISOR, A, B]) {
      await fillSheet(manager, 'Invite person', { type: { Name: name, Email: email }, chip: role });
      expect((await server.smtp.waitForMail(email)).text).toContain('http://127.0.0.1');
    }
  });

  await test.step('the new place is idle on the Shift Board', async () => {
    await tab(manager, 'Shift Board').click();
    await expect(manager.getByRole('banner')).toContainText('Manager');
    await expect(placeRow(manager)).toContainText('Idle');
    await tab(manager, 'Fleet').click();
    await expect(button(manager, /^LH-07/)).toContainText('Available');
  });

  const supervisor = await arrive(SUPERVISOR.email, 'desk');
  let a = await arrive(A.email, 'phone');
  const b = await arrive(B.email, 'phone');

  await test.step('the supervisor plans two tasks, which stay unseen in a draft', async () => {
    await tab(supervisor, 'Plan').click();
    const choose = { Place: PLACE, Operator: A.name };
    await fillSheet(supervisor, 'Add task', {
      select: { Activity: 'Muck' },
      choose: { ...choose, Unit: 'LH-07' },
      type: { Target: '255' },
    });
    await fillSheet(supervisor, 'Add task', { select: { Activity: 'Scale' }, choose, type: { Target: '4' } });
    await expect(syncStrip(supervisor)).toContainText('All synced');
    await expect(task(a, 'Muck')).toBeHidden();
  });

  await test.step('Publish notifies the operator', async () => {
    await button(supervisor, 'Publish').click();
    await expect(supervisor.getByText('Published · running').filter({ visible: true })).toBeVisible();
    await expect(task(a, 'Muck')).toBeVisible();
    await expect.poll(() => notificationsOn(a)).toEqual([expect.stringContaining('published')]);
    await button(a, 'Got it').click();
  });

  await test.step("an operator has no planner's tabs, and sees nobody else's tasks", async () => {
    await expect(b.getByRole('tab')).toHaveText([/My Tasks/, /Report/, /More/]);
    await expect(b.getByText(PLACE)).toHaveCount(0);
    expect(await notificationsOn(b)).toEqual([]);
  });

  await test.step('Start shows on the Shift Board at once, and puts the loader in use', async () => {
    await tab(supervisor, 'Shift Board').click();
    await expect(placeRow(supervisor)).toContainText('Planned');
    await button(a, `Start Muck at ${PLACE}`).click();
    await expect(placeRow(supervisor)).toContainText('In progress', LIVE);
    await expect(task(a, 'Muck')).toContainText('In progress');
    await expect(button(manager, /^LH-07/)).toContainText('In use');
  });

  await test.step('a task completed with no signal outlasts closing the app', async () => {
    await expect(syncStrip(a)).toContainText('All synced');
    await signal(a, 'off');
    await button(a, 'Complete').click();
    await a.getByRole('textbox', { name: 'Quantity' }).fill('252');
    await a
      .getByRole('dialog')
      .getByRole('button', { name: /^Complete/ })
      .click();
    await expect(syncStrip(a)).toContainText('1 unsynced change');

    a = await reopen(a);
    await expect(syncStrip(a)).toContainText('1 unsynced change');
    await button(a, 'Show 1 finished task').click();
    await expect(task(a, 'Muck')).toContainText('Done');
    await expect(placeRow(supervisor)).toContainText('In progress');
  });

  await test.step('with signal again it syncs by itself', async () => {
    await signal(a, 'on');
    await expect(syncStrip(a)).toContainText('All synced');
    await expect(placeRow(supervisor)).toContainText(/Done.*252 \/ 255 t/);
  });

  await test.step('moving the second task changes both phones', async () => {
    await placeRow(supervisor).click();
    await button(supervisor, /^Reassign operator/).click();
    await supervisor.getByRole('radio', { name: B.name }).click();
    await button(supervisor, 'Confirm').click();
    await expect(task(b, 'Scale')).toBeVisible(LIVE);
    await expect(task(a, 'Scale')).toBeHidden(LIVE);
    await expect(task(b, 'Muck')).toBeHidden();
  });
});
