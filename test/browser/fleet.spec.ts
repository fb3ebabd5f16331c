import type { Page } from '@playwright/test';
import { DAY, HOUR } from '../../domain/time';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const loader = (page: Page) => page.getByRole('button', { name: /^LD-01/ });
const save = (page: Page) => page.getByRole('button', { name: 'Save' }).click();

async function typeTime(page: Page, field: string, time: string) {
  await page
    .getByRole('radiogroup', { name: field, exact: true })
    .getByRole('radio', { name: 'At a time' })
    .click();
  await page.getByLabel(`${field}: time`).fill(time);
}

test('a unit set down for 2 h of a 10 h shift shows 80% availability', async ({ mine, open, advance }) => {
  await mine.manager.send('mine', 'update', mine.manager.records.all('mine')[0]!.id, { shiftHours: 10 });
  await advance(3 * HOUR);
  const s = await open(mine.supervisor, { path: '/fleet' });
  await loader(s).click();
  await typeTime(s, 'From', '0830');
  await s.getByRole('switch', { name: 'It has already ended' }).click();
  await typeTime(s, 'To', '10:30');
  await save(s);
  await expect(s.getByText('Choose a reason')).toBeVisible();
  await expectAccessible(s);
  await s.getByLabel('Reason').selectOption({ label: 'Hydraulics' });
  await save(s);

  await expect(loader(s)).toContainText('Downtime2 hAvailability80%');
  await expectAccessible(s);
  await s.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(s.getByRole('button', { name: /^Availability/ })).toContainText('80%');
});

test('a status set with no signal shows at once, marked as unsent, and then reaches the others', async ({
  mine,
  open,
  signal,
  advance,
}) => {
  const s = await open(mine.supervisor, { path: `/fleet?equipmentId=${mine.loaderId}`, size: 'desk' });
  const m = await open(mine.manager, { path: '/fleet' });
  await mine.a.create('delay', { category: 'other', equipmentId: mine.loaderId, note: 'Cracked mirror' });
  await expect(s.getByText('Cracked mirror')).toBeVisible();
  await s.getByRole('button', { name: 'Set status' }).click();
  await signal(s, 'off');
  await s.getByRole('radio', { name: 'Maintenance' }).click();
  await s.getByLabel('Reason').selectOption({ label: 'Planned service' });
  await s.getByLabel('Details').fill('500 hours');
  await save(s);
  await expect(loader(s)).toContainText(/Planned service: 500 hours.*Queued/);

  await advance(HOUR);
  await signal(s, 'on');
  await expect(loader(m)).toContainText(/Maintenancefor 1 h.*Planned service: 500 hours/);
  await expect(loader(s)).not.toContainText('Queued');
});

test('an old shift’s hours are read-only to a supervisor, and a Manager can correct them', async ({
  mine,
  open,
  advance,
}) => {
  await mine.supervisor.create('equipmentEvent', { equipmentId: mine.loaderId, status: 'available' });
  for (let day = 0; day < 2; day++) {
    await advance(DAY);
    await mine.supervisor.create('attendance', {});
  }
  const [s, m] = [
    await open(mine.supervisor, { path: '/fleet' }),
    await open(mine.manager, { path: '/fleet' }),
  ];
  for (const page of [s, m]) {
    for (const shift of [
      'Night shift · Fri 8',
      'Day shift · Fri 8',
      'Night shift · Thu 7',
      'Day shift · Thu 7',
    ]) {
      await page.getByRole('button', { name: 'Previous shift' }).click();
      await expect(page.getByRole('button', { name: `Shift: ${shift} Jan` })).toBeVisible();
    }
    await expect(loader(page)).toContainText('Availability100%');
    await loader(page).click();
  }
  await expect(s.getByRole('dialog')).toContainText('This shift is closed');
  await expect(s.getByRole('button', { name: 'Save' })).toBeHidden();

  await m.getByLabel('Reason').selectOption({ label: 'Tyres' });
  await m.getByLabel('From: time').fill('12:00');
  await m.getByLabel('To: time').fill('15:00');
  await save(m);
  await expect(loader(m)).toContainText(/Available.*Downtime3 hAvailability75%/);
});
