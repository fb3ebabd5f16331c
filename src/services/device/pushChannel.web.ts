import type { PushChannel, PushPermission, PushTarget } from '../Services';

/** Safari on an iPhone has no notifications outside a home-screen app. */
function permission(): PushPermission {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** With no tab open, the service worker opens one with the tapped notice in its address. */
function launchTarget(): PushTarget | null {
  const query = new URLSearchParams(window.location.search);
  const noticeId = query.get('notice');
  return noticeId ? { noticeId, taskId: query.get('task') || null } : null;
}

export function createPushChannel(): PushChannel {
  // Plain HTTP has no service workers.
  const workers = window.isSecureContext ? navigator.serviceWorker : undefined;
  const handlers = new Set<(target: PushTarget) => void>();
  let unopened = launchTarget();

  const open = (target: PushTarget): void => {
    unopened = handlers.size === 0 ? target : null;
    handlers.forEach((handler) => handler(target));
  };
  workers?.addEventListener('message', ({ data }: MessageEvent<{ opened?: PushTarget }>) => {
    if (data.opened) open(data.opened);
  });

  return {
    platform: 'web',
    // Web Push goes through a browser vendor's service, so a browser hears of notices only by sync.
    register: () => Promise.resolve(null),
    onMessage: () => () => undefined,
    permission: () => Promise.resolve(permission()),

    async requestPermission() {
      if (permission() === 'undetermined') await Notification.requestPermission();
      return permission();
    },

    async raise({ noticeId, taskId, title, text }) {
      const target: PushTarget = { noticeId, taskId };
      const options = { body: text, tag: noticeId, data: target };
      const registration = await workers?.getRegistration();
      // Android shows notifications only through a service worker, which a first visit is still installing.
      if (registration?.active) return registration.showNotification(title, options);
      new Notification(title, options).onclick = () => {
        window.focus();
        open(target);
      };
    },

    onOpen(handler) {
      handlers.add(handler);
      if (unopened) open(unopened);
      return () => void handlers.delete(handler);
    },

    async clear() {
      if (permission() !== 'granted') return;
      const registration = await workers?.getRegistration();
      for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
    },
  };
}
