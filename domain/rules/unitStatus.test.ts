import { expect, it } from 'vitest';
import { dashboard } from '../../test/support/figures';
import { workingShift } from '../../test/support/workingShift';
import { RecordStore } from '../RecordStore';
import { agedOut } from '../retention';
import { applyChanges } from './applyChanges';

const cannotRun = { category: 'breakdown', note: 'Burst hose', unitDown: true };

it('keeps a unit down when a Complete from before the breakdown arrives after it', () => {
  const { mine, ama, task, loader } = workingShift();
  mine.act(ama, task, '08:00', 'start');
  expect(mine.get('equipment', loader).status).toBe('in_use');
  mine.setStatus(loader, '12:00', 'down');
  mine.clock('14:00').act(ama, task, '11:00', 'complete', { qty: 100 });
  expect(mine.get('equipment', loader)).toMatchObject({ status: 'down', statusSince: mine.at('12:00') });
});

it('leaves a unit free between a Complete and the work of someone who did not know of it', () => {
  const { mine, ama, ben, task } = workingShift();
  mine.act(mine.supervisor, task, '14:00', 'assign', { operatorId: ben });
  mine.act(ben, task, '15:00', 'start');
  mine.act(ben, task, '16:00', 'progress', { qty: 20 });
  mine.act(ama, task, '08:00', 'start');
  mine.act(ama, task, '09:00', 'complete', { qty: 80 });
  expect(dashboard(mine).totals.utilisationPct).toBe(20);
});

it('keeps a unit down on an operator’s device, which holds no unit events', () => {
  const { mine, ama, task, loader } = workingShift();
  const event = mine.setStatus(loader, '07:00', 'down');
  const device = new RecordStore(mine.records).absorb({ removed: { equipmentEvent: [event] } });
  const item = mine.item('task', 'update', task, { action: 'start' });
  device.absorb(applyChanges(device, [{ item, authorId: ama }], mine.now).writes);
  expect([device.get('task', task).status, device.get('equipment', loader).status]).toEqual([
    'in_progress',
    'down',
  ]);
});

it('sets a unit down from a breakdown pause, and gives it back to its paused task on repair', () => {
  const { mine, ama, task, loader, delays } = workingShift();
  mine.act(ama, task, '08:00', 'start');
  mine.act(ama, task, '09:00', 'pause', cannotRun);
  expect(mine.get('equipment', loader)).toMatchObject({
    status: 'down',
    statusReason: 'Burst hose',
    statusSince: mine.at('09:00'),
  });
  mine.setStatus(loader, '10:00', 'available');
  expect([mine.get('equipment', loader).status, delays()]).toEqual(['in_use', ['breakdown 09:00–']]);
});

it('ends reported down time when another operator starts the unit, but not when the reporter does', () => {
  const { mine, ama, ben, task, loader } = workingShift();
  mine.create(ama, 'delay', { ...cannotRun, equipmentId: loader }, '08:00');
  mine.act(ama, task, '09:00', 'start');
  expect(mine.get('equipment', loader).status).toBe('down');
  mine.act(ben, mine.task({ operatorId: ben, equipmentId: loader, confirmed: true }), '10:00', 'start');
  expect(mine.get('equipment', loader).status).toBe('in_use');
  expect(mine.records.all('equipmentEvent')).toMatchObject([
    { lapsedAt: mine.at('10:00'), restartedBy: ben },
  ]);
});

it('never lets a report and a restart undo a supervisor’s outage', () => {
  const { mine, ama, ben, task, loader } = workingShift();
  mine.setStatus(loader, '07:00', 'maintenance');
  mine.create(ben, 'delay', { ...cannotRun, equipmentId: loader }, '08:00');
  mine.act(ama, task, '09:00', 'start');
  expect(mine.get('equipment', loader).status).toBe('down');
});

it('remembers a supervisor’s outage behind a report after both have aged out', () => {
  const { mine, ama, ben, loader } = workingShift();
  mine.setStatus(loader, '07:00', 'maintenance');
  mine.create(ben, 'delay', { ...cannotRun, equipmentId: loader }, '08:00');
  mine.clock('2027-01-11T07:00:00Z').records.absorb({ removed: agedOut(mine.records, mine.now) });
  const task = mine.task({ operatorId: ama, equipmentId: loader });
  mine.publish();
  mine.act(ama, task, mine.now, 'start');
  expect([mine.get('task', task).status, mine.get('equipment', loader).status]).toEqual([
    'in_progress',
    'down',
  ]);
});

it('leaves a unit up for a cracked mirror, and stops the report at the shift’s end', () => {
  const { mine, ama, loader, delays } = workingShift();
  mine.create(ama, 'delay', { category: 'breakdown', note: 'Cracked mirror', equipmentId: loader }, '10:00');
  mine.clock('23:00');
  expect([mine.get('equipment', loader).status, delays()]).toEqual(['available', ['breakdown 10:00–18:00']]);
});

it.each(['before', 'after'])('ends a report that arrives %s its unit is brought back', (order) => {
  const { mine, ama, loader, delays } = workingShift();
  if (order === 'after') mine.setStatus(loader, '11:00', 'available');
  mine.create(ama, 'delay', { ...cannotRun, equipmentId: loader }, '10:00');
  if (order === 'before') mine.setStatus(loader, '11:00', 'available');
  expect([mine.get('equipment', loader).status, delays()]).toEqual(['available', ['breakdown 10:00–11:00']]);
});

it('lets a late End shorten a report that the shift’s end had stopped', () => {
  const { mine, ama, ben, delays } = workingShift();
  const report = mine.create(ama, 'delay', { category: 'no_services', note: 'No water' }, '10:00');
  mine.clock('23:00');
  expect(mine.send(ben, 'delay', 'update', report, { action: 'end' }, '10:10').code).toBe('forbidden');
  mine.send(ama, 'delay', 'update', report, { action: 'end' }, '10:45');
  expect(delays()).toEqual(['no_services 10:00–10:45']);
});

it('lets "in use" from Fleet lapse when a task on the unit finishes, or with the shift', () => {
  const { mine, ama, task, loader } = workingShift();
  const spare = mine.unit('LH-08');
  for (const unit of [loader, spare]) mine.setStatus(unit, '07:00', 'in_use');
  mine.act(ama, task, '09:00', 'complete', { qty: 1 });
  expect([loader, spare].map((id) => mine.get('equipment', id).status)).toEqual(['available', 'in_use']);
  expect(mine.clock('19:00').get('equipment', spare)).toMatchObject({
    status: 'available',
    statusSince: mine.at('18:00'),
  });
});

it('keeps a report without the place and unit that were deleted meanwhile', () => {
  const { mine, ama } = workingShift();
  const [placeId, equipmentId] = [mine.place('Old drive'), mine.unit('UT-01')];
  mine.send(mine.manager, 'place', 'delete', placeId);
  mine.send(mine.manager, 'equipment', 'delete', equipmentId);
  const report = mine.create(ama, 'delay', { ...cannotRun, placeId, equipmentId });
  expect(mine.get('delay', report)).toMatchObject({ note: 'Burst hose', placeId: null, equipmentId: null });
});
