import { hashKey, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

interface CursorPage {
  items: unknown[];
  nextCursor?: string;
}

interface PagedQueryOptions<Page extends CursorPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;
  getItemKey: (item: NoInfer<Page>['items'][number]) => string;
}

/** An item that moved between two requests is on both pages; its first occurrence is kept. */
function listUniqueItems<Item>(pages: { items: Item[] }[], getItemKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of pages.flatMap((page) => page.items)) {
    const key = getItemKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** `items` keeps its identity between renders when `getItemKey` does. `loadMore` suits `onEndReached`. */
export function usePagedQuery<Page extends CursorPage>(options: PagedQueryOptions<Page>) {
  const { queryKey, fetchPage, getItemKey } = options;
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    // Null, because the persisted JSON cannot hold undefined.
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });

  const pages = query.data?.pages;
  const items = useMemo(
    () => listUniqueItems<Page['items'][number]>(pages ?? [], getItemKey),
    [pages, getItemKey],
  );

  // A refetch, as after a live event, absorbs or cancels the request for a page, and a list asks only once.
  const { fetchNextPage, hasNextPage, isError, isFetching } = query;
  const nextPageId = hashKey([queryKey, pages?.length]);
  const [requestedPageId, setRequestedPageId] = useState<string>();
  const isPageOutstanding = requestedPageId === nextPageId && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isPageOutstanding) void fetchNextPage({ cancelRefetch: false });
  }, [isPageOutstanding, fetchNextPage]);

  function loadMore() {
    if (!hasNextPage) return;
    setRequestedPageId(nextPageId);
    void fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items, loadMore };
}
