import { HOUR } from '../../domain/time';
import { expectAccessible } from './support/accessibility';
import { onServer } from './support/finders';
import { expect, test } from './support/test';

test('Crew shows who is on shift, who is absent from the rostered crew, and an automatic clock-out', async ({
  mine,
  open,
  advance,
}) => {
  const s = await open(mine.supervisor, { path: '/more' });
  await s.getByRole('button', { name: /^Crew/ }).click();
  await expect(s.getByText('This is not the mine’s tag board')).toBeVisible();
  await expect(s.getByText(/must not be used for blast clearance/)).toBeVisible();
  await s.getByRole('button', { name: 'Open the roster' }).click();
  await expect(s.getByRole('heading', { name: 'No crews yet' })).toBeVisible();

  const crewId = await mine.manager.create('crew', { name: 'Red crew' });
  for (const { user } of [mine.a, mine.b]) await mine.manager.send('user', 'update', user.id, { crewId });
  await s.getByLabel('Crew for Thu 7 Jan · Day shift').selectOption({ label: 'Red crew' });
  await expect(s.getByRole('group', { name: 'Thu 7 Jan · Day shift' })).toContainText('2 people');
  await onServer(mine.manager, (records) => records.get('shift', mine.shiftId)?.crewId).toBe(crewId);
  await expectAccessible(s);

  await s.getByRole('radio', { name: 'On shift' }).click();
  await mine.a.send('attendance', 'create', crypto.randomUUID(), {}, { createdAt: '2027-01-07T05:50:00Z' });
  const abena = s.getByRole('group', { name: 'Abena' });
  await expect(abena).toContainText(/In 05:50.*2 h 1\d min/);
  await expect(s.getByRole('heading', { name: 'Expected, not clocked in' })).toBeVisible();
  await expect(s.getByRole('group', { name: 'Boadi' })).toHaveText(/Operator · Red crew$/);

  await advance(11 * HOUR);
  await expect(s.getByRole('button', { name: 'Shift: Night shift · Thu 7 Jan' })).toBeVisible();
  await s.getByRole('button', { name: 'Previous shift' }).click();
  await expect(abena).toContainText(/In 05:50 · Out 18:0012 h 10 min.*Automatic clock-out/);
  await expectAccessible(s);
});
