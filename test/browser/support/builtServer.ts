import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../../dev/environment';
import { createTestDatabase } from '../../support/database';
import { startServerProcess } from '../../support/serverProcess';
import { startTestSmtp } from '../../support/smtp';

const SERVER = path.join(ROOT, 'dist/server.mjs');

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

/** The production build as a child process, on a database and a mail server of its own. */
export async function startBuiltServer(startAt: string) {
  if (!existsSync(SERVER)) throw new Error('There is no build to test. Run `npm run build` first.');
  const [database, smtp] = await Promise.all([createTestDatabase(), startTestSmtp()]);
  const release = () => Promise.all([database.drop(), smtp.close()]);

  const settings = { DATABASE_URL: database.url, SMTP_URL: smtp.url };
  const { kill, ...server } = await startServerProcess(SERVER, startAt, settings).catch(async (error) => {
    await release();
    throw error;
  });
  return {
    ...server,
    databaseUrl: database.url,
    smtp,
    codeFor: smtp.codeFor,
    stop: () => kill().then(release),
  };
}
