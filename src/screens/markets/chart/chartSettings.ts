import type { CandleInterval } from '../../../../domain/marketData/types';
import type { DeviceSetting } from '../../../stores/deviceSettingsStore';

export type ChartType = 'candles' | 'line';

export const INDICATOR_IDS = ['ma', 'ema', 'bollinger', 'rsi', 'macd'] as const;

export type IndicatorId = (typeof INDICATOR_IDS)[number];

export const CHART_TYPE_SETTING: DeviceSetting<ChartType> = {
  key: 'chartType',
  defaultValue: 'candles',
};

export const CHART_INTERVAL_SETTING: DeviceSetting<CandleInterval> = {
  key: 'chartInterval',
  defaultValue: '15m',
};

export const CHART_INDICATORS_SETTING: DeviceSetting<IndicatorId[]> = {
  key: 'chartIndicators',
  defaultValue: ['ma', 'rsi'],
};
