import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { CandleSeriesKey } from '../../../../domain/marketData/candlePages';
import { queryCandlePages } from '../../../../domain/marketData/queries';
import type { CandlePage } from '../../../../domain/marketData/types';
import type { EpochMs } from '../../../../domain/time/duration';
import { useServices } from '../../../hooks/useServices';

export const PAGES_PER_READ = 2;

/** A read that returned fewer pages has reached the market's first trade. */
function getOlderCursor(
  pages: readonly CandlePage[] | undefined,
): EpochMs | undefined {
  return pages?.[PAGES_PER_READ - 1]?.startTime;
}

/** Reads the pages before `livePages` on request. Those never change. */
export function useOlderPages(
  series: CandleSeriesKey,
  livePages: readonly CandlePage[] | undefined,
) {
  const { database } = useServices();
  const [isRequested, setIsRequested] = useState(false);
  const firstCursor = getOlderCursor(livePages);
  const { data, error, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['olderCandlePages', series, firstCursor],
    queryFn: ({ pageParam }) =>
      database.readQuery(queryCandlePages(series, PAGES_PER_READ, pageParam)),
    initialPageParam: firstCursor,
    getNextPageParam: getOlderCursor,
    enabled: isRequested,
    staleTime: Infinity,
    gcTime: 0,
  });
  const loadMore = useCallback(() => {
    if (isRequested) {
      void fetchNextPage({ cancelRefetch: false });
    } else {
      setIsRequested(true);
    }
  }, [isRequested, fetchNextPage]);
  return {
    pageGroups: data?.pages,
    hasMore: getOlderCursor(data?.pages.at(-1) ?? livePages) !== undefined,
    hasFailed: error !== null && !isFetching,
    isLoading: isFetching,
    loadMore,
  };
}
