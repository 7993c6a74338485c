import { useState } from 'react';

import { FilePickerSheet } from '@/components/files/FilePickerSheet';
import { ListRow } from '@/components/shared/layout/ListRow';
import type { Schema } from '@/lib/api/types';
import { useIsOnline } from '@/lib/core/network';
import { useAddConfirmationMutation } from '@/lib/features/applications/mutations';
import { getConfirmationFile } from '@/lib/features/applications/queries';
import type { ApplicationDetail } from '@/lib/features/applications/types';
import { describeFile, PDF_MIME_TYPE } from '@/lib/features/files/fileTypes';
import { useRemoteFileMutation } from '@/lib/features/files/remoteFiles';

interface ConfirmationRowProps {
  applicationId: string;
  file: Schema<'FileInfo'>;
}

export function ConfirmationRow({ applicationId, file }: ConfirmationRowProps) {
  const openMutation = useRemoteFileMutation('open');

  return (
    <ListRow
      icon={file.contentType === PDF_MIME_TYPE ? 'receipt-outline' : 'image-outline'}
      label="Confirmation"
      description={
        openMutation.isPending ? 'Opening…' : describeFile(file.contentType, file.sizeBytes)
      }
      disabled={openMutation.isPending}
      onPress={() => openMutation.mutate(getConfirmationFile(applicationId, file))}
    />
  );
}

export function AddConfirmationRow({ application }: { application: ApplicationDetail }) {
  const isOnline = useIsOnline();
  const addMutation = useAddConfirmationMutation(application);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListRow
        icon="add-circle-outline"
        label="Add confirmation"
        description={addMutation.isPending ? 'Uploading…' : 'A screenshot or PDF'}
        trailing={null}
        disabled={!isOnline || addMutation.isPending}
        onPress={() => setIsPicking(true)}
      />
      <FilePickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={addMutation.mutate}
      />
    </>
  );
}
