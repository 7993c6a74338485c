import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { AnnouncementBanner } from '@/components/announcements/AnnouncementBanner';
import { ClientCard } from '@/components/clients/ClientCard';
import { NoClientsState } from '@/components/clients/NoClientsState';
import { AttentionCard } from '@/components/home/AttentionCard';
import { TeamHero } from '@/components/home/TeamHero';
import { IconButton } from '@/components/shared/buttons/IconButton';
import { TextButton } from '@/components/shared/buttons/TextButton';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { SearchField } from '@/components/shared/forms/SearchField';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { formatNumber } from '@/lib/core/formatting/text';
import { useClientListQuery, type ClientSummary } from '@/lib/features/clients/queries';
import { useTeamHomeQuery } from '@/lib/features/home/queries';
import { useCurrentUser } from '@/stores/sessionStore';

function renderClient({ item }: { item: ClientSummary }): ReactElement {
  return <ClientCard client={item} />;
}

export function TeamHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const [searchText, setSearchText] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const clientsQuery = useClientListQuery(searchText);
  const homeQuery = useTeamHomeQuery();
  const home = homeQuery.data;

  function endSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
    setIsSearching(false);
  }

  const summary = (
    <>
      {homeQuery.isLoading && <Skeleton cardCount={1} />}
      {homeQuery.isLoadingError && clientsQuery.data && (
        <InlineNotice
          tone="danger"
          message="Today’s summary couldn’t be loaded."
          action={{ label: 'Retry', onPress: homeQuery.refetch }}
          className="mx-4"
        />
      )}
      {home && <TeamHero home={home} />}
      {home && <AttentionCard attentionItems={home.attentionItems} />}
    </>
  );

  return (
    <ScreenLayout
      title="Clients"
      subtitle={
        home && `${formatNumber(home.clientCount)} ${isAdmin ? 'in total' : 'assigned to you'}`
      }
      actions={
        isAdmin && (
          <IconButton
            label="Announcements"
            icon="megaphone-outline"
            onPress={() => navigation.navigate('Announcements')}
          />
        )
      }
    >
      {home && <AnnouncementBanner announcements={home.announcements} />}
      <PaginatedList
        query={clientsQuery}
        renderItem={renderClient}
        onRefresh={homeQuery.refetch}
        empty={<NoClientsState searchText={searchText} />}
        header={
          <>
            {/* During a search, the summary would push the results under the keyboard. */}
            {!isSearching && summary}
            <View className="mx-4 flex-row gap-3">
              <SearchField
                placeholder="Search clients"
                value={searchText}
                onChangeText={setSearchText}
                onFocus={() => setIsSearching(true)}
                className="flex-1"
              />
              {isSearching && <TextButton label="Cancel" onPress={endSearch} />}
            </View>
          </>
        }
      />
    </ScreenLayout>
  );
}
