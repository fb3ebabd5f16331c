import cors from 'cors';
import { Router, type Request } from 'express';
import type { Mail } from '../../server/services';
import type { TestLogin } from '../demo/logins';
import { startLocalServer, type LocalServer } from './localServer';

interface Options {
  databaseUrl: string;
  port: number;
  lan: boolean;
  logins: TestLogin[];
}

/** Metro serves the app from another port of the same host. No other site may call. */
const sameHostOnly = cors<Request>((request, decide) => {
  const origin = request.get('origin') ?? '';
  decide(null, {
    origin: URL.canParse(origin) && new URL(origin).hostname === request.hostname,
    credentials: true,
    maxAge: 600,
  });
});

function print({ to, subject }: Mail): void {
  console.log(`Mail to ${to}: ${subject}`);
}

/** The real server, with mail printed and with routes for the one-tap test logins. */
export async function startDevServer({ logins, ...options }: Options): Promise<LocalServer> {
  const before = Router().use(sameHostOnly);
  const server = await startLocalServer({ ...options, clock: Date, before, onMail: print });
  before.get('/dev/logins', (_request, response) => response.json(logins));
  before.post('/dev/logins/:email', async ({ params: { email } }, response) => {
    if (logins.some((login) => login.email === email)) response.json({ code: await server.fetchCode(email) });
    else response.status(404).json({ code: 'not_found', message: 'That is not a test login' });
  });
  return server;
}
