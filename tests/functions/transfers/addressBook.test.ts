import { randomUUID } from 'node:crypto';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import {
  runTransaction,
  setDocument,
} from '../../../functions/src/core/transaction';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { BTC_ADDRESS, startTransferExchange } from './transferFixtures';

const exchange = setUpHostedExchange(() => startTransferExchange(20), {
  scope: 'file',
});

function addEntry(user: TestUser, fields: object = {}) {
  return user.call('addAddressBookEntry', {
    symbol: 'BTC',
    label: 'Hardware wallet',
    address: BTC_ADDRESS,
    idempotencyKey: randomUUID(),
    ...fields,
  });
}

it('returns the first entry for a repeated idempotency key', async () => {
  const user = await exchange.createUser();
  const first = await addEntry(user, { idempotencyKey: 'key-0001' });

  expect(await addEntry(user, { idempotencyKey: 'key-0001' })).toEqual(first);
});

it('refuses another spelling of a saved address', async () => {
  const user = await exchange.createUser();
  await addEntry(user);

  await expect(
    addEntry(user, { address: BTC_ADDRESS.toUpperCase() }),
  ).rejects.toMatchObject({ code: 'address_already_saved' });
});

it("refuses another network's address", async () => {
  await expect(
    addEntry(await exchange.createUser(), { symbol: 'ETH' }),
  ).rejects.toMatchObject({ code: 'address_other_network' });
});

it('accepts the 100th entry and refuses the 101st', async () => {
  const user = await exchange.createUser();
  const entry = await addEntry(user);
  await runTransaction(exchange.dependencies, scope => {
    for (let index = 0; index < 98; index += 1) {
      setDocument(scope, 'addressBook', { ...entry, id: `copy${index}` });
    }
  });
  await addEntry(user, { address: generateAddress('bitcoin', 100) });

  await expect(
    addEntry(user, { address: generateAddress('bitcoin', 101) }),
  ).rejects.toMatchObject({
    code: 'address_book_full',
    details: { limit: 100 },
  });
});

it('does not make a saved address known', async () => {
  const user = await exchange.createUser({ balances: { BTC: '1' } });
  await addEntry(user);

  const quote = await user.call('quoteWithdrawal', {
    symbol: 'BTC',
    amount: '0.01',
    address: BTC_ADDRESS,
  });

  expect(quote.reviewReasons).toEqual(['new_address']);
});

it('deletes an own entry', async () => {
  const user = await exchange.createUser();
  const { id } = await addEntry(user);

  await user.call('deleteAddressBookEntry', { entryId: id });

  expect(await exchange.readDocument('addressBook', id)).toBeUndefined();
});

it("does not delete another user's entry", async () => {
  const { id } = await addEntry(await exchange.createUser());
  const otherUser = await exchange.createUser();

  await expect(
    otherUser.call('deleteAddressBookEntry', { entryId: id }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
