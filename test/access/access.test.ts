import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { taskUpdate } from '../../domain/payloads';
import { ENTITIES } from '../../domain/records';
import { readCursor, writeCursor } from '../../server/sync/cursor';
import { call, openLive, TestClient } from '../support/client';
import { setUpMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';
import { CHANGES, NOTE, SET_UP } from './changes';
import { leaks, namesIn, setUpSite, type Site } from './site';

const PEOPLE = ['b', 'a', 'supervisor', 'manager'];

let server: TestServer;
let twin: TestServer;
let db: pg.Client;
let home: Site;
let other: Site;
beforeAll(async () => {
  server = await startTestServer();
  twin = await startTestServer(server);
  db = new pg.Client(server.databaseUrl);
  await db.connect();
  [home, other] = await Promise.all([setUpSite(server, db), setUpSite(server, db)]);
});
afterAll(() => Promise.all([db.end(), twin.stop()]).then(server.stop));

// Whatever a test did, no reply, pull or live event may have told anyone what is not theirs to know.
afterEach(async () => {
  for (const operator of [home.a, home.b]) {
    const news = await operator.news();
    expect(leaks(news, await home.hiddenFrom(operator))).toEqual([]);
    expect(news).not.toContain('"equipmentEvent');
    if (operator === home.b) expect(news).not.toContain(NOTE);
  }
  const outside = await Promise.all([other.stored(), ...PEOPLE.map((who) => other[who].news())]);
  expect(leaks(outside.join(), namesIn(await home.stored()))).toEqual([]);
  expect([...server.complaints(), ...twin.complaints()]).toEqual([]);
});

const outcome = ({ status, code }) => code ?? status;

describe('over push', () => {
  const [ID, NUMBER, TIME] = ['00000000-0000-4000-8000-000000000bad', 2121212121, '2001-02-03T00:00:00.000Z'];
  const set = (value, ...fields: string[]) => Object.fromEntries(fields.map((field) => [field, value]));
  /** Sent with every change: fields that only the server may set. */
  const SMUGGLED = {
    ...set(ID, 'id', 'orgId', 'mineId', 'userId', 'taskId', 'recordedBy', 'reportedBy', 'updatedBy'),
    ...set(NUMBER, 'version', 'seq', 'actualQty', 'activeMinutes', 'text'),
    ...set(TIME, 'startAt', 'endAt', 'publishedAt', 'joinedAt', 'clockIn', 'clockOut', 'acknowledgedAt'),
    formerOperatorIds: [ID],
  };
  const send = async (sender: TestClient, [entity, op, id, payload], extra = {}) =>
    outcome(await sender.send(entity, op, id, { ...SMUGGLED, ...extra, ...payload }));

  it.each(CHANGES)(
    'those who may %s are %j, and only in their own organization',
    async (what, allowed, make) => {
      for (const who of PEOPLE) {
        const change = await make(home, home[who]);
        const before = await home.stored();

        if (leaks(JSON.stringify(change), namesIn(before)).length > 0) {
          const roleMay = allowed.includes(who) && what !== 'rename themselves';
          const refusals = roleMay ? ['not_found'] : ['not_found', 'forbidden'];
          expect(refusals, who).toContain(await send(other[who], change));
        } else {
          const ours = { orgId: home.manager.user.orgId, mineId: home.mineId };
          await send(other[who], await make(other, other[who]), ours);
        }
        expect(await home.stored()).toBe(before);

        const granted = what === 'delete the mine' ? 'has_tasks' : 'applied';
        const refused = what.includes('closed') && who === 'supervisor' ? 'shift_closed' : 'forbidden';
        expect(await send(home[who], change), who).toBe(allowed.includes(who) ? granted : refused);
        const after = await home.stored();
        if (!allowed.includes(who)) expect(after).toBe(before);
        expect(after).not.toMatch(new RegExp(`${ID}|${NUMBER}|${TIME.slice(0, 10)}`));
      }
    },
  );

  it('no other kind of change is open to anyone', async () => {
    const listed = [];
    for (const [, , make] of CHANGES) listed.push(await make(home, home.manager));
    const actions = taskUpdate.options.flatMap(({ entries: { action } }) => action.options ?? action.literal);
    expect(listed.map(([, , , payload]) => payload?.action)).toEqual(expect.arrayContaining(actions));

    await home.manager.pull();
    const unlisted = ENTITIES.flatMap((entity) =>
      ['create', 'update', 'delete'].map((op) => [entity, op]),
    ).filter(([entity, op]) => !listed.some((change) => change[0] === entity && change[1] === op));
    const before = await home.stored();
    for (const sender of PEOPLE.flatMap((who) => [home[who], other[who]])) {
      const items = unlisted.map(([entity, op]) => {
        const [record] = home.manager.records.all(entity);
        return sender.item(entity, op, record?.id ?? randomUUID(), record);
      });
      expect((await sender.push(items)).map(outcome)).toEqual(items.map(() => 'invalid'));
    }
    expect(await home.stored()).toBe(before);
  });

  it("nobody but a Manager changes their own email, or learns whether it is someone else's", async () => {
    for (const sender of [home.supervisor, home.b]) {
      for (const email of ['unused@mine.example', home.a.user.email]) {
        expect(outcome(await sender.send('user', 'update', sender.user.id, { email }))).toBe('forbidden');
      }
    }
  });

  it("another organization's id inside a payload is not found", async () => {
    const { manager, task, drafts } = other;
    const { shiftId, placeId, operatorId, equipmentId } = home.task;
    const [crewId, carriedFromId, draftId] = [
      await home.add('crew'),
      await home.addTask(),
      await other.draftTask(),
    ];
    const each = (fields, make) => Object.entries(fields).map(([field, id]) => make({ [field]: id }));
    const create = (entity, payload) => manager.item(entity, 'create', randomUUID(), payload);
    const items = [
      ...each({ shiftId, placeId, operatorId, equipmentId, carriedFromId }, (field) =>
        create('task', { ...task, shiftId: drafts[0], ...field }),
      ),
      ...each({ placeId, operatorId, equipmentId }, (field) =>
        manager.item('task', 'update', draftId, { action: 'assign', ...field }),
      ),
      manager.item('task', 'update', draftId, { action: 'start', operatorId }),
      manager.item('shift', 'update', task.shiftId, { crewId }),
      manager.item('user', 'update', task.operatorId, { crewId }),
      create('user', { ...SET_UP.user(), crewId }),
      create('equipmentEvent', { equipmentId, status: 'down' }),
    ];
    expect((await manager.push(items)).map(outcome)).toEqual(items.map(() => 'not_found'));
  });

  it("a report that names another organization's place or unit is kept without it", async () => {
    const fault = {
      category: 'breakdown',
      placeId: home.placeId,
      equipmentId: home.loaderId,
      unitDown: true,
    };
    const before = await home.stored();
    const results = await other.a.push([
      other.a.item('delay', 'create', randomUUID(), fault),
      other.a.item('task', 'update', await other.addTask(), { action: 'pause', ...fault }),
    ]);
    expect(results).toMatchObject([{ record: { placeId: null, equipmentId: null } }, { status: 'applied' }]);
    expect(await home.stored()).toBe(before);
  });

  it("someone else's item, sent again, gets neither their verdict nor their record", async () => {
    const item = home.a.item('task', 'update', await home.addTask(), {
      action: 'complete',
      qty: 9,
      note: NOTE,
    });
    await home.a.push([item]);
    const before = await home.stored();
    const replay = ({ session }) => new TestClient(twin, session).push([item]);

    const refusal = { id: item.id, status: 'rejected', reason: expect.any(String) };
    for (const sender of [home.b, home.manager])
      expect(await replay(sender)).toEqual([{ ...refusal, code: 'duplicate' }]);
    expect(await replay(other.a)).toEqual([{ ...refusal, code: 'not_found' }]);
    expect((await replay(home.a)).map(outcome)).toEqual(['applied']);
    expect(await home.stored()).toBe(before);
  });
});

const RANGE = 'from=2027-01-01&to=2027-01-31';
const ROUTES: [method: string, path: string, forOperators: boolean, body?: object][] = [
  ['GET', '/sync/pull', true],
  ['POST', '/sync/push', true, { items: [] }],
  ['PUT', '/push-token', true, { token: 'tablet', platform: 'android' }],
  ['GET', '/presence', false],
  ['GET', `/history/shifts?${RANGE}`, false],
  ['GET', '/history/shifts/:id', false],
  ['GET', '/history/dashboard', false],
  ['GET', `/history/records?${RANGE}`, false],
];

async function statusesFor(token: string | undefined) {
  const ask = ([method, path, , body]) =>
    call(twin.url, method, path.replace(':id', home.shiftId), { body, token });
  return (await Promise.all(ROUTES.map(ask))).map(({ status }) => (status < 300 ? 'ok' : status));
}

const FOR_OPERATORS = ROUTES.map(([, , allowed]) => (allowed ? 'ok' : 403));

async function expectShutOut(token: string | undefined) {
  expect(await statusesFor(token)).toEqual(ROUTES.map(() => 401));
  const live = await openLive(twin.url, { type: 'hello', token: token ?? '' });
  expect([await live.closed, live.events]).toEqual([4401, []]);
}

describe('over the other routes', () => {
  it.each(ROUTES)(
    '%s %s answers each role for its own organization alone',
    async (method, path, forOperators, body) => {
      for (const who of PEOPLE) {
        const ask = async (site: Site) =>
          (await site[who].request(method, path.replace(':id', home.shiftId), body)).status;
        const own = forOperators || home[who].user.role !== 'operator' ? (method === 'PUT' ? 204 : 200) : 403;
        expect([await ask(home), await ask(other)], who).toEqual([
          own,
          own === 200 && path.includes(':id') ? 404 : own,
        ]);
      }
    },
  );

  it('a supervisor is sent what is hidden from operators, so the search for it can find it', async () => {
    await home.supervisor.news();
    await home.doneTask();
    expect(leaks(await home.supervisor.news(), await home.hiddenFrom(home.b))).toHaveLength(3);
  });

  it("a Manager's cursor, as it is or rewound, gives an operator or an outsider nothing more", async () => {
    await home.doneTask();
    await home.manager.pull();
    const cursor = readCursor(home.manager.cursor);
    const page = { since: 0, entity: 'organization', seq: 0, id: '' };
    for (const forged of [cursor, { ...cursor, page }, { ...cursor, page, role: 'operator' }]) {
      for (const sender of [home.b, other.manager]) {
        expect((await sender.get(`/sync/pull?since=${writeCursor(forged)}`)).body.changes.mine).toHaveLength(
          1,
        );
      }
    }
  });

  it("an operator who lost a task can report on it, and sees nothing of its next operator's work", async () => {
    const { supervisor, a, b, addTask, publish } = await setUpMine(server);
    const id = await addTask();
    await publish();
    const start = a.item('task', 'update', id, { action: 'start' });
    await a.push([start]);
    await a.pull();
    const live = await a.live();
    await supervisor.act(id, { action: 'assign', operatorId: b.user.id });
    await b.act(id, { action: 'resume' });
    await b.act(id, { action: 'pause', category: 'other', note: NOTE });
    await b.act(id, { action: 'complete', qty: 777.125, note: NOTE });

    const results = await a.push([
      start,
      a.item('task', 'update', id, { action: 'progress', qty: 1, totalOnly: true }),
    ]);
    const next = await addTask();
    await live.waitFor(({ record }) => record?.id === next);
    expect(results).toMatchObject([
      { status: 'applied', record: null },
      { code: 'task_reassigned', record: null },
    ]);
    const received = JSON.stringify([results, live.events, await a.pull(), await a.get('/sync/pull')]);
    expect(received).not.toMatch(new RegExp(`${NOTE}|\\.125|${b.user.email}`));
  });

  it('no token, a made-up one and a refresh token open nothing', async () => {
    for (const token of [undefined, 'made-up', home.manager.session.refreshToken]) await expectShutOut(token);
    const { token, refreshToken } = home.manager.session;
    const cookie = `caplamp_refresh=${refreshToken}`;
    expect((await call(twin.url, 'GET', `/sync/pull?token=${token}`, { headers: { cookie } })).status).toBe(
      401,
    );
    expect((await call(twin.url, 'POST', '/auth/refresh', { body: { refreshToken: token } })).status).toBe(
      401,
    );
  });
});

describe('at once, and on another process too,', () => {
  const edit = ({ user }, fields) => home.manager.send('user', 'update', user.id, fields);

  it.each([
    ['signing out', (person) => person.request('POST', '/auth/sign-out')],
    ['leaving', (person) => person.send('user', 'update', person.user.id, { active: false })],
    ['deactivation', (person) => edit(person, { active: false })],
    ['deletion', ({ user }) => home.manager.send('user', 'delete', user.id)],
    ['a change of email', (person) => edit(person, { email: 'successor@mine.example' })],
  ])('%s shuts every route', async (_how, end) => {
    const person = await home.join(randomUUID(), 'manager');
    expect(await statusesFor(person.token)).toEqual(ROUTES.map(() => 'ok'));
    await end(person);
    await expectShutOut(person.token);
    const { refreshToken } = person.session;
    expect((await call(twin.url, 'POST', '/auth/refresh', { body: { refreshToken } })).status).toBe(401);
  });

  it('a new role holds, from the next item of the same push', async () => {
    const person = await home.join('Yaw', 'operator');
    const elsewhere = new TestClient(twin, person.session);
    const crew = () => person.item('crew', 'create', randomUUID(), SET_UP.crew());
    expect(await statusesFor(person.token)).toEqual(FOR_OPERATORS);

    await edit(person, { role: 'manager' });
    expect((await elsewhere.push([crew()])).map(outcome)).toEqual(['applied']);
    expect(await statusesFor(person.token)).toEqual(ROUTES.map(() => 'ok'));

    const stepDown = person.item('user', 'update', person.user.id, { role: 'operator' });
    expect((await person.push([stepDown, crew()])).map(outcome)).toEqual(['applied', 'forbidden']);
    expect((await elsewhere.push([crew()])).map(outcome)).toEqual(['forbidden']);
    expect(await statusesFor(person.token)).toEqual(FOR_OPERATORS);
    expect(leaks(JSON.stringify(await elsewhere.pull()), await home.hiddenFrom(person))).toEqual([]);
  });
});
