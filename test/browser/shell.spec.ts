import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field, tab } from './support/finders';
import { expect, test } from './support/test';

async function expectAt(page: Page, url: string, title: string) {
  await expect(page).toHaveURL(url);
  await expect(page).toHaveTitle(`${title} · Caplamp`);
}

test('an operator has no planning tabs, by tap or by address, until a promotion arrives', async ({
  mine,
  open,
}) => {
  const page = await open(mine.a, { path: '/plan' });
  await expect(page.getByRole('tab')).toHaveText([/My Tasks/, /Report/, /More/]);
  await expectAt(page, '/tasks', 'My Tasks');
  await page.goto('/setup');
  await expectAt(page, '/tasks', 'My Tasks');

  await mine.manager.send('user', 'update', mine.a.user.id, { role: 'supervisor' });
  await expect(page.getByRole('tab')).toHaveText([/Dashboard/, /Shift Board/, /Plan/, /Fleet/, /More/]);
  await expectAt(page, '/board', 'Shift Board');
});

test('each screen has an address that survives a reload, and the browser’s Back retraces the way', async ({
  mine,
  open,
}) => {
  const page = await open(mine.manager, { size: 'desk' });
  await expectAt(page, '/dashboard', 'Dashboard');
  await tab(page, 'Fleet').click();
  await expectAt(page, '/fleet', 'Fleet');
  await tab(page, 'More').click();
  await button(page, /^Crew/).click();
  await expectAt(page, '/crew', 'Crew');
  await page.goBack();
  await expectAt(page, '/more', 'More');
  await page.goBack();
  await expectAt(page, '/fleet', 'Fleet');
  await expect(tab(page, 'Fleet')).toHaveAttribute('aria-selected', 'true');

  const plan = `/plan?shiftId=${mine.shiftId}`;
  await page.goto(plan);
  await tab(page, 'More').click();
  await button(page, /^Mine Setup/).click();
  await tab(page, 'Plan').click();
  await expectAt(page, plan, 'Plan');

  await button(page, /^Sync status:/).click();
  await expect(page).toHaveURL('/more/sync');
  await page.reload();
  await expectAt(page, '/more/sync', 'Sync status');
  await button(page, 'Back').click();
  await expectAt(page, '/dashboard', 'Dashboard');
});

test('the theme is chosen by keyboard and remembered, and a typed name is not dropped without a question', async ({
  mine,
  open,
}) => {
  const page = await open(mine.a, { path: '/more', size: 'small', colorScheme: 'light' });
  const tabBar = page.getByRole('navigation');
  await expect(tabBar).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.reload();
  await expect(tabBar).toHaveCSS('background-color', 'rgb(26, 25, 23)');
  await expectAccessible(page);

  await button(page, /^Profile/).click();
  await field(page, 'Display name').fill('Abena Owusu');
  await tab(page, 'Report').click();
  await expect(button(dialog(page, 'Discard what you typed?'), 'Keep editing')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field(page, 'Display name')).toHaveValue('Abena Owusu');
  await tab(page, 'Report').click();
  await button(page, 'Discard').click();
  await expectAt(page, '/report', 'Report');
});

test('the browser’s Back asks before it takes a half-filled sheet with it', async ({ mine, open }) => {
  const page = await open(mine.manager, { path: '/more' });
  await button(page, /^Mine Setup/).click();
  await button(page, /^Add (a )?(working )?place/).click();
  await field(page, 'Name').fill('L5 Stope 3');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('L5 Stope 3');
  await expectAt(page, '/setup', 'Mine Setup');
  await page.goBack();
  await button(page, 'Discard').click();
  await expectAt(page, '/more', 'More');
});

test('denied notifications are mentioned once', async ({ mine, open }) => {
  const page = await open(mine.a, { permissions: [] });
  const banner = page.getByText('Notifications are off');
  await expect(banner).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(banner).toBeHidden();

  await page.goto('/more/notifications');
  await expect(page.getByText('This device blocks notifications')).toBeVisible();
  await expect(banner).toBeHidden();
  await expectAccessible(page);
});

test('a screen whose code could not be fetched says so, and opens on the next try', async ({
  mine,
  open,
}) => {
  const page = await open(mine.supervisor, { path: '/more' });
  await page.route('**/plannerScreens-*.js', (route) => route.abort(), { times: 1 });
  await tab(page, 'Fleet').click();
  await expect(page.getByText('This screen has not downloaded yet')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByText('LD-01')).toBeVisible();
});

test('a long board under another screen does not start drawing all of its rows', async ({ mine, open }) => {
  const places = Array.from({ length: 150 }, (_, i) => ({
    name: `Stope ${i + 1}`,
    level: '9',
    type: 'stope',
  }));
  await mine.manager.push(places.map((place) => mine.manager.item('place', 'create', randomUUID(), place)));
  const page = await open(mine.supervisor);
  await expect(page.getByText('Stope 1', { exact: true })).toBeVisible();

  await button(page, /^Sync status:/).click();
  await button(page, 'Back').click();
  await expect(page.getByText('Stope 1', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Stope \d+$/).count()).toBeLessThan(50);
});
