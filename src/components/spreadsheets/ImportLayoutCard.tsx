import { useState } from 'react';
import { Text } from 'react-native';

import type { Option } from '@/components/shared/buttons/ChipGroup';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { Card } from '@/components/shared/layout/Card';
import { ListRow } from '@/components/shared/layout/ListRow';
import { ActionSheet } from '@/components/shared/overlays/ActionSheet';
import type { Schema } from '@/lib/api/types';
import { formatList } from '@/lib/core/formatting/text';
import { IMPORT_FIELD_LABELS } from '@/lib/features/spreadsheets/importMessages';
import type { ImportOptions } from '@/lib/features/spreadsheets/importQueries';

export const DATE_ORDER_OPTIONS: Option<Schema<'DateOrder'>>[] = [
  { value: 'day_first', label: 'Day first (31/12)' },
  { value: 'month_first', label: 'Month first (12/31)' },
];

const CODE_PAGE_OPTIONS: Option<Schema<'CodePage'>>[] = [
  { value: 'cp1252', label: 'Western (Windows)' },
  { value: 'mac-roman', label: 'Western (Mac)' },
  { value: 'cp1250', label: 'Central European' },
  { value: 'cp1251', label: 'Cyrillic' },
  { value: 'cp932', label: 'Japanese' },
  { value: 'gb18030', label: 'Chinese' },
  { value: 'cp949', label: 'Korean' },
];

interface ImportLayoutCardProps {
  layout: Schema<'FileLayout'>;
  onChange: (changes: ImportOptions) => void;
}

/** Shows everything that the server detected, and lets the user correct it. */
export function ImportLayoutCard({ layout, onChange }: ImportLayoutCardProps) {
  const columnOptions = layout.fileColumns.map(({ index, header, example }) => ({
    value: index,
    label: header || `Column ${index + 1}`,
    description: example,
  }));
  const usedIndexes = Object.values(layout.columns);
  const unusedColumns = columnOptions.filter(({ value }) => !usedIndexes.includes(value));

  return (
    <Card title="Columns">
      <Text className="pb-2 text-sm text-muted">
        From the header on line {layout.headerLine}. Tap one to change it.
      </Text>
      {layout.sheetNames.length > 1 && (
        <ChoiceRow
          label="Sheet"
          value={layout.sheetName}
          options={layout.sheetNames.map((name) => ({ value: name, label: name }))}
          onChange={(sheetName) =>
            onChange({ sheetName, columns: undefined, dateOrder: undefined })
          }
        />
      )}
      {Object.entries(IMPORT_FIELD_LABELS).map(([field, label]) => (
        <ChoiceRow<number | undefined>
          key={field}
          label={label}
          value={layout.columns[field]}
          options={[...columnOptions, { value: undefined, label: 'None' }]}
          onChange={(index) => onChange({ columns: { ...layout.columns, [field]: index } })}
        />
      ))}
      {layout.dateOrder && (
        <ChoiceRow
          label="Dates"
          value={layout.dateOrder}
          options={DATE_ORDER_OPTIONS}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {layout.codePage && (
        <>
          <ChoiceRow
            label="Alphabet"
            value={layout.codePage}
            options={CODE_PAGE_OPTIONS}
            onChange={(codePage) => onChange({ codePage })}
          />
          <InlineNotice message="This file doesn’t say which alphabet it uses. If a name below looks wrong, choose another." />
        </>
      )}
      {unusedColumns.length > 0 && (
        <Text className="pt-2 text-sm text-muted">
          Not imported: {formatList(unusedColumns.map(({ label }) => label))}.
        </Text>
      )}
    </Card>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  value: Value | null;
  options: (Option<Value> & { description?: string })[];
  onChange: (value: Value) => void;
}

function ChoiceRow<Value>({ label, value, options, onChange }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow label={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        actions={options.map((option) => ({
          label: option.label,
          description: option.description,
          isSelected: option === selectedOption,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
