import { ENTITIES, type AnyRecord, type Entity } from '../../../domain/records';
import type { Records, RecordStore, Writes } from '../../../domain/RecordStore';
import { MINUTE } from '../../../domain/time';
import type { Clock } from '../Services';

/** A live event. With no record, it is a removal. */
export interface News {
  entity: Entity;
  id: string;
  record: AnyRecord | null;
}

/** Far longer than a socket that is still trusted can hold an event back. */
const REMEMBER_REMOVAL_MS = 10 * MINUTE;

const keyOf = (entity: Entity, id: string): string => `${entity}/${id}`;

/**
 * What the live socket said since the last pull. It lies over the pulled records and never changes them,
 * so an event that is late, lost or repeated is put right by the next pull.
 */
export class Heard {
  /** Counts events, so that a pull can tell which of them it covers. */
  turn = 0;
  private readonly news = new Map<string, News & { turn: number }>();
  private readonly removedAt = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  get size(): number {
    return this.news.size;
  }

  all(): News[] {
    return Array.from(this.news.values());
  }

  versionOf(entity: Entity, id: string, pulled: Records): number {
    return (this.news.get(keyOf(entity, id))?.record ?? pulled.get(entity, id))?.version ?? 0;
  }

  /** Returns true if only a pull can say whether the record is still there. */
  add(news: News, pulled: Records): boolean {
    const { entity, id, record } = news;
    const key = keyOf(entity, id);
    if (record && this.removedAt.has(key)) return true;
    if (!record) this.removedAt.set(key, this.clock.uptime());
    if (!record || record.version > this.versionOf(entity, id, pulled)) {
      this.news.set(key, { ...news, turn: ++this.turn });
    }
    return !record;
  }

  /** Drops what a pull, begun at that turn, has covered or overtaken. */
  settle(turn: number, { changes, removed }: Writes, pulled: Records): void {
    const now = this.clock.uptime();
    for (const [key, at] of this.removedAt) if (now - at > REMEMBER_REMOVAL_MS) this.removedAt.delete(key);
    for (const entity of ENTITIES) {
      for (const id of removed[entity] ?? []) this.removedAt.set(keyOf(entity, id), now);
      if (this.removedAt.size === 0) continue;
      for (const { id } of changes[entity] ?? []) this.removedAt.delete(keyOf(entity, id));
    }
    for (const [key, { entity, id, record, turn: heardAt }] of this.news) {
      const overtaken =
        record && (this.removedAt.has(key) || record.version <= (pulled.get(entity, id)?.version ?? 0));
      if (heardAt <= turn || overtaken) this.news.delete(key);
    }
  }

  layOver(layer: RecordStore): RecordStore {
    for (const { entity, id, record } of this.news.values()) {
      if (record) layer.put(entity, record);
      else layer.remove(entity, id);
    }
    return layer;
  }
}
