import { calculateBollingerBands } from '../../domain/indicators/calculateBollingerBands';
import { calculateEma } from '../../domain/indicators/calculateEma';
import { calculateMacd } from '../../domain/indicators/calculateMacd';
import { calculateRsi } from '../../domain/indicators/calculateRsi';
import { calculateSma } from '../../domain/indicators/calculateSma';
import { listVectorFiles, readVectorFile } from './vectorFiles';

const RSI_TOLERANCE = 1e-8;
const RELATIVE_PRICE_TOLERANCE = 1e-9;

describe.each(listVectorFiles('indicators'))('%s', fileName => {
  const vector: {
    closes: string[];
    expected: Record<string, (number | null)[]>;
  } = JSON.parse(readVectorFile(fileName));

  const closes = vector.closes.map(Number);
  const bands = calculateBollingerBands(closes, 20, 2);
  const macd = calculateMacd(closes, 12, 26, 9);
  const actualSeries: Record<string, Float64Array> = {
    sma20: calculateSma(closes, 20),
    ema50: calculateEma(closes, 50),
    bollingerUpper: bands.upper,
    bollingerMiddle: bands.middle,
    bollingerLower: bands.lower,
    rsi14: calculateRsi(closes, 14),
    macd: macd.line,
    macdSignal: macd.signal,
    macdHistogram: macd.histogram,
  };

  it.each(Object.entries(vector.expected))(
    '%s matches at every close',
    (name, expectedValues) => {
      const mismatches = closes
        .map((close, index) => ({
          index,
          actual: actualSeries[name]?.[index],
          expected: expectedValues[index],
          tolerance:
            name === 'rsi14' ? RSI_TOLERANCE : RELATIVE_PRICE_TOLERANCE * close,
        }))
        .filter(({ actual, expected, tolerance }) =>
          expected === null
            ? !Number.isNaN(actual)
            : !(Math.abs(Number(actual) - Number(expected)) <= tolerance),
        );

      expect(mismatches).toEqual([]);
    },
  );
});
