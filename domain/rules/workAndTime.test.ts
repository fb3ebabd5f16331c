import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { workingShift } from '../../test/support/workingShift';
import { carryOverRequest } from '../carryOver';
import { minutesBetween } from '../time';

describe('minutes and delays', () => {
  it('counts 50 active minutes and one 10-minute delay, all synced hours later', () => {
    const { mine, ama, task, delays } = workingShift();
    mine.clock('15:00');
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '08:30', 'pause', { category: 'ventilation' });
    mine.act(ama, task, '08:40', 'resume');
    mine.act(ama, task, '09:00', 'complete', { qty: 90 });
    expect(mine.get('task', task)).toMatchObject({
      status: 'done',
      activeMinutes: 50,
      actualQty: 90,
      startedAt: mine.at('08:00'),
      finishedAt: mine.at('09:00'),
    });
    expect(delays()).toEqual(['ventilation 08:30–08:40']);
  });

  it('logs a second Start and a Pause while paused, and lets them change nothing', () => {
    const { mine, ama, task, delays } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '08:10', 'start');
    mine.act(ama, task, '08:30', 'pause', { category: 'ventilation' });
    mine.act(ama, task, '08:35', 'pause', { category: 'other' });
    expect(mine.records.all('taskEntry')).toHaveLength(4);
    expect(mine.get('task', task)).toMatchObject({ status: 'paused', pausedBy: 'delay', activeMinutes: 30 });
    expect(delays()).toEqual(['ventilation 08:30–']);
  });

  it('makes a pause over the spring clock change in Berlin 20 minutes of a 660-minute shift', () => {
    const { mine, ama, task } = workingShift({ now: '2027-03-27T17:00:00.000Z', timeZone: 'Europe/Berlin' });
    mine.act(ama, task, '25:00', 'start');
    mine.act(ama, task, '25:50', 'pause', { category: 'ventilation' });
    mine.act(ama, task, '27:10', 'resume');
    expect(mine.records.all('delay').map(({ startAt, endAt }) => minutesBetween(startAt, endAt))).toEqual([
      20,
    ]);
    expect(minutesBetween(mine.shift.startAt, mine.shift.endAt)).toBe(660);
  });

  it.each([0, 1])(
    'ends an operator’s time on one task when they start another, whichever arrives first (%i)',
    (first) => {
      const { mine, ama, task, delays } = workingShift();
      const other = mine.task({ operatorId: ama });
      const starts = [
        () => mine.act(ama, task, '08:00', 'start'),
        () => mine.act(ama, other, '08:45', 'start'),
      ];
      starts[first]();
      starts[1 - first]();
      expect(mine.get('task', task)).toMatchObject({
        status: 'paused',
        pausedBy: 'other_task',
        activeMinutes: 45,
      });
      expect(mine.get('task', other).status).toBe('in_progress');
      expect(delays()).toEqual([]);
    },
  );

  it('keeps the reason when one task is paused and another started in the same instant', () => {
    const { mine, ama, task, delays } = workingShift();
    const other = mine.task({ operatorId: ama });
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '09:00', 'pause', { category: 'waiting_blast' });
    mine.act(ama, other, '09:00', 'start');
    expect(delays()).toEqual(['waiting_blast 09:00–']);
  });

  it('lets the later arrival run when two starts share an instant', () => {
    const { mine, ama, task } = workingShift();
    const other = mine.task({ operatorId: ama });
    mine.act(ama, other, '08:00', 'start');
    mine.act(ama, task, '08:00', 'start');
    expect([other, task].map((id) => mine.get('task', id).status)).toEqual(['paused', 'in_progress']);
  });
});

