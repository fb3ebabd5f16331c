import assert from 'node:assert/strict';
import { RecordStore } from '../../domain/RecordStore';
import { agedOut } from '../../domain/retention';
import { contents } from '../support/device';

// Each check is worked out here from the rows in PostgreSQL, without the rules that it checks.

const NOTED = ['task_cancelled', 'task_corrected', 'shift_closed'];
const isStep = ({ action }) => ['start', 'pause', 'resume', 'progress', 'complete'].includes(action);

function oneVerdictEach({ confirmedIds, sent, verdicts, devices }) {
  for (const id of confirmedIds) assert.ok(verdicts.has(id), 'A saved change has no verdict');
  for (const [id, { verdicts: given }] of sent) {
    const { status, code } = verdicts.get(id) ?? assert.fail('A saved change has no verdict');
    assert.deepEqual([...given], [`${status} ${code}`], 'A change has two verdicts');
  }
  for (const device of devices) assert.deepEqual(device.workspace.outbox.pending(), []);
}

function oneEffectEach({ accepted, truth }) {
  const count = (test) => accepted.filter(({ item }) => test(item)).length;
  const created = (entity) => count((item) => item.entity === entity && item.op === 'create');
  assert.equal(
    truth.all('taskEntry').filter(isStep).length,
    count(({ payload }) => isStep(payload)),
  );
  assert.equal(truth.all('delay').filter(({ taskId }) => !taskId).length, created('delay'));
  assert.equal(truth.all('attendance').flatMap(({ clockIns }) => clockIns).length, created('attendance'));
  const breakdowns = count(({ payload: { unitDown, action = 'pause' } }) => unitDown && action === 'pause');
  assert.equal(truth.all('equipmentEvent').length, created('equipmentEvent') + breakdowns);
  for (const causes of [
    truth.all('delay').map((delay) => delay.entryId ?? delay.id),
    truth.all('notice').map((notice) => notice.orderId + notice.userId),
  ]) {
    assert.equal(new Set(causes).size, causes.length, 'A change had two effects');
  }
  for (const user of truth.all('user')) {
    // One version for the invitation, one for the first sign-in.
    assert.ok(user.version <= 2 + count(({ recordId }) => recordId === user.id), 'A change had two effects');
  }
}

function everyQuantityKept({ sent, verdicts, truth, devices }) {
  const shown = new Set(
    devices.flatMap(({ outcomes }) => outcomes.flatMap(({ items }) => items.map(({ id }) => id))),
  );
  for (const [id, { item, authorId }] of sent) {
    const { status, code, reason } = verdicts.get(id);
    assert.ok(status === 'applied' || shown.has(id), 'A conflict or refusal was not shown');
    assert.ok(
      status !== 'rejected' || truth.get('user', authorId).role !== 'operator',
      `An operator was refused: ${reason}`,
    );
    if (status === 'rejected' || !['progress', 'complete'].includes(item.payload.action)) continue;
    const { qty, keptAsNote } = truth.get('taskEntry', id);
    assert.deepEqual({ qty, keptAsNote }, { qty: item.payload.qty, keptAsNote: NOTED.includes(code) });
  }
  for (const task of truth.all('task')) {
    const totals = truth
      .where('taskEntry', 'taskId', task.id)
      .filter(({ qty, keptAsNote }) => qty !== null && !keptAsNote)
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at) || a.taskVersion - b.taskVersion);
    const latest = (test) => totals.findLast(test)?.qty;
    let sum = 0;
    for (const id of new Set(totals.map(({ operatorId }) => operatorId))) {
      const own = (entry) => entry.operatorId === id && entry.recordedBy === id;
      const radio = latest((entry) => entry.operatorId === id && !own(entry));
      sum +=
        latest((entry) => own(entry) && entry.action === 'complete') ??
        Math.max(latest(own) ?? 0, radio ?? 0);
    }
    assert.equal(
      task.actualQty ?? 0,
      latest(({ action }) => action === 'correct') ?? sum,
      'A quantity was miscounted',
    );
  }
}

function devicesHoldTheirView({ devices, truth, now }) {
  const held = Object.entries(contents(new RecordStore(truth).absorb({ removed: agedOut(truth, now) })));
  for (const device of devices) {
    const { id, role } = device.workspace.user.get();
    const ownTask = (taskId) => {
      const task = truth.get('task', taskId);
      return task?.operatorId === id && Boolean(truth.get('shift', task.shiftId).publishedAt);
    };
    const asOperator = ([key, record]) => {
      const entity = key.split('/')[0];
      const sees = {
        task: ownTask(record.id),
        taskEntry: ownTask(record.taskId),
        delay: ownTask(record.taskId) || record.reportedBy === id,
        attendance: record.userId === id,
        notice: record.userId === id,
        equipmentEvent: false,
      };
      if (sees[entity] === false) return [];
      return [[key, entity === 'user' && record.id !== id ? { ...record, email: null } : record]];
    };
    const isPassedTotal = ([, entry]) =>
      entry.action === 'progress' &&
      entry.recordedBy !== id &&
      !device.records.get('taskEntry', entry.id) &&
      device.records
        .where('taskEntry', 'taskId', entry.taskId)
        .some((next) => next.recordedBy === entry.recordedBy && next.at >= entry.at && next.qty >= entry.qty);
    const view = role === 'operator' ? held.flatMap(asOperator) : held;
    assert.deepEqual(contents(device.records), Object.fromEntries(view.filter((row) => !isPassedTotal(row))));
  }
}

function oneTaskAtATime({ truth }) {
  const working = truth.all('task').flatMap((task) => (task.status === 'in_progress' ? task.operatorId : []));
  assert.equal(new Set(working).size, working.length, 'An operator has two tasks in progress');
}

function timeRunsForwards({ truth, now }) {
  const tasks = truth.all('task');
  const spans = [
    ...tasks.map((task) => [task.startedAt, task.finishedAt]),
    ...tasks.flatMap((task) => task.holds.map((hold) => [hold.from, hold.to])),
    ...truth.all('delay').map((delay) => [delay.startAt, delay.endAt]),
    ...truth.all('attendance').map((each) => [each.clockIn, each.clockOut]),
    ...truth.all('notice').map((notice) => [notice.createdAt, notice.deliveredAt, notice.acknowledgedAt]),
  ];
  for (const span of spans) {
    const times = [...span.filter(Boolean), now];
    assert.deepEqual(times, [...times].sort());
  }
  for (const task of tasks)
    assert.ok(Math.min(task.activeMinutes, ...task.credits.map(({ minutes }) => minutes)) >= 0);
}

function noUnitStuckInUse({ truth, now }) {
  const running = truth.all('shift').find(({ startAt, endAt }) => startAt <= now && now < endAt);
  for (const unit of truth.all('equipment')) {
    const held = truth
      .where('task', 'equipmentId', unit.id)
      .some(
        (task) =>
          ['in_progress', 'paused'].includes(task.status) &&
          truth.get('shift', task.shiftId).state !== 'closed',
      );
    const event = truth.get('equipmentEvent', unit.statusEventId);
    const setThisShift = event?.status === 'in_use' && event.at >= running.startAt;
    assert.ok(unit.status !== 'in_use' || held || setThisShift, 'A unit is stuck in use');
    assert.ok(unit.status !== 'available' || !held, 'A unit at work is shown as available');
  }
}

export const PROMISES = [
  oneVerdictEach,
  oneEffectEach,
  everyQuantityKept,
  devicesHoldTheirView,
  oneTaskAtATime,
  timeRunsForwards,
  noUnitStuckInUse,
];
