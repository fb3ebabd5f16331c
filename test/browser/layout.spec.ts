import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const unbroken = (start: string) => start.padEnd(120, 'W');

/** The starts of the texts that reach past the right of the window. */
function runningOff(page: Page) {
  return page
    .getByText(/WWW/)
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.getBoundingClientRect().right > innerWidth)
        .map((text) => text.textContent?.slice(0, 20)),
    );
}

test('names of 120 letters with no space stay inside the smallest phone', async ({ mine, open }) => {
  const { manager, a, placeId, loaderId } = mine;
  await manager.push([
    manager.item('place', 'update', placeId, { name: unbroken('Place') }),
    manager.item('equipment', 'update', loaderId, { code: unbroken('Unit') }),
    manager.item('user', 'update', a.user.id, { displayName: unbroken('Name') }),
  ]);
  await mine.addTask();
  await mine.publish();
  const page = await open(manager);
  await page.setViewportSize({ width: 320, height: 1600 });

  for (const name of ['Shift Board', 'Plan', 'Fleet']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expect(page.getByText(unbroken('Unit')).filter({ visible: true }).first()).toBeVisible();
    await expect.poll(() => runningOff(page), name).toEqual([]);
  }
});

test('text follows the browser’s default font size', async ({ mine, open }) => {
  const page = await open(mine.a);
  const advice = page.getByText(/^New tasks/);
  await expect(advice).toHaveCSS('font-size', '16px');

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await expect(advice).toHaveCSS('font-size', '32px');
});

test('a search may empty the board while its rows are being measured', async ({ mine, open }) => {
  const page = await open(mine.supervisor, { path: '/board', size: 'desk' });
  for (const width of [1000, 1280, 1000, 1280, 1000, 1280]) {
    await page.getByRole('searchbox').clear();
    await page.getByRole('searchbox').fill('nowhere');
    await page.setViewportSize({ width, height: 800 });
    await expect(page.getByText('No places match')).toBeVisible();
  }
});
