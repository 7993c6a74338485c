import { Text, View } from 'react-native';

import { Button } from '@/components/shared/buttons/Button';
import { Badge } from '@/components/shared/display/Badge';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { Card } from '@/components/shared/layout/Card';
import { formatDateTime } from '@/lib/core/formatting/dates';
import { useIsOnline } from '@/lib/core/network';
import { APPLICATION_ERROR_MESSAGES } from '@/lib/features/applications/errorMessages';
import { APPROVAL_STATES } from '@/lib/features/applications/labels';
import { useRequestApprovalMutation } from '@/lib/features/applications/mutations';
import type { ApplicationDetail } from '@/lib/features/applications/types';

import { DecisionButtons } from '../approval/DecisionButtons';
import type { DetailCardProps } from './detailCardProps';

export function ApprovalCard({ application, isStaff }: DetailCardProps) {
  const { approval, approvalUpdatedAt, declineReason, sendBlocker } = application;
  const isPlanned = application.status === 'planned';
  const isDecided = approval === 'approved' || approval === 'declined';
  const canDecide = !isStaff && isPlanned && approval !== null;
  const canRequest = isStaff && isPlanned && (approval === null || approval === 'declined');

  if (sendBlocker === 'company_excluded') {
    const message = isStaff
      ? APPLICATION_ERROR_MESSAGES.company_excluded
      : 'You have excluded this company, so this won’t be sent.';
    return <InlineNotice tone="warning" message={message} className="mx-4" />;
  }
  if (!isDecided && !canDecide && !(isStaff && isPlanned)) return null;

  return (
    <Card title="Approval">
      <View className="gap-3">
        {approval && (
          <View className="flex-row flex-wrap items-center gap-2">
            <Badge {...APPROVAL_STATES[approval]} />
            {approvalUpdatedAt !== null && (
              <Text className="text-sm text-muted">{formatDateTime(approvalUpdatedAt)}</Text>
            )}
          </View>
        )}
        {declineReason !== null && (
          <Text className="text-base text-foreground">“{declineReason}”</Text>
        )}
        {isStaff && sendBlocker && (
          <Text className="text-sm text-muted">{APPLICATION_ERROR_MESSAGES[sendBlocker]}</Text>
        )}
        {canDecide && <DecisionButtons application={application} />}
        {canRequest && <RequestApprovalButton application={application} />}
      </View>
    </Card>
  );
}

function RequestApprovalButton({ application }: { application: ApplicationDetail }) {
  const isOnline = useIsOnline();
  const requestMutation = useRequestApprovalMutation(application);

  return (
    <Button
      label={application.approval === 'declined' ? 'Ask again' : 'Ask the client to approve'}
      variant="secondary"
      size="small"
      disabled={!isOnline}
      isLoading={requestMutation.isPending}
      onPress={requestMutation.mutate}
    />
  );
}
