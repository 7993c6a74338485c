import type { ReactElement } from 'react';
import { Platform, Text, View } from 'react-native';

import { Button } from '@/components/shared/buttons/Button';
import { Badge } from '@/components/shared/display/Badge';
import { Icon } from '@/components/shared/display/Icon';
import { Card } from '@/components/shared/layout/Card';
import { formatDateTime } from '@/lib/core/formatting/dates';
import { useIsOnline } from '@/lib/core/network';
import { DOCUMENT_KINDS } from '@/lib/features/documents/labels';
import { type DocumentSummary, getDocumentFile } from '@/lib/features/documents/queries';
import { describeFile } from '@/lib/features/files/fileTypes';
import { useRemoteFileMutation } from '@/lib/features/files/remoteFiles';

// On iOS one share sheet both opens and saves a file.
const HAS_VIEWER = Platform.OS !== 'ios';

export function DocumentFileCard({ document }: { document: DocumentSummary }): ReactElement {
  const isOnline = useIsOnline();
  const openMutation = useRemoteFileMutation('open');
  const shareMutation = useRemoteFileMutation('share');
  const { file } = document;
  const kindLabel = DOCUMENT_KINDS[document.kind].label;

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
          <View className="shrink">
            {document.title !== kindLabel && (
              <Text className="text-sm text-muted">{kindLabel}</Text>
            )}
            <Text role="heading" className="text-xl font-bold text-foreground">
              {document.title}
            </Text>
          </View>
          <Badge tone="info" label={`Version ${document.version}`} />
        </View>
        <Text className="text-sm text-muted">
          {formatDateTime(document.createdAt)} · {document.author.name}
        </Text>
      </View>
      <View className="flex-row items-center gap-3 rounded-xl bg-subtle p-3">
        <Icon name="document-text" size={28} color="secondary" />
        <View className="flex-1">
          <Text numberOfLines={2} className="text-sm font-semibold text-foreground">
            {file.name}
          </Text>
          <Text className="text-xs text-secondary">
            {describeFile(file.contentType, file.sizeBytes)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={HAS_VIEWER ? 'Open' : 'Open or download'}
          icon="open-outline"
          size="small"
          className="grow basis-28"
          disabled={!isOnline || shareMutation.isPending}
          isLoading={openMutation.isPending}
          onPress={() => openMutation.mutate(getDocumentFile(document))}
        />
        {HAS_VIEWER && (
          <Button
            label="Download"
            icon="download-outline"
            size="small"
            variant="secondary"
            className="grow basis-32"
            disabled={!isOnline || openMutation.isPending}
            isLoading={shareMutation.isPending}
            onPress={() => shareMutation.mutate(getDocumentFile(document))}
          />
        )}
      </View>
    </Card>
  );
}
