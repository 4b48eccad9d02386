import { skipToken, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

interface PagedQueryOptions<Page, Item, Cursor> {
  queryKey: QueryKey;
  /** Receives null for the first page. The query is disabled while this is undefined. */
  loadPage?: (cursor: Cursor | null) => Promise<Page>;
  getItems: (page: Page) => Item[];
}

/** Reads a list page by page. `data` holds the items of all loaded pages. */
export function usePagedQuery<Page extends { nextCursor: Cursor | null }, Item, Cursor>({
  queryKey,
  loadPage,
  getItems,
}: PagedQueryOptions<Page, Item, Cursor>) {
  const { data, dataUpdatedAt, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    initialPageParam: null as Cursor | null,
    queryFn: loadPage ? ({ pageParam }) => loadPage(pageParam as Cursor | null) : skipToken,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ items: pages.flatMap(getItems), pageCount: pages.length }),
  });
  const pageCount = data?.pageCount ?? 0;

  // A refetch ignores or cancels `fetchNextPage`, and a list reports its end once, so the request is kept.
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const isPageDue = hasNextPage && pageCount < requestedPageCount && !isFetching && !isError;
  useEffect(() => {
    if (isPageDue) void fetchNextPage({ cancelRefetch: false });
  }, [isPageDue, dataUpdatedAt, fetchNextPage]);

  return { data: data?.items, isError, refetch, loadNextPage: () => setRequestedPageCount(pageCount + 1) };
}
