import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/shared/display/Badge';
import { Card } from '@/components/shared/layout/Card';
import { ListRow } from '@/components/shared/layout/ListRow';
import { formatDay } from '@/lib/core/formatting/dates';
import type { DocumentSummary } from '@/lib/features/documents/queries';

const VIEWING_BADGE = (
  <View>
    <Badge tone="neutral" label="Viewing" />
  </View>
);

interface VersionHistoryCardProps {
  versions: DocumentSummary[];
  selectedId: string;
  onSelect: (documentId: string) => void;
}

export function VersionHistoryCard({
  versions,
  selectedId,
  onSelect,
}: VersionHistoryCardProps): ReactElement {
  return (
    <Card title="Version history">
      {versions.map(({ id, version, createdAt, author }) => (
        <ListRow
          key={id}
          label={`Version ${version}`}
          description={`${formatDay(createdAt)} · ${author.name}`}
          {...(id === selectedId ? { trailing: VIEWING_BADGE } : { onPress: () => onSelect(id) })}
        />
      ))}
    </Card>
  );
}
