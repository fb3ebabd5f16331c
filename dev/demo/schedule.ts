import { canCarryOver } from '../../domain/carryOver';
import type { Equipment, Shift, User, WorkingPlace } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { minutesBetween } from '../../domain/time';
import { nextStage, remainderOf, type Stage } from './cycles';
import type { Dice } from './dice';
import { workSteps, type TimedStep } from './work';

/** A task to plan, and how it will go. */
export interface Job {
  place: WorkingPlace;
  stage: Stage;
  operator: User;
  unit: Equipment | undefined;
  carriedFromId: string | undefined;
  priority: number;
  steps: TimedStep[];
}

export interface Resources {
  places: WorkingPlace[];
  units: Equipment[];
  operators: User[];
}

const TRAVEL_OUT_MINUTES = 30;

/** Gives whoever is free first the stage that can start soonest, so that nobody and nothing is in two places. */
export function scheduleJobs(
  records: Records,
  shift: Shift,
  { places, units, operators }: Resources,
  most: number,
  dice: Dice,
): Job[] {
  const knockOff = minutesBetween(shift.startAt, shift.endAt) - TRAVEL_OUT_MINUTES;
  const busyUntil = new Map<object | undefined, number>(
    operators.map((operator, i) => [operator, (i % 10) * 3 - 8]),
  );
  const freeAt = (thing: object | undefined): number => busyUntil.get(thing) ?? -Infinity;
  const firstFree = <T extends object>(things: T[]): T | undefined =>
    things.reduce<T | undefined>(
      (first, thing) => (first && freeAt(first) <= freeAt(thing) ? first : thing),
      undefined,
    );

  const queue = places.map((place) => {
    const last = records
      .where('task', 'placeId', place.id)
      .find((task) => task.createdAt === place.lastWork?.plannedAt);
    const rest = last && canCarryOver(records, last) ? remainderOf(last, place) : undefined;
    return {
      place,
      stage: rest ?? nextStage(place, place.lastWork?.activity, dice),
      carriedFromId: rest && last?.id,
    };
  });

  const jobs: Job[] = [];
  for (let operator = firstFree(operators); operator && jobs.length < most; operator = firstFree(operators)) {
    const unitOfKind = new Map<Stage['kind'], Equipment>();
    for (const unit of units)
      unitOfKind.set(unit.kind, firstFree([unitOfKind.get(unit.kind) ?? unit, unit]) ?? unit);
    const starts = queue.map(({ place, stage }) =>
      Math.max(freeAt(operator), freeAt(place), freeAt(unitOfKind.get(stage.kind))),
    );
    const from = Math.min(...starts);
    const [next] = queue.splice(starts.indexOf(from), 1);
    if (!next || from > knockOff - TRAVEL_OUT_MINUTES) break;

    const { place, stage } = next;
    const unit = unitOfKind.get(stage.kind);
    const steps = workSteps(stage, unit, { from, knockOff }, dice);
    const until = (steps[steps.length - 1]?.minute ?? from) + dice.between(10, 25);
    for (const thing of [place, operator, unit]) if (thing) busyUntil.set(thing, until);
    jobs.push({
      ...next,
      operator,
      unit,
      steps,
      priority: 1 + Math.floor((5 * Math.max(0, from)) / knockOff),
    });
    queue.push({ place, stage: nextStage(place, stage.activity, dice), carriedFromId: undefined });
  }
  return jobs;
}
