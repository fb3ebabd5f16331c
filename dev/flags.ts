import { parseArgs } from 'node:util';
import { SetupError } from './environment';

/** Reads a command's switches, given what each one does. */
export function readFlags<F extends string>(meanings: Record<F, string>): Partial<Record<F, boolean>> {
  const options = Object.fromEntries(
    Object.keys(meanings).map((flag) => [flag, { type: 'boolean' } as const]),
  );
  try {
    return parseArgs({ options }).values as Partial<Record<F, boolean>>;
  } catch (error) {
    const usage = Object.entries(meanings).map(([flag, meaning]) => `  --${flag}\t${meaning}`);
    throw new SetupError([(error as Error).message, ...usage].join('\n'));
  }
}

export const LAN = 'Open it to a phone, and to anyone else, on the same network';
