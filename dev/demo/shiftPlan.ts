import { derivedId } from '../../domain/ids';
import type { Equipment, Shift, User } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { compareInstants, HOUR, MINUTE, plus, type Instant } from '../../domain/time';
import { compareNames } from '../../domain/words';
import { inTurn, seededDice, type Dice } from './dice';
import type { DemoOptions } from './options';
import { scheduleJobs, type Job } from './schedule';
import type { Tap } from './site';

export interface ShiftPlan {
  shift: Shift;
  supervisor: User;
  operators: User[];
  jobs: (Job & { taskId: string })[];
  /** Units that spend the first hours of the shift in the workshop. */
  serviced: Equipment[];
  dice: Dice;
}

export function minutesInto(shift: Shift, minutes: number): Instant {
  return plus(shift.startAt, Math.round(minutes * MINUTE));
}

/** A draft's tasks have ids of their own, so that the full plan can replace them. */
export function demoTaskId(shift: Shift, edition: 'draft' | 'final', position: number): string {
  return derivedId(shift.id, edition, String(position));
}

function crewOn(records: Records, shift: Shift): Pick<ShiftPlan, 'supervisor' | 'operators'> {
  const people = records
    .all('user')
    .filter((user) => user.active && !user.invited)
    .sort((a, b) => compareNames(a.displayName, b.displayName));
  const supervisors = people.filter((user) => user.role === 'supervisor');
  const leaders = supervisors.length > 0 ? supervisors : people.filter((user) => user.role === 'manager');
  const supervisor = inTurn(leaders, Math.floor(Date.parse(shift.startAt) / (12 * HOUR)));
  const operators = people.filter((user) => user.role === 'operator' && user.crewId === supervisor.crewId);
  return { supervisor, operators };
}

/** Gives the coming shifts that have no crew the one whose turn it is. */
export function rosterTaps(records: Records, at: Instant): Tap[] {
  return records
    .all('shift')
    .filter(({ startAt, crewId }) => startAt > at && !crewId)
    .map((shift) => {
      const { supervisor: by } = crewOn(records, shift);
      return { by, at, entity: 'shift', op: 'update', recordId: shift.id, payload: { crewId: by.crewId } };
    });
}

/** Plans from the records as they stand, so that a mine which a developer has changed still gets a sound plan. */
export function planShift(
  records: Records,
  shift: Shift,
  edition: 'draft' | 'final',
  { seed, tasksPerShift }: DemoOptions,
): ShiftPlan {
  const dice = seededDice(seed, shift.startAt);
  const { supervisor, operators } = crewOn(records, shift);

  const fleet = records
    .all('equipment')
    .filter((unit) => !unit.archived)
    .sort((a, b) => compareNames(a.code, b.code));
  const serviced = fleet.filter((unit, i) => fleet[i - 1]?.kind === unit.kind && dice.chance(18));
  const stillWanted = (placeId: string): boolean =>
    edition === 'draft' &&
    records
      .where('task', 'placeId', placeId)
      .some((task) => !task.finishedAt && records.get('shift', task.shiftId)?.endAt === shift.startAt);
  const places = records
    .all('place')
    .filter((place) => !place.archived && !stillWanted(place.id))
    .sort(
      (a, b) =>
        compareInstants(a.lastWork?.doneAt ?? '', b.lastWork?.doneAt ?? '') || compareNames(a.name, b.name),
    );

  const units = fleet.filter((unit) => !serviced.includes(unit));
  const most = edition === 'draft' ? Math.ceil(tasksPerShift / 3) : tasksPerShift;
  const jobs = scheduleJobs(records, shift, { places, units, operators }, most, dice).map((job, i) => ({
    ...job,
    taskId: demoTaskId(shift, edition, i),
  }));
  return { shift, supervisor, operators, jobs, serviced, dice };
}

/** What the supervisor enters in Plan. */
export function planTaps({ shift, supervisor, jobs }: ShiftPlan, at: Instant): Tap[] {
  const tasks = jobs.map(({ taskId, place, stage, operator, unit, priority, carriedFromId }): Tap => ({
    by: supervisor,
    at,
    entity: 'task',
    op: 'create',
    recordId: taskId,
    payload: {
      shiftId: shift.id,
      placeId: place.id,
      activity: stage.activity,
      targetQty: stage.qty,
      unit: stage.unit,
      priority,
      operatorId: operator.id,
      equipmentId: unit?.id,
      carriedFromId,
    },
  }));
  const payload = { crewId: supervisor.crewId };
  return [{ by: supervisor, at, entity: 'shift', op: 'update', recordId: shift.id, payload }, ...tasks];
}
