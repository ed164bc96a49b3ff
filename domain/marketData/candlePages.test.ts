import {
  appendMinuteCandle,
  createCandlePage,
  joinCandlePages,
} from './candlePages';
import { createMinuteCandle } from './candles';

const START_TIME = Date.parse('2027-01-04T00:00:00Z');
const MINUTE_SERIES = { marketId: 'btc_krw', interval: '1m' } as const;
const HOUR_SERIES = { marketId: 'btc_krw', interval: '1h' } as const;

function createMinute(minuteIndex: number, price = '100') {
  return createMinuteCandle(
    [{ price, qty: '1' }],
    START_TIME + minuteIndex * 60_000,
  );
}

describe('appendMinuteCandle', () => {
  it('merges a minute into the candle of its period', () => {
    const page = appendMinuteCandle(
      HOUR_SERIES,
      undefined,
      createMinute(5, '100'),
    );

    const { candles } = appendMinuteCandle(
      HOUR_SERIES,
      page,
      createMinute(59, '90'),
    );

    expect(candles).toEqual([
      {
        openTime: START_TIME,
        open: '100',
        high: '100',
        low: '90',
        close: '90',
        volume: '2',
        turnover: '190',
      },
    ]);
  });

  it('starts a new page with the 151st candle', () => {
    const minutes = Array.from({ length: 150 }, (_, index) =>
      createMinute(index),
    );
    const fullPage = createCandlePage(
      MINUTE_SERIES,
      minutes,
      createMinute(149).openTime,
    );

    const page = appendMinuteCandle(MINUTE_SERIES, fullPage, createMinute(150));

    expect(page).toMatchObject({
      startTime: Date.parse('2027-01-04T02:30:00Z'),
      candles: [createMinute(150)],
    });
  });
});

describe('joinCandlePages', () => {
  const page = appendMinuteCandle(
    HOUR_SERIES,
    undefined,
    createMinute(5, '100'),
  );

  it('orders candles oldest first, whatever the order of the pages', () => {
    const newerPage = appendMinuteCandle(
      HOUR_SERIES,
      undefined,
      createMinute(60, '120'),
    );

    expect(joinCandlePages([newerPage, page], '1h')).toMatchObject([
      { close: '100' },
      { close: '120' },
    ]);
  });

  it("extends the last candle with the ticker's minute", () => {
    expect(joinCandlePages([page], '1h', createMinute(6, '110'))).toMatchObject(
      [{ open: '100', close: '110', volume: '2' }],
    );
  });

  it("ignores the ticker's minute once a page includes it", () => {
    expect(joinCandlePages([page], '1h', createMinute(5, '100'))).toMatchObject(
      [{ volume: '1' }],
    );
  });

  it("shows a market's first minute before any page exists", () => {
    expect(joinCandlePages([], '1h', createMinute(5))).toMatchObject([
      { openTime: START_TIME },
    ]);
  });
});
