import { useCallback } from 'react';
import { useHaptics } from '../../hooks/useHaptics';
import { useSend } from '../../hooks/useSend';

export type Changes = Parameters<ReturnType<typeof useSend>['sendAll']>[0];

/** Stores changes, with a buzz that can be felt through a glove. Resolves to why they were not saved, if not. */
export function useSave(): (changes: Changes) => Promise<string | undefined> {
  const { sendAll } = useSend();
  const buzz = useHaptics();
  return useCallback(
    async (changes) => {
      const result = await sendAll(changes);
      if (!result.ok) buzz('warning');
      else if (result.itemIds.length > 0) buzz('tap');
      return result.ok ? undefined : result.reason;
    },
    [sendAll, buzz],
  );
}
