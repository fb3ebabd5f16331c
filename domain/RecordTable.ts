import type { KeyOf } from './lookups';

type Index<R> = Map<string, Map<string, R>>;

const NO_KEYS: readonly string[] = [];

function keysOf<R>(keyOf: KeyOf<R>, record: R | undefined): readonly string[] {
  const keys = record ? keyOf(record) : null;
  return typeof keys === 'string' ? [keys] : (keys ?? NO_KEYS);
}

function reindex<R>(
  index: Index<R>,
  keyOf: KeyOf<R>,
  id: string,
  old: R | undefined,
  next: R | undefined,
): void {
  const keys = keysOf(keyOf, next);
  for (const key of keysOf(keyOf, old)) {
    const bucket = index.get(key);
    if (!bucket || keys.includes(key)) continue;
    bucket.delete(id);
    if (bucket.size === 0) index.delete(key);
  }
  if (!next) return;
  for (const key of keys) {
    const bucket = index.get(key);
    if (bucket) bucket.set(id, next);
    else index.set(key, new Map<string, R>().set(id, next));
  }
}

/** One entity's records by id, with the indexes that have been asked for kept current. */
export class RecordTable<R> {
  readonly rows = new Map<string, R>();
  private readonly indexes = new Map<KeyOf<R>, Index<R>>();

  /** Stores the record, or removes the id when there is none. */
  write(id: string, record: R | undefined): void {
    const old = this.rows.get(id);
    if (record) this.rows.set(id, record);
    else this.rows.delete(id);
    this.indexes.forEach((index, keyOf) => reindex(index, keyOf, id, old, record));
  }

  where(keyOf: KeyOf<R>, key: string): R[] {
    let index = this.indexes.get(keyOf);
    if (!index) {
      index = new Map();
      for (const [id, record] of this.rows) reindex(index, keyOf, id, undefined, record);
      this.indexes.set(keyOf, index);
    }
    const bucket = index.get(key);
    return bucket ? Array.from(bucket.values()) : [];
  }
}
