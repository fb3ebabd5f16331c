import fc from 'fast-check';
import { ENTITIES } from '../../domain/records';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import * as words from '../../domain/vocabulary';
import { anyNumber, anyText, junk, mostly, oddTime, spoiled } from './junk';

/** Stands for one of the mine's real ids, counting back from the newest; or, with no entity, for a new id. */
export class Ref {
  constructor(
    readonly entity: string | null,
    readonly back = 0,
  ) {}
}

/** Stands for a time this long before the server's now. */
export class Ago {
  constructor(readonly ms: number) {}
}

const { constant } = fc;
const oneOf = (values: readonly unknown[]) => fc.constantFrom(...values);
const maybe = (value) => fc.oneof(constant(undefined), value);
const seldom = (value) => mostly(constant(undefined), value, 3);
const some = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([key, value]) => [key, seldom(value)]));

const newId = constant(new Ref(null));
const back = fc.noBias(fc.oneof(fc.nat(2), fc.nat(60)));
const anyId = fc.tuple(oneOf([...ENTITIES, null]), back).map(([entity, n]) => new Ref(entity, n));
const id = (entity: string) =>
  mostly(
    back.map((n) => new Ref(entity, n)),
    anyId,
    30,
  );
const link = (entity: string) => mostly(id(entity), constant(null), 5);

const ago = oneOf([1, MINUTE, HOUR, 3 * HOUR, 13 * HOUR, 2 * DAY, 40 * DAY, -HOUR]).map((ms) => new Ago(ms));
const time = mostly(ago, oddTime, 4);
const name = mostly(
  fc.noBias(fc.nat(200)).map((n) => `Name ${n}`),
  anyText,
  2,
);
const qty = mostly(fc.nat(300), anyNumber, 3);
const flag = seldom(fc.boolean());
const note = maybe(anyText);
const category = oneOf(words.DELAY_CATEGORIES);

const SET_UP = {
  place: { name, level: name, type: oneOf(words.PLACE_TYPES), archived: flag },
  equipment: { code: name, kind: oneOf(words.EQUIPMENT_KINDS), capacityT: maybe(qty), archived: flag },
  crew: { name },
  user: {
    email: mostly(
      fc.noBias(fc.nat(40)).map((n) => `Op${n}@Mine.example`),
      anyText,
    ),
    displayName: maybe(name),
    role: mostly(constant('operator'), oneOf(words.ROLES), 2),
    crewId: maybe(link('crew')),
    active: flag,
  },
};

const pattern = {
  name,
  timeZone: oneOf(['Pacific/Kiritimati', 'Australia/Lord_Howe', 'asia/kathmandu', 'Etc/GMT+12', '+05:00']),
  shiftStarts: oneOf([
    ['00:00'],
    ['23:59', '11:59'],
    ['06:00', '14:00', '22:00'],
    ['06:00', '06:00'],
    ['24:00'],
  ]),
  shiftHours: oneOf([1, 1.0001, 7.999, 8, 12, 24]),
};

const assignment = {
  placeId: id('place'),
  activity: oneOf(['muck', ...words.ACTIVITIES]),
  targetQty: qty,
  unit: oneOf(words.MEASURES),
  priority: fc.integer({ min: 1, max: 5 }),
  operatorId: link('user'),
  equipmentId: link('equipment'),
  countsAsAdvance: flag,
};

function steps(radio = {}) {
  const step = (action: string, fields = {}) => [
    'task',
    'update',
    { action: constant(action), equipmentId: seldom(link('equipment')), ...radio, ...fields },
  ];
  return [
    step('start'),
    step('resume'),
    step('pause', { category, note, unitDown: flag }),
    step('progress', { qty, note, totalOnly: flag }),
    step('complete', { qty, note }),
  ];
}

function reports(when = {}) {
  const about = { placeId: link('place'), equipmentId: link('equipment'), unitDown: maybe(fc.boolean()) };
  return [
    ['delay', 'create', { category, note, ...about, ...when }],
    ['delay', 'update', { action: constant('end'), ...when }],
    ['attendance', 'create', {}],
    ['attendance', 'update', { action: constant('clockOut') }],
  ];
}

const at = seldom(time);
const confirmed = maybe(constant(true));
const OPERATORS = [
  ...steps(),
  ...reports(),
  ['notice', 'update', { action: oneOf(['delivered', 'acknowledged']) }],
];
const SUPERVISORS = [
  ...steps({ operatorId: id('user'), at }),
  ...reports({ at }),
  ['shift', 'update', { action: maybe(constant('publish')), crewId: maybe(link('crew')), confirmed }],
  ['task', 'create', { ...assignment, shiftId: id('shift'), confirmed }],
  ['task', 'create', { ...assignment, shiftId: id('shift'), carriedFromId: id('task'), confirmed }],
  ['task', 'update', { action: constant('assign'), ...some(assignment), confirmed }],
  [
    'task',
    'update',
    { action: constant('assign'), operatorId: link('user'), equipmentId: maybe(link('equipment')) },
  ],
  ['task', 'update', { action: constant('cancel'), note }],
  ['task', 'update', { action: constant('correct'), qty, note: anyText }],
  ['task', 'delete', {}],
  [
    'equipmentEvent',
    'create',
    { equipmentId: id('equipment'), status: oneOf(words.EQUIPMENT_STATUSES), reason: note, at },
  ],
];
const MANAGERS = [
  ...SUPERVISORS,
  ['mine', 'update', some(pattern)],
  ['mine', 'delete', {}],
  ...Object.entries(SET_UP).flatMap(([entity, fields]) => [
    [entity, 'create', fields],
    [entity, 'update', some(fields)],
    [entity, 'delete', {}],
  ]),
];

export const KINDS = new Set([...OPERATORS, ...MANAGERS].map(([entity, op]) => `${entity} ${op}`));

function itemOf([entity, op, payload]) {
  return spoiled(
    {
      id: mostly(newId, anyId, 40),
      entity: mostly(constant(entity), oneOf(ENTITIES), 40),
      op: constant(op),
      recordId: op === 'create' ? mostly(newId, fc.oneof(id(entity), anyId)) : id(entity),
      payload: spoiled(payload, 6),
      baseVersion: mostly(fc.nat(6), anyNumber),
      createdAt: mostly(constant(new Ago(0)), time, 3),
    },
    12,
  );
}

function among(kinds) {
  return fc.oneof(...kinds.map(itemOf));
}

const anyItem = among([...OPERATORS, ...MANAGERS]);
const outbox = (kinds) =>
  fc.array(mostly(among(kinds), fc.oneof(anyItem, junk), 12), { minLength: 1, maxLength: 40, size: 'max' });

/** One person's push after a wait. Most items are nearly right, so that they get as far as the rules and SQL. */
export const anyPush = fc.oneof(
  ...[
    ['manager', MANAGERS],
    ['manager', MANAGERS],
    ['supervisor', SUPERVISORS],
    ['a', OPERATORS],
    ['b', OPERATORS],
  ].map(([who, kinds]) =>
    fc.record({
      who: constant(who),
      wait: mostly(oneOf([0, MINUTE, HOUR]), oneOf([10 * HOUR, 2 * DAY]), 5),
      items: outbox(kinds),
    }),
  ),
);
