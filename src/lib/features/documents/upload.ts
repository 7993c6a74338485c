import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { api } from '@/lib/api/client';
import type { ErrorMessages } from '@/lib/api/errors';
import { refreshQueries } from '@/lib/core/queryClient';
import { createTextSchema } from '@/lib/core/textSchema';
import { type LocalFile, useDeviceServices } from '@/lib/device';

import {
  DOCX_MIME_TYPE,
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_BYTES,
  PDF_MIME_TYPE,
} from '../files/fileTypes';
import { DOCUMENT_KIND_VALUES } from './labels';
import { documentKeys } from './queries';

export const DOCUMENT_MIME_TYPES = [PDF_MIME_TYPE, DOCX_MIME_TYPE];

const FILE_TYPE_MESSAGE = 'Choose a PDF or Word (.docx) file.';

export const UPLOAD_ERROR_MESSAGES: ErrorMessages = {
  content_too_large: FILE_TOO_LARGE_MESSAGE,
  unsupported_file_type: `This file can’t be read. ${FILE_TYPE_MESSAGE}`,
};

export const documentUploadSchema = z
  .object({
    kind: z.enum(DOCUMENT_KIND_VALUES),
    title: createTextSchema(120),
    notes: createTextSchema(10_000),
    file: z
      .custom<LocalFile>(Boolean, FILE_TYPE_MESSAGE)
      .refine((file) => DOCUMENT_MIME_TYPES.includes(file.mimeType), FILE_TYPE_MESSAGE)
      .refine((file) => file.size <= MAX_FILE_BYTES, FILE_TOO_LARGE_MESSAGE),
  })
  // Untitled letters to different companies would become versions of one document.
  .refine(({ kind, title }) => kind !== 'cover_letter' || title !== '', {
    path: ['title'],
    error: 'Enter the company or role that this letter is for.',
  });

export type DocumentUpload = z.infer<typeof documentUploadSchema>;

export function useUploadDocumentMutation(clientId: string) {
  const queryClient = useQueryClient();
  const { files, generateUuid } = useDeviceServices();
  // A retry sends the same id, so a lost response adds no second version.
  const [id] = useState(generateUuid);

  return useMutation({
    mutationFn: async ({ file, ...fields }: DocumentUpload) =>
      api.upload('/clients/{client_id}/documents', {
        path: { client_id: clientId },
        form: await files.createUploadForm(file),
        fields: { ...fields, id },
      }),
    onSuccess(document) {
      queryClient.setQueryData(documentKeys.detail(document.id), document);
      void refreshQueries(queryClient, documentKeys.lists(clientId));
    },
  });
}
