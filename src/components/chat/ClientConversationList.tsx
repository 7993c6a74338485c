import { Text } from 'react-native';

import { Card } from '@/components/shared/layout/Card';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { SECTION_LABELS } from '@/lib/features/chat/labels';
import { useConversationListQuery } from '@/lib/features/chat/queries';

import { ConversationRow } from './ConversationRow';

/** One client's conversations, for a team member. The rows are siblings in the parent's column. */
export function ClientConversationList({ clientId }: { clientId: string }) {
  const conversationsQuery = useConversationListQuery({ clientId });

  return (
    <QueryBoundary query={conversationsQuery} skeleton={<Skeleton cardCount={1} />}>
      {({ pages }) => {
        const conversations = pages.flatMap((page) => page.items);
        return conversations.length === 0 ? (
          <Card>
            <Text className="text-sm text-muted">
              Only the team members assigned to this client take part in their chats.
            </Text>
          </Card>
        ) : (
          conversations.map((conversation) => (
            <ConversationRow
              key={conversation.id}
              conversation={conversation}
              title={SECTION_LABELS[conversation.section]}
            />
          ))
        );
      }}
    </QueryBoundary>
  );
}
