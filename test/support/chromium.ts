import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { loadEnvironment, SetupError } from '../../dev/environment';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const USUAL_PLACES = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

// Each new window would spend over a second of CPU drawing an address bar's menus that nobody opens.
const WINDOW_DRESSING = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
];
// Chromium reads only the last --disable-features, so Playwright's own list is given again.
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export const CHROMIUM_ADVICE =
  'Install Chromium or Chrome, or set CHROMIUM_PATH, in the environment or in .env, to its executable.';

function findChromium(): string {
  loadEnvironment();
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = [...onPath, ...USUAL_PLACES].find((file) => existsSync(file));
  if (!found) throw new SetupError(`Chromium was not found. ${CHROMIUM_ADVICE}`);
  return found;
}

export function chromiumOptions(): LaunchOptions {
  const features = `--disable-features=${[...OFF_IN_PLAYWRIGHT, ...WINDOW_DRESSING].join()}`;
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', features] };
}
