import { test as base, expect } from '@playwright/test';
import { setUpMine, type TestMine } from '../../support/mine';
import { startBuiltServer, type BuiltServer } from './builtServer';
import { Devices } from './devices';

interface Fixtures {
  /** When the test begins, on the server and on every device. Two hours into a day shift, unless set. */
  startAt: string;
  server: BuiltServer;
  mine: TestMine;
  devices: Devices;
  open: Devices['open'];
  signal: Devices['signal'];
  advance: Devices['advance'];
}

const LOGGED_ERROR = /^{"level":[56]0/;

export const test = base.extend<Fixtures>({
  startAt: ['2027-01-07T08:00:00.000Z', { option: true }],

  async server({ startAt }, provide) {
    const server = await startBuiltServer(startAt);
    await provide(server);
    await server.stop();
    expect(
      server.logs.filter((line) => LOGGED_ERROR.test(line)),
      'errors on the server',
    ).toEqual([]);
  },

  async devices({ browser, server }, provide) {
    const devices = new Devices(browser, server);
    await provide(devices);
    await devices.close();
    expect(devices.errors, 'errors in the browser').toEqual([]);
  },

  mine: async ({ server }, provide) => provide(await setUpMine(server)),
  open: ({ devices }, provide) => provide(devices.open),
  signal: ({ devices }, provide) => provide(devices.signal),
  advance: ({ devices }, provide) => provide(devices.advance),
});

export { expect };
