import { request } from 'node:http';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { createServices } from '../../src/services/createServices';
import { Bugsnag } from '../../src/services/device/bugsnag';
import { createCrashReporter } from '../../src/services/device/crashReporter';
import { DEVICE_KEYS } from '../../src/services/device/storageKeys';
import { startCrashSink } from '../support/deviceCrashSink';

jest.mock('expo-sharing');
jest.mock('expo-secure-store', () => {
  const real = jest.requireActual<typeof SecureStore>('expo-secure-store');
  return { ...real, setItemAsync: jest.fn(real.setItemAsync) };
});
// The preset lacks some of its native modules, so the library itself cannot be loaded.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const services = () => createServices('https://caplamp.mine.example/');
const message = { noticeId: 'n1', taskId: 't1', title: 'New task', text: 'Muck at L4 Heading 12' };
const target = { noticeId: 'n1', taskId: 't1' };

const local = { request: { content: { data: target }, trigger: null } };
/** As each platform's native code hands over a gateway's push. */
const fromGateway = {
  request: Platform.select({
    ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...target } } },
    android: { content: { data: target }, trigger: { type: 'push', remoteMessage: { data: target } } },
  }),
};

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  notifications.getLastNotificationResponse.mockReturnValue(null);
});

const realFetch = globalThis.fetch;
afterEach(() => void (globalThis.fetch = realFetch));

test('a network with no internet counts as long as our own server answers', async () => {
  const handler = jest.fn();
  services().lifecycle.onNetworkChange(handler);
  const [settings] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(settings).toMatchObject({
    reachabilityUrl: 'https://caplamp.mine.example/health',
    useNativeReachability: false,
  });
  expect(await settings.reachabilityTest({ status: 204 })).toBe(true);
  expect(await settings.reachabilityTest({ status: 200 })).toBe(false);

  const [tell] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
  tell({ type: 'none', isConnected: false });
  tell({ type: 'wifi', isConnected: true, isInternetReachable: false, details: { strength: 40 } });
  tell({ type: 'wifi', isConnected: true, isInternetReachable: false, details: { strength: 60 } });
  expect(handler).toHaveBeenCalledTimes(1);
});

test('the secure store accepts the keys that tokens are kept under', async () => {
  const { secrets } = services();
  await secrets.setItem(DEVICE_KEYS.credentials, 'a');
  await secrets.setItem(DEVICE_KEYS.signOuts, 'b');
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(2);
  await expect(secrets.setItem('a/b', 'c')).rejects.toThrow('Invalid key');
});

test('a build with no push credentials registers no token', async () => {
  const { push } = services();
  notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No FirebaseApp'));
  expect(await push.register()).toBeNull();
  notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'token' });
  expect(await push.register()).toBe('token');
});

test('permission is asked for after Android has its channel, and in Settings once it cannot be', async () => {
  const { push } = services();
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
    return { status: 'denied' };
  });
  expect(await push.requestPermission()).toBe('denied');

  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  await push.requestPermission();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a phone that has never been asked for permission has not refused it', async () => {
  const { push } = services();
  const isAndroid = Platform.OS === 'android';
  const status = isAndroid ? 'denied' : 'undetermined';
  notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
  expect(await push.permission()).toBe('undetermined');

  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: isAndroid });
  notifications.getNotificationChannelAsync.mockResolvedValue({ id: 'orders' });
  expect(await push.permission()).toBe('denied');
});

test('a notice is raised at once, unless the gateway has already shown it', async () => {
  const { push } = services();
  await push.raise(message);
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'n1', content: { title: 'New task', body: message.text, data: target } }],
  ]);

  notifications.getPresentedNotificationsAsync.mockResolvedValue([fromGateway]);
  await push.raise(message);
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a gateway’s push to the open app prompts a sync and is not shown twice', async () => {
  const handler = jest.fn();
  services().push.onMessage(handler);
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification(fromGateway)).toMatchObject({ shouldShowBanner: false });
  expect(await handleNotification(local)).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });

  [local, fromGateway].forEach(notifications.addNotificationReceivedListener.mock.calls[0][0]);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('the tap that launched the app opens its task, and its notice is not raised again', async () => {
  const { push } = services();
  const handler = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: fromGateway });
  push.onOpen(handler);
  await push.raise(message);

  expect(handler.mock.calls).toEqual([[target]]);
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a file is written to the cache and handed to the share sheet', async () => {
  await services().shareFile({ name: 'L4/tasks.csv', mimeType: 'text/csv', text: 'place\r\nL4' });
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/\/L4-tasks\.csv$/);
  expect(options).toMatchObject({ mimeType: 'text/csv' });
  expect(await new File(uri).text()).toBe('place\r\nL4');
});

test('crash reports carry the user’s id and role, and no email anywhere', async () => {
  const sink = await startCrashSink();
  // The preset has no network of its own.
  globalThis.fetch = (url, { method, headers, body }) =>
    new Promise((resolve) => {
      request(url, { method, headers }, () => resolve({ ok: true, text: async () => '' })).end(body);
    });
  try {
    const reporter = createCrashReporter(Bugsnag, sink.settings);
    reporter.identify({ id: 'user-1', role: 'operator', email: 'abena@mine.example' });
    Bugsnag.leaveBreadcrumb('Invited abena@mine.example', { to: ['abena@mine.example'] });
    reporter.report(new Error('No mail for abena@mine.example'), 'Sync');
    await waitFor(() => expect(sink.events()).toHaveLength(1));
  } finally {
    sink.close();
  }

  expect(sink.events()[0]).toMatchObject({
    unhandled: false,
    context: 'Sync',
    user: { id: 'user-1' },
    metaData: { user: { role: 'operator' } },
    exceptions: [{ message: 'No mail for [email]' }],
  });
  expect(sink.payloads[0]).toContain('Invited [email]');
  expect(sink.payloads[0]).not.toMatch(/abena|mine\.example/);
});
