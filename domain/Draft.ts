import type { Entity, RecordTypes, Task } from './records';
import { RecordStore, type Records } from './RecordStore';
import { sameValue } from './sameValue';
import type { Instant } from './time';

/** The layer that the rules write to. It keeps versions, and remembers what still has to be settled. */
export class Draft extends RecordStore {
  readonly now: Instant;
  readonly unsettled = { tasks: new Set<string>(), units: new Set<string>(), places: new Set<string>() };
  /** The mine's record stays, so that a device keeps working until the server agrees. */
  mineDeleted = false;
  /** By place, the few tasks that planning another there has to read. Kept for as long as tasks are only added. */
  readonly lastPlanned = new Map<string, Task[]>();
  private readonly tallies = new Map<string, number>();

  constructor(base: Records, now: Instant) {
    super(base);
    this.now = now;
  }

  add<E extends Entity>(entity: E, fields: Omit<RecordTypes[E], 'version'>): RecordTypes[E] {
    const record = { ...fields, version: 1 } as RecordTypes[E];
    this.put(entity, record);
    return record;
  }

  /** Writes a new version only if a field differs. An undefined field is left as it is. */
  amend<E extends Entity>(
    entity: E,
    record: RecordTypes[E],
    fields: Partial<RecordTypes[E]>,
  ): RecordTypes[E] {
    let next = record;
    for (const field in fields) {
      const value = fields[field];
      if (value === undefined || sameValue(value, record[field])) continue;
      if (next === record) next = { ...record, version: record.version + 1 };
      next[field] = value;
    }
    if (next !== record) this.put(entity, next);
    return next;
  }

  /** Whether the record was made in this draft, so that nothing outside has seen it yet. */
  made<E extends Entity>(entity: E, record: RecordTypes[E]): boolean {
    return this.table(entity)?.rows.get(record.id) === record;
  }

  override put<E extends Entity>(entity: E, record: RecordTypes[E]): void {
    if (entity === 'task' && record.version > 1 && this.lastPlanned.size > 0) this.lastPlanned.clear();
    super.put(entity, record);
  }

  override remove(entity: Entity, id: string): void {
    this.lastPlanned.clear();
    this.tallies.clear();
    super.remove(entity, id);
  }

  /** Counts one more of something, without counting the rest again for each row of a long paste. */
  tally(what: string, count: () => number): number {
    const total = (this.tallies.get(what) ?? count()) + 1;
    this.tallies.set(what, total);
    return total;
  }
}
