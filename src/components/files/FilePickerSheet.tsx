import { ActionSheet } from '@/components/shared/overlays/ActionSheet';
import { showErrorToast } from '@/lib/core/toast';
import { type LocalFile, useDeviceServices } from '@/lib/device';
import { FILE_UNREADABLE_MESSAGE, getAttachmentError } from '@/lib/features/files/attachmentRules';
import { PDF_MIME_TYPE } from '@/lib/features/files/fileTypes';

interface FilePickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onPick: (file: LocalFile) => void;
}

/** Picks a photo or a PDF. Any other type, or a file over the size limit, is refused in a toast. */
export function FilePickerSheet({ onPick, ...sheetProps }: FilePickerSheetProps) {
  const { files } = useDeviceServices();

  async function validateFile(pickedFile: Promise<LocalFile | null>): Promise<void> {
    const file = await pickedFile.catch(() => showErrorToast(FILE_UNREADABLE_MESSAGE));
    if (!file) return;
    const error = getAttachmentError(file);
    if (error) showErrorToast(error);
    else onPick(file);
  }

  return (
    <ActionSheet
      {...sheetProps}
      title="Attach a file up to 10 MB"
      actions={[
        {
          label: 'Choose a photo',
          icon: 'image-outline',
          onPress: () => validateFile(files.pickImage()),
        },
        {
          label: 'Choose a PDF',
          icon: 'document-text-outline',
          onPress: () => validateFile(files.pickDocument([PDF_MIME_TYPE])),
        },
      ]}
    />
  );
}
