import type { RecordSet } from '../../../domain/records';
import { RecordStore, type Records } from '../../../domain/RecordStore';
import type { Instant } from '../../../domain/time';
import type { Context } from '../Context';
import { chunksFor, leastNeededFirst, SET_UP } from '../device/storageKeys';
import { encode } from '../device/Store';
import { pacer } from '../scheduling';
import { CACHE_FORMAT, fingerprint, partsOf, rowsOf } from './chunks';
import { unpack, type Pack } from './packing';

/** The records as of one pull. With no cursor, the next pull starts afresh. */
export interface Pulled {
  records: RecordStore;
  cursor: string | null;
  at: Instant | null;
  /** They were read from storage, which did not have them all. */
  partial: boolean;
}

/** Written last. Its cursor holds only while the stored parts are exactly those that it lists. */
interface Index extends Omit<Pulled, 'records'> {
  fingerprints: Record<string, string>;
}

const partName = (chunk: string, part: number): string => `${chunk}#${String(part).padStart(3, '0')}`;
const chunkName = (part: string): string => part.slice(0, part.lastIndexOf('#'));

/** The stored copy of one user's records. A restart between any two writes costs at most a first pull. */
export class RecordCache {
  private readonly prefix: string;
  private readonly indexKey: string;
  /** Of each chunk as it is in memory, or null if it has changed since that was worked out. */
  private readonly fingerprints = new Map<string, string[] | null>();
  private readonly touchedWhileSaving = new Set<string>();
  private ownIndexAt: Instant | null = null;

  constructor(
    private readonly context: Context,
    private readonly userId: string,
  ) {
    this.prefix = chunksFor(userId);
    this.indexKey = `${this.prefix}${SET_UP}/index`;
  }

  async load(): Promise<Pulled> {
    const { store, storage } = this.context;
    const records = new RecordStore();
    const index = await store.read<Index>(this.indexKey, CACHE_FORMAT);
    const parts = await this.storedParts();
    const texts = await Promise.all(parts.map((part) => storage.getItem(this.prefix + part)));
    let whole = !index?.partial && parts.length === Object.keys(index?.fingerprints ?? {}).length;
    parts.forEach((part, i) => {
      const text = texts[i] ?? null;
      const packed = store.decode<Pack>(text, CACHE_FORMAT);
      if (packed) records.absorb({ changes: unpack(packed) as RecordSet });
      const print = fingerprint(text ?? '');
      whole &&= print === index?.fingerprints[part];
      this.fingerprints.set(chunkName(part), [...(this.fingerprints.get(chunkName(part)) ?? []), print]);
    });
    this.ownIndexAt = index?.at ?? null;
    return { records, cursor: whole ? (index?.cursor ?? null) : null, at: this.ownIndexAt, partial: !whole };
  }

  touch(chunk: string): void {
    this.fingerprints.set(chunk, null);
    this.touchedWhileSaving.add(chunk);
  }

  touchAll(): void {
    for (const chunk of this.fingerprints.keys()) this.touch(chunk);
  }

  /** Stores whatever differs from memory, the most needed first. It rejects if some of it does not fit. */
  save(latest: () => Pulled): Promise<void> {
    const { store, tabs } = this.context;
    return tabs.exclusive(this.prefix, async () => {
      const index = await store.read<Index>(this.indexKey, CACHE_FORMAT);
      const stored = new Set(await this.storedParts());
      const { records, cursor, at } = latest();
      const otherTabIsAhead = index?.at && at && index.at > at && index.at !== this.ownIndexAt;
      if (!cursor || otherTabIsAhead) return;

      const fingerprints: Index['fingerprints'] = {};
      const stale: string[] = [];
      for (const [chunk, prints] of this.fingerprints) {
        const isStored = (print: string, i: number): boolean =>
          stored.has(partName(chunk, i)) && index?.fingerprints[partName(chunk, i)] === print;
        if (prints?.every(isStored)) prints.forEach((print, i) => (fingerprints[partName(chunk, i)] = print));
        else stale.push(chunk);
      }
      this.touchedWhileSaving.clear();
      await this.remove([...stored].filter((part) => !this.fingerprints.has(chunkName(part))));
      const rest = pacer(this.context.clock);
      let partial = true;
      try {
        for (const chunk of this.mostNeededFirst(stale)) {
          const prints = await this.write(chunk, records, rest);
          prints.forEach((print, i) => (fingerprints[partName(chunk, i)] = print));
        }
        partial = false;
      } finally {
        // What could not be brought up to date goes too, so that all that is stored is as of one time.
        await this.remove((await this.storedParts()).filter((part) => !fingerprints[part]));
        // A pull that landed meanwhile is in some chunks and not others. Its own save follows.
        const saved: Index = {
          cursor: this.touchedWhileSaving.size > 0 ? null : cursor,
          at,
          partial,
          fingerprints,
        };
        const text = encode(saved, CACHE_FORMAT);
        if (text !== encode(index, CACHE_FORMAT)) await store.write([[this.indexKey, text]]);
        this.ownIndexAt = at;
      }
    });
  }

  private mostNeededFirst(chunks: string[]): string[] {
    const keys = chunks.map((chunk) => this.prefix + chunk);
    return leastNeededFirst(keys, this.userId, this.context.time.now())
      .flat()
      .reverse()
      .map((key) => key.slice(this.prefix.length));
  }

  private async write(chunk: string, records: Records, rest: () => Promise<void>): Promise<string[]> {
    const pairs: [string, string][] = [];
    const prints: string[] = [];
    for (const text of partsOf(rowsOf(chunk, records))) {
      pairs.push([this.prefix + partName(chunk, pairs.length), text]);
      prints.push(fingerprint(text));
      await rest();
    }
    await this.context.store.write(pairs);
    if (this.touchedWhileSaving.has(chunk)) return prints;
    if (prints.length > 0) this.fingerprints.set(chunk, prints);
    else this.fingerprints.delete(chunk);
    return prints;
  }

  private remove(parts: string[]): Promise<void> {
    return this.context.store.remove(parts.map((part) => this.prefix + part));
  }

  private async storedParts(): Promise<string[]> {
    const keys = await this.context.store.keys(this.prefix);
    return keys.flatMap((key) => (key === this.indexKey ? [] : key.slice(this.prefix.length))).sort();
  }
}
