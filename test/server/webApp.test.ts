import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { call } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';

const BUNDLE = `/_expo/static/index-${'0a'.repeat(16)}.js`;
let server: TestServer;
let webDir: string;

beforeAll(async () => {
  webDir = await mkdtemp(join(tmpdir(), 'caplamp-web-'));
  await mkdir(join(webDir, '_expo/static'), { recursive: true });
  for (const path of ['/index.html', '/sw.js', BUNDLE]) await writeFile(webDir + path, path);
  server = await startTestServer({ settings: { webDir } });
});
afterAll(() => server.stop().then(() => rm(webDir, { recursive: true })));

const get = (path) => call(server.url, 'GET', path);

it.each([
  ['/', '/index.html', 'no-cache'],
  ['/board/place/12', '/index.html', 'no-cache'],
  ['/sync-status', '/index.html', 'no-cache'],
  ['/sw.js', '/sw.js', 'no-cache'],
  [BUNDLE, BUNDLE, 'public, max-age=31536000, immutable'],
])('answers %s with %s, cached as %s', async (path, file, caching) => {
  const { body, headers } = await get(path);
  expect([body, headers.get('cache-control')]).toEqual([file, caching]);
});

it.each(['/_expo/static/gone.js', '/sync/nothing', '/auth/start'])(
  'answers %s with a 404, not the page',
  async (path) => {
    expect(await get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  },
);

it('refuses a malformed address or body with a reason', async () => {
  const headers = { 'content-type': 'application/json' };
  const broken = await fetch(`${server.url}/auth/start`, { method: 'POST', headers, body: '{"email":' });
  const empty = await fetch(`${server.url}/auth/verify`, { method: 'POST' });

  expect([(await get('/%zz')).status, broken.status, empty.status]).toEqual([400, 400, 400]);
  expect(await broken.json()).toEqual({ code: 'invalid', message: 'The request could not be read' });
});

it('sets a content policy that works on plain HTTP and lets crash reports out', async () => {
  const { headers } = await get('/');
  const policy = headers.get('content-security-policy');

  expect(policy).toMatch(/connect-src 'self' ws:\/\/caplamp.mine.example https:\/\/notify.bugsnag.com/);
  expect(policy).toContain("script-src 'self';");
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect(headers.get('strict-transport-security')).toBeNull();
});
