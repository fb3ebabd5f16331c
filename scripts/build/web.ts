import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { runTool } from '../../dev/tools';

const API_PATHS = /^\/(auth|sync|history|live|health|presence|push-token)([/?]|$)/;

/** Source maps are for reading crash reports, so they are kept but not served. */
async function moveSourceMaps(webDir: string, mapsDir: string): Promise<void> {
  await mkdir(mapsDir);
  for (const file of await readdir(webDir, { recursive: true })) {
    if (file.endsWith('.map')) await rename(path.join(webDir, file), path.join(mapsDir, path.basename(file)));
  }
}

/** Caches every file, lazy chunks and fonts included, so that any screen opens with no signal. */
async function writeServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // Expo puts the icon font under assets/node_modules, which Workbox ignores by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATHS],
    // A new release waits for the page's word: taking over unasked would delete chunks that an open page needs.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    importScripts: ['/notifications.js'],
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
}

export async function buildWeb(outDir: string): Promise<void> {
  const webDir = path.join(outDir, 'web');
  await runTool('expo', ['export', '--platform', 'web', '--source-maps', '--output-dir', webDir]);
  await rm(path.join(webDir, 'metadata.json'), { force: true });
  await moveSourceMaps(webDir, path.join(outDir, 'web-maps'));
  await writeServiceWorker(webDir);
}
