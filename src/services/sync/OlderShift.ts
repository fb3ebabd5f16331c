import { isEntity, type RecordSet } from '../../../domain/records';
import { RecordStore, type Records } from '../../../domain/RecordStore';
import type { PushItem } from '../../../domain/wire';

/** A shift that has left the device, as the server last sent it. */
export class OlderShift {
  /** Changes to it that have left the Outbox, replayed until the shift is read again. */
  readonly sent: PushItem[] = [];
  private readonly own: Records;
  private layered: { setUp: Records; records: Records } | null = null;

  constructor(private readonly changes: RecordSet) {
    this.own = new RecordStore().absorb({ changes });
  }

  /** Zero for a record that is not of this shift. */
  versionOf({ entity, recordId }: Pick<PushItem, 'entity' | 'recordId'>): number {
    return (isEntity(entity) && this.own.get(entity, recordId)?.version) || 0;
  }

  concerns(item: PushItem): boolean {
    const { shiftId } = item.payload as { shiftId?: string };
    return this.versionOf(item) > 0 || this.own.get('shift', shiftId) !== undefined;
  }

  /** What the rules need of this shift to carry one of its tasks over. */
  originalsOf(items: PushItem[]): RecordSet | null {
    const task = items.flatMap(
      ({ payload }) => this.own.get('task', (payload as { carriedFromId?: string }).carriedFromId) ?? [],
    );
    return task.length > 0 ? { shift: this.changes.shift, task } : null;
  }

  over(setUp: Records): Records {
    if (this.layered?.setUp !== setUp) {
      this.layered = { setUp, records: new RecordStore(setUp).absorb({ changes: this.changes }) };
    }
    return this.layered.records;
  }
}
