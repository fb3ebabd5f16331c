import { carryOverRequest } from '../../domain/carryOver';
import type { User } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { shiftAt } from '../../domain/shifts';
import { compareInstants, MINUTE, plus } from '../../domain/time';

const STEPS = {
  planned: ['start'],
  in_progress: ['progress', 'progress', 'progress', 'pause', 'pause', 'complete'],
  paused: ['resume'],
  done: ['total'],
  cancelled: ['total'],
};

/** One thing that this person might do with what their device shows, chosen by the dice. */
export function tapOf(records: Records, user: User, now: string, dice: number[]) {
  let thrown = 0;
  const die = () => dice[thrown++ % dice.length];
  const pick = (list) => list[die() % list.length];
  const sorted = (entity, field) =>
    records.all(entity).sort((a, b) => compareInstants(String(a[field]), String(b[field])));
  const anyTask = () => pick(sorted('task', 'targetQty'));
  const anyUnit = () => pick(sorted('equipment', 'code'))?.id;
  const anyOperator = () => pick(sorted('user', 'displayName').filter(({ role }) => role === 'operator'))?.id;
  const aWhileAgo = () => pick([undefined, plus(now, -20 * MINUTE)]);
  const create = (entity, payload) => ({ entity, op: 'create', payload });
  const update = (entity, record, payload) =>
    record && { entity, op: 'update', recordId: record.id, payload };

  function step(radio: boolean) {
    const task = anyTask();
    const action = task && pick(STEPS[task.status]);
    const qty = die();
    const what = action === 'total' ? { action: 'progress', totalOnly: true } : { action };
    const whose = radio
      ? { operatorId: task?.operatorId, at: aWhileAgo() }
      : { equipmentId: task?.equipmentId };
    return update('task', task, { ...what, ...whose, qty, category: 'breakdown', unitDown: qty % 3 === 0 });
  }

  function clock() {
    const open = sorted('attendance', 'clockIn').find((each) => each.userId === user.id && !each.clockOut);
    return update('attendance', open, { action: 'clockOut' }) ?? create('attendance', {});
  }

  function report() {
    const open = pick(sorted('delay', 'startAt').filter(({ taskId, endAt }) => !taskId && !endAt));
    const fault = { category: 'breakdown', note: 'Hose', equipmentId: anyUnit(), unitDown: die() % 2 === 0 };
    return update('delay', open, { action: 'end' }) ?? create('delay', fault);
  }

  function plan() {
    const [task, shift] = [anyTask(), shiftAt(records, now)];
    if (!task || !shift) return undefined;
    const { payload } = carryOverRequest(records, task, shift);
    const carriedFromId = task.shiftId === shift.id ? null : task.id;
    return create('task', {
      ...payload,
      carriedFromId,
      targetQty: 200 + die(),
      operatorId: anyOperator(),
      confirmed: true,
    });
  }

  const order = (payload) => update('task', anyTask(), payload);
  const move = () => order({ action: 'assign', operatorId: anyOperator() });
  const rename = () => update('user', user, { displayName: `${user.displayName.split(' ')[0]} ${die()}` });
  const operatorTaps = [
    ...Array(8).fill(() => step(false)),
    clock,
    report,
    rename,
    () => update('notice', pick(sorted('notice', 'text')), { action: 'acknowledged' }),
  ];
  const supervisorTaps = [
    ...Array(3).fill(move),
    ...Array(3).fill(() => step(true)),
    () =>
      order({
        action: 'assign',
        equipmentId: anyUnit(),
        priority: 1 + (die() % 5),
        confirmed: die() % 2 === 0,
      }),
    () => order({ action: 'cancel' }),
    () => order({ action: 'correct', qty: die(), note: 'Surveyed' }),
    () =>
      create('equipmentEvent', {
        equipmentId: anyUnit(),
        status: pick(['available', 'available', 'down', 'maintenance', 'in_use']),
        at: aWhileAgo(),
      }),
    plan,
    report,
  ];
  return pick(user.role === 'operator' ? operatorTaps : supervisorTaps)();
}
