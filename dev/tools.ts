import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, SetupError } from './environment';

/** Without these, Expo asks its own hosts for versions and reports usage. A variable that is already set wins. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const PACKAGE_OF: Record<string, string> = {
  tsc: 'typescript',
  depcruise: 'dependency-cruiser',
  playwright: '@playwright/test',
};

function scriptOf(tool: string): string {
  const folder = path.join(ROOT, 'node_modules', PACKAGE_OF[tool] ?? tool);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
  return path.join(folder, typeof bin === 'string' ? bin : bin[tool]);
}

interface ToolOptions {
  env?: Record<string, string>;
  stdio?: StdioOptions;
}

/** Starts an installed tool as a direct child, with no shell between, so that signals reach it. */
export function startTool(tool: string, args: string[], options: ToolOptions = {}): ChildProcess {
  return spawn(process.execPath, [scriptOf(tool), ...args], {
    cwd: ROOT,
    stdio: options.stdio ?? 'inherit',
    env: { ...OFFLINE, ...process.env, ...options.env },
  });
}

export async function runTool(tool: string, args: string[], options?: ToolOptions): Promise<void> {
  const [code] = await once(startTool(tool, args, options), 'close');
  if (code !== 0) throw new SetupError(`"${tool} ${args.join(' ')}" failed; its own message is above.`);
}
