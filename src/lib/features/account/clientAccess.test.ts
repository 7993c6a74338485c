import { QueryClient } from '@tanstack/react-query';

import { dropInaccessibleQueries } from './clientAccess';

function isQueryKept(queryKey: unknown[], data: unknown) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, data);
  dropInaccessibleQueries(queryClient, ['assigned']);
  return queryClient.getQueryData(queryKey) !== undefined;
}

test('a query whose key names an unassigned client is dropped', () => {
  expect(isQueryKept(['list', { clientId: 'unassigned' }], [])).toBe(false);
});

test('a query with a nested record of an unassigned client is dropped', () => {
  const items = [{ clientId: 'assigned' }, { clientId: 'unassigned' }];

  expect(isQueryKept(['list'], { pages: [{ items }] })).toBe(false);
});

test('a query of an assigned client is kept', () => {
  expect(isQueryKept(['list', { clientId: 'assigned' }], [{ clientId: 'assigned' }])).toBe(true);
});

test('a query that names no client is kept', () => {
  expect(isQueryKept(['list', { clientId: undefined }], [{ clientId: null }])).toBe(true);
});
