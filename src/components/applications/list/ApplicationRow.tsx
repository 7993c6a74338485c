import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text, View } from 'react-native';

import { Badge } from '@/components/shared/display/Badge';
import { PressableCard } from '@/components/shared/layout/Card';
import { formatTimeAgo } from '@/lib/core/formatting/dates';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { APPROVAL_STATES, formatFilterDate } from '@/lib/features/applications/labels';
import type { ApplicationSummary } from '@/lib/features/applications/types';

import { JobHeading } from '../JobHeading';

interface ApplicationRowProps {
  application: ApplicationSummary;
}

export const ApplicationRow = memo(function ApplicationRow({ application }: ApplicationRowProps) {
  const navigation = useNavigation();

  return (
    <PressableCard
      onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
      className="gap-2.5"
    >
      <JobHeading application={application} variant="row" />
      {application.status === 'planned' && application.approval && (
        <Badge {...APPROVAL_STATES[application.approval]} />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-border pt-2.5">
        <Text className="text-sm text-muted">{formatFilterDate(application)}</Text>
        <UpdateTime updatedAt={application.updatedAt} />
      </View>
    </PressableCard>
  );
}, isSameVersion);

function isSameVersion(previous: ApplicationRowProps, next: ApplicationRowProps): boolean {
  return (
    previous.application.id === next.application.id &&
    previous.application.version === next.application.version
  );
}

function UpdateTime({ updatedAt }: { updatedAt: string }) {
  const now = useCurrentTime();
  return <Text className="text-sm text-muted">Updated {formatTimeAgo(updatedAt, now)}</Text>;
}
