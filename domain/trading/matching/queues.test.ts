import { createPriority } from './queues';

const ASCENDING_PRICES = [
  '0.00048',
  '5.5',
  '5.52',
  '9.99',
  '10',
  '95000000',
  '100000000',
];

it('sorts asks from the lowest price, whatever its digit count', () => {
  const priorities = ASCENDING_PRICES.map(price =>
    createPriority('asks', price, 1),
  );

  expect([...priorities].sort()).toEqual(priorities);
});

it('sorts bids from the highest price', () => {
  const priorities = ASCENDING_PRICES.map(price =>
    createPriority('bids', price, 1),
  );

  expect([...priorities].sort().reverse()).toEqual(priorities);
});

it('sorts bids of one price from the oldest', () => {
  const priorities = [9, 10, 100].map(sequence =>
    createPriority('bids', '10', sequence),
  );

  expect([...priorities].sort()).toEqual(priorities);
});
