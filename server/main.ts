import { once } from 'node:events';
import { fileURLToPath, URL } from 'node:url';
import { pino } from 'pino';
import { createGorushSender } from './outbound/gorush';
import { createSmtpMailer } from './outbound/smtpMailer';
import { readSettings, SettingsError } from './settings';
import { startServer } from './startServer';

function beside(name: string): string {
  return fileURLToPath(new URL(name, import.meta.url));
}

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { smtpUrl, mailFrom, pushGatewayUrl, pushIosTopic } = settings;
  const log = pino();
  const server = await startServer(
    { ...settings, migrationsDir: beside('migrations'), webDir: beside('web') },
    {
      clock: Date,
      mailer: createSmtpMailer(smtpUrl, mailFrom),
      pushSender: pushGatewayUrl ? createGorushSender(pushGatewayUrl, pushIosTopic) : null,
      log,
    },
  );
  const asked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info({ port: server.port }, 'Listening');

  await asked;
  await server.stop();
  log.info('Stopped');
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
});
