import * as v from 'valibot';
import { isEntity, type AnyRecord } from '../../../domain/records';
import { MINUTE, type Instant } from '../../../domain/time';
import { recordSchema } from '../api/replies';
import type { Context } from '../Context';
import { backoff, throttled, Timer, type Throttled } from '../scheduling';
import type { Stop } from '../Services';
import type { News } from './Heard';

/** Two heartbeats, and a little for the second to arrive. */
const LONGEST_SILENCE_MS = 21_000;
const BURST_MS = 100;

const frameSchema = v.pipe(v.string(), v.parseJson(), v.array(v.looseObject({ type: v.string() })));

interface Handlers {
  token(): string;
  onReady(): void;
  onNews(batch: News[]): void;
  /** A socket that was ready has closed or gone silent. */
  onLost(): void;
}

function newsOf({ type, record, id }: v.InferOutput<typeof frameSchema>[number]): News | null {
  const [entity = '', what] = type.split('.');
  if (!isEntity(entity)) return null;
  if (what === 'removed' && typeof id === 'string') return { entity, id, record: null };
  if (what !== 'changed' || !v.is(recordSchema, record)) return null;
  return { entity, id: record.id, record: record as AnyRecord };
}

/** Keeps `/live` open, and hands on its events with each burst as one batch. */
export class LiveSocket {
  /** The uptime at which the open socket became ready. */
  readySince: number | null = null;
  lastFrameAt: Instant | null = null;
  private socket: { close: Stop } | null = null;
  private failures = 0;
  private readonly burst: News[] = [];
  private readonly delivery: Throttled;
  /** Watches for silence while a socket is open, and waits to reconnect while none is. */
  private readonly timer: Timer;

  constructor(
    private readonly context: Context,
    private readonly handlers: Handlers,
  ) {
    this.timer = new Timer(context.clock);
    this.delivery = throttled(context.clock, BURST_MS, () => handlers.onNews(this.burst.splice(0)));
  }

  /** Opens the socket now, unless it is open. */
  connect(): void {
    if (this.socket) return;
    const socket: { close: Stop } = {
      close: this.context.transport.openLive(this.handlers.token(), {
        onFrame: (text) => this.socket === socket && this.receive(text),
        onClose: () => this.socket === socket && this.drop(),
      }),
    };
    this.socket = socket;
    this.watch();
  }

  /** Gives up on the socket and opens another after a wait. */
  drop(): void {
    if (!this.socket) return;
    const wasReady = this.readySince !== null;
    this.close();
    this.timer.set(backoff(++this.failures, 1000, MINUTE), () => this.connect());
    if (wasReady) this.handlers.onLost();
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    this.readySince = null;
    this.burst.length = 0;
    this.delivery.stop();
    this.timer.clear();
    socket?.close();
  }

  private watch(): void {
    this.timer.set(LONGEST_SILENCE_MS, () => this.drop());
  }

  private receive(text: string): void {
    const frame = v.safeParse(frameSchema, text);
    if (!frame.success) return this.drop();
    this.watch();
    this.lastFrameAt = this.context.time.now();
    for (const event of frame.output) {
      // A socket that lasts until a heartbeat works; one that closes straight after `ready` does not.
      if (event.type === 'heartbeat') this.failures = 0;
      if (event.type === 'ready') {
        this.readySince = this.context.clock.uptime();
        this.handlers.onReady();
      }
      const news = newsOf(event);
      if (news) this.burst.push(news);
    }
    if (this.burst.length > 0) this.delivery.ask();
  }
}
