import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import type { User } from '../domain/records';
import { instant, type Instant } from '../domain/time';
import type { PushResult } from '../domain/wire';
import { bearerFinder } from './auth/sessions';
import { createSignIn, type SignIn } from './auth/signIn';
import { startBackground, type Background } from './background';
import { openDatabase } from './db/database';
import { createListener } from './db/listener';
import { migrate } from './db/migrate';
import { Audience, CLOSE } from './live/Audience';
import { LiveServer } from './live/LiveServer';
import { Presence } from './live/Presence';
import { createApp, type AppSettings } from './routes/createApp';
import { httpServerFor } from './routes/httpServer';
import type { Context, Services } from './services';
import { SettingsError, type Settings } from './settings';
import { Lanes } from './sync/Lanes';

export interface ServerSettings
  extends AppSettings, Pick<Settings, 'databaseUrl' | 'port' | 'host' | 'signupDomains'> {
  migrationsDir: string;
}

export interface RunningServer {
  port: number;
  auth: SignIn;
  /** What `/sync/push` does, for an entry point that enters records of its own. */
  push(author: Pick<User, 'id' | 'orgId'>, items: unknown[]): Promise<PushResult[]>;
  /** Does now whatever the timers would. */
  catchUp(): Promise<void>;
  /** Finishes the requests in hand, for a few seconds at most, and lets go of everything. */
  stop(): Promise<void>;
}

const GRACE_MS = 5000;

/** Drivers hang rows, bodies and connection settings on their errors. None of that may reach the log. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return String(error);
  const { stack, cause, code } = error as NodeJS.ErrnoException;
  return { stack, code, cause: cause === undefined ? undefined : describeError(cause) };
}

async function finishRequests(http: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const sweeper = setInterval(() => http.closeIdleConnections(), 20);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(sweeper);
}

export async function startServer(settings: ServerSettings, services: Services): Promise<RunningServer> {
  const { clock, mailer, pushSender } = services;
  const log = services.log.child({}, { serializers: { err: describeError } });
  await migrate(settings.databaseUrl, settings.migrationsDir, instant(clock.now()), log);

  const db = openDatabase(settings.databaseUrl, log);
  const now = (): Instant => instant(clock.now());
  const context: Context = { db, now, findBearer: bearerFinder({ db, now }), mailer, pushSender, log };
  const audience = new Audience();
  const presence = new Presence(context);
  const lanes = new Lanes(context, {
    onNews: (orgId, news, records) => audience.tell(orgId, news, records),
    onBreak: (orgId) => audience.dismiss(orgId, CLOSE.tryAgain),
    onCommit: (orgId, consequences) => background.follow(orgId, consequences),
  });
  const backend = {
    ...context,
    lanes,
    presence,
    signIn: createSignIn(context, lanes, settings.signupDomains),
  };
  const live = new LiveServer(context, lanes, audience, presence);
  const listener = createListener(settings.databaseUrl, log, (signal) => live.hear(signal));
  const background: Background = startBackground(backend, live, listener, settings.publicUrl);
  const http = httpServerFor(createApp(settings, backend, services.before));
  live.attachTo(http);

  async function stop(): Promise<void> {
    const graceOver = delay(GRACE_MS, undefined, { ref: false });
    live.close();
    const finished = Promise.all([finishRequests(http), background.stop()])
      .then(() => presence.save())
      .catch((err: unknown) => log.warn({ err }, 'The latest presence was not saved'));
    await Promise.race([finished, graceOver]);
    http.closeAllConnections();
    listener.close();
    await Promise.race([db.close(), graceOver]);
  }

  try {
    await listener.keepAlive();
    await once(http.listen({ port: settings.port, host: settings.host, backlog: 4096 }), 'listening');
  } catch (error) {
    await stop();
    throw new SettingsError(`Could not start listening. Check PORT and HOST. ${String(error)}`);
  }

  let stopped: Promise<void> | undefined;
  return {
    port: (http.address() as AddressInfo).port,
    auth: backend.signIn,
    push: ({ id, orgId }, items) => lanes.of(orgId).push({ authorId: id, items, verdictsOnly: true }),
    catchUp: () => background.runAll(),
    stop: () => (stopped ??= stop()),
  };
}
