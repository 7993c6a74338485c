import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/shared/buttons/Button';
import { useIsOnline } from '@/lib/core/network';
import { formatJob } from '@/lib/features/applications/labels';
import { useDecideApprovalMutation } from '@/lib/features/applications/mutations';
import type { ApplicationSummary } from '@/lib/features/applications/types';

import { DeclineSheet } from './DeclineSheet';

export interface DecisionButtonsProps {
  application: ApplicationSummary;
  disabled?: boolean;
}

/** The client's choices: both while the application is waiting, afterwards the opposite one. */
export function DecisionButtons({ application, disabled = false }: DecisionButtonsProps) {
  const isEnabled = useIsOnline() && !disabled;
  const decideMutation = useDecideApprovalMutation(application);
  const [isDeclining, setIsDeclining] = useState(false);
  const { approval } = application;
  const labelSuffix = approval === 'pending' ? '' : ' instead';

  return (
    <View className="flex-row flex-wrap gap-2">
      {approval !== 'declined' && (
        <Button
          label={`Decline${labelSuffix}`}
          accessibilityLabel={`Decline ${formatJob(application)}`}
          variant="neutral"
          size="small"
          disabled={!isEnabled || decideMutation.isPending}
          onPress={() => setIsDeclining(true)}
          className="grow"
        />
      )}
      {approval !== 'approved' && (
        <Button
          label={`Approve${labelSuffix}`}
          accessibilityLabel={`Approve ${formatJob(application)}`}
          size="small"
          disabled={!isEnabled}
          isLoading={decideMutation.isPending}
          onPress={() => decideMutation.mutate({ decision: 'approved' })}
          className="grow"
        />
      )}
      {isDeclining && (
        <DeclineSheet application={application} onClose={() => setIsDeclining(false)} />
      )}
    </View>
  );
}
