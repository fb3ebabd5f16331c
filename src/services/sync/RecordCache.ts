import { RecordStore, type Records } from '../../../domain/RecordStore';
import type { Instant } from '../../../domain/time';
import type { Context } from '../Context';
import { chunksFor, leastNeededFirst, SET_UP } from '../device/storageKeys';
import { encode } from '../device/Store';
import { CACHE_FORMAT, fingerprint, partsOf, rowsOf, type Row } from './chunks';
import { unpack, type Pack } from './packing';

/** The records as of one pull. With no cursor, the next pull starts afresh. */
export interface Pulled {
  records: RecordStore;
  cursor: string | null;
  at: Instant | null;
}

/** Written last. Its cursor holds only while the stored parts are exactly those that it lists. */
interface Index extends Pick<Pulled, 'cursor' | 'at'> {
  fingerprints: Record<string, string>;
}

const LONGEST_SPELL_MS = 16;

const partName = (chunk: string, part: number): string => `${chunk}#${part}`;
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
    let whole = parts.length === Object.keys(index?.fingerprints ?? {}).length;
    parts.forEach((part, i) => {
      const text = texts[i] ?? null;
      const packed = store.decode<Pack>(text, CACHE_FORMAT);
      for (const [entity, record] of packed ? (unpack(packed) as Row[]) : []) records.put(entity, record);
      const print = fingerprint(text ?? '');
      whole &&= print === index?.fingerprints[part];
      this.fingerprints.set(chunkName(part), [...(this.fingerprints.get(chunkName(part)) ?? []), print]);
    });
    this.ownIndexAt = index?.at ?? null;
    return { records, cursor: whole ? (index?.cursor ?? null) : null, at: this.ownIndexAt };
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
      const chunks = this.mostNeededFirst(stale, records);
      const removeStored = (isGone: (part: string) => boolean): Promise<void> =>
        store.remove([...stored].filter(isGone).map((part) => this.prefix + part));

      await removeStored((part) => !fingerprints[part] && !chunks.has(chunkName(part)));
      await this.write(chunks, fingerprints);
      await removeStored((part) => !fingerprints[part] && chunks.has(chunkName(part)));
      await store.write([
        [this.indexKey, encode({ cursor, at, fingerprints } satisfies Index, CACHE_FORMAT)],
      ]);
      this.ownIndexAt = at;
    });
  }

  /** Takes the rows now, so that a pull which lands while they are written does not mix with them. */
  private mostNeededFirst(chunks: string[], records: Records): Map<string, Row[]> {
    const keys = chunks.map((chunk) => this.prefix + chunk);
    const taken = new Map<string, Row[]>();
    for (const key of leastNeededFirst(keys, this.userId, this.context.time.now()).flat().reverse()) {
      const chunk = key.slice(this.prefix.length);
      const rows = rowsOf(chunk, records);
      if (rows.length > 0) taken.set(chunk, rows);
      else this.fingerprints.delete(chunk);
    }
    this.touchedWhileSaving.clear();
    return taken;
  }

  private async write(chunks: Map<string, Row[]>, written: Index['fingerprints']): Promise<void> {
    const { store, clock } = this.context;
    let restedAt = clock.uptime();
    for (const [chunk, rows] of chunks) {
      const texts = partsOf(rows);
      const prints = texts.map(fingerprint);
      await store.write(texts.map((text, i) => [this.prefix + partName(chunk, i), text]));
      prints.forEach((print, i) => (written[partName(chunk, i)] = print));
      if (!this.touchedWhileSaving.has(chunk)) this.fingerprints.set(chunk, prints);
      if (clock.uptime() - restedAt > LONGEST_SPELL_MS) {
        await new Promise<void>((resume) => clock.after(0, resume));
        restedAt = clock.uptime();
      }
    }
  }

  private async storedParts(): Promise<string[]> {
    const keys = await this.context.store.keys(this.prefix);
    return keys.flatMap((key) => (key === this.indexKey ? [] : key.slice(this.prefix.length))).sort();
  }
}
