import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { HOUR, MINUTE } from '../../domain/time';
import type { TestMine } from '../support/mine';
import { expectAccessible } from './support/accessibility';
import { reopen, waitUntilInstalled } from './support/devices';
import { expect, test } from './support/test';

const tile = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });

async function muck(mine: TestMine, qty: number, note = '') {
  const taskId = await mine.addTask();
  await mine.publish();
  await mine.a.act(taskId, { action: 'start' });
  await mine.a.act(taskId, { action: 'complete', qty, note });
  return taskId;
}

test('the Dashboard starts empty, keeps itself current, and a tile opens the board behind it', async ({
  mine,
  open,
}) => {
  const s = await open(mine.supervisor, { path: '/dashboard', size: 'desk' });
  await expect(s.getByRole('heading', { name: 'No completed shifts yet' })).toBeVisible();

  const placeId = await mine.manager.create('place', { name: 'L5 Ramp', level: 'L5', type: 'ramp' });
  await mine.addTask({ placeId, activity: 'drill', unit: 'm', targetQty: 4, equipmentId: null });
  await muck(mine, 85);
  await expect(tile(s, 'Tonnes moved')).toContainText('85 t');
  await expect(tile(s, 'Tasks completed')).toContainText('1 / 2');
  await expect(s.getByRole('group', { name: 'Tonnes moved by shift' })).toContainText(
    '85 tDay shift · 7 Jan · so far',
  );
  await expect(s.getByRole('group', { name: 'Plan attainment' }).getByRole('listitem')).toHaveText([
    'Tonnes85 of 10085%',
    'Metres0 of 40%',
  ]);

  await tile(s, 'Metres advanced').click();
  await expect(s).toHaveURL(/\/board\?.*focus=metres/);
  await expect(s.getByRole('button', { name: /L5 Ramp/ })).toBeVisible();
  await expect(s.getByRole('button', { name: /L4 Heading 12/ })).toBeHidden();
});

test('the last figures stay readable with no signal, and say how old they are', async ({
  mine,
  open,
  signal,
  advance,
}) => {
  await muck(mine, 85);
  let s = await open(mine.supervisor, { path: '/dashboard', serviceWorkers: 'allow' });
  await expect(tile(s, 'Tonnes moved')).toContainText('85 t');
  await waitUntilInstalled(s);
  await s.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('"pareto"')));
  await signal(s, 'off');
  await muck(mine, 15);
  await advance(25 * MINUTE);

  s = await reopen(s);
  await s.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(s.getByText(/These figures are 2[56] min old/)).toBeVisible();
  await expect(tile(s, 'Tonnes moved')).toContainText('85 t');
  await s.getByRole('radio', { name: '30 days' }).click();
  await expect(s.getByRole('heading', { name: 'No signal' })).toBeVisible();
  await s.getByRole('radio', { name: '7 days' }).click();

  await signal(s, 'on');
  await expect(tile(s, 'Tonnes moved')).toContainText('100 t');
  await expect(s.getByText(/These figures are/)).toBeHidden();
});

test('a Manager’s correction changes a closed shift’s figures, and a supervisor’s is refused', async ({
  mine,
  open,
  advance,
}) => {
  const taskId = await muck(mine, 85);
  await advance(13 * HOUR);
  const m = await open(mine.manager, { path: '/dashboard' });
  await expect(tile(m, 'Tonnes moved')).toContainText('85 t');
  const correction = { action: 'correct', qty: 58, note: 'Weighbridge' };
  expect(await mine.supervisor.act(taskId, correction)).toMatchObject({ code: 'shift_closed' });
  await mine.manager.act(taskId, correction);
  await expect(tile(m, 'Tonnes moved')).toContainText('58 t');
});

test('a chart spells out the shift that is tapped, or stepped to by keyboard', async ({
  mine,
  open,
  advance,
}) => {
  await muck(mine, 85);
  await advance(11 * HOUR);
  await mine.b.create('attendance', {});
  const s = await open(mine.supervisor, { path: '/dashboard', hasTouch: true });
  const chart = s.getByRole('group', { name: 'Tonnes moved by shift' });
  await expect(chart.locator('svg')).toBeVisible();
  await chart.getByRole('img').tap({ position: { x: 20, y: 40 } });
  await expect(chart).toContainText('85 tDay shift');
  await s.getByRole('button', { name: 'Next shift' }).press('Enter');
  await expect(chart).toContainText('0 tNight shift');
});

test('dates chosen on the calendar are the mine’s, whatever the device’s zone', async ({ mine, open }) => {
  await muck(mine, 85);
  const s = await open(mine.supervisor, { path: '/dashboard', timezoneId: 'Pacific/Auckland' });
  await expect(s.getByText('1 Jan – 7 Jan 2027')).toBeVisible();
  await s.getByRole('button', { name: 'Choose dates' }).click();
  const january = (day: number) => s.getByTestId(`react-native-paper-dates-day-2027-0-${day}`);
  await expect(january(4)).toBeVisible();
  await s.getByLabel('First date').fill('2020-01-01');
  await s.getByRole('button', { name: 'Show these dates' }).click();
  await expect(s.getByText('A range can be at most 5 years')).toBeVisible();

  await january(4).click();
  await january(6).click();
  await expectAccessible(s);
  await s.getByRole('button', { name: 'Show these dates' }).click();
  await expect(s.getByText('4 Jan – 6 Jan 2027')).toBeVisible();
  await expect(s.getByRole('heading', { name: 'No completed shifts yet' })).toBeVisible();
});

test('the range exports as CSV in which a note stays text', async ({ mine, open }) => {
  await muck(mine, 85, '=Très humide');
  await mine.a.create('attendance', {});
  await mine.a.create('delay', { category: 'no_services', note: 'No water' });
  const s = await open(mine.supervisor, { path: '/dashboard' });
  await s.getByRole('button', { name: 'Export' }).click();

  for (const [kind, row] of Object.entries({
    tasks: { Place: 'L4 Heading 12', Operator: 'Abena', Actual: '85', Notes: "'=Très humide" },
    delays: { Category: 'No services', Note: 'No water' },
    attendance: { Name: 'Abena', 'Clock in': '2027-01-07 08:00' },
  })) {
    const downloading = s.waitForEvent('download');
    await s.getByRole('button', { name: `Export ${kind}` }).click();
    const download = await downloading;
    const text = await readFile(await download.path(), 'utf8');
    expect(download.suggestedFilename()).toBe(`caplamp-${kind}-2027-01-01-to-2027-01-07.csv`);
    expect(text.startsWith('\uFEFFShift date,')).toBe(true);
    expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([row]);
  }
});
