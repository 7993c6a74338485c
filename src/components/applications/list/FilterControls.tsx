import { View } from 'react-native';

import { Chip } from '@/components/shared/buttons/Chip';
import { ChipGroup } from '@/components/shared/buttons/ChipGroup';
import { SearchField } from '@/components/shared/forms/SearchField';
import { APPLICATION_STATUS_OPTIONS } from '@/lib/features/applications/labels';
import {
  EMPTY_FILTER_VALUES,
  type FilterValues,
  formatDateRange,
} from '@/lib/features/applications/useListFilters';

const STATUS_FILTERS = [{ value: null, label: 'All' }, ...APPLICATION_STATUS_OPTIONS];

interface FilterControlsProps {
  values: FilterValues;
  onChange: (changes: Partial<FilterValues>) => void;
}

export function FilterControls({ values, onChange }: FilterControlsProps) {
  const rangeLabel = formatDateRange(values.range);

  return (
    <>
      <SearchField
        placeholder="Search company or role"
        value={values.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ChipGroup
        label="Status"
        options={STATUS_FILTERS}
        value={values.status}
        onChange={(status) => onChange({ status })}
      />
      {rangeLabel !== undefined && (
        <View className="flex-row px-4">
          <Chip
            label={rangeLabel}
            icon="calendar-outline"
            isSelected
            isRemovable
            onPress={() => onChange({ range: EMPTY_FILTER_VALUES.range })}
          />
        </View>
      )}
    </>
  );
}
