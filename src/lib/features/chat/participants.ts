import { useIsRealtimeConnected } from '@/lib/core/realtime';
import { useIsClient } from '@/stores/sessionStore';

import type { Conversation, Participant } from './types';

/** Returns the other side of a conversation: the team for the client, the client for the team. */
export function useCounterparts(conversation: Conversation | undefined): Participant[] {
  const isClient = useIsClient();
  // Without a socket, cached presence says nothing about now.
  const isConnected = useIsRealtimeConnected();
  return (conversation?.participants ?? [])
    .filter(({ role }) => (role === 'client') !== isClient)
    .map((participant) => ({ ...participant, online: participant.online && isConnected }));
}
