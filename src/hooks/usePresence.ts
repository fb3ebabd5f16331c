import { useQuery } from '@tanstack/react-query';
import type { PresenceReply } from '../../domain/wire';
import { useWorkspace } from './useDevice';

const POLL_MS = 15_000;

/** When each person's device last reached the server, by user id. */
export function usePresence(): PresenceReply['lastHeard'] | undefined {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: ['presence'],
    queryFn: async () => (await api.presence()).lastHeard,
    staleTime: POLL_MS,
    refetchInterval: POLL_MS,
  }).data;
}
