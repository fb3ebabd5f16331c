import { firstPlaceWhere } from '../../domain/firstPlaceWhere';

/** A record's id and the commit that last wrote it. */
export interface Stamp {
  seq: number;
  id: string;
}

function compare(a: Stamp, b: Stamp): number {
  return a.seq - b.seq || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
}

/** One entity's ids in the order they were last written: the same order in every process. */
export class WriteOrder {
  private readonly latest = new Map<string, Stamp>();
  /** Also holds superseded stamps, until they are the majority. */
  private stamps: Stamp[] = [];

  /** Takes stamps that are all later than those held. */
  append(stamps: Stamp[]): void {
    for (const stamp of stamps.sort(compare)) {
      this.latest.set(stamp.id, stamp);
      this.stamps.push(stamp);
    }
    if (this.stamps.length > 2 * this.latest.size) {
      this.stamps = this.stamps.filter((stamp) => this.latest.get(stamp.id) === stamp);
    }
  }

  remove(id: string): void {
    this.latest.delete(id);
  }

  seqOf(id: string): number {
    return this.latest.get(id)?.seq ?? 0;
  }

  after(place: Stamp, most: number): Stamp[] {
    const first = firstPlaceWhere(this.stamps, (stamp) => compare(stamp, place) > 0);
    const found: Stamp[] = [];
    for (let i = first; i < this.stamps.length && found.length < most; i++) {
      const stamp = this.stamps[i] as Stamp;
      if (this.latest.get(stamp.id) === stamp) found.push(stamp);
    }
    return found;
  }
}
