import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api, buildApiPath } from '@/lib/api/client';
import { pageParamOptions } from '@/lib/api/pagination';
import type { Schema } from '@/lib/api/types';
import { optionalLinkSchema } from '@/lib/core/linkSchema';
import { useDebouncedValue } from '@/lib/core/useDebouncedValue';
import type { RemoteFile } from '@/lib/features/files/remoteFiles';

import type { ApplicationFilters, ApplicationPage } from './types';

export const applicationKeys = {
  all: ['applications'] as const,
  client: (clientId: string) => ['applications', { clientId }] as const,
  lists: (clientId: string) => [...applicationKeys.client(clientId), 'list'] as const,
  list: (clientId: string, filters: ApplicationFilters) =>
    [...applicationKeys.lists(clientId), filters] as const,
  counts: (clientId: string) => [...applicationKeys.client(clientId), 'counts'] as const,
  checks: (clientId: string) => [...applicationKeys.client(clientId), 'check'] as const,
  details: ['applications', 'detail'] as const,
  detail: (applicationId: string) => [...applicationKeys.details, { applicationId }] as const,
};

export type ApplicationListKey = ReturnType<typeof applicationKeys.list>;

export function fetchApplicationPage(
  [, { clientId }, , filters]: ApplicationListKey,
  cursor?: string,
  signal?: AbortSignal,
): Promise<ApplicationPage> {
  return api.get('/clients/{client_id}/applications', {
    path: { client_id: clientId },
    query: { ...filters, cursor },
    signal,
  });
}

export function useApplicationListQuery(clientId: string, filters: ApplicationFilters) {
  return useInfiniteQuery({
    queryKey: applicationKeys.list(clientId, filters),
    queryFn: ({ queryKey, pageParam, signal }) => fetchApplicationPage(queryKey, pageParam, signal),
    ...pageParamOptions,
    // A changed row moves to the top, so a comparison by index would copy every row above it.
    structuralSharing: false,
    meta: { persist: !filters.search },
  });
}

export function useApplicationCountsQuery(clientId: string) {
  return useQuery({
    queryKey: applicationKeys.counts(clientId),
    queryFn: ({ signal }) =>
      api.get('/clients/{client_id}/application-counts', { path: { client_id: clientId }, signal }),
  });
}

export function useApplicationQuery(applicationId: string) {
  return useQuery({
    queryKey: applicationKeys.detail(applicationId),
    queryFn: ({ signal }) =>
      api.get('/applications/{application_id}', {
        path: { application_id: applicationId },
        signal,
      }),
  });
}

interface JobInput {
  clientId: string;
  company: string;
  roleTitle: string;
  jobUrl: string;
}

/** Checks a form's text for an excluded company and a duplicate while it is being typed. */
export function useApplicationCheckQuery(input: JobInput, applicationId: string | undefined) {
  const company = useDebouncedValue(input.company.trim() || undefined);
  const roleTitle = useDebouncedValue(input.roleTitle.trim() || undefined);
  const jobUrl = useDebouncedValue(optionalLinkSchema.safeParse(input.jobUrl).data);
  const query = { company, roleTitle, jobUrl, applicationId };

  return useQuery<Schema<'ApplicationCheck'> | null>({
    queryKey: [...applicationKeys.checks(input.clientId), query],
    queryFn: ({ signal }) => {
      if (!input.clientId || !(company || jobUrl)) return null;
      const path = { client_id: input.clientId };
      return api.get('/clients/{client_id}/application-check', { path, query, signal });
    },
    // A warning stays in position while the user fills in the other fields.
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function getConfirmationFile(applicationId: string, file: Schema<'FileInfo'>): RemoteFile {
  const path = buildApiPath('/applications/{application_id}/confirmation', {
    path: { application_id: applicationId },
  });
  return { path, name: file.name, mimeType: file.contentType };
}
