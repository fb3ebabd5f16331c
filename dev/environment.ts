import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const CACHE = path.join(ROOT, '.cache');

/** Reads the git-ignored `.env`. A variable that is already set wins. */
export function loadEnvironment(): void {
  const file = path.join(ROOT, '.env');
  if (existsSync(file)) process.loadEnvFile(file);
}

/** Something that the developer has to install or set. Its message is all that they need to see. */
export class SetupError extends Error {}

/** Runs a command's main function, and ends the process if it fails. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
