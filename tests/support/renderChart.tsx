import { render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FakeHaptics } from '../../dev/fakes/FakeHaptics';
import { requireInitialMarket } from '../../dev/marketData/requireInitialMarket';
import { createMinuteCandle } from '../../domain/marketData/candles';
import type { Candle } from '../../domain/marketData/types';
import { DAY_MS } from '../../domain/time/duration';
import { ServicesContext } from '../../src/hooks/useServices';
import { createI18n } from '../../src/i18n/createI18n';
import {
  createChartModel,
  type ChartOptions,
} from '../../src/screens/markets/chart/chartModel';
import { InteractiveChart } from '../../src/screens/markets/chart/InteractiveChart';
import type { AppServices } from '../../src/services/types';

const FIRST_DAY = Date.parse('2026-01-01T00:00:00Z');

type ChartOverrides = Partial<
  ChartOptions &
    Pick<ComponentProps<typeof InteractiveChart>, 'levels' | 'onLoadOlder'>
>;

/** One candle of volume 1 for each day; by default day N trades at 1000 + N. */
export function createDayCandles(
  firstDay: number,
  lastDay: number,
  getPrice = (day: number) => String(1000 + day),
): Candle[] {
  return Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => firstDay + index,
  ).map(day =>
    createMinuteCandle(
      [{ price: getPrice(day), qty: '1' }],
      FIRST_DAY + day * DAY_MS,
    ),
  );
}

/**
 * Renders the chart without a server. In Jest's 750-point window the plot is
 * 688 points wide, and shows 91 candles that are 7.5 points apart.
 */
export function renderChart(
  initialCandles: Candle[],
  { levels = [], onLoadOlder, ...options }: ChartOverrides = {},
) {
  const haptics = new FakeHaptics();
  const services: Partial<AppServices> = { haptics };
  const i18n = createI18n('en', Date);

  function createChart(candles: Candle[]) {
    const model = createChartModel(candles, {
      market: requireInitialMarket('xrp_krw'),
      interval: '1d',
      chartType: 'candles',
      indicatorIds: [],
      ...options,
    });
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services as AppServices}>
          <I18nextProvider i18n={i18n}>
            {model && (
              <InteractiveChart
                model={model}
                levels={levels}
                isStale={false}
                onLoadOlder={onLoadOlder}
              />
            )}
          </I18nextProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  render(createChart(initialCandles));
  return {
    haptics,
    updateCandles: (candles: Candle[]) => screen.rerender(createChart(candles)),
  };
}
