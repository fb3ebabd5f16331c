import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { call, TestClient } from '../support/client';
import { setUpMine, type TestMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let mine: TestMine;
beforeAll(async () => {
  server = await startTestServer();
  mine = await setUpMine(server);
  await mine.publish();
});
afterAll(() => server.stop());

const TOO_LARGE = { code: 'limit', message: 'A request can be at most 2 MB' };

function startPush(headers) {
  const usual = { authorization: `Bearer ${mine.a.token}`, 'content-type': 'application/json' };
  return request(`${server.url}/sync/push`, { method: 'POST', headers: { ...usual, ...headers } });
}

const replyTo = async (sending) => json((await once(sending, 'response'))[0]);

it('takes a body of exactly 2 MB', async () => {
  expect(await replyTo(startPush({}).end('{"items":[]}'.padEnd(2 * 2 ** 20)))).toMatchObject({ results: [] });
});

it('refuses a body that says it is too large, without waiting for it', async () => {
  const sending = startPush({ 'content-length': 2 ** 30 });
  sending.write('{');
  expect(await replyTo(sending)).toEqual(TOO_LARGE);
  sending.destroy();
});

it('refuses a small body that unpacks to more than 2 MB', async () => {
  const packed = gzipSync(Buffer.alloc(8 * 2 ** 20, ' '));
  expect(await replyTo(startPush({ 'content-encoding': 'gzip' }).end(packed))).toEqual(TOO_LARGE);
});

const place = (fields = {}) => ({ name: randomUUID(), level: 'L1', type: 'stope', ...fields });
const unit = (fields = {}) => ({ code: randomUUID(), kind: 'truck', ...fields });
const person = (fields = {}) => ({ email: `${randomUUID()}@mine.example`, role: 'operator', ...fields });
const create = (entity, payload) => mine.manager.send(entity, 'create', randomUUID(), payload);
const x = (length) => 'x'.repeat(length);

async function act(...payloads) {
  const id = await mine.addTask();
  const radio = (payload) =>
    mine.manager.item('task', 'update', id, { operatorId: mine.a.user.id, ...payload });
  return (await mine.manager.push(payloads.map(radio))).at(-1);
}

it.each([
  [
    "the mine's name",
    120,
    (n) => mine.manager.send('mine', 'update', mine.manager.records.all('mine')[0].id, { name: x(n) }),
  ],
  ["a place's name", 120, (n) => create('place', place({ name: x(n) }))],
  ['a level', 120, (n) => create('place', place({ level: x(n) }))],
  ["a unit's code", 120, (n) => create('equipment', unit({ code: x(n) }))],
  ["a crew's name", 120, (n) => create('crew', { name: x(n) })],
  ["a person's name", 120, (n) => create('user', person({ displayName: x(n) }))],
  ["a report's note", 2000, (n) => create('delay', { category: 'other', note: x(n) })],
  ["a pause's note", 2000, (n) => act({ action: 'pause', category: 'other', note: x(n) })],
  ["a total's note", 2000, (n) => act({ action: 'complete', qty: 1, note: x(n) })],
  ["a cancellation's note", 2000, (n) => act({ action: 'cancel', note: x(n) })],
  [
    "a correction's reason",
    2000,
    (n) => act({ action: 'cancel' }, { action: 'correct', qty: 1, note: x(n) }),
  ],
  [
    "a status's reason",
    2000,
    (n) => create('equipmentEvent', { equipmentId: mine.loaderId, status: 'available', reason: x(n) }),
  ],
  ['a target', 1e6, (targetQty) => create('task', { ...mine.task, targetQty })],
  ['a running total', 1e6, (qty) => act({ action: 'progress', qty })],
  ['a final total', 1e6, (qty) => act({ action: 'complete', qty })],
  ['a correction', 1e6, (qty) => act({ action: 'cancel' }, { action: 'correct', qty, note: 'Weighed' })],
  ['a capacity', 1e6, (capacityT) => create('equipment', unit({ capacityT }))],
])('takes %s up to %i, and names that limit past it', async (_what, most, send) => {
  expect((await send(most)).status).toBe('applied');
  expect(await send(most + 1)).toMatchObject({
    status: 'rejected',
    reason: expect.stringContaining(`at most ${most.toLocaleString('en')}`),
  });
});

// Each takes many minutes in a normaliser or a regular expression that is given it before its length is checked.
it.each([
  ['accents', `a${'\u0301'.repeat(200_000)}${'\u0323'.repeat(200_000)}`],
  ['at signs', 'a@'.repeat(400_000)],
  ['spaces', `a${' '.repeat(800_000)}a`],
])('refuses 800 kB of %s in an email, a name or a note by its length', async (_what, text) => {
  const signIn = (path) =>
    call(server.url, 'POST', path, { body: { email: text, code: '', timeZone: text } });
  const reasons = [
    (await signIn('/auth/start')).body.message,
    (await signIn('/auth/verify')).body.message,
    (await create('user', person({ email: text }))).reason,
    (await create('crew', { name: text })).reason,
    (await create('delay', { category: 'other', note: text })).reason,
  ];
  expect(reasons.map((reason) => /at most (\S+)/.exec(reason)?.[1])).toEqual([
    '254',
    '254',
    '254',
    '120',
    '2,000',
  ]);
});

it.each([
  ['5,000 working places', 5000, 'places', 'place', place],
  ['2,000 units', 2000, 'equipment', 'equipment', unit],
  ['2,000 crews', 2000, 'crews', 'crew', () => ({ name: randomUUID() })],
  ['20,000 people', 20_000, 'users', 'user', person],
  ['5,000 tasks a shift', 5000, 'tasks', 'task', null],
])('takes %s, and names that limit past it', async (limit, most, table, entity, fields) => {
  const { manager, task } = await setUpMine(server);
  const payload = fields ?? (() => task);
  await server.sql(
    `INSERT INTO ${table} SELECT copy.* FROM ${table} model,
       generate_series((SELECT count(*) FROM ${table} WHERE org_id = $1) + 2, $3) n,
       jsonb_populate_record(model, jsonb_build_object('id', md5(n::text), 'name', n, 'code', n, 'email', n)) copy
     WHERE model.org_id = $1 AND model.id = $2`,
    [manager.user.orgId, await manager.create(entity, payload()), most],
  );
  // Only a process that starts afterwards sees rows that were added by hand.
  const restarted = await startTestServer(server);
  onTestFinished(restarted.stop);

  const items = [1, 2].map(() => manager.item(entity, 'create', randomUUID(), payload()));
  expect(await new TestClient(restarted, manager.session).push(items)).toMatchObject([
    { status: 'applied' },
    { status: 'rejected', code: 'limit', reason: `The limit is ${limit}` },
  ]);
});
