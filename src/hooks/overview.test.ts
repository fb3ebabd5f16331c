import { expect, it, vi } from 'vitest';
import { Observable } from '../services/Observable';
import { overviewOf } from './overview';

/** A total that takes three steps of 20 ms, on a clock whose timers are run one by one. */
function slowTotal() {
  let uptime = 0;
  const timers = new Set<{ at: number; run: () => void }>();
  const clock = {
    now: () => uptime,
    uptime: () => uptime,
    after(ms, run) {
      const timer = { at: uptime + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };
  const loads = new Observable(1);
  const capacity = new Observable(20);
  const total = overviewOf(clock, [loads, capacity], function* () {
    const tonnes = loads.get() * capacity.get();
    for (let step = 0; step < 3; step++) yield void (uptime += 20);
    return tonnes;
  });

  /** Returns how long each task took. */
  function runTasks(most = Infinity) {
    const lengths = [];
    for (const timer of timers) {
      if (lengths.length === most) break;
      timers.delete(timer);
      const began = (uptime = Math.max(uptime, timer.at));
      timer.run();
      lengths.push(uptime - began);
    }
    return lengths;
  }
  return { loads, capacity, total, runTasks };
}

it('has a result at once, and works the next one out in short tasks', () => {
  const { loads, total, runTasks } = slowTotal();
  const onChange = vi.fn();
  total.subscribe(onChange);
  expect(total.get()).toBe(20);

  for (const count of [2, 3, 4]) loads.set(count);

  expect(runTasks()).toEqual([20, 20, 20, 0]);
  expect(total.get()).toBe(80);
  expect(onChange).toHaveBeenCalledOnce();
});

it('runs again for a change that came while it was working', () => {
  const { loads, capacity, total, runTasks } = slowTotal();
  total.subscribe(vi.fn());
  loads.set(2);
  runTasks(1);

  capacity.set(40);
  runTasks();

  expect(total.get()).toBe(80);
});

it('stops when nobody is watching, and makes up for it afterwards', () => {
  const { loads, total, runTasks } = slowTotal();
  const stop = total.subscribe(vi.fn());
  loads.set(2);
  runTasks(1);
  stop();
  expect(runTasks()).toEqual([]);

  total.subscribe(vi.fn());
  runTasks();

  expect(total.get()).toBe(40);
});
