import {
  onlineManager,
  QueryClient,
  QueryClientProvider,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { pageParamOptions } from '@/lib/api/pagination';
import { useConnectionStore } from '@/stores/connectionStore';

import { PaginatedList } from './PaginatedList';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useScrollToTop: jest.fn(),
}));

const fetchPage = jest.fn();
let queryClient: QueryClient;

function buildLoadedPages() {
  return {
    pages: [
      { items: [{ id: 'First page' }], nextCursor: 'second' },
      { items: [{ id: 'Second page' }], nextCursor: null },
    ],
    pageParams: [undefined, 'second'],
  };
}

function TestList() {
  const query = useInfiniteQuery({
    queryKey: ['list'],
    queryFn: ({ pageParam }): Promise<{ items: { id: string }[]; nextCursor: string | null }> =>
      fetchPage(pageParam),
    ...pageParamOptions,
  });
  return (
    <PaginatedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<View />}
    />
  );
}

async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll(({ props }) => props.refreshControl);
  await act(async () => {
    void scrollView!.props.refreshControl.props.onRefresh();
    await jest.advanceTimersByTimeAsync(100);
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  useConnectionStore.setState({ isServerReachable: true });
  // A page is longer than the screen, or else the list would load the next one by itself.
  const items = Array.from({ length: 50 }, (_, index) => ({ id: `Row ${index}` }));
  fetchPage.mockReset().mockResolvedValue({ items, nextCursor: 'second' });
  queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, retry: false } },
  });
  queryClient.setQueryData(['list'], buildLoadedPages());
  await render(
    <QueryClientProvider client={queryClient}>
      <TestList />
    </QueryClientProvider>,
  );
});

test('a pull requests only the first page', async () => {
  await pullToRefresh();

  expect(fetchPage.mock.calls).toEqual([[undefined]]);
});

test('a pull keeps the pages of other lists', async () => {
  queryClient.setQueryData(['other list'], buildLoadedPages());

  await pullToRefresh();

  expect(queryClient.getQueryData(['other list'])).toEqual(buildLoadedPages());
});

test('offline, a pull keeps the later pages', async () => {
  await act(() => onlineManager.setOnline(false));

  await pullToRefresh();

  expect(screen.getByText('Second page')).toBeOnTheScreen();
});

test('during a server outage, a pull keeps the later pages', async () => {
  fetchPage.mockRejectedValue(new Error('Network Error'));
  await act(() => useConnectionStore.setState({ isServerReachable: false }));

  await pullToRefresh();

  expect(screen.getByText('Second page')).toBeOnTheScreen();
});
