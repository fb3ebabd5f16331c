import type { CrashReporter } from '../Services';

export function ownServerUrl(): string {
  return window.location.origin;
}

async function install(workers: ServiceWorkerContainer): Promise<void> {
  // A new release waits for a launch, when a reload can lose nothing that was typed.
  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting) {
    workers.addEventListener('controllerchange', () => window.location.reload(), { once: true });
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await workers.register('/sw.js');
}

/** Installs the service worker that opens the app with no signal. Plain HTTP has none. */
export function keepAppOffline(crashReporter: CrashReporter): void {
  if (!window.isSecureContext) return;
  install(navigator.serviceWorker).catch((error: unknown) => {
    // A TypeError says that the script could not be fetched, and the next visit tries again.
    if (!(error instanceof TypeError)) crashReporter.report(error, 'Installing the service worker');
  });
}
