import { useState } from 'react';

import { Avatar } from '@/components/shared/display/Avatar';
import { ListRow } from '@/components/shared/layout/ListRow';
import { SearchSheet } from '@/components/shared/overlays/SearchSheet';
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
    <SearchSheet
      title="Choose a client"
      placeholder="Search clients"
      searchText={searchText}
      onChangeSearchText={setSearchText}
      query={clientsQuery}
      empty={<NoClientsState searchText={searchText} />}
      onClose={onClose}
      renderItem={(client) => (
        <ListRow
          key={client.id}
          label={client.name}
          description={client.email}
          leading={<Avatar name={client.name} size={40} />}
          trailing={null}
          onPress={() => onSelect(client)}
        />
      )}
    />
  );
}
