import type { Task, User } from '../../domain/records';
import type { Records } from '../../domain/RecordStore';
import { shiftAt } from '../../domain/shifts';
import type { Instant } from '../../domain/time';
import { compareNames } from '../../domain/words';

export type TestLogin = Pick<User, 'displayName' | 'role'> & { email: string };

/** The manager, then the supervisor and two operators of the running shift. */
export function testLogins(records: Records, manager: User, now: Instant): TestLogin[] {
  const shift = shiftAt(records, now);
  const crew = records
    .where('user', 'crewId', shift?.crewId ?? '')
    .filter((user) => user.active)
    .sort((a, b) => compareNames(a.displayName, b.displayName));
  const has = (user: User, fits: (task: Task) => boolean): number =>
    Number(
      records.where('task', 'operatorId', user.id).some((task) => task.shiftId === shift?.id && fits(task)),
    );
  // A loader at work, with more tasks to come, shows the most.
  const interest = (user: User): number =>
    2 * has(user, (task) => task.status === 'in_progress' && task.unit === 't') +
    has(user, (task) => task.status === 'planned');
  const operators = crew.filter(({ role }) => role === 'operator').sort((a, b) => interest(b) - interest(a));
  const supervisors = crew.filter(({ role }) => role === 'supervisor');
  return [manager, ...supervisors.slice(0, 1), ...operators.slice(0, 2)].flatMap(
    ({ displayName, role, email }) => (email ? { displayName, role, email } : []),
  );
}
