import { useState } from 'react';

import { ListRow } from '@/components/shared/layout/ListRow';
import { SearchSheet } from '@/components/shared/overlays/SearchSheet';
import { EmptyState } from '@/components/shared/states/EmptyState';
import type { Schema } from '@/lib/api/types';
import { useDebouncedValue } from '@/lib/core/useDebouncedValue';
import { useApplicationListQuery } from '@/lib/features/applications/queries';

interface ApplicationPickerSheetProps {
  clientId: string;
  onSelect: (application: Schema<'ApplicationSummary'>) => void;
  onClose: () => void;
}

export function ApplicationPickerSheet({
  clientId,
  onSelect,
  onClose,
}: ApplicationPickerSheetProps) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim() || undefined);
  const applicationsQuery = useApplicationListQuery(clientId, { search });

  return (
    <SearchSheet
      title="Choose an application"
      placeholder="Search company or role"
      searchText={searchText}
      onChangeSearchText={setSearchText}
      query={applicationsQuery}
      renderItem={(application) => (
        <ListRow
          key={application.id}
          label={application.company}
          description={application.roleTitle}
          trailing={null}
          onPress={() => onSelect(application)}
        />
      )}
      empty={<EmptyState icon="briefcase-outline" message="No applications found." />}
      onClose={onClose}
    />
  );
}
