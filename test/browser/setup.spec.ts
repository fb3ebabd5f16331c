import type { Page } from '@playwright/test';
import { DAY } from '../../domain/time';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field, onServer } from './support/finders';
import { openTab } from './support/operator';
import { signInOnScreen } from './support/signIn';
import { expect, test } from './support/test';

async function paste(page: Page, text: string) {
  await button(page, 'Paste list').click();
  await field(page, 'Rows from a spreadsheet').fill(text);
}

test('a new Manager is asked for a first working place, which shows on the board as idle', async ({
  open,
  server,
}) => {
  const page = await open(null);
  await signInOnScreen(page, server, 'efua@new-mine.example');
  await expect(page.getByRole('heading', { name: 'Add your first working place' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add place').click();
  await field(page, 'Level').fill('4');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription('Name is required');
  await field(page, 'Name').fill('L4 Heading 12');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Level')).toHaveValue('4');
  await page.keyboard.type('L4 Stope 3\n');
  await expect(page.getByText('L4 Stope 3 added')).toBeVisible();
  await expect(field(page, 'Name')).toBeFocused();

  await field(page, 'Name').fill(' l4 heading 12');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription(/already a working place/);
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await openTab(page, 'Shift Board');
  await expect(button(page, /L4 Heading 12/)).toContainText(/idle/i);
});

test('pasted lists lead step by step to Plan, and pasting twice adds nothing twice', async ({
  open,
  mine,
  server,
}) => {
  const page = await open(mine.manager, { path: '/setup', size: 'desk' });
  await paste(page, 'Places, March\n\nTYPE\tName\tLevel\nStope\tGalería 3\t5\nHeading\tl4 heading 12\t4');
  await button(page, 'Add 1 place').click();
  await button(page, 'Next: Units').click();

  const units = 'Code;Kind;Capacity\nLH-07;LHD;14,5\nDJ-02;Jumbo;\nTR-01;Dump truck;40';
  await paste(page, units.replace('Jumbo', 'Jmubo'));
  await expect(dialog(page, 'Paste units')).toContainText(
    /Line 3: DJ-02, Jmubo“Jmubo” is not a kind of unit/,
  );
  await expectAccessible(page);
  await button(page, 'Add 2 units').click();
  await expect(page.getByText('2 already there')).toBeVisible();
  await field(page, 'Rows from a spreadsheet').fill(units);
  await button(page, 'Add 1 unit').click();
  await paste(page, units);
  await expect(page.getByText('3 already there')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Next: Mine').click();
  await button(page, 'Next: Crews').click();
  await button(page, 'Next: People').click();
  await paste(page, '"Mensah, Ama",Ama@Mine.example,Shift boss,Crew A');
  await button(page, 'Invite 1 person').click();
  await expect(button(page, /Mensah, Ama/)).toContainText('Supervisor · Crew A');
  await server.smtp.waitForMail('ama@mine.example');
  await onServer(mine.manager, (records) =>
    Object.fromEntries(records.all('equipment').map(({ code, capacityT }) => [code, capacityT])),
  ).toEqual({ 'LD-01': 10, 'LH-07': 14.5, 'DJ-02': null, 'TR-01': 40 });

  await button(page, 'Plan a shift').click();
  await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
});

test('a unit can be edited and deleted, but one with tasks only archived', async ({ open, mine }) => {
  await mine.addTask();
  await mine.manager.create('equipment', { code: 'TR-09', kind: 'truck' });
  const page = await open(mine.manager, { path: '/setup' });
  await openTab(page, 'Units');
  await button(page, /TR-09/).click();
  await field(page, 'Capacity').fill('14,500');
  await button(page, 'Save').click();
  await button(page, '14.5 t').click();
  await button(page, 'Save').click();
  await button(page, /TR-09 Truck · 14.5 t/).click();
  await button(page, 'Delete').click();
  await button(dialog(page, 'Delete TR-09?'), 'Delete').click();

  await button(page, /LD-01/).click();
  await button(page, 'Delete').click();
  await button(dialog(page, 'LD-01 cannot be deleted'), 'Archive').click();
  await expect(button(page, /LD-01/)).toContainText('Archived');
  await onServer(mine.manager, (records) => records.all('equipment')).toMatchObject([
    { code: 'LD-01', archived: true },
  ]);
});

test('Archive is also offered when only the server knows of a place’s old tasks', async ({
  open,
  mine,
  advance,
}) => {
  await mine.addTask();
  await advance(3 * DAY);
  const page = await open(mine.manager, { path: '/setup' });
  await button(page, /L4 Heading 12/).click();
  await button(page, 'Delete').click();
  await button(dialog(page, 'Delete L4 Heading 12?'), 'Delete').click();
  await expect(page.getByText('L4 Heading 12 has tasks, so it can only be archived')).toBeVisible();
  await button(page, 'Archive').click();
  await expect(button(page, /L4 Heading 12/)).toContainText('Archived');
});

test('deleting an unused mine frees someone who signed in before their invitation', async ({
  open,
  mine,
  server,
}) => {
  const email = 'early@mine.example';
  const page = await open(email, { path: '/setup' });
  await mine.manager.create('user', { email, displayName: 'Early', role: 'operator' });
  await openTab(page, 'Mine');
  await button(page, /Delete this mine/).click();
  await button(page, 'Delete mine').click();
  await signInOnScreen(page, server, email);
  await expect(page.getByRole('tab', { name: 'My Tasks' })).toBeVisible();
});

test('a new zone and pattern lay the shifts out again, and overlapping ones are refused', async ({
  open,
  mine,
}) => {
  const page = await open(mine.manager, { path: '/setup' });
  await openTab(page, 'Mine');
  await button(page, /Shift pattern/).click();
  await button(dialog(page, 'Edit mine'), /Time zone/).click();
  await page.getByPlaceholder('Search').fill('australia western');
  await page.getByRole('radio', { name: 'Australia/Perth' }).click();
  await field(page, 'Shifts start at').fill('7, 25:00');
  await button(page, 'Save').click();
  await expect(field(page, 'Shifts start at')).toHaveAccessibleDescription(/a time like 06:00/);
  await field(page, 'Shifts start at').fill('7 am, 1500 and 23.00');
  await expect(field(page, 'Shift length')).toHaveAccessibleDescription(/would overlap/);
  await field(page, 'Shift length').fill('8');
  await button(page, 'Save').click();

  await openTab(page, 'Plan');
  await expect(button(page, /^Shift: Afternoon shift/)).toContainText('15:00–23:00 · now');
});

test('a deactivated person is signed out, and the last Manager cannot step down', async ({ open, mine }) => {
  const phone = await open(mine.a);
  const page = await open(mine.manager, { path: '/setup' });
  await openTab(page, 'People');
  await button(page, /Abena/).click();
  await button(page, 'Deactivate').click();
  await button(dialog(page, 'Deactivate Abena?'), 'Deactivate').click();
  await expect(button(page, /Abena/)).toContainText('Deactivated');
  await expect(phone.getByLabel('Work email')).toBeVisible();

  await button(page, /manager@/).click();
  await page.getByRole('radio', { name: 'Operator' }).click();
  await button(page, 'Save').click();
  await expect(dialog(page, 'Edit person')).toContainText('The mine needs an active Manager');
});
