import { taskTitle } from '../taskWords';
import { formatDate, mineTime, shiftName } from '../mineTime';
import type { Assignment, Entity } from '../records';
import type { Records } from '../RecordStore';
import type { Measure } from '../vocabulary';
import type { PushItem } from '../wire';
import { formatNumber, formatQuantity, label, type Term } from '../words';

type Change = Pick<PushItem, 'entity' | 'op' | 'recordId' | 'payload'>;
// A refused item may hold anything, and is shown all the same, so payloads are read without their schemas.
type Fields = Record<string, unknown>;

const NOUNS: Record<string, string> = {
  mine: 'the mine',
  place: 'working place',
  equipment: 'unit',
  crew: 'crew',
  user: 'person',
  shift: 'shift',
  task: 'task',
};
const VERBS = { create: 'Add', update: 'Edit', delete: 'Delete' };
const DEEDS: Record<string, string> = {
  'user.create': 'Invite',
  'shift.publish': 'Publish',
  'task.start': 'Start',
  'task.pause': 'Pause',
  'task.resume': 'Resume',
  'task.progress': 'Progress',
  'task.complete': 'Complete',
  'task.assign': 'Change task',
  'task.cancel': 'Cancel task',
  'task.correct': 'Correct quantity',
  'delay.create': 'Delay or fault report',
  'delay.end': 'End delay',
  'equipmentEvent.create': 'Set unit status',
  'attendance.create': 'Clock in',
  'attendance.clockOut': 'Clock out',
  'notice.delivered': 'Delivery receipt',
  'notice.acknowledged': 'Got it',
};

function term(value: unknown): string {
  return label(String(value) as Term);
}

function knownTask(
  records: Records,
  id: string,
): Pick<Assignment, 'placeId' | 'activity' | 'unit'> | undefined {
  return (
    records.get('task', id) ?? records.where('notice', 'taskId', id).flatMap((n) => n.owedTotal ?? [])[0]
  );
}

function nameOf(records: Records, entity: string, id: string): string | undefined {
  switch (entity) {
    case 'mine':
    case 'place':
    case 'crew':
      return records.get(entity, id)?.name;
    case 'equipment':
      return records.get(entity, id)?.code;
    case 'user':
      return records.get(entity, id)?.displayName;
    case 'notice':
      return records.get(entity, id)?.text;
    case 'task': {
      const task = knownTask(records, id);
      return task && taskTitle(records, task);
    }
    case 'delay': {
      const delay = records.get(entity, id);
      return delay && label(delay.category);
    }
    case 'shift': {
      const [mine] = records.all('mine');
      const shift = records.get(entity, id);
      return mine && shift && `${shiftName(mine, shift)}, ${formatDate(shift.date)}`;
    }
    default:
      return undefined;
  }
}

function detailsOf(records: Records, fields: Fields, measure: Measure | undefined): string[] {
  const [mine] = records.all('mine');
  const yesNo = (value: unknown): string => (value ? 'yes' : 'no');
  const named = (entity: Entity) => (id: unknown) =>
    nameOf(records, entity, String(id)) ?? 'no longer listed';
  const time = (at: unknown): string =>
    mine && Date.parse(String(at)) ? mineTime(mine, String(at)) : String(at);
  const quantity = (qty: unknown): string => {
    if (typeof qty !== 'number') return String(qty);
    return measure ? formatQuantity(qty, measure) : formatNumber(qty);
  };
  const lines: [field: string, caption: string, say: (value: unknown) => string][] = [
    ['name', 'Name', String],
    ['displayName', 'Name', String],
    ['code', 'Code', String],
    ['email', 'Email', String],
    ['level', 'Level', String],
    ['type', 'Type', term],
    ['kind', 'Kind', term],
    ['role', 'Role', term],
    ['capacityT', 'Capacity', (tonnes) => `${String(tonnes)} t`],
    ['timeZone', 'Time zone', String],
    ['shiftStarts', 'Shifts start', (starts) => [starts].flat().join(', ')],
    ['shiftHours', 'Shift length', (hours) => `${String(hours)} h`],
    ['qty', fields.action === 'progress' ? 'Total' : 'Quantity', quantity],
    ['category', 'Reason', term],
    ['shiftId', 'Shift', named('shift')],
    ['placeId', 'Place', named('place')],
    ['activity', 'Activity', term],
    ['targetQty', 'Target', quantity],
    ['unit', 'Measured in', term],
    ['operatorId', 'Operator', named('user')],
    ['equipmentId', 'Unit', named('equipment')],
    ['crewId', 'Crew', named('crew')],
    ['priority', 'Priority', String],
    ['countsAsAdvance', 'Counts as advance', yesNo],
    ['status', 'Status', term],
    ['unitDown', 'Can still run', (down) => yesNo(!down)],
    ['archived', 'Archived', yesNo],
    ['active', 'Active', yesNo],
    ['at', 'Time', time],
    ['reason', 'Reason', String],
    ['note', 'Note', String],
  ];
  return lines.flatMap(([field, caption, say]) => {
    const value = fields[field];
    return value === undefined ? [] : `${caption}: ${value === null || value === '' ? 'none' : say(value)}`;
  });
}

/**
 * An Outbox item of any role in plain words. The first line says what was done to what; each line after it
 * gives something that was typed or chosen.
 */
export function changeWords(records: Records, { entity, op, recordId, payload }: Change): string {
  const sent: Fields = typeof payload === 'object' ? { ...payload } : {};
  // In an edit an empty field clears a value. Anywhere else it was just left blank.
  const edits = op === 'update' && (sent.action === undefined || sent.action === 'assign');
  const fields = Object.fromEntries(
    Object.entries(sent).filter(([, value]) => edits || (value !== null && value !== '')),
  );
  const measure =
    typeof fields.unit === 'string' ? (fields.unit as Measure) : knownTask(records, recordId)?.unit;
  const deed =
    DEEDS[`${entity}.${String(fields.action ?? op)}`] ?? `${VERBS[op]} ${NOUNS[entity] ?? 'a record'}`;
  const subject = op === 'create' ? undefined : nameOf(records, entity, recordId);
  const heading = [fields.totalOnly ? 'Report my total' : deed, subject].filter(Boolean).join(' · ');
  return [heading, ...detailsOf(records, fields, measure)].join('\n');
}
