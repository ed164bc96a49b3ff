import { createPriceTicks } from './priceTicks';
import { createValueScale } from './valueScale';

const SPAN = { top: 0, bottom: 150 };

function createTicks(min: number, max: number, tickSize: number) {
  return createPriceTicks(createValueScale({ min, max }, SPAN), SPAN, tickSize);
}

it('chooses round prices', () => {
  expect(createTicks(93_912_000, 95_120_000, 1000)).toEqual([
    '94000000',
    '94500000',
    '95000000',
  ]);
});

it('puts no price between two ticks of the market', () => {
  expect(createTicks(286.5, 288.5, 1)).toEqual(['287', '288']);
});

it('leaves out zero and negative prices', () => {
  expect(createTicks(-150, 250, 1)).toEqual(['100', '200']);
});
