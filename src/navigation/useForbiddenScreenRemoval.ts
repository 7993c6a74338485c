import { CommonActions, type Route } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasStatus } from '@/lib/api/errors';
import { markAsForcedRemoval } from '@/lib/core/forcedRemoval';
import { showErrorToast } from '@/lib/core/toast';
import { hasInaccessibleClient } from '@/lib/features/account/clientAccess';
import { useCurrentUser } from '@/stores/sessionStore';

import { navigationRef } from './navigationRef';

/** Closes the screens of a client whose assignment has ended. */
export function useForbiddenScreenRemoval(): void {
  const queryClient = useQueryClient();
  const { clientIds } = useCurrentUser();

  useEffect(() => {
    if (clientIds) removeRoutes(({ params }) => hasInaccessibleClient(params, new Set(clientIds)));
  }, [clientIds]);

  // A route may name only a record. Its client is unknown here, but its query is refused.
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (!hasStatus(event.action.error, 403)) return;
        removeRoutes((route) =>
          getRecordIds(route).some((id) => event.query.queryHash.includes(id)),
        );
      }),
    [queryClient],
  );
}

function getRecordIds({ params = {} }: Route<string>): string[] {
  return Object.entries(params).flatMap(([name, id]) => (name.endsWith('Id') && id ? [id] : []));
}

function removeRoutes(isForbidden: (route: Route<string>) => boolean): void {
  const state = navigationRef.getRootState();
  const routes = state?.routes.filter((route) => !isForbidden(route));
  if (!state || !routes || routes.length === state.routes.length) return;

  const action = CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  navigationRef.dispatch(markAsForcedRemoval(action));
  showErrorToast('You no longer have access to this.');
}
