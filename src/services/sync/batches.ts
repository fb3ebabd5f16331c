import { LIMITS } from '../../../domain/limits';
import type { PushItem } from '../../../domain/wire';

/** A character is at most three bytes, which leaves a quarter of the limit to spare. */
const MOST_CHARACTERS = LIMITS.bodyBytes / 4;

export function fitsInBatch(item: PushItem): boolean {
  return JSON.stringify(item).length <= MOST_CHARACTERS;
}

/** As many of the first entries as one request may carry. */
export function firstBatch<T extends { item: PushItem }>(entries: T[], mostItems: number): T[] {
  const batch: T[] = [];
  let characters = 0;
  for (const entry of entries.slice(0, mostItems)) {
    characters += JSON.stringify(entry.item).length;
    if (characters > MOST_CHARACTERS && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}
