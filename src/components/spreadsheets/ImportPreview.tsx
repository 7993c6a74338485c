import { useState } from 'react';
import { Text } from 'react-native';

import { Button } from '@/components/shared/buttons/Button';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { Card } from '@/components/shared/layout/Card';
import { ScreenFooter } from '@/components/shared/layout/ScreenFooter';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { hasStatus } from '@/lib/api/errors';
import { formatCount, formatList } from '@/lib/core/formatting/text';
import { useIsOnline } from '@/lib/core/network';
import {
  describeFileError,
  IMPORT_FIELD_LABELS,
  isDateOrderError,
} from '@/lib/features/spreadsheets/importMessages';
import {
  useImportMutation,
  useImportPreviewQuery,
  type ImportOptions,
  type ImportRequest,
  type ImportResult,
} from '@/lib/features/spreadsheets/importQueries';

import { DATE_ORDER_OPTIONS, ImportLayoutCard } from './ImportLayoutCard';
import { ImportRowList } from './ImportRowList';

interface ImportPreviewProps extends Omit<ImportRequest, 'options'> {
  onPickFile: () => void;
  onImported: (result: ImportResult) => void;
}

export function ImportPreview({ clientId, file, onPickFile, onImported }: ImportPreviewProps) {
  const [options, setOptions] = useState<ImportOptions>({});
  const [allowDuplicateLines, setAllowDuplicateLines] = useState<number[]>([]);
  const previewQuery = useImportPreviewQuery({ clientId, file, options });
  const importMutation = useImportMutation({ clientId, file, options });
  const isOnline = useIsOnline();

  function changeOptions(changes: ImportOptions): void {
    setOptions({ ...options, ...changes });
    // Under other options, a line can be another row or no longer a duplicate.
    setAllowDuplicateLines([]);
  }

  function toggleDuplicateLine(line: number): void {
    setAllowDuplicateLines((lines) =>
      lines.includes(line) ? lines.filter((each) => each !== line) : [...lines, line],
    );
  }

  if (isDateOrderError(previewQuery.error)) {
    return (
      <ScrollContent>
        <Card title="Day or month first?" className="gap-3">
          <Text className="text-base text-foreground">{describeFileError(previewQuery.error)}</Text>
          {DATE_ORDER_OPTIONS.map(({ value, label }) => (
            <Button
              key={value}
              label={label}
              variant="secondary"
              onPress={() => changeOptions({ dateOrder: value })}
            />
          ))}
        </Card>
      </ScrollContent>
    );
  }

  if (hasStatus(previewQuery.error, 413, 422)) {
    const action = options.codePage
      ? { label: 'Undo the alphabet change', onPress: () => changeOptions({ codePage: undefined }) }
      : { label: 'Choose another file', onPress: onPickFile };
    const message = describeFileError(previewQuery.error);
    return <EmptyState icon="alert-circle-outline" message={message} action={action} />;
  }

  return (
    <QueryBoundary query={previewQuery}>
      {(result) => (
        <>
          <ImportRowList
            result={result}
            allowDuplicateLines={allowDuplicateLines}
            onToggleDuplicate={toggleDuplicateLine}
            header={<ImportLayoutCard result={result} options={options} onChange={changeOptions} />}
          />
          <ScreenFooter>
            <PreviewWarning result={result} />
            {importMutation.error && (
              <InlineNotice tone="danger" message={describeFileError(importMutation.error)} />
            )}
            <Button
              label={`Add ${formatCount(result.added.length + allowDuplicateLines.length, 'application')}`}
              disabled={!isOnline || result.added.length + allowDuplicateLines.length === 0}
              isLoading={previewQuery.isFetching || importMutation.isPending}
              onPress={() => importMutation.mutate(allowDuplicateLines, { onSuccess: onImported })}
            />
          </ScreenFooter>
        </>
      )}
    </QueryBoundary>
  );
}

function PreviewWarning({ result: { layout, added, errors } }: { result: ImportResult }) {
  if (layout.missingFields.length > 0) {
    const labels = formatList(layout.missingFields.map((field) => IMPORT_FIELD_LABELS[field]));
    return <InlineNotice tone="warning" message={`Choose a column for ${labels}.`} />;
  }
  const unreadableLinkCount = added.filter((row) => row.hasUnreadableLink).length;
  const problems = [
    errors.length > 0 && `${formatCount(errors.length, 'row')} can’t be read and will be left out.`,
    unreadableLinkCount > 0 && `${formatCount(unreadableLinkCount, 'row')} will lose a link.`,
  ].filter(Boolean);
  if (problems.length === 0) return null;
  return <InlineNotice tone="warning" message={`${problems.join(' ')} Scroll down to see why.`} />;
}
