import { useState } from 'react';

import { showErrorToast } from '@/lib/core/toast';
import { useDeviceServices, type LocalFile } from '@/lib/device';

import { IMPORT_TOO_LARGE_MESSAGE } from './importMessages';

const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

// Android's providers and Windows mail clients give a CSV file any of the first five types.
const IMPORT_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function useImportFile() {
  const { files } = useDeviceServices();
  const [file, setFile] = useState<LocalFile | null>(null);

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await files.pickDocument(IMPORT_MIME_TYPES);
      if (!pickedFile) return;
      if (pickedFile.size > MAX_IMPORT_BYTES) showErrorToast(IMPORT_TOO_LARGE_MESSAGE);
      else setFile(pickedFile);
    } catch {
      showErrorToast('Couldn’t open this file. Save it to your phone and try again.');
    }
  }

  return { file, pickFile };
}
