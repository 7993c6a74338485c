import { useNavigation } from '@react-navigation/native';

import { ApplicationCountsCard } from '@/components/applications/ApplicationCountsCard';
import { ApprovalPromptCard } from '@/components/applications/ApprovalPromptCard';
import { PreferencesPromptCard } from '@/components/preferences/PreferencesPromptCard';
import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import type { ClientHome } from '@/lib/features/home/queries';

import { GoalsCard } from './GoalsCard';
import { NextMeetingHero } from './NextMeetingHero';
import { ShortcutGrid } from './ShortcutGrid';

export function HomeSections({ home, clientId }: { home: ClientHome; clientId: string }) {
  const { navigate } = useNavigation();

  return (
    <>
      <NextMeetingHero meeting={home.nextMeeting} />
      <ApprovalPromptCard count={home.applicationCounts.awaitingApproval} />
      {!home.hasPreferences && <PreferencesPromptCard clientId={clientId} />}
      <ApplicationCountsCard
        counts={home.applicationCounts}
        onSelect={(status) =>
          navigate('ClientTabs', { screen: 'Applications', params: { status } })
        }
      />
      <ShortcutGrid
        shortcuts={[
          {
            label: 'Documents',
            icon: 'document-text',
            onPress: () => navigate('Documents', { clientId }),
          },
          { label: 'Meetings', icon: 'videocam', onPress: () => navigate('Meetings', {}) },
          { label: 'Planner', icon: 'checkbox', onPress: () => navigate('Planner') },
        ]}
      />
      <GoalsCard goals={home.goals} />
      <RowGroup>
        <ListRow
          icon="stats-chart-outline"
          label="Progress"
          description="What went out each week, and results"
          onPress={() => navigate('Progress', { clientId })}
        />
        <ListRow
          icon="options-outline"
          label="Search preferences"
          description="What your team applies for"
          onPress={() => navigate('SearchPreferences', { clientId })}
        />
      </RowGroup>
    </>
  );
}
