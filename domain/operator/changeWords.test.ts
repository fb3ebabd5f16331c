import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { changeWords } from './changeWords';

const mine = new TestMine();
const ama = mine.person('Ama');
const place = mine.place('L4 Heading 12');
const unit = mine.unit('LH-07');
const crew = mine.create(mine.manager, 'crew', { name: 'A Crew' });
const task = mine.task({ placeId: place, operatorId: ama });
const delay = mine.create(ama, 'delay', { category: 'waiting_blast' });
const shift = mine.shift.id;
const fresh = randomUUID();
const MUCK = 'Muck at L4 Heading 12';

describe('an Outbox item in plain words', () => {
  // prettier-ignore
  it.each([
    [`Start · ${MUCK}`, 'task', 'update', task, { action: 'start', equipmentId: null }],
    [`Progress · ${MUCK}|Total: 1,400 t`, 'task', 'update', task, { action: 'progress', qty: 1400 }],
    [`Report my total · ${MUCK}|Total: 0 t`, 'task', 'update', task, { action: 'progress', qty: 0, totalOnly: true, note: '' }],
    [`Pause · ${MUCK}|Reason: Breakdown|Can still run: no`, 'task', 'update', task, { action: 'pause', category: 'breakdown', unitDown: true }],
    [`Complete · ${MUCK}|Quantity: 140 t|Note: wet muck`, 'task', 'update', task, { action: 'complete', qty: 140, note: 'wet muck' }],
    [`Resume · ${MUCK}|Operator: Ama|Time: 08:30`, 'task', 'update', task, { action: 'resume', operatorId: ama, at: mine.at('08:30') }],
    [`Change task · ${MUCK}|Operator: none|Unit: LH-07`, 'task', 'update', task, { action: 'assign', operatorId: null, equipmentId: unit }],
    ['Add task|Place: L4 Heading 12|Activity: Drill|Target: 60 holes|Measured in: Holes', 'task', 'create', fresh, { placeId: place, activity: 'drill', targetQty: 60, unit: 'holes' }],
    ['Publish · Day shift, Thu 7 Jan', 'shift', 'update', shift, { action: 'publish' }],
    ['Edit shift · Day shift, Thu 7 Jan|Crew: A Crew', 'shift', 'update', shift, { crewId: crew }],
    ['End delay · Waiting for blast', 'delay', 'update', delay, { action: 'end' }],
    ['Set unit status|Unit: LH-07|Status: In use|Reason: Tramming', 'equipmentEvent', 'create', fresh, { equipmentId: unit, status: 'in_use', reason: 'Tramming' }],
    ['Clock in', 'attendance', 'create', fresh, {}],
    ['Add unit|Code: DJ-02|Kind: Drill jumbo', 'equipment', 'create', fresh, { code: 'DJ-02', kind: 'drill_jumbo', capacityT: null }],
    ['Edit working place · L4 Heading 12|Archived: yes', 'place', 'update', place, { archived: true }],
    ['Delete crew · A Crew', 'crew', 'delete', crew, {}],
    ['Invite|Name: Ben|Email: ben@mine.example|Role: Operator', 'user', 'create', fresh, { displayName: 'Ben', email: 'ben@mine.example', role: 'operator' }],
    ['Complete|Quantity: -5|Unit: no longer listed', 'task', 'update', fresh, { action: 'complete', qty: -5, equipmentId: fresh }],
    ['Edit a record', 'hoist', 'update', fresh, null],
  ] as const)('reads %s', (words, entity, op, recordId, payload) => {
    expect(changeWords(mine.records, { entity, op, recordId, payload }).split('\n')).toEqual(words.split('|'));
  });
});
