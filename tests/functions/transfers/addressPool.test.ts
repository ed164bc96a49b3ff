import { generateAddress } from '../../../dev/addresses/generateAddress';
import { readDepositRoute } from '../../../dev/transfers/depositEvents';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { BTC_ADDRESS, startTransferExchange } from './transferFixtures';

const exchange = setUpHostedExchange(startTransferExchange);

function importAddresses(...addresses: string[]) {
  return exchange.staff.call('importPoolAddresses', {
    symbol: 'BTC',
    addresses,
  });
}

async function countBitcoinAddresses() {
  const { pools } = await exchange.staff.call('getDepositSetup', {});
  return pools.find(pool => pool.network === 'bitcoin')?.availableCount;
}

it('adds two spellings of an address once', async () => {
  expect(await importAddresses(BTC_ADDRESS, BTC_ADDRESS.toUpperCase())).toEqual(
    { importedCount: 1, knownCount: 1 },
  );
  expect(await countBitcoinAddresses()).toBe(4);
});

it('imports nothing if one address is invalid', async () => {
  await expect(
    importAddresses(BTC_ADDRESS, generateAddress('litecoin', 1)),
  ).rejects.toMatchObject({
    code: 'address_other_network',
    details: { field: 'addresses.1' },
  });
  expect(await countBitcoinAddresses()).toBe(3);
});

it('does not make an assigned address available again', async () => {
  const { address } = await readDepositRoute(
    exchange.dependencies,
    'user1',
    'BTC',
  );

  await importAddresses(address);

  expect(await countBitcoinAddresses()).toBe(2);
});

it('mails the imported addresses to staff', async () => {
  await importAddresses(BTC_ADDRESS);

  expect(await exchange.readDocuments('mailOutbox')).toMatchObject([
    { to: 'alerts@naru.example', text: expect.stringContaining(BTC_ADDRESS) },
  ]);
});

it('discards only unassigned addresses', async () => {
  await readDepositRoute(exchange.dependencies, 'user1', 'BTC');

  expect(
    await exchange.staff.call('discardPoolAddresses', {
      symbol: 'BTC',
      reason: 'Wrong file',
    }),
  ).toEqual({ discardedCount: 2 });
});

it('imports a full batch of 2,000 addresses', async () => {
  const addresses = Array.from({ length: 2000 }, (_, index) =>
    generateAddress('bitcoin', index),
  );

  expect((await importAddresses(...addresses)).importedCount).toBe(2000);
});

it('refuses 2,001 addresses', async () => {
  await expect(
    importAddresses(...Array(2001).fill(BTC_ADDRESS)),
  ).rejects.toMatchObject({ code: 'address_import_too_large' });
});
