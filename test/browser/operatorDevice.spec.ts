import type { Page } from '@playwright/test';
import type { Records } from '../../domain/RecordStore';
import { logOf } from '../../domain/taskLog';
import { HOUR } from '../../domain/time';
import { expectAccessible } from './support/accessibility';
import { reopen, waitUntilInstalled } from './support/devices';
import { button, dialog, field, onServer } from './support/finders';
import {
  addDrilling,
  addLoad,
  card,
  complete,
  DRILL,
  expectBanner,
  MUCK,
  openComplete,
  openTab,
  start,
  syncStrip,
} from './support/operator';
import { signInOnScreen } from './support/signIn';
import { expect, test as base } from './support/test';

const test = base.extend<{ underground: { page: Page; id: string } }>({
  /** A has started their task, and then lost signal. */
  async underground({ mine, open, signal }, provide) {
    const id = await mine.addTask();
    await mine.publish();
    const page = await open(mine.a, { serviceWorkers: 'allow' });
    await start(page, MUCK);
    await expectBanner(page, 'All synced');
    await waitUntilInstalled(page);
    await signal(page, 'off');
    await provide({ page, id });
  },
});

const stepsOf = (id: string) => (records: Records) =>
  logOf(records, id).map(({ action, qty }) => qty ?? action);

test('a task completed offline is one unsynced change, survives a restart, and syncs on reconnecting', async ({
  underground: { page, id },
  mine,
  signal,
}) => {
  await complete(page, '95');
  await expectBanner(page, 'No signal · 1 unsynced change');

  const again = await reopen(page);
  await expectBanner(again, 'No signal · 1 unsynced change');
  await button(again, 'Show 1 finished task').click();
  await expect(card(again, MUCK)).toContainText(/Done.*95 of 100 t.*Not sent yet/s);

  await signal(again, 'on');
  await expectBanner(again, 'All synced');
  await expect(card(again, MUCK)).toContainText('Sent');
  await onServer(mine.supervisor, (records) => records.get('task', id)).toMatchObject({
    status: 'done',
    actualQty: 95,
  });
});

test('a gloved double tap on Clock in, Start or Complete is one change, and lands on nothing else', async ({
  mine,
  open,
}) => {
  const id = await mine.addTask();
  const next = await addDrilling(mine);
  await mine.publish();
  const page = await open(mine.a);

  // The device's timers stand still between the taps, so a slow machine cannot stretch the gap.
  async function doubleTap(target: ReturnType<typeof button>, drawn: ReturnType<typeof button>) {
    await target.click({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    const tap = () => page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await tap();
    await page.clock.runFor(250);
    await expect(drawn).toBeVisible();
    await tap();
    await page.clock.resume();
  }

  await doubleTap(button(page, 'Clock in'), button(page, 'Clock out'));
  await doubleTap(button(page, `Start ${MUCK}`), button(page, 'Pause'));
  await addLoad(page);
  await doubleTap(button(page, 'Complete'), field(page, 'Quantity'));
  await doubleTap(button(dialog(page, 'Complete task'), 'Complete'), button(page, 'Show 1 finished task'));

  await expect(button(page, `Start ${DRILL}`)).toBeEnabled();
  await expectBanner(page, 'All synced');
  await onServer(mine.supervisor, (records) => [
    stepsOf(id)(records),
    stepsOf(next.id)(records),
    records.all('attendance').map(({ clockIns, clockOut }) => [clockIns.length, clockOut]),
  ]).toEqual([['start', 10, 10], [], [[1, null]]]);
});

test('changes made offline in two tabs both arrive, once', async ({
  underground: { page, id },
  mine,
  signal,
}) => {
  const other = await page.context().newPage();
  await other.goto('/');
  await addLoad(page);
  await expect(card(other, MUCK)).toContainText('10 of 100 t');
  await addLoad(other);
  await expectBanner(page, 'No signal · 2 unsynced changes');

  await signal(page, 'on');
  for (const tab of [page, other]) await expectBanner(tab, 'All synced');
  await onServer(mine.supervisor, stepsOf(id)).toEqual(['start', 10, 20]);
});

test('a second user of the tablet sees nothing of the first, whose changes go at their next sign-in', async ({
  underground: { page, id },
  mine,
  server,
  signal,
}) => {
  async function signOut() {
    await openTab(page, 'More');
    await button(page, /^Sign out/).click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expect(page.getByLabel('Work email')).toBeVisible();
  }
  await addLoad(page);
  await addLoad(page);
  await signOut();
  await expect(page.getByText('2 changes are waiting')).toBeVisible();

  await signal(page, 'on');
  await signInOnScreen(page, server, mine.b.user.email!);
  await openTab(page, 'My Tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await expectBanner(page, 'All synced');
  await onServer(mine.supervisor, stepsOf(id)).toEqual(['start']);

  await signOut();
  await signInOnScreen(page, server, mine.a.user.email!);
  await onServer(mine.supervisor, stepsOf(id)).toEqual(['start', 10, 20]);
});

test('with storage full the cached records give way, and a change that still cannot be stored says so', async ({
  underground: { page, id },
  mine,
  signal,
}) => {
  const fillStorage = () =>
    page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.setItem('ballast', (localStorage.getItem('ballast') ?? '') + 'x'.repeat(size));
        } catch (error) {
          if (error.name !== 'QuotaExceededError') throw error;
        }
      }
    });
  const failure = page.getByRole('alert').filter({ hasText: /Not saved.*storage is full/ });
  const saved: number[] = [];
  // The cache gives way a part at a time, and each part makes room for one more load.
  for (let total = 10; ; total += 10) {
    await fillStorage();
    await addLoad(page);
    await expect(failure.or(page.getByText(`${total} of 100 t`))).toBeVisible();
    if (await failure.isVisible()) break;
    saved.push(total);
  }
  await expect(card(page, MUCK)).toContainText(`${saved.at(-1)} of 100 t`);

  const sheet = await openComplete(page);
  await field(sheet, 'Quantity').fill('99');
  await button(sheet, 'Complete').click();
  await expect(sheet.getByRole('alert')).toContainText('Not saved');
  await page.evaluate(() => localStorage.removeItem('ballast'));
  await button(sheet, 'Complete').click();
  await signal(page, 'on');
  await onServer(mine.supervisor, stepsOf(id)).toEqual(['start', ...saved, 99]);
});

