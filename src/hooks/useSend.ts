import type { Sender } from '../services/sync/Sender';
import { useWorkspace } from './useDevice';

export function useSend(): Pick<Sender, 'send' | 'sendAll' | 'check' | 'newId'> {
  return useWorkspace().sender;
}
