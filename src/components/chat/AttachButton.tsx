import { useState } from 'react';

import { IconButton } from '@/components/shared/buttons/IconButton';
import { ActionSheet } from '@/components/shared/overlays/ActionSheet';
import { showErrorToast } from '@/lib/core/toast';
import { type LocalFile, useDeviceServices } from '@/lib/device';
import { FILE_UNREADABLE_MESSAGE, getAttachmentError } from '@/lib/features/chat/attachments';
import { PDF_MIME_TYPE } from '@/lib/features/files/fileTypes';

export function AttachButton({ onAttach }: { onAttach: (file: LocalFile) => void }) {
  const { files } = useDeviceServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function attachFile(pickedFile: Promise<LocalFile | null>): Promise<void> {
    const file = await pickedFile.catch(() => showErrorToast(FILE_UNREADABLE_MESSAGE));
    if (!file) return;
    const error = getAttachmentError(file);
    if (error) showErrorToast(error);
    else onAttach(file);
  }

  return (
    <>
      <IconButton
        label="Attach a file"
        icon="attach"
        iconSize={28}
        color="muted"
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Attach a file up to 10 MB"
        onClose={() => setIsSheetVisible(false)}
        actions={[
          {
            label: 'Choose a photo',
            icon: 'image-outline',
            onPress: () => attachFile(files.pickImage()),
          },
          {
            label: 'Choose a PDF',
            icon: 'document-text-outline',
            onPress: () => attachFile(files.pickDocument([PDF_MIME_TYPE])),
          },
        ]}
      />
    </>
  );
}
