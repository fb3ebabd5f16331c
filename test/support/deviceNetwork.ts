import { WebSocket } from 'ws';
import { createHttpTransport } from '../../src/services/api/httpTransport';
import type { HttpReply, HttpRequest, LiveHandlers, Transport } from '../../src/services/Services';
import { call } from './client';

type Intercept = (request: HttpRequest, forward: () => Promise<HttpReply>) => Promise<HttpReply>;

/** The way from one device to the real server, with faults on demand. */
export class TestNetwork implements Transport {
  hasSignal = true;
  /** The socket stays open and says nothing. */
  liveIsSilent = false;
  intercept: Intercept | null = null;
  cookie = '';
  /** Every request made, whether or not it got through. */
  readonly requests: HttpRequest[] = [];
  socketsOpened = 0;
  /** What the server has yet to answer. */
  readonly unanswered = new Set<Promise<unknown>>();
  private readonly sockets = new Set<LiveHandlers>();
  private readonly real: Transport;

  constructor(
    private readonly url: string,
    private readonly keepsCookies: boolean,
  ) {
    this.real = createHttpTransport(url, WebSocket as unknown as typeof globalThis.WebSocket);
  }

  sent(route: string) {
    return this.requests.filter(({ path }) => path.startsWith(route));
  }

  /** Intercepts the next request to this route, and no other. */
  once(route: string, intercept: Intercept) {
    this.intercept = (request, forward) => {
      if (!request.path.startsWith(route)) return forward();
      this.intercept = null;
      return intercept(request, forward);
    };
  }

  /** Delivers a frame as if the server had sent it. */
  say(events: unknown[]) {
    for (const socket of this.sockets) socket.onFrame(JSON.stringify(events));
  }

  async request(request: HttpRequest) {
    this.requests.push(request);
    if (!this.hasSignal) throw new Error('No signal');
    const forward = () =>
      this.track(this.keepsCookies ? this.withCookie(request) : this.real.request(request));
    return this.intercept ? this.intercept(request, forward) : forward();
  }

  openLive(token: string, handlers: LiveHandlers) {
    this.socketsOpened++;
    if (!this.hasSignal) {
      queueMicrotask(handlers.onClose);
      return () => undefined;
    }
    let answered = () => {};
    void this.track(new Promise<void>((resolve) => (answered = resolve)));
    this.sockets.add(handlers);
    const close = this.real.openLive(token, {
      onFrame: (text) => {
        if (this.hasSignal && !this.liveIsSilent) handlers.onFrame(text);
        answered();
      },
      onClose: () => {
        handlers.onClose();
        answered();
      },
    });
    return () => {
      this.sockets.delete(handlers);
      close();
    };
  }

  track<T>(answer: Promise<T>) {
    this.unanswered.add(answer);
    return answer.finally(() => this.unanswered.delete(answer));
  }

  private async withCookie({ method, path, body, token }: HttpRequest) {
    const reply = await call(this.url, method, path, { body, token, headers: { cookie: this.cookie } });
    this.cookie = reply.headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    return reply;
  }
}
