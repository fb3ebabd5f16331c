import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { MINE_NAME } from '../../dev/demo/roster';
import { ROOT } from '../../dev/environment';

const DIST = path.join(ROOT, 'dist');
const read = (file: string) => readFileSync(path.join(DIST, file), 'utf8');
const files = readdirSync(DIST, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile())
  .map((entry) => path.relative(DIST, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'));

/** The modules that the bundler put in, as paths from the repository's root. */
function modulesOf(sourceMaps: string[]): string[] {
  return sourceMaps
    .flatMap((map) => JSON.parse(read(map)).sources)
    .map((source) => source.replace(/^[./]*\//, ''));
}

const ours = (modules: string[]) =>
  modules.filter((source) => /\.tsx?$/.test(source) && !source.includes('node_modules/'));
const topLevel = (modules: string[]) =>
  [...new Set(ours(modules).map((source) => source.split('/')[0]))].sort();

describe('the build', () => {
  const scripts = files.filter((file) => file.startsWith('web/_expo/') && file.endsWith('.js'));

  test('has a server made of server/ and domain/ alone', () => {
    expect(topLevel(modulesOf(['server.mjs.map']))).toEqual(['domain', 'server']);
  });

  test('has a web app made of the entry point, src/ and domain/ alone', () => {
    const maps = scripts.map((script) => `web-maps/${path.basename(script)}.map`);
    expect(topLevel(modulesOf(maps))).toEqual(['App.tsx', 'domain', 'index.ts', 'src']);
  });

  test('holds no trace of the demo mine or the test logins', () => {
    const traces = [MINE_NAME, 'Test logins', '/dev/logins'];
    expect(files.filter((file) => traces.some((trace) => read(file).includes(trace)))).toEqual([]);
  });

  test('carries every migration', () => {
    expect(readdirSync(path.join(DIST, 'migrations'))).toEqual(
      readdirSync(path.join(ROOT, 'server/db/migrations')),
    );
  });

  test('serves no source maps', () => {
    expect(files.filter((file) => file.startsWith('web/') && file.endsWith('.map'))).toEqual([]);
  });

  test('precaches every file of the web app, fonts included', () => {
    const served = files.filter((file) => file.startsWith('web/') && file !== 'web/sw.js');
    const worker = read('web/sw.js');
    expect(served.some((file) => file.endsWith('.ttf'))).toBe(true);
    expect(served.filter((file) => !worker.includes(`"${file.slice('web/'.length)}"`))).toEqual([]);
  });
});
