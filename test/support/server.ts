import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { pino } from 'pino';
import type { Mail, Mailer, PushSender } from '../../server/services';
import { startServer, type ServerSettings } from '../../server/startServer';
import { createTestDatabase } from './database';

/** Two hours into a day shift. */
export const MORNING = '2027-01-07T08:00:00.000Z';

/** Stands still until it is moved. */
export function testClock(start = MORNING) {
  let ms = Date.parse(start);
  return {
    now: () => ms,
    iso: () => new Date(ms).toISOString(),
    set: (at: string) => void (ms = Date.parse(at)),
    advance: (by: number) => void (ms += by),
  };
}

interface Options {
  now?: string;
  clock?: ReturnType<typeof testClock>;
  /** Another server's database. Without it, the server makes one and drops it when it stops. */
  databaseUrl?: string;
  mailer?: Mailer;
  pushSender?: PushSender;
  settings?: Partial<ServerSettings>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server in this process, on real PostgreSQL. */
export async function startTestServer(options: Options = {}) {
  const database = options.databaseUrl ? null : await createTestDatabase();
  const databaseUrl = options.databaseUrl ?? database!.url;
  const clock = options.clock ?? testClock(options.now);
  const mails: Mail[] = [];
  const logs: string[] = [];

  const running = await startServer(
    {
      databaseUrl,
      publicUrl: 'http://caplamp.mine.example',
      port: 0,
      host: '127.0.0.1',
      trustProxy: 0,
      signupDomains: [],
      migrationsDir: fileURLToPath(new URL('../../server/db/migrations', import.meta.url)),
      webDir: null,
      ...options.settings,
    },
    {
      clock,
      mailer: options.mailer ?? { send: async (mail) => void mails.push(mail) },
      pushSender: options.pushSender ?? null,
      log: pino({}, { write: (line) => void logs.push(line) }),
    },
  );

  return {
    url: `http://127.0.0.1:${running.port}`,
    databaseUrl,
    clock,
    mails,
    logs,
    running,
    catchUp: running.catchUp,
    /** Warnings and errors logged so far. */
    complaints: () => logs.map((line) => JSON.parse(line)).filter(({ level }) => level >= 40),
    codeFor(email: string) {
      const to = email.trim().toLowerCase();
      return mails.flatMap((mail) => (mail.to === to ? (/\d{8}/.exec(mail.subject) ?? []) : [])).at(-1)!;
    },
    async sql(text: string, values?: unknown[]) {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      return (await client.query(text, values).finally(() => client.end())).rows;
    },
    async stop() {
      await running.stop();
      await database?.drop();
    },
  };
}
