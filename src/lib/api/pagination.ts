const MAX_PAGE_SIZE = 100;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `useInfiniteQuery` options that make `pageParam` a list route's `cursor`. */
export const pageParamOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Item>(page: Page<Item>) => page.nextCursor,
};

/** Fetches a whole list. Use it only for lists that stay short, such as a picker's options. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
