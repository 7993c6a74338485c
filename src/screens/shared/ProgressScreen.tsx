import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { FunnelCard } from '@/components/progress/FunnelCard';
import { ResumeResultsCard } from '@/components/progress/ResumeResultsCard';
import { WeeklyCard } from '@/components/progress/WeeklyCard';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import type { ApplicationFilters } from '@/lib/features/applications/types';
import { useClientQuery } from '@/lib/features/clients/queries';
import { useProgressQuery } from '@/lib/features/progress/queries';
import { useIsStaff } from '@/stores/sessionStore';

export function ProgressScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactElement {
  const { clientId } = route.params;
  const navigation = useNavigation();
  const clientQuery = useClientQuery(useIsStaff() ? clientId : undefined);
  const progressQuery = useProgressQuery(clientId);

  function openList(title: string, filters: ApplicationFilters): void {
    navigation.navigate('ApplicationList', { clientId, title, filters });
  }

  return (
    <ScreenLayout title="Progress" subtitle={clientQuery.data?.name}>
      <QueryBoundary query={progressQuery}>
        {(report) => (
          <ScrollContent onRefresh={progressQuery.refetch}>
            {report.funnel[0]?.count === 0 && (
              <InlineNotice
                className="mx-4"
                message="Nothing has been sent yet. These figures fill in as the team applies."
              />
            )}
            <WeeklyCard report={report} onOpenList={openList} />
            <FunnelCard report={report} onOpenList={openList} />
            <ResumeResultsCard report={report} onOpenList={openList} />
            <Text className="px-6 text-sm text-muted">
              Imported history isn’t counted. Tap a figure to see the applications behind it.
            </Text>
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
