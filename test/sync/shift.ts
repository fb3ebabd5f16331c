import { test as base, expect } from 'vitest';
import { RecordStore } from '../../domain/RecordStore';
import { DAY, HOUR } from '../../domain/time';
import type { TestClient } from '../support/client';
import { contents, TestDevice } from '../support/device';
import { setUpMine, type TestMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';

interface Fixtures {
  server: TestServer;
  mine: TestMine;
  /** A's task in the running, published shift. */
  taskId: string;
  deviceOf: (person: TestClient | null, kind?: 'phone' | 'browser') => Promise<TestDevice>;
  /** A's, synced and live. */
  tablet: TestDevice;
}

/** Each test has a mine of its own on the real server, two hours into a day shift. */
export const test = base.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  mine: async ({ server }, provide) => {
    server.clock.advance((DAY + 8 * HOUR - (server.clock.now() % DAY)) % DAY);
    await provide(await setUpMine(server));
  },
  taskId: async ({ mine }, provide) => {
    const taskId = await mine.addTask();
    await mine.publish();
    await provide(taskId);
  },
  deviceOf: async ({ server }, provide) => {
    const devices: TestDevice[] = [];
    await provide(async (person, kind) => {
      const device = await new TestDevice(server, kind).start();
      devices.push(device);
      return person ? device.signIn(person.user.email) : device;
    });
    for (const device of devices) device.kill();
  },
  tablet: async ({ deviceOf, mine, taskId }, provide) => {
    const tablet = await deviceOf(mine.a);
    expect(tablet.records.get('task', taskId)).toBeDefined();
    await provide(tablet);
  },
});

/** What a first pull gives this person now. */
export async function onServer(person: TestClient) {
  person.cursor = undefined;
  person.records = new RecordStore();
  await person.pull();
  return person.records;
}

export async function expectInStep(device: TestDevice, person: TestClient) {
  expect(contents(device.records)).toEqual(contents(await onServer(person)));
}

/** Waits for a live event, letting the device's clock run past each pause between bursts. */
export function hears<T>(device: TestDevice, read: () => T) {
  return expect.poll(async () => {
    await device.pass(100);
    return read();
  });
}

export const unavailable = { status: 503, body: { code: 'unavailable', message: 'The database is away' } };
