import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { DocumentFooter } from '@/components/documents/DocumentFooter';
import { DocumentOverview } from '@/components/documents/DocumentOverview';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { useClientQuery } from '@/lib/features/clients/queries';
import { useDocumentQuery } from '@/lib/features/documents/queries';
import { useIsStaff } from '@/stores/sessionStore';

export function DocumentDetailScreen({
  route,
}: StaticScreenProps<{ documentId: string }>): ReactElement {
  const navigation = useNavigation();
  const documentQuery = useDocumentQuery(route.params.documentId);
  const clientQuery = useClientQuery(useIsStaff() ? documentQuery.data?.clientId : undefined);

  function showVersion(documentId: string): void {
    navigation.dispatch(CommonActions.setParams({ documentId }));
  }

  return (
    <ScreenLayout title="Document" subtitle={clientQuery.data?.name}>
      <QueryBoundary query={documentQuery}>
        {(document) => (
          // The key returns to the top of the page when another version is chosen.
          <Fragment key={document.id}>
            <DocumentOverview document={document} onSelectVersion={showVersion} />
            <DocumentFooter document={document} />
          </Fragment>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
