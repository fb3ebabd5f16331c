import type { Outcome } from '../services/sync/Outcomes';
import { useWorkspace } from './useDevice';
import { useObservable } from './useObservable';

export function useOutcomes(): { outcomes: Outcome[]; dismiss: (outcome: Outcome) => Promise<void> } {
  const { list, dismiss } = useWorkspace().outcomes;
  return { outcomes: useObservable(list), dismiss };
}
