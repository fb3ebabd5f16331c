import { expect, type Page } from '@playwright/test';
import { credentialsOf } from '../../../src/services/auth/Vault';
import { DEVICE_KEYS } from '../../../src/services/device/storageKeys';
import { encode } from '../../../src/services/device/Store';
import type { BuiltServer } from './builtServer';

/** Signs in as a person does, with the code from their mail. */
export async function signInOnScreen(page: Page, server: BuiltServer, email: string) {
  const code = page.getByLabel('Sign-in code');
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(code).toBeVisible();
  await code.fill(server.codeFor(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
}

/** Signs in through the API, and leaves the session where the app keeps it. */
export async function signInQuickly(page: Page, server: BuiltServer, email: string) {
  await page.request.post('/auth/start', { data: { email }, failOnStatusCode: true });
  const data = { email, code: server.codeFor(email), useCookie: true };
  const session = await (await page.request.post('/auth/verify', { data, failOnStatusCode: true })).json();
  await page.goto('/manifest.json');
  await page.evaluate((stored) => void Object.assign(localStorage, stored), {
    [DEVICE_KEYS.credentials]: encode(credentialsOf(session)),
    [DEVICE_KEYS.session]: encode({ user: session.user }),
  });
}
