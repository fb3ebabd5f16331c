import { sameValue } from '../../../domain/sameValue';
import { later, MINUTE, plus, type Instant } from '../../../domain/time';
import type { PushItem } from '../../../domain/wire';
import { failureOf, isNoSignal } from '../api/ApiError';
import type { Tokens } from '../auth/Tokens';
import type { Context } from '../Context';
import { keptFor } from '../device/storageKeys';
import { Observable } from '../Observable';
import { backoff, coalesced, Timer } from '../scheduling';
import type { Exchange } from './Exchange';
import type { News } from './Heard';
import { LiveSocket } from './LiveSocket';
import type { Outbox } from './Outbox';
import type { Replica } from './Replica';
import type { View } from './View';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * MINUTE;
const POLL_MS = 15_000;
const LIVE_POLL_MS = MINUTE;

export interface Link {
  /** How the last sync ended, or `untried` until one has. */
  health: 'untried' | 'good' | 'noSignal' | 'serverError';
  /** The socket is up, and a pull has caught up since it opened. */
  live: boolean;
  /** When the records were last known to be current. */
  asOf: Instant | null;
  /** Storage had only some of the records, and no pull has brought the rest. */
  partial: boolean;
  lastSyncAt: Instant | null;
  nextTryAt: Instant | null;
  lastError: string | null;
}

const NO_LINK: Link = {
  health: 'untried',
  live: false,
  asOf: null,
  partial: false,
  lastSyncAt: null,
  nextTryAt: null,
  lastError: null,
};

interface Parts {
  tokens: Tokens;
  exchange: Exchange;
  outbox: Outbox;
  replica: Replica;
  view: View;
  /** A pull is stored, and these items have left the Outbox. */
  onSynced(items: PushItem[]): void;
}

/** Decides when to sync. One sync runs at a time, across tabs too. */
export class SyncLoop {
  readonly link = new Observable(NO_LINK, sameValue);
  private readonly socket: LiveSocket;
  private readonly retry: Timer;
  private readonly poll: Timer;
  private failures = 0;
  private failedAt = -Infinity;
  private pushIsDue = false;
  private stopped = false;
  private storing: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: Context,
    private readonly parts: Parts,
  ) {
    this.retry = new Timer(context.clock);
    this.poll = new Timer(context.clock);
    this.socket = new LiveSocket(context, {
      token: () => parts.tokens.credentials.token,
      onReady: () => void this.syncNow(),
      onNews: (batch) => this.hear(batch),
      onLost: () => this.loseLive(),
    });
  }

  start(): void {
    const { at, partial } = this.parts.replica.pulled;
    this.update({ asOf: at, partial, lastSyncAt: at });
    void this.syncNow();
  }

  stop(): void {
    this.stopped = true;
    this.socket.close();
    this.retry.clear();
    this.poll.clear();
  }

  /** Skips any wait. It resolves, however the sync went, once what it brought is stored. */
  readonly syncNow = async (): Promise<void> => {
    if (this.stopped) return;
    this.pushIsDue = true;
    await this.run();
    await this.storing;
  };

  /** A change goes at once, but a run of taps with no signal makes one try every five seconds. */
  syncChange(): void {
    const wait = this.failedAt + FIRST_RETRY_MS - this.context.clock.uptime();
    if (this.retry.isSet && wait > 0) this.retryIn(wait);
    else void this.syncNow();
  }

  /** Pulls now. It pushes too, unless that is waiting for its next try. */
  catchUp(): void {
    void this.run();
  }

  private readonly run = coalesced(async () => {
    const { tabs } = this.context;
    await tabs.exclusive(`${keptFor(this.parts.tokens.credentials.userId)}sync`, () => this.sync());
    if (!this.stopped) this.poll.set(this.link.get().live ? LIVE_POLL_MS : POLL_MS, () => this.catchUp());
  });

  private async sync(): Promise<void> {
    if (this.stopped) return;
    const { exchange, outbox, tokens } = this.parts;
    const isTry = this.pushIsDue || !this.retry.isSet;
    this.pushIsDue = false;
    if (!isTry) {
      const wasCutOff = this.link.get().health === 'noSignal';
      // The wait ends early when the signal is back, or when there is nothing to push.
      if ((await this.pullOnly()) && (wasCutOff || outbox.unanswered().length === 0)) void this.syncNow();
      return;
    }
    let pushed = false;
    try {
      await exchange.push();
      pushed = true;
      await this.pull();
      await tokens.renewIfDue();
      this.succeed();
    } catch (error) {
      await this.fail(error);
      // Orders must still arrive while the server is refusing pushes.
      if (!pushed && !isNoSignal(error)) await this.pullOnly();
    }
  }

  /** A pull between tries, whose failure does not lengthen the wait. */
  private async pullOnly(): Promise<boolean> {
    try {
      await this.pull();
      return true;
    } catch (error) {
      this.show(error);
      return false;
    }
  }

  private async pull(): Promise<void> {
    const { exchange, replica, onSynced } = this.parts;
    const listening = this.socket.readySince;
    const answered = await exchange.pull();
    this.update({
      asOf: replica.pulled.at,
      partial: false,
      live: listening !== null && listening === this.socket.readySince,
    });
    this.storing = exchange
      .store(answered)
      .then(onSynced)
      .catch((error: unknown) => this.context.crashReporter.report(error, 'Sync'));
  }

  private succeed(): void {
    if (this.stopped) return;
    // While only the socket is failing, it keeps to its own waits.
    if (this.link.get().health !== 'good') this.socket.connect();
    this.failures = 0;
    this.retry.clear();
    this.update({ health: 'good', lastSyncAt: this.context.time.now(), nextTryAt: null, lastError: null });
  }

  private async fail(error: unknown): Promise<void> {
    if (this.stopped) return;
    this.failedAt = this.context.clock.uptime();
    this.retryIn(backoff(++this.failures, FIRST_RETRY_MS, LONGEST_RETRY_MS));
    this.show(error);
    await this.parts.outbox.markFailed(failureOf(error).message);
  }

  private show(error: unknown): void {
    if (this.stopped) return;
    const { message } = failureOf(error);
    const cutOff = isNoSignal(error);
    if (!cutOff && message !== this.link.get().lastError) this.context.crashReporter.report(error, 'Sync');
    this.update({ health: cutOff ? 'noSignal' : 'serverError', lastError: message });
    if (cutOff) this.socket.drop();
  }

  private retryIn(ms: number): void {
    this.retry.set(ms, () => void this.syncNow());
    this.update({ nextTryAt: plus(this.context.time.now(), ms) });
  }

  private hear(batch: News[]): void {
    const needsPull = this.parts.replica.hear(batch);
    this.parts.view.rebuild();
    if (needsPull && !this.retry.isSet) this.catchUp();
  }

  private loseLive(): void {
    const { live, asOf, health } = this.link.get();
    this.update({ live: false, asOf: live && asOf ? later(asOf, this.socket.lastFrameAt) : asOf });
    // The server also closes the socket of someone who is signed out or given another role.
    if (health !== 'noSignal') this.catchUp();
  }

  private update(changes: Partial<Link>): void {
    this.link.set({ ...this.link.get(), ...changes });
  }
}
