import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TextButton } from '@/components/shared/buttons/TextButton';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { ImportPreview } from '@/components/spreadsheets/ImportPreview';
import { formatCount, joinDetails } from '@/lib/core/formatting/text';
import { showSuccessToast } from '@/lib/core/toast';
import { useClientQuery } from '@/lib/features/clients/queries';
import { useImportFile } from '@/lib/features/spreadsheets/useImportFile';

export function ApplicationImportScreen({
  route,
}: StaticScreenProps<{ clientId: string }>): ReactElement {
  const closeScreen = useCloseScreen();
  const clientQuery = useClientQuery(route.params.clientId);
  const { file, pickFile } = useImportFile();

  return (
    <ScreenLayout
      title="Import"
      subtitle={joinDetails(clientQuery.data?.name, file?.name)}
      actions={file && <TextButton label="Change file" onPress={pickFile} />}
    >
      {file ? (
        <ImportPreview
          key={file.uri}
          clientId={route.params.clientId}
          file={file}
          onPickFile={pickFile}
          onImported={({ added }) => {
            showSuccessToast(`${formatCount(added.length, 'application')} added`);
            closeScreen();
          }}
        />
      ) : (
        <EmptyState
          icon="cloud-upload-outline"
          message="Bring in earlier applications from LinkedIn, Simplify, Teal, Huntr, JobSync or any CSV or Excel sheet. You’ll see a preview first."
          action={{ label: 'Choose a file', onPress: pickFile }}
        />
      )}
    </ScreenLayout>
  );
}
