import { Text, View } from 'react-native';

import { TextButton } from '@/components/shared/buttons/TextButton';
import { formatTime } from '@/lib/core/formatting/dates';
import { formatPercent, joinDetails } from '@/lib/core/formatting/text';
import { useIsOnline } from '@/lib/core/network';
import { discardMessage, retryMessage } from '@/lib/features/chat/outbox';
import type { TimelineMessage } from '@/lib/features/chat/timeline';
import { type OutgoingMessage, useUploadProgressStore } from '@/stores/outboxStore';

interface MessageStatusProps {
  message: TimelineMessage;
  isSeen: boolean;
}

export function MessageStatus({ message, isSeen }: MessageStatusProps) {
  switch (message.state) {
    case 'pending':
      return <PendingStatus messageId={message.id} />;
    case 'failed':
      return <FailedStatus message={message} />;
    case 'sent': {
      const isEdited = message.editedAt !== null && !message.deleted;
      return (
        <Text className="text-xs text-muted">
          {joinDetails(formatTime(message.sentAt), isEdited && 'edited', isSeen && 'Seen')}
        </Text>
      );
    }
  }
}

function PendingStatus({ messageId }: { messageId: string }) {
  const isOnline = useIsOnline();
  const uploadedFraction = useUploadProgressStore((progress) => progress[messageId]);
  const progressText =
    uploadedFraction === undefined ? 'Sending…' : `Uploading ${formatPercent(uploadedFraction)}`;

  return (
    <Text className="text-xs text-muted">
      {isOnline ? progressText : 'Will send when you’re online'}
    </Text>
  );
}

function FailedStatus({ message: { id, failureReason } }: { message: OutgoingMessage }) {
  return (
    <>
      {failureReason !== undefined && (
        <Text className="text-right text-xs text-danger">{failureReason}</Text>
      )}
      <View className="flex-row flex-wrap justify-end gap-x-5">
        <TextButton label="Discard" color="muted" onPress={() => discardMessage(id)} />
        <TextButton
          label="Not sent. Tap to retry"
          icon="refresh"
          color="danger"
          onPress={() => retryMessage(id)}
        />
      </View>
    </>
  );
}
