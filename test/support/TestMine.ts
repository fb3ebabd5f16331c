import { randomUUID } from 'node:crypto';
import { foundOrganization, joinOrganization } from '../../domain/authority/founding';
import { readPush, receivePushes, type KeptVerdict } from '../../domain/authority/receivePushes';
import { instantAt, mineDate, minuteOfDay } from '../../domain/mineTime';
import type { Entity } from '../../domain/records';
import { RecordStore } from '../../domain/RecordStore';
import { shiftAt } from '../../domain/shifts';

/**
 * A mine in memory, driven through the real rules. Times are the mine's wall clock on the starting day:
 * '08:00', or '30:10' for 06:10 the next morning. A full ISO instant also works.
 */
export class TestMine {
  readonly records = new RecordStore();
  readonly manager: string = randomUUID();
  readonly mineId: string = randomUUID();
  readonly supervisor: string;
  now: string;
  private readonly date: string;
  private readonly verdicts = new Map<string, KeptVerdict>();

  constructor({
    now = '2027-01-07T06:00:00.000Z',
    timeZone = 'UTC',
    ...pattern
  }: { now?: string; timeZone?: string; shiftStarts?: string[]; shiftHours?: number } = {}) {
    this.now = now;
    const founding = {
      orgId: randomUUID(),
      mineId: this.mineId,
      userId: this.manager,
      email: 'manager@mine.example',
      timeZone,
    };
    this.records.absorb(foundOrganization(founding, now));
    this.date = mineDate(this.mine, now);
    this.must(this.send(this.manager, 'mine', 'update', this.mineId, pattern));
    this.supervisor = this.person('Sam', 'supervisor');
  }

  get mine() {
    return this.get('mine', this.mineId);
  }

  /** The running shift or, in a gap, the next. */
  get shift() {
    return shiftAt(this.records, this.now)!;
  }

  get<E extends Entity>(entity: E, id: string) {
    return this.records.get(entity, id)!;
  }

  at(time: string) {
    return time.includes('T')
      ? new Date(time).toISOString()
      : instantAt(this.mine, this.date, minuteOfDay(time));
  }

  /** Moves the server's clock, and lets shifts start and close. */
  clock(time: string) {
    this.now = this.at(time);
    this.records.absorb(receivePushes(this.records, [], this.verdicts, this.now).writes);
    return this;
  }

  /** An Outbox item, tapped now unless a time is given. */
  item(entity: Entity, op: string, recordId: string, payload: object = {}, time = this.now) {
    const baseVersion = this.records.get(entity, recordId)?.version ?? 0;
    return { id: randomUUID(), entity, op, recordId, payload, baseVersion, createdAt: this.at(time) };
  }

  push(authorId: string, items: unknown[]) {
    const { results, verdicts, writes } = receivePushes(
      this.records,
      [readPush({ authorId, items })],
      this.verdicts,
      this.now,
    );
    verdicts.forEach((verdict, id) => this.verdicts.set(id, verdict));
    this.records.absorb(writes);
    return results[0]!;
  }

  /** Pushes one change. A later time moves the clock there; an earlier one is a tap made offline. */
  send(
    authorId: string,
    entity: Entity,
    op: string,
    recordId: string,
    payload: object = {},
    time = this.now,
  ) {
    if (this.at(time) > this.now) this.now = this.at(time);
    return this.push(authorId, [this.item(entity, op, recordId, payload, time)])[0]!;
  }

  /** Creates a record and returns its id. Throws if it is refused. */
  create(authorId: string, entity: Entity, payload: object = {}, time = this.now) {
    const id: string = randomUUID();
    this.must(this.send(authorId, entity, 'create', id, payload, time));
    return id;
  }

  /** Invites someone, who signs in. */
  person(displayName: string, role = 'operator', fields = {}) {
    const email = `${displayName.replace(/\W+/g, '.')}@mine.example`;
    const id = this.create(this.manager, 'user', { email, displayName, role, ...fields });
    this.records.absorb(joinOrganization(this.records, id, this.now));
    return id;
  }

  place(name: string, fields = {}) {
    return this.create(this.manager, 'place', { name, level: '4', type: 'heading', ...fields });
  }

  unit(code: string, fields = {}) {
    return this.create(this.manager, 'equipment', { code, kind: 'loader', capacityT: 14, ...fields });
  }

  /** Plans 100 t of mucking in the running shift, at a new place unless told otherwise. */
  task(fields: Record<string, unknown> = {}) {
    const placeId = fields.placeId ?? this.place(`Heading ${this.records.all('place').length + 1}`);
    const usual = { shiftId: this.shift.id, activity: 'muck', targetQty: 100, unit: 't', priority: 3 };
    return this.create(this.supervisor, 'task', { ...usual, ...fields, placeId });
  }

  publish(shiftId = this.shift.id) {
    this.must(this.send(this.supervisor, 'shift', 'update', shiftId, { action: 'publish', confirmed: true }));
  }

  /** A step or an order: `act(ama, taskId, '08:30', 'pause', { category: 'ventilation' })`. */
  act(authorId: string, taskId: string, time: string, action: string, fields = {}) {
    return this.send(authorId, 'task', 'update', taskId, { action, ...fields }, time);
  }

  setStatus(equipmentId: string, time: string, status: string, fields = {}) {
    return this.create(
      this.supervisor,
      'equipmentEvent',
      { equipmentId, status, reason: 'Hose', ...fields },
      time,
    );
  }

  private must(result: { status: string; reason?: string }) {
    if (result.status !== 'applied') throw new Error(result.reason);
  }
}
