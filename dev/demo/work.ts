import type { Step } from '../../domain/payloads';
import type { Equipment } from '../../domain/records';
import { HOLD_UPS, type Stage } from './cycles';
import type { Dice } from './dice';

/** An operator's step, so many minutes into the shift. */
export interface TimedStep {
  minute: number;
  step: Step;
}

const MEAL_AT = 390;
const MEAL_MINUTES = 30;
const MINUTES_BETWEEN_REPORTS = 30;

/** The running totals that the operator reports: each load, or else about every half hour. */
function runningTotals(stage: Stage, unit: Equipment | undefined, dice: Dice): number[] {
  const total = (stage.qty * dice.between(90, stage.unit === 'holes' ? 100 : 106)) / 100;
  const load = stage.unit === 'loads' ? 1 : stage.unit === 't' ? unit?.capacityT : null;
  const reports = Math.max(1, Math.round(load ? total / load : stage.minutes / MINUTES_BETWEEN_REPORTS));
  const decimals = stage.unit === 'm' ? 1 : 0;
  return Array.from({ length: reports }, (_, i) =>
    Number(((i + 1) * (load ?? total / reports)).toFixed(decimals)),
  );
}

/** How a task goes between `from` and `knockOff`, when whatever is unfinished is left for the next shift. */
export function workSteps(
  stage: Stage,
  unit: Equipment | undefined,
  { from, knockOff }: { from: number; knockOff: number },
  dice: Dice,
): TimedStep[] {
  const totals = runningTotals(stage, unit, dice);
  const pace = (stage.minutes * dice.between(85, 120)) / 100 / totals.length;
  let minute = from;
  const steps: TimedStep[] = [{ minute, step: { action: 'start' } }];
  const after = (minutes: number, step: Step): number => steps.push({ minute: (minute += minutes), step });

  for (const qty of totals.slice(0, -1)) {
    const mealIsDue = minute < MEAL_AT && minute + pace >= MEAL_AT;
    after(pace, { action: 'progress', qty });
    const holdUp = HOLD_UPS.find(({ percent }) => dice.between(1, 6000) <= percent * pace);
    if (mealIsDue) {
      after(1, { action: 'pause', category: 'meal_break' });
      after(MEAL_MINUTES, { action: 'resume' });
    } else if (holdUp && unit) {
      const { category, notes, minutes } = holdUp;
      after(1, { action: 'pause', category, note: dice.pick(notes), unitDown: category === 'breakdown' });
      after(dice.between(...minutes), { action: 'resume' });
    }
  }
  after(pace, { action: 'complete', qty: totals[totals.length - 1] ?? 0 });

  const taken = steps.filter((timed) => timed.minute < knockOff);
  const next = steps[taken.length]?.step;
  if (!next || next.action === 'resume') return taken;
  return [...taken, { minute: knockOff, step: { action: 'pause', category: 'shift_change' } }];
}
