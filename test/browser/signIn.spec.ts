import type { Page } from '@playwright/test';
import { signIn } from '../support/client';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field } from './support/finders';
import { signInOnScreen } from './support/signIn';
import { expect, test } from './support/test';

async function askForCode(page: Page, email: string) {
  await field(page, 'Work email').fill(email);
  await button(page, 'Send code').click();
}

async function enterCode(page: Page, code: string) {
  await field(page, 'Sign-in code').fill(code);
  await button(page, 'Sign in').click();
}

async function rename(page: Page, name: string) {
  await field(page, 'Display name').fill(name);
  await button(page, 'Save name').click();
}

test('a first sign-in survives a bad address, no signal and a wrong code, and lands on Mine Setup', async ({
  open,
  server,
  signal,
}) => {
  const page = await open(null);
  await expectAccessible(page);
  await askForCode(page, 'grace');
  await expect(page.getByRole('alert')).toContainText('Enter an email address like');

  await signal(page, 'off');
  await askForCode(page, ' Grace@Mine.example');
  await expect(page.getByRole('alert')).toContainText('No signal');
  await signal(page, 'on');
  await button(page, 'Send code').click();

  await enterCode(page, '1234');
  await expect(page.getByRole('alert')).toContainText('Enter the 8 digits');
  const first = server.codeFor('grace@mine.example');
  await enterCode(page, first === '00000000' ? '11111111' : '00000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');

  await button(page, 'Resend code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterCode(page, server.codeFor('grace@mine.example').replace(/\d{4}/, ' $& '));
  await expect(page.getByText('Add your first working place')).toBeVisible();
  await expect(page).toHaveURL('/setup');

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByText('No completed shifts yet')).toBeVisible();
});

test('someone invited by two mines chooses one, and after leaving it joins the other', async ({
  mine,
  open,
  server,
}) => {
  const email = 'kofi@mine.example';
  const other = await signIn(server, 'owner@north.example');
  await other.pull();
  await other.send('mine', 'update', other.records.all('mine')[0].id, { name: 'North Reef' });
  await other.create('user', { email, displayName: 'Kofi', role: 'supervisor' });
  await mine.manager.create('user', { email, displayName: 'Kofi', role: 'operator' });

  const page = await open(null);
  await askForCode(page, email);
  await expect(field(page, 'Sign-in code')).toBeVisible();
  await enterCode(page, server.codeFor(email));
  await expect(page.getByRole('radio')).toHaveCount(2);
  await page.getByRole('radio', { name: 'North Reef' }).click();
  await button(page, 'Join').click();
  await expect(page.getByRole('banner')).toContainText('Supervisor · North Reef');

  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Leave organization/).click();
  await button(dialog(page, 'Leave this organization?'), 'Leave').click();
  await signInOnScreen(page, server, email);
  await expect(page.getByRole('banner')).toContainText('Operator');
  await expect(page).toHaveURL('/tasks');
});

test('signing out keeps a waiting change for its owner, and the next person starts at their own home or their link', async ({
  mine,
  open,
  server,
  signal,
}) => {
  const page = await open(mine.a, { path: '/more/profile' });
  await signal(page, 'off');
  await rename(page, 'Abena Owusu');
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Sign out/).click();
  await expect(dialog(page, 'Sign out?')).toContainText('1 change is waiting');
  await button(dialog(page, 'Sign out?'), 'Sign out').click();
  await expect(field(page, 'Work email')).toBeEmpty();
  await expect(page.getByText('1 change is waiting')).toBeVisible();

  await signal(page, 'on');
  await signInOnScreen(page, server, mine.supervisor.user.email!);
  await expect(page).toHaveURL('/board');
  await expect(button(page, /^Sync status: All synced/)).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Sign out/).click();
  await button(dialog(page, 'Sign out?'), 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await page.goto(`/fleet?equipmentId=${mine.loaderId}`);
  await signInOnScreen(page, server, mine.manager.user.email!);
  await expect(dialog(page, 'LD-01')).toBeVisible();
});
