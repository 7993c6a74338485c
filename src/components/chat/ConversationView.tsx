import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/components/shared/layout/useBottomInset';
import type { TimelineMessage } from '@/lib/features/chat/timeline';
import type { Conversation, Message } from '@/lib/features/chat/types';

import { EditMessageSheet } from './EditMessageSheet';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';

export function ConversationView({ conversation }: { conversation: Conversation }) {
  const [menuMessage, setMenuMessage] = useState<TimelineMessage>();
  const [editedMessage, setEditedMessage] = useState<Message>();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, for which the composer already has padding.
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <MessageList conversation={conversation} onOpenMenu={setMenuMessage} />
      <MessageComposer conversationId={conversation.id} />
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          onEdit={setEditedMessage}
          onClose={() => setMenuMessage(undefined)}
        />
      )}
      {editedMessage && (
        <EditMessageSheet message={editedMessage} onClose={() => setEditedMessage(undefined)} />
      )}
    </KeyboardAvoidingView>
  );
}
