import { Text } from 'react-native';

import type { Option } from '@/components/shared/buttons/ChipGroup';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { Card } from '@/components/shared/layout/Card';
import type { Schema } from '@/lib/api/types';
import { formatList } from '@/lib/core/formatting/text';
import { APPLICATION_STATUSES } from '@/lib/features/applications/labels';
import { IMPORT_FIELD_LABELS } from '@/lib/features/spreadsheets/importMessages';
import type { ImportOptions, ImportResult } from '@/lib/features/spreadsheets/importQueries';

import { ChoiceRow } from './ChoiceRow';

export const DATE_ORDER_OPTIONS: Option<Schema<'DateOrder'>>[] = [
  { value: 'day_first', label: 'Day first (31/12)' },
  { value: 'month_first', label: 'Month first (12/31)' },
  { value: 'year_first', label: 'Year first (26-12-31)' },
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

// With more unknown words than this, the column is unlikely to hold statuses.
const MAX_STATUS_WORD_COUNT = 20;

const STATUS_OPTIONS = Object.entries(APPLICATION_STATUSES).map(([status, { label }]) => ({
  value: status as Schema<'ApplicationStatus'>,
  label,
}));

interface ImportLayoutCardProps {
  result: ImportResult;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

/** Shows everything that the server detected, and lets the user correct it. */
export function ImportLayoutCard({ result, options, onChange }: ImportLayoutCardProps) {
  const { layout, errors } = result;
  const unknownWords = errors
    .filter(({ code }) => code === 'unknown_status')
    .map(({ value }) => value);
  const statusWords = [
    ...new Set([...Object.keys(options.statuses ?? {}), ...unknownWords]),
  ].sort();
  const columnOptions = layout.fileColumns.map(({ index, header, example }) => ({
    value: index,
    label: header || `Column ${index + 1}`,
    description: example,
  }));
  const usedIndexes = Object.values(layout.columns);
  const unusedColumns = columnOptions.filter(({ value }) => !usedIndexes.includes(value));

  return (
    <Card title="Columns">
      <Text className="pb-2 text-sm text-muted">Tap one to change it.</Text>
      {layout.sheetNames.length > 1 && (
        <ChoiceRow
          label="Sheet"
          value={layout.sheetName}
          options={layout.sheetNames.map((name) => ({ value: name, label: name }))}
          onChange={(sheetName) =>
            onChange({ sheetName, headerLine: undefined, columns: undefined, dateOrder: undefined })
          }
        />
      )}
      <ChoiceRow
        label="Header row"
        value={layout.headerLine}
        options={[
          { value: 0, label: 'No header' },
          ...layout.firstLines.map(({ line, text }) => ({
            value: line,
            label: `Line ${line}`,
            description: text,
          })),
        ]}
        onChange={(headerLine) => onChange({ headerLine, columns: undefined })}
      />
      {Object.entries(IMPORT_FIELD_LABELS).map(([field, label]) => (
        <ChoiceRow<number | undefined>
          key={field}
          label={label}
          value={layout.columns[field]}
          options={[...columnOptions, { value: undefined, label: 'None' }]}
          onChange={(index) => onChange({ columns: { ...layout.columns, [field]: index } })}
        />
      ))}
      {statusWords.slice(0, MAX_STATUS_WORD_COUNT).map((word) => (
        <ChoiceRow<Schema<'ApplicationStatus'> | undefined>
          key={word}
          label={`“${word}” means`}
          value={options.statuses?.[word]}
          options={[...STATUS_OPTIONS, { value: undefined, label: 'Leave out' }]}
          onChange={(status) => onChange({ statuses: { ...options.statuses, [word]: status } })}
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
          <InlineNotice
            tone="warning"
            message={`This file doesn’t say which alphabet it uses. If “${layout.nonAsciiExample}” looks wrong, choose another.`}
          />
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
