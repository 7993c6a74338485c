import type { ReactElement } from 'react';

import { ClientMessagesScreen } from '@/screens/client/ClientMessagesScreen';
import { TeamMessagesScreen } from '@/screens/team/TeamMessagesScreen';
import { useCurrentUser } from '@/stores/sessionStore';

export function MessagesScreen(): ReactElement {
  return useCurrentUser().role === 'client' ? <ClientMessagesScreen /> : <TeamMessagesScreen />;
}
