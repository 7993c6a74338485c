import { clsx } from 'clsx';
import { Text, View } from 'react-native';

import { ColorDot } from '@/components/shared/display/ColorDot';
import { Card } from '@/components/shared/layout/Card';
import type { Schema } from '@/lib/api/types';
import { requestConfirmation } from '@/lib/core/confirmation';
import { formatDateTime, formatDay } from '@/lib/core/formatting/dates';
import { joinDetails } from '@/lib/core/formatting/text';
import { useIsOnline } from '@/lib/core/network';
import { APPLICATION_STATUSES } from '@/lib/features/applications/labels';
import { useRevertStatusMutation } from '@/lib/features/applications/mutations';

import type { DetailCardProps } from './detailCardProps';

export function TimelineCard({ application, isStaff }: DetailCardProps) {
  const isOnline = useIsOnline();
  const revertMutation = useRevertStatusMutation(application);
  const { revertibleChangeId } = application;

  async function revertChange(changeId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Undo the move to ${APPLICATION_STATUSES[application.status].label}?`,
      message: 'The status goes back, and the timeline shows that the move was undone.',
      confirmLabel: 'Undo move',
    });
    if (isConfirmed) revertMutation.mutate(changeId);
  }

  const undoAction =
    isStaff && revertibleChangeId
      ? {
          label: 'Undo',
          disabled: !isOnline || revertMutation.isPending,
          onPress: () => void revertChange(revertibleChangeId),
        }
      : undefined;

  return (
    <Card title="Timeline" action={undoAction}>
      {[...application.statusChanges].reverse().map((change) => (
        <TimelineEntry key={change.id} change={change} isImported={application.isImported} />
      ))}
    </Card>
  );
}

interface TimelineEntryProps {
  change: Schema<'StatusChangeEntry'>;
  isImported: boolean;
}

function TimelineEntry({ change, isImported }: TimelineEntryProps) {
  const { label, color } = APPLICATION_STATUSES[change.to];
  const isCreation = change.from === null;
  const details =
    isCreation && isImported
      ? joinDetails(formatDay(change.at), `Imported by ${change.byUser.name}`)
      : joinDetails(formatDateTime(change.at), change.byUser.name, change.isReverted && 'Undone');

  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center pt-1.5">
        <ColorDot color={change.isReverted ? 'outline' : color} size={13} />
        {!isCreation && <View className="-mb-1.5 w-0.5 flex-1 bg-border" />}
      </View>
      <View className={clsx('flex-1', !isCreation && 'pb-3')}>
        <Text
          className={clsx(
            'text-base font-semibold',
            change.isReverted ? 'text-muted line-through' : 'text-foreground',
          )}
        >
          {change.isRevert ? `Back to ${label}` : label}
        </Text>
        <Text className="text-sm text-muted">{details}</Text>
      </View>
    </View>
  );
}
