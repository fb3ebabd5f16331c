import { nextDueAt } from '../../domain/authority/nextDue';
import { readPush, receivePushes, type KeptVerdict, type Push } from '../../domain/authority/receivePushes';
import { newsOf, outgoingTo, type News } from '../../domain/outgoing';
import { ENTITIES, type RecordSet } from '../../domain/records';
import { RecordStore, type Writes } from '../../domain/RecordStore';
import { agedOut } from '../../domain/retention';
import type { Instant } from '../../domain/time';
import type { Viewer } from '../../domain/visibility';
import type { PullReply, PushResult } from '../../domain/wire';

/** One organization's records and commits, in memory. The rules and the visibility are the domain's. */
export class FakeOrganization {
  readonly records = new RecordStore();
  readonly lastHeard: Record<string, Instant> = {};
  readonly listeners = new Set<(news: News) => void>();
  private readonly commits: News[] = [];
  private readonly verdicts = new Map<string, KeptVerdict>();
  /** Tells a cursor from before a reload, when the commits were different ones. */
  private readonly life = Math.random().toString(36).slice(2);
  private dueAt: Instant = '';

  commit(writes: Writes): void {
    if (Object.keys({ ...writes.changes, ...writes.removed }).length === 0) return;
    const news = newsOf(this.records, writes);
    this.records.absorb(writes);
    this.commits.push(news);
    for (const listener of [...this.listeners]) listener(news);
  }

  passTime(now: Instant): void {
    if (now >= this.dueAt) this.receive([], now);
  }

  receive(pushes: Push[], now: Instant): PushResult[] {
    const { results, verdicts, writes } = receivePushes(
      this.records,
      pushes.map(readPush),
      this.verdicts,
      now,
    );
    verdicts.forEach((verdict, id) => this.verdicts.set(id, verdict));
    this.commit(writes);
    this.dueAt = nextDueAt(this.records, now);
    return results.flat();
  }

  pull(viewer: Viewer, since: string | undefined, now: Instant): PullReply {
    const [life, role, count] = since?.split('.') ?? [];
    const known = life === this.life && role === viewer.role;
    const news = known ? this.newsSince(Number(count)) : this.everythingHeld(now);
    return {
      ...outgoingTo(viewer, news, this.records),
      cursor: `${this.life}.${viewer.role}.${this.commits.length}`,
      more: false,
      reset: Boolean(since) && !known,
      serverTime: now,
    };
  }

  private everythingHeld(now: Instant): News {
    const held = new RecordStore(this.records).absorb({ removed: agedOut(this.records, now) });
    const changes: RecordSet = Object.fromEntries(ENTITIES.map((entity) => [entity, held.all(entity)]));
    return { changes, removed: {}, moves: [] };
  }

  private newsSince(count: number): News {
    const commits = this.commits.slice(count);
    const { changes } = commits.reduce((store, news) => store.absorb(news), new RecordStore()).writes();
    const removed = ENTITIES.map((entity) => [entity, commits.flatMap((news) => news.removed[entity] ?? [])]);
    return { changes, removed: Object.fromEntries(removed), moves: commits.flatMap((news) => news.moves) };
  }
}
