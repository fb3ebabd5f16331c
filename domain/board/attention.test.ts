import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { carryOverRequest } from '../carryOver';
import { logOf } from '../taskLog';
import type { Role } from '../vocabulary';
import { needsAttention } from './attention';
import type { FlagKind } from './flag';
import { totalWithNotes } from './notes';
import { scopeOf } from './scope';

/** Ama has been mucking Heading 1 with LH-03 since 07:00. */
function shiftUnderWay() {
  const mine = new TestMine();
  const [ama, ben] = [mine.person('Ama'), mine.person('Ben')];
  const [loader, spare] = [mine.unit('LH-03'), mine.unit('LH-07')];
  const task = mine.task({ operatorId: ama, equipmentId: loader });
  mine.publish();
  const deliver = () => {
    for (const { id, userId } of mine.records.all('notice')) {
      mine.send(userId, 'notice', 'update', id, { action: 'delivered' });
    }
  };
  deliver();
  mine.act(ama, task, '07:00', 'start');
  const flags = (kind?: FlagKind, { role = 'supervisor' as Role, queued = new Set<string>() } = {}) => {
    const { records, now } = mine;
    const all = needsAttention({ records, scope: scopeOf(records, undefined, now)!, role, queued, now });
    return [...all].flat().filter((flag) => !kind || flag.kind === kind);
  };
  const order = (time: string, action: string, fields = {}, id = task) =>
    mine.act(mine.supervisor, id, time, action, fields);
  return { mine, ama, ben, loader, spare, task, flags, order, deliver };
}