test('twelve hours past the token’s expiry sign-in is required, and the waiting changes go afterwards', async ({
  underground: { page, id },
  mine,
  server,
  signal,
  advance,
}) => {
  await addLoad(page);
  await complete(page);
  await advance(23.5 * HOUR);
  await syncStrip(page).click();
  await expect(page.getByText(/^Find signal by 08:0/)).toBeVisible();

  await advance(HOUR);
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await expect(field(page, 'Work email')).toHaveValue(mine.a.user.email!);
  await expect(page.getByText('2 changes are waiting')).toBeVisible();
  await signal(page, 'on');
  await signInOnScreen(page, server, mine.a.user.email!);
  await onServer(mine.supervisor, (records) => records.get('task', id)).toMatchObject({
    status: 'done',
    actualQty: 10,
  });
});

test('Sync status lists what waits, and keeps a refused change with what was typed until it is dismissed', async ({
  underground: { page, id },
  mine,
  signal,
}) => {
  await button(page, 'Type my total').click();
  await field(page, 'Quantity').fill('55');
  await field(page, 'Notes (optional)').fill('Half a bucket');
  await button(page, 'Save total').click();
  for (let loads = 0; loads < 4; loads++) await addLoad(page);
  await syncStrip(page).click();
  await button(page, 'Sync now').click();
  await expect(page.getByText(/Total: 55 t.*Note: Half a bucket/)).toBeVisible();
  await expect(page.getByText(/^\d+ tr(y|ies) · No signal/).first()).toBeVisible();
  await expect(card(page, 'Sync')).toContainText(/Last good sync08:0.*Next tryIn/);

  // The app checks with the server's own rules, so only a release with other rules would queue this.
  await page.evaluate(() => {
    for (const [key, stored] of Object.entries(localStorage))
      localStorage.setItem(key, stored.replace('"qty":55', '"qty":-55'));
  });
  let again = await reopen(page, '/more/sync');
  await signal(again, 'on');
  await onServer(mine.supervisor, stepsOf(id)).toEqual(['start', 65, 75, 85, 95]);
  await expectBanner(again, '1 change refused');

  again = await reopen(again, '/more/sync');
  await expect(card(again, 'Refused')).toContainText(
    /Quantity must be at least 0.*Total: 55 t.*Half a bucket/,
  );
  await expectAccessible(again);
  await button(again, 'Dismiss').click();
  await expectBanner(again, 'All synced');
});
