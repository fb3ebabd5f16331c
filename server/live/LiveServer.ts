import type { Server } from 'node:http';
import * as v from 'valibot';
import { WebSocket, WebSocketServer } from 'ws';
import type { LiveEvent } from '../../domain/wire';
import { hashToken } from '../auth/secrets';
import { authenticate, memberOf } from '../auth/sessions';
import type { Signal } from '../db/listener';
import { tokensInForce } from '../db/sessions';
import { Problem } from '../problems';
import type { Context } from '../services';
import type { Lanes } from '../sync/Lanes';
import { CLOSE, sendFrame, type Audience, type Subscriber } from './Audience';
import type { Presence } from './Presence';

export const HEARTBEAT_MS = 10_000;
const HELLO_WITHIN_MS = 10_000;
const MOST_MISSED_PINGS = 3;

const READY = JSON.stringify([{ type: 'ready' }] satisfies LiveEvent[]);
const HEARTBEAT = JSON.stringify([{ type: 'heartbeat' }] satisfies LiveEvent[]);

const helloSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ type: v.literal('hello'), token: v.string() }),
);

/** `/live`: admits sockets, and keeps them up with commits and sign-outs made in other processes. */
export class LiveServer {
  private readonly sockets = new WebSocketServer({ noServer: true, path: '/live', maxPayload: 4096 });

  constructor(
    private readonly context: Context,
    private readonly lanes: Lanes,
    private readonly audience: Audience,
    private readonly presence: Presence,
  ) {}

  attachTo(http: Server): void {
    http.on('upgrade', (request, stream, head) => {
      this.sockets.handleUpgrade(request, stream, head, (socket) => this.awaitHello(socket));
    });
  }

  hear(signal: Signal): void {
    const { orgId } = signal;
    if ('endedSessionId' in signal) {
      this.audience.dismiss(orgId, CLOSE.signedOut, ({ sessionId }) => sessionId === signal.endedSessionId);
    } else if (this.audience.of(orgId).length > 0) {
      const caughtUp = this.lanes.of(orgId).read({ ...signal, askedAt: 0 });
      caughtUp.catch((error: unknown) => this.audience.dismiss(orgId, this.closeCodeFor(error)));
    }
  }

  /**
   * A heartbeat tells a board that it is up to date, so it is sent only after checking that with PostgreSQL.
   * The same check makes up for any signal that was missed.
   */
  async beat(): Promise<void> {
    const beats = this.audience
      .orgIds()
      .map((orgId) =>
        this.beatFor(orgId).catch((error: unknown) => this.audience.dismiss(orgId, this.closeCodeFor(error))),
      );
    await Promise.all(beats);
  }

  /** Says goodbye without waiting for answers that a device underground may never send. */
  close(): void {
    this.sockets.close();
    for (const socket of this.sockets.clients) {
      socket.close(CLOSE.stopping);
      socket.terminate();
    }
  }

  private awaitHello(socket: WebSocket): void {
    const deadline = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
    socket.on('error', (err) => this.context.log.debug({ err }, 'A live socket failed'));
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (data: Buffer) => {
      const hello = v.safeParse(helloSchema, data.toString());
      if (!hello.success) return socket.close(CLOSE.badHello);
      clearTimeout(deadline);
      this.admit(socket, hello.output.token).catch((error: unknown) =>
        socket.close(this.closeCodeFor(error)),
      );
    });
  }

  private async admit(socket: WebSocket, token: string): Promise<void> {
    const { head, ...caller } = await authenticate(this.context, token);
    const { records } = await this.lanes.of(caller.orgId).read(head);
    const { role } = memberOf(records, caller.userId);
    if (socket.readyState !== WebSocket.OPEN) return;
    const subscriber: Subscriber = { ...caller, role, socket, tokenHash: hashToken(token), missedPings: 0 };
    socket.on('pong', () => {
      subscriber.missedPings = 0;
      this.presence.note(subscriber);
    });
    this.presence.note(subscriber);
    this.audience.add(subscriber);
    sendFrame(subscriber, READY);
  }

  private async beatFor(orgId: string): Promise<void> {
    const checked = this.audience.of(orgId);
    const inForce = await tokensInForce(
      this.context.db,
      checked.map(({ tokenHash }) => tokenHash),
      this.context.now(),
    );
    const lapsed = new Set(checked.filter(({ tokenHash }) => !inForce.has(tokenHash.toString('hex'))));
    this.audience.dismiss(orgId, CLOSE.signedOut, (subscriber) => lapsed.has(subscriber));
    await this.lanes.of(orgId).read();
    for (const subscriber of this.audience.of(orgId)) {
      if (subscriber.missedPings++ >= MOST_MISSED_PINGS) {
        subscriber.socket.terminate();
      } else {
        subscriber.socket.ping();
        sendFrame(subscriber, HEARTBEAT);
      }
    }
  }

  private closeCodeFor(err: unknown): number {
    if (err instanceof Problem) return CLOSE.signedOut;
    this.context.log.error({ err }, 'Live sockets could not be kept up to date');
    return CLOSE.tryAgain;
  }
}
