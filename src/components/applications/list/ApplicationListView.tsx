import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { FloatingActionButton } from '@/components/shared/buttons/FloatingActionButton';
import { IconButton } from '@/components/shared/buttons/IconButton';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { ExportButton } from '@/components/spreadsheets/ExportButton';
import { formatNumber, joinDetails } from '@/lib/core/formatting/text';
import { useIsOnline } from '@/lib/core/network';
import { getEmptyListMessage } from '@/lib/features/applications/labels';
import { useApplicationListQuery } from '@/lib/features/applications/queries';
import type { ApplicationFilters, ApplicationSummary } from '@/lib/features/applications/types';
import { EMPTY_FILTER_VALUES, useListFilters } from '@/lib/features/applications/useListFilters';
import { useClientQuery } from '@/lib/features/clients/queries';
import { useIsStaff } from '@/stores/sessionStore';

import { ApplicationRow } from './ApplicationRow';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterControls } from './FilterControls';

// Keeps the subtitle's line while a count loads, so that the title does not jump.
const BLANK_LABEL = '\u00a0';

export type ApplicationListParams = {
  clientId: string;
  title?: string;
  filters?: ApplicationFilters;
};

export function ApplicationListView({
  clientId,
  title,
  filters: routeFilters,
}: ApplicationListParams) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isStaff = useIsStaff();
  const clientQuery = useClientQuery(isStaff ? clientId : undefined);
  const { values, filters, isFiltered, changeValues } = useListFilters(routeFilters);
  const listQuery = useApplicationListQuery(clientId, filters);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const totalCount = listQuery.data?.pages[0]?.totalCount ?? null;
  const countLabel =
    totalCount !== null &&
    (totalCount > 0 || isFiltered) &&
    `${formatNumber(totalCount)} ${isFiltered ? 'matching' : 'in total'}`;

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      message="No applications match these filters."
      action={{ label: 'Clear filters', onPress: () => changeValues(EMPTY_FILTER_VALUES) }}
    />
  ) : (
    <EmptyState
      icon="briefcase-outline"
      message={title ? 'No applications here.' : getEmptyListMessage(isStaff)}
    />
  );

  return (
    <ScreenLayout
      title={title ?? 'Applications'}
      subtitle={joinDetails(clientQuery.data?.name, countLabel) || BLANK_LABEL}
      actions={
        <View className="-mr-2 flex-row">
          {title === undefined && <ExportButton clientId={clientId} />}
          <IconButton
            label="Filter by date"
            icon="calendar-outline"
            onPress={() => setIsDateSheetOpen(true)}
          />
        </View>
      }
    >
      <PaginatedList
        query={listQuery}
        header={<FilterControls values={values} onChange={changeValues} />}
        renderItem={renderRow}
        empty={emptyState}
        hasFloatingAction={isStaff}
      />
      {isStaff && (
        <FloatingActionButton
          label="Add application"
          disabled={!isOnline}
          onPress={() => navigation.navigate('ApplicationForm', { clientId })}
        />
      )}
      {isDateSheetOpen && (
        <DateRangeSheet
          range={values.range}
          onApply={(range) => changeValues({ range })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

function renderRow({ item }: { item: ApplicationSummary }) {
  return <ApplicationRow application={item} />;
}
