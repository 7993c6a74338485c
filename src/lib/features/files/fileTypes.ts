import { formatFileSize, joinDetails } from '@/lib/core/formatting/text';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = 'This file is over 10 MB. Choose a smaller one.';

export const PDF_MIME_TYPE = 'application/pdf';
export const DOCX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

/** The server stores PDFs, Word documents and images only. */
export function getFileTypeLabel(mimeType: string): string {
  if (mimeType === PDF_MIME_TYPE) return 'PDF';
  return mimeType === DOCX_MIME_TYPE ? 'Word' : 'Image';
}

/** "PDF · 240 KB" */
export function describeFile(mimeType: string, sizeBytes: number): string {
  return joinDetails(getFileTypeLabel(mimeType), formatFileSize(sizeBytes));
}
