import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Avatar } from '@/components/shared/display/Avatar';
import { SearchField } from '@/components/shared/forms/SearchField';
import { ListRow } from '@/components/shared/layout/ListRow';
import { BottomSheet } from '@/components/shared/overlays/BottomSheet';
import { NextPageFooter } from '@/components/shared/states/NextPageFooter';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { useClientListQuery, type ClientSummary } from '@/lib/features/clients/queries';

import { NoClientsState } from './NoClientsState';

interface ClientPickerSheetProps {
  onSelect: (client: ClientSummary) => void;
  onClose: () => void;
}

export function ClientPickerSheet({ onSelect, onClose }: ClientPickerSheetProps) {
  const [searchText, setSearchText] = useState('');
  const clientsQuery = useClientListQuery(searchText);

  return (
    <BottomSheet isVisible title="Choose a client" onClose={onClose}>
      <SearchField
        placeholder="Search clients"
        value={searchText}
        onChangeText={setSearchText}
        className=""
      />
      <View className="min-h-64">
        <QueryBoundary query={clientsQuery} skeleton={<ActivityIndicator aria-label="Loading" />}>
          {({ pages }) => {
            const clients = pages.flatMap((page) => page.items);
            if (clients.length === 0) return <NoClientsState searchText={searchText} />;
            return clients.map((client) => (
              <ListRow
                key={client.id}
                label={client.name}
                description={client.email}
                leading={<Avatar name={client.name} size={40} />}
                trailing={null}
                onPress={() => onSelect(client)}
              />
            ));
          }}
        </QueryBoundary>
        <NextPageFooter query={clientsQuery} />
      </View>
    </BottomSheet>
  );
}
