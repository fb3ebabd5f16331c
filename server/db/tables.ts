import type { Entity, RecordTypes } from '../../domain/records';

type SqlType =
  'uuid' | 'uuid[]' | 'text' | 'text[]' | 'boolean' | 'integer' | 'float8' | 'date' | 'timestamptz' | 'jsonb';

type Fields<E extends Entity> = Record<Exclude<keyof RecordTypes[E], 'id' | 'version'>, SqlType>;

/** Where each field of each record is stored. Its column is its name in snake case. */
const TABLES: { [E in Entity]: [table: string, fields: Fields<E>] } = {
  organization: ['organizations', { name: 'text', createdAt: 'timestamptz' }],
  mine: [
    'mines',
    {
      orgId: 'uuid',
      name: 'text',
      timeZone: 'text',
      shiftStarts: 'text[]',
      shiftHours: 'float8',
      utcOffsets: 'jsonb',
    },
  ],
  crew: ['crews', { orgId: 'uuid', name: 'text' }],
  user: [
    'users',
    {
      orgId: 'uuid',
      email: 'text',
      displayName: 'text',
      role: 'text',
      crewId: 'uuid',
      active: 'boolean',
      invited: 'boolean',
      joinedAt: 'timestamptz',
    },
  ],
  place: [
    'places',
    {
      mineId: 'uuid',
      name: 'text',
      level: 'text',
      type: 'text',
      archived: 'boolean',
      cycleStage: 'text',
      stageSince: 'timestamptz',
      lastWork: 'jsonb',
      advanceCountedBy: 'text',
    },
  ],
  equipment: [
    'equipment',
    {
      mineId: 'uuid',
      code: 'text',
      kind: 'text',
      capacityT: 'float8',
      archived: 'boolean',
      status: 'text',
      statusReason: 'text',
      statusSince: 'timestamptz',
      statusEventId: 'uuid',
      inFleetFrom: 'timestamptz',
      archivedSpans: 'jsonb',
    },
  ],
  equipmentEvent: [
    'equipment_events',
    {
      equipmentId: 'uuid',
      status: 'text',
      reason: 'text',
      at: 'timestamptz',
      turn: 'integer',
      recordedBy: 'uuid',
      reportedBy: 'uuid',
      lapsedAt: 'timestamptz',
      restartedBy: 'uuid',
    },
  ],
  shift: [
    'shifts',
    {
      mineId: 'uuid',
      date: 'date',
      startAt: 'timestamptz',
      endAt: 'timestamptz',
      state: 'text',
      crewId: 'uuid',
      publishedAt: 'timestamptz',
    },
  ],
  task: [
    'tasks',
    {
      shiftId: 'uuid',
      placeId: 'uuid',
      activity: 'text',
      targetQty: 'float8',
      unit: 'text',
      operatorId: 'uuid',
      equipmentId: 'uuid',
      priority: 'integer',
      countsAsAdvance: 'boolean',
      status: 'text',
      actualQty: 'float8',
      startedAt: 'timestamptz',
      finishedAt: 'timestamptz',
      activeMinutes: 'float8',
      runningSince: 'timestamptz',
      stoppedAt: 'timestamptz',
      pausedBy: 'text',
      credits: 'jsonb',
      holds: 'jsonb',
      haul: 'jsonb',
      correctedAt: 'timestamptz',
      formerOperatorIds: 'uuid[]',
      carriedFromId: 'uuid',
      carried: 'jsonb',
      createdAt: 'timestamptz',
      updatedAt: 'timestamptz',
      updatedBy: 'uuid',
    },
  ],
  taskEntry: [
    'task_entries',
    {
      taskId: 'uuid',
      action: 'text',
      at: 'timestamptz',
      taskVersion: 'integer',
      turn: 'integer',
      operatorId: 'uuid',
      equipmentId: 'uuid',
      equipmentKind: 'text',
      capacityT: 'float8',
      qty: 'float8',
      totalOnly: 'boolean',
      category: 'text',
      note: 'text',
      changes: 'jsonb',
      confirmed: 'boolean',
      recordedBy: 'uuid',
      late: 'boolean',
      keptAsNote: 'boolean',
    },
  ],
  delay: [
    'delays',
    {
      shiftId: 'uuid',
      taskId: 'uuid',
      entryId: 'uuid',
      equipmentId: 'uuid',
      placeId: 'uuid',
      category: 'text',
      note: 'text',
      startAt: 'timestamptz',
      endAt: 'timestamptz',
      reportedBy: 'uuid',
    },
  ],
  attendance: [
    'attendance',
    {
      userId: 'uuid',
      shiftId: 'uuid',
      clockIn: 'timestamptz',
      clockOut: 'timestamptz',
      autoClosed: 'boolean',
      clockIns: 'jsonb',
    },
  ],
  notice: [
    'notices',
    {
      userId: 'uuid',
      shiftId: 'uuid',
      kind: 'text',
      text: 'text',
      taskId: 'uuid',
      orderId: 'uuid',
      createdAt: 'timestamptz',
      deliveredAt: 'timestamptz',
      acknowledgedAt: 'timestamptz',
      owedTotal: 'jsonb',
    },
  ],
};

export interface Column {
  field: string;
  name: string;
  type: SqlType;
}

export function tableOf(entity: Entity): string {
  return TABLES[entity][0];
}

export function columnsOf(entity: Entity): Column[] {
  const fields: Record<string, SqlType> = { id: 'uuid', version: 'integer', ...TABLES[entity][1] };
  return Object.entries(fields).map(([field, type]) => ({
    field,
    name: field.replace(/[A-Z]/g, '_$&').toLowerCase(),
    type,
  }));
}
