import { once } from 'node:events';
import { startTool } from './tools';

/** Serves the app from an entry point's own Expo project, until Expo is stopped. */
export async function serveApp(projectRoot: string, lan: boolean): Promise<void> {
  const env = {
    // Metro has no address for a lazy chunk outside the project's folder, so it serves one bundle.
    EXPO_NO_METRO_LAZY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    // Headless, Expo neither announces itself on the network nor downloads a debugger, but it draws no QR code.
    ...(!lan && { EXPO_UNSTABLE_HEADLESS: '1' }),
  };
  console.log('\nStarting the app. Open the address that Expo prints in a browser.');
  // Port 0 takes 8081, or the next free one, without asking.
  const expo = startTool('expo', ['start', projectRoot, '--port', '0', lan ? '--lan' : '--localhost'], {
    env,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [code] = await once(expo, 'exit');
  process.exitCode = code ?? 0;
}
