// npm run build [-- FOLDER]
import { cp, mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { CACHE, ROOT, runCommand } from '../dev/environment';
import { buildServer } from './build/server';
import { buildWeb } from './build/web';

runCommand(async () => {
  const outDir = path.resolve(process.argv[2] ?? path.join(ROOT, 'dist'));
  // Built aside, so that a failure leaves the last good build standing.
  await mkdir(CACHE, { recursive: true });
  const staging = await mkdtemp(path.join(CACHE, 'build-'));
  try {
    await buildServer(staging);
    await buildWeb(staging);
    for (const entry of await readdir(staging)) {
      await rm(path.join(outDir, entry), { recursive: true, force: true });
      await cp(path.join(staging, entry), path.join(outDir, entry), { recursive: true });
    }
  } finally {
    await rm(staging, { recursive: true });
  }
  console.log(`Built ${outDir}`);
});
