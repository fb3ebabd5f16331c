import { randomUUID } from 'node:crypto';
import type { Site } from './site';

type Change = [entity: string, op: string, recordId: string, payload?: object];
type Row = [what: string, who: string[], make: (site: Site, sender) => Change | Promise<Change>];

const MANAGER = ['manager'];
const PLANNERS = ['manager', 'supervisor'];
const EVERYONE = ['manager', 'supervisor', 'a', 'b'];

const create = (entity: string, payload: object): Change => [entity, 'create', randomUUID(), payload];
const act = async (taskId, payload: object): Promise<Change> => ['task', 'update', await taskId, payload];

export const SET_UP = {
  place: () => ({ name: randomUUID(), level: 'L1', type: 'stope' }),
  equipment: () => ({ code: randomUUID(), kind: 'truck' }),
  crew: () => ({ name: randomUUID() }),
  user: () => ({ email: `${randomUUID()}@mine.example`, displayName: 'Kofi', role: 'operator' }),
};

/** Written only on A's work, so B must never read it. */
export const NOTE = 'For A and the board alone';

const STEPS = [
  { action: 'start' },
  { action: 'pause', category: 'ventilation', note: NOTE },
  { action: 'resume' },
  { action: 'progress', qty: 5, note: NOTE },
  { action: 'complete', qty: 9, note: NOTE },
];

/**
 * Every change that can be asked for, and who in the organization may make it. Tasks, reports, clock-ins and
 * notices are operator A's unless the row says otherwise. Each call makes fresh records to act on.
 */
export const CHANGES: Row[] = [
  ['edit the mine', MANAGER, ({ mineId }) => ['mine', 'update', mineId, { name: randomUUID() }]],
  ['delete the mine', MANAGER, ({ mineId }) => ['mine', 'delete', mineId]],
  ...Object.entries(SET_UP).flatMap(([entity, fields]): Row[] => [
    [`add ${entity} records`, MANAGER, () => create(entity, fields())],
    [`edit ${entity} records`, MANAGER, async ({ add }) => [entity, 'update', await add(entity), fields()]],
    [`delete ${entity} records`, MANAGER, async ({ add }) => [entity, 'delete', await add(entity)]],
  ]),
  ...[{ displayName: 'Ama' }, { role: 'manager' }, { active: false }].map((fields): Row => [
    `set someone else's ${Object.keys(fields)}`,
    MANAGER,
    async ({ add }) => ['user', 'update', await add('user'), fields],
  ]),
  [
    'rename themselves',
    EVERYONE,
    (_, { user }) => ['user', 'update', user.id, { displayName: randomUUID() }],
  ],
  [
    'give themselves the role of Manager',
    MANAGER,
    (_, { user }) => ['user', 'update', user.id, { role: 'manager' }],
  ],
  [
    'choose their own crew',
    MANAGER,
    async ({ add }, { user }) => ['user', 'update', user.id, { crewId: await add('crew') }],
  ],

  [
    'roster a crew',
    PLANNERS,
    async ({ shiftId, add }) => ['shift', 'update', shiftId, { crewId: await add('crew') }],
  ],
  ['publish a shift', PLANNERS, ({ drafts }) => ['shift', 'update', drafts.pop(), { action: 'publish' }]],
  ['plan a task', PLANNERS, ({ task }) => create('task', task)],
  ['delete a draft task', PLANNERS, async ({ draftTask }) => ['task', 'delete', await draftTask()]],
  ['reassign a task', PLANNERS, ({ addTask }) => act(addTask(), { action: 'assign', priority: 1 })],
  ['cancel a task', PLANNERS, ({ addTask }) => act(addTask(), { action: 'cancel', note: NOTE })],
  ['correct a task', PLANNERS, ({ doneTask }) => act(doneTask(), { action: 'correct', qty: 1, note: NOTE })],
  ...STEPS.flatMap((step): Row[] => [
    [`${step.action} a task as their own`, ['a'], ({ addTask }) => act(addTask(), step)],
    [
      `${step.action} a task in A's name`,
      [...PLANNERS, 'a'],
      ({ addTask, a }) => act(addTask(), { ...step, operatorId: a.user.id }),
    ],
  ]),
  ['start a task that is still a draft', [], ({ draftTask }) => act(draftTask(), STEPS[0])],
  ["start a task that is nobody's", [], ({ addTask }) => act(addTask({ operatorId: null }), STEPS[0])],
  [
    'say when a step happened',
    PLANNERS,
    ({ addTask, a, earlier }) => act(addTask(), { ...STEPS[0], operatorId: a.user.id, at: earlier }),
  ],

  ['roster a closed shift', MANAGER, ({ closedId }) => ['shift', 'update', closedId, { crewId: null }]],
  ['plan in a closed shift', MANAGER, ({ task, closedId }) => create('task', { ...task, shiftId: closedId })],
  [
    'correct a closed shift',
    MANAGER,
    ({ closedTask }) => act(closedTask(), { action: 'correct', qty: 1, note: NOTE }),
  ],
  [
    'enter work in a closed shift',
    MANAGER,
    ({ closedTask, a }) => act(closedTask(), { ...STEPS[3], operatorId: a.user.id }),
  ],

  ['report a delay', EVERYONE, () => create('delay', { category: 'other' })],
  ['say when a delay began', PLANNERS, ({ earlier }) => create('delay', { category: 'other', at: earlier })],
  [
    'end a report',
    [...PLANNERS, 'a'],
    async ({ a }) => [
      'delay',
      'update',
      await a.create('delay', { category: 'other', note: NOTE }),
      { action: 'end' },
    ],
  ],
  [
    "set a unit's status",
    PLANNERS,
    async ({ add }) => create('equipmentEvent', { equipmentId: await add('equipment'), status: 'down' }),
  ],
  ['clock in', EVERYONE, () => create('attendance', {})],
  [
    'clock out',
    ['a'],
    async ({ a }) => ['attendance', 'update', await a.create('attendance'), { action: 'clockOut' }],
  ],
  ...['delivered', 'acknowledged'].map((action): Row => [
    `mark a notice ${action}`,
    ['a'],
    async ({ notice }) => ['notice', 'update', await notice(), { action }],
  ]),
];
