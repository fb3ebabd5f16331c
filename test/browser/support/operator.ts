import { expect, type Page } from '@playwright/test';
import type { TestMine } from '../../support/mine';
import { button, dialog, field, tab } from './finders';

export const MUCK = 'Muck at L4 Heading 12';
export const DRILL = 'Drill at L5 Stope 3';

export const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const syncStrip = (page: Page) => button(page, /^Sync status/);
export const openTab = (page: Page, name: string) => tab(page, name).click();
export const addLoad = (page: Page) => button(page, /^\+ 1 load/).click();

export function expectBanner(page: Page, words: string) {
  return expect(syncStrip(page)).toHaveAccessibleName(`Sync status: ${words}`);
}

export async function start(page: Page, task: string, word = 'Start') {
  await button(page, `${word} ${task}`).click();
  await expect(card(page, task)).toContainText('In progress');
}

export async function pause(page: Page, ...answers: string[]) {
  await button(page, 'Pause').click();
  for (const answer of answers) await button(dialog(page, 'Pause task'), answer).click();
  await expect(dialog(page, 'Pause task')).toBeHidden();
}

export async function openComplete(page: Page) {
  await button(page, 'Complete').click();
  return dialog(page, 'Complete task');
}

export async function complete(page: Page, typed?: string) {
  const sheet = await openComplete(page);
  if (typed) await field(sheet, 'Quantity').fill(typed);
  await button(sheet, 'Complete').click();
  await expect(sheet).toBeHidden();
}

/** A second task for A: 60 holes with a drill jumbo. */
export async function addDrilling(mine: TestMine, overrides = {}) {
  const placeId = await mine.manager.create('place', { name: 'L5 Stope 3', level: '5', type: 'stope' });
  const equipmentId = await mine.manager.create('equipment', { code: 'DJ-02', kind: 'drill_jumbo' });
  const work = { placeId, equipmentId, activity: 'drill', targetQty: 60, unit: 'holes', priority: 4 };
  return { id: await mine.addTask({ ...work, ...overrides }), placeId, equipmentId };
}
