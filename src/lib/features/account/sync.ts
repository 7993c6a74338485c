import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshQueries } from '@/lib/core/queryClient';
import { useRealtimeEvent } from '@/lib/core/realtime';
import { useDeviceServices } from '@/lib/device';
import { useSessionStore } from '@/stores/sessionStore';

import { dropInaccessibleQueries } from './clientAccess';
import { profileQueryOptions, useUpdateProfileMutation } from './profile';

/** Keeps the session's user, their accessible clients and their time zone current. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();
  const { files } = useDeviceServices();
  const { data: user, dataUpdatedAt } = useQuery(profileQueryOptions);
  const { mutate: updateProfile } = useUpdateProfileMutation();

  useRealtimeEvent('assignment.updated', () => refreshQueries(queryClient));

  // dataUpdatedAt repeats the effect after each refetch, and so on each return to the foreground.
  useEffect(() => {
    if (!user) return;

    const { clientIds } = user;
    const previousClientIds = useSessionStore.getState().user?.clientIds ?? [];
    useSessionStore.setState({ user });
    if (clientIds) {
      dropInaccessibleQueries(queryClient, clientIds);
      // Downloads and cached images are not stored by client, so all of them are deleted.
      if (previousClientIds.some((id) => !clientIds.includes(id))) void files.clearCache();
    }

    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (user.timezone !== timeZone) updateProfile({ timezone: timeZone });
  }, [user, dataUpdatedAt, queryClient, files, updateProfile]);
}
