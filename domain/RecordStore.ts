import { LOOKUPS, type KeyOf, type Lookup } from './lookups';
import {
  ENTITIES,
  type AnyRecord,
  type Entity,
  type IdSet,
  type RecordSet,
  type RecordTypes,
} from './records';
import { RecordTable } from './RecordTable';

/** The records of one organization that are at hand. Lists are fresh arrays in no set order. */
export interface Records {
  get<E extends Entity>(entity: E, id: string | null | undefined): RecordTypes[E] | undefined;
  all<E extends Entity>(entity: E): RecordTypes[E][];
  where<E extends Entity>(entity: E, lookup: Lookup<E>, key: string): RecordTypes[E][];
}

export interface Writes {
  changes: RecordSet;
  removed: IdSet;
}

/**
 * Records in memory. Given a base, it is a layer over it: reads see both and the base is never written.
 * Records are replaced, never edited, so an unchanged one keeps its identity.
 */
export class RecordStore implements Records {
  private readonly tables = new Map<Entity, RecordTable<AnyRecord>>();
  private hidden: Map<Entity, Set<string>> | undefined;
  private readonly base: Records | undefined;

  constructor(base?: Records) {
    this.base = base;
  }

  get<E extends Entity>(entity: E, id: string | null | undefined): RecordTypes[E] | undefined {
    if (!id) return undefined;
    const own = this.table(entity)?.rows.get(id);
    return own || this.hidden?.get(entity)?.has(id) ? own : this.base?.get(entity, id);
  }

  all<E extends Entity>(entity: E): RecordTypes[E][] {
    return this.over(entity, this.base?.all(entity), Array.from(this.table(entity)?.rows.values() ?? []));
  }

  where<E extends Entity>(entity: E, lookup: Lookup<E>, key: string): RecordTypes[E][] {
    const keyOf = LOOKUPS[entity][lookup] as KeyOf<RecordTypes[E]>;
    const own = this.table(entity)?.where(keyOf, key) ?? [];
    return this.over(entity, this.base?.where(entity, lookup, key), own);
  }

  put<E extends Entity>(entity: E, record: RecordTypes[E]): void {
    this.hidden?.get(entity)?.delete(record.id);
    let table = this.tables.get(entity);
    if (!table) this.tables.set(entity, (table = new RecordTable()));
    table.write(record.id, record);
  }

  remove(entity: Entity, id: string): void {
    this.table(entity)?.write(id, undefined);
    if (!this.base?.get(entity, id)) return;
    this.hidden ??= new Map();
    this.hidden.set(entity, (this.hidden.get(entity) ?? new Set<string>()).add(id));
  }

  /** Takes in a pull, or another layer's writes. Entities that this release does not know are passed over. */
  absorb({ changes, removed }: Partial<Writes>): this {
    for (const entity of ENTITIES) {
      for (const id of removed?.[entity] ?? []) this.remove(entity, id);
      for (const record of changes?.[entity] ?? []) this.put(entity, record);
    }
    return this;
  }

  /** What this layer holds that its base does not. */
  writes(): Writes {
    const changes: Partial<Record<Entity, AnyRecord[]>> = {};
    const removed: IdSet = {};
    for (const entity of ENTITIES) {
      const rows = this.tables.get(entity)?.rows;
      const hidden = this.hidden?.get(entity);
      if (rows?.size) changes[entity] = Array.from(rows.values());
      if (hidden?.size) removed[entity] = Array.from(hidden);
    }
    return { changes: changes as RecordSet, removed };
  }

  protected table<E extends Entity>(entity: E): RecordTable<RecordTypes[E]> | undefined {
    return this.tables.get(entity) as RecordTable<RecordTypes[E]> | undefined;
  }

  private over<R extends AnyRecord>(entity: Entity, below: R[] | undefined, own: R[]): R[] {
    if (!below?.length) return own;
    const rows = this.table(entity)?.rows;
    const hidden = this.hidden?.get(entity);
    if (!rows?.size && !hidden) return below;
    return below.filter(({ id }) => !rows?.has(id) && !hidden?.has(id)).concat(own);
  }
}