describe('Needs attention', () => {
  it('is empty while all goes to plan', () => {
    const { mine, flags } = shiftUnderWay();
    mine.clock('12:00');
    expect(flags()).toEqual([]);
  });

  it('shows a breakdown once, with every task that waits on the unit, until they are moved', () => {
    const { mine, ama, loader, spare, task, flags, order, deliver } = shiftUnderWay();
    const next = mine.task({ operatorId: ama, equipmentId: loader });
    deliver();
    mine.act(ama, task, '08:00', 'pause', { category: 'breakdown', note: 'Burst hose', unitDown: true });
    mine.clock('09:00');
    expect(flags()).toMatchObject([
      {
        text: 'LH-03 is down, 2 tasks waiting on it',
        detail: 'Burst hose',
        since: mine.at('08:00'),
        remedy: { action: 'reassign', holder: 'equipmentId', taskIds: [task, next] },
      },
    ]);

    for (const id of [task, next]) order('09:00', 'assign', { equipmentId: spare }, id);
    deliver();
    expect(flags()).toEqual([]);
    mine.clock('09:30');
    expect(flags()).toMatchObject([{ kind: 'long_pause', remedy: { holder: 'equipmentId' } }]);
  });

  it('flags a pause after half an hour and a meal break after an hour, until work resumes', () => {
    const { mine, ama, task, flags, order } = shiftUnderWay();
    mine.act(ama, task, '08:00', 'pause', { category: 'ventilation' });
    mine.clock('08:29');
    expect(flags()).toEqual([]);
    mine.clock('08:30');
    expect(flags()).toMatchObject([{ text: 'Muck at Heading 1 paused: ventilation' }]);
    order('08:31', 'resume', { operatorId: ama });
    expect(flags()).toEqual([]);

    order('11:00', 'pause', { operatorId: ama, category: 'meal_break' });
    mine.clock('11:59');
    expect(flags()).toEqual([]);
    mine.clock('12:00');
    expect(flags('long_pause')).toHaveLength(1);
  });

  it('pairs a task that has no operator with an operator who has no task', () => {
    const { mine, ben, flags, order } = shiftUnderWay();
    const open = mine.task({ activity: 'scale' });
    mine.create(ben, 'attendance');
    expect(flags().map(({ text }) => text)).toEqual([
      'Scale at Heading 2 has no operator',
      'Ben is clocked in with nothing left to do',
    ]);
    order('07:00', 'assign', { operatorId: ben }, open);
    expect(flags()).toEqual([]);
  });

  it('calls for the radio while an order is queued or undelivered, but not while it is on its way', () => {
    const { mine, flags, order, deliver } = shiftUnderWay();
    const { id } = order('08:00', 'assign', { priority: 1 });
    expect(flags()).toEqual([]);
    mine.clock('08:12');
    expect(flags()).toMatchObject([
      { text: 'Change for Ama not delivered: use the radio', since: mine.at('08:00') },
    ]);
    expect(flags('undelivered', { queued: new Set([id]) })[0]?.text).toContain('still queued on this device');
    deliver();
    expect(flags()).toEqual([]);
  });

  it('calls for the radio when work that ran past the shift change is cancelled', () => {
    const { mine, flags, order } = shiftUnderWay();
    order('18:20', 'cancel');
    mine.clock('18:25');
    expect(flags()).toMatchObject([{ kind: 'undelivered', detail: 'Muck at Heading 1 was cancelled' }]);
  });

  it('does not call for the radio to repeat what an operator with no device has called in', () => {
    const { mine, ben, flags, order } = shiftUnderWay();
    const task = mine.clock('18:00').task({ operatorId: ben });
    mine.publish();
    mine.clock('18:05');
    expect(flags('undelivered')).toMatchObject([{ waveOff: 'Told by radio' }]);
    order('18:10', 'start', { operatorId: ben }, task);
    expect(flags('undelivered')).toEqual([]);
    order('19:00', 'complete', { operatorId: ben, qty: 80 }, task);
    mine.clock('19:05');
    expect(flags('undelivered')).toEqual([]);
  });

  it('lets an order be waved off as not at work only for someone never heard of in the shift', () => {
    const { mine, ben, flags, order } = shiftUnderWay();
    order('08:00', 'assign', { operatorId: null }, mine.task({ operatorId: ben }));
    order('08:01', 'assign', { operatorId: null });
    mine.clock('08:05');
    expect(flags('undelivered')).toMatchObject([
      { text: expect.stringContaining('Ben'), waveOff: 'Not at work' },
      { text: expect.stringContaining('Ama'), waveOff: 'Told by radio' },
    ]);
  });

  it('offers to count a report on a cancelled task, in place of the total that it replaces', () => {
    const { mine, ama, task, flags, order } = shiftUnderWay();
    mine.act(ama, task, '07:30', 'progress', { qty: 40 });
    order('08:00', 'cancel');
    mine.act(ama, task, '08:10', 'progress', { qty: 70 });
    mine.act(ama, task, '08:30', 'complete', { qty: 96 });
    expect(flags('uncounted_note')).toMatchObject([
      {
        text: 'Ama’s 96 t on Muck at Heading 1 arrived after it was cancelled',
        remedy: { action: 'correct' },
      },
    ]);
    expect(totalWithNotes(mine.get('task', task), logOf(mine.records, task))).toBe(96);

    order('09:00', 'correct', { qty: 96, note: 'The rock was moved' });
    expect(flags('uncounted_note')).toEqual([]);
    mine.act(ama, task, '08:45', 'progress', { qty: 99, totalOnly: true });
    expect(flags('uncounted_note')).toHaveLength(1);
  });

  it('flags a total that arrives after a correction', () => {
    const { mine, ama, task, flags, order } = shiftUnderWay();
    order('08:00', 'complete', { operatorId: ama, qty: 80 });
    order('08:10', 'correct', { qty: 85, note: 'Survey' });
    mine.act(ama, task, '08:05', 'complete', { qty: 90 });
    expect(flags('uncounted_note')[0]?.text).toBe(
      'Ama’s 90 t on Muck at Heading 1 arrived after it was corrected',
    );
  });

  it('shows a report stamped after the close on the next shift’s board, for a Manager to count', () => {
    const { mine, ama, task, flags } = shiftUnderWay();
    mine.clock('20:30').act(ama, task, '20:30', 'complete', { qty: 90 });
    expect(flags()).toMatchObject([{ detail: 'A Manager can count it', remedy: null }]);
    expect(flags('uncounted_note', { role: 'manager' })).toMatchObject([{ remedy: { taskId: task } }]);
    mine.act(mine.manager, task, '21:00', 'correct', { qty: 90, note: 'Fast clock' });
    expect(flags()).toEqual([]);
  });

  it('leaves out a total sent after the close that only confirms what is counted', () => {
    const { mine, ama, task, flags } = shiftUnderWay();
    mine.act(ama, task, '17:00', 'progress', { qty: 70 });
    mine.clock('20:30').act(ama, task, '20:30', 'progress', { qty: 70, totalOnly: true });
    expect(flags()).toEqual([]);
    mine.act(ama, task, '20:31', 'progress', { qty: 84, totalOnly: true });
    expect(flags('uncounted_note')).toHaveLength(1);
  });

  it('flags two people on one task, but not an ordinary handover', () => {
    const { mine, ama, ben, task, flags, order } = shiftUnderWay();
    order('08:00', 'assign', { operatorId: ben });
    mine.act(ben, task, '08:10', 'resume');
    mine.act(ama, task, '08:15', 'progress', { qty: 30, totalOnly: true });
    expect(flags('two_people')).toEqual([]);

    mine.act(ama, task, '08:40', 'complete', { qty: 60 });
    expect(flags('two_people')).toMatchObject([
      { detail: 'Ama reported work after it moved to Ben', remedy: { action: 'correct' } },
    ]);
    order('09:00', 'correct', { qty: 100, note: 'Both loaded' });
    expect(flags('two_people')).toEqual([]);
  });

  it('flags a unit that was restarted although reported down, until its status is set', () => {
    const { mine, ama, ben, loader, task, flags } = shiftUnderWay();
    const other = mine.task({ operatorId: ben, equipmentId: loader });
    mine.act(ama, task, '08:00', 'pause', { category: 'breakdown', note: 'Brakes', unitDown: true });
    mine.act(ben, other, '08:20', 'start');
    expect(flags('unit_restarted')).toMatchObject([
      { text: 'Ben started LH-03 although it was reported down', detail: 'Reported by Ama: Brakes' },
    ]);
    mine.setStatus(loader, '08:25', 'available');
    expect(flags('unit_restarted')).toEqual([]);
  });

  it('flags a carried task whose original turns out to be done, until it is cancelled', () => {
    const { mine, ama, task, flags, order } = shiftUnderWay();
    mine.clock('20:30');
    const { payload } = carryOverRequest(mine.records, mine.get('task', task), mine.shift);
    const carried = mine.create(mine.supervisor, 'task', payload);
    expect(flags().map(({ kind }) => kind)).toEqual(['unpublished']);
    mine.act(ama, task, '17:40', 'complete', { qty: 100 });
    expect(flags('carried_done')).toMatchObject([{ remedy: { action: 'cancel', taskId: carried } }]);
    order('20:40', 'cancel', {}, carried);
    expect(flags()).toEqual([]);
  });

  it('flags a carried task that asks for more than a late sync has left, until its target is changed', () => {
    const { mine, ama, task, flags, order } = shiftUnderWay();
    order('07:10', 'assign', { targetQty: 400 });
    mine.clock('20:30');
    const { payload } = carryOverRequest(mine.records, mine.get('task', task), mine.shift);
    const carried = mine.create(mine.supervisor, 'task', payload);
    expect(flags('carried_too_much')).toEqual([]);
    mine.act(ama, task, '17:40', 'progress', { qty: 102 });
    expect(flags('carried_too_much')).toMatchObject([
      { text: 'Muck at Heading 1 has only 298 t left', remedy: { action: 'edit', taskId: carried } },
    ]);
    order('20:40', 'assign', { targetQty: 300 }, carried);
    expect(flags('carried_too_much')).toEqual([]);
  });

  it('flags someone with tasks who has not come, but not someone at work who forgot to clock in', () => {
    const { mine, ama, ben, flags, order } = shiftUnderWay();
    const waiting = mine.task({ operatorId: ben });
    expect(flags('absent_operator')).toEqual([]);
    mine.create(mine.person('Cy'), 'attendance');
    expect(flags('absent_operator')).toMatchObject([
      {
        text: 'Ben has not clocked in, 1 task waiting',
        remedy: { holder: 'operatorId', taskIds: [waiting] },
      },
    ]);
    order('07:05', 'assign', { operatorId: ama }, waiting);
    expect(flags('absent_operator')).toEqual([]);
  });

  it('hands a report that synced after its shift to the next shift, and no further', () => {
    const { mine, ama, loader, flags } = shiftUnderWay();
    const report = { category: 'breakdown', equipmentId: loader, note: 'Soft brakes' };
    mine.clock('18:30').create(ama, 'delay', report, '09:00');
    expect(flags('report_left_open')).toMatchObject([
      { text: 'Breakdown reported on LH-03 last shift', detail: 'Ama: Soft brakes' },
    ]);
    mine.clock('30:00');
    expect(flags('report_left_open')).toEqual([]);
  });

  it('shows a report that names no place, until it is ended', () => {
    const { mine, ben, flags } = shiftUnderWay();
    const delayId = mine.create(ben, 'delay', { category: 'no_services', note: 'No water on the decline' });
    expect(flags()).toMatchObject([{ detail: 'Ben: No water on the decline', remedy: { delayId } }]);
    mine.send(mine.supervisor, 'delay', 'update', delayId, { action: 'end' });
    expect(flags()).toEqual([]);
  });
});
