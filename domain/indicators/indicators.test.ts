import { calculateBollingerBands } from './calculateBollingerBands';
import { calculateEma } from './calculateEma';
import { calculateMacd } from './calculateMacd';
import { calculateRsi } from './calculateRsi';
import { calculateSma } from './calculateSma';
import type { IndicatorSeries } from './series';

function roundSeries(series: IndicatorSeries): number[] {
  return Array.from(series, value => Number(value.toFixed(4)));
}

describe('calculateSma', () => {
  it('averages each window of closes', () => {
    expect(roundSeries(calculateSma([2, 4, 9, 5], 3))).toEqual([
      NaN,
      NaN,
      5,
      6,
    ]);
  });
});

describe('calculateEma', () => {
  it('starts at the mean of the first period', () => {
    expect(roundSeries(calculateEma([2, 4, 9], 3))).toEqual([NaN, NaN, 5]);
  });

  it('weights each new close by 2 / (period + 1)', () => {
    expect(calculateEma([2, 4, 9, 7], 3)[3]).toBe(6);
  });
});

describe('calculateBollingerBands', () => {
  it('uses the population standard deviation of the window', () => {
    const bands = calculateBollingerBands([90, 2, 4, 4, 4, 5, 5, 7, 9], 8, 2);

    expect([bands.lower[8], bands.middle[8], bands.upper[8]]).toEqual([
      1, 5, 9,
    ]);
  });

  it('keeps a deviation of 1 at prices near 100,000,000', () => {
    const closes = [100_000_001, 100_000_003, 100_000_001];

    expect(calculateBollingerBands(closes, 2, 2).upper[2]).toBe(100_000_004);
  });

  it('meets the average when the window turns flat', () => {
    const { upper } = calculateBollingerBands(
      [5.61, 5.47, 5.52, 5.52, 5.52],
      3,
      2,
    );

    expect(upper[4]).toBeCloseTo(5.52, 6);
  });
});

describe('calculateRsi', () => {
  it('starts at the share of gains in the first period', () => {
    expect(roundSeries(calculateRsi([10, 13, 12], 2))).toEqual([NaN, NaN, 75]);
  });

  it("smooths later changes with Wilder's average", () => {
    expect(calculateRsi([10, 13, 12, 8], 2)[3]).toBe(25);
  });

  it('is 100 when the price only rises', () => {
    expect(calculateRsi([1, 2, 3], 2)[2]).toBe(100);
  });

  it('is 50 on a flat series', () => {
    expect(calculateRsi([7, 7, 7], 2)[2]).toBe(50);
  });
});

describe('calculateMacd', () => {
  const macd = calculateMacd([2, 4, 9, 7, 10], 1, 3, 2);

  it('subtracts the slow average from the fast one', () => {
    expect(roundSeries(macd.line)).toEqual([NaN, NaN, 4, 1, 2]);
  });

  it('seeds the signal with the mean of the first differences', () => {
    expect(roundSeries(macd.signal)).toEqual([NaN, NaN, NaN, 2.5, 2.1667]);
  });

  it('subtracts the signal from the line for the histogram', () => {
    expect(roundSeries(macd.histogram)).toEqual([NaN, NaN, NaN, -1.5, -0.1667]);
  });
});

it.each([
  ['SMA', calculateSma([1, 2], 20)],
  ['EMA', calculateEma([1, 2], 50)],
  ['Bollinger', calculateBollingerBands([1, 2], 20, 2).upper],
  ['RSI', calculateRsi([1, 2], 14)],
  ['MACD', calculateMacd([1, 2], 12, 26, 9).line],
])('%s has no value when the closes end during its warm-up', (_, series) => {
  expect([...series]).toEqual([NaN, NaN]);
});
