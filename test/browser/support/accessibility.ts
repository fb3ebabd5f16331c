import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on anything that axe finds against WCAG 2.2 A and AA in what the page shows now. */
export async function expectAccessible(page: Page) {
  // Axe would skip what the double-tap guard has disabled, and misread the contrast of a sheet that is fading in.
  await expect(page.locator('div[aria-disabled="true"]:not([role])')).toHaveCount(0);
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) => playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
  // Legacy mode spares a second page, which only frames from other origins need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
  expect(found).toEqual([]);
}
