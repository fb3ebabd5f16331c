import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { call } from '../support/client';
import { setUpMine, type TestMine } from '../support/mine';
import { startTestServer, type TestServer } from '../support/server';
import { anyText, junk, PATIENCE, runs, spoiled, toJson } from './junk';
import { bytes, requestsTo } from './requests';

let server: TestServer;
let mine: TestMine;
let board;
beforeAll(async () => {
  server = await startTestServer({ settings: { trustProxy: 1, webDir: 'public' } });
  mine = await setUpMine(server);
  board = await mine.supervisor.live();
});
afterEach(async () => {
  const id = await mine.addTask();
  await board.waitFor(({ record }) => record?.id === id);
  expect(server.complaints()).toEqual([]);
});
afterAll(() => server.stop());

/** Unlike `fetch`, sends the path and headers exactly as they are given. */
async function send({ method, path, headers, body: [bodyHeaders, content] }) {
  const all = { ...headers, ...bodyHeaders, 'content-length': Buffer.byteLength(content) };
  const given = Object.fromEntries(Object.entries(all).filter(([, value]) => value !== undefined));
  const [reply] = await once(
    request(server.url, { method, path, headers: given }).end(Buffer.from(content)),
    'response',
  );
  return { status: reply.statusCode, headers: reply.headers, body: await text(reply) };
}

/** Writes to the server's port, hangs up, and returns whatever came back. */
async function sendBytes(...parts: (string | Buffer)[]) {
  const socket = connect(server.running.port, '127.0.0.1');
  let reply = '';
  socket.on('data', (data) => (reply += data)).on('error', ({ code }) => (reply += code));
  socket.end(Buffer.concat(parts.map((part) => Buffer.from(part))));
  await new Promise((resolve) => socket.on('close', resolve));
  return reply;
}

it('every route answers anything with success or a reason that nobody caches', PATIENCE, async () => {
  for (const [route, requests] of Object.entries(requestsTo(mine))) {
    const property = fc.asyncProperty(requests, async (asked) => {
      const { status, headers, body } = await send(asked);
      expect(server.complaints()).toEqual([]);
      expect(status, route).toBeLessThan(500);
      expect(body).not.toContain('devDependencies');
      if (status < 400) return;
      expect(JSON.parse(body)).toEqual({
        code: expect.any(String),
        message: expect.stringMatching(/^.{10,200}$/),
      });
      expect(headers).toMatchObject({
        'content-type': 'application/json; charset=utf-8',
        'cache-control': 'no-store',
      });
    });
    await fc.assert(property, runs(50));
  }
});

it('a right code signs any valid email in, whatever time zone comes with it', PATIENCE, async () => {
  const localPart = fc.emailAddress().map((address) => address.split('@')[0]);
  const zone = fc.oneof(junk, fc.constantFrom(...Intl.supportedValuesOf('timeZone')));
  const property = fc.asyncProperty(localPart, zone, async (name, timeZone) => {
    const email = `${name}@${randomUUID()}.example`;
    await call(server.url, 'POST', '/auth/start', {
      body: { email },
      headers: { 'x-forwarded-for': randomUUID() },
    });
    const body = { email, code: server.codeFor(email), timeZone };
    expect((await call(server.url, 'POST', '/auth/verify', { body })).body).toMatchObject({
      user: { email },
    });
  });
  await fc.assert(property, runs(15));
});

it('bytes that are not HTTP, or that stop short, harm nobody else', PATIENCE, async () => {
  const opening = fc.constantFrom(
    '',
    'GET ',
    'GET /health HTTP/1.1\r\n',
    'GET http://[ HTTP/1.1\r\nHost: x\r\n\r\n',
    'GET //%/ HTTP/1.1\r\nHost: x\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n',
    'POST /auth/start HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: 999\r\n\r\n',
    'POST /sync/push HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nTransfer-Encoding: chunked\r\n\r\n',
  );
  const property = fc.asyncProperty(opening, bytes, async (start, rest) => {
    expect(await sendBytes(start, rest)).not.toMatch(/^HTTP\/1.1 5/);
  });
  await fc.assert(property, runs(100));
});

it('/live closes on any first message but a good hello, having said nothing', PATIENCE, async () => {
  const hello = spoiled({ type: fc.constant('hello'), token: anyText }, 2);
  const message = fc.oneof(hello.map(toJson), junk.map(toJson), bytes);
  const property = fc.asyncProperty(message, fc.boolean(), async (first, binary) => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
    const heard = [];
    await once(
      socket.on('message', (frame) => heard.push(frame)),
      'open',
    );
    socket.send(first, { binary });
    const [code] = await once(socket, 'close');
    expect([1007, 1009, 4400, 4401]).toContain(code);
    expect(heard).toEqual([]);
  });
  await fc.assert(property, runs(100));
});

it('/live survives broken frames, before a hello and after one', PATIENCE, async () => {
  const handshake = [
    'GET /live HTTP/1.1',
    'Host: x',
    'Connection: Upgrade',
    'Upgrade: websocket',
    'Sec-WebSocket-Version: 13',
    `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
  ].join('\r\n');
  const property = fc.asyncProperty(bytes, junk, async (noise, message) => {
    expect(await sendBytes(handshake, '\r\n\r\n', noise)).not.toContain('ready');
    const { socket, closed } = await mine.a.live();
    socket.send(toJson(message));
    socket.send(noise, { binary: false, mask: false });
    expect([1002, 1009]).toContain(await closed);
  });
  await fc.assert(property, runs(50));
});
