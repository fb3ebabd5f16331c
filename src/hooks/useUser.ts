import type { User } from '../../domain/records';
import { useWorkspace } from './useDevice';
import { useObservable } from './useObservable';

export function useUser(): User {
  return useObservable(useWorkspace().user);
}
