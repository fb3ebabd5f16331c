import type { Instant } from '../../../domain/time';

export const DEVICE_KEYS = {
  clock: 'caplamp/clock',
  preferences: 'caplamp/preferences',
  session: 'caplamp/session',
  // The secure store allows no slash in a key.
  credentials: 'caplamp.credentials',
  signOuts: 'caplamp.signOuts',
} as const;

const CACHE = 'caplamp/cache/';
export const SET_UP = 'setup';

/** The prefix of what exists only on this device and must not be lost. */
export function keptFor(userId: string): string {
  return `caplamp/user/${userId}/`;
}

/** The prefix of what the server can send again. */
export function cachedFor(userId: string): string {
  return `${CACHE}${userId}/`;
}

/** Chunk keys go on with `SET_UP` or their shift's start, then a slash. */
export function chunksFor(userId: string): string {
  return `${cachedFor(userId)}records/`;
}

/** The cached keys in the groups and the order in which they give way. */
export function leastNeededFirst(keys: readonly string[], userId: string, now: Instant): string[][] {
  const chunks = chunksFor(userId);
  const othersKeys: string[] = [];
  const extras: string[] = [];
  const groups = new Map<string, string[]>();
  for (const key of keys) {
    if (key.startsWith(chunks)) {
      const group = key.slice(chunks.length, key.indexOf('/', chunks.length));
      groups.set(group, [...(groups.get(group) ?? []), key]);
    } else if (key.startsWith(CACHE)) {
      (key.startsWith(cachedFor(userId)) ? extras : othersKeys).push(key);
    }
  }
  const starts = [...groups.keys()].filter((group) => group !== SET_UP).sort();
  const begun = starts.filter((start) => start <= now);
  const ahead = starts.slice(begun.length).reverse();
  const order = [...begun.slice(0, -1), ...ahead, ...begun.slice(-1), SET_UP];
  return [othersKeys, extras, ...order.map((group) => groups.get(group) ?? [])].filter(
    (group) => group.length > 0,
  );
}
