import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { RecordStore } from '../../domain/RecordStore';
import type { PullReply, SessionReply } from '../../domain/wire';
import type { TestServer } from './server';

interface CallOptions {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

export async function call(
  url: string,
  method: string,
  path: string,
  { body, token, headers }: CallOptions = {},
) {
  const response = await fetch(url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

/** Opens `/live` and sends one message. */
export async function openLive(url: string, hello: unknown) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const events = [];
  socket.on('message', (frame) => events.push(...JSON.parse(String(frame))));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify(hello));
  return {
    socket,
    events,
    closed,
    close: () => socket.close(),
    async waitFor(wanted: (event) => boolean) {
      const signal = AbortSignal.timeout(60_000);
      while (!events.some(wanted)) await once(socket, 'message', { signal });
      return events.find(wanted);
    },
  };
}

/** One signed-in person, speaking the wire format directly. */
export class TestClient {
  records = new RecordStore();
  cursor: string | undefined;

  constructor(
    public server: Pick<TestServer, 'url' | 'clock'>,
    public session: SessionReply,
  ) {}

  get user() {
    return this.session.user;
  }

  get token() {
    return this.session.token;
  }

  private async freshToken() {
    if (this.session.expiresAt <= this.server.clock.iso()) {
      const { refreshToken } = this.session;
      const renewed = await call(this.server.url, 'POST', '/auth/refresh', { body: { refreshToken } });
      if (renewed.status === 200) this.session = renewed.body;
    }
    return this.token;
  }

  async request(method: string, path: string, body?: unknown) {
    return call(this.server.url, method, path, { body, token: await this.freshToken() });
  }

  get(path: string) {
    return this.request('GET', path);
  }

  private async succeed(method: string, path: string, body?: unknown) {
    const reply = await this.request(method, path, body);
    if (reply.status !== 200)
      throw new Error(`${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  item(entity: string, op: string, recordId: string, payload: unknown = {}, extra = {}) {
    return {
      id: randomUUID(),
      entity,
      op,
      recordId,
      payload,
      baseVersion: 0,
      createdAt: this.server.clock.iso(),
      ...extra,
    };
  }

  async push(items: unknown[]) {
    return (await this.succeed('POST', '/sync/push', { items })).results;
  }

  async send(entity: string, op: string, recordId: string, payload: unknown = {}, extra = {}) {
    return (await this.push([this.item(entity, op, recordId, payload, extra)]))[0];
  }

  async create(entity: string, payload: unknown = {}, extra = {}) {
    const id = randomUUID();
    const result = await this.send(entity, 'create', id, payload, extra);
    if (result.status !== 'applied') throw new Error(`Could not create the ${entity}: ${result.reason}`);
    return id;
  }

  act(taskId: string, payload: unknown, extra = {}) {
    return this.send('task', 'update', taskId, payload, extra);
  }

  async pullPage(): Promise<PullReply> {
    const page = await this.succeed('GET', this.cursor ? `/sync/pull?since=${this.cursor}` : '/sync/pull');
    if (page.reset) this.records = new RecordStore();
    this.records.absorb(page);
    this.cursor = page.cursor;
    return page;
  }

  /** Pulls until there is no more, into `records`, and returns the pages. */
  async pull() {
    const pages = [await this.pullPage()];
    while (pages.at(-1)!.more) pages.push(await this.pullPage());
    return pages;
  }

  async live() {
    const live = await openLive(this.server.url, { type: 'hello', token: await this.freshToken() });
    await live.waitFor(({ type }) => type === 'ready');
    return live;
  }
}

export async function signIn(server: TestServer, email: string, extra = {}) {
  await call(server.url, 'POST', '/auth/start', { body: { email } });
  const body = { email, code: server.codeFor(email), ...extra };
  const reply = await call(server.url, 'POST', '/auth/verify', { body });
  if (reply.status !== 200)
    throw new Error(`${email} could not sign in: ${reply.body.code}\n${server.logs.at(-1)}`);
  return new TestClient(server, reply.body);
}
