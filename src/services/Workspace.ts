import type { User } from '../../domain/records';
import type { PushItem } from '../../domain/wire';
import { Api } from './api/Api';
import { createQueryCache, HISTORY, type QueryCache } from './api/queryCache';
import type { OpenSession } from './auth/Auth';
import type { Tokens } from './auth/Tokens';
import type { Context } from './Context';
import { Remembered } from './device/Remembered';
import { keptFor } from './device/storageKeys';
import { Observable } from './Observable';
import { throttled } from './scheduling';
import type { Stop } from './Services';
import { Exchange } from './sync/Exchange';
import { Notices } from './sync/Notices';
import { Outbox } from './sync/Outbox';
import { Outcomes } from './sync/Outcomes';
import { Replica } from './sync/Replica';
import { Sender } from './sync/Sender';
import { SyncLoop } from './sync/SyncLoop';
import { View } from './sync/View';

/** Everything that belongs to the signed-in user. The next user gets a new one, with nothing shared. */
export class Workspace {
  readonly user: Observable<User>;
  readonly tokens: Tokens;
  readonly api: Api;
  readonly queries: QueryCache;
  readonly outbox: Outbox;
  readonly outcomes: Outcomes;
  readonly replica: Replica;
  readonly view: View;
  readonly sender: Sender;
  readonly sync: SyncLoop;
  readonly notices: Notices;
  readonly rememberedIds: Remembered<Record<string, readonly string[]>>;
  private stops: Stop[] = [];

  constructor(
    private readonly context: Context,
    { user, tokens }: OpenSession,
    wantsNotifications: () => boolean,
  ) {
    this.user = new Observable(user);
    this.tokens = tokens;
    this.queries = createQueryCache(context.storage, user.id);
    this.rememberedIds = new Remembered(context.store, `${keptFor(user.id)}ids`, {});
    const api = (this.api = new Api(tokens));
    const outbox = (this.outbox = new Outbox(context, user.id));
    const outcomes = (this.outcomes = new Outcomes(context, user.id));
    const replica = (this.replica = new Replica(context, user.id));
    const view = (this.view = new View(context, user.id, replica, outbox));
    const sender = (this.sender = new Sender(context, view, outbox, () => this.sync.syncChange()));
    const exchange = new Exchange({ api, outbox, outcomes, replica, view });
    const onSynced = (items: PushItem[]): void => this.afterSync(items);
    this.sync = new SyncLoop(context, { tokens, exchange, outbox, replica, view, onSynced });
    this.notices = new Notices(context, user.id, {
      api,
      view,
      sender,
      wantsNotifications: () => this.isRunning && wantsNotifications(),
    });
  }

  private get isRunning(): boolean {
    return this.stops.length > 0;
  }

  /** Resolves once the stored records and changes are on show, with no wait for the network. */
  async start(): Promise<void> {
    const { clock, crashReporter, lifecycle, push, tabs } = this.context;
    await Promise.all([
      this.replica.load(),
      this.outbox.load(),
      this.outcomes.load(),
      this.rememberedIds.load(),
    ]);
    crashReporter.identify(this.user.get());
    const syncNow = (): void => void this.sync.syncNow();
    const otherTab = throttled(clock, 100, () => {
      this.followOtherTab().catch((error: unknown) => crashReporter.report(error, 'Following another tab'));
    });
    this.stops = [
      lifecycle.onNetworkChange(syncNow),
      lifecycle.onForeground(syncNow),
      push.onMessage(syncNow),
      tabs.onStorageChange((key) => key.startsWith(keptFor(this.user.get().id)) && otherTab.ask()),
      otherTab.stop,
      this.view.records.subscribe(() => this.afterViewChange()),
    ];
    this.view.rebuild();
    this.sync.start();
  }

  stop(): void {
    for (const stop of this.stops.splice(0)) stop();
    this.sync.stop();
    this.replica.stop();
  }

  private afterViewChange(): void {
    const before = this.user.get();
    const user = this.view.records.get().get('user', before.id) ?? before;
    if (user.role !== before.role) {
      this.context.crashReporter.identify(user);
      if (user.role === 'operator') this.queries.client.clear();
    }
    this.user.set(user);
    void this.notices.deliver();
  }

  private afterSync(sent: PushItem[]): void {
    if (!this.isRunning) return;
    void this.notices.register();
    // Reads that the user's own changes have outdated, and those that failed for want of signal.
    void this.queries.client.invalidateQueries({
      queryKey: [HISTORY],
      predicate: ({ state }) => sent.length > 0 || (state.status === 'error' && state.fetchStatus === 'idle'),
    });
  }

  private async followOtherTab(): Promise<void> {
    const answeredBefore = this.outbox.answered().length;
    const [hasMore] = await Promise.all([
      this.outbox.load(),
      this.outcomes.load(),
      this.rememberedIds.load(),
    ]);
    if (hasMore) this.view.rebuild();
    if (this.outbox.answered().length > answeredBefore) void this.sync.syncNow();
  }
}
