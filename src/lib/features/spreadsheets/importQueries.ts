import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/lib/api/client';
import type { Schema } from '@/lib/api/types';
import { useDeviceServices, type FileService, type LocalFile } from '@/lib/device';
import { reloadApplications } from '@/lib/features/applications/cache';

export type ImportResult = Schema<'ImportResult'>;
export type ImportField = Schema<'ImportField'>;

/** The user's corrections to what the server detected. */
export interface ImportOptions {
  dateOrder?: Schema<'DateOrder'>;
  codePage?: Schema<'CodePage'>;
  sheetName?: string;
  headerLine?: number;
  /** The status for each word that the server does not recognize. */
  statuses?: Record<string, Schema<'ApplicationStatus'> | undefined>;
  columns?: Partial<Record<ImportField, number>>;
}

export interface ImportRequest {
  clientId: string;
  file: LocalFile;
  options: ImportOptions;
}

export function useImportPreviewQuery(request: ImportRequest) {
  const { files } = useDeviceServices();

  return useQuery({
    queryKey: ['importPreview', request],
    queryFn: () => uploadImport(files, request, { dryRun: true }),
    placeholderData: keepPreviousData,
    // Every fetch uploads the file, so only a change of `request` or Retry starts one.
    staleTime: 'static',
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useImportMutation(request: ImportRequest) {
  const { files, generateUuid } = useDeviceServices();
  const queryClient = useQueryClient();
  const [id] = useState(generateUuid);

  return useMutation({
    mutationFn: (allowDuplicateLines: number[]) =>
      uploadImport(files, request, { dryRun: false, allowDuplicateLines, id }),
    onSuccess: () => void reloadApplications(queryClient, request.clientId),
  });
}

async function uploadImport(
  files: FileService,
  { clientId, file, options }: ImportRequest,
  {
    dryRun,
    allowDuplicateLines,
    id,
  }: { dryRun: boolean; allowDuplicateLines?: number[]; id?: string },
): Promise<ImportResult> {
  return api.upload('/clients/{client_id}/application-imports', {
    path: { client_id: clientId },
    form: await files.createUploadForm(file),
    fields: {
      ...options,
      columns: options.columns && JSON.stringify(options.columns),
      statuses: options.statuses && JSON.stringify(options.statuses),
      allowDuplicateLines: allowDuplicateLines && JSON.stringify(allowDuplicateLines),
      dryRun,
      id,
    },
  });
}
