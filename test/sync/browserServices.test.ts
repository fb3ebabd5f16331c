import { readFile } from 'node:fs/promises';
import { chromium, type Browser } from '@playwright/test';
import { build } from 'esbuild';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { chromiumOptions } from '../support/chromium';
import { startCrashSink } from '../support/deviceCrashSink';

const MODULES = ['bugsnag.web', 'crashReporter', 'pushChannel.web', 'shareFile.web', 'site.web', 'tabs.web'];

let browser: Browser;
let files: Record<string, string>;

beforeAll(async () => {
  const contents = MODULES.map((name) => `export * from './${name}';`).join('');
  const stdin = { contents, resolveDir: 'src/services/device' };
  const { outputFiles } = await build({ stdin, bundle: true, write: false, globalName: 'app' });
  files = {
    '/': '<button>Sign out abena@mine.example</button><script src="/app.js"></script>',
    '/app.js': outputFiles[0].text,
    '/sw.js': await readFile('public/notifications.js', 'utf8'),
  };
  browser = await chromium.launch(chromiumOptions());
});

afterAll(() => browser.close());

async function open(query = '') {
  const sink = await startCrashSink(files);
  const context = await browser.newContext({ permissions: ['notifications'] });
  onTestFinished(() => context.close().then(() => sink.close()));
  const page = await context.newPage();
  await page.goto(`${sink.url}/${query}`);
  return { sink, context, page };
}

test('crash reports carry the user’s id and role, and no email anywhere', async () => {
  const { sink, page } = await open('?email=abena%40mine.example');
  await page.evaluate((settings) => {
    window.reporter = window.app.createCrashReporter(window.app.Bugsnag, settings);
    window.reporter.identify({ id: 'user-1', role: 'operator', email: 'abena@mine.example' });
  }, sink.settings);
  await page.getByRole('button').click();
  await page.evaluate(async () => {
    console.info('Invited abena@mine.example', { to: ['abena@mine.example'] });
    history.pushState({ email: 'abena@mine.example' }, '', '/people/abena@mine.example');
    await fetch('/search?for=abena%40mine.example');
    window.reporter.report(new Error('No mail for abena@mine.example'), 'Sync');
    void Promise.reject(new Error('Crashed', { cause: 'abena@mine.example' }));
  });

  await expect.poll(() => sink.events()).toHaveLength(2);
  const [handled, unhandled] = sink.events().sort((a, b) => a.unhandled - b.unhandled);
  const who = { user: { id: 'user-1' }, metaData: { user: { role: 'operator' } } };
  expect(handled).toMatchObject({ ...who, unhandled: false, context: 'Sync' });
  expect(handled.exceptions[0].message).toBe('No mail for [email]');
  expect(JSON.stringify(handled.breadcrumbs)).toContain('Sign out [email]');
  expect(unhandled).toMatchObject({ ...who, unhandled: true });
  expect(sink.payloads.join()).not.toMatch(/abena|mine\.example/);
});

test('with no key, Bugsnag is not started and reporting is harmless', async () => {
  const { page } = await open();
  const started = await page.evaluate(() => {
    const reporter = window.app.createCrashReporter(window.app.Bugsnag, { apiKey: undefined });
    reporter.identify({ id: 'user-1', role: 'operator' });
    reporter.report(new Error('Failed'), 'Sync');
    return window.app.Bugsnag.isStarted();
  });
  expect(started).toBe(false);
});

test('a notice is shown through the service worker, a tap opens its task, and sign-out takes the rest down', async () => {
  const { context, page } = await open();
  const worker = context.waitForEvent('serviceworker');
  await page.evaluate(async () => {
    window.app.keepAppOffline(console);
    await navigator.serviceWorker.ready;
    window.push = window.app.createPushChannel();
    window.push.onOpen((target) => (window.opened = target));
    await window.push.raise({ noticeId: 'n1', taskId: 't1', title: 'New task', text: 'Muck at L4' });
    await window.push.raise({ noticeId: 'n2', taskId: 't2', title: 'New task', text: 'Drill at L5' });
  });
  const shown = () =>
    page.evaluate(async () => {
      const notifications = await (await navigator.serviceWorker.ready).getNotifications();
      return notifications.map(({ body }) => body).sort();
    });
  await expect.poll(shown).toEqual(['Drill at L5', 'Muck at L4']);

  await (
    await worker
  ).evaluate(async () => {
    const [notification] = await self.registration.getNotifications({ tag: 'n1' });
    self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
  });
  await expect.poll(() => page.evaluate(() => window.opened)).toEqual({ noticeId: 'n1', taskId: 't1' });

  await page.evaluate(() => window.push.clear());
  await expect.poll(shown).toEqual([]);
});

test('a tap that had to open a tab reaches the app once', async () => {
  const { page } = await open('?notice=n1&task=t1');
  const opened = await page.evaluate(() => {
    const targets = [];
    const push = window.app.createPushChannel();
    push.onOpen((target) => targets.push(target))();
    push.onOpen((target) => targets.push(target));
    return targets;
  });
  expect(opened).toEqual([{ noticeId: 'n1', taskId: 't1' }]);
});

test('a file is downloaded under its name', async () => {
  const { page } = await open();
  const file = { name: 'tasks.csv', mimeType: 'text/csv', text: 'place\r\nÄspö' };
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate((csv) => window.app.shareFile(csv), file),
  ]);
  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path(), 'utf8')).toBe(file.text);
});

test('a tab hears another’s writes, and gets its lock only when that tab lets go or closes', async () => {
  const { context, page } = await open();
  const other = await context.newPage();
  await other.goto(page.url());
  await other.evaluate(
    () =>
      new Promise((held) => window.app.createTabs().exclusive('sync', () => new Promise(() => held(true)))),
  );
  await page.evaluate(() => {
    const tabs = window.app.createTabs();
    window.log = [];
    tabs.onStorageChange((key) => window.log.push(key));
    tabs.exclusive('sync', async () => window.log.push('locked'));
  });
  await other.evaluate(() => localStorage.setItem('outbox', '1'));
  await expect.poll(() => page.evaluate(() => window.log)).toEqual(['outbox']);

  await other.close();
  await expect.poll(() => page.evaluate(() => window.log)).toEqual(['outbox', 'locked']);
});
