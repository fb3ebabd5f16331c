import type { Page } from '@playwright/test';
import { shiftAt } from '../../domain/shifts';
import { reopen, waitUntilInstalled } from './support/devices';
import { button, dialog, field } from './support/finders';
import {
  addDrilling,
  addLoad,
  complete,
  DRILL,
  expectBanner,
  MUCK,
  openTab,
  pause,
  start,
} from './support/operator';
import { expect, test } from './support/test';

const SUPPORT = 'Support at L4 Heading 12';

/** The night of 7 January: afternoon times are that day's, morning ones the next day's. */
const when = (time: string) => Date.parse(`2027-01-0${time < '12:00' ? 8 : 7}T${time}:00Z`);
const span = (from: string, to: string) => (when(to) - when(from)) / 60_000;
/** Each tap comes a few seconds after the minute that the clock was moved to. */
const about = (minutes: number) => expect.closeTo(minutes, 0);
const minuteOf = (at: string | null) => at?.slice(11, 16);

test.use({ startAt: '2027-01-07T17:40:00.000Z' });

test('a whole night shift with no signal and two restarts arrives with every tonne and minute', async ({
  mine,
  server,
  open,
  signal,
  advance,
}) => {
  test.slow();
  const shiftId = shiftAt(mine.manager.records, '2027-01-07T18:00:00.000Z')!.id;
  await mine.manager.send('equipment', 'update', mine.loaderId, { capacityT: 10.2 });
  const muck = await mine.addTask({ shiftId, targetQty: 300, priority: 1 });
  const drill = await addDrilling(mine, { shiftId });
  const support = await mine.addTask({
    shiftId,
    activity: 'support',
    unit: 'bolts',
    targetQty: 40,
    equipmentId: null,
    priority: 5,
  });
  await mine.publish(shiftId);

  let page: Page = await open(mine.a, { colorScheme: 'dark', serviceWorkers: 'allow' });
  await waitUntilInstalled(page);
  await expectBanner(page, 'All synced');
  await signal(page, 'off');

  let made = 0;
  async function at(time: string, act: () => Promise<unknown>, { times = 1, changes = times } = {}) {
    await advance(when(time) + 2000 - server.clock.now());
    for (let done = 0; done < times; done++) await act();
    made += changes;
    await expectBanner(page, `No signal · ${made} unsynced change${made === 1 ? '' : 's'}`);
  }
  const tap = (name: string | RegExp) => () => button(page, name).click();
  const restart = async () => (page = await reopen(page));

  await at('17:48', tap('Got it'));
  await at('17:50', tap('Clock in'));
  await at('18:20', () => start(page, MUCK));
  await at('19:00', () => addLoad(page), { times: 13 });
  await at('19:30', tap(/^Undo/));
  await at('20:05', () => pause(page, 'Ventilation'));
  await at('20:40', () => start(page, MUCK, 'Resume'));
  await at('21:30', () => addLoad(page), { times: 10 });
  await at('21:45', restart, { changes: 0 });
  await at('21:50', tap('Undo, back to 214.2 t'));
  await at(
    '22:10',
    async () => {
      await button(page, `Start ${DRILL}`).click();
      await button(dialog(page, 'Switch task'), 'Waiting for blast').click();
    },
    { changes: 2 },
  );
  await at('23:00', tap('+ 1 hole'), { times: 30 });
  await at('23:45', () => pause(page, 'Meal break'));
  await at('00:15', restart, { changes: 0 });
  await at('00:30', () => start(page, DRILL, 'Resume'));
  await at('01:30', tap('+ 1 hole'), { times: 20 });
  await at('02:00', () => complete(page, '58'));
  await at('02:15', () => start(page, MUCK, 'Resume'));
  await at('02:30', async () => {
    await openTab(page, 'Report');
    await page.getByRole('radio', { name: 'No services' }).click();
    await field(page, 'What happened (optional)').fill('No water at the face');
    await button(page, 'Send report').click();
  });
  await at('02:50', tap('End No services report'));
  await openTab(page, 'My Tasks');
  await at('03:20', () => addLoad(page), { times: 8 });
  await at('03:40', () => complete(page));
  await at('04:00', () => start(page, SUPPORT));
  await at('05:30', tap('+ 1 bolt'), { times: 17 });
  await at(
    '06:10',
    async () => {
      await button(page, 'Clock out').click();
      await button(page, 'Pause and clock out').click();
    },
    { changes: 2 },
  );
  await at('06:15', async () => {
    await button(page, 'Report my total').click();
    await field(page, 'Quantity').fill('19');
    await button(page, 'Send total').click();
  });
  expect(made).toBeGreaterThan(100);
  await expect(page.getByText(/Out 06:10 · 12 h (19|20) min/)).toBeVisible();

  await advance(when('08:30') - server.clock.now());
  await signal(page, 'on');
  await expectBanner(page, 'All synced');

  await mine.supervisor.pull();
  const { records } = mine.supervisor;
  const tonnes = ((13 - 1 + 10 - 1 + 8) * 102) / 10;
  expect([muck, drill.id, support].map((id) => records.get('task', id))).toMatchObject([
    {
      status: 'done',
      actualQty: tonnes,
      activeMinutes: about(span('18:20', '20:05') + span('20:40', '22:10') + span('02:15', '03:40')),
    },
    { status: 'done', actualQty: 58, activeMinutes: about(span('22:10', '23:45') + span('00:30', '02:00')) },
    { status: 'paused', actualQty: 19, activeMinutes: about(span('04:00', '06:10')) },
  ]);
  expect(
    records
      .all('delay')
      .sort((a, b) => a.startAt.localeCompare(b.startAt))
      .map(({ category, startAt, endAt }) => [category, minuteOf(startAt), minuteOf(endAt)]),
  ).toEqual([
    ['ventilation', '20:05', '20:40'],
    ['waiting_blast', '22:10', '02:15'],
    ['meal_break', '23:45', '00:30'],
    ['no_services', '02:30', '02:50'],
    ['shift_change', '06:10', '06:10'],
  ]);
  expect(
    records
      .all('attendance')
      .map((spell) => [spell.shiftId, minuteOf(spell.clockIn), minuteOf(spell.clockOut), spell.autoClosed]),
  ).toEqual([[shiftId, '17:50', '06:10', false]]);
  const { body } = await mine.supervisor.get('/history/dashboard?from=2027-01-07&to=2027-01-07');
  expect(body.totals).toMatchObject({ tonnes, tasksDone: 2, tasksPlanned: 3 });
  expect(body.pareto[0]).toMatchObject({ category: 'waiting_blast', minutes: about(span('22:10', '02:15')) });
});
