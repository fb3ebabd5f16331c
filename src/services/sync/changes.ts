import type { ChangeRequest } from '../../../domain/payloads';
import type { PushItem, RejectionCode } from '../../../domain/wire';

/** `recordId` names the record to update or delete. A create without one is given one. */
export type Change = ChangeRequest & { recordId?: string };

export type SendResult =
  | { ok: true; recordIds: string[]; itemIds: string[] }
  | { ok: false; code: RejectionCode | 'not_stored'; reason: string; index: number };

/** An item with what it does in plain words, fixed at the tap because its records may leave the device. */
export type DescribedItem = PushItem & { summary: string };

export type WaitingItem = DescribedItem & { tries: number; lastError: string | null };

/** The device sends these by itself, so they are nobody's unsynced changes. */
export function isReceipt({ entity, payload }: PushItem): boolean {
  return entity === 'notice' && (payload as { action?: string }).action === 'delivered';
}
