import path from 'node:path';
import { pino } from 'pino';
import { Problem } from '../../server/problems';
import type { Mail, Services } from '../../server/services';
import { startServer, type RunningServer } from '../../server/startServer';
import { ROOT } from '../environment';
import { forgetSpentCodes } from './spentCodes';

interface Options extends Pick<Services, 'clock' | 'before'> {
  databaseUrl: string;
  port: number;
  /** Listens on every interface instead of loopback. */
  lan?: boolean;
  onMail?(mail: Mail): void;
}

export interface LocalServer extends RunningServer {
  /** Asks for a sign-in code the ordinary way, and reads it from the mail. */
  fetchCode(email: string): Promise<string>;
}

/** The real server, run from source, with a mailer that sends nothing. */
export async function startLocalServer({
  databaseUrl,
  port,
  lan,
  onMail,
  ...services
}: Options): Promise<LocalServer> {
  const codes = new Map<string, string>();
  async function send(mail: Mail): Promise<void> {
    const code = /\d{8}/.exec(mail.subject)?.[0];
    if (code) codes.set(mail.to, code);
    onMail?.(mail);
  }

  const server = await startServer(
    {
      databaseUrl,
      port,
      host: lan ? undefined : '127.0.0.1',
      publicUrl: 'http://localhost:8081',
      trustProxy: 0,
      signupDomains: [],
      migrationsDir: path.join(ROOT, 'server/db/migrations'),
      webDir: null,
    },
    { ...services, mailer: { send }, pushSender: null, log: pino({ level: 'warn' }) },
  );

  async function fetchCode(email: string): Promise<string> {
    const ask = (): Promise<void> => server.auth.start(email, 'dev');
    await ask().catch((error: unknown) => {
      if (!(error instanceof Problem && error.body.code === 'too_many_codes')) throw error;
      return forgetSpentCodes(databaseUrl).then(ask);
    });
    const code = codes.get(email);
    if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
    return code;
  }
  return { ...server, fetchCode };
}
