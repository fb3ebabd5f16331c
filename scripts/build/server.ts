import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../../dev/environment';

/** One file that needs no node_modules, and the migrations that it reads from beside itself. */
export async function buildServer(outDir: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/main.ts'],
    outfile: path.join(outDir, 'server.mjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    sourcesContent: false,
    // The CommonJS packages in the bundle require Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  await cp(path.join(ROOT, 'server/db/migrations'), path.join(outDir, 'migrations'), { recursive: true });
}
