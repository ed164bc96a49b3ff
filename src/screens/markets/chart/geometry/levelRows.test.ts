import { createLevelRows } from './levelRows';
import { createValueScale } from './valueScale';

const SPAN = { top: 0, bottom: 100 };
const SCALE = createValueScale({ min: 100, max: 200 }, SPAN);

function createRows(...prices: string[]) {
  const levels = prices.map(price => ({ kind: 'buy' as const, price }));
  return createLevelRows(levels, SCALE, SPAN).map(
    ({ y, levels: rowLevels }) => ({
      y,
      prices: rowLevels.map(level => level.price),
    }),
  );
}

it('puts levels whose labels would overlap in one row', () => {
  expect(createRows('150', '145', '120')).toEqual([
    { y: 50, prices: ['150', '145'] },
    { y: 80, prices: ['120'] },
  ]);
});

it('lists levels outside the span at its edge, nearest first', () => {
  expect(createRows('10', '90')).toEqual([{ y: 100, prices: ['90', '10'] }]);
});
