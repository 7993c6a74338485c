import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DocumentCard } from '@/components/documents/DocumentCard';
import { ChipGroup } from '@/components/shared/buttons/ChipGroup';
import { FloatingActionButton } from '@/components/shared/buttons/FloatingActionButton';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { useIsOnline } from '@/lib/core/network';
import { useClientQuery } from '@/lib/features/clients/queries';
import {
  DOCUMENT_KIND_VALUES,
  DOCUMENT_KINDS,
  type DocumentKind,
} from '@/lib/features/documents/labels';
import { useLatestDocumentsQuery } from '@/lib/features/documents/queries';
import { useIsStaff } from '@/stores/sessionStore';

const KIND_FILTERS = [
  { value: undefined, label: 'All' },
  ...DOCUMENT_KIND_VALUES.map((value) => ({ value, label: DOCUMENT_KINDS[value].pluralLabel })),
];

export function DocumentsScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactElement {
  const { clientId } = route.params;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isStaff = useIsStaff();
  const [kind, setKind] = useState<DocumentKind>();
  const documentsQuery = useLatestDocumentsQuery(clientId, kind);
  const clientQuery = useClientQuery(isStaff ? clientId : undefined);

  const pluralName = kind ? DOCUMENT_KINDS[kind].pluralLabel.toLowerCase() : 'documents';
  const nextStep = isStaff ? 'tap + to upload one' : 'your team will add them here';

  return (
    <ScreenLayout title="Documents" subtitle={clientQuery.data?.name}>
      <PaginatedList
        query={documentsQuery}
        hasFloatingAction={isStaff}
        header={<ChipGroup label="Type" options={KIND_FILTERS} value={kind} onChange={setKind} />}
        renderItem={({ item }) => <DocumentCard document={item} />}
        empty={
          <EmptyState icon="document-text-outline" message={`No ${pluralName} yet — ${nextStep}`} />
        }
      />
      {isStaff && (
        <FloatingActionButton
          label="Upload document"
          disabled={!isOnline}
          onPress={() => navigation.navigate('DocumentUpload', { clientId, kind })}
        />
      )}
    </ScreenLayout>
  );
}
