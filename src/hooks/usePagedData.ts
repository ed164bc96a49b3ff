import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CollectionName, DocumentOf } from '../../domain/contract';
import type { QuerySpec } from '../../domain/core/query';
import type { Loadable, Paging } from './loadable';
import { useOfflineError } from './useOfflineError';
import { useServices } from './useServices';

const DEFAULT_PAGE_SIZE = 20;

interface Page<Item, Cursor> {
  items: Item[];
  /** Absent on the last page. */
  nextCursor?: Cursor;
}

/** Loads a list page by page, and again whenever the screen regains focus. */
export function usePagedData<Item, Cursor>(
  queryKey: readonly unknown[],
  loadPage: (cursor: Cursor | undefined) => Promise<Page<Item, Cursor>>,
): Loadable<Item[]> & Paging {
  const offlineError = useOfflineError();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: useIsFocused(),
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );
  const canLoadMore = query.hasNextPage && !query.isFetching;
  return {
    data: items,
    error: query.error ? (offlineError ?? query.error) : undefined,
    reload: query.refetch,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (canLoadMore) {
        void query.fetchNextPage();
      }
    },
  };
}

/** Pages through a query; its `limit` is the page size. */
export function usePagedQuery<Name extends CollectionName>(
  spec: QuerySpec<Name>,
) {
  const { database } = useServices();
  const limit = spec.limit ?? DEFAULT_PAGE_SIZE;
  return usePagedData<DocumentOf<Name>, DocumentOf<Name>>(
    ['pages', spec],
    async startAfter => {
      const items = await database.readQuery({ ...spec, limit, startAfter });
      return {
        items,
        nextCursor: items.length === limit ? items.at(-1) : undefined,
      };
    },
  );
}
