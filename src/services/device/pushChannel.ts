import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';
import type { PushChannel, PushPermission, PushTarget } from '../Services';

const CHANNEL_ID = 'orders';

const targetSchema = v.object({ noticeId: v.string(), taskId: v.nullish(v.string()) });

function remoteTrigger({
  request,
}: Notifications.Notification): Notifications.PushNotificationTrigger | null {
  const { trigger } = request;
  return trigger && 'type' in trigger && trigger.type === 'push' ? trigger : null;
}

function targetOf(notification: Notifications.Notification): PushTarget | null {
  // On iOS a gateway's own fields are only in the raw payload.
  const data = remoteTrigger(notification)?.payload ?? notification.request.content.data;
  return v.is(targetSchema, data) ? { noticeId: data.noticeId, taskId: data.taskId || null } : null;
}

/** Android 13 asks for permission only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tasks and orders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 says "denied" before it has ever asked. The channel is made only on asking, so it tells the two apart.
  const mayBeUnasked = Platform.OS === 'android' && !granted && canAskAgain;
  return mayBeUnasked && !(await Notifications.getNotificationChannelAsync(CHANNEL_ID))
    ? 'undetermined'
    : status;
}

export function createPushChannel(): PushChannel {
  const openedIds = new Set<string>();

  Notifications.setNotificationHandler({
    // A gateway's push to the open app only prompts a sync, and the notice that it brings is then raised.
    handleNotification(notification) {
      const show = remoteTrigger(notification) === null;
      return Promise.resolve({
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      });
    },
  });

  async function wasShownByGateway(noticeId: string, text: string): Promise<boolean> {
    const tapped = Notifications.getLastNotificationResponse()?.notification;
    const shown = [...(await Notifications.getPresentedNotificationsAsync()), ...(tapped ? [tapped] : [])];
    // Android keeps no data with a push that the system drew by itself, only its words.
    const matches = (notification: Notifications.Notification): boolean => {
      const target = targetOf(notification);
      return target ? target.noticeId === noticeId : notification.request.content.body === text;
    };
    return openedIds.has(noticeId) || shown.some(matches);
  }

  return {
    platform: Platform.OS,
    permission,

    // Expo Go and a build without push credentials have no token. Notices then come only through sync.
    register: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => String(data),
        () => null,
      ),

    async requestPermission() {
      await ensureChannel();
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted || canAskAgain) return (await Notifications.requestPermissionsAsync()).status;
      await Linking.openSettings();
      return permission();
    },

    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        if (remoteTrigger(notification)) handler();
      });
      return () => subscription.remove();
    },

    async raise({ noticeId, taskId, title, text }) {
      if (await wasShownByGateway(noticeId, text)) return;
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: noticeId,
        content: { title, body: text, data: { noticeId, taskId }, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },

    onOpen(handler) {
      const open = (response: Notifications.NotificationResponse | null): void => {
        const target = response && targetOf(response.notification);
        if (!target) return;
        openedIds.add(target.noticeId);
        Notifications.clearLastNotificationResponse();
        handler(target);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      open(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    clear: () => Notifications.dismissAllNotificationsAsync(),
  };
}
