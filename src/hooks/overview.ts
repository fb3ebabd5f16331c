import type { Observable } from '../services/Observable';
import { LONGEST_SPELL_MS, Timer } from '../services/scheduling';
import type { Clock } from '../services/Services';

type Source<T> = Pick<Observable<T>, 'subscribe' | 'get'>;

/** A long job. It yields wherever the screen may draw. */
export type Steps<T> = Generator<void, T>;

const REST_MS = 700;

/** A job's result: worked out at once the first time, and then a spell at a time after its sources change. */
export function overviewOf<T>(clock: Clock, sources: Source<unknown>[], job: () => Steps<T>): Source<T> {
  function runFor(ms: number, steps: Steps<T>): IteratorResult<void, T> {
    const until = clock.uptime() + ms;
    let step = steps.next();
    while (!step.done && clock.uptime() < until) step = steps.next();
    return step;
  }

  const read = (): unknown[] => sources.map((source) => source.get());
  let seen = read();
  let result = runFor(Infinity, job()).value as T;
  let restedAt = 0;

  return {
    get: () => result,
    subscribe(onChange) {
      const timer = new Timer(clock);
      function work(steps: Steps<T>, inputs: unknown[]): void {
        const step = runFor(LONGEST_SPELL_MS, steps);
        if (!step.done) return timer.set(0, () => work(steps, inputs));
        [seen, result, restedAt] = [inputs, step.value, clock.uptime() + REST_MS];
        onChange();
        catchUp();
      }
      function catchUp(): void {
        if (timer.isSet || read().every((input, i) => input === seen[i])) return;
        timer.set(Math.max(0, restedAt - clock.uptime()), () => work(job(), read()));
      }
      catchUp();
      const stops = sources.map((source) => source.subscribe(catchUp));
      return () => {
        for (const stop of stops) stop();
        timer.clear();
      };
    },
  };
}
