import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { requireInitialMarket } from '../../../../dev/marketData/requireInitialMarket';
import {
  createDayCandles,
  renderChart,
} from '../../../../tests/support/renderChart';
import { INDICATOR_IDS } from './chartSettings';

function getPathData(): string[] {
  return screen.UNSAFE_getAllByType(Path).map(path => path.props.d);
}

it('draws 90 candles with as many paths as 2 candles', () => {
  const { updateCandles } = renderChart(createDayCandles(0, 1));
  const expectedPathCount = getPathData().length;

  updateCandles(createDayCandles(0, 89));

  expect(getPathData()).toHaveLength(expectedPathCount);
});

describe.each(['candles', 'line'] as const)('a chart of type %s', chartType => {
  it.each([
    ['one candle', createDayCandles(0, 0)],
    ['a flat series', createDayCandles(0, 99, () => '1420')],
    ['a series that ends during a warm-up', createDayCandles(0, 29)],
  ])('has finite coordinates for %s', (_, candles) => {
    renderChart(candles, { chartType, indicatorIds: INDICATOR_IDS });

    expect(getPathData().join('')).not.toMatch(/NaN|Infinity/);
  });
});

it('shows a dash for an indicator that is still warming up', () => {
  renderChart(createDayCandles(0, 48), { indicatorIds: ['ema'] });

  expect(screen.getByText('EMA(50) –')).toBeOnTheScreen();
});

it('labels the axis around a price of 0.00048 in plain decimals', () => {
  const market = { ...requireInitialMarket('zil_krw'), tickSize: '0.00001' };

  renderChart(
    createDayCandles(0, 9, () => '0.00048'),
    { market },
  );

  expect(screen.root).toHaveTextContent(
    /0\.00046.*0\.00047.*0\.00049.*0\.00050/,
  );
});

it('marks the highest and lowest visible prices', () => {
  renderChart(createDayCandles(0, 299));

  expect(screen.getByText('1,299 ↓')).toBeOnTheScreen();
  expect(screen.getByText('↑ 1,209')).toBeOnTheScreen();
});

it('points to a price level that is below the visible prices', () => {
  renderChart(createDayCandles(0, 299), {
    levels: [{ kind: 'averageCost', price: '950.123456' }],
  });

  expect(screen.getByText('▼ Avg cost 950.12')).toBeOnTheScreen();
});

it('summarises the visible candles for a screen reader', () => {
  renderChart(createDayCandles(0, 19), { indicatorIds: ['ma'] });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'XRP daily chart from 1 Jan 2026 to 20 Jan 2026. Close 1,019 won, change +1.90%. High 1,019, low 1,000. MA(20): 1,009.5.',
  );
});
