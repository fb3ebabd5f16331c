import path from 'node:path';
import * as v from 'valibot';
import { CACHE } from '../../dev/environment';

export interface Tally {
  passed: number;
  failed: number;
}

export interface Step {
  name: string;
  command: [tool: string, ...args: string[]];
  env?: Record<string, string>;
  /** A step listed earlier that has to succeed first. */
  needs?: string;
  /** Where a test runner writes its results, and how to count them. */
  report?: { file: string; tally: v.GenericSchema<unknown, Tally> };
}

export const REPORTS = path.join(CACHE, 'reports');

const jestTally = v.pipe(
  v.object({ numPassedTests: v.number(), numFailedTests: v.number() }),
  v.transform((report) => ({ passed: report.numPassedTests, failed: report.numFailedTests })),
);

const playwrightTally = v.pipe(
  v.object({ stats: v.object({ expected: v.number(), flaky: v.number(), unexpected: v.number() }) }),
  v.transform(({ stats }) => ({ passed: stats.expected + stats.flaky, failed: stats.unexpected })),
);

function vitest(...projects: string[]): Pick<Step, 'command' | 'report'> {
  const file = path.join(REPORTS, `${projects.join('-')}.json`);
  const chosen = projects.map((project) => `--project=${project}`);
  return {
    command: ['vitest', 'run', ...chosen, '--reporter=default', '--reporter=json', `--outputFile=${file}`],
    report: { file, tally: jestTally },
  };
}

const phoneReport = path.join(REPORTS, 'phone.json');
const browserReport = path.join(REPORTS, 'browser.json');

/** Longest first, but the browser last, when it can have the cores to itself. */
export const STEPS: Step[] = [
  { name: 'build', command: ['tsx', 'scripts/build.ts'] },
  { name: 'server', ...vitest('unit', 'server') },
  {
    name: 'phone',
    command: ['jest', '--json', `--outputFile=${phoneReport}`],
    report: { file: phoneReport, tally: jestTally },
  },
  { name: 'lint', command: ['eslint', '--max-warnings=0', '.'] },
  { name: 'types', command: ['tsc'] },
  { name: 'format', command: ['prettier', '--check', '--log-level=warn', '.'] },
  { name: 'imports', command: ['depcruise', 'index.ts', 'domain', 'src', 'server', 'dev'] },
  { name: 'unused', command: ['knip'] },
  { name: 'dist', needs: 'build', ...vitest('dist') },
  {
    name: 'browser',
    needs: 'build',
    command: ['playwright', 'test', '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: browserReport },
    report: { file: browserReport, tally: playwrightTally },
  },
];
