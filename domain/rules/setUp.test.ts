import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { workingShift } from '../../test/support/workingShift';

describe('setting up', () => {
  it('keeps names, codes and emails unique, ignoring case and outer spaces', () => {
    const { mine } = workingShift();
    expect(() => mine.place(' l4 heading 12 ')).toThrow('already a working place');
    expect(() => mine.unit('lh-07')).toThrow('already a unit');
    expect(() => mine.person('Other', 'operator', { email: ' AMA@Mine.example' })).toThrow(
      'already has the email',
    );
  });

  it('takes null for an optional field as absent', () => {
    const mine = new TestMine();
    const placeId = mine.place('Face', { archived: null });
    const task = mine.task({ placeId, activity: 'drill', unit: 'm', countsAsAdvance: null });
    mine.act(mine.supervisor, task, '07:00', 'assign', { priority: 1, countsAsAdvance: null });
    const invitation = { email: 'ama@mine.example', role: 'operator', displayName: null, active: null };
    const ama = mine.create(mine.manager, 'user', invitation);
    expect(mine.get('place', placeId).archived).toBe(false);
    expect(mine.get('task', task)).toMatchObject({ priority: 1, countsAsAdvance: true });
    expect(mine.get('user', ama)).toMatchObject({ displayName: 'Ama', active: true });
  });

  it('blocks deleting what has tasks, and gives no new task to what is archived', () => {
    const { mine, ama, place, loader } = workingShift();
    for (const [entity, id] of Object.entries({ place, equipment: loader, user: ama, mine: mine.mineId })) {
      expect(mine.send(mine.manager, entity, 'delete', id).code).toBe('has_tasks');
    }
    mine.send(mine.manager, 'place', 'update', place, { archived: true });
    expect(() => mine.task({ placeId: place })).toThrow('L4 Heading 12 is archived');
  });

  it('deletes an unused mine, and accepts nothing that follows it', () => {
    const mine = new TestMine();
    const items = [
      mine.item('mine', 'delete', mine.mineId),
      mine.item('crew', 'create', randomUUID(), { name: 'A' }),
    ];
    expect(mine.push(mine.manager, items).map(({ status }) => status)).toEqual(['applied', 'rejected']);
    expect(mine.records.all('mine')).toEqual([]);
  });

  it.each([{ active: false }, { role: 'operator' }, { email: 'typo@mine.example' }])(
    'keeps the last Manager against %o',
    (edit) => {
      const mine = new TestMine();
      mine.create(mine.manager, 'user', { email: 'never.signs.in@mine.example', role: 'manager' });
      expect(mine.send(mine.manager, 'user', 'update', mine.manager, edit).reason).toMatch(
        'needs an active Manager',
      );
      mine.person('Deputy', 'manager');
      expect(mine.send(mine.manager, 'user', 'update', mine.manager, edit).status).toBe('applied');
    },
  );

  it('lets anyone rename themselves or leave, but not promote themselves', () => {
    const { mine, ama } = workingShift();
    const edit = (fields) => mine.send(ama, 'user', 'update', ama, fields).status;
    expect(
      [{ displayName: 'Ama M.' }, { role: 'manager' }, { active: false }, { active: true }].map(edit),
    ).toEqual(['applied', 'rejected', 'applied', 'rejected']);
    expect(mine.get('user', ama)).toMatchObject({ displayName: 'Ama M.', role: 'operator', active: false });
  });
});

describe('planning', () => {
  it('tells each operator once on Publish, and not again on a second Publish', () => {
    const mine = new TestMine();
    const operatorId = mine.person('Ama');
    mine.task({ operatorId });
    mine.task({ operatorId, activity: 'drill', priority: 1 });
    expect(mine.records.all('notice')).toEqual([]);
    mine.publish();
    mine.publish();
    expect(mine.shift.state).toBe('active');
    expect(mine.records.all('notice').map(({ text }) => text)).toEqual([
      'Day shift on Thu 7 Jan is published. You have 2 tasks, first Drill at Heading 2',
    ]);
  });

  it('allows a unit in maintenance in a draft, and needs a logged confirmation from then on', () => {
    const mine = new TestMine();
    const equipmentId = mine.unit('LH-03');
    mine.setStatus(equipmentId, '06:00', 'maintenance');
    mine.task({ equipmentId });
    const refusal = mine.send(mine.supervisor, 'shift', 'update', mine.shift.id, { action: 'publish' });
    expect(refusal).toMatchObject({
      code: 'needs_confirmation',
      reason: expect.stringContaining('LH-03 is in maintenance'),
    });
    mine.publish();
    expect(() => mine.task({ equipmentId })).toThrow('LH-03 is in maintenance');
    mine.task({ equipmentId, confirmed: true });
    expect(mine.records.all('taskEntry').map(({ confirmed }) => confirmed)).toEqual([true, true]);
  });

  it('fixes a published task’s activity, and lets it be cancelled but not deleted', () => {
    const { mine, task } = workingShift();
    expect(mine.act(mine.supervisor, task, '07:00', 'assign', { activity: 'drill' }).reason).toMatch(
      'are fixed',
    );
    expect(mine.send(mine.supervisor, 'task', 'delete', task).reason).toMatch('can only be cancelled');
  });

  it('deletes a draft’s task unless work was reported on it', () => {
    const mine = new TestMine();
    const operatorId = mine.person('Ama');
    const [spare, worked] = [mine.task(), mine.task({ operatorId })];
    expect(mine.act(operatorId, worked, '07:00', 'start').code).toBe('forbidden');
    mine.act(mine.supervisor, worked, '07:00', 'start', { operatorId });
    expect([spare, worked].map((id) => mine.send(mine.supervisor, 'task', 'delete', id).status)).toEqual([
      'applied',
      'rejected',
    ]);
  });
});
