import type { Shift, Task } from '../records';
import type { Records } from '../RecordStore';
import { DAY, earlier, minutesBetween, plus, type Instant } from '../time';
import { isFinished, type Activity } from '../vocabulary';
import { stageHistory, type StageSpell } from './stageHistory';
import { sumOf } from './sums';

export interface StageTime {
  activity: Activity;
  /** The length of the `count` stages that were completed. */
  minutes: number;
  count: number;
  /** The length of the `waits` that ended with this stage starting. */
  waitMinutes: number;
  waits: number;
}

/** A shift that ended longer ago than this is not "the shift before". */
export const LOOK_BACK = DAY;

function shiftBefore(records: Records, shift: Shift): Shift | undefined {
  const limit = plus(shift.startAt, -LOOK_BACK);
  let before: Shift | undefined;
  for (const other of records.all('shift')) {
    if (other.startAt >= shift.startAt || other.endAt <= limit) continue;
    if (!before || other.startAt > before.startAt) before = other;
  }
  return before;
}

function isCompleted({ tasks }: StageSpell): boolean {
  return tasks.every((task) => isFinished(task.status)) && tasks.some((task) => task.status === 'done');
}

function timesAtPlace(history: StageSpell[], shiftId: string, before: Shift | undefined): StageTime[] {
  const leftUnfinished = new Map<string | null, StageSpell>();
  for (const spell of history) {
    for (const task of spell.tasks) if (!isFinished(task.status)) leftUnfinished.set(task.id, spell);
  }
  const beganOutOfSight = ({ carried, carriedFromId }: Task): boolean =>
    carried !== null && carried.countedQty > 0 && !carried.done && !leftUnfinished.has(carriedFromId);

  return history
    .filter((spell) => spell.shiftId === shiftId)
    .map((spell) => {
      const carriedOn = new Set(spell.tasks.flatMap((task) => leftUnfinished.get(task.carriedFromId) ?? []));
      const whole = ![...carriedOn, spell].some((part) => part.tasks.some(beganOutOfSight));
      // Unfinished work stays open until its shift closes, two hours after it ends.
      const leftAt = (part: StageSpell): Instant => earlier(spell.from, part.to ?? before?.endAt);
      const minutes =
        spell.minutes + sumOf([...carriedOn], (part) => minutesBetween(part.from, leftAt(part)));
      // A Complete with no Start before it says nothing of how long the stage took.
      const timed = whole && minutes > 0 && isCompleted(spell);
      const wait = whole && carriedOn.size === 0 ? spell.waitMinutes : null;
      return {
        activity: spell.activity,
        minutes: timed ? minutes : 0,
        count: timed ? 1 : 0,
        waitMinutes: wait ?? 0,
        waits: wait === null ? 0 : 1,
      };
    });
}

/** One line for each stage worked in a shift. The shift before supplies first waits and carried work. */
export function stageTimes(records: Records, shift: Shift, tasks: Task[], now: Instant): StageTime[] {
  const byPlace = new Map<string, Task[]>(tasks.map((task) => [task.placeId, []]));
  const before = shiftBefore(records, shift);
  for (const task of tasks.concat(before ? records.where('task', 'shiftId', before.id) : [])) {
    byPlace.get(task.placeId)?.push(task);
  }
  return Array.from(byPlace.values()).flatMap((here) =>
    timesAtPlace(stageHistory(here, now), shift.id, before),
  );
}
