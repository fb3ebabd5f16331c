import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { withConnection } from '../../dev/postgres';
import { buildServer } from '../../scripts/build/server';
import { createTestDatabase } from '../support/database';
import { MORNING } from '../support/server';
import { startDatabaseLink } from '../support/serverLink';
import { startServerProcess } from '../support/serverProcess';
import { startTestSmtp } from '../support/smtp';

let release: string;
beforeAll(async () => {
  release = await mkdtemp(path.join(tmpdir(), 'caplamp-'));
  await buildServer(release);
});
afterAll(() => rm(release, { recursive: true }));

export type Site = Awaited<ReturnType<typeof openSite>>;

/** An empty database behind a link that can be cut, a mail server, and a way to run the bundled server on them. */
export async function openSite() {
  const [database, smtp] = await Promise.all([createTestDatabase(), startTestSmtp()]);
  const link = await startDatabaseLink(database.url);
  onTestFinished(() => Promise.all([link.close(), smtp.close()]).then(database.drop));

  return {
    databaseUrl: database.url,
    link,
    smtp,
    sql: (text: string) =>
      withConnection(new URL(database.url), async (client) => (await client.query(text)).rows),
    async launch(env = {}) {
      const settings = { DATABASE_URL: link.url, SMTP_URL: smtp.url, ...env };
      const server = await startServerProcess(path.join(release, 'server.mjs'), MORNING, settings);
      onTestFinished(async () => void (await server.kill()));
      return { ...server, codeFor: smtp.codeFor };
    },
  };
}
