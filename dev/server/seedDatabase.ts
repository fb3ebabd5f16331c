import type { User } from '../../domain/records';
import { RecordStore, type Records } from '../../domain/RecordStore';
import { agedOut } from '../../domain/retention';
import { heldFrom } from '../../domain/shifts';
import type { Instant } from '../../domain/time';
import type { PullReply, PushItem, PushReply, SessionReply, Verdict } from '../../domain/wire';
import type { DemoOptions } from '../demo/options';
import { playDemo, type Demo } from '../demo/playDemo';
import type { DemoSite } from '../demo/site';
import { startLocalServer } from './localServer';

/**
 * Plays a demo mine into a database, through a real server whose clock starts in the past.
 * No other server may be running on that database: it would close the shifts as they are played.
 */
export async function seedDatabase(
  databaseUrl: string,
  now: Instant,
  options: Partial<DemoOptions> = {},
  playedUntil?: Instant,
): Promise<Demo> {
  // Until the demo sets it, a time at which nothing can be due.
  let time = playedUntil ?? now;
  const server = await startLocalServer({ databaseUrl, port: 0, clock: { now: () => Date.parse(time) } });

  const sessions = new Map<string, SessionReply>();
  async function sessionOf(email: string, timeZone?: string): Promise<SessionReply> {
    const known = sessions.get(email);
    if (known && known.expiresAt > time) return known;
    const session = await server.auth.verify({ email, timeZone, code: await server.fetchCode(email) });
    sessions.set(email, session);
    return session;
  }

  async function request<Reply>({ email }: User, path: string, body?: object): Promise<Reply> {
    const { token } = await sessionOf(email ?? '');
    const response = await fetch(`http://127.0.0.1:${server.port}${path}`, {
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
    });
    if (!response.ok) throw new Error(`The demo's call to ${path} failed: ${await response.text()}`);
    return response.json();
  }

  /** The last day goes over HTTP, so that the board knows when each person was last heard. */
  async function push(author: User, items: PushItem[]): Promise<Verdict[]> {
    if (time < heldFrom(now)) return server.push(author, items);
    return (await request<PushReply>(author, '/sync/push', { items, verdictsOnly: true })).results;
  }

  let records = new RecordStore();
  let query = '';
  async function read(viewer: User): Promise<Records> {
    for (let more = true; more;) {
      const reply = await request<PullReply>(viewer, `/sync/pull${query}`);
      records = (reply.reset ? new RecordStore() : records).absorb(reply);
      query = `?since=${encodeURIComponent(reply.cursor)}`;
      more = reply.more;
    }
    return records.absorb({ removed: agedOut(records, time) });
  }

  const site: DemoSite = {
    setTime: (at) => (time = at),
    signIn: async (email, timeZone) => (await sessionOf(email, timeZone)).user,
    passTime: server.catchUp,
    push,
    read,
  };
  try {
    const demo = await playDemo(site, now, options, playedUntil);
    await server.catchUp();
    return demo;
  } finally {
    await server.stop();
  }
}
