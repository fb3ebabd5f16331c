import type { PushItem } from '../../../domain/wire';
import type { Context } from '../Context';
import { DEVICE_KEYS, keptFor } from '../device/storageKeys';
import { encode } from '../device/Store';
import { Observable } from '../Observable';
import { createQueue } from '../scheduling';
import { isReceipt, type WaitingItem } from './changes';

/** Stored once, under its own key, and never altered. */
export interface Entry {
  /** Its place in the queue. */
  serial: number;
  item: PushItem;
  summary: string;
}

/** What changes from try to try, kept apart from the items so that a try costs one write. */
interface Progress {
  answeredIds: string[];
  /** Each says that so many tries failed while the items up to this serial were waiting. */
  tries: [serial: number, count: number][];
  lastError: string | null;
}

/** One user's changes, from the tap until the server has answered and its records are stored. */
export class Outbox {
  /** The user's own changes that have no verdict yet. */
  readonly unsynced = new Observable<readonly Entry[]>([]);
  private entries: Entry[] = [];
  private readonly answeredIds = new Set<string>();
  private tries: Progress['tries'] = [];
  private lastError: string | null = null;
  private readonly inTurn = createQueue();
  private readonly prefix: string;
  private readonly progressKey: string;

  constructor(
    private readonly context: Context,
    userId: string,
  ) {
    this.prefix = `${keptFor(userId)}outbox/`;
    this.progressKey = `${keptFor(userId)}progress`;
  }

  /** Everything to replay over the confirmed records, in order. */
  pending(): PushItem[] {
    return this.entries.map(({ item }) => item);
  }

  unanswered(): Entry[] {
    return this.entries.filter(({ item }) => !this.answeredIds.has(item.id));
  }

  answered(): Entry[] {
    return this.entries.filter(({ item }) => this.answeredIds.has(item.id));
  }

  withTries(entries: readonly Entry[]): WaitingItem[] {
    let tries = this.tries.reduce((sum, [, count]) => sum + count, 0);
    let next = 0;
    return entries.map(({ serial, item, summary }) => {
      for (let mark; (mark = this.tries[next]) && mark[0] < serial; next++) tries -= mark[1];
      return { ...item, summary, tries, lastError: tries > 0 ? this.lastError : null };
    });
  }

  /** Reads what a restart or another tab left in storage. Returns true if there is more to replay. */
  load(): Promise<boolean> {
    const { store } = this.context;
    return this.inTurn(async () => {
      const unread = new Set(await store.keys(this.prefix));
      const gone = this.entries.filter((entry) => !unread.delete(this.keyOf(entry)));
      // Another tab removes an item only once it is answered. Clearing the site's data takes the session too.
      if (gone.length > 0 && (await store.read(DEVICE_KEYS.session)))
        for (const { item } of gone) this.answeredIds.add(item.id);
      const found = await store.readAll<Entry>([...unread]);
      const progress = await store.read<Progress>(this.progressKey);
      this.entries = [...this.entries, ...found].sort(
        (a, b) => a.serial - b.serial || (a.item.id < b.item.id ? -1 : 1),
      );
      const answeredIds = new Set(progress?.answeredIds);
      for (const { item } of this.entries) if (answeredIds.has(item.id)) this.answeredIds.add(item.id);
      this.tries = progress?.tries ?? this.tries;
      this.lastError = progress?.lastError ?? this.lastError;
      this.publish();
      return found.length > 0;
    });
  }

  /** Resolves once every item is stored. If one cannot be, none is kept. */
  add(changes: Omit<Entry, 'serial'>[]): Promise<void> {
    const { store, clock } = this.context;
    return this.inTurn(async () => {
      // The clock orders the items of tabs that have not heard from each other yet.
      const latest = Math.max(this.entries.at(-1)?.serial ?? 0, this.tries.at(-1)?.[0] ?? 0);
      const first = Math.max(latest + 1, Math.floor(clock.now()));
      const entries = changes.map((change, i) => ({ serial: first + i, ...change }));
      try {
        await store.write(entries.map((entry) => [this.keyOf(entry), encode(entry)]));
      } catch (error) {
        await store.remove(entries.map((entry) => this.keyOf(entry)));
        throw error;
      }
      this.entries = this.entries.concat(entries);
      this.publish();
    });
  }

  markAnswered(entries: Entry[]): Promise<void> {
    return this.inTurn(() => {
      for (const { item } of entries) this.answeredIds.add(item.id);
      return this.saveProgress();
    });
  }

  markFailed(message: string): Promise<void> {
    return this.inTurn(async () => {
      const serial = this.unanswered().at(-1)?.serial;
      if (serial === undefined) return;
      const last = this.tries.at(-1);
      if (last && last[0] >= serial) last[1] += 1;
      else this.tries.push([serial, 1]);
      this.lastError = message;
      await this.saveProgress();
    });
  }

  remove(entries: Entry[]): Promise<void> {
    return this.inTurn(async () => {
      await this.context.store.remove(entries.map((entry) => this.keyOf(entry)));
      const gone = new Set(entries);
      this.entries = this.entries.filter((entry) => !gone.has(entry));
      for (const { item } of entries) this.answeredIds.delete(item.id);
      await this.saveProgress();
    });
  }

  private keyOf({ serial, item }: Entry): string {
    return `${this.prefix}${serial}-${item.id}`;
  }

  private saveProgress(): Promise<void> {
    const { store } = this.context;
    const oldest = this.unanswered()[0]?.serial ?? Infinity;
    this.tries = this.tries.filter(([serial]) => serial >= oldest);
    this.publish();
    if (this.entries.length === 0) return store.remove([this.progressKey]);
    const { tries, lastError } = this;
    const progress: Progress = { answeredIds: [...this.answeredIds], tries, lastError };
    return store.remember(this.progressKey, progress);
  }

  private publish(): void {
    this.unsynced.set(this.unanswered().filter(({ item }) => !isReceipt(item)));
  }
}
