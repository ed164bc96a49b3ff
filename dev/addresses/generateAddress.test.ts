import { validateAddress } from '../../domain/addresses/validateAddress';
import { INITIAL_ASSETS } from '../../domain/reference/initialAssets';
import { generateAddress } from './generateAddress';

const coins = INITIAL_ASSETS.filter(asset => asset.network !== 'bank');

it.each(coins)('generates a canonical $symbol address', ({ network }) => {
  const address = generateAddress(network, 1);

  expect(validateAddress(network, address)).toEqual({ isValid: true, address });
});

it('generates a different address for each seed', () => {
  expect(generateAddress('bitcoin', 1)).not.toBe(generateAddress('bitcoin', 2));
});
