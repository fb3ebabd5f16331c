import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { simulate } from './simulate';

// Each seed plays its schedules in a process and a database of its own.
const SCHEDULES_A_SEED = 250;

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1000' },
    processes: { type: 'string', default: String(availableParallelism()) },
  },
});
const [schedules, firstSeed, processes] = [values.schedules, values.seed, values.processes].map(Number);

async function shareOut() {
  const totals: Record<string, number> = {};
  let [seed, left] = [firstSeed, schedules];
  async function work() {
    while (left > 0 && !process.exitCode) {
      const share = Math.min(left, SCHEDULES_A_SEED);
      left -= share;
      const child = fork(process.argv[1], [`--seed=${seed++}`, `--schedules=${share}`]);
      child.on('message', (counts) => {
        for (const [what, count] of Object.entries(counts)) totals[what] = (totals[what] ?? 0) + count;
        console.log(
          `Every promise kept in ${totals.schedules} schedules: ${totals.changes} changes, ${totals.restarts} power cuts`,
        );
      });
      const [status] = await once(child, 'exit');
      if (status !== 0) process.exitCode = 1;
    }
  }
  await Promise.all(Array.from({ length: processes }, work));
  console.table(totals);
}

// Ids and timing are not seeded, so shrinking a rare failure would go on for hours.
if (process.send)
  void simulate({ seed: firstSeed, numRuns: schedules, endOnFailure: true }).then((counts) =>
    process.send(counts),
  );
else void shareOut();
