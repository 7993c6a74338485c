import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { api } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import { refreshQueries } from '@/lib/core/queryClient';
import { showErrorToast } from '@/lib/core/toast';

const QUERY_KEY = ['calendarSubscription'];

export function useCalendarSubscriptionQuery() {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/calendar-subscription', { signal }),
    // The URL is a credential, and the persisted cache is not secure storage.
    meta: { persist: false },
  });
}

export function useSetCalendarSubscriptionMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (isEnabled: boolean) => {
      if (isEnabled) await api.put('/me/calendar-subscription');
      else await api.delete('/me/calendar-subscription');
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
    onSettled: () => refreshQueries(queryClient, QUERY_KEY),
  });
}

/** The link that subscribes the phone's calendar. Android has no handler for `webcal:`. */
export function getSubscribeUrl(feedUrl: string): string {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  return Platform.OS === 'android'
    ? `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`
    : webcalUrl;
}
