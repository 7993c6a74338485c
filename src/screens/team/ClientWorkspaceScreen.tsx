import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ClientApplicationsCard } from '@/components/applications/ClientApplicationsCard';
import { ClientConversationList } from '@/components/chat/ClientConversationList';
import { ShortcutGrid } from '@/components/home/ShortcutGrid';
import { ClientMeetingsSection } from '@/components/schedule/ClientMeetingsSection';
import { Button } from '@/components/shared/buttons/Button';
import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { ScreenFooter } from '@/components/shared/layout/ScreenFooter';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { ScreenFallback } from '@/components/shared/states/ScreenFallback';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { useIsOnline } from '@/lib/core/network';
import { refreshQueries } from '@/lib/core/queryClient';
import { formatClientActivity } from '@/lib/features/clients/formatting';
import { useClientQuery } from '@/lib/features/clients/queries';

export function ClientWorkspaceScreen({
  route,
}: StaticScreenProps<{ clientId: string }>): ReactElement {
  const { clientId } = route.params;
  const { navigate } = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const clientQuery = useClientQuery(clientId);
  const client = clientQuery.data;
  if (!client) return <ScreenFallback title="Client" query={clientQuery} />;

  return (
    <ScreenLayout
      title={client.name}
      subtitle={formatClientActivity(client)}
      actions={<ExportButton clientId={clientId} />}
    >
      <ScrollContent onRefresh={() => refreshQueries(queryClient)}>
        <ClientApplicationsCard clientId={clientId} />
        <ShortcutGrid
          shortcuts={[
            {
              label: 'Documents',
              icon: 'document-text',
              onPress: () => navigate('Documents', { clientId }),
            },
            {
              label: 'Preferences',
              icon: 'options',
              onPress: () => navigate('SearchPreferences', { clientId }),
            },
            {
              label: 'Progress',
              icon: 'stats-chart',
              onPress: () => navigate('Progress', { clientId }),
            },
          ]}
        />
        <SectionHeading title="Chats" />
        <ClientConversationList clientId={clientId} />
        <SectionHeading title="Meetings" />
        <ClientMeetingsSection clientId={clientId} />
        <SectionHeading title="Earlier applications" />
        <RowGroup>
          <ListRow
            icon="cloud-upload-outline"
            label="Import applications"
            description="From a CSV or Excel file"
            disabled={!isOnline}
            onPress={() => navigate('ApplicationImport', { clientId })}
          />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <Button
          icon="add"
          label="Add application"
          disabled={!isOnline}
          onPress={() => navigate('ApplicationForm', { clientId })}
        />
      </ScreenFooter>
    </ScreenLayout>
  );
}
