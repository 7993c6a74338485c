import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { fetchAllPages, pageParamOptions } from '@/lib/api/pagination';
import type { Operation } from '@/lib/api/types';
import { findCachedRecord } from '@/lib/core/cachedRecords';

import { MEETING_TYPES, type ScheduleEvent } from './eventTypes';
import { getMonthInstantRange } from './months';

/** Without `clientId`, the filters apply to the user's own schedule. */
type EventFilters = Operation<'get', '/events'>['parameters']['query'] & { clientId?: string };

export type OverlapFilters = Operation<
  'get',
  '/clients/{client_id}/event-overlaps'
>['parameters']['query'] & { clientId: string };

export const eventKeys = {
  all: ['events'],
  detail: (eventId: string | undefined) => ['events', 'detail', eventId],
};

function fetchEventPage({ clientId, ...query }: EventFilters, signal: AbortSignal) {
  return clientId
    ? api.get('/clients/{client_id}/events', { path: { client_id: clientId }, query, signal })
    : api.get('/events', { query, signal });
}

export function getMonthEventsOptions(month: string) {
  // The range is the key, because a month covers other instants in another time zone.
  const range = getMonthInstantRange(month);
  return queryOptions({
    queryKey: [...eventKeys.all, 'range', range],
    queryFn: ({ signal }) => fetchAllPages((page) => fetchEventPage({ ...range, ...page }, signal)),
  });
}

/** The first page of the events that match `filters`. */
export function useEventListQuery(filters: EventFilters) {
  return useQuery({
    queryKey: [...eventKeys.all, 'list', filters],
    queryFn: async ({ signal }) => (await fetchEventPage(filters, signal)).items,
  });
}

export function useMeetingListQuery(filters: EventFilters) {
  return useInfiniteQuery({
    queryKey: [...eventKeys.all, 'meetings', filters],
    queryFn: ({ pageParam, signal }) =>
      fetchEventPage({ ...filters, type: MEETING_TYPES, cursor: pageParam }, signal),
    ...pageParamOptions,
    // No realtime event reports that a meeting has ended.
    staleTime: 0,
  });
}

export function useEventQuery(eventId: string | undefined) {
  const queryClient = useQueryClient();
  return useQuery<ScheduleEvent>({
    queryKey: eventKeys.detail(eventId),
    placeholderData: () => findCachedRecord<ScheduleEvent>(queryClient, eventKeys.all, eventId),
    queryFn: eventId
      ? ({ signal }) => api.get('/events/{event_id}', { path: { event_id: eventId }, signal })
      : skipToken,
  });
}

export function useBookingOptionsQuery(clientId: string) {
  return useQuery({
    queryKey: ['bookingOptions', { clientId }],
    queryFn: clientId
      ? ({ signal }) =>
          api.get('/clients/{client_id}/booking-options', { path: { client_id: clientId }, signal })
      : skipToken,
  });
}

export function useEventOverlapsQuery(filters: OverlapFilters) {
  const { clientId, ...query } = filters;
  return useQuery({
    queryKey: [...eventKeys.all, 'overlaps', filters],
    queryFn: ({ signal }) =>
      api.get('/clients/{client_id}/event-overlaps', {
        path: { client_id: clientId },
        query,
        signal,
      }),
    // The host's events with other clients change without a realtime event for this user.
    gcTime: 0,
    meta: { persist: false },
  });
}
