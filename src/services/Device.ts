import { sameValue } from '../../domain/sameValue';
import { MINUTE } from '../../domain/time';
import { Auth, type EndedSession, type OpenSession } from './auth/Auth';
import { depart, type Departure } from './auth/leaving';
import type { Context } from './Context';
import { CorrectedClock, type ClockReading } from './device/CorrectedClock';
import { DEFAULT_PREFERENCES, type Preferences } from './device/Preferences';
import { Remembered } from './device/Remembered';
import { cachedFor, DEVICE_KEYS, keptFor } from './device/storageKeys';
import { Store } from './device/Store';
import { Observable } from './Observable';
import { every } from './scheduling';
import type { PushPermission, Services, Stop } from './Services';
import { Outbox } from './sync/Outbox';
import { Workspace } from './Workspace';

const TICK_MS = 10_000;

export interface LastSession extends Omit<EndedSession, 'userId'> {
  /** That user's unsynced changes, which are kept for their next sign-in. */
  waiting: number;
  /** They were signed in at some time since the app was opened. */
  sinceLaunch: boolean;
}

export type Session =
  | { state: 'signedIn'; workspace: Workspace }
  | { state: 'signedOut'; workspace?: undefined; last: LastSession | null };

/** The app below its screens. It has no state but what it is handed, so many can run in one process. */
export class Device {
  readonly context: Context;
  readonly auth: Auth;
  readonly preferences: Remembered<Preferences>;
  readonly session = new Observable<Session>(
    { state: 'signedOut', last: null },
    (a, b) => !a.workspace && !b.workspace && sameValue(a, b),
  );
  readonly permission = new Observable<PushPermission | null>(null);
  private stops: Stop[] = [];
  private stopped = false;
  private hadUser = false;

  constructor(services: Services) {
    const time = new CorrectedClock(services.clock);
    const store = new Store(services, time.now);
    this.context = { ...services, time, store };
    this.preferences = new Remembered(store, DEVICE_KEYS.preferences, DEFAULT_PREFERENCES);
    this.auth = new Auth(this.context, {
      onOpen: (session) => this.open(session),
      onEnd: (ended) => this.shut(ended),
    });
  }

  /** Resolves once there is something to show. A device starts once. */
  async start(): Promise<void> {
    const { clock, lifecycle, store, tabs, time } = this.context;
    const [reading] = await Promise.all([
      store.read<ClockReading>(DEVICE_KEYS.clock),
      this.preferences.load(),
    ]);
    if (reading) time.resume(reading);
    if (this.stopped) return;
    this.stops = [
      every(clock, TICK_MS, () => this.passTime()),
      every(clock, MINUTE, () => this.catchUp()),
      lifecycle.onNetworkChange(() => void this.auth.finishSignOuts()),
      lifecycle.onForeground(() => this.wake()),
      tabs.onStorageChange((key) => {
        if (key === DEVICE_KEYS.session || key === DEVICE_KEYS.credentials) this.watch(this.auth.follow());
        if (key === DEVICE_KEYS.preferences) this.watch(this.preferences.load());
      }),
    ];
    await this.auth.follow();
    await this.auth.endIfLapsed();
    this.wake();
  }

  stop(): void {
    this.stopped = true;
    for (const stop of this.stops.splice(0)) stop();
    this.session.get().workspace?.stop();
    this.auth.close();
  }

  readonly requestPermission = async (): Promise<void> => {
    const { push, crashReporter } = this.context;
    try {
      this.permission.set(await push.requestPermission());
      void this.session.get().workspace?.notices.registerAgain();
    } catch (error) {
      crashReporter.report(error, 'Notifications');
    }
  };

  /** Leaves or deletes the organization, then forgets everything of it. */
  async depart(departure: Departure): Promise<void> {
    const { store } = this.context;
    const { workspace } = this.session.get();
    if (!workspace) return;
    const { id } = workspace.user.get();
    await this.auth.endAfter('left', () => depart(this.context, workspace, departure));
    await store.remove([...(await store.keys(keptFor(id))), ...(await store.keys(cachedFor(id)))]);
  }

  private async open(session: OpenSession): Promise<void> {
    if (this.session.get().workspace) await this.shut(null);
    this.hadUser = true;
    this.context.store.userId = session.user.id;
    const workspace = new Workspace(this.context, session, () => this.preferences.values.get().notifications);
    await Promise.all([workspace.start(), this.saveClock()]);
    if (this.stopped) workspace.stop();
    else this.session.set({ state: 'signedIn', workspace });
  }

  private async shut(ended: EndedSession | null): Promise<void> {
    const { workspace } = this.session.get();
    if (workspace) {
      workspace.stop();
      this.context.crashReporter.identify(null);
      this.watch(this.context.push.clear());
    }
    let last: LastSession | null = null;
    if (ended) {
      const outbox = new Outbox(this.context, ended.userId);
      await outbox.load();
      const waiting = outbox.unsynced.get().length;
      last = { reason: ended.reason, email: ended.email, waiting, sinceLaunch: this.hadUser };
    }
    this.session.set({ state: 'signedOut', last });
  }

  private wake(): void {
    this.passTime();
    void this.auth.finishSignOuts();
    this.watch(this.context.push.permission().then((permission) => this.permission.set(permission)));
  }

  private passTime(): void {
    this.session.get().workspace?.view.passTime();
    this.watch(this.auth.endIfLapsed());
    void this.saveClock();
  }

  private catchUp(): void {
    void this.auth.finishSignOuts();
    // Records that gave way to the Outbox come back if there is room again.
    void this.session.get().workspace?.replica.save();
  }

  private saveClock(): Promise<void> {
    return this.context.store.remember(DEVICE_KEYS.clock, this.context.time.read());
  }

  /** For work that nobody waits on. */
  private watch(work: Promise<void>): void {
    work.catch((error: unknown) => this.context.crashReporter.report(error, 'Background work'));
  }
}
