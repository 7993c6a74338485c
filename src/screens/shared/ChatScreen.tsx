import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConversationStatus } from '@/components/chat/ConversationStatus';
import { ConversationView } from '@/components/chat/ConversationView';
import { MessageSkeleton } from '@/components/chat/MessageSkeleton';
import { IconButton } from '@/components/shared/buttons/IconButton';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { SECTION_LABELS } from '@/lib/features/chat/labels';
import { useConversationQuery } from '@/lib/features/chat/queries';
import { useIsClient } from '@/stores/sessionStore';

export function ChatScreen({ route }: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const navigation = useNavigation();
  const isClient = useIsClient();
  const conversationQuery = useConversationQuery(route.params.conversationId);
  const { data } = conversationQuery;
  const title = data && (isClient ? SECTION_LABELS[data.section] : data.clientName);

  return (
    <ScreenLayout
      title={title ?? 'Chat'}
      subtitle={data && <ConversationStatus conversation={data} />}
      actions={
        data &&
        !isClient && (
          <IconButton
            label="Book a meeting"
            icon="calendar-outline"
            variant="tinted"
            onPress={() => navigation.navigate('EventForm', { clientId: data.clientId })}
          />
        )
      }
      background="surface"
    >
      <QueryBoundary query={conversationQuery} skeleton={<MessageSkeleton />}>
        {(conversation) => <ConversationView key={conversation.id} conversation={conversation} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
