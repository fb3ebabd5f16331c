import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import type { HttpReply, HttpRequest } from '../../src/services/Services';
import { never } from '../support/deviceStorage';

export const FAULTS = [
  'none',
  'dropRequest',
  'dropReply',
  'repeat',
  'delayRequest',
  'delayReply',
  'hang',
  'portal',
] as const;

type Forward = () => Promise<HttpReply>;
export type Tamper = (request: HttpRequest, forward: Forward) => Promise<HttpReply>;

/** Plain HTTP, which costs a fraction of `fetch` over a million requests. */
export async function carry(url: string, { method, path, body, token }: HttpRequest): Promise<HttpReply> {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const [reply] = await once(
    httpRequest(url + path, { method, headers }).end(JSON.stringify(body)),
    'response',
  );
  return { status: reply.statusCode, body: JSON.parse((await text(reply)) || '""') };
}

/** A bad network, which also writes down every change that it carries and every verdict that is given. */
export class Airwaves {
  /** By item id, in the order in which they were first sent. */
  readonly sent = new Map<string, { item; authorId: string; verdicts: Set<string> }>();
  pushes = 0;
  private readonly held: (() => Promise<unknown>)[] = [];

  constructor(private readonly tamper: Tamper = (_, forward) => forward()) {}

  /** One device's way to the server. Each request meets the next of `faults`. */
  link(authorId: string, faults: (typeof FAULTS)[number][]): Tamper {
    return async (request, forward) => {
      const items = request.body?.items ?? [];
      if (items.length > 0) this.pushes++;
      for (const item of items) {
        if (!this.sent.has(item.id)) this.sent.set(item.id, { item, authorId, verdicts: new Set() });
      }
      const deliver = async () => {
        const reply = await this.tamper(request, forward);
        for (const { id, status, code } of reply.body?.results ?? [])
          this.sent.get(id).verdicts.add(`${status} ${code ?? null}`);
        return reply;
      };

      const fault = faults.shift();
      if (fault === 'dropReply') await deliver();
      if (fault === 'dropReply' || fault === 'dropRequest') throw new Error('Dropped');
      if (fault === 'hang') return never();
      if (fault === 'portal') return { status: 200, body: '<html>Guest Wi-Fi</html>' };
      if (fault === 'delayRequest') return this.hold(deliver);
      if (fault === 'repeat') void this.hold(deliver);
      const reply = await deliver();
      return fault === 'delayReply' ? this.hold(async () => reply) : reply;
    };
  }

  /** Lets everything that was held back arrive, newest first. */
  async releaseStragglers() {
    for (const arrive of this.held.splice(0).reverse()) await arrive();
  }

  private hold(arrive: Forward) {
    return new Promise<HttpReply>((resolve, reject) => this.held.push(() => arrive().then(resolve, reject)));
  }
}
