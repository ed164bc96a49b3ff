export const chart = {
  // date-fns patterns.
  axisPatterns: { year: 'yyyy', month: 'MMM', day: 'd MMM', minute: 'HH:mm' },
  change: 'Change',
  emptyMessage: 'The chart starts with the first trade.',
  emptyTitle: 'Nothing to chart yet',
  indicators: {
    ma: 'MA',
    ema: 'EMA',
    bollinger: 'Bollinger',
    rsi: 'RSI',
    macd: 'MACD',
  },
  intervalNames: {
    '1m': '1-minute',
    '15m': '15-minute',
    '1h': 'hourly',
    '1d': 'daily',
    '1w': 'weekly',
  },
  intervals: { '1m': '1m', '15m': '15m', '1h': '1h', '1d': '1d', '1w': '1w' },
  levels: { averageCost: 'Avg cost', buy: 'Buy', sell: 'Sell', stop: 'Stop' },
  partialFailure: 'Part of the chart didn’t load.',
  prices: { open: 'Open', high: 'High', low: 'Low', close: 'Close' },
  returnToLive: 'Return to now',
  showType: { candles: 'Show candle chart', line: 'Show line chart' },
  stale: 'Chart paused',
  summary:
    '{{symbol}} {{interval}} chart from {{startTime}} to {{endTime}}. Close {{close}} won, change {{change}}. High {{high}}, low {{low}}.',
  volume: 'Volume',
  errors: {},
};
