import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { TextButton } from '../buttons/TextButton';

/** Ends a list that has another page. Renders nothing after the last page. */
export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }) {
  if (!query.hasNextPage) return null;

  return (
    <View className="min-h-14 items-center justify-center">
      {query.isFetching ? (
        <ActivityIndicator aria-label="Loading more" />
      ) : (
        <TextButton
          label={query.isFetchNextPageError ? 'Couldn’t load more. Retry' : 'Load more'}
          disabled={query.isPaused}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}
