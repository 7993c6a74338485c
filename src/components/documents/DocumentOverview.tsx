import type { ReactElement } from 'react';

import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { type DocumentDetail, useDocumentVersionsQuery } from '@/lib/features/documents/queries';

import { DocumentFileCard } from './DocumentFileCard';
import { DocumentNotesCard } from './DocumentNotesCard';
import { VersionHistoryCard } from './VersionHistoryCard';

interface DocumentOverviewProps {
  document: DocumentDetail;
  onSelectVersion: (documentId: string) => void;
}

export function DocumentOverview({
  document,
  onSelectVersion,
}: DocumentOverviewProps): ReactElement {
  const versionsQuery = useDocumentVersionsQuery(document.clientId, document.kind, document.title);
  const latest = versionsQuery.data?.[0];

  return (
    <ScrollContent onRefresh={versionsQuery.refetch}>
      {latest && latest.version > document.version && (
        <InlineNotice
          className="mx-4"
          message="There is a newer version of this document."
          action={{
            label: `View version ${latest.version}`,
            onPress: () => onSelectVersion(latest.id),
          }}
        />
      )}
      <DocumentFileCard document={document} />
      {document.notes ? <DocumentNotesCard document={document} /> : null}
      <QueryBoundary query={versionsQuery} skeleton={<Skeleton cardCount={1} />}>
        {(versions) => (
          <VersionHistoryCard
            versions={versions}
            selectedId={document.id}
            onSelect={onSelectVersion}
          />
        )}
      </QueryBoundary>
    </ScrollContent>
  );
}
