import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Generous, because the runners share their cores. No test asserts a timing.
    testTimeout: 300_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    // No file mocks a module, so each worker loads and compiles the server and the rules once.
    isolate: false,
    // A file can hold over twenty connections, and PostgreSQL allows a hundred by default.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      { extends: true, test: { name: 'unit', include: ['{domain,src,server,dev,scripts}/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['test/**/*.test.ts'], exclude: ['test/build/**'] } },
      // These read dist/, so they run after `npm run build`.
      { extends: true, test: { name: 'dist', include: ['test/build/*.test.ts'] } },
    ],
  },
});
