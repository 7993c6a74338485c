import { type ReactElement, useState } from 'react';

import { ConversationRow } from '@/components/chat/ConversationRow';
import { ChipGroup } from '@/components/shared/buttons/ChipGroup';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { formatNumber } from '@/lib/core/formatting/text';
import { SECTION_LABELS, SECTIONS } from '@/lib/features/chat/labels';
import { useConversationListQuery, useUnreadTotal } from '@/lib/features/chat/queries';
import type { Conversation, ConversationSection } from '@/lib/features/chat/types';

const SECTION_OPTIONS = [
  { value: undefined, label: 'All' },
  ...SECTIONS.map((section) => ({ value: section, label: SECTION_LABELS[section] })),
];

export function TeamMessagesScreen(): ReactElement {
  const [section, setSection] = useState<ConversationSection>();
  const conversationsQuery = useConversationListQuery({ section });
  const unreadTotal = useUnreadTotal();

  return (
    <ScreenLayout
      title="Messages"
      subtitle={unreadTotal ? `${formatNumber(unreadTotal)} unread` : 'Chat with your clients'}
    >
      <PaginatedList
        query={conversationsQuery}
        renderItem={renderConversation}
        header={
          <ChipGroup
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={setSection}
          />
        }
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            message={
              section === 'resume_updates'
                ? 'A client’s Resume Updates chat goes to their writer.'
                : 'Chats appear here when a client is assigned to you.'
            }
          />
        }
      />
    </ScreenLayout>
  );
}

function renderConversation({ item }: { item: Conversation }): ReactElement {
  return <ConversationRow conversation={item} overline={SECTION_LABELS[item.section]} />;
}
