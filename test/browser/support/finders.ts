import { expect, type Locator, type Page } from '@playwright/test';
import type { Records } from '../../../domain/RecordStore';
import type { TestClient } from '../../support/client';

type Within = Page | Locator;

export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (within: Within, name: string) => within.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const dialog = (within: Within, name: string | RegExp) => within.getByRole('dialog', { name });

/** Waits for what this person pulls from the server to match. */
export function onServer(client: TestClient, select: (records: Records) => unknown) {
  return expect.poll(async () => {
    await client.pull();
    return select(client.records);
  });
}
