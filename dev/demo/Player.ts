import { derivedId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import type { User } from '../../domain/records';
import { compareInstants, later, type Instant } from '../../domain/time';
import type { PushItem } from '../../domain/wire';
import type { DemoSite, Tap } from './site';

/** Enters taps as devices would, and keeps the site's clock from ever running backwards. */
export class Player {
  /** The reason for each change that the rules did not simply apply. */
  readonly refusals: string[] = [];
  private readonly site: DemoSite;
  private time: Instant;

  constructor(site: DemoSite, from: Instant) {
    this.site = site;
    this.time = from;
    site.setTime(from);
  }

  waitUntil(at: Instant): void {
    this.time = later(this.time, at);
    this.site.setTime(this.time);
  }

  /** Each person's taps go together when the last is made, as from a phone that has just found signal. */
  async enter(taps: Tap[]): Promise<void> {
    const outboxes = new Map<string, { author: User; items: PushItem[]; lastTap: Instant }>();
    const inOrder = [...taps].sort((a, b) => compareInstants(a.at, b.at));
    for (const [i, { by, at, ...change }] of inOrder.entries()) {
      const items = outboxes.get(by.id)?.items ?? [];
      items.push({ ...change, id: derivedId(change.recordId, at, String(i)), baseVersion: 0, createdAt: at });
      outboxes.set(by.id, { author: by, items, lastTap: at });
    }
    const byLastTap = [...outboxes.values()].sort((a, b) => compareInstants(a.lastTap, b.lastTap));
    for (const { author, items, lastTap } of byLastTap) {
      this.waitUntil(lastTap);
      while (items.length > 0) {
        const verdicts = await this.site.push(author, items.splice(0, LIMITS.pushItems));
        for (const verdict of verdicts) if (verdict.status !== 'applied') this.refusals.push(verdict.reason);
      }
    }
  }
}
