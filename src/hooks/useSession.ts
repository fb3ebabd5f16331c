import { useContext } from 'react';
import type { LastSession } from '../services/Device';
import { SessionContext } from './useDevice';

export function useSession(): { state: 'signedIn' } | { state: 'signedOut'; last: LastSession | null } {
  return useContext(SessionContext);
}
