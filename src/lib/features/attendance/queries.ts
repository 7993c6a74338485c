import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { fetchAllPages, pageParamOptions } from '@/lib/api/pagination';
import type { Schema } from '@/lib/api/types';
import { useCurrentTime } from '@/lib/core/useCurrentTime';

import { isCurrentRecord } from './status';

export type AttendanceRecord = Schema<'AttendanceRecord'>;

export const attendanceKeys = {
  all: ['attendance'],
  current: ['attendance', 'current'],
  history: ['attendance', 'history'],
  offices: ['attendance', 'offices'],
} as const;

/** Resolves to the open record, or the one closed today, or null. */
export function useCurrentAttendanceQuery() {
  const now = useCurrentTime();

  return useQuery({
    queryKey: attendanceKeys.current,
    queryFn: ({ signal }) => api.get('/attendance/current', { signal }),
    // No event announces that a cached record has expired or belongs to yesterday.
    select: (record) => (record && isCurrentRecord(record, now) ? record : null),
  });
}

export function useAttendanceHistoryQuery() {
  return useInfiniteQuery({
    queryKey: attendanceKeys.history,
    queryFn: ({ pageParam, signal }) =>
      api.get('/attendance', { query: { cursor: pageParam, limit: 20 }, signal }),
    ...pageParamOptions,
  });
}

export function useOfficesQuery() {
  return useQuery({
    queryKey: attendanceKeys.offices,
    queryFn: ({ signal }) => fetchAllPages((query) => api.get('/offices', { query, signal })),
  });
}
