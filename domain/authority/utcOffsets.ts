import { tzOffset } from '@date-fns/tz';
import type { Mine } from '../records';
import { DAY, instant, MINUTE, type Instant } from '../time';

/**
 * A zone's offsets from the year before `since` to the end of next year: whole years, so that the mine's
 * record seldom changes. The library's own scan finds changes only to the hour, which misses Adelaide's.
 */
export function utcOffsets(timeZone: string, since: Instant, now: Instant): Mine['utcOffsets'] {
  const offsetAt = (ms: number): number => tzOffset(timeZone, new Date(ms));
  const start = Date.UTC(new Date(since).getUTCFullYear() - 1, 0);
  const end = Date.UTC(new Date(now).getUTCFullYear() + 2, 0);
  let minutes = offsetAt(start);
  const offsets = [{ from: instant(start), minutes }];
  for (let ms = start; ms < end; ms += 7 * DAY) {
    if (offsetAt(ms + 7 * DAY) === minutes) continue;
    for (const step of [DAY, 15 * MINUTE]) {
      while (offsetAt(ms + step) === minutes) ms += step;
    }
    minutes = offsetAt(ms + 15 * MINUTE);
    offsets.push({ from: instant(ms + 15 * MINUTE), minutes });
  }
  return offsets;
}
