import { describeUnit, dotted } from '../descriptions';
import { mineTime } from '../mineTime';
import type { Equipment, Task, User } from '../records';
import type { Records } from '../RecordStore';
import { personName, placeName, taskTitle } from '../taskWords';
import { minutesBetween, type Instant } from '../time';
import { isFinished, isOutOfService, type Activity, type EquipmentKind } from '../vocabulary';
import { compareNames, counted, formatDuration, label } from '../words';

/** The work that needs a person or a unit. */
export interface Work {
  shiftId: string;
  activity: Activity | null;
  /** The tasks being assigned. They do not make their present holder look busy. */
  taskIds?: readonly string[];
}

/** From best to worst: nothing to do, tasks waiting, at work, not clocked in, down or in maintenance. */
const STANDINGS = ['free', 'booked', 'busy', 'away', 'out_of_service'] as const;
export type Standing = (typeof STANDINGS)[number];

export interface Candidate {
  id: string;
  /** A person's name or a unit's code. */
  name: string;
  standing: Standing;
  reason: string;
}

type Ranked = { candidate: Candidate; rank: number[] };

const KINDS_FOR: Partial<Record<Activity, readonly EquipmentKind[]>> = {
  drill: ['drill_jumbo'],
  charge: ['charger'],
  blast: ['charger', 'utility'],
  ventilate: ['utility'],
  muck: ['loader', 'truck'],
  scale: ['scaler', 'drill_jumbo'],
  support: ['bolter', 'drill_jumbo'],
  survey: ['utility'],
};

function bestFirst(ranked: Ranked[]): Candidate[] {
  const byRank = (a: Ranked, b: Ranked): number =>
    a.rank.reduce((order, value, i) => order || value - (b.rank[i] ?? 0), 0);
  return ranked
    .sort((a, b) => byRank(a, b) || compareNames(a.candidate.name, b.candidate.name))
    .map(({ candidate }) => candidate);
}

/** What else a person or unit has to do. Work under way matters only to a shift that has begun. */
function otherWork(held: Task[], work: Work, begun: boolean): { running?: Task; waiting: Task[] } {
  const others = held.filter((task) => !isFinished(task.status) && !work.taskIds?.includes(task.id));
  const running = others.find(
    (task) => task.status === 'in_progress' && (begun || task.shiftId === work.shiftId),
  );
  return { running, waiting: others.filter((task) => task !== running && task.shiftId === work.shiftId) };
}

function waitingWords(records: Records, waiting: Task[]): string {
  const [only] = waiting;
  if (!only || waiting.length > 1) return `${counted(waiting.length, 'task')} waiting`;
  return `${only.status === 'paused' ? 'Paused' : 'Next'}: ${taskTitle(records, only)}`;
}

function rankOperator(records: Records, person: User, work: Work, now: Instant): Ranked {
  const shift = records.get('shift', work.shiftId);
  const [mine] = records.all('mine');
  const begun = shift !== undefined && shift.startAt <= now;
  const { running, waiting } = otherWork(records.where('task', 'operatorId', person.id), work, begun);
  const attendances = records.where('attendance', 'userId', person.id);
  const clockedIn = attendances.some(
    ({ clockOut, shiftId }) => !clockOut && (begun || shiftId === shift?.id),
  );
  const left = attendances
    .flatMap(({ shiftId, clockOut }) => (shiftId === shift?.id && clockOut) || [])
    .sort()
    .pop();
  const rostered = Boolean(shift?.crewId) && person.crewId === shift?.crewId;
  const crew = records.get('crew', person.crewId)?.name;

  const away = begun && !clockedIn;
  const standing = running ? 'busy' : away ? 'away' : waiting.length > 0 ? 'booked' : 'free';
  const absence = left && mine ? `Clocked out at ${mineTime(mine, left)}` : 'Not clocked in';
  const reason = running
    ? dotted(
        `Working: ${taskTitle(records, running)}`,
        waiting.length > 0 && `${waiting.length} more waiting`,
      )
    : dotted(
        clockedIn ? 'Clocked in' : away && absence,
        !clockedIn && crew && (rostered ? `${crew}, rostered` : crew),
        waiting.length > 0 ? waitingWords(records, waiting) : !away && 'No other tasks',
        person.invited && 'Has not signed in yet',
      );
  // Before a shift begins nobody has clocked in, so the roster is the best guide to who will be there.
  const unexpected = Number(!clockedIn && !running && !rostered);
  return {
    candidate: { id: person.id, name: person.displayName, standing, reason },
    rank: [unexpected, STANDINGS.indexOf(standing), waiting.length],
  };
}

/** Every active operator, the best choice first: clocked in and free, then by how much they have to do. */
export function rankOperators(records: Records, work: Work, now: Instant): Candidate[] {
  const people = records.where('user', 'role', 'operator').filter((person) => person.active);
  return bestFirst(people.map((person) => rankOperator(records, person, work, now)));
}

function unitStanding(
  records: Records,
  unit: Equipment,
  work: Work,
  now: Instant,
): { standing: Standing; holder: string | null; load: number } {
  const shift = records.get('shift', work.shiftId);
  const begun = shift !== undefined && shift.startAt <= now;
  const { running, waiting } = otherWork(records.where('task', 'equipmentId', unit.id), work, begun);
  const load = waiting.length;
  const said = [
    `${label(unit.status)} for ${formatDuration(minutesBetween(unit.statusSince, now))}`,
    ...(unit.statusReason ? [unit.statusReason] : []),
  ].join(': ');

  if (isOutOfService(unit.status)) {
    return { standing: 'out_of_service', holder: said, load };
  }
  const started = running ?? waiting.find((task) => task.status === 'paused');
  if (started) {
    const who = started.operatorId ? `With ${personName(records, started.operatorId)}` : 'Held';
    const holder = `${who} at ${placeName(records, started.placeId)}${running ? '' : ', paused'}`;
    return { standing: 'busy', holder, load };
  }
  if (begun && unit.status === 'in_use' && unit.statusEventId) {
    return { standing: 'busy', holder: said, load };
  }
  return load > 0
    ? { standing: 'booked', holder: waitingWords(records, waiting), load }
    : { standing: 'free', holder: label('available'), load };
}

/**
 * Every unit in the fleet, the best choice first: the kind that the tasks already use, then other kinds
 * that suit the activity, each from free to busy. Units that are out of service come last.
 */
export function rankUnits(records: Records, work: Work, now: Instant): Candidate[] {
  const suitable = work.activity ? KINDS_FOR[work.activity] : undefined;
  const kindsInUse = new Set(
    work.taskIds?.map((id) => records.get('equipment', records.get('task', id)?.equipmentId)?.kind),
  );
  const units = records.all('equipment').filter((unit) => !unit.archived);
  return bestFirst(
    units.map((unit) => {
      const { standing, holder, load } = unitStanding(records, unit, work, now);
      const misfit = kindsInUse.has(unit.kind) ? 0 : (suitable?.includes(unit.kind) ?? true) ? 1 : 2;
      return {
        candidate: {
          id: unit.id,
          name: unit.code,
          standing,
          reason: dotted(describeUnit(unit), holder, misfit === 2 && 'Not the usual kind for this work'),
        },
        rank: [Number(standing === 'out_of_service'), misfit, STANDINGS.indexOf(standing), load],
      };
    }),
  );
}
