import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { PickerInput } from '@/components/shared/forms/PickerInput';
import { useDeviceServices } from '@/lib/device';
import { DOCUMENT_MIME_TYPES, type DocumentUpload } from '@/lib/features/documents/upload';
import { describeFile } from '@/lib/features/files/fileTypes';

export function DocumentFileField({ form }: { form: UseFormReturn<DocumentUpload> }): ReactElement {
  const { files } = useDeviceServices();
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const file = field.value;

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await files.pickDocument(DOCUMENT_MIME_TYPES);
      if (pickedFile)
        form.setValue('file', pickedFile, { shouldDirty: true, shouldValidate: true });
    } catch {
      form.setError('file', { message: 'This file can’t be read. Choose another one.' });
    }
  }

  return (
    <PickerInput
      label="File"
      icon="attach"
      placeholder="Choose a file"
      valueText={file?.name}
      hint={file ? describeFile(file.mimeType, file.size) : 'PDF or Word, up to 10 MB'}
      error={fieldState.error?.message}
      onPress={pickFile}
    />
  );
}
