import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { requestConfirmation } from '@/lib/core/confirmation';
import { useIsOnline } from '@/lib/core/network';
import type { ScheduleEvent } from '@/lib/features/schedule/eventTypes';
import { useCancelEventMutation } from '@/lib/features/schedule/mutations';

/** The team's commands for an event. */
export function EventActions({ event }: { event: ScheduleEvent }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const cancelMutation = useCancelEventMutation(event.id, closeScreen);
  const isDisabled = !isOnline || cancelMutation.isPending;

  async function cancelEvent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this event?',
      message: `It will be removed from ${event.clientName}’s schedule.`,
      confirmLabel: 'Cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancelMutation.mutate();
  }

  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        label="Move or edit"
        disabled={isDisabled}
        onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
      />
      <ListRow
        icon="close-circle-outline"
        label="Cancel event"
        isDestructive
        trailing={null}
        disabled={isDisabled}
        onPress={() => void cancelEvent()}
      />
    </RowGroup>
  );
}
