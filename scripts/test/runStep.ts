import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import { startTool } from '../../dev/tools';
import type { Step, Tally } from './steps';

function tallyOf({ report }: Step): Tally {
  if (!report || !existsSync(report.file)) return { passed: 0, failed: 0 };
  return v.parse(report.tally, JSON.parse(readFileSync(report.file, 'utf8')));
}

/** Prints the step's output in one piece. A step that fails without a failed test counts as one failure. */
export async function runStep(step: Step): Promise<Tally> {
  const [tool, ...args] = step.command;
  const startedAt = performance.now();
  console.log(`▸ ${step.name}`);
  const child = startTool(tool, args, { env: step.env, stdio: ['ignore', 'pipe', 'pipe'] });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => output.push(chunk));
  const [code] = await once(child, 'close');

  const { passed, failed } = tallyOf(step);
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  process.stdout.write(Buffer.concat(output));
  console.log(`${code === 0 ? '✓' : '✗'} ${step.name} (${seconds} s)`);
  return { passed, failed: Math.max(failed, code === 0 ? 0 : 1) };
}
