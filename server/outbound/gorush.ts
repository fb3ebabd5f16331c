import type { PushSender } from '../services';

const PLATFORM_CODES = { ios: 1, android: 2 } as const;
/** Gorush's default `max_notification`. */
const MOST_A_REQUEST = 100;
const PATIENCE_MS = 10_000;

/** `iosTopic` is the app's bundle identifier, which Apple needs when the gateway signs with a key. */
export function createGorushSender(gatewayUrl: string, iosTopic: string | undefined): PushSender {
  const { origin, pathname, search, username, password } = new URL(gatewayUrl);
  const url = origin + (pathname === '/' ? '/api/push' : pathname) + search;
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = {
    'content-type': 'application/json',
    ...(username && { authorization: `Basic ${login}` }),
  };

  return {
    async send(messages) {
      const notifications = messages.map(({ token, platform, title, text, noticeId, taskId }) => ({
        tokens: [token],
        platform: PLATFORM_CODES[platform],
        title,
        message: text,
        priority: 'high',
        sound: 'default',
        topic: platform === 'ios' ? iosTopic : undefined,
        // Firebase takes only strings here.
        data: { noticeId, taskId: taskId ?? undefined },
      }));
      for (let from = 0; from < notifications.length; from += MOST_A_REQUEST) {
        const body = JSON.stringify({ notifications: notifications.slice(from, from + MOST_A_REQUEST) });
        const reply = await fetch(url, {
          method: 'POST',
          headers,
          body,
          signal: AbortSignal.timeout(PATIENCE_MS),
        });
        await reply.body?.cancel();
        if (!reply.ok) throw new Error(`The push gateway answered ${reply.status}`);
      }
    },
  };
}
