import type { Page } from '@playwright/test';
import { reopen, waitUntilInstalled } from './support/devices';
import { expect, test } from './support/test';

const workers = (page: Page) =>
  page.evaluate(async () => {
    const { active, waiting } = await navigator.serviceWorker.ready;
    return [active, waiting].map((worker) => worker && worker.scriptURL.replace(location.origin, ''));
  });

test('the service worker opens any screen with no signal, leaves the API alone, and lets a release wait', async ({
  mine,
  open,
  signal,
}) => {
  let page = await open(mine.supervisor, { path: '/more', serviceWorkers: 'allow' });
  await waitUntilInstalled(page);

  // Nothing may come from the browser's ordinary cache.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await signal(page, 'off');
  page = await reopen(page, '/fleet');
  await expect(page.getByRole('button', { name: /^LD-01/ })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded']);
  await signal(page, 'on');

  // A script at another address is, to the browser, a new release.
  await page.evaluate(async () => void (await navigator.serviceWorker.register('/sw.js?next')));
  await expect.poll(() => workers(page)).toEqual(['/sw.js', '/sw.js?next']);

  const reply = await page.goto('/sync/pull?since=0');
  expect(await reply!.json()).toMatchObject({ code: 'unauthorized' });
});
