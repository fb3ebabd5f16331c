import { expect, it } from 'vitest';
import { dotted } from '../../../../domain/descriptions';
import { syncHeadline } from './syncHeadline';

it.each([
  ['All synced', 'synced', 0, 0],
  ['Syncing · 2 unsynced changes', 'syncing', 2, 0],
  ['No signal', 'noSignal', 0, 0],
  ['No signal · 1 unsynced change', 'noSignal', 1, 0],
  ['No signal · 1 refused · 1,000 unsynced changes', 'noSignal', 1000, 1],
  ['Sync failed · 3 unsynced changes', 'serverError', 3, 0],
  ['2 changes refused', 'refused', 0, 2],
] as const)('the unsynced banner can read “%s”', (words, state, unsynced, refused) => {
  const { title, waiting } = syncHeadline({ state, unsynced, refused });
  expect(dotted(title, waiting)).toBe(words);
});
