import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Chip } from '@/components/shared/buttons/Chip';
import { ChipGroup } from '@/components/shared/buttons/ChipGroup';
import { Badge } from '@/components/shared/display/Badge';
import { Card } from '@/components/shared/layout/Card';
import type { Schema } from '@/lib/api/types';
import { formatDate } from '@/lib/core/formatting/dates';
import { formatNumber, joinDetails } from '@/lib/core/formatting/text';
import { APPLICATION_STATUSES } from '@/lib/features/applications/labels';
import { describeRowError } from '@/lib/features/spreadsheets/importMessages';
import type { ImportResult } from '@/lib/features/spreadsheets/importQueries';

type Row = Schema<'ImportRow'> | Schema<'ImportRowError'>;

const ROW_GROUPS = [
  { value: 'added', label: 'New' },
  { value: 'existing', label: 'Already there' },
  { value: 'errors', label: 'Can’t be read' },
] as const;

interface ImportRowListProps {
  result: ImportResult;
  header: ReactNode;
  /** The lines of `result.existing` that the user has chosen to add anyway. */
  allowDuplicateLines: number[];
  onToggleDuplicate: (line: number) => void;
}

export function ImportRowList({
  result,
  header,
  allowDuplicateLines,
  onToggleDuplicate,
}: ImportRowListProps) {
  const [group, setGroup] = useState<(typeof ROW_GROUPS)[number]['value']>('added');
  const groupOptions = ROW_GROUPS.map(({ value, label }) => ({
    value,
    label: `${label} (${formatNumber(result[value].length)})`,
  }));

  return (
    <FlashList<Row>
      data={result[group]}
      keyExtractor={(row) => String(row.line)}
      renderItem={({ item }) => (
        <ImportRowCard row={item}>
          {group === 'existing' && (
            <View className="mt-1 flex-row">
              <Chip
                role="checkbox"
                label="Add anyway"
                icon={allowDuplicateLines.includes(item.line) ? 'checkbox' : 'square-outline'}
                isSelected={allowDuplicateLines.includes(item.line)}
                onPress={() => onToggleDuplicate(item.line)}
              />
            </View>
          )}
        </ImportRowCard>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 py-3">
          {header}
          <View className="px-4">
            <ChipGroup
              label="Rows"
              layout="wrap"
              options={groupOptions}
              value={group}
              onChange={setGroup}
            />
          </View>
        </View>
      }
      ListEmptyComponent={
        <Text className="p-6 text-center text-base text-muted">No rows here.</Text>
      }
    />
  );
}

function ImportRowCard({ row, children }: { row: Row; children: ReactNode }) {
  if ('code' in row) {
    return (
      <Card className="mb-3 gap-1">
        <Text className="text-sm font-semibold text-danger">Line {row.line}</Text>
        <Text className="text-base text-foreground">{describeRowError(row)}</Text>
      </Card>
    );
  }
  return (
    <Card className="mb-3 gap-1">
      <View className="flex-row items-center gap-3">
        <Text className="flex-1 text-sm text-muted">{row.company}</Text>
        <Badge {...APPLICATION_STATUSES[row.status]} />
      </View>
      <Text className="text-base font-bold text-foreground">{row.roleTitle}</Text>
      <Text className="text-sm text-muted">
        {joinDetails(
          `Line ${row.line}`,
          row.appliedAt && `Applied ${formatDate(row.appliedAt)}`,
          row.isLinkMovedToNotes && 'Its link isn’t a web address, so it goes in the notes',
        )}
      </Text>
      {row.hasUnreadableLink && (
        <Text className="text-sm text-danger">
          A formula hides its link’s web address. To keep the link, paste the address into the sheet
          and choose the file again.
        </Text>
      )}
      {children}
    </Card>
  );
}
