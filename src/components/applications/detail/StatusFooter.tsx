import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/shared/buttons/Button';
import { ScreenFooter } from '@/components/shared/layout/ScreenFooter';
import { ActionSheet } from '@/components/shared/overlays/ActionSheet';
import { useIsOnline } from '@/lib/core/network';
import { APPLICATION_STATUSES } from '@/lib/features/applications/labels';
import { useChangeStatusMutation } from '@/lib/features/applications/mutations';
import type { ApplicationDetail } from '@/lib/features/applications/types';

export function StatusFooter({ application }: { application: ApplicationDetail }) {
  const isOnline = useIsOnline();
  const statusMutation = useChangeStatusMutation(application);
  const [isChoosing, setIsChoosing] = useState(false);
  const { nextStatuses } = application;
  const canSend = nextStatuses.includes('applied');
  if (nextStatuses.length === 0) return null;

  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Change status"
          variant={canSend ? 'secondary' : 'primary'}
          disabled={!isOnline || statusMutation.isPending}
          onPress={() => setIsChoosing(true)}
          className="grow"
        />
        {canSend && (
          <Button
            label="Mark as applied"
            disabled={!isOnline}
            isLoading={statusMutation.isPending}
            onPress={() => statusMutation.mutate('applied')}
            className="grow"
          />
        )}
      </View>
      <ActionSheet
        isVisible={isChoosing}
        title="Move to"
        onClose={() => setIsChoosing(false)}
        actions={nextStatuses.map((status) => ({
          label: APPLICATION_STATUSES[status].label,
          icon: `${APPLICATION_STATUSES[status].icon}-outline`,
          onPress: () => statusMutation.mutate(status),
        }))}
      />
    </ScreenFooter>
  );
}
