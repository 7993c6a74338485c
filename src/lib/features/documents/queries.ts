import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api, buildApiPath } from '@/lib/api/client';
import { fetchAllPages, pageParamOptions } from '@/lib/api/pagination';
import type { Schema } from '@/lib/api/types';

import type { RemoteFile } from '../files/remoteFiles';
import type { DocumentKind } from './labels';

export type DocumentSummary = Schema<'DocumentSummary'>;
export type DocumentDetail = Schema<'DocumentDetail'>;

export const documentKeys = {
  lists: (clientId: string) => ['documents', 'list', { clientId }] as const,
  detail: (documentId: string) => ['documents', 'detail', { documentId }] as const,
};

/** Lists the latest version of each document, newest first. */
export function useLatestDocumentsQuery(clientId: string, kind: DocumentKind | undefined) {
  return useInfiniteQuery({
    queryKey: [...documentKeys.lists(clientId), 'latest', { kind }],
    queryFn: ({ pageParam, signal }) =>
      api.get('/clients/{client_id}/documents', {
        path: { client_id: clientId },
        query: { kind, latest: true, cursor: pageParam, limit: 20 },
        signal,
      }),
    ...pageParamOptions,
  });
}

/** Lists every version of a kind, or of one document if `title` is given, newest first. */
export function useDocumentVersionsQuery(clientId: string, kind: DocumentKind, title?: string) {
  return useQuery({
    queryKey: [...documentKeys.lists(clientId), 'versions', { kind, title }],
    queryFn: ({ signal }) =>
      fetchAllPages((pageQuery) =>
        api.get('/clients/{client_id}/documents', {
          path: { client_id: clientId },
          query: { kind, title, ...pageQuery },
          signal,
        }),
      ),
  });
}

export function useDocumentQuery(documentId: string) {
  return useQuery({
    queryKey: documentKeys.detail(documentId),
    queryFn: ({ signal }) =>
      api.get('/documents/{document_id}', { path: { document_id: documentId }, signal }),
  });
}

export function getDocumentFile({ id, file }: DocumentSummary): RemoteFile {
  const path = buildApiPath('/documents/{document_id}/file', { path: { document_id: id } });
  return { path, name: file.name, mimeType: file.contentType };
}
