import { isOwnDepositAddress } from './destination';

const SHARED_ROUTE = { address: 'address1', memo: '100' };

it.each([
  ['with the own memo', { address: 'address1', memo: '100' }, true],
  ['with no memo', { address: 'address1' }, true],
  ["with another user's memo", { address: 'address1', memo: '200' }, false],
  ['of another exchange', { address: 'address2', memo: '100' }, false],
])('classifies a shared address %s', (_, destination, expectedIsOwn) => {
  expect(isOwnDepositAddress(destination, SHARED_ROUTE)).toBe(expectedIsOwn);
});
