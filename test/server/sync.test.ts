import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ENTITIES } from '../../domain/records';
import { MINUTE } from '../../domain/time';
import { TestClient } from '../support/client';
import { setUpMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const held = (client) =>
  ENTITIES.map((entity) => client.records.all(entity).sort((a, b) => a.id.localeCompare(b.id)));
const place = (name) => ({ name, level: 'L1', type: 'stope' });

describe('push', () => {
  it('answers each item in order, and a bad one does not fail the rest', async () => {
    const { a, addTask, publish } = await setUpMine(server);
    const id = await addTask();
    await publish();

    const results = await a.push([
      a.item('task', 'update', id, { action: 'complete', qty: -5 }),
      'not an item',
      a.item('task', 'update', id, { action: 'start' }),
      a.item('task', 'update', id, { action: 'progress', qty: 40, note: 'wet\u0000 \ud800muck' }),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected', code: 'invalid', reason: 'Quantity must be at least 0' },
      { status: 'rejected', code: 'invalid' },
      { status: 'applied' },
      { status: 'applied', record: { id, status: 'in_progress', actualQty: 40 } },
    ]);
    expect(server.complaints()).toEqual([]);
  });

  it('gives an item that is sent again, even at the same moment, one effect', async () => {
    const { a, addTask, publish } = await setUpMine(server);
    const id = await addTask();
    await publish();
    await a.act(id, { action: 'start' });
    const pause = a.item('task', 'update', id, { action: 'pause', category: 'ventilation' });

    const answers = [...(await Promise.all([a.push([pause]), a.push([pause])])), await a.push([pause])];

    await a.pull();
    expect(answers.flat().map(({ status }) => status)).toEqual(['applied', 'applied', 'applied']);
    expect(a.records.all('delay')).toHaveLength(1);
    expect(a.records.all('taskEntry')).toHaveLength(2);
  });

  it('answers for a step from its log entry, whatever comes later under that id', async () => {
    const { supervisor, a, b, addTask, publish } = await setUpMine(server);
    const id = await addTask();
    await publish();
    const applied = a.item('task', 'update', id, { action: 'start' });
    await a.push([applied]);
    await supervisor.act(id, { action: 'assign', operatorId: b.user.id });
    const moved = a.item('task', 'update', id, { action: 'progress', qty: 5 });
    await a.push([moved]);
    const clockIn = a.item('attendance', 'create', randomUUID(), {}, { id: applied.id });

    expect(await a.push([applied])).toMatchObject([{ status: 'applied' }]);
    expect(await a.push([moved])).toMatchObject([{ status: 'conflict', code: 'task_reassigned' }]);
    expect(await a.push([clockIn])).toMatchObject([{ status: 'applied' }]);
    expect(await b.push([applied])).toMatchObject([{ status: 'rejected', code: 'duplicate' }]);

    await supervisor.pull();
    expect(supervisor.records.all('attendance')).toEqual([]);
    expect(supervisor.records.all('taskEntry')).toHaveLength(3);
  });

  it('stores a note as it was typed, whatever it means in an array', async () => {
    const { manager, a, addTask, publish } = await setUpMine(server);
    const id = await addTask();
    await publish();
    const notes = ['NULL', '{"a",b}', 'back\\slash\\', 'two\nlines', '"', "it's"];

    const [{ record }] = await a.push(
      notes.map((note, qty) => a.item('task', 'update', id, { action: 'progress', qty: qty / 1e7, note })),
    );

    const { taskEntry } = (await manager.get(`/history/shifts/${record.shiftId}`)).body.changes;
    expect(taskEntry.sort((x, y) => x.qty - y.qty).map(({ qty, note }) => [qty, note])).toEqual(
      notes.map((note, qty) => [qty / 1e7, note]),
    );
  });

  it('leaves the record out when the sender may no longer see it, or asks for verdicts only', async () => {
    const { supervisor, a, b, addTask, publish } = await setUpMine(server);
    const id = await addTask();
    await publish();
    await supervisor.act(id, { action: 'assign', operatorId: b.user.id });
    const items = [b.item('task', 'update', id, { action: 'start' })];

    expect(await a.act(id, { action: 'progress', qty: 5 })).toMatchObject({
      code: 'task_reassigned',
      record: null,
    });
    const { body } = await b.request('POST', '/sync/push', { items, verdictsOnly: true });
    expect(body.results).toEqual([{ id: items[0].id, status: 'applied' }]);
  });

  it('keeps organizations apart, even when they use the same ids', async () => {
    const [ours, theirs] = await Promise.all([setUpMine(server), setUpMine(server)]);

    const edit = await theirs.manager.send('place', 'update', ours.placeId, { name: 'Taken' });
    const twin = await theirs.manager.send('place', 'create', ours.placeId, place('Twin'));

    await ours.a.pull();
    expect([edit.code, twin.status]).toEqual(['not_found', 'applied']);
    expect(ours.a.records.all('place')).toMatchObject([{ name: 'L4 Heading 12' }]);
  });

  it('rejects only the item that the database refuses, and remembers that verdict', async () => {
    const { manager, a } = await setUpMine(server);
    await server.sql("ALTER TABLE places ADD CHECK (name <> 'Cursed')");
    const items = ['One', 'Cursed', 'Two'].map((name) =>
      manager.item('place', 'create', randomUUID(), place(name)),
    );

    const [results, clockIn] = await Promise.all([
      manager.push(items),
      a.send('attendance', 'create', randomUUID()),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'rejected', 'applied']);
    expect(clockIn.status).toBe('applied');
    expect(await manager.push(items)).toEqual(results);
  });

  it('decides a push again when the commit that it was worked out behind fails', async () => {
    const { manager } = await setUpMine(server);
    await server.sql("ALTER TABLE places ADD CHECK (name <> 'DOOMED' OR pg_sleep(0.3) IS NULL)");
    const sleeping =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'";
    let answered = false;

    const first = manager
      .send('place', 'create', randomUUID(), place('DOOMED'))
      .finally(() => (answered = true));
    await expect
      .poll(async () => answered || (await server.sql(sleeping)).length > 0, { interval: 5 })
      .toBe(true);
    const sameName = await manager.send('place', 'create', randomUUID(), place('Doomed'));

    expect([(await first).status, sameName.status]).toEqual(['rejected', 'applied']);
  });

  it('refuses too many items and too large a body, naming the limit', async () => {
    const { a } = await setUpMine(server);
    const many = await a.request('POST', '/sync/push', { items: Array(501).fill({}) });
    const large = await a.request('POST', '/sync/push', { items: ['x'.repeat(2_200_000)] });

    expect([many.status, many.body.message]).toEqual([413, 'A push can hold at most 500 items']);
    expect([large.status, large.body.message]).toEqual([413, 'A request can be at most 2 MB']);
  });
});

describe('pull', () => {
  it('reads back from PostgreSQL exactly the records that the rules wrote', async () => {
    const { manager, supervisor, a, b, addTask, publish, loaderId } = await setUpMine(server);
    await manager.create('crew', { name: 'Crew "A", {days}' });
    const id = await addTask({ unit: 'loads', targetQty: 0.1 + 0.2 });
    await publish();
    await a.create('attendance');
    await a.act(id, { action: 'start' });
    server.clock.advance(7 * MINUTE + 123);
    await a.act(id, { action: 'progress', qty: 3, note: "'); -- ⛏️" });
    await a.act(id, { action: 'pause', category: 'breakdown', unitDown: true });
    await supervisor.act(id, { action: 'assign', operatorId: b.user.id, confirmed: true });
    await manager.send('equipment', 'update', loaderId, { archived: true });
    const other = await startTestServer(server);
    const elsewhere = new TestClient(other, manager.session);

    await Promise.all([manager.pull(), elsewhere.pull()]).finally(other.stop);

    expect(held(manager).every((records) => records.length > 0)).toBe(true);
    expect(held(elsewhere)).toEqual(held(manager));
  });

  it('sends an operator their task on Publish, then only what each tap changed', async () => {
    const { manager, a, b, addTask, publish } = await setUpMine(server);
    const id = await addTask();
    await addTask({ operatorId: b.user.id });
    await a.pull();
    expect(a.records.all('task')).toEqual([]);
    expect(a.records.get('user', manager.user.id)?.email).toBeNull();

    await publish();
    await a.act(id, { action: 'start' });
    await a.pull();
    expect(a.records.all('task')).toMatchObject([{ id }]);

    await a.act(id, { action: 'progress', qty: 10 });
    expect((await a.pullPage()).changes.taskEntry).toMatchObject([{ action: 'progress' }]);
    const { changes, removed, more, reset } = await a.pullPage();
    expect([changes, removed, more, reset]).toEqual([{}, {}, false, false]);
  });

  it('moves a reassigned task, with its log, from one operator to the other and tells no third', async () => {
    const { supervisor, a, b, join, addTask, publish } = await setUpMine(server);
    const c = await join('Cudjoe', 'operator');
    const [id, draftId] = [await addTask(), await addTask()];
    await Promise.all([a.pull(), b.pull(), c.pull()]);
    await supervisor.send('task', 'delete', draftId);
    await publish();
    await a.act(id, { action: 'start' });
    await a.act(id, { action: 'pause', category: 'ventilation' });
    expect((await a.pullPage()).removed).toEqual({});
    await b.pull();

    await supervisor.act(id, { action: 'assign', operatorId: b.user.id });

    await Promise.all([a.pull(), b.pull()]);
    const counts = ({ records }) =>
      ['task', 'taskEntry', 'delay'].map((entity) => records.all(entity).length);
    expect(counts(a)).toEqual([0, 0, 1]);
    expect(counts(b)).toEqual([1, 3, 1]);
    expect((await c.pullPage()).removed).toEqual({});
  });

  it('never lists as removed a shift that has come back', async () => {
    const { manager } = await setUpMine(server);
    const [mine] = manager.records.all('mine');
    const future = () =>
      manager.records
        .all('shift')
        .filter(({ startAt }) => startAt > server.clock.iso())
        .map(({ id }) => id)
        .sort();
    const before = future();

    await manager.send('mine', 'update', mine.id, { shiftStarts: ['07:00', '19:00'] });
    await manager.send('mine', 'update', mine.id, { shiftStarts: ['06:00', '18:00'] });

    const { removed } = await manager.pullPage();
    expect(removed.shift!.filter((id) => before.includes(id))).toEqual([]);
    expect(future()).toEqual(before);
  });

  it('starts again for a cursor that it does not know, and after a change of role', async () => {
    const [{ manager, supervisor, addTask }, theirs] = await Promise.all([
      setUpMine(server),
      setUpMine(server),
    ]);
    await addTask();
    for (const cursor of ['nonsense', theirs.manager.cursor]) {
      supervisor.cursor = cursor;
      expect(await supervisor.pullPage()).toMatchObject({ reset: true, changes: { task: [{}] } });
    }

    await manager.send('user', 'update', supervisor.user.id, { role: 'operator' });

    expect((await supervisor.pullPage()).reset).toBe(true);
    expect(supervisor.records.all('task')).toEqual([]);
  });

  it('pages a large mine and misses nothing that is written between the pages', async () => {
    const { manager, supervisor, a, addTask, publish } = await setUpMine(server);
    const items = Array.from({ length: 4999 }, (_, i) =>
      manager.item('place', 'create', randomUUID(), place(`Stope ${i}`)),
    );
    for (let i = 0; i < items.length; i += 500) await manager.push(items.slice(i, i + 500));
    await addTask();
    await publish();

    const [first] = await Promise.all([supervisor.pullPage(), a.pullPage()]);
    const [renamed, deleted] = first.changes.place!.slice(1);
    await manager.send('place', 'update', renamed.id, { name: 'Renamed' });
    await manager.send('place', 'delete', deleted.id);
    await manager.create('crew', { name: 'Late crew' });
    await Promise.all([manager.pull(), supervisor.pull(), a.pull()]);

    expect(first.more).toBe(true);
    expect(held(supervisor)).toEqual(held(manager));
    for (const { records } of [supervisor, a]) {
      expect(['place', 'crew', 'task'].map((entity) => records.all(entity).length)).toEqual([4999, 1, 1]);
      expect(records.get('place', renamed.id)?.name).toBe('Renamed');
    }
  });
});
