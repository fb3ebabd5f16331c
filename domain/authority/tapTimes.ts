import { DAY, instant, type Instant } from '../time';
import type { PushItem } from '../wire';

/** A stamp older than this comes from a clock that was reset, not from a long time underground. */
const OLDEST_STAMP = 366 * DAY;

/** Bounds one push's tap times. Those in the future move back together, so that durations survive. */
export function boundTapTimes(
  items: readonly PushItem[],
  now: Instant,
): { item: PushItem; movedBy: number }[] {
  const nowMs = Date.parse(now);
  const stamps = items.map((item) => Date.parse(item.createdAt));
  const excess = stamps.reduce((most, stamp) => Math.max(most, stamp - nowMs), 0);
  const movedBack = (stamp: number): number => (stamp > nowMs ? stamp - excess : stamp);
  const believable = (ms: number): boolean => ms > nowMs - OLDEST_STAMP;

  let ahead: { ms: number; moved: boolean } | undefined;
  return items.map((item, i) => {
    const stamp = stamps[i] ?? nowMs;
    let ms = movedBack(stamp);
    if (!believable(ms)) ms = ahead?.ms ?? stamps.map(movedBack).find(believable) ?? nowMs;
    if (ahead && (ahead.moved || ms !== stamp)) ms = Math.max(ms, ahead.ms);
    ahead = { ms, moved: ms !== stamp };
    return { item: ahead.moved ? { ...item, createdAt: instant(ms) } : item, movedBy: ms - stamp };
  });
}
