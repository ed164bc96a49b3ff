import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Column } from '../../../components/Layout';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useMarketData } from '../../../hooks/useMarketData';
import { createChartModel, type ChartOptions } from './chartModel';
import { ChartSkeleton } from './ChartSkeleton';
import { ChartStatus } from './ChartStatus';
import { InteractiveChart } from './InteractiveChart';
import { useCandles } from './useCandles';
import { usePriceLevels } from './usePriceLevels';

/** Centred, except on a short screen, which shows only the chart's top. */
function ChartPlaceholder({ children }: { children: ReactNode }) {
  const flexGrow = useIsCompactScreen() ? 0 : 1;
  return (
    <Column justify="center" style={{ flexGrow }}>
      {children}
    </Column>
  );
}

/** Loads one series, and shows it or the state that it is in. */
export function ChartBody({
  market,
  interval,
  chartType,
  indicatorIds,
}: ChartOptions) {
  const { t } = useTranslation();
  const { candles, error, reload, paging } = useCandles(market.id, interval);
  const levels = usePriceLevels(market);
  const isStale = useMarketData(state => state.feedState === 'stale');
  const model = useMemo(
    () =>
      candles &&
      createChartModel(candles, { market, interval, chartType, indicatorIds }),
    [candles, market, interval, chartType, indicatorIds],
  );

  if (!candles) {
    return (
      <ChartPlaceholder>
        {error ? (
          <ErrorState error={error} onRetry={reload} />
        ) : (
          <ChartSkeleton />
        )}
      </ChartPlaceholder>
    );
  }
  if (!model) {
    return (
      <ChartPlaceholder>
        <EmptyState
          icon="chart-line"
          title={t('chart.emptyTitle')}
          message={t('chart.emptyMessage')}
        />
      </ChartPlaceholder>
    );
  }

  const canLoadOlder =
    paging.hasMore && !paging.isLoading && !paging.hasFailed && !isStale;
  const retryPaging = paging.hasFailed ? paging.loadMore : undefined;
  return (
    <>
      <InteractiveChart
        model={model}
        levels={levels}
        isStale={isStale}
        onLoadOlder={canLoadOlder ? paging.loadMore : undefined}
      />
      <ChartStatus
        isStale={isStale}
        isLoadingOlder={paging.isLoading}
        onRetry={error ? reload : retryPaging}
      />
    </>
  );
}
