import { createLevelLayout } from './levelLayout';
import { createValueScale } from './valueScale';

const SPAN = { top: 0, bottom: 100 };
const SCALE = createValueScale({ min: 100, max: 200 }, SPAN);

function createLayout(...prices: string[]) {
  const levels = prices.map(price => ({ kind: 'buy' as const, price }));
  return createLevelLayout(levels, SCALE, SPAN);
}

it('puts levels whose labels would overlap in one row', () => {
  expect(createLayout('145', '120', '150').rows).toMatchObject([
    { y: 50, levels: [{ price: '150' }, { price: '145' }] },
    { y: 80, levels: [{ price: '120' }] },
  ]);
});

it('finds the nearest level on each side of the span', () => {
  expect(createLayout('10', '90', '900', '210')).toMatchObject({
    rows: [],
    levelAbove: { price: '210' },
    levelBelow: { price: '90' },
  });
});
