import { Fragment, type ReactElement } from 'react';

import { ConversationRow } from '@/components/chat/ConversationRow';
import { TeamPresenceCard } from '@/components/chat/TeamPresenceCard';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { SECTION_LABELS, SECTIONS } from '@/lib/features/chat/labels';
import { useCounterparts } from '@/lib/features/chat/participants';
import { useConversationListQuery } from '@/lib/features/chat/queries';

export function ClientMessagesScreen(): ReactElement {
  const conversationsQuery = useConversationListQuery();
  const items = conversationsQuery.data?.pages[0]?.items ?? [];
  const conversations = SECTIONS.flatMap((section) =>
    items.filter((conversation) => conversation.section === section),
  );
  // The whole team takes part in General.
  const members = useCounterparts(items.find(({ section }) => section === 'general'));
  const onlineCount = members.filter((member) => member.online).length;

  return (
    <ScreenLayout
      title="Messages"
      subtitle={onlineCount > 0 ? `${onlineCount} of your team online` : 'Chat with your team'}
    >
      <QueryBoundary query={conversationsQuery}>
        {() => (
          <ScrollContent onRefresh={conversationsQuery.refetch}>
            <TeamPresenceCard members={members} />
            {conversations.map((conversation) => (
              <Fragment key={conversation.id}>
                <SectionHeading title={SECTION_LABELS[conversation.section]} />
                <ConversationRow conversation={conversation} />
              </Fragment>
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
