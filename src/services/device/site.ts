import type { CrashReporter } from '../Services';

/** The server that this build of the app belongs to. */
export function ownServerUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL as string | undefined;
  if (!url) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server, then build the app again');
  return url;
}

/** An installed app already opens with no signal. */
export const keepAppOffline: (crashReporter: CrashReporter) => void = () => undefined;
