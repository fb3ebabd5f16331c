import { describe, expect, it } from 'vitest';
import { TestMine } from '../../test/support/TestMine';
import { shiftAt } from '../shifts';
import { TASK_STATUSES } from '../vocabulary';
import { agendaOf } from './agenda';
import { offeredSteps } from './offeredSteps';

function nightShift() {
  const mine = new TestMine().clock('18:00');
  const ama = mine.person('Ama');
  const task = (fields = {}) => mine.task({ operatorId: ama, ...fields });
  const shiftId = (time: string) => shiftAt(mine.records, mine.at(time))!.id;
  const agenda = () => {
    const { inHand, toDo, finished, score } = agendaOf(mine.records, ama, mine.now);
    return {
      inHand: inHand?.id,
      toDo: toDo.map(({ when, tasks }) => [when, ...tasks.map(({ id }) => id)]),
      finished: finished.map(({ id }) => id),
      score,
    };
  };
  return { mine, ama, task, shiftId, agenda };
}

describe('My Tasks', () => {
  it('puts the running task first, the rest by priority, and finished ones aside', () => {
    const { mine, ama, task, agenda } = nightShift();
    const [low, high, running, done, cancelled] = [4, 1, 5, 2, 2].map((priority) => task({ priority }));
    mine.publish();
    mine.act(ama, done!, '18:10', 'start');
    mine.act(ama, done!, '18:40', 'complete', { qty: 90 });
    mine.act(mine.supervisor, cancelled!, '18:45', 'cancel');
    mine.act(ama, running!, '18:50', 'start');
    mine.clock('19:00');

    expect(agenda()).toEqual({
      inHand: running,
      toDo: [['running', high, low]],
      finished: [cancelled, done],
      score: { left: 3, done: 1, minutes: 40 },
    });
  });

  it('keeps a task that was just paused in hand, until other work has been done', () => {
    const { mine, ama, task, agenda } = nightShift();
    const [paused, other, urgent] = [5, 3, 1].map((priority) => task({ priority }));
    mine.publish();
    mine.act(ama, paused!, '18:10', 'start');
    mine.act(ama, paused!, '18:20', 'pause', { category: 'ventilation' });
    expect(agenda().inHand).toBe(paused);

    mine.act(ama, other!, '18:30', 'start');
    mine.act(ama, other!, '18:40', 'complete', { qty: 1 });
    expect(agenda()).toMatchObject({ inHand: undefined, toDo: [['running', urgent, paused]] });
  });

  it('lists a night’s tasks past midnight and past the shift’s end, until it closes', () => {
    const { mine, task, agenda } = nightShift();
    const id = task();
    mine.publish();
    const listedAt = (time: string) => mine.clock(time) && agenda().toDo;

    expect(listedAt('24:30')).toEqual([['running', id]]);
    expect(listedAt('31:59')).toEqual([['ended', id]]);
    expect(listedAt('32:00')).toEqual([]);
  });

  it('shows the operator’s own next published shift, and neither a draft nor a later one', () => {
    const { mine, task, shiftId, agenda } = nightShift();
    task();
    task({ shiftId: shiftId('30:00'), operatorId: mine.person('Ben') });
    const next = task({ shiftId: shiftId('42:00') });
    task({ shiftId: shiftId('54:00') });
    for (const time of ['30:00', '42:00', '54:00']) mine.publish(shiftId(time));

    expect(agenda().toDo).toEqual([['next', next]]);
  });

  it('keeps a task begun early when a nearer shift is published', () => {
    const { mine, ama, task, shiftId, agenda } = nightShift();
    const nearer = task({ shiftId: shiftId('30:00') });
    const early = task({ shiftId: shiftId('42:00') });
    mine.publish(shiftId('42:00'));
    mine.act(ama, early, '19:00', 'start');
    mine.publish(shiftId('30:00'));

    expect(agenda()).toMatchObject({ inHand: early, toDo: [['next', nearer]] });
  });

  it('offers only the steps that a task’s state allows', () => {
    expect(Object.fromEntries(TASK_STATUSES.map((status) => [status, offeredSteps(status)]))).toEqual({
      planned: ['start'],
      in_progress: ['progress', 'pause', 'complete'],
      paused: ['resume'],
      done: [],
      cancelled: [],
    });
  });
});
