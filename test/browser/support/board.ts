import type { Locator, Page } from '@playwright/test';

export const placeRow = (page: Page, name = 'L4 Heading 12') =>
  page.getByRole('button', { name: new RegExp(`^${name}\\b`) });

export const attention = (page: Page) => page.getByRole('region', { name: 'Needs attention' });

export const flag = (page: Page, text: string | RegExp) => attention(page).getByRole('group', { name: text });

/** A task in Place Detail. */
export const taskCard = (page: Page, activity = 'Muck') =>
  page.getByRole('group', { name: activity, exact: true });

export const choice = (within: Page | Locator, name: string) =>
  within.getByRole('radio', { name: new RegExp(`^${name}`) });