describe('the end of a shift', () => {
  it('counts 38 of 60 holes, frees the unit and offers 22 to carry over, once', () => {
    const { mine, ama, loader } = workingShift();
    const task = mine.task({
      activity: 'drill',
      unit: 'holes',
      targetQty: 60,
      operatorId: ama,
      equipmentId: loader,
    });
    mine.act(ama, task, '15:00', 'start');
    mine.act(ama, task, '17:30', 'progress', { qty: 38 });
    mine.clock('20:00');
    expect(mine.get('task', task)).toMatchObject({
      status: 'paused',
      pausedBy: 'shift_end',
      actualQty: 38,
      activeMinutes: 180,
    });
    expect(mine.get('equipment', loader)).toMatchObject({
      status: 'available',
      statusSince: mine.at('18:00'),
    });

    const { payload } = carryOverRequest(mine.records, mine.get('task', task), mine.shift);
    const carried = mine.task({ ...payload, operatorId: ama });
    mine.publish();
    expect(mine.act(ama, carried, '20:10', 'start').status).toBe('applied');
    expect(mine.get('task', carried)).toMatchObject({
      status: 'in_progress',
      targetQty: 22,
      carried: { countedQty: 38, done: false },
    });
    expect(() => mine.task(payload)).toThrow('already been carried over');

    mine.act(ama, task, '17:55', 'complete', { qty: 60 });
    expect(mine.get('task', carried).carried).toEqual({ countedQty: 60, done: true });
  });

  it('stops work and its delay at the last step when that is after the end', () => {
    const { mine, ama, task, delays } = workingShift();
    mine.act(ama, task, '17:00', 'start');
    mine.act(ama, task, '18:10', 'pause', { category: 'shift_change' });
    mine.act(ama, task, '18:20', 'progress', { qty: 5 });
    mine.act(ama, task, '19:30', 'progress', { qty: 8, totalOnly: true });
    mine.clock('22:00');
    expect(mine.get('task', task)).toMatchObject({ activeMinutes: 70, actualQty: 8 });
    expect(delays()).toEqual(['shift_change 18:10–18:20']);
  });

  it('takes work and a clock-in for the next shift three hours after the end, and marks the work late', () => {
    const { mine, ama, task } = workingShift();
    mine.clock('21:00');
    const verdicts = [
      mine.act(ama, task, '16:00', 'start'),
      mine.act(ama, task, '17:00', 'complete', { qty: 80 }),
    ];
    const attendance = mine.create(ama, 'attendance', {}, '17:45');
    expect(verdicts.map(({ status }) => status)).toEqual(['applied', 'applied']);
    expect(mine.records.all('taskEntry').map(({ late }) => late)).toEqual([true, true]);
    expect(mine.get('task', task)).toMatchObject({ status: 'done', actualQty: 80, activeMinutes: 60 });
    expect(mine.get('attendance', attendance).shiftId).toBe(mine.shift.id);
  });

  it('keeps a report stamped after the close as a note, which only a Manager can count', () => {
    const { mine, ama, task } = workingShift();
    mine.act(ama, task, '17:00', 'start');
    expect(mine.act(ama, task, '20:30', 'complete', { qty: 70 })).toMatchObject({
      status: 'conflict',
      code: 'shift_closed',
    });
    expect(mine.get('task', task)).toMatchObject({ status: 'paused', actualQty: null, activeMinutes: 60 });
    const correction = { qty: 70, note: 'From the note' };
    expect(mine.act(mine.supervisor, task, '21:00', 'correct', correction).code).toBe('shift_closed');
    expect(mine.act(mine.manager, task, '21:00', 'correct', correction).status).toBe('applied');
    expect(mine.get('task', task).actualQty).toBe(70);
  });

  it('needs a Manager for a radio entry made after the close, whatever time it gives', () => {
    const { mine, ama, task } = workingShift();
    const entry = { qty: 50, operatorId: ama, at: mine.at('12:00') };
    expect(mine.act(mine.supervisor, task, '20:00', 'complete', entry)).toMatchObject({
      status: 'rejected',
      code: 'shift_closed',
    });
    expect(mine.act(mine.manager, task, '20:00', 'complete', entry).status).toBe('applied');
    expect(mine.get('task', task)).toMatchObject({ status: 'done', finishedAt: mine.at('12:00') });
  });

  it.each([
    ['2027-02-06T20:00:00Z', 'applied'],
    ['2027-02-06T20:01:00Z', 'rejected'],
  ])('takes late work for 30 days: at %s it is %s', (now, status) => {
    const { mine, ama, task } = workingShift();
    expect(mine.clock(now).act(ama, task, '09:00', 'complete', { qty: 1 }).status).toBe(status);
  });
});

