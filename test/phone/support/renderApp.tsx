import { randomUUID } from 'node:crypto';
import { afterEach, expect } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../App';
import { toldBy } from '../../../dev/app/noSignal';
import type { DemoOptions } from '../../../dev/demo/options';
import { FakeServer } from '../../../dev/fake/FakeServer';
import { FAKE_CODE } from '../../../dev/fake/FakeSignIn';
import { localPushChannel } from '../../../dev/fake/localPushChannel';
import { instant } from '../../../domain/time';
import { Device } from '../../../src/services/Device';
import { systemClock } from '../../../src/services/device/systemClock';
import { createTabs } from '../../../src/services/device/tabs';
import type { PushPermission, Services, TextFile } from '../../../src/services/Services';

interface Options {
  /** A role's test login, any email (an unknown one starts an empty mine), or null to stay signed out. */
  as: string | null;
  demo?: Partial<DemoOptions>;
  now?: string;
  permission?: PushPermission;
}

const SMALL_MINE = { places: 10, days: 1, timeZone: 'UTC' };
const FIVE_HOURS_IN = '2027-01-07T11:00:00.000Z';
const never = () => () => undefined;
const crashes: unknown[] = [];

afterEach(() => {
  expect(crashes.splice(0)).toEqual([]);
});

async function storeSession(services: Services, email: string) {
  const device = new Device(services);
  await device.start();
  await device.auth.verify({ email, code: FAKE_CODE });
  device.stop();
}

/** The whole app on the fake server, with a demo mine. A crash report fails the test. */
export async function renderApp({ as, demo, now = FIVE_HOURS_IN, permission }: Options) {
  const offset = Date.parse(now) - Date.now();
  const clock = { ...systemClock, now: () => Date.now() + offset };
  const server = new FakeServer(clock);
  const { logins } = await server.seed({ ...SMALL_MINE, ...demo });
  const emailOf = (who: string) => logins.find(({ role }) => role === who)?.email ?? who;

  await AsyncStorage.clear();
  const push = localPushChannel(server, permission);
  const sharedFiles: TextFile[] = [];
  const services: Services = {
    transport: server.transport,
    storage: AsyncStorage,
    secrets: AsyncStorage,
    clock,
    tabs: createTabs(),
    lifecycle: toldBy(server.offline, { onNetworkChange: never, onForeground: never }),
    push,
    crashReporter: { identify: () => undefined, report: (error) => crashes.push(error) },
    newId: randomUUID,
    shareFile: async (file) => void sharedFiles.push(file),
    vibrate: async () => undefined,
  };

  async function launch() {
    render(<App services={services} />);
    await (as ? screen.findByRole('tab', { name: 'More' }) : screen.findByLabelText('Work email'));
  }

  if (as) await storeSession(services, emailOf(as));
  await launch();

  const { user, organization } = server.member(emailOf(as ?? 'manager'));
  return {
    server,
    logins,
    user,
    /** The server's own records. */
    records: organization.records,
    push,
    sharedFiles,
    setSignal: (on: boolean) => act(async () => server.offline.set(!on)),
    async relaunch() {
      screen.unmount();
      await launch();
    },
    /** Someone makes a change on another device. */
    async send(who: string, entity: string, op: string, recordId: string, payload = {}) {
      const createdAt = instant(clock.now());
      const items = [{ id: randomUUID(), entity, op, recordId, payload, createdAt }];
      const authorId = server.member(emailOf(who)).user.id;
      return act(async () => organization.receive([{ authorId, items }], createdAt)[0]);
    },
  };
}

/** Presses the last control of that name (a sheet's, if one is open), once the double-tap guard allows it. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await waitFor(() => {
    const found = screen.getAllByRole(role, { name }).at(-1)!;
    expect(found).toBeEnabled();
    return found;
  });
  await act(async () => fireEvent.press(control));
}
