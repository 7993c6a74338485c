import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';
import { useSessionStore } from '@/stores/sessionStore';

import { dropInaccessibleQueries } from './clientAccess';
import { profileQueryOptions, useUpdateProfileMutation } from './profile';

/** Keeps the session's user, their accessible clients and their time zone current. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();
  const { data: user, dataUpdatedAt } = useQuery(profileQueryOptions);
  const { mutate: updateProfile } = useUpdateProfileMutation();

  useRealtimeEvent('assignment.updated', () => refreshQueries(queryClient));

  // dataUpdatedAt repeats the effect after each refetch, and so on each return to the foreground.
  useEffect(() => {
    if (!user) return;

    useSessionStore.setState({ user });
    if (user.clientIds) dropInaccessibleQueries(queryClient, user.clientIds);

    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (user.timezone !== timeZone) updateProfile({ timezone: timeZone });
  }, [user, dataUpdatedAt, queryClient, updateProfile]);
}