describe('a place’s stage', () => {
  it('stays charge when an earlier drill start syncs late', () => {
    const { mine, ama, ben, place } = workingShift();
    const drill = mine.task({ placeId: place, activity: 'drill', operatorId: ama });
    mine.act(ben, mine.task({ placeId: place, activity: 'charge', operatorId: ben }), '11:00', 'start');
    mine.clock('14:00').act(ama, drill, '08:00', 'start');
    expect(mine.get('place', place)).toMatchObject({ cycleStage: 'charge', stageSince: mine.at('11:00') });
  });

  it('falls idle when mucking completes with no successor, and remembers the work', () => {
    const { mine, ama, task, place } = workingShift();
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '09:00', 'complete', { qty: 100 });
    expect(mine.get('place', place)).toMatchObject({
      cycleStage: 'idle',
      stageSince: mine.at('09:00'),
      lastWork: { activity: 'muck' },
    });
  });

  it.each([
    ['muck', 'complete', '10:00', 'idle', '11:00'],
    ['muck', 'cancel', '10:00', 'idle', '11:00'],
    ['muck', 'cancel', '12:00', 'idle', '11:00'],
    ['scale', 'complete', '10:00', 'idle', '11:00'],
    ['scale', 'complete', '12:00', 'scale', '09:00'],
  ])(
    'is mucked out at 11:00 beside a later %s task, whose %s is at %s: %s since %s',
    (activity, action, time, cycleStage, since) => {
      const { mine, ama, ben, task, place } = workingShift();
      const other = mine.task({ placeId: place, activity, operatorId: ben });
      mine.act(ama, task, '08:00', 'start');
      mine.act(ben, other, '09:00', 'start');
      mine.act(action === 'cancel' ? mine.supervisor : ben, other, time, action, { qty: 1 });
      mine.act(ama, task, '11:00', 'complete', { qty: 100 });
      expect(mine.get('place', place)).toMatchObject({ cycleStage, stageSince: mine.at(since) });
    },
  );

  it('stays muck while a successor is planned, until that is cancelled', () => {
    const { mine, ama, task, place } = workingShift();
    const successor = mine.task({ placeId: place, activity: 'scale' });
    mine.act(ama, task, '08:00', 'start');
    mine.act(ama, task, '09:00', 'complete', { qty: 100 });
    expect(mine.get('place', place).cycleStage).toBe('muck');
    mine.act(mine.supervisor, successor, '10:00', 'cancel');
    expect(mine.get('place', place).cycleStage).toBe('idle');
  });
});

describe('metres that count as advance', () => {
  it.each([
    ['heading', 'drill:m blast:m drill:m blast:m', [true, false, true, false]],
    ['heading', 'drill:holes blast:m muck:m', [true, true, false]],
    ['heading', 'drill:m drill:holes blast:m', [true, true, false]],
    ['ramp', 'drill:m drill:m', [true, true]],
    ['stope', 'drill:m blast:m', [false, false]],
  ])('at a %s, for %s', (type, plan, expected) => {
    const mine = new TestMine();
    const placeId = mine.place('Face', { type });
    const tasks = plan
      .split(' ')
      .map((task) => mine.task({ placeId, activity: task.split(':')[0], unit: task.split(':')[1] }));
    expect(tasks.map((id) => mine.get('task', id).countsAsAdvance)).toEqual(expected);
  });

  it.each([
    [0, true],
    [3.5, false],
  ])('after a drill that was cancelled at %d m, a blast counts: %s', (qty, counts) => {
    const { mine, ama, place: placeId } = workingShift();
    const drill = mine.task({ placeId, activity: 'drill', unit: 'm', operatorId: ama });
    mine.act(ama, drill, '08:00', 'progress', { qty });
    mine.act(mine.supervisor, drill, '09:00', 'cancel');
    const blast = mine.task({ placeId, activity: 'blast', unit: 'm' });
    expect(mine.get('task', blast).countsAsAdvance).toBe(counts);
  });

  it('remembers a counted drill after its shift has left the device', () => {
    const mine = new TestMine();
    const placeId = mine.place('Face');
    const drill = mine.task({ placeId, activity: 'drill', unit: 'm' });
    mine.clock('2027-01-10T08:00:00Z').records.remove('task', drill);
    expect(mine.get('task', mine.task({ placeId, activity: 'blast', unit: 'm' })).countsAsAdvance).toBe(
      false,
    );
  });
});
