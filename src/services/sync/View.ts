import { ENTITIES, type Entity } from '../../../domain/records';
import { RecordStore, type Records, type Writes } from '../../../domain/RecordStore';
import { applyChanges } from '../../../domain/rules/applyChanges';
import { sameValue } from '../../../domain/sameValue';
import type { PushItem, Verdict } from '../../../domain/wire';
import type { Context } from '../Context';
import { Observable } from '../Observable';
import type { Stop } from '../Services';
import type { OlderShift } from './OlderShift';
import type { Outbox } from './Outbox';
import type { Replica } from './Replica';

/** What the rules make of some items, and the records that they were run on. */
export interface Trial {
  records: Records;
  verdicts: Verdict[];
  writes: Writes;
}

/** What the screens show: the confirmed records with the Outbox replayed over them. */
export class View {
  /** A new object after every change. */
  readonly records = new Observable<Records>(new RecordStore());
  private layer = new RecordStore();
  private readonly olderShifts: OlderShift[] = [];

  constructor(
    private readonly context: Context,
    private readonly userId: string,
    private readonly replica: Replica,
    private readonly outbox: Outbox,
  ) {}

  /** Replays the whole Outbox. A record that comes out as it was keeps its identity. */
  rebuild(): void {
    const layer = this.replica.layer();
    const { changes, removed } = this.run(layer, this.outbox.pending()).writes;
    layer.absorb({ removed });
    for (const entity of ENTITIES) {
      for (const record of changes[entity] ?? []) {
        const known = this.layer.get(entity, record.id);
        layer.put(entity, known && sameValue(known, record) ? known : record);
      }
    }
    this.show(layer);
  }

  /** Starts and closes the shifts that are due, which the server cannot do for a device with no signal. */
  passTime(): void {
    const trial = this.try([]);
    if (Object.keys(trial.writes.changes).length > 0) this.accept(trial);
  }

  try(items: PushItem[]): Trial {
    const older = this.olderShifts.find((shift) => items.some((item) => shift.concerns(item)));
    return this.run(older ? this.withOlder(older) : this.records.get(), items);
  }

  /** Shows a trial whose items have joined the Outbox, with no replay unless the view has moved on. */
  accept({ records, writes }: Trial): void {
    if (records === this.records.get()) this.show(this.layer.absorb(writes));
    else this.rebuild();
  }

  confirmedVersion(entity: Entity, recordId: string): number {
    const older = this.olderShifts.map((shift) => shift.versionOf({ entity, recordId }));
    return Math.max(this.replica.versionOf(entity, recordId), ...older);
  }

  /** Lets changes be made to an older shift while it is on screen. */
  hold(shift: OlderShift): Stop {
    this.olderShifts.push(shift);
    if (shift.originalsOf(this.outbox.pending())) this.rebuild();
    return () => void this.olderShifts.splice(this.olderShifts.indexOf(shift), 1);
  }

  withOlder(shift: OlderShift): Records {
    const layer = new RecordStore(shift.over(this.replica.pulled.records));
    return layer.absorb(this.run(layer, [...shift.sent, ...this.outbox.pending()]).writes);
  }

  /** Call when answered items have left the Outbox. */
  release(items: PushItem[]): void {
    for (const shift of this.olderShifts) shift.sent.push(...items.filter((item) => shift.concerns(item)));
    this.rebuild();
  }

  private show(layer: RecordStore): void {
    this.layer = layer;
    this.records.set(new RecordStore(layer));
  }

  /** Work can be carried over from a shift that has left the device. */
  private withOriginals(records: Records, items: PushItem[]): Records {
    return this.olderShifts.reduce((known, shift) => {
      const changes = shift.originalsOf(items);
      return changes ? new RecordStore(known).absorb({ changes }) : known;
    }, records);
  }

  /** The server has the last word, so a fault in the rules here must not keep a change from reaching it. */
  private run(records: Records, items: PushItem[]): Trial {
    try {
      const changes = items.map((item) => ({ item, authorId: this.userId }));
      return {
        records,
        ...applyChanges(this.withOriginals(records, items), changes, this.context.time.now()),
      };
    } catch (error) {
      this.context.crashReporter.report(error, 'Replaying changes');
      return { records, verdicts: [], writes: { changes: {}, removed: {} } };
    }
  }
}
