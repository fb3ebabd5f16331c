import { brotliCompressSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { ENTITIES } from '../../domain/records';
import { ROLES } from '../../domain/vocabulary';
import type { TestMine } from '../support/mine';
import { anyNumber, anyText, junk, mostly, oddTime, spoiled, toJson } from './junk';

const { constant, constantFrom } = fc;
const seldom = (value) => mostly(constant(undefined), value);

export const bytes = fc.uint8Array({ maxLength: 200, size: 'max' }).map((array) => Buffer.from(array));
const escaped = (raw: Buffer) => raw.subarray(0, 1000).toString('hex').replace(/../g, '%$&');
const inUrl = fc.oneof(
  fc.oneof(anyText, oddTime).map((text) => escaped(Buffer.from(text))),
  bytes.map(escaped),
  constantFrom(
    '%',
    '%zz',
    '%00',
    '%ED%A0%80',
    '..%2f..%2fpackage.json',
    '../package.json',
    'a&from=b&since=c',
  ),
);
const inHeader = bytes.map((raw) => raw.toString('latin1').replace(/[^\t -~\x80-\xff]/g, ''));

const date = mostly(
  constantFrom(
    '2027-01-01',
    '2027-01-07',
    '2027-02-29',
    '1900-01-01',
    '1901-01-01',
    '8999-12-31',
    '0000-01-01',
  ),
  inUrl,
);
const range = fc
  .tuple(date, date, seldom(fc.oneof(oddTime.map(encodeURIComponent), inUrl)))
  .map(([from, to, after]) => `from=${from}&to=${to}${after ? `&after=${after}` : ''}`);

/** A real cursor with its parts changed, or none at all. */
function cursors(real: string) {
  const { seq, mark } = JSON.parse(Buffer.from(real, 'base64url').toString());
  const count = mostly(fc.nat(seq + 1), anyNumber, 3);
  const page = spoiled({ since: count, entity: constantFrom(...ENTITIES), seq: count, id: anyText }, 4);
  const fields = {
    seq: mostly(constant(seq), count, 2),
    mark: mostly(constant(mark), anyText),
    role: constantFrom(...ROLES),
    page: fc.option(page, { nil: undefined }),
  };
  const encode = (cursor) => Buffer.from(toJson(cursor)).toString('base64url').slice(0, 8000);
  return mostly(spoiled(fields, 4).map(encode), inUrl, 4);
}

const JSON_TYPE = { 'content-type': 'application/json' };
const WRAPPINGS = [
  (text) => [{ ...JSON_TYPE, 'content-encoding': 'gzip' }, gzipSync(text)],
  (text) => [{ ...JSON_TYPE, 'content-encoding': 'gzip' }, gzipSync(text).subarray(0, -9)],
  (text) => [{ ...JSON_TYPE, 'content-encoding': 'br' }, brotliCompressSync(text.slice(0, 99)).reverse()],
  (text) => [{ ...JSON_TYPE, 'content-encoding': 'deflate' }, text],
  (text) => [{ ...JSON_TYPE, 'content-encoding': 'constructor' }, text],
  (text) => [{ 'content-type': 'application/json; charset=utf-16le' }, Buffer.from(text, 'utf16le')],
  (text) => [{ 'content-type': 'application/json; charset=utf-7' }, text],
  (text) => [{ 'content-type': 'application/json; charset=utf-99' }, text],
  (text) => [{ 'content-type': 'application/json; charset="' }, text],
  (text) => [{ 'content-type': 'text/plain' }, text],
  (text) => [JSON_TYPE, Buffer.from(text, 'latin1')],
  (text) => [JSON_TYPE, `\ufeff${text}`],
  (text) => [JSON_TYPE, text.slice(0, -1)],
];

function bodies(fields) {
  const text = mostly(spoiled(fields, 2), junk).map(toJson);
  const wrapping = mostly(
    constant((json) => [JSON_TYPE, json]),
    constantFrom(...WRAPPINGS),
    2,
  );
  const wrapped = fc.tuple(wrapping, text).map(([wrap, json]) => wrap(json));
  return mostly(
    wrapped,
    bytes.map((raw) => [JSON_TYPE, raw]),
  );
}

/** For each route, requests that range from nearly right to noise. */
export function requestsTo({ manager, a, shiftId }: TestMine) {
  const email = mostly(
    fc.noBias(fc.nat(9999)).map((n) => `op${n}@mine.example`),
    anyText,
    2,
  );
  const members = mostly(
    constant(`Bearer ${manager.token}`),
    fc.oneof(constant(`Bearer ${a.token}`), inHeader),
    4,
  );
  const session = { refreshToken: seldom(anyText), userId: seldom(anyText) };
  const after = (start: string, rest) => rest.map((text) => start + text);

  const route = (method: string, path, fields?, authorization = members) =>
    fc.record({
      method: mostly(constant(method), constantFrom('GET', 'POST', 'PUT', 'DELETE', 'PATCH'), 20),
      path: typeof path === 'string' ? mostly(constant(path), after(`${path}?`, inUrl)) : path,
      body: fields ? bodies(fields) : mostly(constant([{}, '']), bodies({})),
      headers: fc.record({
        authorization,
        cookie: seldom(after('caplamp_refresh=', fc.oneof(inUrl, inHeader))),
        'x-forwarded-for': seldom(inHeader),
        'x-forwarded-proto': seldom(inHeader),
        accept: seldom(inHeader),
        'if-match': seldom(inHeader),
        range: seldom(constantFrom('bytes=999999-', 'bytes=5-1', 'bytes=0-1,1-2')),
      }),
    });

  return {
    '/health': route('GET', '/health'),
    '/auth/start': route('POST', '/auth/start', { email }),
    '/auth/verify': route('POST', '/auth/verify', {
      email,
      code: anyText,
      timeZone: junk,
      useCookie: fc.boolean(),
      orgId: seldom(fc.uuid()),
    }),
    '/auth/refresh': route('POST', '/auth/refresh', session),
    '/auth/sign-out': route('POST', '/auth/sign-out', session, after('Bearer ', inHeader)),
    '/push-token': route('PUT', '/push-token', { token: anyText, platform: constantFrom('ios', 'android') }),
    '/sync/push': route('POST', '/sync/push', { items: fc.array(junk), verdictsOnly: fc.boolean() }),
    '/sync/pull': route('GET', after('/sync/pull?since=', cursors(manager.cursor))),
    '/presence': route('GET', '/presence'),
    '/history/shifts': route('GET', after('/history/shifts?', range)),
    '/history/shifts/:id': route(
      'GET',
      after('/history/shifts/', fc.oneof(constant(shiftId.toUpperCase()), fc.uuid(), inUrl)),
    ),
    '/history/dashboard': route('GET', after('/history/dashboard?', range)),
    '/history/records': route('GET', after('/history/records?', range)),
    'the web app': route(
      'GET',
      after('/', fc.oneof(inUrl, constantFrom('', 'board', 'manifest.json', 'live'))),
    ),
  };
}
