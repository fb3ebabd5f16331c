import type { Entity, RecordTypes } from './records';

export type KeyOf<R> = (record: R) => string | readonly string[] | null;

/** Names, codes and emails are unique ignoring case and outer spaces. */
export function nameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** The ways records can be looked up. A store builds each index when it is first asked for. */
export const LOOKUPS = {
  organization: {},
  mine: {},
  crew: { name: (crew) => nameKey(crew.name) },
  user: {
    email: (user) => user.email,
    crewId: (user) => user.crewId,
    role: (user) => user.role,
  },
  place: { name: (place) => nameKey(place.name) },
  equipment: {
    code: (unit) => nameKey(unit.code),
    statusSetTo: (unit) => (unit.statusEventId ? unit.status : null),
  },
  equipmentEvent: {
    equipmentId: (event) => event.equipmentId,
    equipmentIdAt: (event) => event.equipmentId + event.at,
  },
  shift: { state: (shift) => shift.state },
  task: {
    shiftId: (task) => task.shiftId,
    placeId: (task) => task.placeId,
    operatorId: (task) => task.operatorId,
    formerOperatorId: (task) => task.formerOperatorIds,
    heldBy: (task) => (task.formerOperatorIds.length > 0 ? 'several' : null),
    equipmentId: (task) => task.equipmentId,
    carriedFromId: (task) => task.carriedFromId,
    workedBy: (task) => task.credits.map((credit) => credit.operatorId),
    workedWith: (task) =>
      [...task.holds, ...task.credits.flatMap((credit) => credit.starts)].flatMap(
        (use) => use.equipmentId ?? [],
      ),
  },
  taskEntry: {
    taskId: (entry) => entry.taskId,
    editedTaskId: (entry) => (entry.action === 'assign' ? entry.taskId : null),
    equipmentId: (entry) => entry.equipmentId,
    startedByAt: ({ action, operatorId, at }) =>
      action === 'start' || action === 'resume' ? operatorId + at : null,
    keptAs: (entry) => (entry.keptAsNote ? 'note' : null),
  },
  delay: {
    shiftId: (delay) => delay.shiftId,
    taskId: (delay) => delay.taskId,
    placeId: (delay) => delay.placeId,
    equipmentId: (delay) => delay.equipmentId,
    reportedBy: (delay) => delay.reportedBy,
    openReportIn: (delay) => (delay.taskId || delay.endAt ? null : delay.shiftId),
  },
  attendance: {
    shiftId: (attendance) => attendance.shiftId,
    userId: (attendance) => attendance.userId,
    clockInId: (attendance) => attendance.clockIns.map(({ id }) => id),
    openIn: (attendance) => (attendance.clockOut ? null : attendance.shiftId),
  },
  notice: {
    shiftId: (notice) => notice.shiftId,
    taskId: (notice) => notice.taskId,
    userId: (notice) => notice.userId,
  },
} satisfies { [E in Entity]: Record<string, KeyOf<RecordTypes[E]>> };

export type Lookup<E extends Entity> = keyof (typeof LOOKUPS)[E] & string;
