import type { ReactElement } from 'react';

import { ClientMessagesScreen } from '@/screens/client/ClientMessagesScreen';
import { TeamMessagesScreen } from '@/screens/team/TeamMessagesScreen';
import { useIsClient } from '@/stores/sessionStore';

export function MessagesScreen(): ReactElement {
  return useIsClient() ? <ClientMessagesScreen /> : <TeamMessagesScreen />;
}
