// npm test [-- STEP...]
import { mkdir, rm } from 'node:fs/promises';
import { runCommand, SetupError } from '../dev/environment';
import { preflight } from './test/preflight';
import { runStep } from './test/runStep';
import { REPORTS, STEPS, type Step, type Tally } from './test/steps';

const STEPS_AT_ONCE = 2;

function chosenSteps(names: string[]): Step[] {
  const known = STEPS.map(({ name }) => name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new SetupError(`There is no step "${unknown}". Choose from: ${known.join(', ')}.`);
  const asked = STEPS.filter(({ name }) => names.length === 0 || names.includes(name));
  return STEPS.filter((step) => asked.some(({ name, needs }) => [name, needs].includes(step.name)));
}

runCommand(async () => {
  const waiting = chosenSteps(process.argv.slice(2));
  if (waiting.some((step) => step.report)) await preflight();
  await rm(REPORTS, { recursive: true, force: true });
  await mkdir(REPORTS, { recursive: true });

  const started = new Map<string, Promise<Tally>>();
  const total: Tally = { passed: 0, failed: 0 };
  const broken: string[] = [];

  async function takeSteps(): Promise<void> {
    for (let step = waiting.shift(); step; step = waiting.shift()) {
      if (step.needs && (await started.get(step.needs))?.failed) {
        broken.push(`${step.name} (not run)`);
        continue;
      }
      const running = runStep(step);
      started.set(step.name, running);
      const { passed, failed } = await running;
      total.passed += passed;
      total.failed += failed;
      if (failed > 0) broken.push(step.name);
    }
  }
  await Promise.all(Array.from({ length: STEPS_AT_ONCE }, takeSteps));

  if (broken.length > 0) console.log(`\nFailed steps: ${broken.join(', ')}`);
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 ? 1 : 0;
});
