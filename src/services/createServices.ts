import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';
import { createHttpTransport } from './api/httpTransport';
import { Bugsnag } from './device/bugsnag';
import { createCrashReporter } from './device/crashReporter';
import { createLifecycle } from './device/lifecycle';
import { createPushChannel } from './device/pushChannel';
import { secrets } from './device/secrets';
import { shareFile } from './device/shareFile';
import { ownServerUrl } from './device/site';
import { systemClock } from './device/systemClock';
import { createTabs } from './device/tabs';
import { vibrate } from './device/vibrate';
import type { Services } from './Services';

/** This platform's real services. With no address, they talk to the app's own server. */
export function createServices(apiUrl?: string): Services {
  const serverUrl = (apiUrl || ownServerUrl()).replace(/\/+$/, '');
  // Before Bugsnag, which listens to NetInfo.
  const lifecycle = createLifecycle(serverUrl);
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY as string | undefined;
  return {
    crashReporter: createCrashReporter(Bugsnag, { apiKey }),
    transport: createHttpTransport(serverUrl),
    storage: AsyncStorage,
    secrets,
    clock: systemClock,
    tabs: createTabs(),
    lifecycle,
    push: createPushChannel(),
    // A page on plain HTTP has no `randomUUID`.
    // Ids in time order land together in the server's indexes, however long the mine's history.
    newId: () => v7({ random: getRandomValues(new Uint8Array(16)) }),
    shareFile,
    vibrate,
  };
}
