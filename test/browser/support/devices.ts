import {
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { BuiltServer } from './builtServer';
import { startRadioLink, type Signal } from './radioLink';
import { signInQuickly } from './signIn';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 360, height: 740 },
  desk: { width: 1280, height: 800 },
  wall: { width: 1920, height: 1080 },
};

// Chromium itself logs these whenever a request is refused or has no signal, which the app is built to meet.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to|when fetching the script/;

type Person = string | { email: string } | { user: { email: string | null } };

interface OpenOptions extends BrowserContextOptions {
  path?: string;
  size?: keyof typeof SIZES;
}

const emailOf = (who: Person) =>
  typeof who === 'string' ? who : 'user' in who ? who.user.email! : who.email;

/** The browser contexts of one test: a device for each person. */
export class Devices {
  /** Uncaught errors and console errors, from every page. */
  readonly errors: string[] = [];
  private readonly links = new Map<BrowserContext, Awaited<ReturnType<typeof startRadioLink>>>();

  constructor(
    private readonly browser: Browser,
    private readonly server: BuiltServer,
  ) {}

  /** Opens the app on a new device, signed in unless `who` is null. */
  open = async (who: Person | null, { path = '/', size = 'phone', ...options }: OpenOptions = {}) => {
    const link = await startRadioLink(this.server.port);
    const context = await this.browser.newContext({
      baseURL: link.url,
      viewport: SIZES[size],
      timezoneId: 'UTC',
      permissions: ['notifications'],
      ...options,
    });
    this.links.set(context, link);
    context.on('weberror', (failure) => this.errors.push(failure.error().stack || String(failure.error())));
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) this.errors.push(message.text());
    });
    await context.clock.install({ time: this.server.clock.now() });

    const page = await context.newPage();
    if (who) await signInQuickly(page, this.server, emailOf(who));
    await page.goto(path);
    await expect(who ? page.getByRole('tab', { name: 'More' }) : page.getByLabel('Work email')).toBeVisible();
    return page;
  };

  signal = async (page: Page, signal: Signal) => {
    this.links.get(page.context())!.set(signal);
    await page.context().setOffline(signal === 'off');
  };

  /** Every clock jumps, and each device wakes as from sleep. */
  advance = async (ms: number) => {
    // A device that heard the server between the two jumps would correct its clock, and so jump twice.
    for (const link of this.links.values()) link.hold(true);
    await this.server.clock.advance(ms);
    await Promise.all([...this.links.keys()].map((context) => context.clock.fastForward(ms)));
    for (const link of this.links.values()) link.hold(false);
  };

  async close() {
    for (const [context, link] of this.links) await Promise.all([context.close(), link.close()]);
  }
}

/** Waits until the service worker has cached the app, on a device opened with `serviceWorkers: 'allow'`. */
export async function waitUntilInstalled(page: Page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

/** Closes the app and opens it again on the same device. */
export async function reopen(page: Page, path = '/') {
  await page.close();
  const next = await page.context().newPage();
  await next.goto(path);
  return next;
}

/** The text of each notification that the browser is showing for this device. */
export function notificationsOn(page: Page) {
  return page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ body }) => body);
  });
}
