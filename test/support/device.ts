import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ENTITIES } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { Device } from '../../src/services/Device';
import type { PushMessage, PushPermission, Services } from '../../src/services/Services';
import type { Change } from '../../src/services/sync/changes';
import { syncState } from '../../src/services/sync/syncState';
import { DeviceClock } from './deviceClock';
import { TestNetwork } from './deviceNetwork';
import { never, TestStorage, type Power } from './deviceStorage';
import type { TestServer } from './server';

type TaskPayload = Extract<Change, { entity: 'task'; op: 'update' }>['payload'];

function signal() {
  const handlers = new Set<() => void>();
  return {
    fire: () => [...handlers].forEach((handler) => handler()),
    on(this: void, handler: () => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

/** What outlasts a restart, and what a browser's tabs share. */
function createHardware(server: TestServer, isBrowser: boolean) {
  return {
    storage: new TestStorage(),
    keystore: isBrowser ? null : new TestStorage(),
    network: new TestNetwork(server.url, isBrowser),
    clock: new DeviceClock(server.clock),
    events: { network: signal(), foreground: signal(), push: signal() },
    notifications: {
      permission: 'granted' as PushPermission,
      token: null as string | null,
      shown: [] as PushMessage[],
    },
    reports: [] as { error: unknown; context: string }[],
  };
}

/** Every record, in a form that compares equal whatever the order. */
export function contents(records: Records) {
  return Object.fromEntries(
    ENTITIES.flatMap((entity) => records.all(entity).map((record) => [`${entity}/${record.id}`, record])),
  );
}

/** The app's real services on a phone, or in a browser tab, whose storage, network and clock a test controls. */
export class TestDevice {
  app!: Device;
  power: Power = { writesLeft: 0 };

  constructor(
    private readonly server: TestServer,
    kind: 'phone' | 'browser' = 'phone',
    readonly hardware = createHardware(server, kind === 'browser'),
  ) {}

  get storage() {
    return this.hardware.storage;
  }

  get network() {
    return this.hardware.network;
  }

  get session() {
    return this.app.session.get();
  }

  get workspace() {
    if (!this.session.workspace) throw new Error('Nobody is signed in');
    return this.session.workspace;
  }

  get records() {
    return this.workspace.view.records.get();
  }

  get link() {
    return this.workspace.sync.link.get();
  }

  get waiting() {
    return this.workspace.outbox.withTries(this.workspace.outbox.unsynced.get());
  }

  get outcomes() {
    return this.workspace.outcomes.list.get();
  }

  get state() {
    const refused = this.outcomes.filter(({ status }) => status === 'rejected');
    return syncState(this.link, this.waiting.length, refused.length);
  }

  async start() {
    this.power = { writesLeft: Infinity };
    this.app = new Device(this.services(this.power));
    await this.app.start();
    await this.idle();
    return this;
  }

  kill() {
    this.power.writesLeft = 0;
    this.app.stop();
    this.storage.releaseLocks();
  }

  restart() {
    this.kill();
    return this.start();
  }

  openTab() {
    return new TestDevice(this.server, 'browser', this.hardware).start();
  }

  async signIn(email: string | null) {
    await this.app.auth.requestCode(email!);
    await this.app.auth.verify({ email: email!, code: this.server.codeFor(email!) });
    await this.idle();
    return this;
  }

  /** Resolves once the device waits for nothing but its timers, or a reply that the test is holding. */
  async idle() {
    for (let quiet = 0; quiet < 2; quiet = this.network.unanswered.size > 0 ? 0 : quiet + 1) {
      await Promise.allSettled(this.network.unanswered);
      await nextTurn();
    }
  }

  /** Moves the true time on, for the server too. */
  async pass(ms: number) {
    await this.idle();
    this.server.clock.advance(ms);
    this.hardware.clock.runDue();
    await this.idle();
  }

  async setSignal(hasSignal: boolean) {
    await this.idle();
    this.network.hasSignal = hasSignal;
    this.hardware.events.network.fire();
    await this.idle();
  }

  async syncNow() {
    await this.workspace.sync.syncNow();
    await this.idle();
  }

  send(change: Change) {
    return this.workspace.sender.send(change);
  }

  act(taskId: string, payload: TaskPayload) {
    return this.send({ entity: 'task', op: 'update', recordId: taskId, payload });
  }

  private services(power: Power): Services {
    const { keystore, network, clock, events, notifications, reports } = this.hardware;
    const storage = this.storage.open(power);
    const permission = async () => notifications.permission;
    return {
      transport: {
        request: (request) => (power.writesLeft > 0 ? network.request(request) : never()),
        openLive: (token, handlers) => network.openLive(token, handlers),
      },
      storage,
      tabs: storage,
      secrets: keystore?.open(power) ?? null,
      clock,
      lifecycle: { onNetworkChange: events.network.on, onForeground: events.foreground.on },
      push: {
        platform: 'android',
        register: async () => notifications.token,
        permission,
        requestPermission: permission,
        onMessage: events.push.on,
        raise: async (message) => void notifications.shown.push(message),
        onOpen: () => () => undefined,
        clear: async () => void (notifications.shown.length = 0),
      },
      crashReporter: {
        identify: () => undefined,
        report: (error, context) => reports.push({ error, context }),
      },
      newId: () => randomUUID(),
      shareFile: async () => undefined,
      vibrate: async () => undefined,
    };
  }
}
