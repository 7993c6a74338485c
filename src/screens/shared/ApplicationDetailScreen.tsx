import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { ApplicationNotes } from '@/components/applications/ApplicationNotes';
import { ApprovalCard } from '@/components/applications/detail/ApprovalCard';
import { CorrectionsCard } from '@/components/applications/detail/CorrectionsCard';
import { StatusFooter } from '@/components/applications/detail/StatusFooter';
import { SubmissionCard } from '@/components/applications/detail/SubmissionCard';
import { TimelineCard } from '@/components/applications/detail/TimelineCard';
import { JobHeading } from '@/components/applications/JobHeading';
import { JobPostingLink } from '@/components/applications/JobPostingLink';
import { ApplicationInterviews } from '@/components/schedule/ApplicationInterviews';
import { ClosedApplicationNotice } from '@/components/schedule/ClosedApplicationNotice';
import { TextButton } from '@/components/shared/buttons/TextButton';
import { Card } from '@/components/shared/layout/Card';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { useIsOnline } from '@/lib/core/network';
import { formatFilterDate } from '@/lib/features/applications/labels';
import { useApplicationQuery } from '@/lib/features/applications/queries';
import { isApplicationClosed } from '@/lib/features/applications/status';
import { useClientQuery } from '@/lib/features/clients/queries';
import { useIsStaff } from '@/stores/sessionStore';

export function ApplicationDetailScreen({
  route,
}: StaticScreenProps<{ applicationId: string }>): ReactElement {
  const { applicationId } = route.params;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isStaff = useIsStaff();
  const applicationQuery = useApplicationQuery(applicationId);
  const clientQuery = useClientQuery(isStaff ? applicationQuery.data?.clientId : undefined);

  const editButton = (
    <TextButton
      label="Edit"
      disabled={!isOnline}
      onPress={() => navigation.navigate('ApplicationForm', { applicationId })}
    />
  );

  return (
    <ScreenLayout
      title="Application"
      subtitle={clientQuery.data?.name}
      actions={isStaff && editButton}
    >
      <QueryBoundary query={applicationQuery}>
        {(application) => (
          <>
            <ScrollContent onRefresh={applicationQuery.refetch}>
              <Card className="gap-2">
                <JobHeading application={application} variant="title" />
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                  {application.jobUrl !== null && <JobPostingLink jobUrl={application.jobUrl} />}
                  <Text className="text-sm text-muted">{formatFilterDate(application)}</Text>
                </View>
              </Card>
              {isStaff && isApplicationClosed(application) && (
                <ClosedApplicationNotice application={application} />
              )}
              <ApprovalCard application={application} isStaff={isStaff} />
              <TimelineCard application={application} isStaff={isStaff} />
              {application.status !== 'planned' && (
                <ApplicationInterviews application={application} />
              )}
              {Boolean(application.notes || application.salaryNote) && (
                <Card title={isStaff ? 'Notes' : 'Notes from your team'}>
                  <ApplicationNotes application={application} />
                </Card>
              )}
              <SubmissionCard application={application} isStaff={isStaff} />
              <CorrectionsCard corrections={application.corrections} />
            </ScrollContent>
            {isStaff && <StatusFooter application={application} />}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
