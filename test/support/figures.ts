import { dashboardOf } from '../../domain/figures/dashboard';
import { shiftFigures } from '../../domain/figures/shiftFigures';
import type { TestMine } from './TestMine';

/** The Dashboard of a test mine as of its clock. */
export function dashboard(mine: TestMine, range = { from: '2027-01-01', to: '2027-12-31' }) {
  const figures = mine.records.all('shift').map((shift) => shiftFigures(mine.records, shift, mine.now));
  return dashboardOf(figures, range, mine.now);
}

/** Plans a task in a published shift for a new operator, who works it from start to Complete. */
export function work(mine: TestMine, from: string, to: string, qty: number, fields = {}) {
  const operatorId = mine.person(`Operator ${mine.records.all('user').length}`);
  const task = mine.task({ operatorId, ...fields });
  mine.act(operatorId, task, from, 'start');
  mine.act(operatorId, task, to, 'complete', { qty });
  return task;
}
