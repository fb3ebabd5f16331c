import { useCallback } from 'react';
import { useWorkspace } from './useDevice';
import { useSelection } from './useSelection';

/** A list of ids that this device keeps for the signed-in user. */
export function useRememberedIds(name: string): [readonly string[], (ids: readonly string[]) => void] {
  const { rememberedIds } = useWorkspace();
  return [
    useSelection(rememberedIds.values, (lists) => lists[name] ?? []),
    useCallback((ids) => rememberedIds.set(name, ids), [rememberedIds, name]),
  ];
}
