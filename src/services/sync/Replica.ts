import { ENTITIES, type AnyRecord, type Entity, type IdSet } from '../../../domain/records';
import { RecordStore, type Records, type Writes } from '../../../domain/RecordStore';
import { agedOut, passedTotals } from '../../../domain/retention';
import { sameValue } from '../../../domain/sameValue';
import type { PullReply } from '../../../domain/wire';
import type { Context } from '../Context';
import { cachedFor } from '../device/storageKeys';
import { coalesced, throttled, type Throttled } from '../scheduling';
import { CACHE_FORMAT, chunkOf } from './chunks';
import { Heard, type News } from './Heard';
import { RecordCache, type Pulled } from './RecordCache';

/** With more than this heard, a pull folds it into the records. A larger pull would stall the screen. */
const MOST_HEARD = 150;

interface StoredNews {
  cursor: string | null;
  news: News[];
}

/** What the server has confirmed to one user: the records as last pulled, and the live events since. */
export class Replica {
  pulled: Pulled = { records: new RecordStore(), cursor: null, at: null, partial: false };
  /** The last pull only folded in a flood of live events, and another is likely within seconds. */
  isFlooded = false;
  private readonly heard: Heard;
  private readonly cache: RecordCache;
  private readonly heardKey: string;
  private readonly heardSaving: Throttled;

  constructor(
    private readonly context: Context,
    private readonly userId: string,
  ) {
    this.heard = new Heard(context.clock);
    this.cache = new RecordCache(context, userId);
    this.heardKey = `${cachedFor(userId)}heard`;
    this.heardSaving = throttled(context.clock, 1000, () => this.saveHeard());
  }

  get turn(): number {
    return this.heard.turn;
  }

  /** A cache that cannot be read is no loss: the first pull replaces it. */
  async load(): Promise<void> {
    try {
      this.pulled = await this.cache.load();
      const stored = await this.context.store.read<StoredNews>(this.heardKey, CACHE_FORMAT);
      if (!stored?.cursor || stored.cursor !== this.pulled.cursor) return;
      for (const news of stored.news) this.heard.add(news, this.pulled.records);
    } catch (error) {
      this.context.crashReporter.report(error, 'Reading records');
    }
  }

  /** The confirmed records, as a layer that the caller may write to. */
  layer(): RecordStore {
    return this.heard.layOver(new RecordStore(this.pulled.records));
  }

  versionOf(entity: Entity, id: string): number {
    return this.heard.versionOf(entity, id, this.pulled.records);
  }

  /** Returns true if a pull should follow at once. */
  hear(batch: News[]): boolean {
    const unsure = batch.filter((news) => this.heard.add(news, this.pulled.records));
    this.heardSaving.ask();
    return unsure.length > 0 || this.heard.size > MOST_HEARD;
  }

  /** Takes in every page of a pull at once. A record equal to the one `shown` keeps that identity. */
  take(pages: PullReply[], turn: number, shown: Records): void {
    this.isFlooded = this.heard.size > MOST_HEARD && !pages.some(({ reset }) => reset);
    for (const page of pages) {
      if (page.reset) this.cache.touchAll();
      const records = page.reset ? new RecordStore() : this.pulled.records;
      this.pulled = { records, cursor: page.cursor, at: page.serverTime, partial: false };
      this.remove(page.removed);
      this.put(page, shown);
      this.heard.settle(turn, page, records);
    }
    // Only now is it known whose shift is here: a record can come a page before its shift or task.
    for (const page of pages) this.file(page);
    this.dropPassedTotals(pages);
    if (this.pulled.at) this.remove(agedOut(this.pulled.records, this.pulled.at));
  }

  readonly save = coalesced(() =>
    this.cache
      .save(() => this.pulled)
      .catch((error: unknown) => this.context.crashReporter.report(error, 'Storing records')),
  );

  stop(): void {
    this.heardSaving.stop();
  }

  private put({ changes }: Writes, shown: Records): void {
    for (const entity of ENTITIES) {
      for (const record of changes[entity] ?? []) {
        const known = shown.get(entity, record.id);
        this.touch(this.pulled.records.get(entity, record.id));
        this.pulled.records.put(entity, known && sameValue(known, record) ? known : record);
      }
    }
  }

  /** Marks each record's chunk, and drops a late change to a shift that has left the device. */
  private file({ changes }: Writes): void {
    const { records } = this.pulled;
    for (const entity of ENTITIES) {
      for (const { id } of changes[entity] ?? []) {
        if (!this.touch(records.get(entity, id))) records.remove(entity, id);
      }
    }
  }

  private dropPassedTotals(pages: PullReply[]): void {
    const entries = pages.flatMap(({ changes }) => changes.taskEntry ?? []);
    const passed = Array.from(new Set(entries.map(({ taskId }) => taskId))).flatMap((taskId) =>
      passedTotals(this.pulled.records, taskId, this.userId),
    );
    this.remove({ taskEntry: passed.map(({ id }) => id) });
  }

  private remove(removed: IdSet): void {
    const { records } = this.pulled;
    for (const entity of ENTITIES)
      for (const id of removed[entity] ?? []) this.touch(records.get(entity, id));
    records.absorb({ removed });
  }

  private touch(record: AnyRecord | undefined): boolean {
    const chunk = record && chunkOf(record, this.pulled.records);
    if (chunk) this.cache.touch(chunk);
    return Boolean(chunk);
  }

  private saveHeard(): void {
    if (this.isFlooded || this.heard.size > MOST_HEARD) return;
    const stored: StoredNews = { cursor: this.pulled.cursor, news: this.heard.all() };
    void this.context.store.remember(this.heardKey, stored, CACHE_FORMAT);
  }
}
