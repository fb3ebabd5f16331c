/** UTC in the form `Date#toISOString` writes, so two of them compare as text. */
export type Instant = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function instant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function plus(at: Instant, ms: number): Instant {
  return instant(Date.parse(at) + ms);
}

/** Never negative: a span that ends before it starts has not begun. */
export function minutesBetween(from: Instant, to: Instant): number {
  return Math.max(0, Date.parse(to) - Date.parse(from)) / MINUTE;
}

export function earlier(at: Instant, other: Instant | null | undefined): Instant {
  return other && other < at ? other : at;
}

export function later(at: Instant, other: Instant | null | undefined): Instant {
  return other && other > at ? other : at;
}

export function earliest(times: readonly (Instant | null | undefined)[]): Instant | null {
  return times.reduce<Instant | null>((first, at) => (at ? earlier(at, first) : first), null);
}

export function compareInstants(a: Instant, b: Instant): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
