import { derivedId } from '../../domain/ids';
import type { Step } from '../../domain/payloads';
import { minutesBetween, type Instant } from '../../domain/time';
import { minutesInto, type ShiftPlan } from './shiftPlan';
import type { Tap } from './site';

const STOPPAGES: { minutesAgo: number; step: Step }[] = [
  {
    minutesAgo: 25,
    step: { action: 'pause', category: 'breakdown', note: 'Burst hydraulic hose', unitDown: true },
  },
  { minutesAgo: 38, step: { action: 'pause', category: 'ventilation', note: 'Fan tripped' } },
];

/** Gives the running shift a few things that need attention: two stoppages, a fault and an undelivered order. */
export function withTrouble(plan: ShiftPlan, now: Instant): { plan: ShiftPlan; taps: Tap[] } {
  const { shift, supervisor } = plan;
  const elapsed = minutesBetween(shift.startAt, now);
  const jobs = plan.jobs.map((job) => ({
    ...job,
    steps: job.steps.filter(({ minute }) => minute <= elapsed),
  }));
  const running = jobs.filter(({ steps, unit }) => {
    const last = steps[steps.length - 1]?.step.action;
    return unit && last && last !== 'pause' && last !== 'complete';
  });
  // One task, a loader's if there is one, is left running for the operator's test login.
  const spared = running.find(({ stage }) => stage.kind === 'loader') ?? running[0];

  running
    .filter((job) => job !== spared)
    .forEach((job, i) => {
      const stoppage = STOPPAGES[i];
      if (!stoppage) return;
      const minute = Math.max(elapsed - stoppage.minutesAgo, job.steps[0]?.minute ?? 0);
      const before = job.steps.filter((timed) => timed.minute <= minute);
      if (before[before.length - 1]?.step.action === 'pause') before.pop();
      job.steps = [...before, { minute, step: stoppage.step }];
    });

  const taps: Tap[] = [];
  const at = minutesInto(shift, Math.max(0, elapsed - 12));
  if (spared) {
    const payload = { category: 'other', note: 'Cracked mirror', equipmentId: spared.unit?.id } as const;
    taps.push({
      by: spared.operator,
      at,
      entity: 'delay',
      op: 'create',
      recordId: derivedId(shift.id, 'fault'),
      payload,
    });
  }
  const waiting = jobs.find(
    (job) => job.steps.length === 0 && job.priority > 1 && job.operator !== spared?.operator,
  );
  if (waiting) {
    const payload = { action: 'assign', priority: 1 } as const;
    taps.push({ by: supervisor, at, entity: 'task', op: 'update', recordId: waiting.taskId, payload });
  }
  return { plan: { ...plan, jobs }, taps };
}
