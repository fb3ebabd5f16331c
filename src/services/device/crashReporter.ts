import type { Client, Config, Event } from '@bugsnag/expo';
import { HOUR } from '../../../domain/time';
import type { CrashReporter } from '../Services';

/** Also as it reads inside an address. The bounds keep a long text without one quick to search. */
const EMAIL = /[^\s@"<>(),:;=/?&]{1,64}(?:@|%40)[^\s@"<>(),:;=/?&]{1,255}/g;
const DEEPEST = 10;

function withoutEmails<T>(value: T, depth = 0): T {
  if (typeof value === 'string') return value.replace(EMAIL, '[email]') as T;
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  if (depth === DEEPEST) return '[deep]' as T;
  if (Array.isArray(value)) return value.map((item: unknown) => withoutEmails(item, depth + 1)) as T;
  return Object.fromEntries(Object.entries(value).map((entry) => withoutEmails(entry, depth))) as T;
}

/** Bugsnag redacts by key only, and turns console text and addresses into breadcrumbs. */
function scrub(event: Event): void {
  event.context = withoutEmails(event.context);
  event.request = withoutEmails(event.request);
  for (const part of [...event.errors, ...event.breadcrumbs]) Object.assign(part, withoutEmails({ ...part }));
  // The payload is the only list of an event's metadata sections.
  const { metaData } = (event as Event & { toJSON(): { metaData: Record<string, object> } }).toJSON();
  for (const [section, values] of Object.entries(metaData)) {
    event.clearMetadata(section);
    event.addMetadata(section, withoutEmails(values));
  }
}

interface Library {
  start(config: Config): Client;
}

/** With no key, Bugsnag is never started and nothing leaves the device. */
export function createCrashReporter(
  bugsnag: Library,
  { apiKey, ...settings }: Partial<Pick<Config, 'apiKey' | 'endpoints' | 'logger'>>,
): CrashReporter {
  const client = apiKey
    ? bugsnag.start({ ...settings, apiKey, autoTrackSessions: false, onError: scrub })
    : undefined;
  const reportedAt = new Map<string, number>();
  return {
    identify(user) {
      client?.setUser(user?.id);
      client?.clearMetadata('user');
      if (user) client?.addMetadata('user', { role: user.role });
    },

    report(error, context) {
      // A fault such as full storage repeats every few seconds, and once an hour says it all.
      const fault = `${context}: ${String(error)}`;
      if (performance.now() - (reportedAt.get(fault) ?? -Infinity) < HOUR) return;
      reportedAt.set(fault, performance.now());
      if (!client) return console.warn(context, error);
      client.notify(error instanceof Error ? error : new Error(String(error)), (event) => {
        event.context = context;
      });
    },
  };
}
